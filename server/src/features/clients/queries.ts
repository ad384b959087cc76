import { found, type Page, type PageQuery } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import { inScope, type Scope } from '../../db/scope';
import type { Db, Row, Tables } from '../../db/tables';

function selectClients(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'clients', Row<'clients'>> {
  return db.selectFrom('clients').selectAll().where(inScope(scope, 'clients'));
}

export function findClient(db: Db, scope: Scope, id: string): Promise<Row<'clients'> | undefined> {
  return selectClients(db, scope).where('id', '=', id).executeTakeFirst();
}

export async function getClient(db: Db, scope: Scope, id: string): Promise<Row<'clients'>> {
  return found(await findClient(db, scope, id), 'Client');
}

/** Take this lock before any on the client's applications, accounts, checks or collateral. */
export async function lockClient(tx: Db, scope: Scope, id: string): Promise<Row<'clients'>> {
  return found(
    await selectClients(tx, scope).where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    'Client',
  );
}

export function listClients(db: Db, scope: Scope, page: PageQuery): Promise<Page<Row<'clients'>>> {
  return readPage(selectClients(db, scope), page, { searchName: 'text', number: 'int' }, 'asc');
}
