import { z } from 'zod';
import { MESSAGE_KINDS } from '../messages';
import { ADMINS } from '../roles';
import { textField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

const wordingSchema = z.object({
  kind: z.enum(MESSAGE_KINDS),
  /** The lender's own, or else the standard one. */
  wording: z.string(),
});
export type SmsWording = z.output<typeof wordingSchema>;

const rewordingSchema = z.object({
  /** Null goes back to the standard wording. */
  wording: textField('the wording', { max: 400 }).nullable(),
  seen: seenOf(wordingSchema, ['wording']),
});
export type Rewording = z.output<typeof rewordingSchema>;

const messageSettingsSchema = z.object({
  wordings: z.array(wordingSchema),
  /** What `{how_to_pay}` stands for now. */
  howToPay: z.string(),
  sentThisMonth: z.object({ receipt: z.int(), reminder: z.int(), security_code: z.int() }),
});
export type MessageSettings = z.output<typeof messageSettingsSchema>;

export const messageRoutes = {
  get: route({
    method: 'GET',
    path: '/messages',
    summary: 'The wording of each kind of SMS, and how many were sent this month',
    roles: ADMINS,
    reply: messageSettingsSchema,
  }),
  reword: route({
    method: 'PUT',
    path: '/messages/:id',
    summary: 'Reword one kind of SMS. It is refused if it lacks a figure that the message must hold',
    roles: ADMINS,
    sensitive: true,
    params: z.object({ id: z.enum(MESSAGE_KINDS, { error: 'This is not a kind of message' }) }),
    body: rewordingSchema,
    reply: wordingSchema,
  }),
};
