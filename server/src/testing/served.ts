import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import type { StoreLocation } from '../db/open';
import type { StaffKey } from '../demo/lender';
import { openSession } from '../features/people/access/sessions';
import type { Reply } from './api';
import { type RunningServer, startLending } from './command';
import { scratchDatabase } from './database';
import { startLender, type TestLender } from './lender';

/** A lender on the given PostgreSQL server, or on SQLite, whatever the run's default is. */
export function startLenderOn(
  serverUrl: string | 'sqlite',
  options?: Parameters<typeof startLender>[0],
): Promise<TestLender> {
  vi.stubEnv('TEST_DATABASE_URL', serverUrl === 'sqlite' ? undefined : serverUrl);
  return startLender(options).finally(() => vi.unstubAllEnvs());
}

/** An empty place for a database, removed when the current test ends. */
export async function scratchLocation(serverUrl?: string | 'sqlite'): Promise<StoreLocation> {
  const location = await scratchDatabase(serverUrl === 'sqlite' ? '' : serverUrl);
  onTestFinished(location.remove);
  return location;
}

/** The built command in its own process, killed when the current test ends. */
export async function serveForTest(...args: Parameters<typeof startLending>): Promise<RunningServer> {
  const server = await startLending(...args);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** The arguments that serve a test lender's database. */
export function demoOn({ dataDir, databaseUrl }: StoreLocation): string[] {
  return ['demo', '--empty', '--data', dataDir, ...(databaseUrl ? ['--database', databaseUrl] : [])];
}

/** A session that any server on the lender's database accepts. */
export function tokenOf({ demo, staffIds }: TestLender, who: StaffKey): Promise<string> {
  return demo.context.store.transact(async (tx) => {
    const logins = tx.selectFrom('logins').select('id').where('staffId', '=', staffIds[who]);
    const session = {
      loginId: (await logins.executeTakeFirstOrThrow()).id,
      device: 'Test',
      keepSignedIn: true,
    };
    return openSession(tx, session, demo.clock.now().toISOString());
  });
}

/** Records 100 in cash over the network. */
export async function payOverHttp(
  url: string,
  token: string,
  accountId: string,
  id = randomUUID(),
): Promise<Reply> {
  const reply = await fetch(`${url}/accounts/${accountId}/payments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ id, channel: 'cash', amount: 100 }),
  });
  return { status: reply.status, body: await reply.json() };
}
