import { fieldRefusal, found, type Group, searchTextOf } from '@lending/core';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';

export async function getGroup(db: Db, orgId: string, id: string): Promise<Group> {
  const group = db.selectFrom('clientGroups').select(['id', 'name']).where('orgId', '=', orgId);
  return found(await group.where('id', '=', id).executeTakeFirst(), 'Group');
}

/** Names that differ only in case, accents or punctuation are one group. */
export function findGroupNamed(db: Db, orgId: string, name: string): Promise<Group | undefined> {
  return db
    .selectFrom('clientGroups')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .where('nameKey', '=', searchTextOf(name))
    .executeTakeFirst();
}

async function requireUnusedName({ tx, organization }: Change, { id, name }: Group): Promise<void> {
  const holder = await findGroupNamed(tx, organization.id, name);
  if (holder && holder.id !== id) throw fieldRefusal('name', 'Another group has this name', 'duplicate');
}

export async function addGroup(change: Change, name: string): Promise<Group> {
  const group = { id: newId(), name };
  await requireUnusedName(change, group);
  await change.tx
    .insertInto('clientGroups')
    .values({ ...group, orgId: change.organization.id, nameKey: searchTextOf(name) })
    .execute();
  await recordAudit(change, { entity: 'group', entityId: group.id, action: 'added', after: { name } });
  return group;
}

export async function renameGroup(
  change: Change,
  id: string,
  { name, seen }: { name?: string; seen?: { name?: string } },
): Promise<Group> {
  await change.tx.selectFrom('clientGroups').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const group = await getGroup(change.tx, change.organization.id, id);
  requireAsSeen(group, seen, { name });
  if (!name || name === group.name) return group;
  await requireUnusedName(change, { id, name });
  await change.tx
    .updateTable('clientGroups')
    .set({ name, nameKey: searchTextOf(name) })
    .where('id', '=', id)
    .execute();
  const [before, after] = [{ name: group.name }, { name }];
  await recordAudit(change, { entity: 'group', entityId: id, action: 'edited', before, after });
  return { id, name };
}
