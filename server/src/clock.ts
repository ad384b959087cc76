import { MINUTE_MS } from '@lending/core';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** As the database holds an instant. */
export function shiftedBy(instant: Date | string, ms: number): string {
  return new Date(new Date(instant).getTime() + ms).toISOString();
}

/** Servers' clocks differ a little, so a stored instant lies in the future only beyond this. */
export function futureFrom(now: Date | string, lawfulWaitMs = 0): string {
  return shiftedBy(now, lawfulWaitMs + MINUTE_MS);
}
