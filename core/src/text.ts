/** Contacts and chat apps put unseen direction marks around what is copied from them. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Lower case, without accents, curly apostrophes or stray spaces: the form in which names are compared. */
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

/** Typed text without those marks. A joiner stays after a letter or picture that it can shape, as in Persian. */
export function withoutStrayMarks(text: string): string {
  return text.replace(/(?![\u200c\u200d])\p{Cf}|(?<![^ -~])[\u200c\u200d]+/gu, '');
}

/** Folded words without punctuation: "Ng'ang'a, J." is searched as "nganga j". */
export function searchTextOf(text: string): string {
  return foldText(foldText(text).replace(/[^\p{L}\p{M}\p{N} ]/gu, ''));
}

/**
 * The one form in which typed IDs, references and serial numbers are compared: letters and digits alone.
 * "mp 2703.10-12" and "MP27031012" have one key. Keys are stored, so changing this takes a migration.
 */
export function keyOf(text: string): string {
  // Most are letters and digits already, and a statement has several on each line.
  return (/^[a-zA-Z0-9]*$/.test(text) ? text : searchTextOf(text).replaceAll(' ', '')).toUpperCase();
}

/** A national ID as it is shown and sent to providers. It is compared by its `keyOf`. */
export function normalizeNationalId(text: string): string {
  return withoutInvisibles(text).replace(/\s+/g, '').toUpperCase();
}
