import { dueThrough, type OwedLoan, type PaymentChannel } from '@lending/core';
import type { Change } from '../../../change';
import { keepUnmatched } from '../../books/unmatched/records';
import type { Directory } from '../payers/directory';
import { takesMoneyOf } from '../payers/holdings';
import { lockShares, payShares } from '../payers/shares';
import { lockReferences } from '../payments/arrivals';
import { decideLines, type Decision } from './decide';
import { noteDifference } from './differences';
import type { Line } from './read';

const MOST_CANDIDATES = 10;

async function pay(
  change: Change,
  channel: PaymentChannel,
  { id, line, payer, holdings }: Extract<Decision, { kind: 'matched' }>,
): Promise<void> {
  const { reference, referenceKey, paidOn, amount } = line;
  const { clientId, accountId } = payer;
  const accounts = holdings.accounts
    .filter(takesMoneyOf(paidOn))
    .filter((account) => account.id === (accountId ?? account.id));
  const toDeposits = !accountId && holdings.memberNo !== null;
  // Due by today and not by the line's day, so that the order of statements makes no difference.
  const due = (loan: OwedLoan): number => dueThrough(loan, change.today);
  const most = toDeposits && payer.by === 'member number' ? due : undefined;
  const shares = await lockShares(change, { clientId, accounts, toDeposits, most }, amount);
  const money = { id, channel, reference, referenceKey, paidOn };
  await payShares(change, shares, { source: 'statement', recordedBy: change.actor.id, ...money });
}

export const differs = ({ line, recorded }: Extract<Decision, { kind: 'repeated' }>): boolean =>
  !recorded.amounts.includes(line.amount);

/** Posts some lines together. Whatever cuts a statement short, each line is either in or untouched. */
export async function postLines(
  change: Change,
  directory: Directory,
  channel: PaymentChannel,
  lines: readonly Line[],
): Promise<Decision[]> {
  await lockReferences(
    change,
    lines.map(({ referenceKey }) => referenceKey),
  );
  const decisions = await decideLines(change.tx, directory, channel, lines);
  for (const decision of decisions) {
    if (decision.kind === 'matched') await pay(change, channel, decision);
    else if (decision.kind === 'unmatched') {
      const { id, why } = decision;
      const { row: _, ...line } = decision.line;
      const candidateIds = JSON.stringify(decision.candidateIds.slice(0, MOST_CANDIDATES));
      await keepUnmatched(change, { ...line, id, channel, why, candidateIds });
    } else if (differs(decision)) await noteDifference(change, channel, decision.line, decision.recorded);
  }
  return decisions;
}
