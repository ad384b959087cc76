import { z } from 'zod';
import { EVERYONE } from '../roles';
import { emptyReply, idField, textField } from './fields';
import { route } from './route';

const typedPassword = z.string({ error: 'Enter your password' }).min(1, 'Enter your password').max(128);
const identifierField = textField('your phone number or e-mail', { max: 254 });
const codeField = z
  .string({ error: 'Enter the code' })
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the SMS');

const challengeSchema = z.object({ challengeId: z.string() });
const signedInSchema = z.object({ token: z.string(), role: z.enum(EVERYONE) });

export const authRoutes = {
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Check a password and send a security code by SMS',
    roles: 'public',
    body: z.object({ identifier: identifierField, password: typedPassword }),
    reply: challengeSchema,
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Exchange the security code for a session',
    roles: 'public',
    body: z.object({
      challengeId: textField('the challenge', { max: 100 }),
      code: codeField,
      keepSignedIn: z.boolean().optional(),
      loginId: idField.optional(),
    }),
    reply: signedInSchema,
  }),
  confirmPassword: route({
    method: 'POST',
    path: '/auth/confirm-password',
    summary: 'Enter the password again before a sensitive action',
    roles: EVERYONE,
    body: z.object({ password: typedPassword }),
    reply: emptyReply,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    roles: EVERYONE,
    reply: emptyReply,
  }),
};
