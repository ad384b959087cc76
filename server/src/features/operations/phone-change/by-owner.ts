import { type Challenge, fieldRefusal, Refusal, requirePhone } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { incorrectDetails, makeAttempt } from '../../people/access/attempt';
import { answerChallenge, closeChallenge, startChallenge } from '../../people/access/challenges';
import { withOwnPassword } from '../../people/access/own-password';
import { lockClient } from '../../people/clients/queries';
import { changeStaffPhone } from '../../people/staff/phone';
import { changeClientPhone } from './service';

export function startPhoneChange(
  context: Context,
  caller: Caller,
  typed: { phone: string; password: string },
): Promise<Challenge> {
  const phone = requirePhone(typed.phone, caller.organization.country);
  return withOwnPassword(context, caller, typed, (attempt, login) => {
    if (login.phone === phone) throw fieldRefusal('phone', 'This is already your number');
    return startChallenge(attempt, 'change_phone', [login], phone);
  });
}

export function confirmPhoneChange(
  context: Context,
  caller: Caller,
  answer: { challengeId: string; code: string },
): Promise<{ phone: string }> {
  return makeAttempt(context, async (attempt) => {
    const client = caller.role === 'customer' && (await lockClient(attempt.tx, caller.scope, caller.id));
    const challenge = await answerChallenge(attempt, 'change_phone', answer);
    if (challenge instanceof Refusal) return challenge;
    const [login] = challenge.logins;
    if (login.id !== caller.loginId) return incorrectDetails();
    const { phone } = challenge.row;
    await closeChallenge(attempt, challenge);
    const [change, keepSessionId] = [attempt.changeBy(login), caller.sessionId];
    if (client) await changeClientPhone(change, client, phone, keepSessionId);
    else await changeStaffPhone(change, caller.id, { from: login.phone, to: phone, keepSessionId });
    return { phone };
  });
}
