import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@lending/core';
import { shiftedBy } from '../../clock';
import type { Tracking, Transfer } from '../gateway';
import { bodyOf } from '../http';
import { type Connection, describeTrouble, saysAbsent } from './client';
import { errorSchema, requestStateSchema, transactionSchema } from './messages';
import { awaitRequest } from './quotes';
import { listTransactions } from './statement';
import { post, saysDuplicate } from './transfers';

/** Tries the two enquiries that come before every transfer. */
export async function diagnose(connection: Connection): Promise<string | null> {
  const reply = await connection.get(`/responses/${randomUUID()}`);
  if (!saysAbsent(reply)) return `The gateway did not answer an enquiry: ${describeTrouble(reply)}`;
  const fromDateTime = shiftedBy(new Date(), -HOUR_MS);
  const listing = await listTransactions(connection, { transactionType: 'reversal', fromDateTime });
  if ('transactions' in listing) return null;
  return `The gateway did not list the account's transactions, so reversals would go unseen: ${describeTrouble(listing.trouble)}`;
}

export async function refusesRepeat(
  connection: Connection,
  transfer: Transfer,
  tracking: Tracking,
): Promise<boolean> {
  const reply = await awaitRequest(connection, await post(connection, transfer));
  const state = bodyOf(reply, requestStateSchema);
  if (saysDuplicate(reply) || state?.error?.code === 'duplicaterequest') return true;
  // Answering with the first result again is as good.
  const reference = state?.objectReference ?? bodyOf(reply, transactionSchema)?.transactionReference;
  return reference !== undefined && reference === tracking.reference;
}

export async function reverse(connection: Connection, reference: string): Promise<string | null> {
  const path = `/transactions/${encodeURIComponent(reference)}/reversals`;
  const reply = await connection.post(path, { type: 'reversal' }, { 'X-CorrelationID': randomUUID() });
  const taken = reply.status >= 200 && reply.status < 300 && !bodyOf(reply, errorSchema);
  return taken ? null : `The gateway did not take the reversal: ${describeTrouble(reply)}`;
}
