import {
  type AccountSummary,
  type CustomerHome,
  DAY_MS,
  type PaymentRequest,
  PROMPT_OPEN_MS,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { selectAccounts, summarizeAccounts } from '../../books/accounts/queries';
import { findMembership } from '../../books/savings/queries';
import { totalHeldMoney } from '../../operations/held-money/queries';
import { listWaitingRequests } from '../../operations/payment-requests/queries';
import { type PaymentRow, presentPayment, selectPayments } from '../../books/payments/queries';
import { listWaitingWithdrawals } from '../../operations/payouts/queries';

const RECENT_PAYMENTS = 3;
const NEVER = '9999';

function byUrgency(a: AccountSummary, b: AccountSummary): number {
  return b.daysOverdue - a.daysOverdue || (a.nextDueDate ?? NEVER).localeCompare(b.nextDueDate ?? NEVER);
}

/** A request that is being paid must not ask for a second approval. A prompt that nobody answered is not paying it. */
function isAnswering(pending: PaymentRow, request: PaymentRequest, now: Date): boolean {
  if (pending.accountId !== request.accountId) return false;
  const moneyMoved = pending.gatewayRef !== null && pending.createdAt >= request.createdAt;
  return moneyMoved || pending.createdAt > shiftedBy(now, -PROMPT_OPEN_MS);
}

export async function readCustomerHome(context: Context, caller: Caller): Promise<CustomerHome> {
  const { db } = context.store;
  const { scope } = caller;
  const now = context.clock.now();
  const dayAgo = shiftedBy(now, -DAY_MS);
  const payments = selectPayments(db, scope).orderBy('payments.number', 'desc');
  const [rows, requests, withdrawals, pending, recent, heldMoney] = await Promise.all([
    selectAccounts(db, scope)
      .where('accounts.cancelledAt', 'is', null)
      .orderBy('accounts.number', 'desc')
      .execute(),
    listWaitingRequests(db, scope, now.toISOString()),
    listWaitingWithdrawals(db, caller.id),
    payments
      .where('payments.status', '=', 'pending')
      // A prompt that nobody answered drops off Home. Money that is being checked stays.
      .where((row) => row('payments.createdAt', '>', dayAgo).or('payments.gatewayRef', 'is not', null))
      .execute(),
    payments.where('payments.status', '<>', 'pending').limit(RECENT_PAYMENTS).execute(),
    totalHeldMoney(db, scope),
  ]);
  const accounts = await summarizeAccounts(db, scope, rows, todayOf(context, caller));
  return {
    accounts: accounts.filter(({ status }) => status !== 'closed').sort(byUrgency),
    requests: requests.filter((request) => !pending.some((payment) => isAnswering(payment, request, now))),
    withdrawals,
    membership: await findMembership(db, { ...caller, today: todayOf(context, caller) }, caller.id),
    paymentsInProgress: pending.map((row) => presentPayment(caller, row)),
    recentPayments: recent.map((row) => presentPayment(caller, row)),
    ...heldMoney,
    paidAccounts: accounts.filter(({ status }) => status === 'closed'),
  };
}
