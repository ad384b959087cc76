import { useCallback, useEffect, useRef, useState } from 'react';
import type { Failure } from '@/services/failure';
import { refreshMe } from '@/store/session';
import { useStoreState } from '@/store/store';

const FRESH_FOR_MS = 15_000;

interface FreshIdentity {
  failure: Failure | undefined;
  refresh: () => void;
  refreshIfOld: () => void;
}

/** Asks who is signed in again whenever reads go out of date: after a write, a reconnection or a return to the app. */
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

  return {
    failure,
    refresh,
    refreshIfOld: () => Math.abs(Date.now() - askedAt.current) > FRESH_FOR_MS && refresh(),
  };
}
