import { type Collateral, type CollateralQuery, found, type Page } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../../db/paging';
import { checkedLast, inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { type Link, readLinks } from './pledges';

type NamedRow = Row<'collateral'> & { clientName: string };

const UNLINKED: Link = { applicationId: null, accountId: null, accountNo: null, inUse: false };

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
export async function lockCollateral(tx: Db, scope: Scope, id: string): Promise<Row<'collateral'>> {
  const item = await selectCollateral(tx, scope)
    .where('collateral.id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(item, 'Collateral');
}

export async function getCollateral(db: Db, scope: Scope, id: string): Promise<Collateral> {
  const [item] = await present(
    db,
    await selectCollateral(db, scope).where('collateral.id', '=', id).execute(),
  );
  return found(item, 'Collateral');
}

export async function listCollateral(
  db: Db,
  scope: Scope,
  query: CollateralQuery,
): Promise<Page<Collateral>> {
  let matching = query.clientId
    ? selectCollateral(db, scope).where('collateral.clientId', '=', query.clientId)
    : selectCollateral(db, scope).where('collateral.orgId', '=', scope.orgId);
  if (query.custody) matching = matching.where('custody', '=', query.custody);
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
