import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import { idParams, pageOf, pageQuery } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const smsLogSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  recipientName: z.string(),
  phone: z.string(),
  kind: z.enum(['reminder', 'receipt', 'security_code']),
  status: z.enum(['queued', 'sent', 'failed', 'skipped']),
  /** Never given for a security message. */
  text: z.string().nullable(),
  /** Why it has not gone. */
  reason: z.string().nullable(),
  /** The server will try again by itself. */
  retrying: z.boolean(),
  canResend: z.boolean(),
  createdAt: z.string(),
});
export type SmsLog = z.output<typeof smsLogSchema>;

const countReply = z.object({ count: z.int() });

export const smsRoutes = {
  ofClient: route({
    method: 'GET',
    path: '/clients/:id/sms',
    summary: "A client's SMS log, newest first",
    roles: STAFF,
    params: idParams,
    query: pageQuery,
    reply: pageOf(smsLogSchema),
  }),
  resend: route({
    method: 'POST',
    path: '/sms/:id/resend',
    summary: 'Send a failed message again',
    roles: STAFF,
    params: z.object({ id: z.string().regex(/^\d{1,15}$/, 'This is not the id of a message') }),
    reply: smsLogSchema,
  }),
  failed: route({
    method: 'GET',
    path: '/failed-sms',
    summary: 'Failed messages that nobody has dismissed, newest first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(smsLogSchema),
  }),
  resendFailed: route({
    method: 'POST',
    path: '/failed-sms/resend',
    summary: 'Send again every listed message that is still of use',
    roles: MANAGERS,
    reply: countReply,
  }),
  dismissFailed: route({
    method: 'POST',
    path: '/failed-sms/dismiss',
    summary: "Empty the list. The messages stay in each client's log",
    roles: MANAGERS,
    body: z.object({ seen: seenOf(z.object({ newestId: z.string().nullable() }), ['newestId']) }).nullish(),
    reply: countReply,
  }),
};
