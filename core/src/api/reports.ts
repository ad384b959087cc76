import { z } from 'zod';
import { BOOKS } from '../journal';
import { MANAGERS } from '../roles';
import { dayField, idField } from './fields';
import { portfolioQuery } from './portfolios';
import { route } from './route';

/** Whose loans a report covers. An officer's or a group's are those of the clients that they have now. */
export const reportFilter = portfolioQuery.extend({ branchId: idField.optional() });
export type ReportFilter = z.output<typeof reportFilter>;

/** The day of the latest import, where the report covers a time before it. Those loans count only from their import. */
export const importedOn = z.string().nullable();

const figuresSchema = z.object({
  disbursed: z.number(),
  collected: z.number(),
  outstanding: z.number(),
  principalOutstanding: z.number(),
  atRisk: z.number(),
  openCount: z.number(),
  overdueCount: z.number(),
  defaultedCount: z.number(),
  rescheduledCount: z.number(),
  rescheduledBalance: z.number(),
  par30Pct: z.number().nullable(),
  defaultRatePct: z.number().nullable(),
});
export type ReportFigures = z.output<typeof figuresSchema>;

export const portfolioSchema = figuresSchema.extend({
  /** Null means from the beginning. */
  from: z.string().nullable(),
  /** Never after today. */
  to: z.string(),
  importedOn,
  /** Only the days on which money moved. */
  days: z.array(z.object({ day: z.string(), disbursed: z.number(), collected: z.number() })),
  arrears: z.array(z.object({ label: z.string(), count: z.number(), balance: z.number() })),
  branches: z.array(figuresSchema.extend({ id: z.string(), name: z.string() })),
});
export type Portfolio = z.output<typeof portfolioSchema>;

export const reportRangeSchema = reportFilter
  .extend({ from: dayField.optional(), to: dayField.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });
export type ReportRange = z.output<typeof reportRangeSchema>;

export const trialBalanceSchema = z.object({
  /** Never after today. */
  to: z.string(),
  importedOn,
  /** Each book, with its net on one side. The members' books are left out while savings is off and they are empty. */
  items: z.array(z.object({ book: z.enum(BOOKS), debit: z.number(), credit: z.number() })),
});
export type TrialBalance = z.output<typeof trialBalanceSchema>;

const earningFigures = z.object({
  /** These four are income when they are paid. */
  interest: z.number(),
  fees: z.number(),
  penalties: z.number(),
  recoveries: z.number(),
  /** Principal only. */
  writtenOff: z.number(),
  earned: z.number(),
});
export type EarningFigures = z.output<typeof earningFigures>;

const period = { from: z.string().nullable(), to: z.string(), importedOn };

const earningsSchema = earningFigures.extend({
  ...period,
  /** Oldest first, as `YYYY-MM`. Only those in which something was earned or lost. */
  months: z.array(earningFigures.extend({ month: z.string() })),
  branches: z.array(earningFigures.extend({ id: z.string(), name: z.string() })),
});
export type Earnings = z.output<typeof earningsSchema>;

/** The amount is positive where the book stands on its usual side. */
const linesSchema = z.array(z.object({ book: z.enum(BOOKS), amount: z.number() }));
export type BookLine = z.output<typeof linesSchema>[number];

const incomeAndCostsSchema = z.object({
  ...period,
  income: linesSchema,
  costs: linesSchema,
  profit: z.number(),
});
export type IncomeAndCosts = z.output<typeof incomeAndCostsSchema>;

const balanceSheetSchema = z.object({
  to: z.string(),
  importedOn,
  /** These equal the liabilities, the equity and the profit together. */
  assets: linesSchema,
  liabilities: linesSchema,
  equity: linesSchema,
  /** Since the beginning. */
  profit: z.number(),
});
export type BalanceSheet = z.output<typeof balanceSheetSchema>;

export const reportRoutes = {
  portfolio: route({
    method: 'GET',
    path: '/reports/portfolio',
    summary: 'Portfolio performance, by branch and date range',
    roles: MANAGERS,
    query: reportRangeSchema,
    reply: portfolioSchema,
  }),
  portfolioCsv: route({
    method: 'GET',
    path: '/reports/portfolio.csv',
    summary: 'The same report for a spreadsheet',
    roles: MANAGERS,
    query: reportRangeSchema,
    reply: 'text/csv; charset=utf-8',
  }),
  trialBalance: route({
    method: 'GET',
    path: '/reports/trial-balance',
    summary: 'What each book holds at the end of a day',
    roles: MANAGERS,
    query: z.object({ to: dayField.optional() }),
    reply: trialBalanceSchema,
  }),
  earnings: route({
    method: 'GET',
    path: '/reports/earnings',
    summary: 'Interest, fees, penalties and recoveries paid in a period, less principal written off',
    roles: MANAGERS,
    query: reportRangeSchema,
    reply: earningsSchema,
  }),
  incomeAndCosts: route({
    method: 'GET',
    path: '/reports/income-and-costs',
    summary: 'Each book of income and of costs over a period, and the profit',
    roles: MANAGERS,
    query: reportRangeSchema,
    reply: incomeAndCostsSchema,
  }),
  balanceSheet: route({
    method: 'GET',
    path: '/reports/balance-sheet',
    summary: 'What the organization has, owes and is worth at the end of a day',
    roles: MANAGERS,
    query: z.object({ to: dayField.optional() }),
    reply: balanceSheetSchema,
  }),
};
