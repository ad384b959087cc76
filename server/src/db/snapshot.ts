import type { Store } from './store';
import type { Db } from './tables';

/** For a short read of several queries that must agree with each other. `read` must use only the `db` it is given. */
export function readSnapshot<T>({ engine, db }: Store, read: (db: Db) => Promise<T>): Promise<T> {
  // SQLite's writes share this one connection, so holding it is enough, and takes no lock from a command.
  if (engine === 'sqlite') return db.connection().execute(read);
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
