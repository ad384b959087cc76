import assert from 'node:assert';
import {
  awaitsApproval,
  fieldRefusal,
  formatMoney,
  hasRole,
  MANAGERS,
  type Payout,
  type PayoutQuote,
  Refusal,
  type WithdrawalApproval,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { sendTransfer } from '../../base/transfers/follow';
import { saveTransfer } from '../../base/transfers/record';
import { moveCash } from '../../books/cash/movements';
import { type LockedMember, lockMember } from '../../books/savings/members';
import { requireNotPhoneChanger } from '../../people/clients/guards';
import { holderOf } from './by-hand';
import { requireNoWithdrawalInDoubt } from './guards';
import { textClient } from './messages';
import { approvedText } from './pot-messages';
import { dropWithdrawal, potOutcomes } from './pot-outcomes';
import { getPotWithdrawal } from './pot-queries';
import { requireFreeToLeave } from './pot-requests';
import { chargeChanged, type Party, partyOf, quoteTo } from './quote';
import { payoutHandler } from './reports';
import { editPayout } from './steps';

type Stored = Row<'payouts'>;

async function lockWithdrawal(
  { tx }: Change,
  { scope }: Caller,
  id: string,
): Promise<[LockedMember, Stored]> {
  const { clientId } = await getPotWithdrawal(tx, scope, id);
  const member = await lockMember(tx, scope, clientId);
  return [member, await tx.selectFrom('payouts').selectAll().where('id', '=', id).executeTakeFirstOrThrow()];
}

function repriced(payout: Stored, net: number): Partial<Stored> {
  if (net === payout.net) return {};
  return { net, charge: payout.gross - net, offeredNet: payout.offeredNet ?? payout.net };
}

/** A member who asked agreed to a figure, and gets no less without seeing it. */
function leastAgreed({ createdBy, offeredNet, net }: Stored): number {
  return createdBy ? 0 : (offeredNet ?? net);
}

async function payByHand(
  change: Change,
  caller: Caller,
  [member, payout]: [LockedMember, Stored],
  approval: WithdrawalApproval,
): Promise<void> {
  const { net, reference = null, confirmBy } = approval;
  const cash = payout.channel === 'cash';
  if (!cash && !reference)
    throw fieldRefusal('reference', 'Make the transfer outside the app, and enter its reference');
  if (confirmBy === 'customer')
    throw fieldRefusal('confirmBy', 'The member cannot confirm a payment that was already made');
  if (cash ? net !== payout.gross : net > payout.gross) {
    throw fieldRefusal('net', 'The amount received must be the withdrawal less any charge');
  }
  if (net < leastAgreed(payout)) {
    const agreed = formatMoney(leastAgreed(payout), change.organization.currency);
    throw fieldRefusal('net', `The member agreed to receive ${agreed}, so cannot be paid less`);
  }
  const handedOverBy = cash ? await holderOf(change, caller, approval) : null;
  const approved = await editPayout(
    change,
    payout,
    {
      ...repriced(payout, net),
      source: 'outside',
      reference,
      handedOverBy,
      approvedBy: caller.id,
      confirmedAt: change.now,
    },
    { action: 'approved' },
  );
  if (handedOverBy)
    await moveCash(change, { staffId: handedOverBy, kind: 'withdrawal', amount: -net, sourceId: payout.id });
  await potOutcomes(change, member, approved).complete({});
}

async function startTransfer(
  change: Change,
  caller: Caller,
  [member, payout]: [LockedMember, Stored],
  party: Party,
  approval: WithdrawalApproval,
): Promise<void> {
  const { id, net, charge } = payout;
  if (approval.confirmBy === 'customer' || net < leastAgreed(payout)) {
    await editPayout(
      change,
      payout,
      { approvedBy: caller.id, confirmBy: 'customer' },
      { action: 'approved' },
    );
    return textClient(change, member, approvedText(change, payout));
  }
  await editPayout(
    change,
    payout,
    { approvedBy: caller.id, confirmedAt: change.now },
    { action: 'approved' },
  );
  await saveTransfer(change, { id, direction: 'payout', party, amount: net, charge });
}

type Step = 'done' | 'changed' | { toPrice: Party; payout: Stored };

/** Writes nothing where it needs a price first, because the gateway is never called inside a transaction. */
async function approve(
  change: Change,
  caller: Caller,
  id: string,
  approval: WithdrawalApproval,
  quote?: PayoutQuote,
): Promise<Step> {
  const [member, payout] = await lockWithdrawal(change, caller, id);
  if (payout.approvedBy === caller.id && payout.net === approval.net) return 'done';
  if (!awaitsApproval(payout)) {
    const state = payout.approvedBy
      ? 'was already approved'
      : `is no longer waiting. ${payout.failureReason}`;
    throw new Refusal('conflict', `This withdrawal ${state}.`);
  }
  if (payout.createdBy === caller.id) {
    throw new Refusal('forbidden', 'You asked for this withdrawal, so another manager must approve it');
  }
  await requireNotPhoneChanger(change.tx, member.clientId, caller.id);
  await requireNoWithdrawalInDoubt(change.tx, member.clientId);
  if (payout.leaving) await requireFreeToLeave(change.tx, member.clientId);
  if (payout.source === 'outside' || approval.reference) {
    await payByHand(change, caller, [member, payout], approval);
    return 'done';
  }
  const party = partyOf(payout, payout.channel, member.phone);
  if (!quote) return { toPrice: party, payout };
  const priced =
    quote.net === payout.net
      ? payout
      : await editPayout(change, payout, repriced(payout, quote.net), { action: 'charge_changed' });
  if (quote.net !== approval.net) return 'changed';
  await startTransfer(change, caller, [member, priced], party, approval);
  return 'done';
}

/** Approves one that was asked for in cash, which needs no price from a gateway. */
export async function payWithdrawalInCash(
  change: Change,
  caller: Caller,
  id: string,
  approval: Pick<WithdrawalApproval, 'net' | 'handedOverBy'>,
): Promise<void> {
  const step = await approve(change, caller, id, { ...approval, confirmBy: 'staff' });
  assert(step === 'done', 'the withdrawal is in cash');
}

export async function approveWithdrawal(
  context: Context,
  caller: Caller,
  id: string,
  approval: WithdrawalApproval,
): Promise<Payout> {
  const run = (quote?: PayoutQuote): Promise<Step> =>
    makeChange(context, caller, (change) => approve(change, caller, id, approval, quote));
  const first = await run();
  if (typeof first === 'object') {
    const quote = await quoteTo(context, caller, first.toPrice, first.payout);
    if ((await run(quote)) === 'changed') throw chargeChanged(caller, quote);
    await sendTransfer(context, payoutHandler, id);
  }
  return getPotWithdrawal(context.store.db, caller.scope, id);
}

export async function turnDownWithdrawal(
  change: Change,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Payout> {
  const [member, payout] = await lockWithdrawal(change, caller, id);
  if (!hasRole(caller.role, MANAGERS) && payout.createdBy !== caller.id) {
    throw new Refusal('forbidden', 'Only a manager can decline a withdrawal that someone else asked for');
  }
  if (payout.confirmedAt) throw new Refusal('conflict', 'This withdrawal has already been approved and sent');
  if (payout.status === 'pending') {
    await dropWithdrawal(change, member, payout, 'Declined by the lender', { action: 'declined', reason });
  }
  return getPotWithdrawal(change.tx, caller.scope, id);
}

/** Ends those that have not been sent, of one member or of all, because what they rested on has changed. */
export async function dropWaitingWithdrawals(
  change: Change,
  reason: string,
  clientId?: string,
): Promise<Stored[]> {
  const { tx, organization } = change;
  const waiting = await tx
    .selectFrom('payouts')
    .selectAll()
    .where((eb) => eb.and(clientId ? { clientId } : { orgId: organization.id }))
    .where('accountId', 'is', null)
    .where('status', '=', 'pending')
    .where('confirmedAt', 'is', null)
    .execute();
  for (const payout of waiting) {
    const member = await lockMember(tx, wholeOrganization(organization.id), payout.clientId);
    await dropWithdrawal(change, member, payout, reason, { action: 'withdrawn', reason });
  }
  return waiting;
}
