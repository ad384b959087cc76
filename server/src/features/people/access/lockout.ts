import { MINUTE_MS, Refusal } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Row } from '../../../db/tables';
import { type Attempt, incorrectDetails, retryDetails } from './attempt';
import { auditPerson, type Login } from './logins';

const MAX_FAILURES = 5;
export const LOCK_MS = 15 * MINUTE_MS;

export type Counter = Pick<Row<'lockouts'>, 'subject' | 'failures' | 'lockedUntil'>;

/**
 * Holds the subjects' counters until the transaction ends. Guesses that arrive together are therefore
 * judged one after another, and those behind the fifth failure learn nothing.
 */
export async function holdCounters({ tx, now }: Attempt, subjects: string[]): Promise<Counter[]> {
  const rows = await tx
    .insertInto('lockouts')
    .values([...subjects].sort().map((subject) => ({ subject, failures: 0, createdAt: now })))
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet((eb) => ({ failures: eb.ref('lockouts.failures') })),
    )
    .returning(['subject', 'failures', 'lockedUntil'])
    .execute();
  return rows.map((row) =>
    row.lockedUntil && row.lockedUntil <= now ? { ...row, failures: 0, lockedUntil: null } : row,
  );
}

export function isOpen(counters: Counter[], login: Login): boolean {
  return counters.some(({ subject, lockedUntil }) => subject === login.id && !lockedUntil);
}

function lockMessage(until: string, now: string): string {
  const minutes = Math.ceil(retryDetails(until, now).retryAfterSeconds / 60);
  return `Too many wrong tries. Try again in ${minutes === 1 ? '1 minute' : `${minutes} minutes`}.`;
}

/** Null while any of the counters is open: on a shared phone, one person's lock is no news to another. */
export function lockRefusal(counters: Counter[], now: string): Refusal | null {
  const [until] = counters.map(({ lockedUntil }) => lockedUntil ?? '').sort();
  return until ? new Refusal('locked', lockMessage(until, now), retryDetails(until, now)) : null;
}

/** Counts a failure against each counter that is not locked already, and returns what to answer. */
export async function countFailure(
  attempt: Attempt,
  counters: Counter[],
  logins: Login[],
  fields?: Record<string, string>,
): Promise<Refusal> {
  const { tx, now } = attempt;
  const open = counters.filter(({ lockedUntil }) => !lockedUntil);
  for (const counter of open) {
    const failures = counter.failures + 1;
    const lockedUntil = failures >= MAX_FAILURES ? shiftedBy(now, LOCK_MS) : null;
    await tx
      .updateTable('lockouts')
      .set({ failures, lockedUntil })
      .where('subject', '=', counter.subject)
      .execute();
    if (!lockedUntil) continue;
    const login = logins.find(({ id }) => id === counter.subject);
    if (login)
      await auditPerson(attempt.changeBy(login, { kind: 'system', id: null }), login.person, 'locked');
  }
  if (open.some(({ failures }) => failures + 1 < MAX_FAILURES)) return incorrectDetails({ fields });
  const until = shiftedBy(now, LOCK_MS);
  const notices = fields && Object.keys(fields).map((name) => [name, lockMessage(until, now)]);
  const lockBegins = { ...retryDetails(until, now), fields: notices && Object.fromEntries(notices) };
  return lockRefusal(counters, now) ?? incorrectDetails(lockBegins);
}

export async function resetCounter({ tx }: Pick<Attempt, 'tx'>, loginId: string): Promise<void> {
  await tx.deleteFrom('lockouts').where('subject', '=', loginId).execute();
}
