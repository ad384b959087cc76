import { type ReactNode, useEffect } from 'react';
import { useAppLock } from '@/hooks/useAppLock';

const SIGNS_OF_USE = ['click', 'keydown', 'touchstart', 'wheel'];

/**
 * A page cannot lock, but it ends an idle session that is not kept. The server cannot tell that one is idle,
 * because an open page goes on reading by itself.
 */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { touched } = useAppLock();
  useEffect(() => {
    const listening = new AbortController();
    // On the window, because sheets are drawn outside the app's own element.
    for (const sign of SIGNS_OF_USE)
      window.addEventListener(sign, touched, { capture: true, passive: true, signal: listening.signal });
    return () => listening.abort();
  }, [touched]);
  return children;
}
