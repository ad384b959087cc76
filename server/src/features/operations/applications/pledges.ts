import { accountNoOf, type Collateral, CUSTODY_LABELS, fieldRefusal, sum } from '@lending/core';
import type { Db } from '../../../db/tables';

export type Link = Pick<
  Collateral,
  'applicationId' | 'accountId' | 'accountNo' | 'inUse' | 'backs' | 'totalBacked'
>;

/** What each item backs, worked out from the applications it is pledged to. Drafts and rejections hold nothing. */
export async function readLinks(db: Db, collateralIds: string[]): Promise<Map<string, Link>> {
  const links = new Map<string, Link>();
  if (collateralIds.length === 0) return links;
  const pledges = await db
    .selectFrom('pledges')
    .innerJoin('applications', 'applications.id', 'pledges.applicationId')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.applicationId', '=', 'applications.id').on('accounts.cancelledAt', 'is', null),
    )
    .select([
      'collateralId',
      'pledges.applicationId',
      'accounts.id as accountId',
      'accounts.number',
      'closedAs',
      'applications.principal as asked',
      'principalBalance as owed',
    ])
    .where('collateralId', 'in', collateralIds)
    .where('applications.status', 'not in', ['draft', 'rejected'])
    .orderBy('pledges.number')
    .execute();
  for (const { collateralId, applicationId, accountId, number, closedAs, asked, owed } of pledges) {
    const loan = { applicationId, accountId, accountNo: number === null ? null : accountNoOf(number) };
    const earlier = links.get(collateralId)?.backs ?? [];
    // A loan that was written off is still owed, so what backs it is not to be handed back.
    const inUse = closedAs === null || closedAs === 'written_off';
    if (!inUse && earlier.length > 0) continue;
    const backs = inUse ? [...earlier, { ...loan, principal: owed ?? asked }] : [];
    links.set(collateralId, {
      ...loan,
      inUse,
      backs,
      totalBacked: sum(backs.map(({ principal }) => principal)),
    });
  }
  return links;
}

export async function pledgedIds(db: Db, applicationId: string): Promise<string[]> {
  const pledges = await db
    .selectFrom('pledges')
    .select('collateralId')
    .where('applicationId', '=', applicationId)
    .orderBy('collateralId')
    .execute();
  return pledges.map(({ collateralId }) => collateralId);
}

/** Each item must be this client's, and held. The client is locked, so that stays true. */
export async function requirePledgeable(
  tx: Db,
  application: { clientId: string },
  collateralIds: string[],
  field = 'collateralIds',
): Promise<void> {
  if (collateralIds.length === 0) return;
  const items = await tx
    .selectFrom('collateral')
    .select(['description', 'custody'])
    .where('clientId', '=', application.clientId)
    .where('id', 'in', collateralIds)
    .execute();
  if (items.length < new Set(collateralIds).size) {
    throw fieldRefusal(field, 'This collateral was not found for this client', 'not_found');
  }
  for (const { description, custody } of items) {
    if (custody !== 'held') {
      throw fieldRefusal(
        field,
        `"${description}" was ${CUSTODY_LABELS[custody].toLowerCase()}, so it cannot back a loan`,
        'conflict',
      );
    }
  }
}

export async function addPledges(tx: Db, applicationId: string, collateralIds: string[]): Promise<void> {
  if (collateralIds.length === 0) return;
  await tx
    .insertInto('pledges')
    .values(collateralIds.map((collateralId) => ({ applicationId, collateralId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function replacePledges(tx: Db, applicationId: string, collateralIds: string[]): Promise<void> {
  await tx.deleteFrom('pledges').where('applicationId', '=', applicationId).execute();
  await addPledges(tx, applicationId, collateralIds);
}

export async function removePledge(tx: Db, applicationId: string, collateralId: string): Promise<void> {
  await tx
    .deleteFrom('pledges')
    .where((eb) => eb.and({ applicationId, collateralId }))
    .execute();
}
