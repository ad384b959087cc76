import { isDeepStrictEqual } from 'node:util';
import {
  changedParts,
  type ConfirmBody,
  found,
  payableOn,
  type Payment,
  PROMPT_OPEN_MS,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { inScope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import type { Gateway } from '../../../providers/gateway';
import { accountOf, lockPayee, type Payee } from '../../books/payments/payee';
import { savePendingPayment } from '../../books/payments/receive';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { getPayment } from '../../books/payments/queries';
import { sendTransfer } from '../../base/transfers/follow';
import { requireGateway } from '../../base/transfers/gateways';
import { saveTransfer } from '../../base/transfers/record';
import { deliverBreakdown, queueBreakdown } from './breakdown-sms';
import { requireMayPrompt } from './prompts';
import { type Bill, type Breakdown, type Choice, drawUpBill, priceBill, saveQuote } from './quote';
import { auditPayment, paymentHandler } from './reports';

type SavedQuote = Row<'checkoutQuotes'> & { clientId: string };

/** Where the checkout stands now, with the client locked. */
interface Standing {
  payee: Payee;
  quote: SavedQuote;
  choice: Choice;
  bill: Bill;
}

const shownIn = (quote: SavedQuote): Breakdown => JSON.parse(quote.shown) as Breakdown;

async function getQuote(db: Db, { scope }: Caller, id: string): Promise<SavedQuote> {
  const quote = await db
    .selectFrom('checkoutQuotes')
    .leftJoin('accounts', 'accounts.id', 'checkoutQuotes.accountId')
    .innerJoin('clients', (join) =>
      join.on((row) =>
        row('clients.id', '=', row.fn.coalesce('accounts.clientId', 'checkoutQuotes.memberId')),
      ),
    )
    .selectAll('checkoutQuotes')
    .select('clients.id as clientId')
    .where('checkoutQuotes.id', '=', id)
    .where(inScope(scope, 'clients'))
    .executeTakeFirst();
  return found(quote, 'Quote');
}

/** Whether this id has already made this very payment. */
async function isRepeat(tx: Db, quote: SavedQuote, { id, total }: ConfirmBody): Promise<boolean> {
  if (!(await findIdUse(tx, id))) return false;
  const first = await tx
    .selectFrom('payments')
    .innerJoin('transfers', 'transfers.id', 'payments.id')
    .select(['transfers.amount', 'payments.accountId', 'shares', 'deposits', 'savings'])
    .where('payments.id', '=', id)
    .where('payments.clientId', '=', quote.clientId)
    .executeTakeFirst();
  const samePlace = first?.accountId === quote.accountId && (!quote.pot || first[quote.pot] > 0);
  if (samePlace && first.amount === total && shownIn(quote).total === total) return true;
  throw idReused();
}

/** Null for a repeat. */
async function examine(
  change: Change,
  caller: Caller,
  body: ConfirmBody,
  step: number,
): Promise<Standing | null> {
  const { tx } = change;
  const payee = await lockPayee(tx, caller.scope, await getQuote(tx, caller, body.quoteId));
  const account = accountOf(payee);
  const quote = await getQuote(tx, caller, body.quoteId);
  if (await isRepeat(tx, quote, body)) return null;
  await requireMayPrompt(change, payee.clientId);
  const choice = {
    pot: quote.pot,
    memberId: quote.memberId,
    chosenAmount: quote.chosenAmount && Math.min(quote.chosenAmount, account ? payableOn(account) : Infinity),
    payoffOn: quote.payoffOn && change.today,
    chosenPhone: caller.role === 'customer' ? quote.chosenPhone : null,
  };
  return { payee, quote, choice, bill: await drawUpBill(change, payee, choice, step) };
}

/** Why the customer must look again before a prompt is sent, or null. */
async function reasonToShowAgain(
  { tx, now }: Change,
  quote: SavedQuote,
  current: Breakdown,
  total: number,
): Promise<string | null> {
  if (quote.paymentId) {
    const earlier = tx.selectFrom('payments').select('status').where('id', '=', quote.paymentId);
    const { status } = await earlier.executeTakeFirstOrThrow();
    if (status !== 'failed') return 'This payment was already sent. Confirm only if you want to pay again.';
  }
  if (total !== current.total || changedParts(shownIn(quote), current).length > 0) {
    return 'The figures have changed. Check them, then confirm again.';
  }
  return now < quote.expiresAt
    ? null
    : 'These figures were more than 5 minutes old. Check them, then confirm again.';
}

async function savePrompt(
  change: Change,
  { payee, quote }: Standing,
  breakdown: Breakdown,
  id: string,
): Promise<void> {
  const { amount, fees, feesIncluded, charge, total, phone } = breakdown;
  const staffId = change.actor.kind === 'staff' ? change.actor.id : null;
  const payment = await savePendingPayment(change, payee, {
    ...(quote.pot && { [quote.pot]: amount }),
    id,
    channel: 'mobile_money',
    source: 'gateway',
    amount,
    feesIncluded,
    feeCheckIds: JSON.stringify(fees.map((fee) => fee.id)),
    charge,
    reference: '',
    paidOn: change.today,
    // The figure that was confirmed stands, even if the prompt is answered on a later day.
    payoffOn: breakdown.rebate === undefined ? null : change.today,
    recordedBy: staffId,
    recordedOffline: false,
  });
  await saveTransfer(change, {
    id,
    direction: 'collection',
    party: { channel: 'mobile_money', phone },
    amount: total,
    charge,
    // Any later, the client may have started another payment, and would get two prompts.
    sendBy: shiftedBy(change.now, PROMPT_OPEN_MS),
  });
  await change.tx.updateTable('checkoutQuotes').set({ paymentId: id }).where('id', '=', quote.id).execute();
  await auditPayment(change, payment, {
    action: 'confirmed',
    after: { amount, feesIncluded, charge, total, phone },
  });
  if (staffId) await queueBreakdown(change, payee, breakdown);
}

type Attempt = 'repeat' | 'stale' | { savedFor: string } | Refusal;

/** The gateway is asked between two transactions, so the second makes sure that the bill is still the one priced. */
async function attempt(
  context: Context,
  caller: Caller,
  gateway: Gateway,
  body: ConfirmBody,
): Promise<Attempt> {
  const before = await makeChange(context, caller, (change) =>
    examine(change, caller, body, gateway.amountStep),
  );
  if (!before) return 'repeat';
  const breakdown = await priceBill(context, gateway, before.bill);
  return makeChange(context, caller, async (change) => {
    const standing = await examine(change, caller, body, gateway.amountStep);
    if (!standing) return 'repeat';
    if (!isDeepStrictEqual(standing.bill, before.bill)) return 'stale';
    const reason = await reasonToShowAgain(change, standing.quote, breakdown, body.total);
    if (reason) {
      const quote = { ...(await saveQuote(change, standing.choice, breakdown)), openPaymentId: null };
      // Returned, because throwing it would roll the new quote back.
      return new Refusal('quote_changed', reason, { quote });
    }
    await savePrompt(change, standing, breakdown, body.id);
    return { savedFor: standing.payee.clientId };
  });
}

export async function confirmCheckout(context: Context, caller: Caller, body: ConfirmBody): Promise<Payment> {
  const gateway = await requireGateway(context, caller.scope.orgId);
  let result: Attempt = 'stale';
  while (result === 'stale') result = await attempt(context, caller, gateway, body);
  if (result instanceof Refusal) throw result;
  if (result !== 'repeat') {
    if (caller.role !== 'customer') await deliverBreakdown(context, result.savedFor);
    await sendTransfer(context, paymentHandler, body.id);
  }
  return getPayment(context.store.db, caller, body.id);
}
