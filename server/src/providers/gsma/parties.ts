import type { Party } from './messages';

const bare = (value: string): string => value.replace(/[\s+()-]/g, '').toLowerCase();

/** Masked, as in 2567****456, or hashed. */
const CONCEALED = /[*•#…]|x{3}|\.{3}|^[\w/=]{32,}$/;

function mayBeSame(key: string, reported: string, asked: string): boolean {
  if (reported === asked || CONCEALED.test(reported)) return true;
  if (key !== 'msisdn') return false;
  // A number comes back with or without its country code and trunk zero. What is not a number says nothing.
  return !/^\d{1,17}$/.test(reported) || asked.endsWith(reported.replace(/^0+/, ''));
}

/** A provider may describe an account by other identifiers than ours, or hide it. Neither is a contradiction. */
export function contradicts(reported: Party | null | undefined, [asked]: Party): boolean {
  if (!asked) return false;
  const sameKind = (reported ?? []).filter(({ key }) => key === asked.key.toLowerCase());
  return (
    sameKind.length > 0 && !sameKind.some(({ key, value }) => mayBeSame(key, bare(value), bare(asked.value)))
  );
}
