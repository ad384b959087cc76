import {
  accountNoOf,
  costOf,
  formatDay,
  formatMoney,
  formatPhone,
  type Message,
  principalOf,
  receiptNoOf,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import type { LockedAccount } from '../../books/loans/balance';
import type { StartedAccount } from '../../books/loans/opening';
import { loanTermsOf } from '../../books/loans/terms';
import type { Payee } from '../../books/payments/payee';
import { queueSms } from '../../base/sms/outbox';
import type { SmsWords } from '../../base/sms/wordings';

type Payout = Row<'payouts'>;

const money = ({ organization }: Change, amount: number): string =>
  formatMoney(amount, organization.currency);

export function textClient(change: Change, { phone, clientId }: Payee, text: SmsWords): Promise<void> {
  return queueSms(change, { kind: 'receipt', phone, clientId, text });
}

function termsText(change: Change, account: StartedAccount): Message {
  const { amountDue, dueDate } = account.firstInstalment;
  const { totalCost, yearlyRatePct } = costOf(loanTermsOf(account), account.disbursedOn ?? change.today);
  const values = {
    account: accountNoOf(account.number),
    total: money(change, account.totalDue),
    amount: money(change, amountDue),
    date: formatDay(dueDate),
    cost: money(change, totalCost),
    rate: `${yearlyRatePct}%`,
  };
  return { kind: 'loan_terms', values };
}

function dayText({ today }: Change, { disbursedOn }: StartedAccount): string {
  return disbursedOn && disbursedOn !== today ? ` on ${formatDay(disbursedOn)}` : '';
}

export function placeOf({ channel, walletPhone, bankName, bankAccountNumber }: Payout): string {
  if (channel === 'mobile_money') return walletPhone ? formatPhone(walletPhone) : 'you by mobile money';
  return bankAccountNumber
    ? `your ${bankName} account ending ${bankAccountNumber.slice(-4)}`
    : 'you by bank transfer';
}

function deductionsText(change: Change, payout: Payout): string {
  const deductions = [
    payout.fee > 0 && `a fee of ${money(change, payout.fee)}`,
    payout.refinanced > 0 && `${money(change, payout.refinanced)} to settle your earlier loan`,
    payout.charge > 0 && `a charge of ${money(change, payout.charge)}`,
  ].filter(Boolean);
  return deductions.length > 0
    ? ` (${money(change, principalOf(payout))} less ${deductions.join(' and ')})`
    : '';
}

export function sentText(change: Change, account: StartedAccount, payout: Payout): SmsWords {
  const amount = money(change, payout.net) + deductionsText(change, payout);
  const paid =
    payout.channel === 'cash' ? `We paid you ${amount} in cash` : `We sent ${amount} to ${placeOf(payout)}`;
  return [`${paid}${dayText(change, account)}.`, termsText(change, account)];
}

export function handedOverText(
  change: Change,
  account: StartedAccount,
  deposit: Row<'payments'> | null,
): SmsWords {
  const price = money(change, account.principal + account.deposit);
  const receipt = deposit
    ? ` Receipt ${receiptNoOf(deposit.number)}: deposit of ${money(change, deposit.amount)} received.`
    : '';
  return [
    `Your goods, worth ${price}, were handed over${dayText(change, account)}.${receipt}`,
    termsText(change, account),
  ];
}

export function offerText(change: Change, payout: Payout): string {
  return `Your loan of ${money(change, principalOf(payout))} is ready. Open the app to see what you will receive, and confirm it.`;
}

export function offerWithdrawnText(change: Change, payout: Payout): string {
  return `Your loan of ${money(change, principalOf(payout))} must be approved again, so you cannot confirm it for now. We will contact you.`;
}

export function arrivedLateText(change: Change, { net }: Payout): string {
  return `An earlier transfer of ${money(change, net)} that had failed has now reached you. It is not part of a loan. Please keep it aside and contact us.`;
}

export function notSentText(change: Change, payout: Payout): string {
  return `We could not send your loan of ${money(change, principalOf(payout))}. You owe nothing on it. Please contact us.`;
}

export function takenBackText(change: Change, { net }: Payout): string {
  return `The provider reversed the ${money(change, net)} that we sent you. Please contact us.`;
}

export function cancelledText(change: Change, account: LockedAccount): string {
  return `Your loan of ${money(change, account.principal)} was cancelled before it was paid out. You owe nothing on it.`;
}
