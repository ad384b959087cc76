import { accountNoOf, daysBetween, formatDay, formatMoney, keyOf } from '@lending/core';
import { sql } from 'kysely';
import type { Db, Row } from '../../../db/tables';
import { loanTermsOf } from '../../books/loans/terms';
import type { Column } from './columns';
import type { Fault } from './faults';
import type { Loan } from './loan-row';

/** A loan is often entered in the app a few days from the date that the sheet gives it. */
const DAYS_APART = 6;

/** `openingPaid` is null for a loan that was made in the app. */
export type StoredLoan = Row<'accounts'> & { openingPaid: number | null };

/** By client. Cancelled loans never happened. */
export async function readStoredLoans(db: Db, clientIds: string[]): Promise<Map<string, StoredLoan[]>> {
  const byClient = new Map<string, StoredLoan[]>();
  if (clientIds.length === 0) return byClient;
  const openingPaid = sql<number | null>`(select sum("paidChange") from journal
    where "accountNumber" = accounts.number and kind = 'import')`;
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .select(openingPaid.as('openingPaid'))
    .where('clientId', 'in', clientIds)
    .execute();
  for (const account of accounts.filter(({ cancelledAt }) => !cancelledAt))
    byClient.set(account.clientId, [...(byClient.get(account.clientId) ?? []), account]);
  return byClient;
}

/** Those of these loan numbers that are in use. */
export async function readTakenNumbers(
  db: Db,
  orgId: string,
  loanNos: string[],
): Promise<Set<string | null>> {
  if (loanNos.length === 0) return new Set();
  const accounts = await db
    .selectFrom('accounts')
    .select('loanNo')
    .where('orgId', '=', orgId)
    .where('loanNoKey', 'is not', null)
    .where('cancelledAt', 'is', null)
    .where('loanNoKey', 'in', loanNos.map(keyOf))
    .execute();
  return new Set(accounts.map(({ loanNo }) => loanNo));
}

/** A spreadsheet that saves a file again turns loan 00123 into 123. */
const numberKeyOf = (loanNo: string): string => keyOf(loanNo).replace(/^0+(?=\d+$)/, '');

/** Among one client's loans: the imported one with this number or, where either has none, of this day. */
export function findImported(loan: Loan, stored: StoredLoan[]): StoredLoan | undefined {
  const imported = stored.filter(({ loanNo }) => loanNo !== null);
  const byDay = imported.filter(
    ({ loanNo, disbursedOn }) => !(loanNo && loan.loanNo) && disbursedOn === loan.disbursedOn,
  );
  return (
    imported.find(
      ({ loanNo }) => loanNo && loan.loanNo && numberKeyOf(loanNo) === numberKeyOf(loan.loanNo),
    ) ??
    byDay.find(({ principal }) => principal === loan.terms.principal) ??
    byDay[0]
  );
}

/** Other terms for a loan that is in already are a correction or a second loan, and neither may pass unseen. */
export function otherTerms(loan: Loan, stored: StoredLoan, currency: string): Fault | null {
  const [was, is] = [loanTermsOf(stored), loan.terms];
  function differs<T>(column: Column, before: T, now: T, show: (value: T) => string = String): Fault | null {
    if (before === now) return null;
    const advice = 'Nothing was changed. If this is another loan, give it its own Loan no.';
    const name = loan.loanNo || accountNoOf(stored.number);
    const cause = `${name} was already imported with ${show(before)}, not ${show(now)}. ${advice}`;
    return { column, cause, kind: `This loan was already imported with other terms. ${advice}` };
  }
  const percent = (rate: number | null): string => (rate === null ? 'none' : `${rate}%`);
  const spaced = (word: string): string => word.replace('_', ' ');
  const principal = differs('principal', was.principal, is.principal, (amount) =>
    formatMoney(amount, currency),
  );
  const day = differs('disbursedOn', stored.disbursedOn ?? loan.disbursedOn, loan.disbursedOn, formatDay);
  if (stored.rescheduledOn) return principal ?? day;
  return (
    principal ??
    differs('frequency', was.frequency, is.frequency) ??
    differs(is.frequency === 'monthly' ? 'termMonths' : 'period', was.instalmentCount, is.instalmentCount) ??
    differs('termRatePct', was.termRatePct, is.termRatePct, percent) ??
    differs('monthlyRatePct', was.monthlyRatePct, is.monthlyRatePct, percent) ??
    differs('method', was.method, is.method, spaced) ??
    day ??
    differs('product', stored.product, loan.product, spaced)
  );
}

/** A loan of the same amount and about the same day that was made in the app, which the row would double. */
export function madeInApp(loan: Loan, stored: StoredLoan[]): Fault | null {
  const twin = stored.find(
    ({ loanNo, principal, disbursedOn, createdAt }) =>
      loanNo === null &&
      principal === loan.terms.principal &&
      Math.abs(daysBetween(disbursedOn ?? createdAt.slice(0, 10), loan.disbursedOn)) <= DAYS_APART,
  );
  if (!twin) return null;
  const words = (name: string): string =>
    `This repeats ${name}, which was made in the app for the same amount at the same time. Take the row out.`;
  return { column: null, cause: words(accountNoOf(twin.number)), kind: words('a loan') };
}

/** Someone of this name has this very loan, so the row is probably theirs, with a phone number that has since changed. */
export function withNamesake(loan: Loan, theirs: StoredLoan[]): Fault | null {
  const twin = findImported(loan, theirs);
  if (!twin || twin.principal !== loan.terms.principal) return null;
  const words = (name: string): string =>
    `This repeats ${name}, whose client has this name and another phone number. If it is another person, give their National ID.`;
  return { column: 'phone', cause: words(accountNoOf(twin.number)), kind: words('a loan') };
}
