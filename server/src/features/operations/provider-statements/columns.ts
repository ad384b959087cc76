import type { TableSpec } from '../../base/spreadsheets/table';

const split = (headings: string): string[] => headings.split(', ');

const COLUMNS = {
  date: {
    name: 'Date',
    headings: split(
      'Completion time, Transaction date, Trans date, Tran date, Txn date, Date time, Date and time, Posting date, Post date, Booking date, Value date, Paid on, Payment date, Timestamp, Initiation time',
    ),
  },
  reference: {
    name: 'Reference',
    hint: "The provider's own number for the transfer, as the payer's message shows it.",
    // A column named Reference may hold what the payer typed, so the provider's own number comes first.
    preferred: split('Receipt no, Transaction ID, Financial transaction ID, Trans ID, Txn ID'),
    headings: split(
      'Transaction reference, Transaction ref, Transaction code, Bank reference, Ref, Receipt, ID',
    ),
  },
  moneyIn: {
    name: 'Money in',
    hint: 'The amount received. If money out is in the same column, it needs a minus sign or a Direction column.',
    headings: split(
      'Paid in, Credit, Credits, Credit amount, Cr, Deposit, Deposits, Amount received, Received, Transaction amount, Amount',
    ),
    isAmount: true,
  },
  moneyOut: {
    name: 'Money out',
    hint: 'Only where it has a column of its own.',
    headings: split('Withdrawn, Paid out, Debit, Debits, Debit amount, Dr, Withdrawal, Withdrawals'),
    isAmount: true,
  },
  direction: {
    name: 'Direction',
    hint: 'Says Credit or Debit, where all amounts are in one column with no sign.',
    headings: split('Credit/Debit, Debit/Credit, Cr/Dr, Dr/Cr, C/D, D/C, In/Out'),
    like: /direction|indicator/i,
    holds: /^(?:c|d|cr|dr|credit|debit)$/i,
  },
  status: {
    name: 'Status',
    hint: 'Says whether the transfer went through.',
    headings: split('Transaction status, State, Result'),
    like: /status/i,
    holds: /^(?:transaction )?(?:success|complete|fail|declin|pending|revers|cancel)[a-z]*$/i,
  },
  accountText: {
    name: 'Account text',
    hint: 'What the payer typed as their account.',
    headings: split(
      'A/C no, Acc no, Account no, Account, Account reference, Bill reference, Bill ref no, Customer reference, Payment reference, Payer message, Reference',
    ),
  },
  description: {
    name: 'Description',
    headings: split(
      'Details, Transaction details, Narration, Narrative, Particulars, Remarks, Message, Note',
    ),
  },
  payer: {
    name: 'Payer',
    hint: "The payer's phone number, with or without their name.",
    headings: split('Other party info, From, Sender, Sender MSISDN, MSISDN, Payer phone, Phone, Mobile'),
  },
  payerName: { name: 'Payer name', headings: split('From name, Sender name, Name') },
  type: {
    name: 'Type',
    hint: 'The kind of transaction, such as Payment or Charge.',
    headings: split('Transaction type, Trans type, Txn type'),
  },
  fee: { name: 'Fee', headings: split('Fees, Charge, Charges'), isAmount: true },
  balance: {
    name: 'Balance',
    hint: 'The running balance, which shows whether lines are missing.',
    headings: split('Running balance, Ledger balance, Book balance, Closing balance, Balance after'),
    isAmount: true,
  },
} as const;
export type Column = keyof typeof COLUMNS;

export const STATEMENT_TABLE: TableSpec<Column> = {
  purpose: 'transactions',
  columns: COLUMNS,
  required: ['date', 'moneyIn'],
};
