import { z } from 'zod';
import { accountSummarySchema } from './accounts';
import { membershipSchema } from './members';
import { paymentRequestSchema } from './payment-requests';
import { paymentSchema } from './payments';
import { withdrawalSchema } from './payouts';

export const customerHomeSchema = z.object({
  /** The open ones, most urgent first. */
  accounts: z.array(accountSummarySchema),
  membership: membershipSchema.nullable(),
  requests: z.array(paymentRequestSchema),
  /** Those waiting for the customer to confirm, or for a manager to approve. */
  withdrawals: z.array(withdrawalSchema),
  /** Prompts from the last day that have not been answered. */
  paymentsInProgress: z.array(paymentSchema),
  recentPayments: z.array(paymentSchema),
  /** What the lender holds for the customer. */
  held: z.int(),
  /** What was refunded to the customer from payments that were then reversed. */
  owedBack: z.int(),
  /** Fully repaid ones, newest first. */
  paidAccounts: z.array(accountSummarySchema),
});
export type CustomerHome = z.output<typeof customerHomeSchema>;
