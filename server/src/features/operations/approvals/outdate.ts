import type { Product } from '@lending/core';
import type { Change } from '../../../change';
import { resubmit } from '../applications/steps';
import { outdatePayouts } from '../payouts/outdated';
import { dropWaitingWithdrawals } from '../payouts/pot-approval';

/** All of a client's loans, unless narrowed to one or to a product. */
interface Reach {
  clientId: string;
  applicationId?: string;
  product?: Product;
}

/**
 * The one thing to call, with the client locked, after changing anything that an approver weighs: who the client is,
 * where the money goes, or what backs it. Waiting applications go back to Submitted in the changer's name, and a loan
 * whose money has not left is stopped, as is a member's withdrawal. `reason` is a sentence without its full stop.
 */
export async function outdateApprovals(change: Change, reach: Reach, reason: string): Promise<void> {
  const { clientId, applicationId, product } = reach;
  let waiting = change.tx
    .selectFrom('applications')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('status', 'in', ['submitted', 'approved']);
  if (applicationId) waiting = waiting.where('id', '=', applicationId);
  if (product) waiting = waiting.where('product', '=', product);
  for (const application of await waiting.execute()) await resubmit(change, application, reason);
  await outdatePayouts(change, reach, reason);
  if (!applicationId) await dropWaitingWithdrawals(change, reason, clientId);
}
