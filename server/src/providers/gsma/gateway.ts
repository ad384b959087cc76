import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@lending/core';
import { shiftedBy } from '../../clock';
import type { Gateway, GatewaySettings } from '../gateway';
import { connect, describeTrouble, saysAbsent, type Connection } from './client';
import { quote } from './quotes';
import { listTransactions, sweepReversals } from './statement';
import { advance, recheck } from './transfers';

/** Tries the two enquiries that come before every transfer. */
async function diagnose(connection: Connection): Promise<string | null> {
  const reply = await connection.get(`/responses/${randomUUID()}`);
  if (!saysAbsent(reply)) return `The gateway did not answer an enquiry: ${describeTrouble(reply)}`;
  const fromDateTime = shiftedBy(new Date(), -HOUR_MS);
  const listing = await listTransactions(connection, { transactionType: 'reversal', fromDateTime });
  if ('transactions' in listing) return null;
  return `The gateway did not list the account's transactions: ${describeTrouble(listing.trouble)}`;
}

/** Speaks the GSMA Mobile Money API 1.2. Keep the result, because it holds the access token. */
export function createGsmaGateway(settings: GatewaySettings, currency: string): Gateway {
  const connection = connect(settings, currency);
  return {
    amountStep: settings.amountStep,
    quote: (request) => quote(connection, request),
    advance: (transfer, tracking) => advance(connection, transfer, tracking),
    recheck: (transfer, tracking) => recheck(connection, transfer, tracking),
    sweepReversals: (since, until) => sweepReversals(connection, since, until),
    diagnose: () => diagnose(connection),
  };
}
