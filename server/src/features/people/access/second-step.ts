import {
  type authRoutes,
  fieldRefusal,
  type LoginChoice,
  NATIONAL_ID_END_LENGTH,
  keyOf,
  Refusal,
  type RouteRequest,
  type SignedIn,
} from '@lending/core';
import type { Context } from '../../../context';
import { type Attempt, makeAttempt } from './attempt';
import { answerChallenge, closeChallenge, type OpenChallenge } from './challenges';
import { countFailure, lockRefusal, resetCounter } from './lockout';
import { auditPerson, factsOf, type Login, textPerson } from './logins';
import { hashPassword, requireImpersonal, requireUncommon } from './passwords';
import { endSessions, openSession, sessionEnd } from './sessions';

type CodeAnswer = RouteRequest<typeof authRoutes.verifyCode>['body'];
type NewPassword = RouteRequest<typeof authRoutes.setPassword>['body'];

export async function completeSignIn(
  attempt: Attempt,
  login: Login,
  { device, keepSignedIn = false }: { device: string; keepSignedIn?: boolean },
): Promise<SignedIn> {
  const { tx, now } = attempt;
  await resetCounter(attempt, login.id);
  await auditPerson(attempt.changeBy(login), login.person, 'signed_in', { after: { device } });
  const token = await openSession(tx, { loginId: login.id, device, keepSignedIn }, now);
  return { token, role: login.role, expiresAt: sessionEnd(now, keepSignedIn) };
}

function askToChoose(logins: Login[]): Refusal {
  const choices = logins.map(({ id, name, role, organization }): LoginChoice => ({
    id,
    name,
    role,
    organizationName: organization.name,
  }));
  return new Refusal('choose_login', 'Choose who is signing in', { logins: choices });
}

/** People who share both a phone and a password are told apart by the end of a customer's national ID. */
async function chooseLogin(
  attempt: Attempt,
  { logins, counters, shared }: OpenChallenge,
  { loginId, nationalIdEnd = '' }: CodeAnswer,
): Promise<Login | Refusal> {
  if (!shared) return logins[0];
  const login = logins.find(({ id }) => id === loginId);
  if (!login) return askToChoose(logins);
  const own = counters.filter(({ subject }) => subject === login.id);
  const locked = lockRefusal(own, attempt.now);
  if (locked) return locked;
  if (login.nationalId === null) return login;

  const typed = keyOf(nationalIdEnd);
  const stored = keyOf(login.nationalId);
  if (typed.length < Math.min(NATIONAL_ID_END_LENGTH, stored.length)) {
    return fieldRefusal(
      'nationalIdEnd',
      `Enter the last ${NATIONAL_ID_END_LENGTH} characters of your national ID`,
    );
  }
  if (stored.endsWith(typed)) return login;
  return countFailure(attempt, own, logins, { nationalIdEnd: 'Incorrect details' });
}

export function verifyCode(context: Context, answer: CodeAnswer, device: string): Promise<SignedIn> {
  return makeAttempt(context, async (attempt) => {
    const challenge = await answerChallenge(attempt, 'sign_in', answer);
    if (challenge instanceof Refusal) return challenge;
    const login = await chooseLogin(attempt, challenge, answer);
    if (login instanceof Refusal) return login;
    await closeChallenge(attempt, challenge);
    return completeSignIn(attempt, login, { device, keepSignedIn: answer.keepSignedIn });
  });
}

/** Uses up any setup code, ends the person's other sessions and tells them. */
export async function replacePassword(
  attempt: Attempt,
  login: Login,
  passwordHash: string,
  keepSessionId?: string,
): Promise<void> {
  const change = attempt.changeBy(login);
  await attempt.tx
    .updateTable('logins')
    .set({ passwordHash, setupCodeHash: null, setupCodeExpiresAt: null })
    .where('id', '=', login.id)
    .execute();
  await endSessions(attempt.tx, login.id, keepSessionId);
  await auditPerson(change, login.person, login.passwordHash ? 'password_changed' : 'password_set');
  if (!login.passwordHash) return;
  const text = 'Your password was changed. If this was not you, tell us at once.';
  await textPerson(change, login.person, { phone: login.phone, text });
}

export async function setPassword(context: Context, answer: NewPassword, device: string): Promise<SignedIn> {
  await requireUncommon(answer.password);
  const passwordHash = await hashPassword(answer.password);
  return makeAttempt(context, async (attempt) => {
    const challenge = await answerChallenge(attempt, 'set_password', answer);
    if (challenge instanceof Refusal) return challenge;
    const [login] = challenge.logins;
    requireImpersonal(answer.password, factsOf(login));
    await closeChallenge(attempt, challenge);
    await replacePassword(attempt, login, passwordHash);
    return completeSignIn(attempt, login, { device, keepSignedIn: answer.keepSignedIn });
  });
}
