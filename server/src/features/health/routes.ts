import { route, serverRoutes } from '@lending/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { endpoint, type Endpoint } from '../../http/endpoint';

const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 when the server is ready',
  roles: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

export const healthEndpoints: Endpoint[] = [
  endpoint(health, async ({ store }) => {
    await sql`select 1`.execute(store.db);
    return { status: 'ok' as const };
  }),
  endpoint(serverRoutes.about, async ({ sms, standInUrl }) => ({
    smsConnected: sms !== null,
    demo: standInUrl ? { standInUrl } : null,
  })),
];
