import { type Portfolio, type ReportFigures, type ReportRange } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { collectedByDay, type DailyTotal, disbursedByDay } from '../collections/queries';
import { askedFor, importAfter } from './asked';
import { namesOf } from './names';
import { type BranchPosition, positionsOn } from './queries';
import { arrearsByAge, standingFigures, total } from './standing';

interface Totals {
  disbursed: DailyTotal[];
  collected: DailyTotal[];
  positions: BranchPosition[];
}

function figuresOf({ disbursed, collected, positions }: Totals): ReportFigures {
  return {
    disbursed: total(disbursed, 'amount'),
    collected: total(collected, 'amount'),
    ...standingFigures(positions),
    rescheduledCount: total(positions, 'rescheduledCount'),
    rescheduledBalance: total(positions, 'rescheduledBalance'),
  };
}

function ofBranch({ disbursed, collected, positions }: Totals, id: string): Totals {
  const here = ({ branchId }: { branchId: string | null }): boolean => branchId === id;
  return {
    disbursed: disbursed.filter(here),
    collected: collected.filter(here),
    positions: positions.filter(here),
  };
}

function daysOf(totals: Totals): Portfolio['days'] {
  const days = new Map<string, Portfolio['days'][number]>();
  for (const flow of ['disbursed', 'collected'] as const) {
    for (const { day, amount } of totals[flow]) {
      const entry = days.get(day) ?? { day, disbursed: 0, collected: 0 };
      entry[flow] += amount;
      days.set(day, entry);
    }
  }
  return [...days.values()].sort((a, b) => a.day.localeCompare(b.day));
}

export async function readPortfolio(
  context: Context,
  caller: Caller,
  query: ReportRange,
): Promise<Portfolio> {
  const { db, reader } = context.store;
  const { scope, today, range } = await askedFor(context, caller, query);

  // The longest first, so that the others run beside it.
  const [positions, collected, disbursed, importedOn, branches] = await Promise.all([
    positionsOn(reader, scope, range.to, today),
    collectedByDay(reader, scope, range),
    disbursedByDay(reader, scope, range),
    importAfter(reader, scope, range.from),
    namesOf(db, scope, 'branch'),
  ]);
  const totals = { disbursed, collected, positions };
  return {
    ...figuresOf(totals),
    from: query.from ?? null,
    to: range.to,
    importedOn,
    days: daysOf(totals),
    arrears: arrearsByAge(positions),
    branches: [...branches].map(([id, name]) => ({ id, name, ...figuresOf(ofBranch(totals, id)) })),
  };
}
