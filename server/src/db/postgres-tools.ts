import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { promisify } from 'node:util';
import { codeOf } from './faults';

/** A database, and the environment in which to run PostgreSQL's own programs on it. */
export interface PostgresAccess {
  databaseUrl: string;
  env: NodeJS.ProcessEnv;
}

async function run(program: string, args: string[], env: NodeJS.ProcessEnv): Promise<void> {
  await promisify(execFile)(program, args, { env }).catch((error: Error & { stderr?: string }) => {
    throw new Error(
      codeOf(error) === 'ENOENT'
        ? `${program} was not found. Install PostgreSQL's client programs, as new as the database server.`
        : error.stderr?.trim() || error.message,
    );
  });
}

/** The password goes in the environment, since anyone on the machine can read a command line. */
function runOn({ databaseUrl, env }: PostgresAccess, program: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const password = url.password && { PGPASSWORD: decodeURIComponent(url.password) };
  url.password = '';
  return run(program, ['--no-password', `--dbname=${url.href}`, ...args], {
    PGCONNECT_TIMEOUT: '10',
    ...env,
    ...password,
  });
}

export function dumpDatabase(access: PostgresAccess, file: string): Promise<void> {
  return runOn(access, 'pg_dump', ['--format=custom', `--file=${file}`]);
}

/** Reads the dump to its end, and throws unless it is whole. */
export function checkDump({ env }: PostgresAccess, file: string): Promise<void> {
  return run('pg_restore', [`--file=${devNull}`, '--', file], env);
}

/** All or nothing. */
export function loadDump(access: PostgresAccess, file: string): Promise<void> {
  return runOn(access, 'pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--no-acl',
    '--no-comments',
    '--',
    file,
  ]);
}
