import { credit, debit } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { postEntry } from './post';

type Payout = Pick<Row<'payouts'>, 'id' | 'clientId' | 'channel' | 'gross'>;

/** What the books say went out by this payout and has not come back. */
async function paidOutBy({ tx }: Change, { id }: Payout): Promise<number> {
  const { amount } = await tx
    .selectFrom('journal')
    .select(({ fn, val }) => fn.coalesce(fn.sum<number>('amount'), val(0)).as('amount'))
    .where('sourceId', '=', id)
    .executeTakeFirstOrThrow();
  return amount;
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
  await postEntry(change, {
    kind: amount > 0 ? 'stray_payout' : 'stray_payout_returned',
    branchId,
    amount,
    clientId: payout.clientId,
    sourceId: payout.id,
    postings: [debit('owed_by_clients', amount), credit(payout.channel, amount)],
  });
}
