import { accessSync, chmodSync, constants, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { codeOf } from './faults';

const OWNER_ONLY = 0o700;
const OUR_FILES = /^(lending\.db.*|backups|lost\+found)$/;

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'lending.db');
}

export function backupFolder(dataDir: string): string {
  return join(dataDir, 'backups');
}

/** For a command that would mislead if a mistyped folder gave it a new, empty database. */
export function existingDatabaseFile(dataDir: string): string {
  const file = databaseFile(dataDir);
  if (existsSync(file)) return file;
  throw new Error(`There is no database in ${dataDir}. Name the data folder with --data.`);
}

export function prepareDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY });
    accessSync(dataDir, constants.W_OK);
    // A folder that also holds other things, such as a home folder, is not ours to close. Our files are private anyway.
    if (readdirSync(dataDir).every((name) => OUR_FILES.test(name))) chmodSync(dataDir, OWNER_ONLY);
  } catch (error) {
    throw new Error(
      `Cannot write to the data folder ${dataDir} (${codeOf(error)}). Choose another with --data.`,
    );
  }
}
