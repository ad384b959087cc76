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

type Account = Pick<Row<'accounts'>, 'number' | 'balance' | 'closedAs' | 'recoverable'>;
/** As they are afterwards. Null where the payment has no part for them. */
type Pots = Record<Pot, { balance: number }> | null;

export function receiptText(
  { organization }: Author,
  paid: { account: Account; rebate: number } | null,
  payment: Row<'payments'>,
  pots: Pots,
): string {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const account = paid?.account;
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
        (account.closedAs === 'written_off'
          ? `${money(account.recoverable)} of what was written off is still unpaid.`
          : `Balance ${money(account.balance)}.`),
    paid?.rebate && `The loan is paid off early, which saved you ${money(paid.rebate)} in interest.`,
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
  {
    fees,
    refunded,
    pots,
    short,
    owed,
  }: Record<'fees' | 'refunded' | 'short' | 'owed', number> & { pots: Pots },
): string {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  return [
    `Payment ${receiptNoOf(payment.number)} of ${money(payment.amount + payment.feesIncluded)} was reversed.`,
    ...accounts.map(({ number, balance, closedAs, recoverable }) =>
      closedAs === 'written_off'
        ? `${money(recoverable)} of written-off account ${accountNoOf(number)} is unpaid.`
        : `The balance of account ${accountNoOf(number)} is ${money(balance)}.`,
    ),
    ...potsIn(payment).map((pot) => pots && `${potNameOf(organization, pot)}: ${money(pots[pot].balance)}.`),
    short > 0 && `${money(short)} of it was no longer free, so you owe that.`,
    owed > 0 && `You owe ${money(owed)} from this payment, apart from the loan.`,
    fees > 0 && `${money(fees)} in check fees is owed again.`,
    refunded > 0 && `You also owe the ${money(refunded)} that we refunded from it.`,
  ]
    .filter(Boolean)
    .join(' ');
}
