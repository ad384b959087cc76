/** Lower case, without accents, curly apostrophes or stray spaces: the form in which names are searched. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ`]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The one stored form of a national ID. */
export function normalizeNationalId(text: string): string {
  return text.replace(/\s+/g, '').toUpperCase();
}
