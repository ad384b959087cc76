import { formatMoney, potNameOf, potsIn, potWordsOf } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { readPots } from '../../books/savings/pots';
import { placeOf } from './messages';

type Payout = Row<'payouts'>;

const money = ({ organization }: Change, amount: number): string =>
  formatMoney(amount, organization.currency);

const whatOf = (change: Change, payout: Payout): string =>
  `${money(change, payout.gross)} from ${potWordsOf(change.organization, payout)}`;

async function balancesText(change: Change, payout: Payout): Promise<string> {
  const pots = await readPots(change.tx, payout.clientId);
  return potsIn(payout)
    .map((pot) => `${potNameOf(change.organization, pot)}: ${money(change, pots[pot].balance)}.`)
    .join(' ');
}

export function askedText(change: Change, payout: Payout): string {
  const where = payout.channel === 'cash' ? 'in cash' : `to ${placeOf(payout)}`;
  const leaving = payout.leaving ? ', to end your membership' : '';
  return `A withdrawal of ${whatOf(change, payout)} was asked for, ${where}${leaving}. If you did not ask, contact us now.`;
}

export function approvedText(change: Change, payout: Payout): string {
  return `Your withdrawal of ${whatOf(change, payout)} is approved. Open the app to see what you will receive, and confirm it.`;
}

export async function paidText(change: Change, payout: Payout, owed: number): Promise<string> {
  const charge = payout.charge > 0 ? `, less a charge of ${money(change, payout.charge)}` : '';
  const net = money(change, payout.net);
  return [
    payout.channel === 'cash' ? `We paid you ${net} in cash` : `We sent ${net} to ${placeOf(payout)}`,
    `(${whatOf(change, payout)}${charge}).`,
    await balancesText(change, payout),
    owed > 0 && `It had failed, then arrived, so you owe ${money(change, owed)}. Please contact us.`,
    payout.leaving && 'Your membership has ended.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function notPaidText(change: Change, payout: Payout): string {
  return `Your withdrawal of ${whatOf(change, payout)} was not paid, and the money is still yours.`;
}

export async function returnedText(change: Change, payout: Payout): Promise<string> {
  return `The provider reversed the ${money(change, payout.net)} that we sent you, so we put it back. ${await balancesText(change, payout)}`;
}
