import { z } from 'zod';
import { MINUTE_MS } from '../calendar';
import { EVERYONE } from '../roles';
import { withoutInvisibles } from '../text';
import { emptyReply, idField, idParams, pageOf, pageQuery, textField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const SESSION_IDLE_MS = 30 * MINUTE_MS;
/** A kept session has no idle limit. The app locks after this long instead. */
export const LOCK_AFTER_MS = 5 * MINUTE_MS;
export const RESEND_AFTER_SECONDS = 60;
export const SETUP_CODE_HOURS = 72;
export const NATIONAL_ID_END_LENGTH = 4;

const MAX_PASSWORD_LENGTH = 128;
const TOO_LONG = `Use at most ${MAX_PASSWORD_LENGTH} characters`;

export const passwordField = z
  .string({ error: 'Enter your password' })
  .min(1, 'Enter your password')
  .max(1024, TOO_LONG);

// Counted as a person counts them: an emoji is one character.
export const newPasswordField = z
  .string({ error: 'Enter a password' })
  .refine((text) => [...text].length >= 8, 'Use at least 8 characters')
  .refine((text) => [...text].length <= MAX_PASSWORD_LENGTH, TOO_LONG);

const withoutSeparators = (text: string): string => withoutInvisibles(text).replace(/[\s\p{Pd}]/gu, '');

export const securityCodeField = z
  .string({ error: 'Enter the code' })
  .overwrite(withoutSeparators)
  .regex(/^\d{6}$/, 'Enter the 6 digits from the SMS');

/** From an SMS or an authenticator app, or a recovery code. */
export const secondFactorField = z
  .string({ error: 'Enter the code' })
  .overwrite(withoutSeparators)
  .regex(/^(\d{6}|[a-z\d]{24})$/i, 'Enter the whole code');

export const challengeIdField = textField('the challenge', { max: 100 });
const identifierField = textField('your phone number or e-mail', { max: 254 }).overwrite(withoutInvisibles);

/** Where a person has logins with several lenders, only this one's are tried, and only they can be locked. */
const lenderField = idField.optional();

export const challengeSchema = z.object({
  challengeId: z.string(),
  /** The last digits of the number that the code went to. */
  phoneEnd: z.string(),
  forStaff: z.boolean(),
  /** No SMS was sent. The code is their authenticator app's, or a recovery code. */
  byAuthenticator: z.boolean(),
});
export type Challenge = z.output<typeof challengeSchema>;

export const signedInSchema = z.object({ token: z.string(), role: z.enum(EVERYONE), expiresAt: z.string() });
export type SignedIn = z.output<typeof signedInSchema>;

/** One of the `logins` in a `choose_login` refusal. */
export interface LoginChoice {
  id: string;
  name: string;
  organizationName: string;
  role: SignedIn['role'];
}

export const setupCodeSchema = z.object({ setupCode: z.string(), expiresAt: z.string() });
export type SetupCode = z.output<typeof setupCodeSchema>;

/** A new code stops the last one. With `codeWaiting: false` it is refused while that one still works. */
export const newSetupCodeSchema = z
  .object({ seen: seenOf(z.object({ codeWaiting: z.boolean() }), ['codeWaiting']) })
  .nullish();
export type NewSetupCode = z.output<typeof newSetupCodeSchema>;

export const endedSessionsSchema = z.object({ ended: z.int() });

const deviceSchema = z.object({
  id: z.string(),
  device: z.string(),
  current: z.boolean(),
  createdAt: z.string(),
  lastSeenAt: z.string(),
  expiresAt: z.string(),
});
export type Device = z.output<typeof deviceSchema>;

const answerFields = {
  challengeId: challengeIdField,
  code: secondFactorField,
  keepSignedIn: z.boolean().optional(),
};

export const authRoutes = {
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Check a password and send a security code by SMS',
    roles: 'public',
    body: z.object({ identifier: identifierField, password: passwordField, organizationId: lenderField }),
    reply: challengeSchema,
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify-code',
    summary:
      'Exchange the security code for a session. Where the password fits several logins, a 409 lists them',
    roles: 'public',
    body: z.object({
      ...answerFields,
      loginId: idField.optional(),
      nationalIdEnd: textField('the end of your national ID', { min: 0, max: 40 }).optional(),
    }),
    reply: signedInSchema,
  }),
  resendCode: route({
    method: 'POST',
    path: '/auth/resend-code',
    summary: 'Send a new security code in place of the last one',
    roles: 'public',
    body: z.object({ challengeId: challengeIdField }),
    reply: emptyReply,
  }),
  codeStatus: route({
    method: 'GET',
    path: '/auth/code-status',
    summary: "Whether the SMS sender has taken a challenge's newest security code",
    roles: 'public',
    query: z.object({ challengeId: challengeIdField }),
    reply: z.object({ status: z.enum(['waiting', 'sent', 'failed', 'ended']) }),
  }),
  activate: route({
    method: 'POST',
    path: '/auth/activate',
    summary: 'Check a setup code and send a security code by SMS, for a first or a forgotten password',
    roles: 'public',
    body: z.object({
      identifier: identifierField,
      setupCode: textField('your setup code', { max: 40 }).overwrite(withoutSeparators),
      organizationId: lenderField,
    }),
    reply: challengeSchema,
  }),
  setPassword: route({
    method: 'POST',
    path: '/auth/set-password',
    summary: 'Choose a password with the security code, and sign in',
    roles: 'public',
    body: z.object({ ...answerFields, password: newPasswordField }),
    reply: signedInSchema,
  }),
  confirmPassword: route({
    method: 'POST',
    path: '/auth/confirm-password',
    summary: 'Enter the password again before a sensitive action',
    roles: EVERYONE,
    body: z.object({ password: passwordField }),
    reply: emptyReply,
  }),
  changePassword: route({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password and end every other session',
    roles: EVERYONE,
    body: z.object({ currentPassword: passwordField, newPassword: newPasswordField }),
    reply: emptyReply,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    roles: EVERYONE,
    reply: emptyReply,
  }),
  devices: route({
    method: 'GET',
    path: '/auth/sessions',
    summary: 'Where the caller is signed in',
    roles: EVERYONE,
    query: pageQuery,
    reply: pageOf(deviceSchema),
  }),
  signOutDevice: route({
    method: 'DELETE',
    path: '/auth/sessions/:id',
    summary: "End one of the caller's own sessions",
    roles: EVERYONE,
    sensitive: true,
    params: idParams,
    reply: emptyReply,
  }),
};
