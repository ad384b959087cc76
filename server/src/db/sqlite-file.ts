import Database from 'better-sqlite3';
import { codeOf } from './faults';
import { openReaderThread } from './sqlite-reader';

/** Writes a compact snapshot to `target`, on a thread of its own. Writers carry on meanwhile. */
export async function copyDatabase(file: string, target: string): Promise<void> {
  const source = openReaderThread(file);
  try {
    await source.run('vacuum into ?', [target]);
  } finally {
    await source.close();
  }
}

/** Reads every page and index, and throws unless the file is a whole database of this product. */
export async function checkDatabaseFile(file: string): Promise<void> {
  const reader = openReaderThread(file);
  try {
    const { rows } = await reader.run('pragma integrity_check(1)', []);
    const [{ integrity_check: verdict }] = rows as [{ integrity_check: string }];
    if (verdict !== 'ok') throw new Error(verdict.replaceAll('\n', ' '));
    await reader.run('select version from migrations', []);
  } finally {
    await reader.close();
  }
}

/** Opens the file and shuts everyone else out until it is closed. Refuses while a server has it open. */
export function openAlone(file: string): Database.Database {
  const database = new Database(file, { fileMustExist: true, timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return database;
  } catch (error) {
    database.close();
    throw codeOf(error).startsWith('SQLITE_BUSY')
      ? new Error(`${file} is in use. Stop the server first.`)
      : error;
  }
}

/** The tables that hold records, each after those that it refers to. Search indexes fill themselves. */
export function recordTables(database: Database.Database): string[] {
  return database
    .prepare<[], string>(
      `select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'
       and name in (select name from pragma_table_list where type = 'table') order by rowid`,
    )
    .pluck()
    .all();
}
