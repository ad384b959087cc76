import type { TransferHandlers } from './base/transfers/record';
import { paymentHandler } from './operations/checkout/reports';
import { payoutHandler } from './operations/payouts/reports';

/** Handed to the transfers' jobs and routes, which know nothing of payments or loans. */
export const transferHandlers: TransferHandlers = { collection: paymentHandler, payout: payoutHandler };
