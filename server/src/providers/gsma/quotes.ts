import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { bandCharge, formatMoney, toMajor, type ChargeBand } from '@lending/core';
import type { ChargeQuote, ChargeRefusal, ChargeRequest } from '../gateway';
import type { Tariff } from '../gateway-settings';
import { bodyOf, type Reply } from '../http';
import { describeTrouble, type Connection } from './client';
import { errorSchema, quotationSchema, requestStateSchema, totalFee, type Quotation } from './messages';
import { amountToRequest, partiesOf, transactionTypeOf } from './requests';

/** Someone is looking at a spinner meanwhile, so a slow quotation is given up within seconds. */
const POLL_DELAYS_MS = [100, 400, 1000, 2000];

const refused = (reason: ChargeRefusal, message: string): ChargeQuote => ({
  outcome: 'refused',
  reason,
  message,
});
const unavailable = (reason: string): ChargeQuote => ({ outcome: 'unavailable', reason });

function serviceName({ party }: ChargeRequest): string {
  return party.channel === 'bank' ? 'A bank transfer' : 'Mobile money';
}

function tariffFor({ settings }: Connection, { direction, party }: ChargeRequest): Tariff | undefined {
  if (direction === 'collection') return settings.collection;
  return party.channel === 'bank' ? settings.bankPayout : settings.walletPayout;
}

function outOfRange(
  request: ChargeRequest,
  reason: 'below_minimum' | 'above_maximum',
  limit?: string,
): ChargeQuote {
  const [bound, size] = reason === 'below_minimum' ? ['less', 'small'] : ['more', 'large'];
  const what = limit ? `${bound} than ${limit} at a time` : `an amount this ${size}`;
  return refused(reason, `${serviceName(request)} cannot move ${what}`);
}

function fromBands(
  { settings, currency }: Connection,
  request: ChargeRequest,
  bands: ChargeBand[],
): ChargeQuote {
  const charge = bandCharge(bands, request.amount, settings.amountStep);
  if (charge !== null) return { outcome: 'quoted', charge };
  const lowest = Math.min(...bands.map(({ from }) => from));
  const highest = Math.max(...bands.map(({ to }) => to));
  if (request.amount < lowest) return outOfRange(request, 'below_minimum', formatMoney(lowest, currency));
  if (request.amount > highest) return outOfRange(request, 'above_maximum', formatMoney(highest, currency));
  return refused('not_offered', `${serviceName(request)} is not offered for this amount`);
}

function chargeIn(quotation: Quotation, request: ChargeRequest, currency: string): ChargeQuote {
  if (quotation.quotationStatus === 'rejected') {
    return refused('not_offered', `${serviceName(request)} is not offered for this account or amount`);
  }
  const charge = totalFee(quotation.quotes?.[0]?.fees, currency);
  return charge === undefined
    ? unavailable(`no fee in ${currency} was quoted`)
    : { outcome: 'quoted', charge };
}

/** Follows a 202 for a few seconds, and gives the last thing that the provider said. */
export async function awaitRequest(connection: Connection, first: Reply): Promise<Reply> {
  let reply = first;
  for (const [polls, delayMs] of POLL_DELAYS_MS.entries()) {
    const state = bodyOf(reply, requestStateSchema);
    if (state?.status !== 'pending' || polls >= (state.pollLimit ?? Infinity)) break;
    await sleep(delayMs);
    reply = await connection.get(`/requeststates/${encodeURIComponent(state.serverCorrelationId)}`);
  }
  return reply;
}

async function awaitQuotation(connection: Connection, first: Reply): Promise<Reply> {
  const reply = await awaitRequest(connection, first);
  const state = bodyOf(reply, requestStateSchema);
  return state?.status === 'completed' && state.objectReference
    ? connection.get(`/quotations/${encodeURIComponent(state.objectReference)}`)
    : reply;
}

async function fromProvider(connection: Connection, request: ChargeRequest): Promise<ChargeQuote> {
  const { settings, currency } = connection;
  const body = {
    type: transactionTypeOf(request),
    requestAmount: toMajor(request.amount, currency),
    requestCurrency: currency,
    ...partiesOf(request, settings),
  };
  const first = await connection.post('/quotations', body, { 'X-CorrelationID': randomUUID() });
  const reply = await awaitQuotation(connection, first);
  const quotation = bodyOf(reply, quotationSchema);
  if (quotation) return chargeIn(quotation, request, currency);
  const code = (bodyOf(reply, errorSchema) ?? bodyOf(reply, requestStateSchema)?.error)?.code;
  if (code === 'lessthantransactionminvalue') return outOfRange(request, 'below_minimum');
  if (code === 'greaterthantransactionmaxvalue') return outOfRange(request, 'above_maximum');
  return unavailable(`no quotation: ${describeTrouble(reply)}`);
}

/** The limits are on what leaves or reaches the customer, so they can be tested only once the charge is known. */
function withinLimits(
  connection: Connection,
  request: ChargeRequest,
  tariff: Tariff,
  charge: number,
): ChargeQuote {
  const { settings, currency } = connection;
  const { minimum = 0, maximum = Infinity } = tariff;
  const { direction } = request;
  const amount = direction === 'collection' ? request.amount + charge : request.amount - charge;
  const money = (minor: number): string => formatMoney(minor, currency);
  if (amount <= 0) return refused('nothing_left', `The charge of ${money(charge)} leaves nothing to receive`);
  if (amount < minimum) return outOfRange(request, 'below_minimum', money(minimum));
  if (amount > maximum) return outOfRange(request, 'above_maximum', money(maximum));
  if (amountToRequest({ direction, amount, charge }, settings) % settings.amountStep !== 0) {
    return refused(
      'off_step',
      `${serviceName(request)} moves only multiples of ${money(settings.amountStep)}`,
    );
  }
  return { outcome: 'quoted', charge };
}

export async function quote(connection: Connection, request: ChargeRequest): Promise<ChargeQuote> {
  const tariff = tariffFor(connection, request);
  if (!tariff) return refused('not_offered', `${serviceName(request)} is not connected for payouts`);
  const { charges } = tariff;
  const priced =
    charges === 'quotation'
      ? await fromProvider(connection, request)
      : fromBands(connection, request, charges);
  return priced.outcome === 'quoted' ? withinLimits(connection, request, tariff, priced.charge) : priced;
}
