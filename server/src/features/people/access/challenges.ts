import { randomInt } from 'node:crypto';
import { type Challenge, HOUR_MS, MINUTE_MS, Refusal, RESEND_AFTER_SECONDS } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { hashSecret, newSecret } from '../../../ids';
import { type Attempt, incorrectDetails, makeAttempt, retryDetails } from './attempt';
import { type Counter, countFailure, holdCounters, isOpen, lockRefusal } from './lockout';
import { findLogins, type Login, textPerson } from './logins';
import { spendCode } from './second-factor';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const CHALLENGE_LIFE_MS = 30 * MINUTE_MS;

type Purpose = Row<'challenges'>['purpose'];
type Logins = [Login, ...Login[]];

/** Any customer can ask to change to any number, so that alone must not use up its owner's sign-ins. */
const CODES_PER_HOUR: Record<Purpose, number> = { sign_in: 10, set_password: 10, change_phone: 5 };

export interface OpenChallenge {
  row: Row<'challenges'>;
  logins: Logins;
  counters: Counter[];
  /** The password fitted more than one login. */
  shared: boolean;
}

export function randomDigits(count: number): string {
  return String(randomInt(10 ** count)).padStart(count, '0');
}

/** Changes with the login's password or number, either of which voids an attempt begun before it. */
function stampOf({ passwordHash, phone, setupCodeHash }: Login, purpose: Purpose): string {
  return hashSecret([passwordHash, phone, purpose === 'set_password' && setupCodeHash].join());
}

// The challenge's id is stored only as a hash, so a copy of the database cannot be searched for the code.
const hashCode = (challengeId: string, code: string): string => hashSecret(`${challengeId}:${code}`);

/** A new number is proved by SMS whoever owns it. Otherwise an authenticator takes the place of SMS. */
function openedBySms(logins: Login[], purpose: Purpose): Login[] {
  return logins.filter(({ hasAuthenticator }) => purpose === 'change_phone' || !hasAuthenticator);
}

/** A challenge is deleted once answered, so only codes that led nowhere count towards the limit. */
async function requireCodesLeft({ tx, now }: Attempt, phone: string, purpose: Purpose): Promise<void> {
  const recent = await tx
    .selectFrom('challenges')
    .select(['codesSent', 'sentAt'])
    .where('phone', '=', phone)
    .where('sentAt', '>', shiftedBy(now, -HOUR_MS))
    .orderBy('sentAt')
    .execute();
  const sent = recent.reduce((sum, { codesSent }) => sum + codesSent, 0);
  if (!recent[0] || sent < CODES_PER_HOUR[purpose]) return;
  const retry = retryDetails(shiftedBy(recent[0].sentAt, HOUR_MS), now);
  throw new Refusal('too_fast', 'Too many codes have been sent to this number. Try again later.', retry);
}

/** The one place where a security code is made and sent. Returns its hash. */
async function sendSecurityCode(
  attempt: Attempt,
  login: Login,
  { challengeId, phone, purpose }: { challengeId: string; phone: string; purpose: Purpose },
): Promise<string> {
  await requireCodesLeft(attempt, phone, purpose);
  const code = randomDigits(6);
  await textPerson(attempt.changeBy(login), login.person, {
    phone,
    text: [{ kind: `${purpose}_code`, values: { code } }],
    expiresAt: shiftedBy(attempt.now, CODE_LIFE_MS),
  });
  return hashCode(challengeId, code);
}

/** Sends a security code for these logins, by default to their own number. */
export async function startChallenge(
  attempt: Attempt,
  purpose: Purpose,
  logins: Logins,
  phone = logins[0].phone,
): Promise<Challenge> {
  const challengeId = newSecret();
  const [texted] = openedBySms(logins, purpose);
  const codeHash = texted ? await sendSecurityCode(attempt, texted, { challengeId, phone, purpose }) : '';
  const stamps = JSON.stringify(
    Object.fromEntries(logins.map((login) => [login.id, stampOf(login, purpose)])),
  );
  const times = { sentAt: attempt.now, createdAt: attempt.now };
  await attempt.tx
    .insertInto('challenges')
    .values({
      idHash: hashSecret(challengeId),
      purpose,
      phone,
      stamps,
      codeHash,
      codesSent: texted ? 1 : 0,
      ...times,
    })
    .execute();
  return {
    challengeId,
    phoneEnd: phone.slice(-3),
    forStaff: logins.every(({ role }) => role !== 'customer'),
    byAuthenticator: !texted,
  };
}

