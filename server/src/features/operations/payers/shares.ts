import assert from 'node:assert';
import { type OwedLoan, spreadOldestFirst, sum } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { extend } from '../../../extend';
import { newId } from '../../../ids';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { readInstalments } from '../../books/loans/instalments';
import type { Payee } from '../../books/payments/payee';
import { allowedDay, receivePayment } from '../../books/payments/receive';
import { lockMember } from '../../books/savings/members';
import type { HeldAccount } from './holdings';

/** Where one sum from one client goes. */
export interface Spread {
  clientId: string;
  /** Oldest first. Without `toDeposits` there is at least one. */
  accounts: readonly HeldAccount[];
  /** What the loans leave goes to the member's deposits, and is otherwise held. */
  toDeposits: boolean;
  /** The most that a loan takes, where that is less than its balance. */
  most?: (loan: OwedLoan) => number;
}

/** One payment, with its own receipt. `deposits` is a part of `amount`. */
export interface Share {
  payee: Payee;
  amount: number;
  deposits: number;
}

/** Open accounts, and one more for what they leave: a written-off one, or else the newest. */
function worthLocking(accounts: readonly HeldAccount[]): HeldAccount[] {
  const last = accounts.findLast(({ closedAs }) => closedAs === 'written_off') ?? accounts.at(-1);
  return accounts.filter((account) => account.status !== 'closed' || account === last);
}

/** Locks the client, and divides the amount with their oldest arrears first. */
export async function lockShares(change: Change, spread: Spread, amount: number): Promise<Share[]> {
  const { tx, today } = change;
  const scope = wholeOrganization(change.organization.id);
  const accounts: LockedAccount[] = [];
  for (const { id } of worthLocking(spread.accounts)) accounts.push(await lockAccount(tx, scope, id));
  const [only, second] = accounts;
  if (only && !second && !spread.toDeposits) return [{ payee: only, amount, deposits: 0 }];

  const loans = [];
  for (const { number, balance, penaltiesDue } of accounts) {
    const loan = { penaltiesDue, instalments: balance > 0 ? await readInstalments(tx, number) : [] };
    loans.push({ ...loan, most: Math.min(balance, spread.most?.(loan) ?? balance) });
  }
  const parts = spreadOldestFirst(loans, amount, today);
  const shares: Share[] = accounts
    .map((payee, index) => ({ payee, amount: parts[index] ?? 0, deposits: 0 }))
    .filter((share) => share.amount > 0);
  const rest = amount - sum(parts);
  if (rest === 0) return shares;

  const deposits = spread.toDeposits ? rest : 0;
  const writtenOff = spread.toDeposits
    ? undefined
    : accounts.find(({ closedAs }) => closedAs === 'written_off');
  const last = shares.at(-1);
  if (last && !writtenOff) return [...shares.slice(0, -1), { ...last, amount: last.amount + rest, deposits }];
  const payee = spread.toDeposits
    ? await lockMember(tx, scope, spread.clientId)
    : (writtenOff ?? accounts.at(-1));
  assert(payee, 'the money has somewhere to go');
  return [...shares, { payee, amount: rest, deposits }];
}

type Arrived = Pick<Row<'payments'>, 'id' | 'channel' | 'reference' | 'referenceKey' | 'paidOn'> &
  Pick<Row<'payments'>, 'source' | 'recordedBy'> &
  Partial<Pick<Row<'payments'>, 'batchId' | 'lineId'>>;

/** The first payment takes the id. */
export async function payShares(change: Change, shares: readonly Share[], money: Arrived): Promise<void> {
  for (const [index, { payee, amount, deposits }] of shares.entries()) {
    await receivePayment(
      change,
      payee,
      extend(money, {
        id: index === 0 ? money.id : newId(),
        paidOn: allowedDay(money.paidOn, payee, change.today),
        amount,
        deposits,
        charge: 0,
        feesIncluded: 0,
        recordedOffline: false,
      }),
    );
  }
}
