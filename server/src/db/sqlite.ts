import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, type Logger, type QueryResult } from 'kysely';
import { codeOf } from './faults';
import { type RunSql, sqliteDialect } from './sqlite-dialect';
import { openReaderThread } from './sqlite-reader';
import { createRunner } from './sqlite-runner';
import type { Store } from './store';
import type { Db, Tables } from './tables';

interface Waiting {
  /** Does the work, and returns how to answer its caller once the commit is safe. */
  work(tx: Db): Promise<() => void>;
  reject(error: unknown): void;
}

const BEGIN = 'begin immediate';
const LONGEST_WAIT_MS = 10_000;
const LEAST_ROOM_BYTES = 2 ** 20;

export const SQLITE_SETTINGS = [
  'journal_mode = WAL',
  // The driver's default in WAL mode can lose the last commits in a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  // In pages. Copying the log back less often writes each busy page fewer times, but stops the server for longer.
  'wal_autocheckpoint = 2500',
  // The log grows while a backup reads, and would otherwise stay that large.
  `journal_size_limit = ${64 * 2 ** 20}`,
];

/**
 * SQLite's own wait for another process's write stops the event loop, and looks so seldom that it misses the
 * pauses in an import.
 */
async function beginWhenFree(database: Database.Database): Promise<QueryResult<unknown>> {
  const endMs = performance.now() + LONGEST_WAIT_MS;
  for (;;) {
    try {
      database.exec(`pragma busy_timeout = 0; ${BEGIN}`);
      return { rows: [] };
    } catch (error) {
      if (!codeOf(error).startsWith('SQLITE_BUSY') || performance.now() > endMs) throw error;
    } finally {
      database.exec(`pragma busy_timeout = ${LONGEST_WAIT_MS}`);
    }
    await sleep(1);
  }
}

export function openSqlite(file: string, log?: Logger): Store {
  const database = new Database(file, { timeout: LONGEST_WAIT_MS });
  for (const setting of SQLITE_SETTINGS) database.pragma(setting);

  const run = createRunner(database);
  const runInTurn: RunSql = (sql, parameters) =>
    sql === BEGIN ? beginWhenFree(database) : run(sql, parameters);
  const db = new Kysely<Tables>({ dialect: sqliteDialect([runInTurn], BEGIN), log });
  // With two, a report's sums run side by side, and Home need not wait for them.
  const readerThreads = [openReaderThread(file), openReaderThread(file)];
  const waiting: Waiting[] = [];

  async function runAlone(tx: Db, { work, reject }: Waiting): Promise<() => void> {
    run('savepoint work', []);
    try {
      return await work(tx);
    } catch (error) {
      if (!database.inTransaction) throw error;
      run('rollback to work', []);
      return () => reject(error);
    } finally {
      if (database.inTransaction) run('release work', []);
    }
  }

  /** Transactions that arrive together share one sync to disk. Nobody is answered before it. */
  async function commitWaiting(): Promise<void> {
    const batch = waiting.splice(0);
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const item of batch) answers.push(await runAlone(tx, item));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const item of batch) item.reject(error);
    }
  }

  // Sharing a commit takes a savepoint, inside which each statement costs more than the one before.
  const transact: Store['transact'] = (work, length) =>
    length === 'long'
      ? db.transaction().execute(work)
      : new Promise((resolve, reject) => {
          if (waiting.length === 0) setImmediate(commitWaiting);
          waiting.push({ work: (tx) => work(tx).then((value) => () => resolve(value)), reject });
        });

  return {
    engine: 'sqlite',
    db,
    reader: new Kysely<Tables>({
      dialect: sqliteDialect(
        readerThreads.map((thread) => thread.run),
        'begin',
      ),
    }),
    transact,
    transactOne: transact,
    async hasRoom() {
      const { bavail, bsize } = await statfs(file);
      return bavail * bsize >= LEAST_ROOM_BYTES;
    },
    async close() {
      await Promise.all(readerThreads.map((thread) => thread.close()));
      database.close();
    },
  };
}
