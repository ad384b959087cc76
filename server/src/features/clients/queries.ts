import { type ClientsQuery, found, type Page } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../caller';
import { readPage } from '../../db/paging';
import { checkedLast, inScope, type Scope } from '../../db/scope';
import { clientMatches } from '../../db/search';
import type { Store } from '../../db/store';
import type { Db, Row, Tables } from '../../db/tables';
import { narrowToBranch } from '../branches/queries';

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

export async function listClients(
  store: Store,
  caller: Caller,
  query: ClientsQuery,
): Promise<Page<Row<'clients'>>> {
  const scope = await narrowToBranch(store.db, caller.scope, query.branchId);
  const { condition, areFew } = await clientMatches(store, query.search, caller.organization.country);
  const visible = inScope(scope, 'clients');
  return readPage(
    store.db
      .selectFrom('clients')
      .selectAll()
      .where(condition)
      .where(areFew ? checkedLast(visible) : visible),
    query,
    { searchName: 'text', number: 'int' },
    'asc',
  );
}
