export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Keeps running from wherever it is put. Only the demo and the tests have one. */
export interface MovableClock extends Clock {
  moveTo(instant: Date): void;
}

export function movableClock(start: Date): MovableClock {
  let offsetMs = start.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    moveTo(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}
