import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import {
  amountField,
  amountOrZeroField,
  idField,
  idParams,
  optionalTextField,
  pageOf,
  pageQuery,
  reasonField,
} from './fields';
import { route } from './route';
import { seenOf } from './seen';

/** Each way that the cash a staff member should hold can change. */
export const CASH_MOVEMENT_LABELS = {
  payment: 'Payment',
  reversal: 'Payment reversed',
  returned: 'Refused cash given back',
  difference: 'Left from a count',
  recount: 'Count corrected',
  write_off: 'Written off',
  loan: 'Loan paid out',
  loan_cancelled: 'Loan cancelled',
  stray_payout: 'Payout put right',
  withdrawal: 'Withdrawal paid',
  refund: 'Held money refunded',
  refund_recovered: 'Refund paid back',
  float: 'Given to lend',
  float_back: 'Taken back unlent',
} as const;
export type CashMovementKind = keyof typeof CASH_MOVEMENT_LABELS;

const cashMovementSchema = z.object({
  number: z.int(),
  kind: z.enum(Object.keys(CASH_MOVEMENT_LABELS) as [CashMovementKind, ...CashMovementKind[]]),
  /** Below zero where cash left the person's hands. */
  amount: z.int(),
  /** A receipt number, or the provisional code of refused cash. */
  receiptNo: z.string().nullable(),
  /** These two are null once the client has moved out of the caller's branches. */
  paymentId: z.string().nullable(),
  clientName: z.string().nullable(),
  /** Null where the holder entered it. */
  enteredByName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: z.string(),
});
export type CashMovement = z.output<typeof cashMovementSchema>;

const cashCountSchema = z.object({
  id: z.string(),
  staffId: z.string(),
  staffName: z.string(),
  countedBy: z.string(),
  countedByName: z.string(),
  ownCash: z.boolean(),
  expected: z.int(),
  /** As last recounted. */
  counted: z.int(),
  firstCounted: z.int(),
  /** Below zero when cash is short. */
  difference: z.int(),
  note: z.string().nullable(),
  /** Oldest first. */
  recounts: z.array(
    z.object({
      id: z.string(),
      counted: z.int(),
      countedByName: z.string(),
      reason: z.string(),
      createdAt: z.string(),
    }),
  ),
  createdAt: z.string(),
});
export type CashCount = z.output<typeof cashCountSchema>;

const cashInHandSchema = z.object({
  staffId: z.string(),
  staffName: z.string(),
  /** What they should hold: `recorded` + `carried`. It can be below zero. */
  expected: z.int(),
  /** Cash that has moved since their last count, with check fees and refused cash. */
  recorded: z.int(),
  /** What earlier counts left owing. Below zero where more was handed in than is recorded. */
  carried: z.int(),
  paymentCount: z.int(),
  /** The part of `recorded` that is refused cash. */
  refused: z.int(),
});
export type CashInHand = z.output<typeof cashInHandSchema>;

const cashHolderSchema = cashInHandSchema.extend({ lastCount: cashCountSchema.nullable() });
export type CashHolder = z.output<typeof cashHolderSchema>;

const countCashBody = z.object({
  id: idField,
  staffId: idField,
  /** Short for `seen: { recorded }`. */
  recorded: z.int().optional(),
  counted: amountOrZeroField,
  note: optionalTextField(300),
  seen: seenOf(cashInHandSchema.extend({ lastCountId: z.string().nullable() }), ['expected', 'lastCountId']),
});
export type CountCashBody = z.output<typeof countCashBody>;

const recountBody = z.object({
  id: idField,
  counted: amountOrZeroField,
  reason: reasonField,
  seen: seenOf(cashCountSchema, ['counted']),
});
export type RecountBody = z.output<typeof recountBody>;

const writeOffCashBody = z.object({
  id: idField,
  /** Of the shortfall or the excess, whichever `carried` is. */
  amount: amountField,
  reason: reasonField,
  seen: seenOf(cashInHandSchema, ['carried']),
});
export type WriteOffCashBody = z.output<typeof writeOffCashBody>;

const floatBody = z.object({
  id: idField,
  /** `float_back` takes back, or corrects, what was given since their last count. */
  kind: z.enum(['float', 'float_back']).default('float'),
  staffId: idField,
  amount: amountField,
  note: optionalTextField(300),
});
export type FloatBody = z.output<typeof floatBody>;

export const cashCountRoutes = {
  float: route({
    method: 'POST',
    path: '/cash-floats',
    summary: 'Record cash given to a staff member to lend. Their next count expects it',
    roles: MANAGERS,
    sensitive: true,
    body: floatBody,
    reply: cashHolderSchema,
  }),
  list: route({
    method: 'GET',
    path: '/cash-counts',
    summary:
      'Past counts, newest first, and on the first page the cash still to hand over. Officers see their own',
    roles: STAFF,
    query: pageQuery,
    reply: pageOf(cashCountSchema).extend({ inHand: z.array(cashInHandSchema) }),
  }),
  count: route({
    method: 'POST',
    path: '/cash-counts',
    summary: 'Record the cash that a staff member handed over. Any difference stays on their record',
    roles: MANAGERS,
    body: countCashBody,
    reply: cashCountSchema,
  }),
  get: route({
    method: 'GET',
    path: '/cash-counts/:id',
    summary: 'One count',
    roles: STAFF,
    params: idParams,
    reply: cashCountSchema,
  }),
  movements: route({
    method: 'GET',
    path: '/cash-counts/:id/movements',
    summary: 'The payments and other movements that a count expected, newest first',
    roles: STAFF,
    params: idParams,
    query: pageQuery,
    reply: pageOf(cashMovementSchema),
  }),
  recount: route({
    method: 'POST',
    path: '/cash-counts/:id/recounts',
    summary: 'Correct the figure of a count. The earlier figure is kept',
    roles: MANAGERS,
    params: idParams,
    body: recountBody,
    reply: cashCountSchema,
  }),
  holder: route({
    method: 'GET',
    path: '/staff/:id/cash',
    summary: 'The cash that a staff member should hold. Officers see their own',
    roles: STAFF,
    params: idParams,
    reply: cashHolderSchema,
  }),
  uncounted: route({
    method: 'GET',
    path: '/staff/:id/cash/movements',
    summary: 'The movements that add up to it, newest first',
    roles: STAFF,
    params: idParams,
    query: pageQuery,
    reply: pageOf(cashMovementSchema),
  }),
  writeOff: route({
    method: 'POST',
    path: '/staff/:id/cash/write-offs',
    summary: 'Give up a shortfall, or keep an excess, that earlier counts left',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    body: writeOffCashBody,
    reply: cashHolderSchema,
  }),
};