const ended = (): Refusal =>
  incorrectDetails({ fields: { code: 'This took too long. Go back and start again.' } });

async function holdChallenge(attempt: Attempt, challengeId: string): Promise<OpenChallenge> {
  const { tx, now } = attempt;
  const row = await tx
    .selectFrom('challenges')
    .selectAll()
    .where('idHash', '=', hashSecret(challengeId))
    .where('createdAt', '>', shiftedBy(now, -CHALLENGE_LIFE_MS))
    .forUpdate()
    .executeTakeFirst();
  if (!row) throw ended();
  const stamps = JSON.parse(row.stamps) as Record<string, string>;
  const ids = Object.keys(stamps);
  const counters = await holdCounters(attempt, ids);
  const [first, ...others] = (await findLogins(tx, ids)).filter(
    (login) => stamps[login.id] === stampOf(login, row.purpose),
  );
  if (!first) throw ended();
  const logins: Logins = [first, ...others];
  const own = counters.filter(({ subject }) => logins.some(({ id }) => id === subject));
  const locked = lockRefusal(own, now);
  if (locked) throw locked;
  return { row, logins, counters, shared: ids.length > 1 };
}

/** Checks a security code. A refusal is returned, not thrown, so that the failure stays counted. */
export async function answerChallenge(
  attempt: Attempt,
  purpose: Purpose,
  { challengeId, code }: { challengeId: string; code: string },
): Promise<OpenChallenge | Refusal> {
  const challenge = await holdChallenge(attempt, challengeId);
  const { row, counters, logins } = challenge;
  if (row.purpose !== purpose) throw ended();
  const [texted, ...alsoTexted] = openedBySms(logins, purpose);
  for (const login of logins) {
    if (purpose === 'change_phone' || !login.hasAuthenticator || !isOpen(counters, login)) continue;
    if (await spendCode(attempt, login, code)) return { ...challenge, logins: [login], shared: false };
  }
  if (!texted) {
    return countFailure(attempt, counters, logins, {
      code: 'Incorrect details. Each code works once, so wait for the next.',
    });
  }
  if (shiftedBy(row.sentAt, CODE_LIFE_MS) <= attempt.now) {
    const fields = { code: 'This code is too old. Ask for a new one.' };
    // Where a login with an authenticator shares the challenge, it was a guess at that one's code all the same.
    const guessedAt = logins.filter((login) => login !== texted && !alsoTexted.includes(login));
    const theirs = counters.filter(({ subject }) => guessedAt.some(({ id }) => id === subject));
    await countFailure(attempt, theirs, guessedAt);
    return incorrectDetails({ fields });
  }
  if (row.codeHash === hashCode(challengeId, code)) return { ...challenge, logins: [texted, ...alsoTexted] };
  return countFailure(attempt, counters, logins, {
    code: 'Incorrect details. Check the code in the newest SMS.',
  });
}

export async function closeChallenge({ tx }: Attempt, { row }: OpenChallenge): Promise<void> {
  await tx.deleteFrom('challenges').where('idHash', '=', row.idHash).execute();
}

export function resendCode(context: Context, challengeId: string): Promise<void> {
  return makeAttempt(context, async (attempt) => {
    const { row, logins } = await holdChallenge(attempt, challengeId);
    const [texted] = openedBySms(logins, row.purpose);
    if (!texted) throw new Refusal('conflict', 'Use the code in your authenticator app, or a recovery code');
    const retryAt = shiftedBy(row.sentAt, RESEND_AFTER_SECONDS * 1000);
    if (retryAt > attempt.now) {
      throw new Refusal(
        'too_fast',
        'Wait a minute before asking for another code.',
        retryDetails(retryAt, attempt.now),
      );
    }
    const codeHash = await sendSecurityCode(attempt, texted, { ...row, challengeId });
    await attempt.tx
      .updateTable('challenges')
      .set({ codeHash, codesSent: row.codesSent + 1, sentAt: attempt.now })
      .where('idHash', '=', row.idHash)
      .execute();
  });
}
