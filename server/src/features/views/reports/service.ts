import { type Portfolio, type ReportFigures, type ReportRange } from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { listBranches, narrowToBranch } from '../../people/branches/queries';
import { collectedByDay, type DailyTotal, disbursedByDay } from '../collections/queries';
import { type BranchPosition, positionsOn } from './queries';
import { daysAskedFor } from './range';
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
  const scope = await narrowToBranch(db, caller.scope, query.branchId);
  const today = todayOf(context, caller);
  const range = daysAskedFor(query, today);

  // The longest first, so that the others run beside it.
  const [positions, collected, disbursed, branches] = await Promise.all([
    positionsOn(reader, scope, range.to, today),
    collectedByDay(reader, scope, range),
    disbursedByDay(reader, scope, range),
    listBranches(db, scope, { limit: Number.MAX_SAFE_INTEGER - 1 }),
  ]);
  const totals = { disbursed, collected, positions };
  return {
    ...figuresOf(totals),
    from: query.from ?? null,
    to: range.to,
    days: daysOf(totals),
    arrears: arrearsByAge(positions),
    branches: branches.items.map(({ id, name }) => ({ id, name, ...figuresOf(ofBranch(totals, id)) })),
  };
}
