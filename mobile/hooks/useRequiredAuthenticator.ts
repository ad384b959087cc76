import { useEffect, useEffectEvent } from 'react';
import { useGo } from './useGo';
import { useStoreState } from '@/store/store';

/** Leads a manager who must add an authenticator app to the one screen that will answer them. */
export function useRequiredAuthenticator(): void {
  const needed = useStoreState(({ session }) => session.me?.needsAuthenticator);
  const open = useEffectEvent(useGo().open);
  useEffect(() => {
    if (needed) open('Authenticator');
  }, [needed]);
}
