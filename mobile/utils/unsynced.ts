import {
  type Account,
  type AccountSummary,
  type CopiedAccount,
  type Day,
  identifyInstalments,
  rebuildInstalments,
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

export interface ShownAccount extends Account {
  queued: QueuedCash[];
  /** The balance before the waiting cash. */
  storedBalance: number;
  /** Built from the compact copy, which lacks payments and history. */
  partial: boolean;
}

function atBalance<T extends AccountSummary>(
  account: T,
  balance: number,
  today: Day,
): T & Pick<Account, 'instalments'> {
  const instalments = identifyInstalments(account.id, rebuildInstalments({ ...account, balance }));
  return { ...account, balance, instalments, ...standingOf(instalments, today) };
}

const sentTo = ({ id }: AccountSummary, { sent }: PhonePayments): SentPayment[] =>
  sent.filter(({ payment }) => payment.accountId === id);
/** A confirmed payment is still in the queue if the app closed before it was removed. */
const queuedFor = ({ id }: AccountSummary, { queued, sent }: PhonePayments): QueuedCash[] =>
  queued.filter((item) => item.accountId === id && !sent.some(({ payment }) => payment.id === item.id));

/** Taking the lowest balance, and not subtracting, gives the same figure whether or not a payment is already in it. */
function afterSent(balance: number, sent: SentPayment[]): number {
  return Math.min(
    balance,
    ...sent.map(({ payment }) => (payment.reversedAt ? balance : (payment.balanceAfter ?? balance))),
  );
}

function afterWaiting(balance: number, queued: QueuedCash[]): number {
  return Math.max(0, balance - sum(queued.filter(isWaiting).map(({ amount }) => amount)));
}

/**
 * A row of a list. The copy never holds a payment that is still waiting. A row from the server may,
 * where a reply was lost, so there the balance worked out when the cash was taken is used.
 */
export function listedAccount(
  account: AccountSummary,
  { from, fetchedAt }: { from: 'copy' | 'server'; fetchedAt: number },
  phone: PhonePayments,
): ListedAccount {
  const queued = queuedFor(account, phone);
  const stored = afterSent(
    account.balance,
    sentTo(account, phone).filter(({ sentAt }) => sentAt >= fetchedAt),
  );
  const balance =
    from === 'copy'
      ? afterWaiting(stored, queued)
      : Math.min(stored, ...queued.filter(isWaiting).map(({ balanceAfter }) => balanceAfter));
  if (balance === account.balance && queued.length === 0) return account;
  return { ...atBalance(account, balance, phone.today), queued };
}

const summaries = new WeakMap<CopiedAccount, { today: Day; summary: AccountSummary }>();

function summaryOf(account: CopiedAccount, today: Day): AccountSummary {
  const known = summaries.get(account);
  if (known?.today === today) return known.summary;
  const summary = summarizeCopied(account, today);
  summaries.set(account, { today, summary });
  return summary;
}

/** Makes the rows of a list from a copy fetched at `fetchedAt`. */
export function listedFromCopy(
  fetchedAt: number,
  phone: PhonePayments,
): (account: CopiedAccount) => ListedAccount {
  return (account) => listedAccount(summaryOf(account, phone.today), { from: 'copy', fetchedAt }, phone);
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
  const storedBalance = afterSent(account.balance, sent);
  return {
    // Worked out afresh, because a saved record may be from an earlier day.
    ...atBalance(account, afterWaiting(storedBalance, queued), phone.today),
    payments: [...sent.map(({ payment }) => payment), ...account.payments],
    queued,
    storedBalance,
    partial: false,
  };
}

/** The copy's figures, with what an older full record adds to them. */
export function shownFromCopy(
  copied: AccountSummary,
  { fetchedAt, older }: { fetchedAt: number; older: Account | undefined },
  phone: PhonePayments,
): ShownAccount {
  const sent = sentTo(copied, phone);
  const queued = queuedFor(copied, phone);
  const storedBalance = afterSent(
    copied.balance,
    sent.filter(({ sentAt }) => sentAt >= fetchedAt),
  );
  return {
    ...atBalance(copied, afterWaiting(storedBalance, queued), phone.today),
    clientId: older?.clientId ?? '',
    applicationId: older?.applicationId ?? '',
    itemDescription: older?.itemDescription ?? null,
    payments: older ? shownFromServer(older, phone).payments : sent.map(({ payment }) => payment),
    refusedCash: older?.refusedCash,
    unpaidFees: older?.unpaidFees ?? [],
    history: older?.history ?? [],
    queued,
    storedBalance,
    partial: true,
  };
}
