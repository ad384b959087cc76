import {
  type CountryCode,
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { fieldRefusal } from './refusals';
import { withoutInvisibles } from './text';

export const COUNTRIES: readonly string[] = getCountries();

export function isCountry(code: string): code is CountryCode {
  return isSupportedCountry(code);
}

/** The E.164 form of a number as people type it, or null where it cannot be one. */
export function normalizePhone(text: string, country: string): string | null {
  const typed = withoutInvisibles(text).trim();
  const defaultCountry = isCountry(country) ? country : undefined;
  // People write 00 for + even where it is dialled otherwise, as in East Africa.
  for (const reading of [typed, typed.replace(/^(00)?/, '+')]) {
    const phone = parsePhoneNumberFromString(reading, { defaultCountry, extract: false });
    if (phone?.isValid() && !phone.ext) return phone.number;
  }
  return null;
}

export const PHONE_PROBLEM = 'This is not a full phone number. Check its digits.';

export function requirePhone(text: string, country: string, field = 'phone'): string {
  const phone = normalizePhone(text, country);
  if (!phone) throw fieldRefusal(field, PHONE_PROBLEM);
  return phone;
}

/** "+256 772 123456" */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
