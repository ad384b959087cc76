import { MINUTE_MS } from '@lending/core';
import { z } from 'zod';
import { shiftedBy } from '../../clock';
import type { Evidence, Tracking, Transfer, TransferStatus } from '../gateway';
import { bodyOf, type Reply } from '../http';
import { describeTrouble, pathUnderBase, saysAbsent, type Connection } from './client';
import {
  errorSchema,
  requestStateSchema,
  transactionSchema,
  type GsmaTransaction,
  type RequestState,
} from './messages';
import { transactionTypeOf } from './requests';
import { listTransactions } from './statement';
import { failure, isDefinite, judge, pending } from './verdict';

/** One enquiry about one transfer. Each step notes what it learns in `tracking`. */
export interface Enquiry {
  connection: Connection;
  transfer: Transfer;
  tracking: Tracking;
}

/** Null where that source knows nothing, so that the next one is asked. */
type Finding = TransferStatus | null;

const CLOCK_SKEW_MS = 15 * MINUTE_MS;
const linkSchema = z.object({ link: z.string().min(1) });

export function inconclusive(reply: Reply, evidence?: Evidence): TransferStatus {
  return pending(`The provider gave no usable answer: ${describeTrouble(reply)}`, evidence);
}

export function takeTransaction(
  { connection, transfer, tracking }: Enquiry,
  found: GsmaTransaction,
): TransferStatus {
  const status = judge(connection, transfer, found);
  tracking.accepted = true;
  // Until money moves, only the request's own record would tell of a failure and its reason.
  if ('reference' in status) tracking.reference = status.reference;
  return status;
}

async function byReference(enquiry: Enquiry): Promise<Finding> {
  const { reference } = enquiry.tracking;
  if (!reference) return null;
  const reply = await enquiry.connection.get(`/transactions/${encodeURIComponent(reference)}`);
  const transaction = reply.status === 200 ? bodyOf(reply, transactionSchema) : undefined;
  return transaction ? takeTransaction(enquiry, transaction) : inconclusive(reply);
}

export async function takeRequestState(enquiry: Enquiry, state: RequestState): Promise<Finding> {
  const { tracking, transfer } = enquiry;
  tracking.accepted = true;
  tracking.serverCorrelationId = state.serverCorrelationId;
  if (state.pollLimit) tracking.pollLimit ??= state.pollLimit;
  if (state.status === 'failed') {
    if (state.error?.code === 'duplicaterequest') return null;
    return failure(transfer, state.error ?? { code: 'failed', raw: 'failed' });
  }
  if (state.status !== 'completed') return pending(`The provider says "${state.status.slice(0, 60)}"`);
  if (state.objectReference) tracking.reference = state.objectReference;
  return byReference(enquiry);
}

async function byRequestState(enquiry: Enquiry): Promise<Finding> {
  const { connection, tracking } = enquiry;
  if (!tracking.serverCorrelationId || tracking.pollsUsed >= (tracking.pollLimit ?? Infinity)) return null;
  tracking.pollsUsed += 1;
  const reply = await connection.get(`/requeststates/${encodeURIComponent(tracking.serverCorrelationId)}`);
  if (reply.status === 0) return inconclusive(reply);
  const state = reply.status === 200 ? bodyOf(reply, requestStateSchema) : undefined;
  return state ? takeRequestState(enquiry, state) : null;
}

async function followLink(enquiry: Enquiry, path: string): Promise<Finding> {
  const [, serverCorrelationId] = /^\/requeststates?\/([\w-]+)$/.exec(path) ?? [];
  if (serverCorrelationId) {
    if (enquiry.tracking.serverCorrelationId === serverCorrelationId) return null;
    enquiry.tracking.serverCorrelationId = serverCorrelationId;
    return byRequestState(enquiry);
  }
  const reply = await enquiry.connection.get(path);
  const transaction = reply.status === 200 ? bodyOf(reply, transactionSchema) : undefined;
  if (transaction) return takeTransaction(enquiry, transaction);
  const error = bodyOf(reply, errorSchema);
  if (!error || error.code === 'duplicaterequest') return null;
  // An error record may come with its original status. A 404 could as well mean that the record is gone.
  const replayed = path.startsWith('/errors/') && [400, 401].includes(reply.status) && isDefinite(error);
  return reply.status === 200 || replayed ? failure(enquiry.transfer, error) : null;
}

async function byCorrelationId(enquiry: Enquiry): Promise<Finding> {
  const { connection, transfer, tracking } = enquiry;
  const reply = await connection.get(`/responses/${encodeURIComponent(transfer.id)}`);
  const body = reply.status === 200 ? bodyOf(reply, linkSchema) : undefined;
  if (!body)
    return saysAbsent(reply) || (tracking.accepted && reply.status !== 0) ? null : inconclusive(reply);
  tracking.accepted = true;
  const path = pathUnderBase(body.link, connection.settings.baseUrl);
  return path === null ? null : followLink(enquiry, path);
}

/** A failed transaction carries no reason. Its request's error record does. */
async function byReferenceWithReason(enquiry: Enquiry): Promise<Finding> {
  const finding = await byReference(enquiry);
  const explained = finding?.state === 'failed' ? await byCorrelationId(enquiry) : null;
  return explained?.state === 'failed' ? explained : finding;
}

async function byStatement(enquiry: Enquiry): Promise<Finding> {
  const { connection, transfer } = enquiry;
  const transactionType = transactionTypeOf(transfer);
  const fromDateTime = shiftedBy(transfer.createdAt, -CLOCK_SKEW_MS);
  const listing = await listTransactions(connection, { transactionType, fromDateTime });
  if ('trouble' in listing) return saysAbsent(listing.trouble) ? null : inconclusive(listing.trouble);
  const ours = listing.transactions.find(
    ({ type, requestingOrganisationTransactionReference: ourReference }) =>
      type === transactionType && ourReference?.toLowerCase() === transfer.id.toLowerCase(),
  );
  return ours ? takeTransaction(enquiry, ours) : null;
}

/** A request's record can go on saying "failed" after the money has moved, so the statement has the last word. */
export async function unlessMoneyMoved(enquiry: Enquiry, status: TransferStatus): Promise<TransferStatus> {
  if (status.state !== 'failed') return status;
  const stated = await byStatement(enquiry);
  return stated && 'reference' in stated ? stated : status;
}

/** Asks each source in turn, the most direct first. Null only where all of them deny knowing the transfer. */
export async function lookUp(enquiry: Enquiry): Promise<Finding> {
  for (const source of [byReferenceWithReason, byRequestState, byCorrelationId]) {
    const finding = await source(enquiry);
    if (finding) return unlessMoneyMoved(enquiry, finding);
  }
  return byStatement(enquiry);
}
