import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, route } from '@lending/core';
import { z } from 'zod';
import { readSetting } from '../../../db/settings';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import type { Worker } from '../../../worker/worker';

const DATABASE_WAIT_MS = 5_000;

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 when the database and the background work are both alive, and 503 otherwise',
  roles: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

export function healthEndpoint(worker: Worker): Endpoint {
  return endpoint(health, async ({ store }) => {
    const read = readSetting(store.db, 'purpose').then(() => true);
    if (!(await Promise.race([read, sleep(DATABASE_WAIT_MS, false, { ref: false })]))) {
      throw new Refusal('unavailable', 'The database is not answering');
    }
    const stalled = worker.stalledJobs();
    if (stalled.length > 0)
      throw new Refusal('unavailable', `Background work has stalled: ${stalled.join(', ')}`);
    return { status: 'ok' as const };
  });
}
