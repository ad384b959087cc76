import { NATIONAL_ID_END_LENGTH, packAccount, type PackedAccount } from '@lending/core';
import { sql } from 'kysely';
import { inBranches, inScope, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';

/** Newest first. One statement, so that every account is read as of the same moment. */
export async function readOpenAccounts(db: Db, scope: Scope, limit: number): Promise<PackedAccount[]> {
  const rows = await db
    .selectFrom('accounts')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .select([
      'accounts.number',
      'accounts.id',
      'accounts.branchId',
      'product',
      'status',
      'principal',
      'termMonths',
      'monthlyRatePct',
      'balance',
      'disbursedOn',
      'bookedOn',
      'oldestUnpaidDue',
      'loanNo',
      'clients.fullName as clientName',
      'clients.phone as clientPhone',
      'clients.nationalIdKey',
    ])
    .where(inScope(scope, 'accounts'))
    .where('accounts.status', '!=', 'closed')
    .orderBy('accounts.number', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) =>
    packAccount({ ...row, nationalIdEnd: row.nationalIdKey.slice(-NATIONAL_ID_END_LENGTH) }),
  );
}

export async function countOpenAccounts(db: Db, scope: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('accounts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(inScope(scope, 'accounts'))
    .where('accounts.status', '!=', 'closed')
    .executeTakeFirstOrThrow();
  return count;
}

/** Newest first. A manager sees every branch, so no client ever leaves them. */
export async function readMovedClientIds(db: Db, scope: Scope, limit: number): Promise<string[]> {
  if (!scope.branchIds?.length) return [];
  const fromHere = scope.branchIds.map((branchId) => JSON.stringify({ branchId }));
  const moves = await db
    .selectFrom('audit')
    .innerJoin('clients', 'clients.id', 'audit.entityId')
    .select('clients.id')
    .where('audit.orgId', '=', scope.orgId)
    .where('audit.action', '=', 'moved')
    .where('audit.before', 'in', fromHere)
    .where(sql<boolean>`not (${inBranches(scope, 'clients.branchId')})`)
    .orderBy('audit.at', 'desc')
    .orderBy('audit.number', 'desc')
    .limit(limit)
    .execute();
  return moves.map(({ id }) => id);
}
