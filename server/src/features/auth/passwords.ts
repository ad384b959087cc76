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

/** Refuses a password that is just something others know about the person, their number as dialled included. */
export function requireImpersonal(password: string, facts: (string | null)[], field = 'password'): void {
  const bare = lettersAndDigits(password);
  const dialled = /^0?(\d{7,})$/.exec(bare)?.[1];
  const isFact = (fact: string): boolean =>
    lettersAndDigits(fact) === bare || (!!dialled && fact.endsWith(dialled));
  if (bare && facts.some((fact) => fact && isFact(fact))) {
    throw fieldRefusal(field, 'Others know your name, phone and ID. Choose a password that only you know.');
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
