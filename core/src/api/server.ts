import { z } from 'zod';
import { EVERYONE } from '../roles';
import { route } from './route';

/** In it the app names its own version, such as 0.2.0. */
export const APP_VERSION_HEADER = 'lending-app-version';

const demoSchema = z.object({
  standInUrl: z.string(),
  password: z.string(),
  people: z.array(z.object({ name: z.string(), phone: z.string(), role: z.enum(EVERYONE) })),
});
export type Demo = z.infer<typeof demoSchema>;

export const serverRoutes = {
  about: route({
    method: 'GET',
    path: '/about',
    summary: 'What the app needs to know before anyone signs in',
    roles: 'public',
    reply: z.object({
      smsConnected: z.boolean(),
      needsSetup: z.boolean(),
      severalLenders: z.boolean().optional(),
      /** Null on a live server. */
      demo: demoSchema.nullable(),
    }),
  }),
};
