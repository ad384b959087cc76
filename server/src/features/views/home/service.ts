import {
  addDays,
  EARNING_BOOKS,
  earningsOf,
  startOfMonth,
  hasRole,
  MANAGERS,
  type PortfolioFilter,
  type StaffHome,
  sum,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { inScope, type Scope } from '../../../db/scope';
import { accountTotals } from '../../books/accounts/list';
import { countAttention } from '../attention/service';
import { narrowScope } from '../../people/portfolios/queries';
import { collectedByDay, listCollections } from '../collections/queries';
import { readNets } from '../reports/books';
import { positionsNow } from '../reports/queries';
import { standingFigures } from '../reports/standing';

const RECENT_DAYS = 7;
const LATEST_COLLECTIONS = 5;

async function countWaiting(context: Context, caller: Caller, scope: Scope): Promise<StaffHome['waiting']> {
  if (!hasRole(caller.role, MANAGERS)) return { toApprove: 0, toDisburse: 0, needsAttention: 0 };
  const counts = await context.store.db
    .selectFrom('applications')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where(inScope(scope, 'applications'))
    .where('status', 'in', ['submitted', 'approved'])
    .groupBy('status')
    .execute();
  const countOf = (wanted: string): number => counts.find(({ status }) => status === wanted)?.count ?? 0;
  const { total } = await countAttention(context, caller);
  return { toApprove: countOf('submitted'), toDisburse: countOf('approved'), needsAttention: total };
}

export async function readStaffHome(
  context: Context,
  caller: Caller,
  filter: PortfolioFilter & { branchId?: string },
): Promise<StaffHome> {
  const { db, reader } = context.store;
  const scope = await narrowScope(db, caller.scope, filter);
  const today = todayOf(context, caller);
  const recent = { from: addDays(today, 1 - RECENT_DAYS), to: today };
  const [positions, nets, due, collected, latest, waiting] = await Promise.all([
    positionsNow(reader, scope, today),
    hasRole(caller.role, MANAGERS)
      ? readNets(reader, scope, EARNING_BOOKS, { from: startOfMonth(today), to: today })
      : null,
    accountTotals(db, scope, { filter: 'due_today' }, today),
    collectedByDay(db, scope, recent),
    listCollections(db, scope, recent, { limit: LATEST_COLLECTIONS }),
    countWaiting(context, caller, scope),
  ]);
  const collectedOn = (wanted: string): number =>
    sum(collected.filter(({ day }) => day === wanted).map(({ amount }) => amount));
  const days = Array.from({ length: RECENT_DAYS }, (_, index) => addDays(recent.from, index));
  return {
    ...standingFigures(positions),
    today,
    dueToday: due.amount,
    dueTodayCount: due.count,
    collectedToday: collectedOn(today),
    earnedThisMonth: nets && earningsOf(nets).earned,
    recentDays: days.map((day) => ({ day, collected: collectedOn(day) })),
    latestCollections: latest.items,
    waiting,
  };
}
