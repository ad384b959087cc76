import { dayIn, Refusal, type RefusalDetails } from '@lending/core';
import type { Actor } from '../../../caller';
import type { Change } from '../../../change';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import type { Login } from './logins';

/** A transaction that tries someone's secret. It may touch logins in several organizations. */
export interface Attempt {
  tx: Db;
  now: string;
  /** The same transaction, as a change in the login's organization made by its owner or by `actor`. */
  changeBy(login: Login, actor?: Actor): Change;
}

/** A refusal that `work` returns is thrown after the commit, so that the failure behind it stays counted. */
export async function makeAttempt<T>(
  context: Context,
  work: (attempt: Attempt) => Promise<T | Refusal>,
): Promise<T> {
  const jobs = new Set<string>();
  const outcome = await context.store.transact((tx) => {
    const instant = context.clock.now();
    const now = instant.toISOString();
    const changeBy: Attempt['changeBy'] = ({ organization, person }, actor) => ({
      tx,
      now,
      organization,
      actor: actor ?? { kind: person.kind === 'staff' ? 'staff' : 'customer', id: person.id },
      today: dayIn(instant, organization.timezone),
      wake: (job) => jobs.add(job),
    });
    return work({ tx, now, changeBy });
  });
  for (const job of jobs) context.wake.emit(job);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** The wait is given in seconds too, because a phone's clock may be wrong. */
export function retryDetails(retryAt: string, now: string): { retryAt: string; retryAfterSeconds: number } {
  return { retryAt, retryAfterSeconds: Math.ceil((Date.parse(retryAt) - Date.parse(now)) / 1000) };
}

export function incorrectDetails(details?: RefusalDetails): Refusal {
  return new Refusal('incorrect_details', 'Incorrect details', details);
}
