import type { Gateway, GatewaySettings } from '../gateway';
import { connect } from './client';
import { quote } from './quotes';
import { sweepReversals } from './statement';
import { recheck, send } from './transfers';
import { diagnose, refusesRepeat, reverse } from './trials';

/** Speaks the GSMA Mobile Money API 1.2. Keep the result, because it holds the access token. */
export function createGsmaGateway(settings: GatewaySettings, currency: string): Gateway {
  const connection = connect(settings, currency);
  return {
    baseUrl: settings.baseUrl,
    amountStep: settings.amountStep,
    quote: (request) => quote(connection, request),
    recheck: (transfer, tracking) => recheck(connection, transfer, tracking),
    send: (transfer, options) => send(connection, transfer, options),
    sweepReversals: (since, until) => sweepReversals(connection, since, until),
    diagnose: () => diagnose(connection),
    refusesRepeat: (transfer, tracking) => refusesRepeat(connection, transfer, tracking),
    reverse: (reference) => reverse(connection, reference),
  };
}
