import { DAY_MS } from '@lending/core';
import { z } from 'zod';
import { shiftedBy } from '../../clock';
import type { Reversal, ReversalSweep } from '../gateway';
import { bodyOf, type Reply } from '../http';
import { describeTrouble, type Connection } from './client';
import { errorSchema, minorUnits, transactionSchema, type GsmaTransaction } from './messages';

const PAGE_SIZE = 100;
/** Providers filter on the day a reversal was begun, and it may complete days later. */
const REVERSAL_LOOKBACK_MS = 3 * DAY_MS;
const pageSchema = z.array(transactionSchema);

interface Filter {
  transactionType: string;
  fromDateTime: string;
  toDateTime?: string;
}

/** Every transaction of the lender's account that fits the filter, newest first, or the reply that stopped us. */
export async function listTransactions(
  connection: Connection,
  filter: Filter,
): Promise<{ transactions: GsmaTransaction[] } | { trouble: Reply }> {
  const { key, value } = connection.settings.lenderAccount;
  const path = `/accounts/${encodeURIComponent(key)}/${encodeURIComponent(value)}/transactions`;
  const found = new Map<string, GsmaTransaction>();
  for (let offset = 0; ;) {
    const query = new URLSearchParams({ ...filter, limit: String(PAGE_SIZE), offset: String(offset) });
    const reply = await connection.get(`${path}?${query}`);
    if (offset > 0 && bodyOf(reply, errorSchema)?.code === 'invalidoffset') break;
    const page = reply.status === 200 ? bodyOf(reply, pageSchema) : undefined;
    if (!page) return { trouble: reply };
    const knownBefore = found.size;
    for (const transaction of page) found.set(transaction.transactionReference, transaction);
    // A short page is not the end, because a provider may cap the page size.
    offset += page.length;
    const available = Number(reply.headers['x-records-available-count'] ?? Infinity);
    if (found.size === knownBefore || offset >= available) break;
  }
  return { transactions: [...found.values()] };
}

function asReversal({ settings, currency }: Connection, transaction: GsmaTransaction): Reversal[] {
  const { transactionReference: reference, originalTransactionReference: originalReference } = transaction;
  if (!originalReference || !settings.statusWords.completed.includes(transaction.transactionStatus))
    return [];
  const amount = transaction.currency === currency ? minorUnits(transaction.amount, currency) : null;
  return [{ reference, originalReference, amount }];
}

export async function sweepReversals(
  connection: Connection,
  since: Date,
  until: Date,
): Promise<ReversalSweep> {
  const listing = await listTransactions(connection, {
    transactionType: 'reversal',
    fromDateTime: shiftedBy(since, -REVERSAL_LOOKBACK_MS),
    toDateTime: until.toISOString(),
  });
  if ('trouble' in listing) return { outcome: 'unavailable', reason: describeTrouble(listing.trouble) };
  const reversals = listing.transactions
    .filter(({ type }) => type === 'reversal')
    .flatMap((transaction) => asReversal(connection, transaction));
  return { outcome: 'swept', reversals: reversals.reverse() };
}
