import { COUNTRIES, fieldRefusal, isCountry, type NewOrganization, type SetupChoices } from '@lending/core';
import currencyOfCountry from 'country-to-currency';

type Place = Pick<NewOrganization, 'country' | 'currency' | 'timezone'>;

/** Node 20 has the property, and Node 24 the method. */
type LocaleWithZones = Intl.Locale & { timeZones?: string[]; getTimeZones?(): string[] };

function onlyZoneOf(country: string): string | null {
  const locale: LocaleWithZones = new Intl.Locale('und', { region: country });
  const [zone = null, ...others] = locale.getTimeZones?.() ?? locale.timeZones ?? [];
  return others.length === 0 ? zone : null;
}

function named(codes: readonly string[], type: 'region' | 'currency'): { code: string; name: string }[] {
  const names = new Intl.DisplayNames('en', { type });
  return codes
    .map((code) => ({ code, name: names.of(code) ?? code }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function listPlaces(): SetupChoices {
  const usual: Partial<Record<string, string>> = currencyOfCountry;
  const inUse = new Set(Object.values(usual));
  return {
    countries: named(COUNTRIES, 'region').map((country) => ({
      ...country,
      currency: usual[country.code] ?? null,
      timezone: onlyZoneOf(country.code),
    })),
    currencies: named(
      Intl.supportedValuesOf('currency').filter((code) => inUse.has(code)),
      'currency',
    ),
    timezones: Intl.supportedValuesOf('timeZone'),
  };
}

function requireZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw fieldRefusal('timezone', 'Use a time zone such as Africa/Kampala');
  }
}

export function requirePlace({ country, currency, timezone }: Place): Place {
  if (!isCountry(country)) throw fieldRefusal('country', 'Use a two-letter country code such as UG or KE');
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw fieldRefusal('currency', 'Use a three-letter currency code such as UGX or KES');
  }
  return { country, currency, timezone: requireZone(timezone) };
}
