import {
  allocate,
  type Day,
  METHOD_LABELS,
  type Product,
  textField,
  totalDueOf,
  unpaidSplitOf,
} from '@lending/core';
import { good, readDigits } from '../../base/spreadsheets/cells';
import { type Priced, priceRow } from './pricing';
import type { RowReader } from './reading';
import { readStatedTerms } from './terms-row';
import { bySchema, checked, readProduct } from './values';

const loanNoField = textField('the loan number', { max: 50 });
const itemField = textField('the item', { min: 0, max: 300 });

export interface Loan extends Priced {
  /** Empty where the lender has none. */
  loanNo: string;
  loanTypeId: string | null;
  product: Product;
  itemDescription: string | null;
  disbursedOn: Day;
  paidToDate: number;
  /** The file's, which is `difference` more than the terms give. */
  balance: number;
  difference: number;
}

type Standing = Pick<Loan, 'paidToDate' | 'balance' | 'difference'>;

function standingOf(
  row: RowReader,
  price: Priced,
  paid: number | null,
  stated: number | null,
): Standing | undefined {
  const { money } = row;
  const totalDue = totalDueOf(price.schedule);
  // With no column for what was paid, the balance says it.
  const paidToDate =
    paid ?? (row.reading.headings.paidToDate ? 0 : Math.max(totalDue - (stated ?? totalDue), 0));
  const ours = totalDue - paidToDate;
  if (ours < 0) {
    const cause = `${money(paidToDate)} is more than the total due, ${money(totalDue)}.`;
    return row.fault('paidToDate', cause, 'This is more than the total due.');
  }
  const balance = stated ?? ours;
  const difference = balance - ours;
  const beyond =
    difference > price.terms.principal
      ? 'The difference is more than the principal, which penalties never are.'
      : difference < 0 && -difference > unpaidSplitOf(allocate(price.schedule, paidToDate)).interest
        ? 'The difference is more than the unpaid interest, so it cannot be waived. Check what was paid.'
        : null;
  if (beyond) return row.fault('balance', `${differenceWords(row, price, balance, ours)} ${beyond}`, beyond);
  return { paidToDate, balance, difference };
}

export function differenceWords(
  { money }: RowReader,
  { terms }: Priced,
  stated: number,
  ours: number,
): string {
  const monthly = terms.termRatePct === null ? ' monthly' : '';
  const basis = terms.method === 'flat' ? `flat${monthly} interest` : `"${METHOD_LABELS[terms.method]}"`;
  return `The file says ${money(stated)}, but at ${basis} it is ${money(ours)}.`;
}

/** Undefined where it has a fault. */
export function readLoan(row: RowReader, dob: Day): Loan | undefined {
  const loanNo = row.maybe('loanNo', (text) =>
    /^[-–]$/.test(text) ? good('') : checked(readDigits(text), loanNoField),
  );
  const stated = readStatedTerms(row);
  const named = row.maybe('product', readProduct);
  const product = named ?? stated?.type?.product ?? 'cash_loan';
  const item = row.need('item', (text) => bySchema(itemField, text));
  if (product === 'credit_sale' && item === '')
    row.fault('item', 'A credit sale needs the item that was sold.');
  const disbursedOn = row.need('disbursedOn', row.pastDate);
  if (disbursedOn && disbursedOn <= dob) row.fault('disbursedOn', 'This is not after the date of birth.');
  const [paid, balance] = [row.maybe('paidToDate', row.amount), row.maybe('balance', row.amount)];
  if (paid === null && balance === null && !row.reading.headings.paidToDate)
    row.fault('balance', 'This is empty, and there is no Paid to date.');
  if (!stated) return undefined;

  // Any day serves to find the faults in the terms.
  const price = priceRow(row, stated, disbursedOn ?? row.reading.today);
  const standing =
    price && paid !== undefined && balance !== undefined && standingOf(row, price, paid, balance);
  if (!price || !standing || !disbursedOn) return undefined;
  return {
    ...price,
    ...standing,
    loanNo: loanNo?.toUpperCase() ?? '',
    loanTypeId: stated.type?.id ?? null,
    product,
    itemDescription: product === 'credit_sale' ? (item ?? null) : null,
    disbursedOn,
  };
}
