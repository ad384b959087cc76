import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { DAY_MS } from '@lending/core';
import { checkDatabaseFile, copyDatabase } from '../db/sqlite-file';

const UNFINISHED = '.unfinished';

/** An instant as part of a file's name, such as 2027-01-06T093000Z. */
export function stampOf(instant: Date): string {
  return instant.toISOString().replace(/:|\.\d+/g, '');
}

async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** After a power cut, `target` is either whole or absent. */
export async function putInPlace(file: string, target: string): Promise<void> {
  await syncToDisk(file);
  await rename(file, target);
  if (process.platform !== 'win32') await syncToDisk(dirname(target));
}

/** A backup that filled the disk would stop payments. */
async function requireRoom(file: string, folder: string): Promise<void> {
  const [{ size }, { bavail, bsize }] = await Promise.all([stat(file), statfs(folder)]);
  if (bavail * bsize < size * 1.2) throw new Error(`There is not enough room in ${folder} for a backup.`);
}

/** Copies a database that may be in use, checks the copy, and only then gives it its name. */
export async function takeBackup(file: string, target: string): Promise<void> {
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`);
  const folder = dirname(target);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await requireRoom(file, folder);
  const unfinished = join(folder, `${basename(target)}.${randomUUID()}${UNFINISHED}`);
  try {
    await copyDatabase(file, unfinished);
    await checkDatabaseFile(unfinished);
    await putInPlace(unfinished, target);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** Removes what a crash in the middle of a backup left behind. */
export async function removeUnfinished(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    if (name.includes(UNFINISHED) && (await stat(path)).mtimeMs < Date.now() - DAY_MS) await rm(path);
  }
}
