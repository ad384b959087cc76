import { getCountryCallingCode } from 'libphonenumber-js/min';
import { isCountry, normalizePhone } from './phone';
import { foldText, searchTextOf } from './text';

/** One word of a search. A client matches a search when they match every word of it. */
export interface SearchWord {
  /** Folded text, any one of which is enough. */
  spellings: string[];
  /** A few letters would turn up in too many national IDs by chance. */
  nameOnly: boolean;
}

const MAX_WORDS = 8;
const TYPED_NUMBER = /^[\s()+.-]*\d[\d\s()+.-]*$/;

/** The ways in which typed digits could be part of a stored phone number or national ID. */
function spellingsOfNumber(typed: string, country: string): string[] {
  const digits = typed.replace(/\D/g, '');
  const countryCode = isCountry(country) ? getCountryCallingCode(country) : '';
  const asDialled = digits.replace(/^00(?=[1-9])/, '+').replace(/^0/, `+${countryCode}`);
  return [...new Set([digits, normalizePhone(typed, country) ?? asDialled])];
}

export function readSearch(text: string, country: string): SearchWord[] {
  const folded = foldText(text);
  if (!folded) return [];
  const words = TYPED_NUMBER.test(folded) ? [folded] : folded.split(/[\s,-]+/).filter(searchTextOf);
  // No stored text has punctuation, so a search of nothing else finds nobody.
  if (words.length === 0) return [{ spellings: [folded], nameOnly: true }];
  return words.slice(0, MAX_WORDS).map((word) => ({
    spellings: TYPED_NUMBER.test(word) ? spellingsOfNumber(word, country) : [searchTextOf(word)],
    nameOnly: searchTextOf(word).length < 4 && !/\d/.test(folded),
  }));
}
