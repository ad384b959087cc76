import assert from 'node:assert';
import { accountNoOf, formatMoney } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { queueSms } from '../../base/sms/outbox';
import { type LockedAccount, postEntry } from './balance';

/**
 * Repays the account with as much as fits. The entry names the original payment, so that reversing that payment
 * takes it back. `held` must have been read after locking `account`.
 */
export async function applyHeldMoney(
  change: Change,
  account: LockedAccount,
  held: Row<'heldMoney'>,
): Promise<void> {
  const { clientId, branchId, phone } = account;
  const amount = Math.min(held.amount, account.balance);
  assert(amount > 0 && held.clientId === clientId, 'the held money does not fit the account');
  const entry = { kind: 'payment', amount, day: change.today, paymentId: held.paymentId, branchId } as const;
  const { balance } = await postEntry(change, account, entry);
  const left = held.amount - amount;
  await change.tx
    .updateTable('heldMoney')
    .set({ amount: left, applied: held.applied + amount })
    .where('id', '=', held.id)
    .execute();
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
}
