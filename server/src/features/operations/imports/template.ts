import { stringify } from 'csv-stringify/sync';
import { type Column, nameOf } from './columns';

const LOAN_COLUMNS: Column[] = [
  'loanNo',
  'fullName',
  'phone',
  'nationalId',
  'dob',
  'address',
  'employer',
  'branch',
  'product',
  'item',
  'principal',
  'monthlyRatePct',
  'termMonths',
  'disbursedOn',
  'paidToDate',
  'balance',
];
const MEMBER_COLUMNS: Column[] = ['memberNo', 'shares', 'deposits', 'savings', 'asAt'];

export const TEMPLATE_HEADINGS = LOAN_COLUMNS.map(nameOf);

export function templateCsv(withMembers = false): string {
  const headings = [...TEMPLATE_HEADINGS, ...(withMembers ? MEMBER_COLUMNS.map(nameOf) : [])];
  return stringify([headings], { bom: true, record_delimiter: 'windows' });
}
