import {
  accountNoOf,
  formatMoney,
  type Pot,
  potNameOf,
  potsIn,
  provisionalCodeOf,
  receiptNoOf,
  totalOfPots,
} from '@lending/core';
import type { Author } from '../../../caller';
import type { Row } from '../../../db/tables';

type Account = Pick<Row<'accounts'>, 'number' | 'balance'>;
/** As they are afterwards. Null where the payment has no part for them. */
type Pots = Record<Pot, { balance: number }> | null;

export function receiptText(
  { organization }: Author,
  account: Account | null,
  payment: Row<'payments'>,
  pots: Pots,
): string {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const provisional = payment.recordedOffline ? ` (${provisionalCodeOf(payment.id)})` : '';
  const repayment = payment.amount - totalOfPots(payment);
  const parts = [
    repayment > 0 && money(repayment),
    payment.feesIncluded > 0 && `${money(payment.feesIncluded)} in check fees`,
  ].filter(Boolean);
  return [
    `Receipt ${receiptNoOf(payment.number)}${provisional}.`,
    account &&
      parts.length > 0 &&
      `Received ${parts.join(' plus ')} for account ${accountNoOf(account.number)}. ` +
        `Balance ${money(payment.balanceAfter ?? account.balance)}.`,
    ...potsIn(payment).map(
      (pot) =>
        pots &&
        `Received ${money(payment[pot])} for ${potNameOf(organization, pot)}, now ${money(pots[pot].balance)}.`,
    ),
    payment.held > 0 && `We are holding ${money(payment.held)} for you.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Names everything that the reversal leaves owing. */
export function reversalText(
  { organization }: Author,
  accounts: Account[],
  payment: Row<'payments'>,
  { fees, refunded, pots, short }: { fees: number; refunded: number; pots: Pots; short: number },
): string {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  return [
    `Payment ${receiptNoOf(payment.number)} of ${money(payment.amount + payment.feesIncluded)} was reversed.`,
    ...accounts.map(
      ({ number, balance }) => `The balance of account ${accountNoOf(number)} is ${money(balance)}.`,
    ),
    ...potsIn(payment).map((pot) => pots && `${potNameOf(organization, pot)}: ${money(pots[pot].balance)}.`),
    short > 0 && `${money(short)} of it was no longer free, so you owe that.`,
    fees > 0 && `${money(fees)} in check fees is owed again.`,
    refunded > 0 && `You also owe the ${money(refunded)} that we refunded from it.`,
  ]
    .filter(Boolean)
    .join(' ');
}
