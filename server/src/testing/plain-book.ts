/**
 * A loan book worked out the slow, plain way, to check the product against. It shares no code with it:
 * days are whole numbers since 1970, and every figure is recomputed from the list of what happened.
 */

import type { PlainInstalment } from './plain-schedule';

const DAY_MS = 86_400_000;

/** Something that changed a loan or the books on one day. In `books`, a debit is positive. */
export interface PlainMove {
  day: number;
  branchId: string;
  paid: number;
  books: Record<string, number>;
}

export interface PlainLoan {
  id: string;
  clientId: string;
  phone: string;
  principal: number;
  schedule: PlainInstalment[];
  startDay: number;
  /** Each holds from its day on. The first branch is the one that lent. */
  branches: { day: number; branchId: string }[];
  defaults: { day: number; inDefault: boolean }[];
  moves: PlainMove[];
}

export const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const dayNumberOf = (date: string): number => Date.parse(date) / DAY_MS;

const sumOf = <T>(items: T[], figure: (item: T) => number): number =>
  items.reduce((sum, item) => sum + figure(item), 0);

const totalOf = ({ schedule }: PlainLoan): number => sumOf(schedule, ({ due }) => due);

function through<T extends { day: number }>(items: T[], last: number): T[] {
  return items.filter(({ day }) => day <= last);
}

export const paidOf = (loan: PlainLoan, day = Infinity): number =>
  sumOf(through(loan.moves, day), ({ paid }) => paid);
export const balanceOf = (loan: PlainLoan, day = Infinity): number => totalOf(loan) - paidOf(loan, day);
export const branchOf = (loan: PlainLoan, day = Infinity): string =>
  through(loan.branches, day).at(-1)!.branchId;
export const inDefault = (loan: PlainLoan, day = Infinity): boolean =>
  through(loan.defaults, day).at(-1)?.inDefault ?? false;

/** Each instalment with its share of `paid`, oldest first. */
function filled({ schedule }: PlainLoan, paid: number): (PlainInstalment & { share: number })[] {
  let left = paid;
  return schedule.map((instalment) => {
    const share = Math.min(left, instalment.due);
    left -= share;
    return { ...instalment, share };
  });
}

/** How much of `paid` is interest, when each instalment's interest is paid before its principal. */
export function interestIn(loan: PlainLoan, paid: number): number {
  return sumOf(filled(loan, paid), ({ share, interest }) => Math.min(share, interest));
}

export function arrearsOf(
  loan: PlainLoan,
  today: number,
): Record<'daysOverdue' | 'overdueAmount' | 'paymentsBehind', number> {
  const late = filled(loan, paidOf(loan, today)).filter(({ day, due, share }) => day < today && share < due);
  return {
    daysOverdue: today - (late[0]?.day ?? today),
    overdueAmount: sumOf(late, ({ due, share }) => due - share),
    paymentsBehind: late.length,
  };
}

export function statusOf(loan: PlainLoan): string {
  if (balanceOf(loan) === 0) return 'closed';
  return inDefault(loan) ? 'defaulted' : 'active';
}

type Portfolio = Record<'disbursed' | 'collected' | 'outstanding', number> &
  Record<'par30Pct' | 'defaultRatePct', number | null>;

/** The days `from` through `to`, in one branch or all. */
export interface PlainRange {
  from: number;
  to: number;
  branchId?: string;
}

function movesIn(loans: PlainLoan[], { from, to, branchId }: PlainRange): PlainMove[] {
  return loans
    .flatMap(({ moves }) => moves)
    .filter((move) => move.day >= from && move.day <= to && move.branchId === (branchId ?? move.branchId));
}

export function portfolioOf(loans: PlainLoan[], range: PlainRange): Portfolio {
  const { from, to, branchId } = range;
  const started = loans.filter(({ startDay }) => startDay <= to);
  const lent = started.filter(
    ({ startDay, branches }) => startDay >= from && (!branchId || branches[0]?.branchId === branchId),
  );
  const open = started.filter(
    (loan) => balanceOf(loan, to) > 0 && (!branchId || branchOf(loan, to) === branchId),
  );
  const owing = (some: PlainLoan[]): number => sumOf(some, (loan) => balanceOf(loan, to));
  const atRisk = open.filter((loan) => arrearsOf(loan, to).daysOverdue > 30);
  const defaulted = open.filter((loan) => inDefault(loan, to));
  return {
    disbursed: sumOf(lent, ({ principal }) => principal),
    collected: sumOf(movesIn(loans, range), ({ paid }) => paid),
    outstanding: owing(open),
    par30Pct: open.length > 0 ? (100 * owing(atRisk)) / owing(open) : null,
    defaultRatePct: open.length > 0 ? (100 * defaulted.length) / open.length : null,
  };
}

/** Each book's debits less credits. A book with nothing in it is left out. */
export function booksOf(loans: PlainLoan[], range: PlainRange): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const [book, amount] of movesIn(loans, range).flatMap(({ books }) => Object.entries(books))) {
    totals[book] = (totals[book] ?? 0) + amount;
  }
  return Object.fromEntries(Object.entries(totals).filter(([, amount]) => amount !== 0));
}
