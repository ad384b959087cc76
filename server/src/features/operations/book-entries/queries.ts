import { type BookEntry, found, type Page, type PageQuery } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../../db/paging';
import type { Db, Tables } from '../../../db/tables';

function selectBookEntries(
  db: Db,
  orgId: string,
): SelectQueryBuilder<Tables, 'bookEntries' | 'staff', BookEntry> {
  return db
    .selectFrom('bookEntries')
    .innerJoin('staff', 'staff.id', 'bookEntries.recordedBy')
    .selectAll('bookEntries')
    .select('staff.name as recordedByName')
    .where('bookEntries.orgId', '=', orgId);
}

export function listBookEntries(db: Db, orgId: string, page: PageQuery): Promise<Page<BookEntry>> {
  return readPage(selectBookEntries(db, orgId), page, { 'bookEntries.entryNumber': 'int' }, 'desc');
}

export async function getBookEntry(db: Db, orgId: string, id: string): Promise<BookEntry> {
  return found(
    await selectBookEntries(db, orgId).where('bookEntries.id', '=', id).executeTakeFirst(),
    'Entry',
  );
}
