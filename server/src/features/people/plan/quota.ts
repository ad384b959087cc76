import { checkFeeAfter, type Day, MINUTE_MS, monthOf, type Quota, quotaResetDay } from '@lending/core';
import type { Change } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Db, Row } from '../../../db/tables';

/** Far longer than a provider may take. A check unanswered after this was left behind by a server that stopped. */
const RESERVATION_MS = 2 * MINUTE_MS;

/** Checks reserved before this instant no longer hold a place. */
export function reservationCutOff(now: string): string {
  return shiftedBy(now, -RESERVATION_MS);
}

type OrganizationPlan = Row<'plans'> & { checkSettings: string | null };

/** With `lock`, nobody else takes a check of this organization until the transaction ends. */
export function readPlan(db: Db, orgId: string, lock?: 'lock'): Promise<OrganizationPlan> {
  return db
    .selectFrom('organizations')
    .innerJoin('plans', 'plans.id', 'organizations.planId')
    .selectAll('plans')
    .select('organizations.checkSettings')
    .where('organizations.id', '=', orgId)
    .$if(lock !== undefined, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow();
}

/** Checks of a month that gave a result or are still running: all of them, or those ahead of one. */
export async function countChecks(
  db: Db,
  { orgId, month, number }: Pick<Row<'checks'>, 'orgId' | 'month'> & { number?: number },
  now: string,
): Promise<number> {
  let counted = db
    .selectFrom('checks')
    .select((eb) => eb.fn.countAll<number>().as('used'))
    .where('orgId', '=', orgId)
    .where('month', '=', month)
    .where((eb) =>
      eb('result', 'in', ['pass', 'fail']).or(
        eb('result', 'is', null).and('createdAt', '>=', reservationCutOff(now)),
      ),
    );
  if (number !== undefined) counted = counted.where('number', '<', number);
  return (await counted.executeTakeFirstOrThrow()).used;
}

export async function readQuota(
  db: Db,
  orgId: string,
  { now, today }: Pick<Change, 'now' | 'today'>,
  lock?: 'lock',
): Promise<Row<'plans'> & Quota & { checksUsed: number }> {
  const { checkSettings, ...plan } = await readPlan(db, orgId, lock);
  const checksUsed = await countChecks(db, { orgId, month: monthOf(today) }, now);
  const blocked = plan.checksBlockedThrough !== null && today <= plan.checksBlockedThrough;
  return {
    ...plan,
    checksUsed,
    connected: checkSettings !== null,
    limitReached: blocked || checksUsed >= plan.checkLimitPerMonth,
    providerLimitReached: plan.providerRefusedOn === today,
    resetsOn: quotaResetDay(today),
    nextCheckFee: checkFeeAfter(checksUsed, plan),
  };
}

/** Stops checks only for today, in case the lender buys more from the provider. */
export async function noteProviderLimit({ tx, organization, today }: Change): Promise<void> {
  const { id } = await readPlan(tx, organization.id, 'lock');
  await tx.updateTable('plans').set({ providerRefusedOn: today }).where('id', '=', id).execute();
}

/** Treats the limit as reached up to and including a day, whatever the count. Null lifts that. */
export async function blockChecksThrough(tx: Db, orgId: string, day: Day | null): Promise<void> {
  const { id } = await readPlan(tx, orgId, 'lock');
  await tx.updateTable('plans').set({ checksBlockedThrough: day }).where('id', '=', id).execute();
}
