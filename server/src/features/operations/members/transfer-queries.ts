import { accountNoOf, found, type Page, type PageQuery, type PotTransfer } from '@lending/core';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

type TransferRow = Row<'potTransfers'> &
  Pick<PotTransfer, 'clientName' | 'askedByName'> &
  Record<'toName' | 'toMemberNo', string | null> & { accountNumber: number | null };

/** Written as in its partial index, which a bound parameter would not match. */
export const IS_WAITING = sql<SqlBool>`"potTransfers".status = 'waiting'`;

function selectTransfers(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'potTransfers', TransferRow> {
  return db
    .selectFrom('potTransfers')
    .innerJoin('clients', 'clients.id', 'potTransfers.clientId')
    .leftJoin('clients as receiver', 'receiver.id', 'potTransfers.toClientId')
    .leftJoin('members', 'members.clientId', 'potTransfers.toClientId')
    .leftJoin('accounts', 'accounts.id', 'potTransfers.accountId')
    .leftJoin('staff', 'staff.id', 'potTransfers.askedBy')
    .selectAll('potTransfers')
    .select([
      'clients.fullName as clientName',
      'staff.name as askedByName',
      'accounts.number as accountNumber',
    ])
    .select(['receiver.fullName as toName', 'members.memberNo as toMemberNo'])
    .where('potTransfers.orgId', '=', scope.orgId)
    .where(inScope(scope, 'clients'));
}

function present(row: TransferRow): PotTransfer {
  const { accountNumber, toName, toMemberNo } = row;
  return {
    ...row,
    to: accountNumber ? `account ${accountNoOf(accountNumber)}` : `${toName} (${toMemberNo})`,
  };
}

export async function getTransfer(db: Db, scope: Scope, id: string): Promise<PotTransfer> {
  const row = await selectTransfers(db, scope).where('potTransfers.id', '=', id).executeTakeFirst();
  return present(found(row, 'Transfer'));
}

export async function listWaitingTransfers(
  db: Db,
  scope: Scope,
  { clientId, ...page }: PageQuery & { clientId?: string },
): Promise<Page<PotTransfer>> {
  const waiting = selectTransfers(db, scope).where(IS_WAITING);
  const query = clientId ? waiting.where('potTransfers.clientId', '=', clientId) : waiting;
  return mapPage(await readPage(query, page, { 'potTransfers.number': 'int' }, 'asc'), present);
}

export async function countWaitingTransfers(db: Db, { orgId }: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('potTransfers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('orgId', '=', orgId)
    .where(IS_WAITING)
    .executeTakeFirstOrThrow();
  return count;
}
