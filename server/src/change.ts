import { type Day, dayIn } from '@lending/core';
import type { Author } from './caller';
import type { Context } from './context';
import type { Db } from './db/tables';

/** One transaction, with who is making it and when. */
export interface Change extends Author {
  tx: Db;
  now: string;
  today: Day;
  /** Runs a background job as soon as the transaction has committed. */
  wake(job: string): void;
}

export function todayOf(context: Context, { organization }: Pick<Author, 'organization'>): Day {
  return dayIn(context.clock.now(), organization.timezone);
}

/** For a read that needs the instant and the day to agree. */
export function timeOf(
  context: Context,
  { organization }: Pick<Author, 'organization'>,
): Pick<Change, 'now' | 'today'> {
  const instant = context.clock.now();
  return { now: instant.toISOString(), today: dayIn(instant, organization.timezone) };
}

/** A throw rolls everything back. `work` may run twice, so it awaits nothing but `change.tx`. */
export async function makeChange<T>(
  context: Context,
  { organization, actor, hasStandardWordings }: Author,
  work: (change: Change) => Promise<T>,
  length?: 'long',
): Promise<T> {
  const jobs = new Set<string>();
  const result = await context.store.transact((tx) => {
    const instant = context.clock.now();
    const today = dayIn(instant, organization.timezone);
    const now = instant.toISOString();
    return work({ tx, organization, actor, hasStandardWordings, now, today, wake: (job) => jobs.add(job) });
  }, length);
  for (const job of jobs) context.wake.emit(job);
  return result;
}
