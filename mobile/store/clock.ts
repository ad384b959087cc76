import { MINUTE_MS } from '@lending/core';
import type { SessionState } from './sessionSlice';

/** Phones correct their own clocks by small steps. */
const DRIFT_MS = 10 * MINUTE_MS;

/** Never earlier than the last time that the server gave, because a flat battery can reset a phone's clock. */
export function serverNow({ clockSkewMs, serverSeenMs }: SessionState): Date {
  return new Date(Math.max(Date.now() + clockSkewMs, serverSeenMs));
}

export function isClockBehind({ clockSkewMs, serverSeenMs }: SessionState): boolean {
  return Date.now() + clockSkewMs < serverSeenMs - DRIFT_MS;
}
