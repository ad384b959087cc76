import { type PaidInstalment, unpaidOf } from './allocation';
import type { Day } from './calendar';
import { formatMoney, sum } from './money';

export interface OwedLoan {
  instalments: readonly PaidInstalment[];
  penaltiesDue: number;
}

/** What is unpaid through a day, penalties included. */
export function dueThrough({ instalments, penaltiesDue }: OwedLoan, day: Day): number {
  return penaltiesDue + sum(instalments.filter(({ dueDate }) => dueDate <= day).map(unpaidOf));
}

/** What a payroll or a meeting asks of a loan: everything due, or else the rest of its next instalment. */
export function expectedOf(loan: OwedLoan, day: Day): number {
  const next = loan.instalments.find((instalment) => unpaidOf(instalment) > 0);
  const isBehind = next !== undefined && next.dueDate <= day;
  return dueThrough(loan, day) + (next && !isBehind ? unpaidOf(next) : 0);
}

/**
 * Each loan's share of one sum: whatever fell due first is paid first, and no loan takes more than its `most`.
 * Two sums give the same shares in either order.
 */
export function spreadOldestFirst(
  loans: readonly (OwedLoan & { most: number })[],
  amount: number,
  today: Day,
): number[] {
  const shares = loans.map(({ most }) => ({ most, paid: 0 }));
  const dues = loans.flatMap(({ instalments, penaltiesDue }, index) => [
    ...instalments.map((instalment) => ({ index, day: instalment.dueDate, owed: unpaidOf(instalment) })),
    { index, day: today, owed: penaltiesDue },
  ]);
  let left = amount;
  for (const { index, owed } of dues.sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day))) {
    const share = shares[index];
    if (!share) continue;
    const paid = Math.min(owed, share.most - share.paid, left);
    share.paid += paid;
    left -= paid;
  }
  return shares.map(({ paid }) => paid);
}

/** How a batch's lines differ from what was received, or null where they agree. The sheet and the server both ask here. */
export function controlTotalProblem(listed: number, total: number, currency: string): string | null {
  if (listed === total) return null;
  const money = (amount: number): string => formatMoney(amount, currency);
  return (
    `The lines are ${money(Math.abs(listed - total))} ${listed > total ? 'more' : 'less'} than the total: ` +
    `${money(listed)} listed against ${money(total)} received.`
  );
}
