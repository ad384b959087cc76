import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { runLending, startLending } from '../../server/src/testing/command';
import { type JsonApi, jsonApi } from './api';
import { credentialsOf, type Who } from './people';
import { standInAt } from './standin';

const START = '2027-01-15T05:00:00Z';

export interface LenderOptions {
  /** "empty" (the default) is the demo without clients; "live" is `lending serve`, which has no stand-in. */
  kind?: 'empty' | 'demo' | 'live';
  /** The default is 08:00 on 15 January 2027 in Kampala. A live server has the system's clock. */
  now?: string;
  currency?: string;
  /** For `restart`: another build's `lending.js`. */
  program?: string;
}

function commandLine(data: string, { kind = 'empty', now = START, currency }: LenderOptions) {
  return [
    kind === 'live' ? 'serve' : 'demo',
    ...['--data', data],
    ...(kind === 'empty' ? ['--empty'] : []),
    ...(kind === 'live' ? [] : ['--now', now]),
    ...(currency ? ['--currency', currency] : []),
  ];
}

/** The built server in its own process, on a fresh data folder. */
export async function startLender(options: LenderOptions) {
  const data = await mkdtemp(join(tmpdir(), 'lending-e2e-'));
  let server = await startLending(commandLine(data, options));
  const { url, port } = server;
  const standIn = standInAt(`http://127.0.0.1:${port + 1}`);
  const sessions = new Map<string, JsonApi>();

  async function newSession(who: Who) {
    const { phone, password } = credentialsOf(who);
    const anyone = jsonApi(url);
    let challengeId;
    const code = await standIn.codeSentBy(phone, async () => {
      ({ challengeId } = await anyone.post('/auth/sign-in', { identifier: phone, password }));
    });
    const { token } = await anyone.post('/auth/verify-code', { challengeId, code, keepSignedIn: true });
    return jsonApi(url, token);
  }

  return {
    url,
    standIn,
    output: () => server.output(),
    /** Runs another command, such as `messages` or `verify`, on this lender's data. */
    run: (...args: string[]) => runLending([...args, '--data', data]),

    /** The API as that person, who signs in again only if their last session has ended. */
    async as(who: Who) {
      const key = JSON.stringify(credentialsOf(who));
      await sessions
        .get(key)
        ?.get('/me')
        .catch(() => sessions.delete(key));
      if (!sessions.has(key)) sessions.set(key, await newSession(who));
      return sessions.get(key)!;
    },

    /** Makes the demo a lender with no gateway, until it is restarted. */
    disconnectGateway: () =>
      new Database(join(data, 'lending.db'))
        .exec('update organizations set "gatewaySettings" = null')
        .close(),

    stop: () => server.stop(),
    async restart(changes: LenderOptions = {}) {
      await server.stop();
      const wrap = ([node, built, ...args]: string[]) => [node!, changes.program ?? built!, ...args];
      server = await startLending(commandLine(data, { ...options, ...changes }), { port, wrap });
    },
    async remove() {
      await server.stop('SIGKILL');
      await rm(data, { recursive: true, force: true });
    },
  };
}

export type Lender = Awaited<ReturnType<typeof startLender>>;
