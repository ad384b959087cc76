import { HOUR_MS, SETUP_CODE_HOURS } from '@lending/core';
import { futureFrom } from '../../../clock';
import type { Db } from '../../../db/tables';
import { LOCK_MS } from './lockout';

const NO_SETUP_CODE = { setupCodeHash: null, setupCodeExpiresAt: null };

/** Ends the locks, codes and sessions that a clock running ahead made to last longer than they may. */
export async function pullAccessBack(tx: Db, now: string): Promise<void> {
  const future = futureFrom(now);
  await tx.deleteFrom('lockouts').where('lockedUntil', '>', futureFrom(now, LOCK_MS)).execute();
  await tx.deleteFrom('challenges').where('sentAt', '>', future).execute();
  await tx.deleteFrom('sessions').where('passwordEnteredAt', '>', future).execute();
  await tx.updateTable('sessions').set({ lastSeenAt: now }).where('lastSeenAt', '>', future).execute();
  await tx
    .updateTable('logins')
    .set(NO_SETUP_CODE)
    .where('setupCodeExpiresAt', '>', futureFrom(now, SETUP_CODE_HOURS * HOUR_MS))
    .execute();
}

/** Any session or code in a backup may have been ended or used since. */
export async function endAllAccess(tx: Db): Promise<void> {
  await tx.deleteFrom('sessions').execute();
  await tx.deleteFrom('challenges').execute();
  await tx.updateTable('logins').set(NO_SETUP_CODE).where('setupCodeHash', 'is not', null).execute();
}
