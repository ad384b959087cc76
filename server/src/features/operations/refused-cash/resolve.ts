import {
  accountNoOf,
  fieldRefusal,
  formatMoney,
  found,
  provisionalCodeOf,
  Refusal,
  type RefusedCash,
  repaymentRefusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';
import { releaseUnmatched } from '../../books/journal/unmatched';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { allowedDay, receivePayment } from '../../books/payments/receive';
import { queueSms } from '../../base/sms/outbox';
import { getRefusedCash } from './queries';

type Cash = Row<'refusedCash'>;

type Resolution =
  { kind: 'applied' } | { kind: 'moved'; accountId: string } | { kind: 'returned'; note: string };

async function post(change: Change, account: LockedAccount, cash: Cash): Promise<void> {
  const { id, amount, feesIncluded, feeCheckIds, reference, recordedBy, handedInBy, cashCountId } = cash;
  // The phone's date may be what was refused.
  const paidOn = allowedDay(cash.paidOn, account, change.today);
  await releaseUnmatched(change, id, 'unmatched_assigned', paidOn);
  await receivePayment(change, account, {
    id,
    amount,
    reference,
    recordedBy,
    handedInBy,
    // Cash that was counted while refused must not be expected again.
    cashCountId,
    paidOn,
    channel: 'cash',
    source: 'staff',
    charge: 0,
    feesIncluded,
    feeCheckIds,
    recordedOffline: true,
  });
}

async function carryOut(change: Change, caller: Caller, cash: Cash, resolution: Resolution): Promise<void> {
  const { tx, today, organization } = change;
  const accountId = resolution.kind === 'moved' ? resolution.accountId : cash.accountId;
  if (!accountId) {
    // With no account there is no number to text about a return.
    if (resolution.kind === 'returned') return;
    throw new Refusal(
      'conflict',
      'This cash has no account. Move it to one, or record that it was returned.',
    );
  }
  const account = await lockAccount(tx, caller.scope, accountId);
  const whole = cash.amount + cash.feesIncluded;
  if (resolution.kind === 'returned') {
    const text =
      `Your cash payment ${provisionalCodeOf(cash.id)} of ${formatMoney(whole, organization.currency)} ` +
      `was given back to you. It was not paid into account ${accountNoOf(account.number)}.`;
    return queueSms(change, { kind: 'receipt', phone: account.phone, clientId: account.clientId, text });
  }
  // Applying holds whatever does not fit, whereas a move must fit whole.
  const amount = resolution.kind === 'moved' ? whole : 0;
  const refusal = repaymentRefusal(
    account,
    { amount, paidOn: today },
    { today, currency: organization.currency },
  );
  if (refusal)
    throw resolution.kind === 'moved' ? fieldRefusal('accountId', refusal.message, refusal.code) : refusal;
  // The fees were those of the account that it was not meant for.
  const moved = { ...cash, amount: whole, feesIncluded: 0, feeCheckIds: null };
  return post(change, account, resolution.kind === 'moved' ? moved : cash);
}

async function requireSameResolution({ tx }: Change, cash: Cash, resolution: Resolution): Promise<void> {
  const payment = await tx
    .selectFrom('payments')
    .select('accountId')
    .where('id', '=', cash.id)
    .executeTakeFirst();
  const sameAccount = resolution.kind !== 'moved' || payment?.accountId === resolution.accountId;
  if (cash.resolution !== resolution.kind || !sameAccount) {
    throw new Refusal('conflict', `This cash was already ${cash.resolution}`);
  }
}

/** Acts once. The same resolution again returns the record, and any other is refused. */
export function resolveRefusedCash(
  context: Context,
  caller: Caller,
  id: string,
  resolution: Resolution,
): Promise<RefusedCash> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const row = await tx
      .selectFrom('refusedCash')
      .selectAll()
      .where('id', '=', id)
      .where('orgId', '=', caller.scope.orgId)
      .forUpdate()
      .executeTakeFirst();
    const cash = found(row, 'Refused cash');
    if (cash.resolution) {
      await requireSameResolution(change, cash, resolution);
      return getRefusedCash(tx, caller.scope, id);
    }
    await carryOut(change, caller, cash, resolution);
    if (resolution.kind === 'returned') await releaseUnmatched(change, id, 'unmatched_returned');
    await tx.updateTable('refusedCash').set({ resolution: resolution.kind }).where('id', '=', id).execute();
    await recordAudit(change, {
      entity: 'refused_cash',
      entityId: id,
      parentId: cash.accountId ?? undefined,
      action: resolution.kind,
      reason: resolution.kind === 'returned' ? resolution.note : null,
      after: {
        amount: cash.amount + cash.feesIncluded,
        ...(resolution.kind === 'moved' && { accountId: resolution.accountId }),
      },
    });
    return getRefusedCash(tx, caller.scope, id);
  });
}
