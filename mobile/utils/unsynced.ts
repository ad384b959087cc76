import maxBy from 'lodash/maxBy';
import {
  type Account,
  type AccountSummary,
  type CopiedAccount,
  type Day,
  afterPaying,
  instalmentsOwed,
  type PaidInstalment,
  standingAfterPaying,
  standingOf,
  sum,
  summarizeCopied,
} from '@lending/core';
import { TIMEOUT_MS } from '@/services/http';
import type { QueuedCash } from '@/services/storedQueue';
import { isWaiting } from '@/store/offline/selectors';
import type { SentPayment } from '@/store/offline/slices';

/** What this phone knows about payments that an account's saved figures may not. */
export interface PhonePayments {
  queued: QueuedCash[];
  sent: SentPayment[];
  today: Day;
}

/** The balance and standing are those that the waiting cash will leave. Refused cash is listed but not counted. */
export type ListedAccount = AccountSummary & { queued?: QueuedCash[] };

export interface ShownAccount extends Omit<Account, 'instalments' | 'terms'> {
  terms?: Account['terms'];
  instalments: PaidInstalment[];
  queued: QueuedCash[];
  /** The balance before the waiting cash. */
  storedBalance: number;
  /** Built from the compact copy, which lacks payments, history and the instalments that are paid. */
  partial: boolean;
}

type Scheduled = AccountSummary & { instalments: PaidInstalment[] };

/** Takes the fall in its balance as paid today. */
function atBalance<T extends Scheduled>(account: T, balance: number, today: Day): T {
  const owed = afterPaying(account, Math.max(0, account.balance - balance), today);
  return { ...account, balance, ...owed, ...standingOf(owed.instalments, today, owed.penaltiesDue) };
}

const sentTo = ({ id }: AccountSummary, { sent }: PhonePayments): SentPayment[] =>
  sent.filter(({ payment }) => payment.accountId === id);
/** A confirmed payment is still in the queue if the app closed before it was removed. */
const queuedFor = ({ id }: AccountSummary, { queued, sent }: PhonePayments): QueuedCash[] =>
  queued.filter((item) => item.accountId === id && !sent.some(({ payment }) => payment.id === item.id));

/** The balance after the latest entry that the phone knows of. A balance can rise, so the lowest need not be the newest. */
function afterSent({ balance, lastEntry }: AccountSummary, sent: SentPayment[]): number {
  const newer = sent
    .map(({ payment }) => payment)
    .filter(({ entryNumber, reversedAt }) => !reversedAt && (entryNumber ?? 0) > lastEntry);
  return maxBy(newer, 'entryNumber')?.balanceAfter ?? balance;
}

function afterWaiting(balance: number, queued: QueuedCash[]): number {
  if (queued.some((item) => item.payOff && isWaiting(item))) return 0;
  return Math.max(0, balance - sum(queued.filter(isWaiting).map(({ amount }) => amount)));
}

const storedBalanceOf = (account: AccountSummary, phone: PhonePayments, fetchedAt: number): number =>
  afterSent(
    account,
    sentTo(account, phone).filter(({ sentAt }) => sentAt >= fetchedAt),
  );

/**
 * A row of the server's list. Where a reply was lost it may hold a payment that is still waiting,
 * so the balance worked out when the cash was taken is used.
 */
export function listedFromServer(
  account: AccountSummary,
  fetchedAt: number,
  phone: PhonePayments,
): ListedAccount {
  const queued = queuedFor(account, phone);
  const expected = queued.filter(isWaiting).map(({ balanceAfter }) => balanceAfter);
  const balance = Math.min(storedBalanceOf(account, phone, fetchedAt), ...expected);
  if (balance === account.balance && queued.length === 0) return account;
  return {
    ...account,
    ...standingAfterPaying(account, Math.max(0, account.balance - balance)),
    balance,
    queued,
  };
}

const summaries = new WeakMap<CopiedAccount, { today: Day; summary: AccountSummary }>();

function summaryOf(account: CopiedAccount, today: Day): AccountSummary {
  const known = summaries.get(account);
  if (known?.today === today) return known.summary;
  const summary = summarizeCopied(account, today);
  summaries.set(account, { today, summary });
  return summary;
}

const scheduledOf = (account: CopiedAccount, today: Day): Scheduled => ({
  ...summaryOf(account, today),
  instalments: instalmentsOwed(account),
});

/** Makes the rows of a list from a copy fetched at `fetchedAt`. The copy never holds a payment that is still waiting. */
export function listedFromCopy(
  fetchedAt: number,
  phone: PhonePayments,
): (account: CopiedAccount) => ListedAccount {
  return (account) => {
    const summary = summaryOf(account, phone.today);
    const queued = queuedFor(summary, phone);
    const balance = afterWaiting(storedBalanceOf(summary, phone, fetchedAt), queued);
    if (balance === summary.balance && queued.length === 0) return summary;
    return { ...atBalance(scheduledOf(account, phone.today), balance, phone.today), queued };
  };
}

/**
 * The server's full record lists its payments, so those that it lacks are added. One that was confirmed before
 * the record was asked for is not: the server has lost it, as after a restore, and it must be entered again.
 */
export function shownFromServer(account: Account, phone: PhonePayments, fetchedAt = 0): ShownAccount {
  const isNew = (id: string): boolean => !account.payments.some((payment) => payment.id === id);
  const sent = sentTo(account, phone).filter(
    ({ payment, sentAt }) => isNew(payment.id) && sentAt >= fetchedAt - TIMEOUT_MS,
  );
  const queued = queuedFor(account, phone).filter(({ id }) => isNew(id));
  const storedBalance = afterSent(account, sent);
  return {
    // Worked out afresh, because a saved record may be from an earlier day.
    ...atBalance(account, afterWaiting(storedBalance, queued), phone.today),
    payments: [...sent.map(({ payment }) => payment), ...account.payments],
    // Only the server can work it out again.
    payoff: sent.length + queued.length === 0 ? account.payoff : undefined,
    queued,
    storedBalance,
    partial: false,
  };
}

/** The copy's figures, with what an older full record adds to them. */
export function shownFromCopy(
  account: CopiedAccount,
  { fetchedAt, older }: { fetchedAt: number; older: Account | undefined },
  phone: PhonePayments,
): ShownAccount {
  const copied = scheduledOf(account, phone.today);
  const sent = sentTo(copied, phone);
  const queued = queuedFor(copied, phone);
  const storedBalance = storedBalanceOf(copied, phone, fetchedAt);
  return {
    ...atBalance(copied, afterWaiting(storedBalance, queued), phone.today),
    clientId: older?.clientId ?? '',
    applicationId: older?.applicationId ?? '',
    terms: older?.terms,
    serialNumber: older?.serialNumber ?? null,
    itemDescription: older?.itemDescription ?? null,
    payments: older ? shownFromServer(older, phone).payments : sent.map(({ payment }) => payment),
    unpaidFees: older?.unpaidFees ?? [],
    history: older?.history ?? [],
    queued,
    storedBalance,
    partial: true,
  };
}
