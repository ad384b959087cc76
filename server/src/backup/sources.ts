import { stat } from 'node:fs/promises';
import { sql } from 'kysely';
import { checkDump, dumpDatabase, type PostgresAccess } from '../db/postgres-tools';
import { checkDatabaseFile, copyDatabase } from '../db/sqlite-file';
import type { Db } from '../db/tables';

/** A database that can be copied to one file while it is in use. */
export interface BackupSource {
  extension: 'db' | 'dump';
  /** About as many as a copy can take. */
  bytes(): Promise<number>;
  /** Writes the copy and reads it back. */
  copyTo(target: string): Promise<void>;
}

export function sqliteSource(file: string): BackupSource {
  return {
    extension: 'db',
    bytes: async () => (await stat(file)).size,
    copyTo: (target) => copyDatabase(file, target).then(() => checkDatabaseFile(target)),
  };
}

export function postgresSource(db: Db, access: PostgresAccess): BackupSource {
  const size = sql<{ bytes: number }>`select pg_database_size(current_database()) as bytes`;
  return {
    extension: 'dump',
    bytes: async () => (await size.execute(db)).rows[0]?.bytes ?? 0,
    copyTo: (target) => dumpDatabase(access, target).then(() => checkDump(access, target)),
  };
}
