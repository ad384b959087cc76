import { accountNoOf, type AskBody, DAY_MS, formatMoney, type PaymentRequest, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { requireAsSeen } from '../../../seen';
import { getAccountRow } from '../../books/accounts/queries';
import { recordAudit } from '../../base/audit/record';
import { requireUnderDailyLimit } from '../checkout/prompts';
import { amountToRepay } from '../checkout/quote';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { idReused } from '../../base/ids/id-use';
import { queueSms } from '../../base/sms/outbox';
import { requireGateway } from '../../base/transfers/gateways';
import { getRequest, presentRequest, selectRequests, usesApp } from './queries';

const REQUEST_LIFE_MS = DAY_MS;

async function requireMayAsk(change: Change, { scope }: Caller, clientId: string): Promise<void> {
  if (!(await usesApp(change.tx, clientId))) {
    throw new Refusal(
      'conflict',
      'This client does not use the app. Let them confirm on your screen instead.',
    );
  }
  const earlier = await selectRequests(change.tx, scope)
    .where('accounts.clientId', '=', clientId)
    .where('paymentRequests.expiresAt', '>', change.now)
    .execute();
  const instants = earlier.map(({ createdAt }) => createdAt);
  requireUnderDailyLimit(change, instants, 'requests');
}

/** An account has one request at a time, so that a customer is never asked twice for the same money. */
async function saveRequest(
  change: Change,
  caller: Caller,
  account: LockedAccount,
  id: string,
  amount: number,
): Promise<void> {
  const { tx, now, organization } = change;
  const { id: accountId, clientId, phone } = account;
  await tx
    .updateTable('paymentRequests')
    .set({ endedAs: 'replaced' })
    .where('accountId', '=', accountId)
    .where('endedAs', 'is', null)
    .execute();
  const expiresAt = shiftedBy(now, REQUEST_LIFE_MS);
  const paidAtBalance = account.balance - amount;
  await tx
    .insertInto('paymentRequests')
    .values({
      id,
      accountId,
      amount,
      paidAtBalance,
      afterEntry: account.lastEntry,
      createdBy: caller.id,
      createdAt: now,
      expiresAt,
    })
    .execute();
  await recordAudit(change, {
    entity: 'payment_request',
    entityId: id,
    parentId: accountId,
    action: 'requested',
    after: { amount },
  });
  const text =
    `You are asked to pay ${formatMoney(amount, organization.currency)} to account ${accountNoOf(account.number)}. ` +
    'Open the app within 24 hours to see the total, then approve or decline.';
  await queueSms(change, { kind: 'receipt', phone, clientId, text });
}

export async function askForPayment(
  context: Context,
  caller: Caller,
  accountId: string,
  { id, amount, seen }: AskBody,
): Promise<PaymentRequest> {
  await requireGateway(context, caller.scope.orgId);
  return makeChange(context, caller, async (change) => {
    const { tx, now } = change;
    const account = await lockAccount(tx, caller.scope, accountId);
    const first = await tx.selectFrom('paymentRequests').selectAll().where('id', '=', id).executeTakeFirst();
    if (!first) {
      requireAsSeen(account, seen);
      if (account.writtenOffOn)
        throw new Refusal('conflict', 'This account was written off, so it takes no requests');
      const asked = await amountToRepay(change, account, amount ?? null);
      await requireMayAsk(change, caller, account.clientId);
      await saveRequest(change, caller, account, id, asked);
    } else if (first.accountId !== accountId || first.amount !== (amount ?? first.amount)) {
      throw idReused();
    }
    return getRequest(tx, caller.scope, id, now);
  });
}

export function declineRequest(context: Context, caller: Caller, id: string): Promise<PaymentRequest> {
  return makeChange(context, caller, async (change) => {
    const { tx, now } = change;
    const { accountId } = await getRequest(tx, caller.scope, id, now);
    await lockAccount(tx, caller.scope, accountId);
    const request = await getRequest(tx, caller.scope, id, now);
    if (request.status !== 'waiting') return request;
    await tx.updateTable('paymentRequests').set({ endedAs: 'declined' }).where('id', '=', id).execute();
    await recordAudit(change, {
      entity: 'payment_request',
      entityId: id,
      parentId: accountId,
      action: 'declined',
    });
    return { ...request, status: 'declined' };
  });
}

export async function readLatestRequest(
  { store: { db }, clock }: Context,
  { scope }: Caller,
  accountId: string,
): Promise<{ usesApp: boolean; request: PaymentRequest | null }> {
  const { clientId } = await getAccountRow(db, scope, accountId);
  const row = await selectRequests(db, scope)
    .where('accounts.id', '=', accountId)
    .limit(1)
    .executeTakeFirst();
  return {
    usesApp: await usesApp(db, clientId),
    request: row ? presentRequest(row, clock.now().toISOString()) : null,
  };
}
