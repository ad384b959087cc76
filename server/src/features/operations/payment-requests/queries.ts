import { accountNoOf, found, kindsCountedAs, type PaymentRequest } from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

type RequestRow = Row<'paymentRequests'> & {
  accountNumber: number;
  balance: number;
  adjusted: number;
  askedByName: string;
};

const NOT_ADJUSTMENTS = [...kindsCountedAs('collected'), ...kindsCountedAs('disbursed'), 'import'];

/** What penalties, waivers and other changes have done to the balance since the request, none of which pays it. */
const ADJUSTED = sql<number>`(
  select coalesce(sum("balanceChange"), 0) from journal
  where "accountNumber" = accounts.number and number > "paymentRequests"."afterEntry"
    and kind not in (${sql.join(NOT_ADJUSTMENTS)}))`;

/** Newest first. */
export function selectRequests(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'paymentRequests' | 'accounts' | 'staff', RequestRow> {
  return db
    .selectFrom('accounts')
    .innerJoin('paymentRequests', 'paymentRequests.accountId', 'accounts.id')
    .innerJoin('staff', 'staff.id', 'paymentRequests.createdBy')
    .selectAll('paymentRequests')
    .select(['accounts.number as accountNumber', 'accounts.balance', 'staff.name as askedByName'])
    .select(ADJUSTED.as('adjusted'))
    .where(inScope(scope, 'accounts'))
    .orderBy('paymentRequests.number', 'desc');
}

/** A request is paid once payments have brought the balance that far down, so cash answers it too and a failed prompt leaves it open. */
export function presentRequest(row: RequestRow, now: string): PaymentRequest {
  const { id, accountId, amount, askedByName, createdAt, expiresAt } = row;
  const unpaid = Math.min(amount, row.balance, Math.max(row.balance - row.adjusted - row.paidAtBalance, 0));
  const unanswered = now < expiresAt ? 'waiting' : 'expired';
  const status = row.endedAs ?? (unpaid === 0 ? 'paid' : unanswered);
  const accountNo = accountNoOf(row.accountNumber);
  return { id, accountId, accountNo, amount, unpaid, status, askedByName, createdAt, expiresAt };
}

export async function getRequest(db: Db, scope: Scope, id: string, now: string): Promise<PaymentRequest> {
  const row = await selectRequests(db, scope).where('paymentRequests.id', '=', id).executeTakeFirst();
  return presentRequest(found(row, 'Request'), now);
}

export async function listWaitingRequests(db: Db, scope: Scope, now: string): Promise<PaymentRequest[]> {
  const rows = await selectRequests(db, scope).where('paymentRequests.expiresAt', '>', now).execute();
  return rows.map((row) => presentRequest(row, now)).filter(({ status }) => status === 'waiting');
}

export async function usesApp(db: Db, clientId: string): Promise<boolean> {
  const login = await db
    .selectFrom('logins')
    .select('id')
    .where('clientId', '=', clientId)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  return login !== undefined;
}
