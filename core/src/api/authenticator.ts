import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { passwordField, secondFactorField } from './auth';
import { emptyReply, idParams } from './fields';
import { route } from './route';

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
const bothFactors = z.object({ password: passwordField, code: secondFactorField });

export const authenticatorRoutes = {
  get: route({
    method: 'GET',
    path: '/auth/authenticator',
    summary: 'Whether the caller signs in with an authenticator app',
    roles: STAFF,
    reply: z.object({ on: z.boolean(), recoveryCodesLeft: z.int() }),
  }),
  start: route({
    method: 'POST',
    path: '/auth/authenticator/start',
    summary: 'Make a secret for an authenticator app (RFC 6238). Nothing changes until it is confirmed',
    roles: STAFF,
    body: z.object({ password: passwordField }),
    reply: z.object({ secret: z.string(), uri: z.string() }),
  }),
  confirm: route({
    method: 'POST',
    path: '/auth/authenticator/confirm',
    summary: "Sign in with the app's codes from now on, in place of SMS, and end every other session",
    roles: STAFF,
    sensitive: true,
    body: z.object({ code: secondFactorField }),
    reply: recoveryCodesSchema,
  }),
  renewCodes: route({
    method: 'POST',
    path: '/auth/authenticator/recovery-codes',
    summary: 'Make new recovery codes in place of the old ones',
    roles: STAFF,
    body: bothFactors,
    reply: recoveryCodesSchema,
  }),
  remove: route({
    method: 'POST',
    path: '/auth/authenticator/remove',
    summary: 'Go back to SMS codes',
    roles: STAFF,
    body: bothFactors,
    reply: emptyReply,
  }),
  removeFor: route({
    method: 'POST',
    path: '/staff/:id/remove-authenticator',
    summary:
      'Return a colleague who has lost their app and recovery codes to SMS codes, and end their sessions',
    roles: MANAGERS,
    sensitive: true,
    params: idParams,
    reply: emptyReply,
  }),
};
