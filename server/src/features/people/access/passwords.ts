import { fieldRefusal, foldText, Refusal } from '@lending/core';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// The library's default algorithm is argon2id.
const COST = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };

// Each hash holds 46 MiB and one of Node's four worker threads, so a crowd waits its turn.
const hashing = pLimit(2);
const MAX_WAITING = 300;

async function inTurn<T>(work: () => Promise<T>): Promise<T> {
  if (hashing.pendingCount >= MAX_WAITING) {
    throw new Refusal('unavailable', 'Many people are signing in right now. Try again in a minute.');
  }
  return hashing(work);
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize('NFKC'), COST));
}

export function matchesHash(stored: string, password: string): Promise<boolean> {
  return inTurn(() => verify(stored, password.normalize('NFKC')));
}

const lettersAndDigits = (text: string): string => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

/** The whole fact, each of its words, and the digits that end a phone number however it is dialled. */
const partsOf = (fact: string): string[] => [
  lettersAndDigits(fact),
  ...(foldText(fact).match(/\p{L}{3,}|\d{7}$/gu) ?? []),
];

/** Refuses a password that adds only digits and punctuation to what others know about the person. */
export function requireImpersonal(password: string, facts: string[], field = 'password'): void {
  const bare = lettersAndDigits(password);
  const longestFirst = facts.flatMap(partsOf).sort((a, b) => b.length - a.length);
  const rest = longestFirst.reduce((text, part) => text.replaceAll(part, ''), bare);
  if (rest !== bare && !/\p{L}/u.test(rest)) {
    throw fieldRefusal(
      field,
      'Others know your name, phone, ID and lender. Use words that only you would think of.',
    );
  }
}

export async function requireUncommon(password: string, field = 'password'): Promise<void> {
  // Loaded on first use, which keeps 49,000 words out of start-up.
  const { COMMON_PASSWORDS } = await import('./common-passwords');
  const folded = foldText(password);
  const repeats = /^(.{0,4})\1+$/su.test(folded);
  if (repeats || COMMON_PASSWORDS.includes(folded)) {
    throw fieldRefusal(field, 'This password is too common. Try three words that only you would think of.');
  }
}
