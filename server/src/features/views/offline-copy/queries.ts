import {
  copyKeyOf,
  type Dues,
  NATIONAL_ID_END_LENGTH,
  packAccount,
  packDues,
  type PackedAccount,
  type PackedMember,
  packMember,
} from '@lending/core';
import { sql } from 'kysely';
import { inBranches, inScope, type Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { REFUSED_CASH } from '../../books/accounts/queries';
import { POT_BALANCES, selectMembers } from '../../books/savings/members';
import { IS_OPEN } from '../../books/loans/balance';
import { LATEST_PROMISE } from '../../operations/notes/queries';

/** Each unpaid instalment's day and amount, in one text. */
const OWED = sql<string | null>`(
  select string_agg("dueDate" || "amountDue", ' ' order by seq) from instalments
  where "accountNumber" = accounts.number and seq >= accounts."oldestUnpaidSeq")`;
const DAY_LENGTH = 'YYYY-MM-DD'.length;

function duesOf(firstSeq: number | null, owed: string | null): Dues | null {
  if (firstSeq === null || owed === null) return null;
  const instalments = owed
    .split(' ')
    .map((text) => ({ dueDate: text.slice(0, DAY_LENGTH), amountDue: Number(text.slice(DAY_LENGTH)) }));
  return packDues(firstSeq, instalments);
}

function promiseOf(text: string | null): [by: string, left: number] | null {
  const left = Number(text?.slice(DAY_LENGTH));
  return text && left > 0 ? [text.slice(0, DAY_LENGTH), left] : null;
}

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
      'frequency',
      'monthlyRatePct',
      'balance',
      'disbursedOn',
      'bookedOn',
      'oldestUnpaidDue',
      'loanNo',
      'totalDue',
      'penaltiesDue',
      'lastEntry',
      'oldestUnpaidSeq',
      OWED.as('owed'),
      REFUSED_CASH.as('refusedCash'),
      'clients.fullName as clientName',
      'clients.phone as clientPhone',
      'clients.nationalIdKey',
      'clients.officerId',
      'clients.groupId',
      LATEST_PROMISE.as('promised'),
    ])
    .where(inScope(scope, 'accounts'))
    .where(IS_OPEN)
    .orderBy('accounts.number', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) =>
    packAccount({
      ...row,
      refusedCash: row.refusedCash ?? 0,
      officerKey: row.officerId && copyKeyOf(row.officerId),
      groupKey: row.groupId && copyKeyOf(row.groupId),
      promise: promiseOf(row.promised),
      dues: duesOf(row.oldestUnpaidSeq, row.owed),
      nationalIdEnd: row.nationalIdKey.slice(-NATIONAL_ID_END_LENGTH),
    }),
  );
}

/** Newest first, each after the number that places it in a part. */
export async function readMembers(db: Db, scope: Scope, limit: number): Promise<[number, PackedMember][]> {
  const rows = await selectMembers(db, scope)
    .select(['clients.id', 'clients.number', ...POT_BALANCES])
    .where('members.orgId', '=', scope.orgId)
    .where('leftOn', 'is', null)
    .orderBy('clients.number', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => [row.number, packMember(row)]);
}

export async function countOpenAccounts(db: Db, scope: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('accounts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(inScope(scope, 'accounts'))
    .where(IS_OPEN)
    .executeTakeFirstOrThrow();
  return count;
}

/** Newest first. A manager sees every branch, so no client ever leaves them. */
export async function readMovedClientIds(db: Db, scope: Scope, limit: number): Promise<string[]> {
  if (!scope.branchIds?.length) return [];
  const moves = await db
    .selectFrom('clientMoves')
    .innerJoin('clients', 'clients.id', 'clientMoves.clientId')
    .select('clients.id')
    .where(inBranches(scope, 'clientMoves.fromBranchId'))
    .where(sql<boolean>`not (${inBranches(scope, 'clients.branchId')})`)
    .orderBy('clientMoves.number', 'desc')
    .limit(limit)
    .execute();
  return moves.map(({ id }) => id);
}
