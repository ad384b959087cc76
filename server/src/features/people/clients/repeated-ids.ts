import { found, type Page, type PageQuery, type RepeatedId } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { lockClient } from './queries';

/** Repeats that no manager has accepted, where neither ID has been corrected since. */
function selectRepeats(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'clients', Row<'clients'> & { firstId: string | null }> {
  const earlier = db
    .selectFrom('clients as earlier')
    .select(({ fn }) => fn.min('earlier.id').as('id'))
    .whereRef('earlier.nationalIdKey', '=', db.dynamic.ref('clients.nationalIdKey'))
    .whereRef('earlier.orgId', '=', db.dynamic.ref('clients.orgId'))
    .whereRef('earlier.number', '<', db.dynamic.ref('clients.number'));
  return db
    .selectFrom('clients')
    .selectAll('clients')
    .select(earlier.as('firstId'))
    .where(inScope(scope, 'clients'))
    .where('repeatsClientId', 'is not', null)
    .where('repeatAcceptedAt', 'is', null)
    .where(earlier, 'is not', null);
}

export async function countRepeatedIds(db: Db, scope: Scope): Promise<number> {
  const { count } = await selectRepeats(db, scope)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRepeatedIds(db: Db, scope: Scope, query: PageQuery): Promise<Page<RepeatedId>> {
  const page = await readPage(selectRepeats(db, scope), query, { 'clients.number': 'int' }, 'asc');
  if (page.items.length === 0) return { items: [], nextCursor: null };
  const firstIds = page.items.map(({ firstId }) => firstId);
  const firsts = await db.selectFrom('clients').selectAll().where('id', 'in', firstIds).execute();
  return mapPage(page, (client) => {
    const first = firsts.find(({ id }) => id === client.firstId);
    return { id: client.id, client, first: found(first, 'Client') };
  });
}

export function acceptRepeatedId(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Record<string, never>> {
  return makeChange(context, caller, async (change) => {
    const { repeatsClientId, repeatAcceptedAt, nationalId } = await lockClient(change.tx, caller.scope, id);
    if (!repeatsClientId || repeatAcceptedAt) return {};
    await change.tx
      .updateTable('clients')
      .set({ repeatAcceptedAt: change.now })
      .where('id', '=', id)
      .execute();
    await recordAudit(change, {
      entity: 'client',
      entityId: id,
      action: 'repeated_id_accepted',
      after: { nationalId },
    });
    return {};
  });
}
