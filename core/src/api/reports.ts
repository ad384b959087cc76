import { z } from 'zod';
import { PAR_DAYS } from '../arrears';
import { BOOKS } from '../journal';
import { MANAGERS } from '../roles';
import { dayField, idField } from './fields';
import { route } from './route';

/** What the report's screen and its export both say about each figure. */
export const REPORT_FIGURES = {
  disbursed: {
    label: 'Disbursed',
    definition: 'Principal paid out in the period, before charges. Imported loans are left out.',
  },
  collected: {
    label: 'Collected',
    definition: 'Repayments in the period, without fees or charges. Those that staff reversed are left out.',
  },
  outstanding: { label: 'Outstanding', definition: 'Principal and interest still owed on the last day.' },
  par30Pct: {
    label: 'PAR30',
    definition: `Balance of accounts over ${PAR_DAYS} days overdue ÷ outstanding, on the last day.`,
  },
  defaultRatePct: {
    label: 'Default rate',
    definition: 'Defaulted accounts ÷ open accounts, by count, on the last day.',
  },
} as const;

const figuresSchema = z.object({
  disbursed: z.number(),
  collected: z.number(),
  outstanding: z.number(),
  atRisk: z.number(),
  openCount: z.number(),
  overdueCount: z.number(),
  defaultedCount: z.number(),
  par30Pct: z.number().nullable(),
  defaultRatePct: z.number().nullable(),
});
export type ReportFigures = z.output<typeof figuresSchema>;

export const portfolioSchema = figuresSchema.extend({
  /** Null means from the beginning. */
  from: z.string().nullable(),
  /** Never after today. */
  to: z.string(),
  /** Only the days on which money moved. */
  days: z.array(z.object({ day: z.string(), disbursed: z.number(), collected: z.number() })),
  arrears: z.array(z.object({ label: z.string(), count: z.number(), balance: z.number() })),
  branches: z.array(figuresSchema.extend({ id: z.string(), name: z.string() })),
});
export type Portfolio = z.output<typeof portfolioSchema>;

export const reportRangeSchema = z
  .object({ from: dayField.optional(), to: dayField.optional(), branchId: idField.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first',
  });
export type ReportRange = z.output<typeof reportRangeSchema>;

export const trialBalanceSchema = z.object({
  /** Never after today. */
  to: z.string(),
  /** Every book, with its net on one side. */
  items: z.array(z.object({ book: z.enum(BOOKS), debit: z.number(), credit: z.number() })),
});
export type TrialBalance = z.output<typeof trialBalanceSchema>;

export const earningsSchema = z.object({
  from: z.string().nullable(),
  to: z.string(),
  /** These four are income when they are paid. */
  interest: z.number(),
  fees: z.number(),
  penalties: z.number(),
  recoveries: z.number(),
  /** Principal only. */
  writtenOff: z.number(),
  earned: z.number(),
});
export type Earnings = z.output<typeof earningsSchema>;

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
};
