import { formatMoney } from '@lending/core';
import type { Movement } from './rows';

export interface Gap {
  rows: [number, number];
  /** What the balance gained beyond what the lines explain. */
  amount: number;
}

/** Where a running balance does not follow from the lines, taken in this order. */
export function gapsIn(movements: readonly Movement[]): Gap[] {
  const gaps: Gap[] = [];
  let known: { row: number; balance: number } | undefined;
  let [moved, fees] = [0, 0];
  for (const { row, amount, fee, balance } of movements) {
    moved += amount;
    fees += fee;
    // A line that did not go through may show any balance.
    if (balance === null || amount === 0) continue;
    const unexplained = known ? balance - known.balance - moved : 0;
    if (known && unexplained !== 0 && unexplained !== -fees)
      gaps.push({ rows: [Math.min(known.row, row), Math.max(known.row, row)], amount: unexplained });
    known = { row, balance };
    [moved, fees] = [0, 0];
  }
  return gaps;
}

export function gapNote([first, ...others]: readonly Gap[], currency: string): string | null {
  if (!first) return null;
  const { rows, amount } = first;
  const more = others.length > 0 ? ` It does so ${others.length + 1} times in all.` : '';
  return (
    `There is a gap in the running balance: between rows ${rows.join(' and ')} it ${amount > 0 ? 'rises' : 'falls'} ` +
    `by ${formatMoney(Math.abs(amount), currency)} that no line explains.${more} Lines may be missing.`
  );
}
