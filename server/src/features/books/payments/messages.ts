import {
  accountNoOf,
  formatMoney,
  type Message,
  type Pot,
  potNameOf,
  potsIn,
  provisionalCodeOf,
  receiptNoOf,
  totalOfPots,
} from '@lending/core';
import type { Author } from '../../../caller';
import type { Row } from '../../../db/tables';
import type { SmsWords } from '../../base/sms/wordings';

type Account = Pick<Row<'accounts'>, 'number' | 'balance' | 'closedAs' | 'recoverable'>;
/** As they are afterwards. Null where the payment has no part for them. */
type Pots = Record<Pot, { balance: number }> | null;

function wordsOf(parts: (string | Message | false | 0 | null | undefined)[]): SmsWords {
  return parts.flatMap((part) => part || []);
}

export function receiptText(
  { organization }: Author,
  paid: { account: Account; rebate: number } | null,
  payment: Row<'payments'>,
  pots: Pots,
): SmsWords {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const account = paid?.account;
  const provisional = payment.recordedOffline ? ` (${provisionalCodeOf(payment.id)})` : '';
  const repayment = payment.amount - totalOfPots(payment);
  const receipt = `${receiptNoOf(payment.number)}${provisional}`;
  const ifAny = (amount: number): string => (amount > 0 ? money(amount) : '');

  function forLoan({ number, closedAs, balance, recoverable }: Account): string | Message {
    const values = {
      receipt,
      amount: money(repayment),
      fees: ifAny(payment.feesIncluded),
      account: accountNoOf(number),
      balance: money(balance),
      held: ifAny(payment.held),
    };
    if (closedAs !== 'written_off') return { kind: 'receipt', values };
    return (
      `Receipt ${receipt}. Received ${values.amount}${values.fees && ` plus ${values.fees} in check fees`} ` +
      `for account ${values.account}. ${money(recoverable)} of what was written off is still unpaid.` +
      (values.held && ` We are holding ${values.held} for you.`)
    );
  }

  const onlyPots = totalOfPots(payment) > 0 && repayment + payment.feesIncluded === 0;
  const loanPart = account && !onlyPots && forLoan(account);
  return wordsOf([
    loanPart,
    paid?.rebate && `The loan is paid off early, which saved you ${money(paid.rebate)} in interest.`,
    ...potsIn(payment).map(
      (pot, index): Message | null =>
        pots && {
          kind: 'pot_receipt',
          values: {
            receipt: loanPart || index > 0 ? '' : receipt,
            amount: money(payment[pot]),
            pot: potNameOf(organization, pot),
            balance: money(pots[pot].balance),
          },
        },
    ),
    !loanPart && payment.held > 0 && `We are holding ${money(payment.held)} for you.`,
  ]);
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
): SmsWords {
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const [receipt, amount] = [receiptNoOf(payment.number), money(payment.amount + payment.feesIncluded)];
  const first = accounts[0]?.closedAs === 'written_off' ? undefined : accounts[0];
  return wordsOf([
    first
      ? {
          kind: 'reversal',
          values: { receipt, amount, account: accountNoOf(first.number), balance: money(first.balance) },
        }
      : `Payment ${receipt} of ${amount} was reversed.`,
    ...accounts
      .slice(first ? 1 : 0)
      .map(({ number, balance, closedAs, recoverable }) =>
        closedAs === 'written_off'
          ? `${money(recoverable)} of written-off account ${accountNoOf(number)} is unpaid.`
          : `The balance of account ${accountNoOf(number)} is ${money(balance)}.`,
      ),
    ...potsIn(payment).map((pot) => pots && `${potNameOf(organization, pot)}: ${money(pots[pot].balance)}.`),
    short > 0 && `${money(short)} of it was no longer free, so you owe that.`,
    owed > 0 && `You owe ${money(owed)} from this payment, apart from the loan.`,
    fees > 0 && `${money(fees)} in check fees is owed again.`,
    refunded > 0 && `You also owe the ${money(refunded)} that we refunded from it.`,
  ]);
}
