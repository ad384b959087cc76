import { awaitsCustomer, Refusal } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { offerWithdrawnText, textClient } from './messages';
import { failPayout, lockPayout } from './steps';

type Outdated = Pick<Row<'payouts'>, 'outdatedBy'> & { outdatedReason: string };

/**
 * Call it, with the client locked, when something that an approval rested on changes. A loan that has been disbursed
 * but not paid out cannot go back to Submitted by itself, so nothing more is sent until a manager cancels it.
 */
export async function outdatePayouts(
  change: Change,
  { clientId, applicationId }: { clientId: string; applicationId?: string },
  reason: string,
): Promise<void> {
  const { tx, actor } = change;
  // A running loan is marked too, because a reversal can make it await its payout again.
  const open = tx
    .selectFrom('accounts')
    .select('id')
    .where('clientId', '=', clientId)
    .where('status', '<>', 'closed');
  // A change that is no staff member's must not clear the name of one who may not approve.
  const outdated = await tx
    .updateTable('payouts')
    .set({ outdatedReason: reason, ...(actor.kind === 'staff' && { outdatedBy: actor.id }) })
    .where('clientId', '=', clientId)
    .where('accountId', 'in', applicationId ? open.where('applicationId', '=', applicationId) : open)
    .returningAll()
    .execute();
  for (const { id } of outdated.filter(awaitsCustomer)) {
    const [account, offer] = await lockPayout(change, id);
    await failPayout(change, offer, reason, { action: 'withdrawn', reason });
    await textClient(change, account, offerWithdrawnText(change, offer));
  }
}

/** Undefined while the account's approval stands. */
export function findOutdated(db: Db, account: Row<'accounts'>): Promise<Outdated | undefined> {
  return db
    .selectFrom('payouts')
    .select(['outdatedReason', 'outdatedBy'])
    .where('applicationId', '=', account.applicationId)
    .where('accountId', '=', account.id)
    .where('outdatedReason', 'is not', null)
    .$narrowType<Outdated>()
    .executeTakeFirst();
}

export async function requireApprovalStands(db: Db, account: Row<'accounts'>): Promise<void> {
  const outdated = await findOutdated(db, account);
  if (!outdated) return;
  throw new Refusal(
    'conflict',
    `${outdated.outdatedReason} after this loan was approved. Cancel the payout, and have it approved again.`,
  );
}
