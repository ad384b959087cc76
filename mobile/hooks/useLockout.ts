import { useCallback, useState } from 'react';
import type { Failure } from '@/services/failure';

interface Lockout {
  /** When sign-in opens again, by this device's clock. Null while it is not locked. */
  untilMs: number | null;
  /** For a form's `onFailure`. */
  catchLock: (failure: Failure) => boolean;
  dismiss: () => void;
}

export function useLockout(): Lockout {
  const [untilMs, setUntilMs] = useState<number | null>(null);
  function catchLock(failure: Failure): boolean {
    // The failure that starts a lock says when it ends, as do the refusals during it.
    if (failure.kind !== 'refusal' || failure.code === 'too_fast' || !failure.retryAfterSeconds) return false;
    setUntilMs(Date.now() + failure.retryAfterSeconds * 1000);
    return true;
  }
  return { untilMs, catchLock, dismiss: useCallback(() => setUntilMs(null), []) };
}
