import { parsePhoneNumberFromString as parseWithKind } from 'libphonenumber-js/max';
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

const PHONE_PROBLEM = 'This is not a full phone number. Check its digits.';

/** What keeps a typed number from receiving codes and money, or null. One of no known kind may be a new mobile range. */
export function phoneProblem(text: string, country: string): string | null {
  const phone = normalizePhone(text, country);
  if (!phone) return PHONE_PROBLEM;
  return parseWithKind(phone)?.getType() === 'FIXED_LINE'
    ? 'This is a landline. Enter a mobile number.'
    : null;
}

export function requirePhone(text: string, country: string, field = 'phone'): string {
  const phone = normalizePhone(text, country);
  const problem = phoneProblem(text, country);
  if (!phone || problem) throw fieldRefusal(field, problem ?? PHONE_PROBLEM);
  return phone;
}

/** "+256 772 123456" */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
