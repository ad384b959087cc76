import { z } from 'zod';
import { ADMINS, MANAGERS } from '../roles';
import { dayField } from './fields';
import { percentField } from './loan-terms';
import { importedOn, reportFilter } from './reports';
import { route } from './route';
import { seenOf } from './seen';

export const MAX_PROVISION_BANDS = 8;
export const WEEKS_AHEAD = 12;

const DAYS_RANGE = 'Enter a number of days from 0 to 3,650';
const bandSchema = z.object({
  fromDays: z.int(DAYS_RANGE).min(0, DAYS_RANGE).max(3650, DAYS_RANGE),
  ratePct: percentField(100),
});
export type ProvisionBand = z.output<typeof bandSchema>;

const provisionsSchema = z.object({ bands: z.array(z.object({ fromDays: z.int(), ratePct: z.number() })) });
export type Provisions = z.output<typeof provisionsSchema>;

const provisionsBody = z.object({
  /** Each lasts until the next begins. */
  bands: z
    .array(bandSchema)
    .min(1, 'Keep at least one band')
    .max(MAX_PROVISION_BANDS, `Use at most ${MAX_PROVISION_BANDS} bands`)
    .superRefine((bands, context) =>
      bands.forEach(({ fromDays }, index) => {
        const before = bands[index - 1];
        if (before ? fromDays > before.fromDays : fromDays === 0) return;
        const message = before
          ? `Enter more than ${before.fromDays}, where the band before starts`
          : 'The first band starts at 0 days';
        context.addIssue({ code: 'custom', path: [index, 'fromDays'], message });
      }),
    ),
  seen: seenOf(provisionsSchema, ['bands']),
});
export type ProvisionsBody = z.output<typeof provisionsBody>;

const agedSchema = z.object({
  count: z.int(),
  principal: z.number(),
  /** The part of `principal` that is in rescheduled loans. */
  rescheduledPrincipal: z.number(),
  provision: z.number(),
});

const ageingSchema = agedSchema.extend({
  to: z.string(),
  importedOn,
  items: z.array(agedSchema.extend({ fromDays: z.int(), toDays: z.int().nullable(), ratePct: z.number() })),
});
export type Ageing = z.output<typeof ageingSchema>;

export const SLIPPING_BY = ['officer', 'group', 'loanType', 'branch'] as const;
export type SlippingBy = (typeof SLIPPING_BY)[number];

const slippingFigures = z.object({
  /** These four cover `from` through today. */
  due: z.number(),
  duePaid: z.number(),
  duePaidPct: z.number().nullable(),
  collected: z.number(),
  /** The rest are today's. */
  openCount: z.int(),
  outstanding: z.number(),
  arrears: z.number(),
  atRisk: z.number(),
  par30Pct: z.number().nullable(),
  rescheduledCount: z.int(),
  rescheduledBalance: z.number(),
});
export type SlippingFigures = z.output<typeof slippingFigures>;

const slippingSchema = z.object({
  from: z.string(),
  to: z.string(),
  importedOn,
  total: slippingFigures,
  /** The part of `total` that is in rescheduled loans. */
  rescheduled: slippingFigures,
  /** Highest PAR30 first. The `id` is `none` for loans that have no officer, group or type. */
  items: z.array(slippingFigures.extend({ id: z.string(), name: z.string() })),
});
export type Slipping = z.output<typeof slippingSchema>;

const slippingQuery = reportFilter.extend({
  by: z.enum(SLIPPING_BY).default('branch'),
  /** By default the first of this month. */
  from: dayField.optional(),
});
export type SlippingQuery = z.output<typeof slippingQuery>;

const comingSchema = z.object({
  /** Seven days each, the first starting today. */
  items: z.array(z.object({ from: z.string(), to: z.string(), amount: z.number() })),
});
export type Coming = z.output<typeof comingSchema>;

export const arrearsRoutes = {
  ageing: route({
    method: 'GET',
    path: '/reports/ageing',
    summary: 'Principal by days overdue at the end of a day, with the provision for each band',
    roles: MANAGERS,
    query: reportFilter.extend({ to: dayField.optional() }),
    reply: ageingSchema,
  }),
  slipping: route({
    method: 'GET',
    path: '/reports/slipping',
    summary: "Due against collected, and today's PAR30 and arrears, by officer, group, loan type or branch",
    roles: MANAGERS,
    query: slippingQuery,
    reply: slippingSchema,
  }),
  coming: route({
    method: 'GET',
    path: '/reports/coming',
    summary: `What falls due in each of the next ${WEEKS_AHEAD} weeks`,
    roles: MANAGERS,
    query: reportFilter,
    reply: comingSchema,
  }),
};

export const provisionRoutes = {
  get: route({
    method: 'GET',
    path: '/provisions',
    summary: 'The bands of the ageing report, and the rate of provision for each',
    roles: MANAGERS,
    reply: provisionsSchema,
  }),
  set: route({
    method: 'PUT',
    path: '/provisions',
    summary: 'Replace the bands and rates. Days that are closed keep the ones they had',
    roles: ADMINS,
    body: provisionsBody,
    reply: provisionsSchema,
  }),
};
