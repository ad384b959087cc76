import { type AssignUnmatchedBody, fieldRefusal, Refusal, UNMATCHED_OUTCOMES } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { newId } from '../../../ids';
import { allowedDay } from '../../books/payments/receive';
import { settleUnmatched, type Unmatched } from '../../books/unmatched/records';
import { readPayers, takesMoneyOf } from '../payers/holdings';
import { rememberPayer, textToRemember } from '../payers/known';
import { lockShares, payShares } from '../payers/shares';
import { lockReferences } from '../payments/arrivals';
import { getUnmatched } from './queries';

async function lockUnmatched(change: Change, { scope }: Caller, id: string): Promise<Unmatched> {
  const { referenceKey } = await getUnmatched(change.tx, scope, id);
  await lockReferences(change, [referenceKey]);
  return getUnmatched(change.tx, scope, id);
}

function dealtWith({ outcome }: Unmatched): Refusal {
  return new Refusal(
    'conflict',
    `This has already been dealt with: ${outcome && UNMATCHED_OUTCOMES[outcome]}`,
  );
}

async function wentTo(change: Change, { paymentId }: Unmatched, body: AssignUnmatchedBody): Promise<boolean> {
  const payment = await change.tx
    .selectFrom('payments')
    .select(['accountId', 'clientId'])
    .where('id', '=', paymentId)
    .executeTakeFirst();
  return body.accountId ? payment?.accountId === body.accountId : payment?.clientId === body.clientId;
}

export async function assignUnmatched(
  change: Change,
  caller: Caller,
  id: string,
  body: AssignUnmatchedBody,
): Promise<Unmatched> {
  const money = await lockUnmatched(change, caller, id);
  if (money.outcome) {
    if (await wentTo(change, money, body)) return money;
    throw dealtWith(money);
  }
  const { accountId = null } = body;
  const { clientId, memberNo, ...holdings } = (await readPayers(change.tx, caller, [body]))(body);
  const accounts = holdings.accounts
    .filter(takesMoneyOf(change.today))
    .filter((account) => account.id === (accountId ?? account.id));
  const toDeposits = !accountId && memberNo !== null;
  if (accounts.length === 0 && !toDeposits) {
    throw fieldRefusal('accountId', 'Choose an account that has been paid out', 'conflict');
  }

  const { channel, reference, referenceKey, paidOn, amount } = money;
  const shares = await lockShares(change, { clientId, accounts, toDeposits }, amount);
  const paymentId = newId();
  const day = shares[0] ? allowedDay(paidOn, shares[0].payee, change.today) : paidOn;
  const settled = await settleUnmatched(change, money, { outcome: 'assigned', day, paymentId });
  const arrived = { id: paymentId, channel, reference, referenceKey, paidOn };
  await payShares(change, shares, { ...arrived, source: 'statement', recordedBy: caller.id });
  const text = body.remember && textToRemember(money);
  if (text) await rememberPayer(change, text, { clientId, accountId });
  return settled;
}

/** A refund leaves today. Money that was never a client's leaves on the day that it came. */
export async function returnUnmatched(
  change: Change,
  caller: Caller,
  id: string,
  outcome: 'refunded' | 'dismissed',
  outcomeNote: string,
): Promise<Unmatched> {
  const money = await lockUnmatched(change, caller, id);
  if (money.outcome === outcome && money.outcomeNote === outcomeNote) return money;
  if (money.outcome) throw dealtWith(money);
  const day = outcome === 'refunded' ? change.today : money.paidOn;
  return settleUnmatched(change, money, { outcome, outcomeNote, day });
}
