import { z } from 'zod';
import { ADMINS, MANAGERS } from '../roles';
import { dayField, optionalTextField } from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const closingSchema = z.object({
  /** No report through this day can change. Null while every day is open. */
  through: z.string().nullable(),
});
export type Closing = z.output<typeof closingSchema>;

const closeBooksBody = z.object({
  /** A day before the one that is closed now reopens the days between, and null reopens them all. */
  through: dayField.nullable(),
  reason: optionalTextField(300),
  seen: seenOf(closingSchema, ['through']),
});
export type CloseBooksBody = z.output<typeof closeBooksBody>;

export const closingRoutes = {
  get: route({
    method: 'GET',
    path: '/books/closing',
    summary: 'The last day through which the books are closed',
    roles: MANAGERS,
    reply: closingSchema,
  }),
  close: route({
    method: 'POST',
    path: '/books/close',
    summary: 'Close the books through a past day, or reopen the days after it',
    roles: ADMINS,
    body: closeBooksBody,
    reply: closingSchema,
  }),
};
