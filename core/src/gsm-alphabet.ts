// The default alphabet of 3GPP TS 23.038, then the extension table, whose characters take two places each.
const BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡' +
    'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
const EXTENDED = new Set('^{}\\[~]|€');

const LOOK_ALIKES: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[\u2018\u2019\u02bc`]/g, "'"],
  [/[\u201c\u201d]/g, '"'],
  [/[\t\u00a0\u2009\u202f]/g, ' '],
  [/\u2026/g, '...'],
];

export interface SmsText {
  text: string;
  alphabet: 'gsm' | 'ucs2';
  parts: number;
}

export function inGsmAlphabet(character: string): boolean {
  return BASIC.has(character) || EXTENDED.has(character);
}

function countParts(length: number, alone: number, joined: number): number {
  return length <= alone ? 1 : Math.ceil(length / joined);
}

/** Keeps a message in the cheap GSM alphabet where only its punctuation stands in the way. Letters never change. */
export function prepareSmsText(original: string): SmsText {
  const composed = original.normalize('NFC');
  const plain = LOOK_ALIKES.reduce((text, [pattern, sign]) => text.replace(pattern, sign), composed);
  const characters = [...plain];
  if (!characters.every(inGsmAlphabet)) {
    return { text: composed, alphabet: 'ucs2', parts: countParts(composed.length, 70, 67) };
  }
  const places = characters.length + characters.filter((character) => EXTENDED.has(character)).length;
  return { text: plain, alphabet: 'gsm', parts: countParts(places, 160, 153) };
}
