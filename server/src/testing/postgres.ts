import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** A throw-away PostgreSQL cluster on loopback. */
interface TestPostgres {
  url: string;
  folder: string;
  start(): Promise<void>;
  /** "immediate" is a crash: nothing is flushed, and the next start recovers from the log. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  /** Stops the cluster if it runs, and deletes its files. */
  remove(): Promise<void>;
}

function programFolder(): string {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('These tests need PostgreSQL. Install it, with initdb on PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
export function otherUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres({ fsync = false } = {}): Promise<TestPostgres> {
  const programs = programFolder();
  const user = otherUser();
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'lending-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(join(programs, program), ['-D', folder, ...args], { cwd: folder, ...user });
  };

  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C', '--no-sync');
  // Without fsync a commit still survives the death of every process; only the machine's own would lose it.
  await appendFile(
    join(folder, 'postgresql.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nfsync = ${fsync}\nmax_connections = 300\n`,
  );
  const postgres: TestPostgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    start: () => run('pg_ctl', '--wait', '--log', join(folder, 'server.log'), 'start'),
    stop: (mode = 'fast') => run('pg_ctl', '--wait', '--mode', mode, 'stop'),
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await postgres.stop('immediate');
      await rm(folder, { recursive: true, force: true });
    },
  };
  await postgres.start();
  return postgres;
}
