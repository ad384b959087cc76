import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { SignedIn } from '@lending/core';
import { CAN_LOCK, hasScreenLock } from '@/services/screenLock';
import { startSession } from '@/store/session';

export interface KeepSignedIn {
  on: boolean;
  set: (on: boolean) => void;
  /** The phone has no screen lock, so the choice is off until it gets one. */
  blocked: boolean;
  start: (reply: SignedIn) => Promise<void>;
}

/** On by default for staff, wherever the phone's own lock can guard the longer session. */
export function useKeepSignedIn(forStaff: boolean): KeepSignedIn {
  const [chosen, set] = useState<boolean>();
  const [lockSet, setLockSet] = useState<boolean>();
  useEffect(() => {
    const check = (): void => void hasScreenLock().then(setLockSet, () => setLockSet(false));
    check();
    // They may come back from the phone's settings with a lock.
    const foreground = AppState.addEventListener('change', check);
    return () => foreground.remove();
  }, []);

  const on = CAN_LOCK ? lockSet === true && (chosen ?? forStaff) : chosen === true;
  return {
    on,
    set,
    blocked: CAN_LOCK && lockSet === false,
    start: ({ token, expiresAt }) => startSession(token, on ? expiresAt : null),
  };
}
