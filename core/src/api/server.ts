import { z } from 'zod';
import { route } from './route';

export const serverRoutes = {
  about: route({
    method: 'GET',
    path: '/about',
    summary: 'What the app needs to know before anyone signs in',
    roles: 'public',
    reply: z.object({
      smsConnected: z.boolean(),
      needsSetup: z.boolean(),
      /** Null on a live server. */
      demo: z.object({ standInUrl: z.string(), hasCustomer: z.boolean() }).nullable(),
    }),
  }),
};
