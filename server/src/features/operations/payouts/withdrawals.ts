import {
  awaitsApproval,
  awaitsCustomer,
  DECLINED_BY_CUSTOMER,
  type PayoutQuote,
  Refusal,
  type Withdrawal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { sendTransfer } from '../../base/transfers/follow';
import { saveTransfer } from '../../base/transfers/record';
import { isMember } from '../../books/payments/payee';
import { requireNoDoubt, requireNoWithdrawalInDoubt } from './guards';
import { dropWithdrawal } from './pot-outcomes';
import { getPayout } from './queries';
import { chargeChanged, type Party, partyOf, quoteTo } from './quote';
import { payoutHandler } from './reports';
import { editPayout, failPayout, lockPayout } from './steps';

/** Null where it has been confirmed already. */
async function lockWaiting(
  change: Change,
  caller: Caller,
  id: string,
): Promise<{ payout: Row<'payouts'>; party: Party } | null> {
  const [payee, payout] = await lockPayout(change, id, caller.scope);
  if (payout.confirmedAt) return null;
  if (awaitsApproval(payout)) throw new Refusal('conflict', 'This withdrawal is waiting for a manager');
  if (!awaitsCustomer(payout))
    throw new Refusal('conflict', `This withdrawal is no longer waiting for you. ${payout.failureReason}.`);
  if (payout.applicationId) await requireNoDoubt(change.tx, payout.applicationId);
  else await requireNoWithdrawalInDoubt(change.tx, payout.clientId);
  return { payout, party: partyOf(payout, payout.channel, payee.phone) };
}

/** Keeps the new figures either way, so that the customer's screen shows them. Says whether they were the agreed ones. */
async function confirmAt(
  change: Change,
  caller: Caller,
  id: string,
  { charge, net }: PayoutQuote,
  agreedNet: number,
): Promise<boolean> {
  const waiting = await lockWaiting(change, caller, id);
  if (!waiting) return true;
  const { payout, party } = waiting;
  if (net !== payout.net) {
    await editPayout(
      change,
      payout,
      { charge, net, offeredNet: payout.offeredNet ?? payout.net },
      { action: 'charge_changed' },
    );
  }
  if (net !== agreedNet) return false;
  await editPayout(change, payout, { confirmedAt: change.now }, { action: 'confirmed' });
  await saveTransfer(change, { id, direction: 'payout', party, amount: net, charge });
  return true;
}

export async function confirmWithdrawal(
  context: Context,
  caller: Caller,
  id: string,
  net: number,
): Promise<Withdrawal> {
  const waiting = await makeChange(context, caller, (change) => lockWaiting(change, caller, id));
  if (waiting) {
    const quote = await quoteTo(context, caller, waiting.party, waiting.payout);
    const agreed = await makeChange(context, caller, (change) => confirmAt(change, caller, id, quote, net));
    if (!agreed) throw chargeChanged(caller, quote);
    await sendTransfer(context, payoutHandler, id);
  }
  return getPayout(context.store.db, caller.scope, id);
}

export function declineWithdrawal(context: Context, caller: Caller, id: string): Promise<Withdrawal> {
  return makeChange(context, caller, async (change) => {
    const [payee, payout] = await lockPayout(change, id, caller.scope);
    if (payout.confirmedAt) throw new Refusal('conflict', 'This withdrawal has already been confirmed');
    const event = { action: 'declined' };
    if (payout.status === 'pending') {
      await (isMember(payee)
        ? dropWithdrawal(change, payee, payout, DECLINED_BY_CUSTOMER, event)
        : failPayout(change, payout, DECLINED_BY_CUSTOMER, event));
    }
    return getPayout(change.tx, caller.scope, id);
  });
}
