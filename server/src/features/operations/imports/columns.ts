import { isPotHidden, type Organization, potNameOf, POTS } from '@lending/core';
import type { ColumnSpecs } from '../../base/spreadsheets/headings';
import type { Table, TableSpec } from '../../base/spreadsheets/table';

const PERSON = {
  fullName: {
    name: 'Full name',
    headings: [
      ...['Client name', 'Customer name', 'Borrower name', 'Member name', 'Full names', 'Name', 'Names'],
      ...['Borrower', 'Client', 'Customer', 'Member'],
    ],
  },
  phone: { name: 'Phone', headings: ['Tel', 'Telephone', 'Mobile', 'Contact', 'Cell'] },
  nationalId: { name: 'National ID', headings: ['NIN', 'ID no', 'NIDA'] },
  dob: { name: 'Date of birth', headings: ['DOB', 'Birth date'] },
  address: { name: 'Address', headings: ['Residence', 'Village'] },
  employer: { name: 'Employer' },
  branch: { name: 'Branch', hint: 'Its name or code.' },
  officer: { name: 'Officer', headings: ['Loan officer', 'Credit officer', 'Field officer'] },
  group: { name: 'Group', headings: ['Group name'] },
} as const;

const LOAN = {
  loanNo: { name: 'Loan no', headings: ['Loan ID', 'Loan ref'], hint: 'Your own number for the loan.' },
  disbursedOn: {
    name: 'Disbursed on',
    headings: ['Date disbursed', 'Disbursement date', 'Date issued', 'Issue date', 'Date given', 'Loan date'],
  },
  principal: {
    name: 'Principal',
    headings: [
      'Loan amount',
      'Amount lent',
      'Amount disbursed',
      'Amount issued',
      'Amount borrowed',
      'Amount',
    ],
    hint: 'The amount lent.',
    isAmount: true,
  },
  monthlyRatePct: {
    name: 'Monthly rate %',
    headings: ['Monthly interest', 'Monthly interest rate', 'Rate per month', 'Interest per month'],
  },
  termRatePct: {
    name: 'Rate for the term %',
    headings: ['Term rate'],
    hint: 'Charged once, on the principal.',
  },
  interest: {
    name: 'Interest',
    headings: ['Interest rate', 'Rate', 'Interest amount'],
    hint: 'An amount, or a rate that the Total payable explains.',
    isAmount: true,
  },
  totalPayable: {
    name: 'Total payable',
    headings: ['Total due', 'Total repayable', 'Total to pay', 'Amount payable', 'Principal + interest'],
    isAmount: true,
  },
  termMonths: { name: 'Term months', headings: ['Months', 'Term in months'] },
  period: {
    name: 'Period',
    headings: ['Term', 'Duration', 'Loan period', 'Loan term', 'Tenure'],
    hint: 'With its unit, such as 30 days or 12 weeks.',
  },
  instalmentCount: {
    name: 'Number of payments',
    headings: ['No of payments', 'No of instalments', 'No of installments', 'Number of instalments'],
  },
  frequency: {
    name: 'Repayment',
    headings: ['Frequency', 'Repayment frequency', 'Payment frequency'],
    hint: 'Daily, weekly, fortnightly or monthly.',
  },
  method: {
    name: 'Method',
    headings: ['Interest method', 'Interest type'],
    hint: 'Such as flat or reducing.',
  },
  loanType: { name: 'Loan type', hint: 'The name of one of your loan types.' },
  firstDueOn: { name: 'First due date', headings: ['First due on', 'First payment date'] },
  product: { name: 'Product', hint: 'Cash loan or Credit sale.' },
  item: { name: 'Item', hint: 'What was sold on credit.' },
  paidToDate: {
    name: 'Paid to date',
    headings: ['Amount paid', 'Total paid', 'Amount repaid', 'Paid so far', 'Paid', 'Repaid'],
    isAmount: true,
  },
  balance: {
    name: 'Balance',
    headings: [
      'Outstanding',
      'Outstanding balance',
      'Loan balance',
      'Balance due',
      'Amount outstanding',
      'Owing',
    ],
    isAmount: true,
  },
} as const;

const MEMBER = {
  memberNo: { name: 'Member no', headings: ['Membership no', 'Member ID'] },
  shares: { name: 'Shares', headings: ['Share capital', 'Shares balance'], isAmount: true },
  deposits: { name: 'Deposits', headings: ['Deposits balance', 'Total deposits'], isAmount: true },
  savings: { name: 'Savings', headings: ['Savings balance', 'Total savings'], isAmount: true },
  asAt: { name: 'Savings as at', headings: ['Balances as at', 'As at'], hint: 'The day of these balances.' },
  monthlyDeposit: { name: 'Monthly deposit', headings: ['Monthly contribution'], isAmount: true },
  joinedOn: { name: 'Joined on', headings: ['Date joined', 'Joined'] },
} as const;

// Member no goes first, or Full name would take that heading for "Member".
const { memberNo, ...MEMBER_FIGURES } = MEMBER;
const COLUMNS = { memberNo, ...PERSON, ...LOAN, ...MEMBER_FIGURES };

export type Column = keyof typeof COLUMNS;
export type Book = Table<Column>;
export type Cells = Record<Column, string>;

export const nameOf = (column: Column): string => COLUMNS[column].name;

/** A row has nothing under a column that its lender was not offered. */
export const NO_CELLS = Object.fromEntries(Object.keys(COLUMNS).map((column) => [column, ''])) as Cells;

const LOAN_NEEDS: TableSpec<Column>['required'] = [
  'disbursedOn',
  'principal',
  ['monthlyRatePct', 'termRatePct', 'interest', 'totalPayable', 'loanType'],
  ['termMonths', 'period', 'instalmentCount'],
  ['paidToDate', 'balance'],
];

export function tableSpecOf(organization: Organization): TableSpec<Column> {
  if (!organization.savingsOn) {
    const columns = { ...PERSON, ...LOAN } as unknown as ColumnSpecs<Column>;
    return { purpose: 'loans', columns, required: ['fullName', 'phone', ...LOAN_NEEDS] };
  }
  const columns: ColumnSpecs<Column> = { ...COLUMNS };
  for (const pot of POTS.filter((shown) => !isPotHidden(organization, shown)))
    columns[pot] = { ...columns[pot], preferred: [potNameOf(organization, pot)] };
  return {
    purpose: 'loans or members',
    columns,
    required: ['fullName', 'phone', ['principal', 'memberNo', ...POTS]],
  };
}
