import { setTimeout as sleep } from 'node:timers/promises';
import type { Challenge } from '@lending/core';
import type { Context } from '../../../context';
import { makeAttempt } from './attempt';
import { startChallenge } from './challenges';
import { countFailure, holdCounters, isOpen } from './lockout';
import { identify, type Login } from './logins';
import { hashPassword, matchesHash } from './passwords';

// Every refusal takes at least this long, which hides how many logins a number has.
const REFUSAL_MS = 250;

interface Who {
  identifier: string;
  organizationId?: string;
}

type StoredHash = (login: Login) => string | null;

async function loginsThatFit(logins: Login[], secret: string, storedHash: StoredHash): Promise<Login[]> {
  // With nothing to compare, do the same work all the same: a busy server must be equally slow for a stranger.
  if (!logins.some(storedHash)) await hashPassword(secret);
  const fits = await Promise.all(
    logins.map((login) => {
      const stored = storedHash(login);
      return stored !== null && matchesHash(stored, secret);
    }),
  );
  return logins.filter((_login, index) => fits[index]);
}

/** Checks what the person knows and, where it is right, sends a code to their phone. */
async function checkSecret(
  context: Context,
  purpose: 'sign_in' | 'set_password',
  { identifier, organizationId, secret, storedHash }: Who & { secret: string; storedHash: StoredHash },
): Promise<Challenge> {
  const startedMs = performance.now();
  try {
    const { logins, subjects } = await identify(context.store.db, identifier, organizationId);
    const fitting = await loginsThatFit(logins, secret, storedHash);
    return await makeAttempt(context, async (attempt) => {
      const counters = await holdCounters(attempt, subjects);
      const first = fitting.find((login) => isOpen(counters, login));
      if (!first) return countFailure(attempt, counters, logins);
      // Anyone can adopt another's e-mail, so a password that is right for them is still a guess at the other's.
      const strangers = logins.filter((login) => login.phone !== first.phone && !fitting.includes(login));
      const guessedAt = counters.filter(({ subject }) => strangers.some(({ id }) => id === subject));
      await countFailure(attempt, guessedAt, strangers);
      // A code vouches for one number only, and an e-mail may be shared by people with different ones.
      const others = fitting.filter((login) => login !== first && login.phone === first.phone);
      return startChallenge(attempt, purpose, purpose === 'sign_in' ? [first, ...others] : [first]);
    });
  } catch (error) {
    await sleep(Math.max(0, startedMs + REFUSAL_MS - performance.now()));
    throw error;
  }
}

export function checkPassword(
  context: Context,
  { password, ...who }: Who & { password: string },
): Promise<Challenge> {
  return checkSecret(context, 'sign_in', {
    ...who,
    secret: password,
    storedHash: (login) => login.passwordHash,
  });
}

export function checkSetupCode(
  context: Context,
  { setupCode, ...who }: Who & { setupCode: string },
): Promise<Challenge> {
  const now = context.clock.now().toISOString();
  const storedHash: StoredHash = ({ setupCodeHash, setupCodeExpiresAt }) =>
    setupCodeExpiresAt && setupCodeExpiresAt > now ? setupCodeHash : null;
  return checkSecret(context, 'set_password', { ...who, secret: setupCode, storedHash });
}
