import { found, type Page, type PageQuery, type PastImport, sum } from '@lending/core';
import type { Change } from '../../../change';
import { lockKeys } from '../../../db/key-locks';
import { readPage } from '../../../db/paging';
import type { Db } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import type { MatchedRow } from './matching';

/** A client with no national ID has no unique key to stop two servers from both adding them. */
export function lockImports({ tx, organization }: Change): Promise<void> {
  return lockKeys(tx, 'imports', [organization.id]);
}

export async function countIntoImport(change: Change, id: string, rows: MatchedRow[]): Promise<void> {
  const { tx, organization, today } = change;
  const earlier = await tx.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier && (earlier.orgId !== organization.id || earlier.undoneOn)) throw idReused();
  const counts = {
    loans: (earlier?.loans ?? 0) + rows.filter(({ loan }) => loan).length,
    members: (earlier?.members ?? 0) + rows.filter(({ membership }) => membership).length,
    totalBalance: (earlier?.totalBalance ?? 0) + sum(rows.map(({ loan }) => loan?.balance ?? 0)),
  };
  if (earlier) await tx.updateTable('imports').set(counts).where('id', '=', id).execute();
  else
    await tx
      .insertInto('imports')
      .values({ ...counts, id, orgId: organization.id, importedOn: today })
      .execute();
}

export async function getImport(db: Db, orgId: string, id: string): Promise<PastImport> {
  const query = db.selectFrom('imports').selectAll().where('orgId', '=', orgId).where('id', '=', id);
  return found(await query.executeTakeFirst(), 'Import');
}

export function listImports(db: Db, orgId: string, page: PageQuery): Promise<Page<PastImport>> {
  return readPage(
    db.selectFrom('imports').selectAll().where('orgId', '=', orgId),
    page,
    { number: 'int' },
    'desc',
  );
}

export async function markImportUndone(change: Change, id: string, reason: string): Promise<void> {
  const { numUpdatedRows } = await change.tx
    .updateTable('imports')
    .set({ undoneOn: change.today })
    .where('id', '=', id)
    .where('undoneOn', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0n)
    await recordAudit(change, { entity: 'import', entityId: id, action: 'undone', reason });
}
