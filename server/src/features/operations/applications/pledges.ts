import { accountNoOf, type Collateral, CUSTODY_LABELS, fieldRefusal } from '@lending/core';
import type { Db } from '../../../db/tables';

export type Link = Pick<Collateral, 'applicationId' | 'accountId' | 'accountNo' | 'inUse'>;

/**
 * What each item backs, worked out from the applications it is pledged to. Drafts and rejections hold nothing.
 * Its newest pledge in use wins, so an old account that a reversal reopens never takes an item back.
 */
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
      'accounts.status',
    ])
    .where('collateralId', 'in', collateralIds)
    .where('applications.status', 'not in', ['draft', 'rejected'])
    .orderBy('pledges.number')
    .execute();
  for (const { collateralId, applicationId, accountId, number, status } of pledges) {
    const inUse = status !== 'closed';
    if (!inUse && links.get(collateralId)?.inUse) continue;
    links.set(collateralId, {
      applicationId,
      accountId,
      accountNo: number === null ? null : accountNoOf(number),
      inUse,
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

/** Each item must be this client's, held, and backing nothing else. The client is locked, so that stays true. */
export async function requirePledgeable(
  tx: Db,
  application: { id: string; clientId: string },
  collateralIds: string[],
  field = 'collateralIds',
): Promise<void> {
  if (collateralIds.length === 0) return;
  const items = await tx
    .selectFrom('collateral')
    .select(['id', 'description', 'custody'])
    .where('clientId', '=', application.clientId)
    .where('id', 'in', collateralIds)
    .execute();
  if (items.length < new Set(collateralIds).size) {
    throw fieldRefusal(field, 'This collateral was not found for this client', 'not_found');
  }
  const links = await readLinks(tx, collateralIds);
  for (const { id, description, custody } of items) {
    if (custody !== 'held') {
      throw fieldRefusal(
        field,
        `"${description}" was ${CUSTODY_LABELS[custody].toLowerCase()}, so it cannot back a loan`,
        'conflict',
      );
    }
    const link = links.get(id);
    if (link?.inUse && link.applicationId !== application.id) {
      const other = link.accountNo ? `account ${link.accountNo}` : 'another application';
      throw fieldRefusal(field, `"${description}" already backs ${other}`, 'conflict');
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
