import { useCallback, useEffect, useRef, useState } from 'react';
import type { Failure } from '@/services/failure';
import { refreshMe } from '@/store/session';
import { useStoreState } from '@/store/store';
import { KEEP_FRESH_MS } from './useRead';

const FRESH_FOR_MS = 15_000;

interface FreshIdentity {
  failure: Failure | undefined;
  refresh: () => void;
  refreshIfOld: () => void;
}

/**
 * Asks who is signed in again after a write, a reconnection or a return to the app, and while the app stays in
 * front. So an ended session, a new role and a lost branch all reach a screen that is left open.
 */
export function useFreshIdentity(signedIn: boolean): FreshIdentity {
  const revision = useStoreState((state) => state.network.revision);
  const [failure, setFailure] = useState<Failure>();
  const askedAt = useRef(0);

  const refresh = useCallback((): void => {
    if (!signedIn) return;
    askedAt.current = Date.now();
    void refreshMe().then((outcome) => setFailure(outcome.ok ? undefined : outcome.failure));
  }, [signedIn]);
  useEffect(refresh, [refresh, revision]);

  const watched = useStoreState(({ network }) => network.inFront && network.online);
  useEffect(() => {
    const timer = watched && signedIn ? setInterval(refresh, KEEP_FRESH_MS) : undefined;
    return () => clearInterval(timer);
  }, [refresh, revision, watched, signedIn]);

  return {
    failure,
    refresh,
    refreshIfOld: () => Math.abs(Date.now() - askedAt.current) > FRESH_FOR_MS && refresh(),
  };
}
