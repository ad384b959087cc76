import { fieldRefusal, formatMoney, type HeldMoney, keyOf, receiptNoOf, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';
import { lockClient } from '../../people/clients/queries';
import { lockAccount } from '../../books/loans/balance';
import { roomIn } from '../../books/loans/repayments';
import {
  applyHeldMoney,
  recoverRefundedMoney,
  refundHeldMoney,
  wasAppliedTo,
} from '../../books/payments/held-money';
import { queueSms } from '../../base/sms/outbox';
import { getHeldMoney, getHeldRow, type HeldRow } from './queries';

type Seen = Partial<Pick<HeldMoney, 'amount'>>;

const noLongerHeld = (): Refusal => new Refusal('conflict', 'This money is no longer held');

/** Runs `work` on the held money as it is once its client is locked. */
function changeHeld(
  context: Context,
  caller: Caller,
  id: string,
  work: (change: Change, held: HeldRow) => Promise<void>,
): Promise<HeldMoney> {
  const { scope } = caller;
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    await lockClient(tx, scope, (await getHeldRow(tx, scope, id)).clientId);
    await work(change, await getHeldRow(tx, scope, id));
    return getHeldMoney(tx, scope, id);
  });
}

interface Handover {
  action: string;
  edits: Partial<Row<'heldMoney'>>;
  reference: string;
  text: string;
}

/** Money that changed hands outside the app is audited and texted to the client. */
async function recordHandover(
  change: Change,
  held: HeldRow,
  { action, edits, reference, text }: Handover,
): Promise<void> {
  const { id, paymentId, amount, refunded, owedByClient, phone, clientId } = held;
  await recordAudit(change, {
    entity: 'held_money',
    entityId: id,
    parentId: paymentId,
    action,
    before: { amount, refunded, owedByClient },
    after: { ...edits, reference },
  });
  await queueSms(change, { kind: 'receipt', phone, clientId, text: `${text} Reference ${reference}.` });
}

export function refundHeld(
  context: Context,
  caller: Caller,
  id: string,
  { reference, amount: amountSeen, seen }: { reference: string; amount?: number; seen?: Seen },
): Promise<HeldMoney> {
  const money = (minor: number): string => formatMoney(minor, caller.organization.currency);
  return changeHeld(context, caller, id, async (change, held) => {
    const { amount, refundReference } = held;
    if (refundReference && keyOf(refundReference) === keyOf(reference)) return;
    if (refundReference && amount === 0)
      throw new Refusal('conflict', `This was already refunded, with reference ${refundReference}`);
    if (amount === 0) throw noLongerHeld();
    requireAsSeen(held, { amount: amountSeen, ...seen });
    await recordHandover(change, held, {
      action: 'refunded',
      edits: await refundHeldMoney(change, held, reference),
      reference,
      text: `We refunded ${money(amount)} that we held for you from payment ${receiptNoOf(held.paymentNumber)}.`,
    });
  });
}

export function recoverRefund(
  context: Context,
  caller: Caller,
  id: string,
  reference: string,
): Promise<HeldMoney> {
  return changeHeld(context, caller, id, async (change, held) => {
    const { reversedAt } = await change.tx
      .selectFrom('payments')
      .select('reversedAt')
      .where('id', '=', held.paymentId)
      .executeTakeFirstOrThrow();
    if (!reversedAt || held.refunded + held.owedByClient === 0)
      throw new Refusal('conflict', 'The client owes nothing from this payment');
    if (held.owedByClient === 0) return;
    const owed = formatMoney(held.owedByClient, caller.organization.currency);
    await recordHandover(change, held, {
      action: 'recovered',
      edits: await recoverRefundedMoney(change, held),
      reference,
      text: `Received ${owed} that you owed from reversed payment ${receiptNoOf(held.paymentNumber)}.`,
    });
  });
}

export function applyHeld(
  context: Context,
  caller: Caller,
  id: string,
  { accountId, seen }: { accountId: string; seen?: Seen },
): Promise<HeldMoney> {
  return changeHeld(context, caller, id, async (change, held) => {
    const account = await lockAccount(change.tx, { ...caller.scope, clientId: held.clientId }, accountId);
    if (held.amount > 0 && roomIn(account) > 0) {
      requireAsSeen(held, seen);
      return void (await applyHeldMoney(change, account, held));
    }
    if (await wasAppliedTo(change.tx, held, account)) return;
    if (held.amount === 0) throw noLongerHeld();
    throw fieldRefusal('accountId', 'This account is not taking payments. Choose an open one.', 'conflict');
  });
}
