import { type Day, MINUTE_MS } from '@lending/core';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { type Clock, systemClock } from '../clock';
import { openStore, type StoreLocation } from '../db/open';
import { type DemoOptions, type RunningDemo, startDemo } from '../demo/demo';
import {
  connectStandIn,
  createDemoLender,
  type DemoLender,
  demoPasswordHash,
  type StaffKey,
} from '../demo/lender';
import { openSession } from '../features/people/access/sessions';
import { newId } from '../ids';
import { type Api, apiOf, type Json } from './api';
import { scratchDatabase } from './database';
import { type Fixtures, fixturesOf } from './fixtures';

/** One organization's people, each signed in, and shortcuts for setting a scene through the real routes. */
export type Team = DemoLender & Record<StaffKey, Api> & Fixtures;

export interface TestLender extends Team {
  /** The running server: its context, stand-in, worker and clock. */
  demo: RunningDemo;
  location: StoreLocation;
  nobody: Api;
  withToken(token: string): Api;
  /** A token that any server on this database accepts. */
  tokenFor(owner: 'staffId' | 'clientId', id: string): Promise<string>;
  /** A session of its own for a staff member or a client. */
  signIn(owner: 'staffId' | 'clientId', id: string): Api;
  /** Gives the client a login with the demo's password, and signs them in. */
  customer(clientId: string): Api;
  /** A second organization on the same server. */
  addOrganization(): Promise<Team>;
  /** Calls one of the stand-in's control routes: a GET, or a POST when there is a body. */
  standIn(path: string, body?: object): Promise<Json>;
  /** The worker runs only here and when the clock moves, so tests see each state in turn. */
  work(): Promise<void>;
  /** Moves the clock to an instant, or to 08:00 in Kampala on a day, and runs the work then due. */
  moveTo(when: Day | string): Promise<void>;
  /** Stops the server and the stand-in, and starts them again on the same database. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

const START = '2027-01-15T05:00:00Z';

/** Gains a millisecond at each reading, so events keep their order and no deadline passes because the machine is slow. */
function steppingClock(): Clock {
  let nowMs = Date.now();
  return { now: () => new Date(++nowMs) };
}

/** For a lender that shares its database with a real command, which reads the system's clock. */
export function inRealTime(): { now: string; baseClock: Clock } {
  return { now: new Date().toISOString(), baseClock: systemClock };
}

/** A real server on a real database, with the demo's staff and no clients. The caller closes it. */
export async function openLender({
  now = START,
  ...overrides
}: Partial<Omit<DemoOptions, 'now'>> & { now?: string } = {}): Promise<TestLender> {
  const location = await scratchDatabase();
  const options = {
    host: '127.0.0.1',
    port: 0,
    standInPort: 0,
    currency: 'UGX',
    now: new Date(now),
    baseClock: steppingClock(),
    ...overrides,
  };
  const start = async (): Promise<RunningDemo> =>
    startDemo(await openStore(location), pino({ level: 'error' }), options);
  const stop = (): Promise<void> => demo.close().then(demo.context.store.close);
  let demo = await start();

  async function openSessionFor(owner: 'staffId' | 'clientId', id: string): Promise<string> {
    const passwordHash = await demoPasswordHash();
    return demo.context.store.transact(async (tx) => {
      if (owner === 'clientId') {
        const { orgId } = await tx
          .selectFrom('clients')
          .select('orgId')
          .where('id', '=', id)
          .executeTakeFirstOrThrow();
        await tx
          .insertInto('logins')
          .values({ id: newId(), orgId, clientId: id, passwordHash })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      const login = await tx
        .selectFrom('logins')
        .select('id')
        .where(owner, '=', id)
        .executeTakeFirstOrThrow();
      return openSession(
        tx,
        { loginId: login.id, device: 'Test', keepSignedIn: false },
        demo.clock.now().toISOString(),
      );
    });
  }

  /** Signs in afresh whenever the clock has moved on, so that only tests of sessions meet their limits. */
  function signedIn(owner: 'staffId' | 'clientId', id: string): Api {
    let session: { token: Promise<string>; atMs: number } | undefined;
    return apiOf(
      () => demo,
      () => {
        const atMs = demo.clock.now().getTime();
        if (!session || atMs - session.atMs > 10 * MINUTE_MS)
          session = { token: openSessionFor(owner, id), atMs };
        return session.token;
      },
    );
  }

  const work = (): Promise<void> => demo.worker.runDue();

  function teamOf(lender: DemoLender): Team {
    const entries = Object.entries(lender.staffIds).map(([key, id]) => [key, signedIn('staffId', id)]);
    const people = Object.fromEntries(entries) as Record<StaffKey, Api>;
    return { ...lender, ...people, ...fixturesOf(lender, people, work) };
  }

  return {
    ...teamOf(demo.created as DemoLender),
    get demo() {
      return demo;
    },
    location,
    nobody: apiOf(
      () => demo,
      async () => null,
    ),
    withToken: (token) =>
      apiOf(
        () => demo,
        async () => token,
      ),
    tokenFor: openSessionFor,
    signIn: signedIn,
    customer: (clientId) => signedIn('clientId', clientId),
    async addOrganization() {
      const lender = await createDemoLender(demo.context, {
        currency: options.currency,
        name: 'Other Lender',
      });
      await demo.context.store.transact((tx) => connectStandIn(tx, demo.standIn));
      return teamOf(lender);
    },
    async standIn(path, body) {
      const post = {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      };
      const response = await fetch(demo.standIn.url + path, body && post);
      const text = await response.text();
      if (!response.ok) throw new Error(`The stand-in's ${path} answered ${response.status} ${text}`);
      return text ? JSON.parse(text) : undefined;
    },
    work,
    moveTo: (when) => demo.moveClock(new Date(when.includes('T') ? when : `${when}T05:00:00Z`)),
    async restart() {
      await stop();
      demo = await start();
    },
    close: () => stop().then(location.remove),
  };
}

/** The same, closed when the current test ends. */
export async function startLender(options?: Parameters<typeof openLender>[0]): Promise<TestLender> {
  const lender = await openLender(options);
  onTestFinished(lender.close);
  return lender;
}
