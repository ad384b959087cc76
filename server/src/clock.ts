export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** As the database holds an instant. */
export function shiftedBy(instant: Date | string, ms: number): string {
  return new Date(new Date(instant).getTime() + ms).toISOString();
}
