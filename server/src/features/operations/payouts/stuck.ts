import {
  DAY_MS,
  fieldRefusal,
  MINUTE_MS,
  type Page,
  type PageQuery,
  type Payout,
  type PayoutSettlement,
} from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { sendTransfer } from '../../base/transfers/follow';
import { editTransfer, lockTransfer } from '../../base/transfers/record';
import { getPayout, presentPayout, selectPayouts } from './queries';
import { outcomesOf, payoutHandler } from './reports';
import { editPayout, lockPayout } from './steps';

const SLOW_PROVIDER_MS = 15 * MINUTE_MS;
const SLOW_CUSTOMER_MS = 3 * DAY_MS;

/** A query for the ids. Its first condition is the one on the index of unfinished payouts. */
function stuckPayoutIds({ orgId }: Scope, now: Date): RawBuilder<string> {
  const ago = (ms: number): string => shiftedBy(now, -ms);
  return sql`(
    select p.id from payouts p
    where p."orgId" = ${orgId} and (p.status <> 'sent' or p.problem is not null) and (
      p.problem is not null
      or p.status = 'pending' and (
        p."confirmedAt" <= ${ago(SLOW_PROVIDER_MS)} or p."confirmedAt" is null and (
          p."createdAt" <= ${ago(SLOW_CUSTOMER_MS)} or p."outdatedReason" is not null))
      or p.status = 'failed'
        and exists (select 1 from accounts a where a.id = p."accountId" and a."disbursedAt" is null and a."cancelledAt" is null)
        and not exists (select 1 from payouts n where n."applicationId" = p."applicationId" and n.number > p.number))
    union
    select id from transfers where "orgId" = ${orgId} and problem is not null and direction = 'payout')`;
}

export async function countStuckPayouts(db: Db, scope: Scope, now: Date): Promise<number> {
  const { count } = await db
    .selectFrom(stuckPayoutIds(scope, now).as('stuck'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listStuckPayouts(
  { store, clock }: Context,
  scope: Scope,
  page: PageQuery,
): Promise<Page<Payout>> {
  const query = selectPayouts(store.db).where('payouts.id', 'in', stuckPayoutIds(scope, clock.now()));
  return mapPage(await readPage(query, page, { 'payouts.number': 'int' }, 'asc'), presentPayout);
}

export async function askAgain(context: Context, { scope }: Caller, id: string): Promise<Payout> {
  await getPayout(context.store.db, scope, id);
  await sendTransfer(context, payoutHandler, id);
  return getPayout(context.store.db, scope, id);
}

/** A manager has compared it with the provider's statement. Where the provider's word fits no payout, theirs decides. */
export function settlePayout(
  context: Context,
  caller: Caller,
  id: string,
  { note, outcome, seen }: PayoutSettlement,
): Promise<Payout> {
  return makeChange(context, caller, async (change) => {
    const read = (): Promise<Payout> => getPayout(change.tx, caller.scope, id);
    if ((await read()).problem) await lockTransfer(change.tx, id);
    const [payee, payout] = await lockPayout(change, id);
    const current = await read();
    // One that has ended the way this manager says needs nothing more, whoever ended it.
    if (current.problem || (outcome && outcome !== current.status)) requireAsSeen(current, seen);
    if (!current.problem) return current;
    if (current.needsOutcome && !outcome)
      throw fieldRefusal('outcome', 'Say whether the money reached the customer');

    const outcomes = outcomesOf(change, payee, payout);
    await outcomes.settle?.();
    await editTransfer(change.tx, id, { problem: null });
    await editPayout(
      change,
      payout,
      { problem: null },
      { action: 'settled', reason: note, before: { problem: current.problem } },
    );
    if (current.needsOutcome && outcome === 'sent') await outcomes.complete({});
    else if (current.needsOutcome) await outcomes.fail('The money did not arrive', note);
    return read();
  });
}
