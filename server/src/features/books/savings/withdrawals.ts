import { type Book, credit, debit, type Posting, type PotAmounts, POTS, potsIn, sum } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { postEntry } from '../journal/post';
import type { LockedMember } from './members';
import { payIn, readPots, takeOut } from './pots';

// Each brings the books into line with where a withdrawal's money is, whatever was posted for it before.

type Withdrawal = Pick<Row<'payouts'>, 'id' | 'channel' | 'gross'> & PotAmounts;

/** Debits less credits in each book, over the withdrawal's entries. */
async function postedFor({ tx }: Change, { id }: Withdrawal): Promise<(book: Book) => number> {
  const postings = await tx
    .selectFrom('journal')
    .innerJoin('postings', 'postings.entryNumber', 'journal.number')
    .select(['book', 'postings.amount'])
    .where('sourceId', '=', id)
    .execute();
  return (book) => sum(postings.filter((posting) => posting.book === book).map(({ amount }) => amount));
}

/**
 * The money is with the member. It comes from what was set aside, or where that had been freed, from whatever the
 * pots can still give. Returns the rest, which the member owes.
 */
export async function postWithdrawal(
  change: Change,
  { clientId, branchId }: LockedMember,
  withdrawal: Withdrawal,
  part: 'setAside' | 'forced',
): Promise<number> {
  const posted = await postedFor(change, withdrawal);
  const pots = await readPots(change.tx, clientId);
  const amount = withdrawal.gross + posted(withdrawal.channel);
  const postings = [credit(withdrawal.channel, amount)];
  for (const pot of potsIn(withdrawal)) {
    const { balance, setAside, locked } = pots[pot];
    const room = part === 'setAside' ? setAside : balance - setAside - locked;
    postings.push(
      await takeOut(change, { clientId, pot }, Math.min(withdrawal[pot] - posted(pot), room), part),
    );
  }
  const owed = 0 - sum(postings.map((posting) => posting.amount));
  if (amount > 0 || owed < 0) {
    postings.push(debit('owed_by_clients', owed));
    await postEntry(change, {
      kind: 'pot_withdrawal',
      clientId,
      branchId,
      sourceId: withdrawal.id,
      amount,
      postings,
    });
  }
  return posted('owed_by_clients') + owed;
}

/** The provider took it back, so the pots have it again. */
export async function returnWithdrawal(
  change: Change,
  { clientId, branchId }: LockedMember,
  withdrawal: Withdrawal,
): Promise<void> {
  const posted = await postedFor(change, withdrawal);
  const amount = posted(withdrawal.channel);
  const postings: Posting[] = [
    credit(withdrawal.channel, amount),
    credit('owed_by_clients', posted('owed_by_clients')),
  ];
  for (const pot of POTS) postings.push(await payIn(change, { clientId, pot }, posted(pot)));
  await postEntry(change, {
    kind: 'pot_withdrawal_returned',
    clientId,
    branchId,
    sourceId: withdrawal.id,
    amount,
    postings,
  });
}
