import { z } from 'zod';
import { EVERYONE } from '../roles';
import { challengeIdField, challengeSchema, passwordField, securityCodeField } from './auth';
import { phoneField } from './fields';
import { route } from './route';

export const phoneChangeRoutes = {
  start: route({
    method: 'POST',
    path: '/auth/change-phone',
    summary: 'Check the password and send a security code to the new number',
    roles: EVERYONE,
    body: z.object({ phone: phoneField, password: passwordField }),
    reply: challengeSchema,
  }),
  confirm: route({
    method: 'POST',
    path: '/auth/confirm-phone',
    summary: 'Change to the new number with the code that it received',
    roles: EVERYONE,
    body: z.object({ challengeId: challengeIdField, code: securityCodeField }),
    reply: z.object({ phone: z.string() }),
  }),
};
