/** Contacts and chat apps put unseen direction marks around what is copied from them. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Lower case, without accents, curly apostrophes or stray spaces: the form in which names are searched. */
export function foldText(text: string): string {
  return withoutInvisibles(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019\u02bc`]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The one stored form of a national ID. */
export function normalizeNationalId(text: string): string {
  return withoutInvisibles(text).replace(/\s+/g, '').toUpperCase();
}
