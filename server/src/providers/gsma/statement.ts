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
const pageSchema = z.array(z.unknown());
/** GSMA calls a refund an adjustment. */
const UNDOING_TYPES = ['reversal', 'adjustment'];

interface Filter {
  transactionType: string;
  fromDateTime: string;
  toDateTime?: string;
}

/** Every readable transaction of the lender's account that fits the filter, newest first, or the reply that stopped us. */
export async function listTransactions(
  connection: Connection,
  filter: Filter,
): Promise<{ transactions: GsmaTransaction[] } | { trouble: Reply }> {
  const { key, value } = connection.settings.lenderAccount;
  const path = `/accounts/${encodeURIComponent(key)}/${encodeURIComponent(value)}/transactions`;
  const found = new Map<string, GsmaTransaction | undefined>();
  for (let offset = 0; ;) {
    const query = new URLSearchParams({ ...filter, limit: String(PAGE_SIZE), offset: String(offset) });
    const reply = await connection.get(`${path}?${query}`);
    if (offset > 0 && bodyOf(reply, errorSchema)?.code === 'invalidoffset') break;
    const page = reply.status === 200 ? bodyOf(reply, pageSchema) : undefined;
    if (!page) return { trouble: reply };
    const knownBefore = found.size;
    for (const row of page) {
      const { data } = transactionSchema.safeParse(row);
      found.set(data?.transactionReference ?? JSON.stringify(row), data);
    }
    // A short page is not the end, because a provider may cap the page size.
    offset += page.length;
    const available = Number(reply.headers['x-records-available-count'] ?? Infinity);
    if (found.size === knownBefore || offset >= available) break;
  }
  return { transactions: [...found.values()].filter((transaction) => transaction !== undefined) };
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
  const period = { fromDateTime: shiftedBy(since, -REVERSAL_LOOKBACK_MS), toDateTime: until.toISOString() };
  const reversals: Reversal[] = [];
  for (const transactionType of UNDOING_TYPES) {
    const listing = await listTransactions(connection, { transactionType, ...period });
    if ('transactions' in listing) {
      const ofType = listing.transactions.filter(({ type }) => type === transactionType).reverse();
      reversals.push(...ofType.flatMap((transaction) => asReversal(connection, transaction)));
      continue;
    }
    // A provider that makes no refunds may refuse to list them.
    const notOffered = transactionType === 'adjustment' && [400, 404, 501].includes(listing.trouble.status);
    if (!notOffered) return { outcome: 'unavailable', reason: describeTrouble(listing.trouble) };
  }
  return { outcome: 'swept', reversals };
}
