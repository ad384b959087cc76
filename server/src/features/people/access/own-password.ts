import { Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { type Attempt, makeAttempt } from './attempt';
import { countFailure, holdCounters, isOpen } from './lockout';
import { factsOf, findLogins, type Login } from './logins';
import { hashPassword, matchesHash, requireImpersonal, requireUncommon } from './passwords';
import { replacePassword } from './second-step';
import { hasRecentPassword } from './sessions';

export async function loginOf(db: Db, caller: Caller): Promise<Login> {
  const [login] = await findLogins(db, [caller.loginId]);
  if (!login) throw new Refusal('not_signed_in', 'Sign in to continue');
  return login;
}

/** Runs `work` if the signed-in person knows their password. A wrong one counts as a failure and ends no session. */
export async function withOwnPassword<T>(
  context: Context,
  caller: Caller,
  { password, field = 'password' }: { password: string; field?: string },
  work: (attempt: Attempt, login: Login) => Promise<T | Refusal>,
): Promise<T> {
  const { passwordHash } = await loginOf(context.store.db, caller);
  const fits = passwordHash !== null && (await matchesHash(passwordHash, password));
  return makeAttempt(context, async (attempt) => {
    const counters = await holdCounters(attempt, [caller.loginId]);
    const login = await loginOf(attempt.tx, caller);
    if (!fits || login.passwordHash !== passwordHash || !isOpen(counters, login)) {
      return countFailure(attempt, counters, [login], { [field]: 'Incorrect details' });
    }
    await attempt.tx
      .updateTable('sessions')
      .set({ passwordEnteredAt: attempt.now })
      .where('id', '=', caller.sessionId)
      .execute();
    return work(attempt, login);
  });
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  await requireUncommon(newPassword, 'newPassword');
  const before = await loginOf(context.store.db, caller);
  requireImpersonal(newPassword, factsOf(before), 'newPassword');
  // A retry after a lost reply. Only a session that has just proved the password may learn this from a second guess.
  const inForce = hasRecentPassword(context, caller) && before.passwordHash;
  if (inForce && newPassword !== currentPassword && (await matchesHash(inForce, newPassword))) {
    return withOwnPassword(
      context,
      caller,
      { password: newPassword, field: 'currentPassword' },
      async () => {},
    );
  }
  const passwordHash = await hashPassword(newPassword);
  await withOwnPassword(
    context,
    caller,
    { password: currentPassword, field: 'currentPassword' },
    (attempt, login) => replacePassword(attempt, login, passwordHash, caller.sessionId),
  );
}
