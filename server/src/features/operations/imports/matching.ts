import { formatDay, formatMoney, type Organization, searchTextOf } from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import type { Column } from './columns';
import { type LoanRow, type Rejection, rejection } from './loan-row';

export type KnownClient = Pick<Row<'clients'>, 'id' | 'fullName' | 'dob' | 'phone' | 'branchId'>;

export interface MatchedLoan extends LoanRow {
  owner: KnownClient;
  isNewClient: boolean;
}

export interface Matches {
  fresh: MatchedLoan[];
  alreadyImported: number;
  /** Some of those have another balance here than in the file. */
  balancesDiffer: boolean;
  rejected: Rejection[];
}

/** A mistyped ID must not put a loan on the record of a stranger, or of a relative with the same surname. */
function isSamePerson(a: Pick<KnownClient, 'fullName' | 'dob'>, b: typeof a): boolean {
  const [ours, theirs] = [searchTextOf(a.fullName).split(' '), searchTextOf(b.fullName).split(' ')];
  const shared = ours.filter((word) => theirs.includes(word)).length;
  return shared >= (a.dob === b.dob ? 1 : Math.min(ours.length, theirs.length));
}

/** A spreadsheet that saves a file again turns loan 00123 into 123. */
const loanKey = (nationalIdKey: string | undefined, loanNo: string | null): string =>
  `${nationalIdKey} ${loanNo?.replace(/^0+(?=\d+$)/, '')}`;

type StoredLoan = Pick<
  Row<'accounts'>,
  'principal' | 'monthlyRatePct' | 'termMonths' | 'disbursedOn' | 'product' | 'balance'
>;

async function readStoredLoans(db: Db, keyOfClient: Map<string, string>): Promise<Map<string, StoredLoan>> {
  if (keyOfClient.size === 0) return new Map();
  const accounts = await db
    .selectFrom('accounts')
    .select([
      'clientId',
      'loanNo',
      'principal',
      'monthlyRatePct',
      'termMonths',
      'disbursedOn',
      'product',
      'balance',
    ])
    .where('clientId', 'in', [...keyOfClient.keys()])
    .execute();
  return new Map(
    accounts.map((account) => [loanKey(keyOfClient.get(account.clientId), account.loanNo), account]),
  );
}

/** Other terms under a number that is in already are a correction or a second loan, and neither may pass unseen. */
function otherTerms(
  { row, loanNo, terms, disbursedOn }: LoanRow,
  stored: StoredLoan,
  currency: string,
): Rejection | null {
  function differs<T>(column: Column, was: T, is: T, show: (value: T) => string): Rejection | null {
    if (was === is) return null;
    return rejection(
      row,
      column,
      `${loanNo} was already imported with ${show(was)}, not ${show(is)}. Nothing was changed. If this is another loan, give it its own Loan no.`,
    );
  }
  return (
    differs('principal', stored.principal, terms.principal, (amount) => formatMoney(amount, currency)) ??
    differs('monthlyRatePct', stored.monthlyRatePct, terms.monthlyRatePct, (rate) => `${rate}%`) ??
    differs('termMonths', stored.termMonths, terms.termMonths, String) ??
    differs('disbursedOn', stored.disbursedOn ?? disbursedOn, disbursedOn, formatDay) ??
    differs('product', stored.product, terms.product, (product) => product.replace('_', ' '))
  );
}

/**
 * Sorts rows into new loans, loans that are in already, and clashes. `planned` holds the clients
 * that a dry run would have made by now.
 */
export async function matchLoans(
  db: Db,
  { id: orgId, currency }: Organization,
  loans: LoanRow[],
  planned: ReadonlyMap<string, KnownClient>,
): Promise<Matches> {
  const imported = await db
    .selectFrom('accounts')
    .select('loanNo')
    .where('accounts.orgId', '=', orgId)
    .where('loanNo', 'is not', null)
    .where(
      'loanNo',
      'in',
      loans.map(({ loanNo }) => loanNo),
    )
    .execute();
  const stored = await db
    .selectFrom('clients')
    .select(['id', 'fullName', 'dob', 'phone', 'branchId', 'nationalIdKey'])
    .where('orgId', '=', orgId)
    .where(
      'nationalIdKey',
      'in',
      loans.map(({ nationalIdKey }) => nationalIdKey),
    )
    .orderBy('number', 'desc')
    .forShare()
    .execute();
  const taken = new Set(imported.map(({ loanNo }) => loanNo));
  const clients = new Map<string, KnownClient>(stored.map((client) => [client.nationalIdKey, client]));
  // Where the first release stored one ID on two clients, a loan may be with either.
  const keyOfClient = new Map(stored.map(({ id, nationalIdKey }) => [id, nationalIdKey]));
  const storedLoans = await readStoredLoans(db, keyOfClient);

  const matches: Matches = { fresh: [], alreadyImported: 0, balancesDiffer: false, rejected: [] };
  for (const loan of loans) {
    const { nationalIdKey } = loan;
    const { fullName, dob, branchId } = loan.client;
    const known = clients.get(nationalIdKey) ?? planned.get(nationalIdKey);
    const storedLoan = storedLoans.get(loanKey(nationalIdKey, loan.loanNo));
    const clash = storedLoan && otherTerms(loan, storedLoan, currency);
    if (clash) matches.rejected.push(clash);
    else if (storedLoan) {
      matches.alreadyImported++;
      matches.balancesDiffer ||= storedLoan.balance !== loan.balance;
    } else if (taken.has(loan.loanNo)) {
      matches.rejected.push(
        rejection(
          loan.row,
          'loanNo',
          `${loan.loanNo} was already imported for a client with another national ID.`,
        ),
      );
    } else if (known && !isSamePerson(known, loan.client)) {
      matches.rejected.push(rejection(loan.row, 'nationalId', `This ID belongs to ${known.fullName}.`));
    } else {
      const owner = known ?? { id: newId(), fullName, dob, branchId, phone: loan.client.phone };
      clients.set(nationalIdKey, owner);
      matches.fresh.push({ ...loan, owner, isNewClient: !known });
    }
  }
  return matches;
}
