import { z } from 'zod';
import { BOOKS } from '../journal';
import { MANAGERS } from '../roles';
import { dayField, idField, pageOf, pageQuery } from './fields';
import { UNASSIGNED } from './portfolios';
import { reportFilter } from './reports';
import { route } from './route';

/** The lists that add up to the reports' figures. Each gives its totals with its first page. */

const loanFilter = reportFilter.extend({
  loanTypeId: idField.or(z.literal(UNASSIGNED)).optional(),
  /** Only loans that have been rescheduled. */
  rescheduled: z.stringbool().optional(),
});
export type LoanFilter = z.output<typeof loanFilter>;

const listQuery = loanFilter.extend({ ...pageQuery.shape, to: dayField.optional() });
const daysField = z.coerce.number<string>().int().min(0).max(36_500).optional();

/** A book, or a total that is made of entries. */
export const ENTRY_FIGURES = [...BOOKS, 'disbursed', 'collected', 'earned', 'profit'] as const;
export type EntryFigure = (typeof ENTRY_FIGURES)[number];

const entriesQuery = listQuery.extend({
  from: dayField.optional(),
  figure: z.enum(ENTRY_FIGURES).default('cash'),
});
export type ReportEntriesQuery = z.output<typeof entriesQuery>;

const entrySchema = z.object({
  /** An entry is listed once for each of the figure's books that it touches. */
  id: z.string(),
  day: z.string(),
  label: z.string(),
  book: z.enum(BOOKS).nullable(),
  /** What it adds to the figure. */
  amount: z.number(),
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  paymentId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  note: z.string().nullable(),
});
export type ReportEntry = z.output<typeof entrySchema>;

const loansQuery = listQuery.extend({
  fromDays: daysField,
  toDays: daysField,
  defaulted: z.stringbool().optional(),
});
export type ReportLoansQuery = z.output<typeof loansQuery>;

const owner = { accountId: z.string(), accountNo: z.string(), clientName: z.string() };
const owed = { balance: z.number(), principal: z.number(), arrears: z.number() };
const loanSchema = z.object({ ...owner, ...owed, daysOverdue: z.int() });
export type ReportLoan = z.output<typeof loanSchema>;

const instalmentsQuery = listQuery.extend({
  from: dayField.optional(),
  /** Only those that are not paid in full. */
  unpaid: z.stringbool().optional(),
});
export type ReportInstalmentsQuery = z.output<typeof instalmentsQuery>;

const dueAndPaid = { amountDue: z.number(), amountPaid: z.number() };
const instalmentSchema = z.object({ ...owner, ...dueAndPaid, seq: z.int(), dueDate: z.string() });
export type ReportInstalment = z.output<typeof instalmentSchema>;

export const reportListRoutes = {
  entries: route({
    method: 'GET',
    path: '/reports/entries',
    summary: 'The entries that add up to a book or a total, newest first',
    roles: MANAGERS,
    query: entriesQuery,
    reply: pageOf(entrySchema).extend({ total: z.number().optional() }),
  }),
  loans: route({
    method: 'GET',
    path: '/reports/loans',
    summary: 'The loans that were open at the end of a day, as they stood then, oldest first',
    roles: MANAGERS,
    query: loansQuery,
    reply: pageOf(loanSchema).extend({ totals: z.object({ ...owed, count: z.int() }).optional() }),
  }),
  instalments: route({
    method: 'GET',
    path: '/reports/instalments',
    summary:
      'The instalments dated in some days, past or coming, earliest first. Both days are today unless given',
    roles: MANAGERS,
    query: instalmentsQuery,
    reply: pageOf(instalmentSchema).extend({ totals: z.object(dueAndPaid).optional() }),
  }),
};
