import { exec } from 'node:child_process';
import { basename, resolve } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@lending/core';
import type { Context } from '../context';
import { writeOutcome } from '../db/outcomes';

const LONGEST_COPY_MS = 25 * MINUTE_MS;

/** The operator's shell command that takes a backup off this machine, and the environment to run it in. */
export interface CopyCommand {
  command: string;
  env: NodeJS.ProcessEnv;
}

/** The file's path travels in the environment, so that nothing in it is read as shell. */
export async function copyBackup(
  { store, clock }: Pick<Context, 'store' | 'clock'>,
  { command, env }: CopyCommand,
  file: string,
): Promise<void> {
  const record = (result: 'copied' | 'not_copied'): Promise<void> =>
    store.transact((tx) => writeOutcome(tx, { at: clock.now().toISOString(), result, name: basename(file) }));
  const options = {
    env: { ...env, BACKUP_FILE: resolve(file) },
    timeout: LONGEST_COPY_MS,
    maxBuffer: 2 ** 24,
  };
  try {
    await promisify(exec)(command, options);
  } catch (error) {
    await record('not_copied');
    // The error's own message repeats the command, which may hold a password.
    const { stderr = '', killed } = error as { stderr?: string; killed?: boolean };
    throw new Error(
      `BACKUP_COMMAND ${killed ? 'took too long' : 'failed'}. ${stderr.trim().slice(-500)}`.trim(),
    );
  }
  await record('copied');
}
