import { credit, debit } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { mirrorOf, postEntry } from './post';
import { readStandingEntries } from './queries';

type Payout = Pick<Row<'payouts'>, 'id' | 'applicationId' | 'clientId' | 'channel' | 'gross'>;

/** What the books say went out by this payout and has not come back. */
async function paidOutBy({ tx }: Change, { id, channel }: Payout): Promise<number> {
  const { amount } = await tx
    .selectFrom('journal')
    .innerJoin('postings', 'postings.entryNumber', 'journal.number')
    .select(({ fn, val }) => fn.coalesce(fn.sum<number>('postings.amount'), val(0)).as('amount'))
    .where('sourceId', '=', id)
    .where('book', '=', channel)
    .executeTakeFirstOrThrow();
  return -amount;
}

/**
 * Brings the books into line with where a payout's money is, when that changes no account: it arrived on top of
 * another, or came back while its loan stands. The difference is between the lender and the client.
 */
export async function postStrayPayout(
  change: Change,
  payout: Payout,
  branchId: string,
  money: 'with_client' | 'back',
): Promise<void> {
  const amount = (money === 'with_client' ? payout.gross : 0) - (await paidOutBy(change, payout));
  if (amount === 0) return;
  // Money that was given up for lost is not lost after all.
  const lost =
    amount < 0 && payout.applicationId
      ? await readStandingEntries(change.tx, { sourceId: payout.applicationId, kind: 'stray_payout_lost' })
      : [];
  for (const entry of lost)
    await postEntry(change, await mirrorOf(change, entry, { kind: entry.kind, happenedOn: change.today }));
  await postEntry(change, {
    kind: amount > 0 ? 'stray_payout' : 'stray_payout_returned',
    branchId,
    amount,
    clientId: payout.clientId,
    sourceId: payout.id,
    postings: [debit('owed_by_clients', amount), credit(payout.channel, amount)],
  });
}
