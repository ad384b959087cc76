import assert from 'node:assert';
import { accountNoOf, type Book, credit, type Day, debit, formatMoney } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { queueSms } from '../../base/sms/outbox';
import { moveCash, type NewMovement } from '../cash/movements';
import { type Entry, type NewEntry, postEntry } from '../journal/post';
import { readStandingEntries } from '../journal/queries';
import type { LockedAccount } from '../loans/balance';
import { catchUpPenalties } from '../loans/penalties';
import { repay, roomIn } from '../loans/repayments';

// Each of these needs its client locked, and held money that was read after that.

type Held = Row<'heldMoney'>;
type Payment = Row<'payments'>;

async function editHeld(tx: Db, { id }: Held, edits: Partial<Held>): Promise<void> {
  await tx.updateTable('heldMoney').set(edits).where('id', '=', id).execute();
}

function namesOf({ id, clientId, paymentId }: Held): Pick<NewEntry, 'sourceId' | 'clientId' | 'paymentId'> {
  return { sourceId: id, clientId, paymentId };
}

/** Money changes hands by the channel, and in the branch, of the payment that brought it. */
function originOf(tx: Db, { paymentId }: Held): Promise<{ channel: Book; branchId: string }> {
  return tx
    .selectFrom('payments')
    .select(['channel', 'branchId'])
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
}

/** Cash passes through the hands of whoever records it. One hold can be refunded twice, so each has its own id. */
async function moveOwnCash(
  change: Change,
  movement: Omit<NewMovement, 'staffId' | 'sourceId'>,
): Promise<void> {
  const { actor } = change;
  assert(actor.kind === 'staff' && actor.id, 'a staff member handles the cash');
  await moveCash(change, { ...movement, staffId: actor.id, sourceId: newId() });
}

/** The record of what the payment's entry put in the `held` book. */
export async function holdMoney({ tx, now }: Change, payment: Payment): Promise<void> {
  const { id: paymentId, orgId, clientId, held: amount } = payment;
  const untouched = { applied: 0, refunded: 0, owedByClient: 0, createdAt: now };
  await tx
    .insertInto('heldMoney')
    .values({ ...untouched, id: newId(), orgId, clientId, paymentId, amount })
    .execute();
}

/** The same, for money that a later entry moved there from the payment's penalties. */
export async function holdMore(change: Change, paymentId: string, amount: number): Promise<void> {
  const payment = await change.tx
    .updateTable('payments')
    .set((row) => ({ held: row('held', '+', amount) }))
    .where('id', '=', paymentId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (payment.held === amount) return holdMoney(change, payment);
  await change.tx
    .updateTable('heldMoney')
    .set((row) => ({ amount: row('amount', '+', amount) }))
    .where('paymentId', '=', paymentId)
    .execute();
}

/** Lists for a manager what the client owes because a reversed payment could not be taken back from a pot or a loan. */
export async function noteOwed({ tx, now }: Change, payment: Payment, owedByClient: number): Promise<void> {
  const { id: paymentId, orgId, clientId } = payment;
  await tx
    .insertInto('heldMoney')
    .values({
      id: newId(),
      orgId,
      clientId,
      paymentId,
      amount: 0,
      applied: 0,
      refunded: 0,
      owedByClient,
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict
        .column('paymentId')
        .doUpdateSet((row) => ({ owedByClient: row('heldMoney.owedByClient', '+', owedByClient) })),
    )
    .execute();
}

/** Repays the account with as much as fits. The entry names the original payment, so that reversing that payment takes it back. */
export async function applyHeldMoney(
  change: Change,
  locked: LockedAccount,
  held: Held,
  happenedOn = change.today,
): Promise<LockedAccount> {
  const account = await catchUpPenalties(change, locked);
  const { clientId, phone } = account;
  const amount = Math.min(held.amount, roomIn(account));
  assert(amount > 0 && held.clientId === clientId, 'the held money does not fit the account');
  const { account: repaid } = await repay(change, account, {
    ...namesOf(held),
    kind: 'held_applied',
    amount,
    happenedOn,
    postings: [debit('held', amount)],
  });
  const { balance } = repaid;
  const left = held.amount - amount;
  await editHeld(change.tx, held, { amount: left, applied: held.applied + amount });
  await recordAudit(change, {
    entity: 'held_money',
    entityId: held.id,
    parentId: account.id,
    action: 'applied',
    before: { held: held.amount, balance: account.balance },
    after: { held: left, balance },
  });
  const money = (minor: number): string => formatMoney(minor, change.organization.currency);
  const text =
    `${money(amount)} that we held for you was paid to account ${accountNoOf(account.number)}. ` +
    `Balance ${money(balance)}.${left > 0 ? ` We still hold ${money(left)} for you.` : ''}`;
  await queueSms(change, { kind: 'receipt', phone, clientId, text });
  return repaid;
}

export async function wasAppliedTo(db: Db, held: Held, account: LockedAccount): Promise<boolean> {
  const filter = { sourceId: held.id, accountNumber: account.number };
  return (await readStandingEntries(db, filter)).length > 0;
}

/** Gives back all that is still held. Returns what changed. */
export async function refundHeldMoney(change: Change, held: Held, reference: string): Promise<Partial<Held>> {
  const { amount } = held;
  const { channel, branchId } = await originOf(change.tx, held);
  const postings = [debit('held', amount), credit(channel, amount)];
  await postEntry(change, { ...namesOf(held), kind: 'held_refunded', branchId, amount, postings });
  if (channel === 'cash') await moveOwnCash(change, { kind: 'refund', amount: -amount, note: reference });
  const edits = { amount: 0, refunded: held.refunded + amount, refundReference: reference };
  await editHeld(change.tx, held, edits);
  return edits;
}

/** The client gives back a refund whose payment was reversed. Returns what changed. */
export async function recoverRefundedMoney(change: Change, held: Held): Promise<Partial<Held>> {
  const { owedByClient: amount } = held;
  const { channel, branchId } = await originOf(change.tx, held);
  const postings = [debit(channel, amount), credit('owed_by_clients', amount)];
  await postEntry(change, { ...namesOf(held), kind: 'refund_recovered', branchId, amount, postings });
  if (channel === 'cash') await moveOwnCash(change, { kind: 'refund_recovered', amount });
  const edits = { owedByClient: 0 };
  await editHeld(change.tx, held, edits);
  return edits;
}

/** Once the payment's entries are mirrored, nothing of it is held, and the client owes what was refunded, which is returned. */
export async function takeBackHeldMoney(
  change: Change,
  payment: Payment,
  dayOf: (undone: Entry) => Day,
): Promise<number> {
  const held = await change.tx
    .updateTable('heldMoney')
    .set((row) => ({ amount: 0, applied: 0, owedByClient: row.ref('refunded') }))
    .where('paymentId', '=', payment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const refund of await readStandingEntries(change.tx, { sourceId: held.id, kind: 'held_refunded' })) {
    const { amount, branchId } = refund;
    await postEntry(change, {
      ...namesOf(held),
      kind: 'refund_owed',
      branchId,
      amount,
      happenedOn: dayOf(refund),
      postings: [debit('owed_by_clients', amount), credit('held', amount)],
    });
  }
  return held.owedByClient;
}
