import { Secret, TOTP } from 'otpauth';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { hashSecret } from '../../../ids';
import type { Attempt } from './attempt';
import { auditPerson, findLoginOf, type Login, type Person, textPerson } from './logins';
import { endSessions } from './sessions';

const RECOVERY_CODES = 10;
// 120 bits cannot be searched, so a fast hash will do.
const RECOVERY_CODE_BYTES = 15;

type Authenticator = Row<'authenticators'>;

export function findAuthenticator(db: Db, loginId: string): Promise<Authenticator | undefined> {
  return db.selectFrom('authenticators').selectAll().where('loginId', '=', loginId).executeTakeFirst();
}

export function recoveryHashesOf(authenticator: Authenticator | undefined): string[] {
  return JSON.parse(authenticator?.recoveryHashes ?? '[]') as string[];
}

async function edit(tx: Db, loginId: string, edits: Partial<Authenticator>): Promise<void> {
  await tx.updateTable('authenticators').set(edits).where('loginId', '=', loginId).execute();
}

/** The codes have no 0, 1 or 8, so one that was typed is the letter that looks like it. */
function hashRecoveryCode(code: string): string {
  return hashSecret(code.toUpperCase().replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'));
}

/** Also puts the authenticator in force, since nobody may have one without them. */
export async function drawRecoveryCodes(tx: Db, loginId: string): Promise<string[]> {
  const codes = Array.from(
    { length: RECOVERY_CODES },
    () => new Secret({ size: RECOVERY_CODE_BYTES }).base32,
  );
  await edit(tx, loginId, { confirmed: true, recoveryHashes: JSON.stringify(codes.map(hashRecoveryCode)) });
  return codes.map((code) => code.replace(/.{4}(?!$)/g, '$&-'));
}

/** Accepts a code of the app or a recovery code, each once. The caller holds the login's failure counter. */
export async function spendCode(attempt: Attempt, login: Login, code: string): Promise<boolean> {
  const authenticator = await findAuthenticator(attempt.tx, login.id);
  if (!authenticator) return false;
  const timestamp = Date.parse(attempt.now);
  const app = new TOTP({ secret: authenticator.secret });
  const drift = /^\d{6}$/.test(code) ? app.validate({ token: code, timestamp, window: 1 }) : null;
  if (drift !== null) {
    const step = app.counter({ timestamp }) + drift;
    // A last step far ahead was stored while the server's clock was wrong, and must not shut its owner out.
    if (step <= authenticator.lastStep && authenticator.lastStep <= step + 2) return false;
    await edit(attempt.tx, login.id, { lastStep: step });
    return true;
  }

  const hashes = recoveryHashesOf(authenticator);
  const left = hashes.filter((hash) => hash !== hashRecoveryCode(code));
  if (left.length === hashes.length) return false;
  await edit(attempt.tx, login.id, { recoveryHashes: JSON.stringify(left) });
  const change = attempt.changeBy(login);
  await auditPerson(change, login.person, 'recovery_code_used');
  const text = `One of your recovery codes was used, and ${left.length} are left. If this was not you, tell us at once.`;
  await textPerson(change, login.person, { phone: login.phone, text });
  return true;
}

/** Back to SMS codes. Whoever may hold the lost phone is signed out. */
export async function dropAuthenticator(
  change: Change,
  person: Person,
  keepSessionId?: string,
): Promise<void> {
  const login = await findLoginOf(change.tx, person);
  if (!login?.hasAuthenticator) return;
  await change.tx.deleteFrom('authenticators').where('loginId', '=', login.id).execute();
  await endSessions(change.tx, login.id, keepSessionId);
  await auditPerson(change, person, 'authenticator_removed');
  const text =
    'Your authenticator app was removed, so you sign in by SMS again. If this was not you, tell us at once.';
  await textPerson(change, person, { phone: login.phone, text });
}
