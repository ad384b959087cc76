import { accountNoOf, formatDay, formatMoney, formatPhone } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import type { LockedAccount } from '../../books/loans/balance';
import type { StartedAccount } from '../../books/loans/opening';
import { queueSms } from '../../base/sms/outbox';

type Payout = Row<'payouts'>;

const money = ({ organization }: Change, amount: number): string =>
  formatMoney(amount, organization.currency);

export function textClient(change: Change, { phone, clientId }: LockedAccount, text: string): Promise<void> {
  return queueSms(change, { kind: 'receipt', phone, clientId, text });
}

function termsText(change: Change, account: StartedAccount): string {
  const { amountDue, dueDate } = account.firstInstalment;
  return (
    `Account ${accountNoOf(account.number)}: you repay ${money(change, account.totalDue)}, ` +
    `starting with ${money(change, amountDue)} on ${formatDay(dueDate)}.`
  );
}

function placeOf({ channel, walletPhone, bankName, bankAccountNumber }: Payout): string {
  if (channel === 'mobile_money') return walletPhone ? formatPhone(walletPhone) : 'you by mobile money';
  return bankAccountNumber
    ? `your ${bankName} account ending ${bankAccountNumber.slice(-4)}`
    : 'you by bank transfer';
}

export function sentText(change: Change, account: StartedAccount, payout: Payout): string {
  const charge =
    payout.charge > 0
      ? ` (${money(change, payout.gross)} less a charge of ${money(change, payout.charge)})`
      : '';
  return `We sent ${money(change, payout.net)}${charge} to ${placeOf(payout)}. ${termsText(change, account)}`;
}

export function handedOverText(change: Change, account: StartedAccount): string {
  return `Your goods, worth ${money(change, account.principal)}, were handed over. ${termsText(change, account)}`;
}

export function offerText(change: Change, { gross }: Payout): string {
  return `Your loan of ${money(change, gross)} is ready. Open the app to see what you will receive, and confirm it.`;
}

export function offerWithdrawnText(change: Change, { gross }: Payout): string {
  return `Your loan of ${money(change, gross)} must be approved again, so you cannot confirm it for now. We will contact you.`;
}

export function arrivedLateText(change: Change, { net }: Payout): string {
  return `An earlier transfer of ${money(change, net)} that had failed has now reached you. It is not part of a loan. Please keep it aside and contact us.`;
}

export function notSentText(change: Change, { gross }: Payout): string {
  return `We could not send your loan of ${money(change, gross)}. You owe nothing on it. Please contact us.`;
}

export function takenBackText(change: Change, { net }: Payout): string {
  return `The provider reversed the ${money(change, net)} that we sent you. Please contact us.`;
}

export function cancelledText(change: Change, account: LockedAccount): string {
  return `Your loan of ${money(change, account.principal)} was cancelled before it was paid out. You owe nothing on it.`;
}
