import { z } from 'zod';
import { ADMINS, MANAGERS } from '../roles';
import {
  amountField,
  dayField,
  idField,
  idParams,
  optionalTextField,
  pageOf,
  pageQuery,
  reasonField,
} from './fields';
import { route } from './route';

/** The lender's own money, which touches no client. Each is also a kind of journal entry. */
export const BOOK_ENTRY_KINDS = ['expense', 'capital_in', 'capital_out', 'opening_cash', 'transfer'] as const;
export type BookEntryKind = (typeof BOOK_ENTRY_KINDS)[number];

export const MONEY_BOOKS = ['cash', 'bank', 'mobile_money'] as const;
export type MoneyBook = (typeof MONEY_BOOKS)[number];

const kindField = z.enum(BOOK_ENTRY_KINDS, 'Choose one');
const moneyBookField = z.enum(MONEY_BOOKS, 'Choose one');

const bookEntrySchema = z.object({
  id: z.string(),
  kind: kindField,
  amount: z.number(),
  channel: moneyBookField,
  toChannel: moneyBookField.nullable(),
  branchId: z.string().nullable(),
  happenedOn: z.string(),
  note: z.string().nullable(),
  recordedByName: z.string(),
  reversedAt: z.string().nullable(),
  reversalReason: z.string().nullable(),
});
export type BookEntry = z.output<typeof bookEntrySchema>;

const bookEntryBody = z
  .object({
    id: idField,
    kind: kindField,
    amount: amountField,
    /** Where the money went in, or came out. */
    channel: moneyBookField,
    /** Where a transfer went. Any other kind ignores it. */
    toChannel: moneyBookField.nullish(),
    /** None for money that belongs to the whole organization. */
    branchId: idField.nullish(),
    /** By default today. */
    happenedOn: dayField.optional(),
    note: optionalTextField(200),
  })
  .refine(({ kind, channel, toChannel }) => kind !== 'transfer' || (toChannel && toChannel !== channel), {
    path: ['toChannel'],
    error: 'Choose another place for the money to go',
  })
  .refine(({ kind, note }) => kind !== 'expense' || note, {
    path: ['note'],
    error: 'Say what the expense was for',
  });
export type BookEntryBody = z.output<typeof bookEntryBody>;

export const bookEntryRoutes = {
  list: route({
    method: 'GET',
    path: '/books/entries',
    summary: 'Capital, expenses, opening cash and transfers, the latest recorded first',
    roles: MANAGERS,
    query: pageQuery,
    reply: pageOf(bookEntrySchema),
  }),
  record: route({
    method: 'POST',
    path: '/books/entries',
    summary:
      'Record capital in or out, an expense, opening cash, or a transfer between cash, bank and mobile money',
    roles: ADMINS,
    sensitive: true,
    body: bookEntryBody,
    reply: bookEntrySchema,
  }),
  reverse: route({
    method: 'POST',
    path: '/books/entries/:id/reverse',
    summary: 'Undo one on its own day, or on the first open day if that is closed',
    roles: ADMINS,
    sensitive: true,
    params: idParams,
    body: z.object({ reason: reasonField }),
    reply: bookEntrySchema,
  }),
};
