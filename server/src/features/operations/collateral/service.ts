import {
  type Collateral,
  type CollateralEdits,
  type CustodyChange,
  fieldRefusal,
  found,
  type NewCollateral,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { type AuditEvent, differences, recordAudit } from '../../base/audit/record';
import { lockClient } from '../../people/clients/queries';
import { addPledges, readLinks, requirePledgeable } from './pledges';
import { getCollateral, lockCollateral } from './queries';

type Item = Pick<Row<'collateral'>, 'id' | 'clientId'>;

export function auditCollateral(
  change: Change,
  { id, clientId }: Item,
  event: Omit<AuditEvent, 'entity' | 'entityId'>,
): Promise<void> {
  return recordAudit(change, { ...event, entity: 'collateral', entityId: id, parentId: clientId });
}

async function linkToAccount(change: Change, item: Item, accountId: string): Promise<void> {
  const { tx } = change;
  const { id, clientId } = item;
  if ((await readLinks(tx, [id])).get(id)?.accountId === accountId) return;
  const account = await tx
    .selectFrom('accounts')
    .select(['applicationId', 'status'])
    .where('id', '=', accountId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  const { applicationId, status } = found(account, 'Account');
  if (status === 'closed') throw fieldRefusal('accountId', 'This account is closed', 'conflict');
  await requirePledgeable(tx, { id: applicationId, clientId }, [id], 'accountId');
  await addPledges(tx, applicationId, [id]);
  await auditCollateral(change, item, { action: 'linked', after: { accountId } });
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
    if (first && differences(first, { ...details, clientId })) {
      throw new Refusal(
        'id_reused',
        "This was already saved with other details. Look in the client's collateral.",
      );
    }
    if (first) return getCollateral(tx, caller.scope, id);

    await tx
      .insertInto('collateral')
      .values({ ...details, id, orgId, clientId, custody: 'held', createdAt: change.now })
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
  { accountId, ...edits }: CollateralEdits,
): Promise<Collateral> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    const changed = differences(item, edits);
    if (changed) {
      await tx.updateTable('collateral').set(edits).where('id', '=', id).execute();
      await auditCollateral(change, item, { action: 'edited', ...changed });
    }
    if (accountId) await linkToAccount(change, item, accountId);
    return getCollateral(tx, caller.scope, id);
  });
}

export function changeCustody(
  context: Context,
  caller: Caller,
  id: string,
  { custody, reason }: CustodyChange,
): Promise<Collateral> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    const changed = differences(item, { custody });
    if (changed) {
      await tx
        .updateTable('collateral')
        .set({ custody, custodyReason: reason })
        .where('id', '=', id)
        .execute();
      await auditCollateral(change, item, { action: custody, reason, ...changed });
    }
    return getCollateral(tx, caller.scope, id);
  });
}
