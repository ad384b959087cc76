import type { RefusalBody, RefusalCode } from '@lending/core';

/** After `network` and `timeout` nobody knows whether a write was stored. */
export type Failure =
  { kind: 'network' | 'timeout'; message: string } | (RefusalBody & { kind: 'refusal'; status: number });

export type Outcome<T> = { ok: true; reply: T } | { ok: false; failure: Failure };

export function isRefusal(failure: Failure | undefined, code: RefusalCode): boolean {
  return failure?.kind === 'refusal' && failure.code === code;
}

/** The record is gone or no longer the caller's, so no saved copy of it may be shown. */
export function isOutOfReach(failure: Failure): boolean {
  return failure.kind === 'refusal' && (failure.code === 'forbidden' || failure.code === 'not_found');
}

/** No answer came, or the server broke down, so a write may or may not have been stored. Its retry must be the same request, with the same id. */
export function isInDoubt(failure: Failure | undefined): boolean {
  return failure !== undefined && (failure.kind !== 'refusal' || failure.code === 'internal');
}

/** The server has not said no to the write itself, so it must be sent again. */
export function isWorthRetrying(failure: Failure): boolean {
  if (failure.kind !== 'refusal' || failure.code === 'authenticator_required') return true;
  return failure.status >= 500 || [401, 429].includes(failure.status);
}
