import type { Ddl } from '../../ddl';

// Whatever the first release changes, it audits in the same transaction.

/** Waits for changes that are under way and holds up new ones, as SQLite's one write lock already does. */
export async function holdEarlierServers({ engine, run }: Ddl): Promise<void> {
  if (engine === 'postgres') await run('lock table audit in exclusive mode');
}

/** A server of the first release that is still running fails on this column, and so can save nothing. */
export function shutOutEarlierServers({ run }: Ddl): Promise<void> {
  return run('alter table audit rename column "actorKind" to "actorType"');
}
