import type { Db } from './tables';

export type Engine = 'sqlite' | 'postgres';

export interface Store {
  engine: Engine;
  /** For short reads. Never use it inside `transact`: on SQLite it would wait for that transaction. */
  db: Db;
  /** For reads that take long, such as reports. They hold up neither payments nor the event loop. */
  reader: Db;
  /**
   * Runs `work` atomically and resolves once it is on disk. `work` may run again after losing a race,
   * so it must await nothing but `tx`. Work of hundreds of statements says that it is `long`.
   */
  transact<T>(work: (tx: Db) => Promise<T>, length?: 'long'): Promise<T>;
  /** The same for work that is one statement, which spares PostgreSQL a begin and a commit. */
  transactOne<T>(statement: (tx: Db) => Promise<T>): Promise<T>;
  /** False while the disk is known to be too full for a write. */
  hasRoom(): Promise<boolean>;
  close(): Promise<void>;
}
