import { Refusal } from '@lending/core';
import type { Context } from '../../../context';
import { type ChargeRequest, type Gateway, gatewaySettingsSchema } from '../../../providers/gateway';
import { createGsmaGateway } from '../../../providers/gsma/gateway';

/** An adapter holds an access token, so it is kept for as long as the settings that it was made from. */
const adapters = new Map<string, { settings: string; gateway: Gateway }>();

/** Null where the organization has not connected one. */
export async function findGateway({ store }: Context, orgId: string): Promise<Gateway | null> {
  const { gatewaySettings: settings, currency } = await store.db
    .selectFrom('organizations')
    .select(['gatewaySettings', 'currency'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  if (!settings) return null;
  const kept = adapters.get(orgId);
  if (kept?.settings === settings) return kept.gateway;
  const gateway = createGsmaGateway(gatewaySettingsSchema.parse(JSON.parse(settings)), currency);
  adapters.set(orgId, { settings, gateway });
  return gateway;
}

export async function requireGateway(context: Context, orgId: string): Promise<Gateway> {
  const gateway = await findGateway(context, orgId);
  if (!gateway) throw new Refusal('not_connected', 'Mobile money is not connected. Use another way to pay.');
  return gateway;
}

/** The gateway's charge. What it will not move is refused against the `amount` field, with its `reason`. */
export async function quoteCharge(
  context: Context,
  gateway: Gateway,
  request: ChargeRequest,
): Promise<number> {
  const quote = await gateway.quote(request);
  if (quote.outcome === 'quoted') return quote.charge;
  if (quote.outcome === 'refused') {
    throw new Refusal('invalid', quote.message, { fields: { amount: quote.message }, reason: quote.reason });
  }
  context.log.warn({ reason: quote.reason }, 'the gateway gave no quote');
  throw new Refusal(
    'unavailable',
    'The payment provider is not answering. No money has moved. Try again soon.',
  );
}
