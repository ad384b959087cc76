import {
  amountField,
  type Branch,
  clientFields,
  type Day,
  foldText,
  formatMoney,
  keyOf,
  buildSchedule,
  type MonthlyTerms,
  monthlyTermsSchema,
  normalizeNationalId,
  type Organization,
  type Parsed,
  textField,
  totalDueOf,
} from '@lending/core';
import type { z } from 'zod';
import type { Row } from '../../../db/tables';
import type { ImportedClient } from '../../people/clients/register';
import type { BookRow } from './book';
import { type Column, COLUMNS } from './columns';
import { type DateOrder, possibleOrders, readDate } from '../../base/spreadsheets/dates';
import { bad, good, readAmount, readDigits } from '../../base/spreadsheets/cells';
import { bySchema, readMonths, readNationalId, readPhone, readProduct, readRate } from './values';

const SHOWN_CHARS = 40;
const FORMULA_ERROR = /^#(?:N\/A|DIV\/0!|[A-Z]+[!?]|#+)$/;
const loanNoField = textField('the loan number', { max: 50 });
const itemField = textField('the item', { min: 0, max: 300 });

export interface LoanRow {
  row: number;
  loanNo: string;
  nationalIdKey: string;
  client: ImportedClient;
  terms: MonthlyTerms & Pick<Row<'applications'>, 'product' | 'itemDescription'>;
  disbursedOn: Day;
  paidToDate: number;
  balance: number;
}

export interface Rejection {
  row: number;
  column: string | null;
  message: string;
}

export interface Reading {
  organization: Organization;
  today: Day;
  branches: Branch[];
  dateOrder: DateOrder;
  /** The file's unmistakable dates are mostly in the other order, so the rest cannot be trusted. */
  dateOrderInDoubt: boolean;
}

export function rejection(row: number, column: Column | null, cause: string): Rejection {
  const name = column && COLUMNS[column];
  return { row, column: name, message: name ? `${name}: ${cause}` : cause };
}

function pastDate(text: string, { dateOrder, dateOrderInDoubt, today }: Reading): Parsed<Day> {
  if (dateOrderInDoubt && possibleOrders(text).length === 2) {
    return bad(
      `Other dates in this file are not ${dateOrder}, so this one is unclear. Write it like 31 Jan 2026`,
    );
  }
  const day = readDate(text, dateOrder, today);
  return day.ok && day.value > today ? bad('This date is in the future') : day;
}

function branchNamed(text: string, branches: Branch[]): Parsed<string> {
  const wanted = foldText(text);
  const [branch, other] = branches.filter(
    ({ name, code }) => foldText(name) === wanted || foldText(code) === wanted,
  );
  if (other) return bad('Two branches have this name or code');
  return branch ? good(branch.id) : bad('No branch has this name or code. Add the branch first');
}

const checked = <T>(parsed: Parsed<T>, schema: z.ZodType<T>): Parsed<T> =>
  parsed.ok ? bySchema(schema, parsed.value) : parsed;

function isTotals({ cells }: BookRow): boolean {
  const saysTotal = Object.values(cells).some((cell) => /^(?:grand |sub[ -]?)?totals?\b/i.test(cell));
  return (
    !cells.nationalId &&
    (saysTotal || (!cells.loanNo && !cells.fullName && Boolean(cells.principal || cells.balance)))
  );
}

function readLoan({ row, cells }: BookRow, reading: Reading): LoanRow {
  const { country, currency } = reading.organization;
  const { shape: client } = clientFields;
  const { shape: limits } = monthlyTermsSchema;
  const money = (amount: number): string => formatMoney(amount, currency);

  function cell<T>(column: Column, read: (text: string) => Parsed<T>): T {
    const text = cells[column];
    const parsed = FORMULA_ERROR.test(text)
      ? bad('A formula here has no result. Type the value')
      : read(text);
    if (parsed.ok) return parsed.value;
    throw rejection(
      row,
      column,
      text ? `"${text.slice(0, SHOWN_CHARS)}". ${parsed.message}.` : 'This is empty.',
    );
  }

  const loanNo = cell('loanNo', (text) => checked(readDigits(text), loanNoField)).toUpperCase();
  const person = {
    fullName: cell('fullName', (text) => bySchema(client.fullName, text.normalize())),
    phone: cell('phone', (text) => readPhone(text, country)),
    nationalId: normalizeNationalId(
      cell('nationalId', (text) => checked(readNationalId(text), client.nationalId)),
    ),
    dob: cell('dob', (text) => pastDate(text, reading)),
    address: cell('address', (text) => bySchema(client.address, text)),
    employer: cell('employer', (text) => bySchema(client.employer, text)),
    branchId: cell('branch', (text) => branchNamed(text, reading.branches)),
  };
  const product = cell('product', readProduct);
  const item = cell('item', (text) => bySchema(itemField, text));
  if (product === 'credit_sale' && !item)
    throw rejection(row, 'item', 'A credit sale needs the item that was sold.');
  const terms = {
    product,
    itemDescription: product === 'credit_sale' ? item : null,
    principal: cell('principal', (text) => checked(readAmount(text, currency), limits.principal)),
    monthlyRatePct: cell('monthlyRatePct', (text) => checked(readRate(text), limits.monthlyRatePct)),
    termMonths: cell('termMonths', (text) => checked(readMonths(text), limits.termMonths)),
  };
  const disbursedOn = cell('disbursedOn', (text) => pastDate(text, reading));
  if (disbursedOn <= person.dob) throw rejection(row, 'disbursedOn', 'This is not after the date of birth.');

  const totalDue = totalDueOf(buildSchedule(terms, disbursedOn));
  if (!amountField.safeParse(totalDue).success)
    throw rejection(row, 'principal', 'With its interest, this is too large.');
  const paidToDate = cell('paidToDate', (text) => readAmount(text || '0', currency));
  const balance = totalDue - paidToDate;
  if (balance < 0)
    throw rejection(
      row,
      'paidToDate',
      `${money(paidToDate)} is more than the total due, ${money(totalDue)}.`,
    );
  const stated = cells.balance ? cell('balance', (text) => readAmount(text, currency)) : balance;
  if (stated !== balance) {
    throw rejection(
      row,
      'balance',
      `The file says ${money(stated)}, but at flat monthly interest it is ${money(balance)}.`,
    );
  }
  const nationalIdKey = keyOf(person.nationalId);
  return { row, loanNo, nationalIdKey, client: person, terms, disbursedOn, paidToDate, balance };
}

/** The loan on a row, or the first thing wrong with it. */
export function readLoanRow(bookRow: BookRow, reading: Reading): LoanRow | Rejection {
  if (isTotals(bookRow)) return rejection(bookRow.row, null, 'This is a totals row, so it was left out.');
  if (bookRow.overflows) {
    return rejection(
      bookRow.row,
      null,
      'This row has more values than there are columns. Look for a comma in an amount or an address.',
    );
  }
  try {
    return readLoan(bookRow, reading);
  } catch (fault) {
    if (fault instanceof Error) throw fault;
    return fault as Rejection;
  }
}
