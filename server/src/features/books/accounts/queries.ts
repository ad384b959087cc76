import {
  accountNoOf,
  accountStatusLabel,
  type AccountSummary,
  type Day,
  DECLINED_BY_CUSTOMER,
  endOfDueWeek,
  found,
  type PaidInstalment,
  standingOf,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { LAST_SEQ } from '../loans/instalments';

type AccountRow = Row<'accounts'> &
  Pick<AccountSummary, 'clientName' | 'clientPhone' | 'itemDescription'> & {
    serialNumber: string | null;
    payoutFailure?: string | null;
    refusedCash?: number | null;
    heldForClient?: number | null;
  };

/** Why the last payout came to nothing, for an account that still awaits one. */
const PAYOUT_FAILURE = sql<
  string | null
>`case when accounts."bookedOn" is null and accounts."cancelledAt" is null then (
  select "failureReason" from payouts where "applicationId" = accounts."applicationId" order by number desc limit 1) end`;

export const REFUSED_CASH = sql<number | null>`(
  select sum(amount + "feesIncluded") from "refusedCash" where "accountId" = accounts.id and resolution is null)`;
const HELD_FOR_CLIENT = sql<
  number | null
>`(select sum(amount) from "heldMoney" where "clientId" = accounts."clientId")`;

export function selectAccounts(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'accounts' | 'clients' | 'applications', AccountRow> {
  return db
    .selectFrom('accounts')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .innerJoin('applications', 'applications.id', 'accounts.applicationId')
    .selectAll('accounts')
    .select([
      'clients.fullName as clientName',
      'clients.phone as clientPhone',
      'applications.itemDescription',
      'applications.serialNumber',
      PAYOUT_FAILURE.as('payoutFailure'),
      REFUSED_CASH.as('refusedCash'),
      HELD_FOR_CLIENT.as('heldForClient'),
    ])
    .where(inScope(scope, 'accounts'));
}

export async function getAccountRow(db: Db, scope: Scope, id: string): Promise<AccountRow> {
  return found(await selectAccounts(db, scope).where('accounts.id', '=', id).executeTakeFirst(), 'Account');
}

export function presentAccount(
  scope: Scope,
  row: AccountRow,
  instalments: readonly PaidInstalment[],
  today: Day,
): AccountSummary {
  const cancelled = row.cancelledAt !== null;
  const state = {
    status: row.status,
    closedAs: row.closedAs,
    cancelled,
    awaitingPayout: !row.bookedOn && !cancelled,
  };
  const forStaff = !scope.clientId;
  return {
    id: row.id,
    accountNo: accountNoOf(row.number),
    loanNo: row.loanNo,
    applicationId: row.applicationId,
    clientId: row.clientId,
    clientName: row.clientName,
    clientPhone: row.clientPhone,
    branchId: row.branchId,
    product: row.product,
    itemDescription: row.itemDescription,
    principal: row.principal,
    frequency: row.frequency,
    termMonths: row.termMonths,
    monthlyRatePct: row.monthlyRatePct,
    totalDue: row.totalDue,
    balance: row.balance,
    principalBalance: row.principalBalance,
    penaltiesDue: row.penaltiesDue,
    lastEntry: row.lastEntry,
    recoverable: row.writtenOffOn ? row.recoverable : undefined,
    rescheduledOn: row.rescheduledOn ?? undefined,
    rescheduledRatePct: row.rescheduledRatePct ?? undefined,
    ...state,
    ...(row.payoutFailure && { unsent: row.payoutFailure === DECLINED_BY_CUSTOMER ? 'declined' : 'failed' }),
    refusedCash: row.refusedCash || undefined,
    heldForClient: row.heldForClient || undefined,
    statusLabel: accountStatusLabel(state),
    defaultReason: forStaff ? row.defaultReason : null,
    defaultedAt: row.defaultedAt,
    defaultedBy: forStaff ? row.defaultedBy : null,
    disbursedAt: row.disbursedAt,
    disbursedOn: row.disbursedOn,
    bookedOn: row.bookedOn,
    ...standingOf(instalments, today, row.penaltiesDue),
  };
}

/** Adds each account's standing, with one query for all of them. */
export async function summarizeAccounts(
  db: Db,
  scope: Scope,
  rows: readonly AccountRow[],
  today: Day,
): Promise<AccountSummary[]> {
  if (rows.length === 0) return [];
  const schedules = new Map(rows.map(({ number }): [number, PaidInstalment[]] => [number, []]));
  // A standing needs no instalment beyond the first that is unpaid after this week.
  const firstLater = sql<number>`(
    select seq from instalments as later
    where later."accountNumber" = accounts.number and later.seq >= accounts."oldestUnpaidSeq"
      and later."dueDate" > ${endOfDueWeek(today)} and later."amountPaid" < later."amountDue"
    order by seq limit 1)`;
  const unpaid = await db
    .selectFrom('accounts')
    .crossJoin('instalments')
    .select(['accountNumber', 'seq', 'dueDate', 'amountDue', 'amountPaid'])
    .where('accounts.number', 'in', [...schedules.keys()])
    .whereRef('accountNumber', '=', 'accounts.number')
    .whereRef('seq', '>=', 'oldestUnpaidSeq')
    .where('seq', '<=', sql<number>`coalesce(${firstLater}, ${LAST_SEQ})`)
    .orderBy('accounts.number')
    .orderBy('seq')
    .execute();
  for (const instalment of unpaid) schedules.get(instalment.accountNumber)?.push(instalment);
  return rows.map((row) => presentAccount(scope, row, schedules.get(row.number) ?? [], today));
}
