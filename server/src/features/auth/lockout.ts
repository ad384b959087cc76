import { MINUTE_MS, Refusal } from '@lending/core';
import { shiftedBy } from '../../clock';
import type { Row } from '../../db/tables';
import { type Attempt, incorrectDetails, retryDetails } from './attempt';
import { auditPerson, type Login } from './logins';

const MAX_FAILURES = 5;
const LOCK_MS = 15 * MINUTE_MS;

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

/** Null where none of the counters is locked. */
export function lockRefusal(counters: Counter[], now: string): Refusal | null {
  const until = counters.flatMap(({ lockedUntil }) => lockedUntil ?? []).sort()[0];
  if (!until) return null;
  const retry = retryDetails(until, now);
  const minutes = Math.ceil(retry.retryAfterSeconds / 60);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  return new Refusal('locked', `Too many wrong tries. Try again in ${wait}.`, retry);
}

/** Counts a failure against each counter that is not locked already, and returns what to answer. */
export async function countFailure(
  attempt: Attempt,
  counters: Counter[],
  logins: Login[],
  fields?: Record<string, string>,
): Promise<Refusal> {
  const { tx, now } = attempt;
  let retry = {};
  for (const counter of counters.filter(({ lockedUntil }) => !lockedUntil)) {
    const failures = counter.failures + 1;
    const lockedUntil = failures >= MAX_FAILURES ? shiftedBy(now, LOCK_MS) : null;
    await tx
      .updateTable('lockouts')
      .set({ failures, lockedUntil })
      .where('subject', '=', counter.subject)
      .execute();
    if (!lockedUntil) continue;
    retry = retryDetails(lockedUntil, now);
    const login = logins.find(({ id }) => id === counter.subject);
    if (login)
      await auditPerson(attempt.changeBy(login, { kind: 'system', id: null }), login.person, 'locked');
  }
  return lockRefusal(counters, now) ?? incorrectDetails({ ...retry, ...(fields && { fields }) });
}

export async function resetCounter({ tx }: Pick<Attempt, 'tx'>, loginId: string): Promise<void> {
  await tx.deleteFrom('lockouts').where('subject', '=', loginId).execute();
}
