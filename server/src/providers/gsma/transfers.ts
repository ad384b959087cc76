import { toMajor } from '@lending/core';
import type { Tracking, Transfer, TransferReport, TransferStatus } from '../gateway';
import { bodyOf, type Reply } from '../http';
import type { Connection } from './client';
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

const NO_RECORD = pending('The provider has no record of it yet');

function post({ connection, transfer }: Enquiry): Promise<Reply> {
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

/** Null where the reply leaves the outcome open. */
async function readFirstReply(enquiry: Enquiry, reply: Reply): Promise<TransferStatus | null> {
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
  const error = reply.status >= 400 && reply.status < 500 ? bodyOf(reply, errorSchema) : undefined;
  if (reply.status === 409 || error?.code === 'duplicaterequest') enquiry.tracking.accepted = true;
  else if (error && isDefinite(error)) return unlessMoneyMoved(enquiry, failure(enquiry.transfer, error));
  return null;
}

async function send(enquiry: Enquiry): Promise<TransferStatus> {
  const reply = await post(enquiry);
  return (await readFirstReply(enquiry, reply)) ?? (await lookUp(enquiry)) ?? inconclusive(reply);
}

function begin(connection: Connection, transfer: Transfer, tracking: Tracking | null): Enquiry {
  return { connection, transfer, tracking: { accepted: false, pollsUsed: 0, ...tracking } };
}

/**
 * Looks before every sending, the first included: with no tracking we may still have sent it just before a crash,
 * and a provider remembers correlation ids only for so long.
 */
export async function advance(
  connection: Connection,
  transfer: Transfer,
  tracking: Tracking | null,
): Promise<TransferReport> {
  const enquiry = begin(connection, transfer, tracking);
  const status = (await lookUp(enquiry)) ?? (enquiry.tracking.accepted ? NO_RECORD : await send(enquiry));
  return { ...status, tracking: enquiry.tracking };
}

export async function recheck(
  connection: Connection,
  transfer: Transfer,
  tracking: Tracking | null,
): Promise<TransferReport> {
  const enquiry = begin(connection, transfer, tracking);
  const status = (await lookUp(enquiry)) ?? NO_RECORD;
  return { ...status, tracking: enquiry.tracking };
}
