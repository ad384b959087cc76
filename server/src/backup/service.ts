import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { DAY_MS } from '@lending/core';
import type { Context } from '../context';
import { type Outcome, writeOutcome } from '../db/outcomes';
import type { BackupSource } from './sources';

const UNFINISHED = '.unfinished';
const SPARE_MB = 200;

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

function requireUnusedName(target: string): void {
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`);
}

class NoRoom extends Error {}

/** A backup that took the last room would stop payments. */
async function requireRoom(source: BackupSource, folder: string): Promise<void> {
  const [bytes, { bavail, bsize }] = await Promise.all([source.bytes(), statfs(folder)]);
  if (bavail * bsize >= bytes * 1.2 + SPARE_MB * 2 ** 20) return;
  throw new NoRoom(`There is not enough room in ${folder} for a backup and ${SPARE_MB} MB to spare.`);
}

/** Copies a database that may be in use, checks the copy, and only then gives it its name. */
export async function takeBackup(source: BackupSource, target: string): Promise<void> {
  requireUnusedName(target);
  const folder = dirname(target);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await requireRoom(source, folder);
  const unfinished = join(folder, `${basename(target)}.${randomUUID()}${UNFINISHED}`);
  try {
    await source.copyTo(unfinished);
    await putInPlace(unfinished, target);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** The same, with its outcome left in the database for an administrator to see. */
export async function takeAndRecordBackup(
  { store, clock }: Pick<Context, 'store' | 'clock'>,
  source: BackupSource,
  target: string,
): Promise<void> {
  requireUnusedName(target);
  const at = clock.now().toISOString();
  // A database that cannot be written to is the one most in need of a copy. Without the note, a backup reads as overdue.
  const record = (outcome: Outcome): Promise<void> =>
    store.transact((tx) => writeOutcome(tx, outcome)).catch(() => {});
  try {
    await takeBackup(source, target);
  } catch (error) {
    await record({ at, result: 'failed', cause: error instanceof NoRoom ? 'no_room' : 'other' });
    throw error;
  }
  await record({ at, result: 'taken' });
}

/** Removes what a crash in the middle of a backup left behind. */
export async function removeUnfinished(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    if (name.includes(UNFINISHED) && (await stat(path)).mtimeMs < Date.now() - DAY_MS) await rm(path);
  }
}
