import type { Organization } from '@lending/core';
import type { Context } from '../../context';
import { type CheckProvider, checkSettingsSchema, createCheckProvider } from '../../providers/checks';
import { type Gateway, gatewaySettingsSchema } from '../../providers/gateway';
import { createGsmaGateway } from '../../providers/gsma/gateway';
import { getStoredSettings } from './queries';

// An adapter holds its access token, so each organization's is kept until its settings change.
const gateways = new Map<string, { json: string; gateway: Gateway }>();

/** Null where none is connected. Settings are read every time, so a change by command needs no restart. */
export async function gatewayOf({ store }: Context, { id, currency }: Organization): Promise<Gateway | null> {
  const { gatewaySettings: json } = await getStoredSettings(store.db, id);
  if (json === null) return null;
  const kept = gateways.get(id);
  if (kept?.json === json) return kept.gateway;
  const gateway = createGsmaGateway(gatewaySettingsSchema.parse(JSON.parse(json)), currency);
  gateways.set(id, { json, gateway });
  return gateway;
}

/** Null where none is connected. */
export async function checkProviderOf(
  { store }: Context,
  { id }: Organization,
): Promise<CheckProvider | null> {
  const { checkSettings: json } = await getStoredSettings(store.db, id);
  return json === null ? null : createCheckProvider(checkSettingsSchema.parse(JSON.parse(json)));
}
