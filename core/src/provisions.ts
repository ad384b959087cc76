import type { ProvisionBand } from './api/arrears';

export const USUAL_PROVISION_BANDS: readonly ProvisionBand[] = [
  { fromDays: 0, ratePct: 1 },
  { fromDays: 1, ratePct: 5 },
  { fromDays: 31, ratePct: 25 },
  { fromDays: 61, ratePct: 50 },
  { fromDays: 91, ratePct: 100 },
];

export interface DaysOverdueSpan {
  fromDays: number;
  /** Included. Null for no end. */
  toDays: number | null;
}

/** Each band lasts until the next begins. */
export function withEnds<B extends { fromDays: number }>(bands: readonly B[]): (B & DaysOverdueSpan)[] {
  return bands.map((band, index) => {
    const next = bands[index + 1];
    return { ...band, toDays: next ? next.fromDays - 1 : null };
  });
}

export function spanLabelOf({ fromDays, toDays }: DaysOverdueSpan): string {
  if (toDays === null)
    return fromDays === 0 ? 'All loans' : `Over ${fromDays - 1} ${fromDays === 2 ? 'day' : 'days'}`;
  if (toDays === 0) return 'Not overdue';
  return fromDays === toDays ? `${toDays} ${toDays === 1 ? 'day' : 'days'}` : `${fromDays}–${toDays} days`;
}
