import {
  type authenticatorRoutes,
  fieldRefusal,
  Refusal,
  type RouteReply,
  type RouteRequest,
} from '@lending/core';
import { Secret, TOTP } from 'otpauth';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { type Attempt, makeAttempt } from './attempt';
import { countFailure, holdCounters } from './lockout';
import { auditPerson, type Login, textPerson } from './logins';
import { loginOf, withOwnPassword } from './own-password';
import {
  drawRecoveryCodes,
  dropAuthenticator,
  findAuthenticator,
  recoveryHashesOf,
  spendCode,
} from './second-factor';
import { endSessions } from './sessions';

type Routes = typeof authenticatorRoutes;
type BothFactors = RouteRequest<Routes['remove']>['body'];

const alreadyOn = (): Refusal => new Refusal('conflict', 'You already sign in with an authenticator app');

export async function readAuthenticator(db: Db, caller: Caller): Promise<RouteReply<Routes['get']>> {
  const authenticator = await findAuthenticator(db, caller.loginId);
  return { on: authenticator?.confirmed ?? false, recoveryCodesLeft: recoveryHashesOf(authenticator).length };
}

export function startAuthenticator(
  context: Context,
  caller: Caller,
  password: string,
): Promise<RouteReply<Routes['start']>> {
  const secret = new Secret().base32;
  return withOwnPassword(context, caller, { password }, async ({ tx }, login) => {
    if (login.hasAuthenticator) throw alreadyOn();
    await tx
      .insertInto('authenticators')
      .values({ loginId: login.id, secret, confirmed: false, lastStep: 0, recoveryHashes: '[]' })
      .onConflict((conflict) => conflict.column('loginId').doUpdateSet({ secret }))
      .execute();
    // A colon would end the issuer early.
    const [issuer, label] = [login.organization.name, login.name].map((name) => name.replaceAll(':', ' '));
    return { secret, uri: new TOTP({ issuer, label, secret }).toString() };
  });
}

export function confirmAuthenticator(
  context: Context,
  caller: Caller,
  code: string,
): Promise<RouteReply<Routes['confirm']>> {
  return makeAttempt(context, async (attempt) => {
    await holdCounters(attempt, [caller.loginId]);
    const login = await loginOf(attempt.tx, caller);
    if (login.hasAuthenticator) throw alreadyOn();
    if (!(await spendCode(attempt, login, code))) {
      throw fieldRefusal('code', "That is not the code in your app. Check that your phone's clock is right.");
    }
    const change = attempt.changeBy(login);
    await endSessions(attempt.tx, login.id, caller.sessionId);
    await auditPerson(change, login.person, 'authenticator_added');
    const text = 'You now sign in with an authenticator app. If this was not you, tell us at once.';
    await textPerson(change, login.person, { phone: login.phone, text });
    return { recoveryCodes: await drawRecoveryCodes(attempt.tx, login.id) };
  });
}

function withBothFactors<T>(
  context: Context,
  caller: Caller,
  { password, code }: BothFactors,
  work: (attempt: Attempt, login: Login) => Promise<T>,
): Promise<T> {
  return withOwnPassword(context, caller, { password }, async (attempt, login) => {
    if (!login.hasAuthenticator) throw new Refusal('conflict', 'You sign in with SMS codes');
    if (await spendCode(attempt, login, code)) return work(attempt, login);
    return countFailure(attempt, await holdCounters(attempt, [login.id]), [login], {
      code: 'Incorrect details',
    });
  });
}

export function renewRecoveryCodes(
  context: Context,
  caller: Caller,
  factors: BothFactors,
): Promise<RouteReply<Routes['renewCodes']>> {
  return withBothFactors(context, caller, factors, async (attempt, login) => {
    await auditPerson(attempt.changeBy(login), login.person, 'recovery_codes_renewed');
    return { recoveryCodes: await drawRecoveryCodes(attempt.tx, login.id) };
  });
}

export function removeAuthenticator(context: Context, caller: Caller, factors: BothFactors): Promise<void> {
  return withBothFactors(context, caller, factors, (attempt, login) =>
    dropAuthenticator(attempt.changeBy(login), login.person, caller.sessionId),
  );
}
