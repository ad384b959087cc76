import { keyOf, POTS, searchTextOf } from '@lending/core';
import type { TableRow } from '../../base/spreadsheets/table';
import { type Cells, type Column, NO_CELLS } from './columns';
import { rejection, type Rejection } from './faults';
import { differenceWords, type Loan, readLoan } from './loan-row';
import { type Membership, type Person, readGroup, readMembership, readPerson } from './person-row';
import { type Reading, RowReader } from './reading';

/** A client with a loan, a membership or both. */
export interface ImportRow {
  row: number;
  client: Person;
  nationalIdKey: string;
  /** The same for a name whose words are in another order. */
  nameKey: string;
  group: string;
  loan: Loan | null;
  membership: Membership | null;
}

/** `difference` is set where the balance is not the one that the terms give, and could be kept. */
export type ReadRow = (ImportRow | Rejection) & { difference?: number };

const OVERFLOW =
  'This row has more values than there are columns. Look for a comma in an amount or an address.';
const UNKEPT = 'This is not what the terms give. Correct it, or keep the balances of the file.';

export const nameKeyOf = (name: string): string => searchTextOf(name).split(' ').sort().join(' ');

/** It names nobody, and says "Total" or only has amounts. */
export function isTotals({ cells, saysTotal }: TableRow<Column>): boolean {
  if (cells.phone || cells.nationalId || cells.disbursedOn) return false;
  const labels = [cells.loanNo, cells.fullName, cells.memberNo].filter(Boolean);
  if (saysTotal || labels.some((label) => /^(?:grand |sub[ -]?)?totals?\b/i.test(label))) return true;
  return labels.length === 0 && Boolean(cells.principal || cells.balance || POTS.some((pot) => cells[pot]));
}

/** On a list of members, those with no loan have nothing, a 0 or a dash in its columns. */
export function hasLoan(cells: Cells, { headings }: Pick<Reading, 'headings'>): boolean {
  const listsMembers = headings.memberNo ?? POTS.find((pot) => headings[pot]);
  const figures = [cells.principal, cells.balance, cells.paidToDate, cells.disbursedOn, cells.totalPayable];
  return !listsMembers || figures.some((text) => !/^[-–0.,]*$/.test(text));
}

/** What is on a row, or everything that is wrong with it. */
export function readRow({ row, overflows, cells: offered }: TableRow<Column>, reading: Reading): ReadRow {
  if (overflows) return rejection(row, null, OVERFLOW);
  const cells = reading.organization.savingsOn ? offered : { ...NO_CELLS, ...offered };
  const reader = new RowReader(cells, reading);
  const client = readPerson(reader);
  const group = readGroup(reader);
  const isBorrower = hasLoan(cells, reading);
  const loan = (isBorrower && readLoan(reader, client.dob)) || null;
  const isMember = !isBorrower || cells.memberNo || POTS.some((pot) => cells[pot]);
  const membership = isMember ? readMembership(reader) : null;
  const difference = loan?.difference;
  if (loan && difference && !reading.keepBalances)
    reader.fault('balance', differenceWords(reader, loan, loan.balance, loan.balance - difference), UNKEPT);
  if (reader.faults.length > 0) return { row, faults: reader.faults, difference };
  const keys = { nationalIdKey: keyOf(client.nationalId), nameKey: nameKeyOf(client.fullName) };
  return { row, client, ...keys, group, loan, membership };
}
