import { z } from 'zod';
import { LOAN_CHANGE_KINDS } from '../loan-changes';

export const payoffSchema = z.object({
  /** What ends the loan today. */
  amount: z.int(),
  /** The interest that paying it saves. */
  rebate: z.int(),
  /** Earned and unpaid, which a rescheduling would carry. */
  earnedInterest: z.int(),
});

export const penaltySchema = z.object({
  id: z.string(),
  day: z.string(),
  /** 0 once it is withdrawn. */
  amount: z.int(),
  waived: z.int(),
  unpaid: z.int(),
  cause: z.string(),
});
export type Penalty = z.output<typeof penaltySchema>;

export const loanChangeSchema = z.object({
  id: z.string(),
  kind: z.enum(LOAN_CHANGE_KINDS),
  day: z.string(),
  balanceBefore: z.int(),
  balanceAfter: z.int(),
  /** Null for customers. */
  reason: z.string().nullable(),
  /** The payment that it came with, whose reversal undoes it. */
  paymentId: z.string().nullable(),
  undoneOn: z.string().nullable(),
  /** It stands, and nothing later rests on it. */
  undoable: z.boolean(),
  /** For a rescheduling, the schedule that it replaced. */
  oldSchedule: z.array(z.object({ seq: z.int(), dueDate: z.string(), amountDue: z.int() })).optional(),
});
export type LoanChange = z.output<typeof loanChangeSchema>;
