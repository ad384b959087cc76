import {
  type Collateral,
  type CollateralDetail,
  type CollateralQuery,
  found,
  keyOf,
  type Page,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { readPage } from '../../../db/paging';
import { checkedLast, inScope, type Scope } from '../../../db/scope';
import { belongsToClientMatching } from '../../../db/search';
import type { Store } from '../../../db/store';
import type { Db, Row, Tables } from '../../../db/tables';
import { type Link, readLinks } from '../applications/pledges';

type NamedRow = Row<'collateral'> & { clientName: string };

const UNLINKED: Link = {
  applicationId: null,
  accountId: null,
  accountNo: null,
  inUse: false,
  backs: [],
  totalBacked: 0,
};

function selectCollateral(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'clients' | 'collateral', NamedRow> {
  return db
    .selectFrom('clients')
    .innerJoin('collateral', 'collateral.clientId', 'clients.id')
    .selectAll('collateral')
    .select('clients.fullName as clientName')
    .where(checkedLast(inScope(scope, 'clients')));
}

async function present(db: Db, rows: NamedRow[]): Promise<Collateral[]> {
  const links = await readLinks(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({
    ...row,
    ...(links.get(row.id) ?? UNLINKED),
    photoUri: row.photoId && `/collateral/${row.id}/photo`,
  }));
}

/** Locks the client first, as the ledger does. */
export async function lockCollateral(tx: Db, scope: Scope, id: string): Promise<Collateral> {
  const rows = await selectCollateral(tx, scope).where('collateral.id', '=', id).forNoKeyUpdate().execute();
  return found((await present(tx, rows))[0], 'Collateral');
}

export async function getCollateral(db: Db, scope: Scope, id: string): Promise<Collateral> {
  const [item] = await present(
    db,
    await selectCollateral(db, scope).where('collateral.id', '=', id).execute(),
  );
  return found(item, 'Collateral');
}

export async function getCollateralDetail(db: Db, scope: Scope, id: string): Promise<CollateralDetail> {
  const item = await getCollateral(db, scope, id);
  const earlierPhotos = await db
    .selectFrom('earlierPhotos')
    .select(['photoId', 'replacedAt'])
    .where('collateralId', '=', id)
    .orderBy('number', 'desc')
    .execute();
  return { ...item, earlierPhotos };
}

export async function listCollateral(
  store: Store,
  { scope, organization }: Caller,
  query: CollateralQuery,
): Promise<Page<Collateral>> {
  const { db } = store;
  const { accountId, search } = query;
  let matching = query.clientId
    ? selectCollateral(db, scope).where('collateral.clientId', '=', query.clientId)
    : selectCollateral(db, scope).where('collateral.orgId', '=', scope.orgId);
  if (query.custody) matching = matching.where('custody', '=', query.custody);
  if (accountId) {
    const pledged = db
      .selectFrom('accounts')
      .innerJoin('pledges', 'pledges.applicationId', 'accounts.applicationId')
      .select('collateralId')
      .where('accounts.id', '=', accountId);
    matching = matching.where('collateral.id', 'in', pledged);
  }
  if (search) {
    const owned = await belongsToClientMatching(store, 'collateral', search, organization.country);
    const words = search.split(' ').map(keyOf).filter(Boolean);
    matching = matching.where((eb) =>
      words.length === 0
        ? owned
        : eb.or([owned, eb.and(words.map((word) => eb('searchText', 'like', `%${word}%`)))]),
    );
  }
  const { items, nextCursor } = await readPage(matching, query, { 'collateral.number': 'int' }, 'desc');
  return { items: await present(db, items), nextCursor };
}

export async function listPledged(db: Db, scope: Scope, applicationId: string): Promise<Collateral[]> {
  const pledged = await db
    .selectFrom('pledges')
    .select('collateralId')
    .where('applicationId', '=', applicationId)
    .execute();
  if (pledged.length === 0) return [];
  const rows = await selectCollateral(db, scope)
    .where(
      'collateral.id',
      'in',
      pledged.map(({ collateralId }) => collateralId),
    )
    .orderBy('collateral.number')
    .execute();
  return present(db, rows);
}
