import { type Client, type ClientsQuery, found, type Page } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { readPage } from '../../../db/paging';
import { checkedLast, inScope, type Scope } from '../../../db/scope';
import { clientMatches } from '../../../db/search';
import type { Store } from '../../../db/store';
import type { Db, Row, Tables } from '../../../db/tables';
import { narrowScope } from '../portfolios/queries';

export type ClientRow = Row<'clients'> & Pick<Client, 'authSubject'>;

function selectClients(db: Db): SelectQueryBuilder<Tables, 'clients', ClientRow> {
  return db
    .selectFrom('clients')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('logins')
        .select('logins.id')
        .whereRef('logins.clientId', '=', 'clients.id')
        .as('authSubject'),
    );
}

function selectClient(db: Db, scope: Scope, id: string): SelectQueryBuilder<Tables, 'clients', ClientRow> {
  return selectClients(db).where(inScope(scope, 'clients')).where('id', '=', id);
}

export function findClient(db: Db, scope: Scope, id: string): Promise<ClientRow | undefined> {
  return selectClient(db, scope, id).executeTakeFirst();
}

export async function getClient(db: Db, scope: Scope, id: string): Promise<ClientRow> {
  return found(await findClient(db, scope, id), 'Client');
}

/** Take this lock before any on the client's applications, accounts, checks or collateral. */
export async function lockClient(tx: Db, scope: Scope, id: string): Promise<ClientRow> {
  return found(await selectClient(tx, scope, id).forNoKeyUpdate().executeTakeFirst(), 'Client');
}

export async function listClients(
  store: Store,
  caller: Caller,
  query: ClientsQuery,
): Promise<Page<ClientRow>> {
  const scope = await narrowScope(store.db, caller.scope, query);
  const { condition, areFew } = await clientMatches(store, query.search, caller.organization.country);
  const visible = inScope(scope, 'clients');
  // The page is cut from an index alone, and only its own rows are then read.
  const { items, nextCursor } = await readPage(
    store.db
      .selectFrom('clients')
      .select(['searchName', 'number'])
      .where(condition)
      .where(areFew ? checkedLast(visible) : visible),
    query,
    { searchName: 'text', number: 'int' },
    'asc',
  );
  const numbers = items.map(({ number }) => number);
  if (numbers.length === 0) return { items: [], nextCursor };
  const rows = selectClients(store.db).where('number', 'in', numbers).where(checkedLast(visible));
  return { items: await rows.orderBy('searchName').orderBy('number').execute(), nextCursor };
}
