import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, route, serverStatusRoutes } from '@lending/core';
import { z } from 'zod';
import { readSetting } from '../../../db/settings';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import type { Worker } from '../../../worker/worker';
import { readServerStatus } from './status';

const DATABASE_WAIT_MS = 5_000;

const health = route({
  method: 'GET',
  path: '/health',
  summary:
    'Answers 200 when the database can be read and written and the background work is alive, and 503 otherwise',
  roles: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

export const serverStatusEndpoints: Endpoint[] = [
  endpoint(serverStatusRoutes.get, (context, { caller }) => readServerStatus(context, caller.organization)),
];

export function healthEndpoint(worker: Worker): Endpoint {
  return endpoint(health, async ({ store }) => {
    const read = readSetting(store.db, 'purpose').then(() => true);
    if (!(await Promise.race([read, sleep(DATABASE_WAIT_MS, false, { ref: false })]))) {
      throw new Refusal('unavailable', 'The database is not answering');
    }
    if (!(await store.hasRoom())) throw new Refusal('unavailable', "The database's disk is full");
    const stalled = worker.stalledJobs();
    if (stalled.length > 0)
      throw new Refusal('unavailable', `Background work has stalled: ${stalled.join(', ')}`);
    return { status: 'ok' as const };
  });
}
