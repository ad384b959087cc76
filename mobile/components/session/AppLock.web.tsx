import { type ReactNode, useEffect } from 'react';
import { SESSION_IDLE_MS } from '@lending/core';
import { activity, idleMs, noteActivity } from '@/services/activity';
import { endSession } from '@/store/session';

const CHECK_EVERY_MS = 5_000;
const SIGNS_OF_USE = ['click', 'keydown', 'touchstart', 'wheel'];

function stillHere(): boolean {
  if (activity.keptUntil || idleMs() < SESSION_IDLE_MS) return true;
  void endSession({ expired: true });
  return false;
}

/**
 * A page cannot lock, but it ends an idle session that is not kept. The server cannot tell that one is idle,
 * because an open page goes on reading by itself.
 */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const used = (): void => void (stillHere() && noteActivity());
    const listening = new AbortController();
    // On the window, because sheets are drawn outside the app's own element.
    for (const sign of SIGNS_OF_USE)
      window.addEventListener(sign, used, { capture: true, passive: true, signal: listening.signal });
    const timer = setInterval(stillHere, CHECK_EVERY_MS);
    stillHere();
    return () => {
      listening.abort();
      clearInterval(timer);
    };
  }, []);
  return children;
}
