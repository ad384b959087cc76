import { applicantProblem, type Day, fieldRefusal, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Scope } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { requireActiveBranch } from '../../people/clients/guards';

export async function requireMayBorrow(
  { tx, today }: Change,
  scope: Scope,
  branchId: string,
  dob: Day,
): Promise<void> {
  await requireActiveBranch(tx, scope, branchId);
  const problem = applicantProblem(dob, today);
  if (problem) throw new Refusal('conflict', problem);
}

/** One item cannot be on two applications, or be sold again before it is paid for. */
export async function requireSerialFree(
  { tx, organization }: Change,
  { id, serialKey }: Pick<Row<'applications'>, 'id' | 'serialKey'>,
): Promise<void> {
  if (!serialKey) return;
  // Two clients' applications share no other lock.
  await tx
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', organization.id)
    .forNoKeyUpdate()
    .execute();
  const others = await tx
    .selectFrom('applications')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.applicationId', '=', 'applications.id').on('accounts.status', '!=', 'closed'),
    )
    .select(['applications.status', 'accounts.id as openAccountId'])
    .where('applications.orgId', '=', organization.id)
    .where('serialKey', '=', serialKey)
    .where('applications.id', '!=', id)
    .where('applications.status', '!=', 'rejected')
    .execute();
  const holder = others.find(({ status, openAccountId }) => status !== 'disbursed' || openAccountId);
  if (!holder) return;
  const where = holder.openAccountId ? 'a sale that is still being paid' : 'another application';
  throw fieldRefusal('serialNumber', `This serial number is on ${where}`, 'duplicate');
}

/** The highest rate may have been lowered since the application was made. */
export function requireRateAllowed({ organization }: Change, { monthlyRatePct }: Row<'applications'>): void {
  const highest = organization.maxMonthlyRatePct;
  if (monthlyRatePct <= highest) return;
  throw new Refusal(
    'conflict',
    `This comes to ${monthlyRatePct}% a month, and the highest allowed is now ${highest}%. Edit the application.`,
  );
}
