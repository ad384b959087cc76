import {
  afterPaying,
  type CheckoutQuote,
  DAY_MS,
  fieldRefusal,
  payableOn,
  QUOTE_LIFE_MS,
  type QuoteBody,
  repaymentRefusal,
  requirePhone,
  roundUpToStep,
  standingOf,
  sum,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { newId } from '../../../ids';
import type { Gateway } from '../../../providers/gateway';
import { unpaidFees } from '../../books/accounts/check-fees';
import type { LockedAccount } from '../../books/loans/balance';
import { changeRefusal } from '../../books/loans/changes';
import { payoffFrom } from '../../books/loans/ending';
import { readInstalments } from '../../books/loans/instalments';
import { catchUpPenalties } from '../../books/loans/penalties';
import { isMember, lockPayee, type Payee } from '../../books/payments/payee';
import type { LockedMember } from '../../books/savings/members';
import { readPots } from '../../books/savings/pots';
import { paymentRefusal } from '../payments/refusal';
import { quoteCharge, requireGateway } from '../../base/transfers/gateways';
import { findOpenPrompt } from './prompts';

/** Null leaves it to the account: what is due, and the registered number. */
export type Choice = Pick<
  Row<'checkoutQuotes'>,
  'chosenAmount' | 'chosenPhone' | 'payoffOn' | 'pot' | 'memberId'
>;

/** Every figure on the checkout screen. */
export type Breakdown = Omit<CheckoutQuote, 'quoteId' | 'expiresAt' | 'openPaymentId'>;

/** The part of a breakdown that our own records decide. */
export type Bill = Omit<Breakdown, 'charge' | 'total'>;

/** The chosen amount, or else what is due. Refused where the account cannot take it. */
export async function amountToRepay(
  change: Change,
  account: LockedAccount,
  chosen: number | null,
): Promise<number> {
  const { tx, today, organization } = change;
  const amount =
    chosen ??
    (account.recoverable ||
      standingOf(await readInstalments(tx, account.number), today, account.penaltiesDue).toCollect);
  // Nothing is due only where nothing is owed, and then even the least amount is too much.
  const attempt = { amount: Math.max(amount, 1), paidOn: today };
  const refusal = repaymentRefusal(account, attempt, { today, currency: organization.currency });
  if (refusal) throw refusal;
  return amount;
}

async function billForAccount(
  change: Change,
  locked: LockedAccount,
  { chosenAmount, chosenPhone, payoffOn }: Choice,
  step: number,
): Promise<Bill> {
  const account = await catchUpPenalties(change, locked);
  const instalments = await readInstalments(change.tx, account.number);
  const fees = await unpaidFees(change.tx, account.clientId);
  const feesIncluded = sum(fees.map(({ fee }) => fee));
  // Trying a failed payment again asks for its amount, which may be a figure already rounded up.
  const asksFor = (figure: number): boolean =>
    chosenAmount === figure || chosenAmount === roundUpToStep(figure, feesIncluded, step);
  const offer = changeRefusal(account) ? undefined : payoffFrom(account, instalments, change.today);
  const payoff = offer && (payoffOn || (offer.rebate > 0 && asksFor(offer.amount))) ? offer : undefined;
  const owed = payoff?.amount ?? payableOn(account);
  const wanted = await amountToRepay(change, account, payoff || asksFor(owed) ? owed : chosenAmount);
  const amount = roundUpToStep(wanted, feesIncluded, step);
  const after = afterPaying({ ...account, instalments }, amount, change.today);
  return {
    accountId: account.id,
    penalties: (payoff ? account.penaltiesDue : account.penaltiesDue - after.penaltiesDue) || undefined,
    rebate: payoff?.rebate,
    phone: chosenPhone ?? account.phone,
    amount,
    fees,
    feesIncluded,
    heldForTopUp: account.frozenOn ? true : undefined,
    balanceAfter: account.frozenOn ? owed : Math.max(owed - amount, 0),
    roundedOver: Math.max(amount - owed, 0),
  };
}

/** Check fees go with a repayment, so none are added here. */
async function billForPot(
  change: Change,
  member: LockedMember,
  { chosenAmount, chosenPhone, pot }: Choice,
  step: number,
): Promise<Bill> {
  if (!chosenAmount || !pot) throw fieldRefusal('amount', 'Enter an amount');
  const amount = roundUpToStep(chosenAmount, 0, step);
  const refusal = await paymentRefusal(change, member, { amount, [pot]: amount, paidOn: change.today });
  if (refusal) throw refusal;
  const { balance } = (await readPots(change.tx, member.clientId))[pot];
  const phone = chosenPhone ?? member.phone;
  return {
    accountId: null,
    pot,
    phone,
    amount,
    fees: [],
    feesIncluded: 0,
    balanceAfter: balance + amount,
    roundedOver: 0,
  };
}

export function drawUpBill(change: Change, payee: Payee, choice: Choice, step: number): Promise<Bill> {
  return isMember(payee)
    ? billForPot(change, payee, choice, step)
    : billForAccount(change, payee, choice, step);
}

export async function priceBill(context: Context, gateway: Gateway, bill: Bill): Promise<Breakdown> {
  const amount = bill.amount + bill.feesIncluded;
  const party = { channel: 'mobile_money', phone: bill.phone } as const;
  const charge = await quoteCharge(context, gateway, { direction: 'collection', party, amount });
  return { ...bill, charge, total: amount + charge };
}

export async function saveQuote(
  { tx, now }: Change,
  choice: Choice,
  breakdown: Breakdown,
): Promise<Omit<CheckoutQuote, 'openPaymentId'>> {
  const { accountId } = breakdown;
  const quoteId = newId();
  const expiresAt = shiftedBy(now, QUOTE_LIFE_MS);
  // An expired quote is kept for a while, so that a screen left open can be told what has changed.
  const longAgo = shiftedBy(now, -7 * DAY_MS);
  await tx
    .deleteFrom('checkoutQuotes')
    .where((eb) => eb.and(accountId ? { accountId } : { memberId: choice.memberId }))
    .where('expiresAt', '<', longAgo)
    .execute();
  await tx
    .insertInto('checkoutQuotes')
    .values({ ...choice, id: quoteId, accountId, shown: JSON.stringify(breakdown), expiresAt })
    .execute();
  return { ...breakdown, quoteId, expiresAt };
}

function otherWallet(caller: Caller, payee: Payee, typed: QuoteBody['phone']): string | null {
  const phone = typed ? requirePhone(typed, caller.organization.country) : payee.phone;
  if (phone === payee.phone) return null;
  if (caller.role === 'customer') return phone;
  throw fieldRefusal('phone', "Staff can send a prompt only to the client's registered number", 'forbidden');
}

export async function quoteCheckout(
  context: Context,
  caller: Caller,
  body: QuoteBody,
): Promise<CheckoutQuote> {
  const gateway = await requireGateway(context, caller.scope.orgId);
  const { choice, bill, openPaymentId } = await makeChange(context, caller, async (change) => {
    const { accountId = null, clientId = '', pot = null } = body;
    const payee = await lockPayee(change.tx, caller.scope, { accountId, clientId });
    const choice = {
      pot,
      memberId: pot && clientId,
      chosenAmount: body.amount ?? null,
      payoffOn: body.payOff ? change.today : null,
      chosenPhone: otherWallet(caller, payee, body.phone),
    };
    const bill = await drawUpBill(change, payee, choice, gateway.amountStep);
    return { choice, bill, openPaymentId: await findOpenPrompt(change, payee.clientId) };
  });
  const breakdown = await priceBill(context, gateway, bill);
  const quote = await makeChange(context, caller, (change) => saveQuote(change, choice, breakdown));
  return { ...quote, openPaymentId };
}
