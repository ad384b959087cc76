import { toMajor } from '@lending/core';
import type { Tracking, Transfer, TransferReport, TransferStatus } from '../gateway';
import { bodyOf, type Reply } from '../http';
import { type Connection, describeTrouble } from './client';
import {
  inconclusive,
  lookUp,
  takeRequestState,
  takeTransaction,
  unlessMoneyMoved,
  type Enquiry,
} from './lookup';
import { errorSchema, requestStateSchema, transactionSchema } from './messages';
import { amountToRequest, partiesOf, transactionTypeOf } from './requests';
import { failure, isDefinite, pending } from './verdict';

export function post(connection: Connection, transfer: Transfer): Promise<Reply> {
  const { settings, currency } = connection;
  const body = {
    amount: toMajor(amountToRequest(transfer, settings), currency),
    currency,
    ...partiesOf(transfer, settings),
    requestingOrganisationTransactionReference: transfer.id,
  };
  return connection.post(`/transactions/type/${transactionTypeOf(transfer)}`, body, {
    'X-CorrelationID': transfer.id,
    ...(transfer.callbackUrl && { 'X-Callback-URL': transfer.callbackUrl }),
  });
}

export function saysDuplicate(reply: Reply): boolean {
  return reply.status === 409 || bodyOf(reply, errorSchema)?.code === 'duplicaterequest';
}

/** Null where the reply leaves the outcome open. */
async function readFirstReply(
  enquiry: Enquiry,
  reply: Reply,
  repeat: boolean,
): Promise<TransferStatus | null> {
  if (reply.status >= 200 && reply.status < 300) {
    enquiry.tracking.accepted = true;
    const transaction = bodyOf(reply, transactionSchema);
    if (transaction) {
      enquiry.tracking.reference = transaction.transactionReference;
      return takeTransaction(enquiry, transaction);
    }
    const state = bodyOf(reply, requestStateSchema);
    return state ? takeRequestState(enquiry, state) : null;
  }
  if (reply.status < 400 || reply.status >= 500) return null;
  const error = bodyOf(reply, errorSchema);
  if (saysDuplicate(reply)) enquiry.tracking.accepted = true;
  else if (error && isDefinite(error)) return unlessMoneyMoved(enquiry, failure(enquiry.transfer, error));
  // These are answered at the door, so they say nothing of an earlier sending.
  else if (repeat) return null;
  else if (reply.status === 429 || error?.code === 'ratelimiterror')
    return inconclusive(reply, 'turned_away');
  else if (reply.status === 401 || reply.status === 403) {
    return failure(enquiry.transfer, { code: 'authorisationerror', raw: describeTrouble(reply) });
  }
  return null;
}

function begin(connection: Connection, transfer: Transfer, tracking: Tracking | null): Enquiry {
  return { connection, transfer, tracking: { accepted: false, pollsUsed: 0, ...tracking } };
}

export async function send(
  connection: Connection,
  transfer: Transfer,
  { repeat }: { repeat: boolean },
): Promise<TransferReport> {
  const enquiry = begin(connection, transfer, null);
  const reply = await post(connection, transfer);
  const status =
    (await readFirstReply(enquiry, reply, repeat)) ?? (await lookUp(enquiry)) ?? inconclusive(reply);
  return { ...status, tracking: enquiry.tracking };
}

export async function recheck(
  connection: Connection,
  transfer: Transfer,
  tracking: Tracking | null,
): Promise<TransferReport> {
  const enquiry = begin(connection, transfer, tracking);
  const status =
    (await lookUp(enquiry)) ??
    pending('The provider has no record of it yet', enquiry.tracking.accepted ? undefined : 'never_heard');
  return { ...status, tracking: enquiry.tracking };
}
