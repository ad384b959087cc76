import {
  accountNoOf,
  type Collateral,
  type CollateralEdits,
  type CollateralMove,
  type CustodyChange,
  fieldRefusal,
  found,
  hasRole,
  isGuarded,
  keyOf,
  MANAGERS,
  type NewCollateral,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { type AuditEvent, differences, recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { lockClient } from '../../people/clients/queries';
import { addPledges, readLinks, removePledge, requirePledgeable } from '../applications/pledges';
import { outdateApprovals } from '../approvals/outdate';
import { getCollateral, lockCollateral } from './queries';

type Item = Pick<Row<'collateral'>, 'id' | 'clientId'>;

export function auditCollateral(
  change: Change,
  { id, clientId }: Item,
  event: Omit<AuditEvent, 'entity' | 'entityId'>,
): Promise<void> {
  return recordAudit(change, { ...event, entity: 'collateral', entityId: id, parentId: clientId });
}

export function requireMayEdit({ role }: Caller, item: Collateral): void {
  if (!isGuarded(item) || hasRole(role, MANAGERS)) return;
  const state = item.custody === 'seized' ? 'was seized' : 'backs a loan';
  throw new Refusal('forbidden', `This item ${state}, so only a manager can change it`);
}

/** `item` is as it was before the change. */
export async function outdateItsApproval(change: Change, item: Collateral, what: string): Promise<void> {
  const { clientId, backs } = item;
  for (const { applicationId } of backs)
    await outdateApprovals(change, { clientId, applicationId }, `Its collateral was ${what}`);
}

async function linkToAccount(change: Change, item: Item, accountId: string, reason?: string): Promise<void> {
  const { tx } = change;
  const { id, clientId } = item;
  if ((await readLinks(tx, [id])).get(id)?.backs.some((loan) => loan.accountId === accountId)) return;
  const account = await tx
    .selectFrom('accounts')
    .select(['applicationId', 'status', 'number'])
    .where('id', '=', accountId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  const { applicationId, status, number } = found(account, 'Account');
  if (status === 'closed') throw fieldRefusal('accountId', 'This account is closed', 'conflict');
  await requirePledgeable(tx, { clientId }, [id], 'accountId');
  await addPledges(tx, applicationId, [id]);
  await auditCollateral(change, item, {
    action: 'linked',
    reason,
    after: { accountId, account: accountNoOf(number) },
  });
}

export function registerCollateral(
  context: Context,
  caller: Caller,
  fields: NewCollateral,
): Promise<Collateral> {
  const { id = newId(), clientId, accountId, ...details } = fields;
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const { orgId } = await lockClient(tx, caller.scope, clientId);
    const first = await tx.selectFrom('collateral').selectAll().where('id', '=', id).executeTakeFirst();
    if (first) {
      if (differences(first, { ...details, clientId })) throw idReused();
      const saved = await getCollateral(tx, caller.scope, id);
      if (accountId && accountId !== saved.accountId) throw idReused();
      return saved;
    }

    await tx
      .insertInto('collateral')
      .values({
        ...details,
        id,
        orgId,
        clientId,
        searchText: keyOf(details.description),
        custody: 'held',
        createdAt: change.now,
      })
      .execute();
    await auditCollateral(change, { id, clientId }, { action: 'registered', after: details });
    if (accountId) await linkToAccount(change, { id, clientId }, accountId);
    return getCollateral(tx, caller.scope, id);
  });
}

export function editCollateral(
  context: Context,
  caller: Caller,
  id: string,
  { accountId, seen, ...edits }: CollateralEdits,
): Promise<Collateral> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    requireAsSeen(item, seen, edits);
    const changed = differences(item, edits);
    if (changed) {
      requireMayEdit(caller, item);
      const searchText = keyOf(edits.description ?? item.description);
      await tx
        .updateTable('collateral')
        .set({ ...edits, searchText })
        .where('id', '=', id)
        .execute();
      await auditCollateral(change, item, { action: 'edited', ...changed });
      await outdateItsApproval(change, item, 'changed');
    }
    if (accountId) await linkToAccount(change, item, accountId);
    return getCollateral(tx, caller.scope, id);
  });
}

export function moveCollateral(
  context: Context,
  caller: Caller,
  id: string,
  { fromAccountId, accountId, reason, seen }: CollateralMove,
): Promise<Collateral> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    requireAsSeen(item, seen, { accountId });
    const from = fromAccountId
      ? item.backs.find((loan) => loan.accountId === fromAccountId)
      : item.backs.at(-1);
    if (fromAccountId && !from) throw new Refusal('conflict', 'This item no longer backs that account');
    if (from && !from.accountId) {
      throw new Refusal('conflict', 'This item is on an application. Edit that application to take it off.');
    }
    if (from && from.accountId !== accountId) {
      await removePledge(tx, from.applicationId, id);
      const before = { accountId: from.accountId, account: from.accountNo };
      await auditCollateral(change, item, { action: 'unlinked', reason, before });
      await outdateItsApproval(change, { ...item, backs: [from] }, 'moved');
    }
    if (accountId) await linkToAccount(change, item, accountId, reason);
    return getCollateral(tx, caller.scope, id);
  });
}

export function changeCustody(
  context: Context,
  caller: Caller,
  id: string,
  { custody, reason, seen }: CustodyChange,
): Promise<Collateral> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    requireAsSeen(item, seen);
    const changed = differences(item, { custody });
    if (changed) {
      await tx
        .updateTable('collateral')
        .set({ custody, custodyReason: reason })
        .where('id', '=', id)
        .execute();
      await auditCollateral(change, item, { action: custody, reason, ...changed });
      await outdateItsApproval(change, item, custody === 'held' ? 'held again' : custody);
    }
    return getCollateral(tx, caller.scope, id);
  });
}
