import { accountNoOf, formatMoney, provisionalCodeOf, receiptNoOf } from '@lending/core';
import type { Author } from '../../../caller';
import type { Row } from '../../../db/tables';

type Account = Pick<Row<'accounts'>, 'number' | 'balance'>;

export function receiptText({ organization }: Author, account: Account, payment: Row<'payments'>): string {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const provisional = payment.recordedOffline ? ` (${provisionalCodeOf(payment.id)})` : '';
  const parts = [
    payment.amount > 0 && money(payment.amount),
    payment.feesIncluded > 0 && `${money(payment.feesIncluded)} in check fees`,
  ];
  const held = payment.held > 0 ? ` We are holding ${money(payment.held)} for you.` : '';
  return (
    `Receipt ${receiptNoOf(payment.number)}${provisional}. Received ${parts.filter(Boolean).join(' plus ')} ` +
    `for account ${accountNoOf(account.number)}. Balance ${money(payment.balanceAfter ?? account.balance)}.${held}`
  );
}

/** Names everything that the reversal leaves owing. */
export function reversalText(
  { organization }: Author,
  accounts: Account[],
  payment: Row<'payments'>,
  { fees, refunded }: { fees: number; refunded: number },
): string {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  return [
    `Payment ${receiptNoOf(payment.number)} of ${money(payment.amount + payment.feesIncluded)} was reversed.`,
    ...accounts.map(
      ({ number, balance }) => `The balance of account ${accountNoOf(number)} is ${money(balance)}.`,
    ),
    fees > 0 && `${money(fees)} in check fees is owed again.`,
    refunded > 0 && `You also owe the ${money(refunded)} that we refunded from it.`,
  ]
    .filter(Boolean)
    .join(' ');
}
