import { HOUR_MS, type NewSetupCode, SETUP_CODE_HOURS, type SetupCode } from '@lending/core';
import type { Change } from '../../../change';
import { shiftedBy } from '../../../clock';
import { requireAsSeen } from '../../../seen';
import { randomDigits } from './challenges';
import { auditPerson, ensureLogin, findLoginOf, type Person } from './logins';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';

interface DrawnCode {
  digits: string;
  hash: string;
}

/** Eight digits are few enough to search, so they get a password's slow hash. Call it before the transaction. */
export async function drawSetupCode(): Promise<DrawnCode> {
  const digits = randomDigits(8);
  return { digits, hash: await hashPassword(digits) };
}

/** Replaces any earlier code. The person's password, if they have one, works until they use this. */
export async function issueSetupCode(
  change: Change,
  person: Person,
  { digits, hash }: DrawnCode,
  asked?: NewSetupCode,
): Promise<SetupCode> {
  const earlierEnds = (await findLoginOf(change.tx, person))?.setupCodeExpiresAt ?? '';
  requireAsSeen({ codeWaiting: earlierEnds > change.now }, asked?.seen);
  const expiresAt = shiftedBy(change.now, SETUP_CODE_HOURS * HOUR_MS);
  await change.tx
    .updateTable('logins')
    .set({ setupCodeHash: hash, setupCodeExpiresAt: expiresAt })
    .where('id', '=', await ensureLogin(change, person))
    .execute();
  await auditPerson(change, person, 'setup_code_issued');
  return { setupCode: `${digits.slice(0, 4)}-${digits.slice(4)}`, expiresAt };
}

/** Nothing from before a deactivation works again after a reactivation, except the password. */
export async function withdrawAccess(change: Change, person: Person): Promise<void> {
  const loginId = await ensureLogin(change, person);
  await endSessions(change.tx, loginId);
  await change.tx
    .updateTable('logins')
    .set({ setupCodeHash: null, setupCodeExpiresAt: null })
    .where('id', '=', loginId)
    .execute();
}
