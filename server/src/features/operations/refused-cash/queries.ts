import {
  accountNoOf,
  found,
  type Page,
  type PageQuery,
  provisionalCodeOf,
  type RefusedCash,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inBranches, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

type RefusedCashRow = Row<'refusedCash'> &
  Pick<RefusedCash, 'clientId' | 'balance' | 'recordedByName'> & {
    accountNumber: number | null;
    clientName: string | null;
  };

function selectRefusedCash(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Pick<Tables, 'refusedCash'>, 'refusedCash', RefusedCashRow> {
  return db
    .selectFrom('refusedCash')
    .leftJoin('accounts', 'accounts.id', 'refusedCash.accountId')
    .leftJoin('clients', 'clients.id', 'accounts.clientId')
    .innerJoin('staff', 'staff.id', 'refusedCash.recordedBy')
    .selectAll('refusedCash')
    .select(['accounts.number as accountNumber', 'accounts.clientId', 'accounts.balance'])
    .select(['clients.fullName as clientName', 'staff.name as recordedByName'])
    .where('refusedCash.orgId', '=', scope.orgId)
    .where(inBranches(scope, 'accounts.branchId'));
}

function present(row: RefusedCashRow): RefusedCash {
  return {
    ...row,
    amount: row.amount + row.feesIncluded,
    provisionalCode: provisionalCodeOf(row.id),
    clientName: row.clientName ?? row.shownClientName ?? '',
    accountNo: row.accountNumber === null ? (row.shownAccountNo ?? '') : accountNoOf(row.accountNumber),
  };
}

export async function getRefusedCash(db: Db, scope: Scope, id: string): Promise<RefusedCash> {
  const row = await selectRefusedCash(db, scope).where('refusedCash.id', '=', id).executeTakeFirst();
  return present(found(row, 'Refused cash'));
}

export async function countRefusedCash(db: Db, scope: Scope): Promise<number> {
  const { count } = await selectRefusedCash(db, scope)
    .where('refusedCash.resolution', 'is', null)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRefusedCash(db: Db, scope: Scope, page: PageQuery): Promise<Page<RefusedCash>> {
  const unresolved = selectRefusedCash(db, scope).where('refusedCash.resolution', 'is', null);
  return mapPage(await readPage(unresolved, page, { 'refusedCash.number': 'int' }, 'asc'), present);
}
