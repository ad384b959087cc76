import {
  accountNoOf,
  found,
  type Page,
  type PageQuery,
  type Payout,
  plainTermsOf,
  potAmountsOf,
  type Withdrawal,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';
import { loanTermsOf, type StoredTerms, storedTerms } from '../../books/loans/terms';
import { bankAccountOf } from '../applications/queries';

type Loan = StoredTerms & Pick<Row<'accounts'>, 'totalDue' | 'disbursedOn'> & { accountNumber: number };
type Words =
  | 'createdByName'
  | 'approvedByName'
  | 'handedOverByName'
  | 'providerDetail'
  | 'transferProblem'
  | 'transferState';

/** A withdrawal from pots has no loan. */
type PayoutRow = Row<'payouts'> & { [Name in keyof Loan]: Loan[Name] | null } & Record<
    Words,
    string | null
  > & { clientName: string };

function hasLoan(row: PayoutRow): row is PayoutRow & Loan {
  return row.accountNumber !== null;
}

const TERM_COLUMNS = Object.keys(
  storedTerms(plainTermsOf({ principal: 0, termMonths: 0, monthlyRatePct: 0 })),
) as (keyof StoredTerms)[];

const PROBLEMS: Record<NonNullable<Row<'payouts'>['problem']>, string> = {
  late_success: 'The provider first said that it failed, then delivered it. The loan has now started.',
  paid_twice:
    'The provider first said that it failed, then delivered it after another payout had been made. The customer may have been paid twice.',
  paid_after_cancel:
    'The provider delivered it after the loan was cancelled. Record it as a transfer made outside the app, or get the money back.',
  late_withdrawal:
    'The provider first said that it failed, then delivered it. It has now been taken from the pot.',
  overdrawn:
    'The provider first said that it failed, then delivered it when the pot no longer had the money. The member owes the rest. Settling takes it from the pot.',
  reversed:
    'The provider took this money back, but the loan is already running. Send the money again outside the app.',
};

/** Joined tables are left out of the type, so only the columns of `payouts` can be named later. */
export function selectPayouts(db: Db): SelectQueryBuilder<Tables, 'payouts', PayoutRow> {
  return db
    .selectFrom('payouts')
    .innerJoin('clients', 'clients.id', 'payouts.clientId')
    .leftJoin('accounts', 'accounts.id', 'payouts.accountId')
    .selectAll('payouts')
    .select([
      'accounts.number as accountNumber',
      'clients.fullName as clientName',
      'accounts.totalDue',
      ...TERM_COLUMNS.map((column) => `accounts.${column}` as const),
      'accounts.disbursedOn',
    ])
    .select(({ selectFrom }) => {
      const transfer = selectFrom('transfers').whereRef('transfers.id', '=', 'payouts.id');
      return [
        selectFrom('staff').select('name').whereRef('staff.id', '=', 'payouts.createdBy').as('createdByName'),
        selectFrom('staff')
          .select('name')
          .whereRef('staff.id', '=', 'payouts.approvedBy')
          .as('approvedByName'),
        selectFrom('staff')
          .select('name')
          .whereRef('staff.id', '=', 'payouts.handedOverBy')
          .as('handedOverByName'),
        transfer.select('transfers.detail').as('providerDetail'),
        transfer.select('transfers.state').as('transferState'),
        transfer.select('transfers.problem').as('transferProblem'),
      ];
    });
}

function laterNewsOf({ status, problem, transferState }: PayoutRow): Withdrawal['laterNews'] {
  if (problem === 'reversed') return 'taken_back';
  if (status !== 'failed' || transferState !== 'completed') return null;
  return problem ? 'arrived_to_return' : 'arrived_and_settled';
}

/** A customer's routes answer with the `Withdrawal` part alone. */
export function presentPayout(row: PayoutRow): Payout {
  const { problem, transferProblem, status } = row;
  return {
    ...row,
    ...(hasLoan(row)
      ? { accountNo: accountNoOf(row.accountNumber), terms: loanTermsOf(row) }
      : { accountNo: null, terms: null, pots: potAmountsOf(row) }),
    bankAccount: bankAccountOf(row),
    laterNews: laterNewsOf(row),
    problem: transferProblem ?? (problem && PROBLEMS[problem]),
    needsOutcome: transferProblem !== null && status === 'pending',
  };
}

export async function getPayout(db: Db, scope: Scope, id: string): Promise<Payout> {
  const row = await selectPayouts(db)
    .where('payouts.id', '=', id)
    .where(inScope(scope, 'clients'))
    .executeTakeFirst();
  return presentPayout(found(row, scope.clientId ? 'Withdrawal' : 'Payout'));
}

/** Newest first. */
export async function listAttempts(db: Db, applicationId: string): Promise<Payout[]> {
  const rows = await selectPayouts(db)
    .where('payouts.applicationId', '=', applicationId)
    .orderBy('payouts.number', 'desc')
    .execute();
  return rows.map(presentPayout);
}

export async function countAttempts(db: Db, applicationId: string): Promise<number> {
  return (await db.selectFrom('payouts').select('id').where('applicationId', '=', applicationId).execute())
    .length;
}

export async function listWithdrawals(db: Db, clientId: string, page: PageQuery): Promise<Page<Withdrawal>> {
  const query = selectPayouts(db).where('payouts.clientId', '=', clientId);
  return mapPage(await readPage(query, page, { 'payouts.number': 'int' }, 'desc'), presentPayout);
}

/** Those that wait for this customer's answer or for a manager's, oldest first. */
export async function listWaitingWithdrawals(db: Db, clientId: string): Promise<Withdrawal[]> {
  const rows = await selectPayouts(db)
    .where('payouts.clientId', '=', clientId)
    .where('payouts.status', '=', 'pending')
    .where('payouts.confirmedAt', 'is', null)
    .orderBy('payouts.number')
    .execute();
  return rows.map(presentPayout);
}

export function findLivePayout(db: Db, accountId: string): Promise<Row<'payouts'> | undefined> {
  return db
    .selectFrom('payouts')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('status', '<>', sql.lit('failed'))
    .executeTakeFirst();
}

/** The application's account, unless that was cancelled. */
export function findAccountOf(db: Db, applicationId: string): Promise<Row<'accounts'> | undefined> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('applicationId', '=', applicationId)
    .where('cancelledAt', 'is', null)
    .executeTakeFirst();
}
