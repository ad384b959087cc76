import { type MessageFigure, type MessageKind, MESSAGES } from './messages';
import { currencyDigits, formatMoney } from './money';

const FIGURE = /\{([^{}[\]]*)\}/g;
const SECTION = /\[([^[\]]*)\]/g;

const nameOf = (typed: string): string => typed.trim().toLowerCase();
const namesIn = (text: string): string[] => [...text.matchAll(FIGURE)].map(([, name = '']) => nameOf(name));

export function figuresOf(kind: MessageKind): Map<string, MessageFigure> {
  return new Map(Object.entries<MessageFigure>(MESSAGES[kind].figures));
}

/** People, and phones that fill the code in, find it by that word and by its being the only long number. */
function codeProblem(wording: string): string | null {
  if (/\p{L}\{|\}\p{L}/u.test(wording)) return 'Put a space between {code} and the word beside it';
  const words = wording.replace(FIGURE, '#');
  if (!/\bcode\b/i.test(words)) return 'The message must keep the word "code"';
  return /\p{N}(?:[^\p{L}\p{N}]*\p{N}){5}/u.test(words)
    ? 'The message may hold no other number of six digits or more'
    : null;
}

/** Why a wording cannot be used, or null. One that passes always holds every figure that its message must. */
export function wordingProblem(kind: MessageKind, wording: string): string | null {
  const figures = figuresOf(kind);
  const outside = wording.replace(SECTION, '');
  if (/[[\]]/.test(outside)) return 'Each [ needs a ] after it, with no other brackets between them';
  if (/[{}]/.test(wording.replace(FIGURE, ''))) return 'Each { needs a } after it';
  const unknown = namesIn(wording).find((name) => !figures.has(name));
  if (unknown !== undefined) return `{${unknown}} is not one of this message's figures`;
  if (/\d[[\]]*\{|\}[[\]]*([\d{]|[.,]\d)/.test(wording))
    return 'Put a space between a figure and the digit or figure beside it';

  const mayBeBlank = (name: string): boolean => figures.get(name)?.need === 'sometimes';
  const loose = namesIn(outside).find(mayBeBlank);
  if (loose) return `{${loose}} is not always there. Put it and its words in brackets, like [ {${loose}}]`;
  const sections = [...wording.matchAll(SECTION)].map(([, text = '']) => namesIn(text).filter(mayBeBlank));
  if (sections.some((names) => new Set(names).size !== 1))
    return 'Each pair of [ ] must hold exactly one of the figures that are not always there';

  const kept = new Set([...namesIn(outside), ...sections.flat()]);
  const missing = [...figures].find(([name, { need }]) => need !== 'optional' && !kept.has(name));
  if (!missing) return figures.has('code') ? codeProblem(wording) : null;
  return `The message must hold {${missing[0]}}${mayBeBlank(missing[0]) ? ' in' : ' outside'} [ ]`;
}

/** Leaves out each part in brackets that has a blank figure. The values go in last, so nothing in them is read as wording. */
export function fillWording(wording: string, values: Record<string, string>): string {
  return wording
    .replace(SECTION, (_, text: string) => (namesIn(text).every((name) => values[name]) ? text : ''))
    .replace(FIGURE, (_, name: string) => values[nameOf(name)] ?? '')
    .trim();
}

/** A wording with made-up figures: the usual message, or the longest, with every part in brackets. */
export function sampleOf(
  kind: MessageKind,
  wording: string,
  { currency, longest, known }: { currency: string; longest: boolean; known?: Record<string, string> },
): string {
  const show = (sample: string | number): string =>
    typeof sample === 'string' ? sample : formatMoney(sample * 10 ** currencyDigits(currency), currency);
  const shown = [...figuresOf(kind)].filter(([, { need }]) => longest || need !== 'sometimes');
  const values = Object.fromEntries(shown.map(([name, { sample }]) => [name, show(sample)]));
  return fillWording(wording, { ...values, ...known });
}

/** Every SMS starts with its lender's name. */
export function signedBy(lenderName: string, text: string): string {
  return `${lenderName}: ${text}`;
}
