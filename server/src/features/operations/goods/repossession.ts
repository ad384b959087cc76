import {
  accountNoOf,
  fieldRefusal,
  formatDay,
  formatMoney,
  type ProceedsBody,
  proceedsOf,
  Refusal,
  type RepossessBody,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { changeLoan, changeRefusal, tellClient } from '../../books/loans/changes';
import { catchUpPenalties } from '../../books/loans/penalties';
import { reviewPenalties } from '../../books/payments/penalties';
import { receivePayment } from '../../books/payments/receive';
import { checkReference } from '../payments/references';
import { readForSale } from './queries';
import { requireSale } from './returning';

export async function repossess(change: Change, account: LockedAccount, body: RepossessBody): Promise<void> {
  const { today, organization } = change;
  const { repossessedOn = today } = body;
  requireSale(account);
  if (account.repossessedOn) throw new Refusal('conflict', 'These goods have already been repossessed');
  if (repossessedOn > today) throw fieldRefusal('repossessedOn', 'The date cannot be in the future');
  if (repossessedOn < (account.disbursedOn ?? today))
    throw fieldRefusal('repossessedOn', 'The date cannot be before the hand-over');
  const changed = await changeLoan(change, account, {
    kind: 'repossession',
    asked: body,
    entry: { kind: 'repossession', amount: 0, happenedOn: repossessedOn, postings: [] },
    edits: { repossessedOn },
    text: (name, { balance }) =>
      `We took back the goods of your ${name} on ${formatDay(repossessedOn)}. Balance ${formatMoney(balance, organization.currency)}. ` +
      'What they sell for, less costs, comes off it.',
  });
  await reviewPenalties(change, changed.account, 'today');
}

/** The proceeds are a payment like any other, so a written-off account takes them as a recovery, and a reversal undoes them. */
export async function sellGoods(
  change: Change,
  caller: Caller,
  accountId: string,
  body: ProceedsBody,
): Promise<void> {
  const { tx, today, organization } = change;
  const { id, price, costs, channel, reason, collateralId = null } = body;
  const reference = body.reference ?? '';
  const money = (minor: number): string => formatMoney(minor, organization.currency);
  const locked = await lockAccount(tx, caller.scope, accountId);
  const sale = { paymentId: id, collateralId, price, costs, reason };
  if (await findIdUse(tx, id)) {
    const first = await tx
      .selectFrom('goodsSales')
      .innerJoin('payments', 'payments.id', 'goodsSales.paymentId')
      .selectAll('goodsSales')
      .select(['accountId', 'channel', 'reference'])
      .where('paymentId', '=', id)
      .executeTakeFirst();
    if (first && !differences(first, { ...sale, accountId, channel, reference })) return;
    throw idReused();
  }
  const refusal = locked.recoverable > 0 ? null : changeRefusal(locked);
  if (refusal) throw refusal;
  const account = await catchUpPenalties(change, locked);
  requireAsSeen(account, body.seen);
  const item = (await readForSale(tx, account)).find((one) => one.collateralId === collateralId);
  if (!item)
    throw fieldRefusal(
      'collateralId',
      'Only repossessed goods or seized collateral can be sold, and each only once',
      'conflict',
    );
  const { net } = proceedsOf(price, costs, account.balance);
  if (net <= 0) throw fieldRefusal('costs', 'The costs leave nothing to pay the account with');

  const less = costs > 0 ? `, less ${money(costs)} in costs` : '';
  await tellClient(
    change,
    account,
    `We sold "${item.description}" for ${money(price)}${less}. ${money(net)} goes to your account ${accountNoOf(account.number)}.`,
  );
  await receivePayment(change, account, {
    ...(channel !== 'cash' &&
      (await checkReference(change, account, { id, channel, reference, amount: net, paidOn: today }))),
    id,
    purpose: 'proceeds',
    source: 'staff',
    channel,
    reference,
    amount: net,
    charge: 0,
    feesIncluded: 0,
    paidOn: today,
    recordedBy: caller.id,
    recordedOffline: false,
  });
  await tx.insertInto('goodsSales').values(sale).execute();
  await recordAudit(change, {
    entity: 'goods',
    entityId: id,
    parentId: accountId,
    action: 'sold',
    reason,
    after: { item: item.description, price, costs },
  });
}
