import {
  type BilledCheck,
  type BillingQuery,
  endOfMonth,
  monthOf,
  type Page,
  type Plan,
  Refusal,
  startOfMonth,
} from '@lending/core';
import type { Author, Caller } from '../../../caller';
import { makeChange, timeOf, todayOf } from '../../../change';
import type { Context } from '../../../context';
import { readPage } from '../../../db/paging';
import { differences, recordAudit } from '../../base/audit/record';
import type { PlanTerms } from './create';
import { readPlan, readQuota } from './quota';

export async function getPlan(context: Context, author: Author): Promise<Plan> {
  const time = timeOf(context, author);
  const quota = await readQuota(context.store.db, author.organization.id, time);
  return { ...quota, periodStart: startOfMonth(time.today), periodEnd: endOfMonth(time.today) };
}

export function listBilledChecks(
  context: Context,
  caller: Caller,
  query: BillingQuery,
): Promise<Page<BilledCheck>> {
  const counted = context.store.db
    .selectFrom('checks')
    .innerJoin('clients', 'clients.id', 'checks.clientId')
    .innerJoin('staff', 'staff.id', 'checks.createdBy')
    .selectAll('checks')
    .select(['clients.fullName as clientName', 'staff.name as createdByName'])
    .where('checks.orgId', '=', caller.scope.orgId)
    .where('month', '=', query.month ?? monthOf(todayOf(context, caller)))
    .where('result', 'in', ['pass', 'fail']);
  return readPage(counted, query, { 'checks.number': 'int' }, 'desc');
}

/** Applies to checks run from now on. Fees already set stay as they are. */
export function setPlan(context: Context, author: Author, edits: Partial<PlanTerms>): Promise<void> {
  return makeChange(context, author, async (change) => {
    const { tx, organization } = change;
    const plan = await readPlan(tx, organization.id, 'lock');
    const changed = differences<PlanTerms>(plan, edits);
    if (!changed) return;
    const { includedChecksPerMonth: included, checkLimitPerMonth: limit } = { ...plan, ...changed.after };
    if (included > limit) {
      throw new Refusal(
        'invalid',
        `A plan cannot include more checks (${included}) than its limit (${limit})`,
      );
    }
    await tx
      .updateTable('plans')
      .set({ ...changed.after, checksBlockedThrough: null, providerRefusedOn: null })
      .where('id', '=', plan.id)
      .execute();
    await recordAudit(change, {
      entity: 'plan',
      entityId: plan.id,
      parentId: organization.id,
      action: 'changed',
      ...changed,
    });
  });
}
