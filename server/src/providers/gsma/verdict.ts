import { formatMoney } from '@lending/core';
import type { Evidence, FailureReason, Transfer, TransferStatus } from '../gateway';
import type { Connection } from './client';
import { minorUnits, totalFee, type GsmaError, type GsmaTransaction } from './messages';
import { contradicts } from './parties';
import { amountToRequest, partiesOf } from './requests';

// Providers' reasons are often misleading, so these say no more than is likely to be true.
const MESSAGES: Record<Transfer['direction'], Record<FailureReason, string>> = {
  collection: {
    declined: 'The payment was not approved on the phone',
    insufficient_funds: 'The wallet may not have enough money',
    over_limit: 'The amount is outside the limits of this wallet',
    unknown_account: 'No wallet was found for this number',
    not_authorised: 'The provider does not allow the lender to take this payment',
    other: 'The payment did not go through',
  },
  payout: {
    declined: 'The provider declined the transfer',
    insufficient_funds: 'The provider could not send the money',
    over_limit: 'The amount is outside the limits of this wallet or account',
    unknown_account: 'The wallet or bank account was not found',
    not_authorised: 'The provider does not allow the lender to send this money',
    other: 'The provider could not send the money',
  },
};

function reasonFor(code: string): FailureReason {
  if (code === 'requestdeclined' || code === 'declined') return 'declined';
  if (code === 'insufficientfunds') return 'insufficient_funds';
  if (code === 'identifiererror') return 'unknown_account';
  if (code.endsWith('authorisationerror')) return 'not_authorised';
  return /exceeded$|transaction(min|max)value$/.test(code) ? 'over_limit' : 'other';
}

export function failure(
  { direction }: Transfer,
  { code, raw }: Pick<GsmaError, 'code' | 'raw'>,
): TransferStatus {
  const reason = reasonFor(code);
  return { state: 'failed', reason, message: MESSAGES[direction][reason], code: raw };
}

export function pending(detail: string, evidence?: Evidence): TransferStatus {
  return { state: 'pending', detail, evidence };
}

/** Whether the error says that this request was refused for good, not just that this attempt got nowhere. */
export function isDefinite({ category, code }: GsmaError): boolean {
  if (code === 'duplicaterequest' || code === 'ratelimiterror') return false;
  return code === 'requestdeclined' || ['businessrule', 'validation', 'identification'].includes(category);
}

function mismatchIn(
  { settings, currency }: Connection,
  transfer: Transfer,
  transaction: GsmaTransaction,
): { detail: string; amount: number | null } | null {
  const { debitParty, creditParty } = partiesOf(transfer, settings);
  const ourReference = transaction.requestingOrganisationTransactionReference;
  if (ourReference && ourReference.toLowerCase() !== transfer.id.toLowerCase()) {
    return { detail: 'The provider reports it under another of our references', amount: null };
  }
  if (contradicts(transaction.debitParty, debitParty) || contradicts(transaction.creditParty, creditParty)) {
    return { detail: 'The provider reports another payer or payee', amount: null };
  }
  const requested = amountToRequest(transfer, settings);
  const moved = transaction.currency === currency ? minorUnits(transaction.amount, currency) : null;
  if (moved === requested) return null;
  const reported =
    moved === null ? `${transaction.currency} ${transaction.amount}` : formatMoney(moved, currency);
  return {
    detail: `The provider reports ${reported}`.slice(0, 100),
    amount: moved === null ? null : moved + transfer.amount - requested,
  };
}

/** What a transaction, read over our own connection, means for the transfer. */
export function judge(
  connection: Connection,
  transfer: Transfer,
  transaction: GsmaTransaction,
): TransferStatus {
  const { completed, unsettled, failed, reversed } = connection.settings.statusWords;
  const { transactionReference: reference, transactionStatus: word } = transaction;
  if (reversed.includes(word)) return { state: 'reversed', reference };
  if (failed.includes(word)) return failure(transfer, { code: word, raw: word });
  if (!completed.includes(word) && !unsettled.includes(word)) {
    return pending(`The provider says "${word.slice(0, 60)}"`);
  }
  const mismatch = mismatchIn(connection, transfer, transaction);
  if (mismatch) return { state: 'mismatch', reference, ...mismatch };
  return {
    state: completed.includes(word) ? 'completed' : 'verifying',
    reference,
    receipt: transaction.transactionReceipt || undefined,
    fee: totalFee(transaction.fees, connection.currency),
    movedAt: transaction.modificationDate ?? transaction.creationDate,
  };
}
