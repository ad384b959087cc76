export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** As the database holds an instant. */
export function shiftedBy(instant: Date | string, ms: number): string {
  return new Date(new Date(instant).getTime() + ms).toISOString();
}

/** Keeps running from wherever it is put. Only the demo and the tests have one. */
export interface MovableClock extends Clock {
  moveTo(instant: Date): void;
  /** How far it is from the clock that drives it. */
  aheadMs(): number;
}

export function movableClock(base: Clock, aheadMs: number): MovableClock {
  return {
    now: () => new Date(base.now().getTime() + aheadMs),
    moveTo(instant) {
      aheadMs = instant.getTime() - base.now().getTime();
    },
    aheadMs: () => aheadMs,
  };
}
