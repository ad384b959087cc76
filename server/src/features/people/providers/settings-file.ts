import { closeBandGaps, currencyDigits, parseAmount, toMajor } from '@lending/core';
import { z } from 'zod';
import { type CheckSettings, checkSettingsSchema } from '../../../providers/checks';
import { type GatewaySettings, gatewaySettingsWith } from '../../../providers/gateway-settings';
import { isExposed, parseSettings, USE_HTTPS } from '../../../providers/settings-text';

export interface ProviderSettings {
  gateway: GatewaySettings | null;
  checks: CheckSettings | null;
}

/** Printed in place of a secret. Read back from a file, it means "keep the stored one". */
const HIDDEN = '(hidden)';
const SECRET_KEYS = ['clientId', 'clientSecret', 'apiKey'];
const AMOUNT_KEYS = ['from', 'to', 'flat', 'minimum', 'maximum', 'amountStep'];
const ADDRESS_KEYS = ['baseUrl', 'tokenUrl'];

function majorAmountSchema(currency: string): z.ZodType<number> {
  return z.union([z.string(), z.number()], 'Give an amount').transform((amount, context) => {
    const parsed = parseAmount(String(amount), currency);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.message, continue: true });
    return z.NEVER;
  });
}

function withoutBandGaps(gateway: GatewaySettings, currency: string): GatewaySettings {
  for (const tariff of [gateway.collection, gateway.walletPayout, gateway.bankPayout]) {
    if (Array.isArray(tariff?.charges))
      tariff.charges = closeBandGaps(tariff.charges, 10 ** currencyDigits(currency));
  }
  return gateway;
}

/** Puts back the secrets that `show` hid, and refuses an address that would send them in clear over the internet. */
function withSecrets<T extends object>(schema: z.ZodType<T>, stored: T | null): z.ZodType<T> {
  const kept = new Map<string, unknown>(Object.entries(stored ?? {}));
  return schema.transform((section, context) => {
    const entries = Object.entries(section).map(([key, value]) => {
      const complain = (message: string): void => context.addIssue({ code: 'custom', message, path: [key] });
      if (ADDRESS_KEYS.includes(key) && isExposed(value)) complain(USE_HTTPS);
      if (value !== HIDDEN) return [key, value];
      if (!kept.has(key)) complain('None is stored yet, so write the secret itself');
      return [key, kept.get(key)];
    });
    return Object.fromEntries(entries) as T;
  });
}

/** Reads an operator's file, whose amounts are in major units. A section left out stays as stored; null removes it. */
export function readSettingsFile(text: string, currency: string, stored: ProviderSettings): ProviderSettings {
  const gateway = gatewaySettingsWith(majorAmountSchema(currency)).transform((read) =>
    withoutBandGaps(read, currency),
  );
  const schema = z.strictObject({
    gateway: withSecrets(gateway, stored.gateway).nullable().optional(),
    checks: withSecrets(checkSettingsSchema, stored.checks).nullable().optional(),
  });
  return { ...stored, ...parseSettings(text, schema, 'Nothing was saved. Mend these and try again:') };
}

/** The settings as a file that `readSettingsFile` takes back, with no secret in it. */
export function writeSettingsFile(settings: ProviderSettings, currency: string): string {
  const shown = (key: string, value: unknown): unknown => {
    if (SECRET_KEYS.includes(key) && value !== undefined) return HIDDEN;
    return AMOUNT_KEYS.includes(key) && typeof value === 'number' ? toMajor(value, currency) : value;
  };
  return JSON.stringify(settings, shown, 2);
}
