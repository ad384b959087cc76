import { z } from 'zod';
import { headerValueSchema, providerUrlSchema } from './http';
import { isExposed, parseSettings, USE_HTTPS } from './settings-text';

export const PLACEHOLDER = /\{(\w+)\}/g;
const PLACEHOLDERS = [
  'to',
  'toDigits',
  'text',
  'from',
  'username',
  'password',
  'basic',
  'coding',
  'priority',
  'validityMinutes',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

const namesIn = (template: unknown): string[] =>
  [...JSON.stringify(template).matchAll(PLACEHOLDER)].map(([, name = '']) => name);

const scalar = z.union([z.string(), z.number(), z.boolean()]);
const oneOrMore = <T extends z.ZodType>(item: T): z.ZodType<z.output<T>[]> =>
  z.union([z.array(item).min(1), item.transform((one) => [one])]);

/** A reply fits where all that is given fits. */
const replyPatternSchema = z
  .strictObject({
    status: oneOrMore(z.int().min(200).max(599)).optional(),
    contains: z.string().min(1).optional(),
    /** By their dotted path in a JSON reply. */
    fields: z.record(z.string(), oneOrMore(scalar)).optional(),
  })
  .refine((pattern) => Object.keys(pattern).length > 0, 'Give "status", "contains" or "fields"');
export type ReplyPattern = z.output<typeof replyPatternSchema>;

const descriptionSchema = z.strictObject({
  url: providerUrlSchema
    .refine((url) => !new URL(url).host.includes('{'), 'Placeholders can go only in the path and the query')
    .refine((url) => !isExposed(url), USE_HTTPS),
  method: z.enum(['GET', 'POST', 'PUT']).default('POST'),
  headers: z
    .record(z.string().regex(/^[\w-]+$/), headerValueSchema)
    .refine((headers) => !namesIn(headers).includes('text'), 'A header cannot carry {text}')
    .default({}),
  form: z.record(z.string(), scalar.transform(String)).optional(),
  json: z.json().optional(),
  /** The body is the message itself. */
  plain: z.literal('{text}').optional(),
  success: replyPatternSchema,
  /** Replies that sending again cannot mend. Every other one is retried. */
  refused: z.array(replyPatternSchema).default([]),
});

/** A sender's HTTP interface. */
export interface SmsDescription extends z.output<typeof descriptionSchema> {
  /** What staff are told in place of the bare status. */
  reasons?: (ReplyPattern & { reason: string })[];
}

function faultsIn({ url, method, headers, form, json, plain }: SmsDescription): string[] {
  const bodies = [form, json, plain].filter((body) => body !== undefined);
  const names = namesIn([url, headers, bodies]);
  const unknown = names.filter((name) => !PLACEHOLDERS.some((known) => known === name));
  return [
    bodies.length > 1 && 'Give only one of "form", "json" and "plain"',
    method === 'GET' && bodies.length > 0 && 'A GET has no body, so put its fields in the address',
    !names.includes('text') && 'Say where {text} goes',
    !names.includes('to') && !names.includes('toDigits') && 'Say where {to} or {toDigits} goes',
    ...unknown.map((name) => `{${name}} is not one of ${PLACEHOLDERS.join(', ')}`),
  ].filter((fault) => fault !== false);
}

export function readSmsDescription(text: string): SmsDescription {
  const schema = descriptionSchema.superRefine((description, context) =>
    faultsIn(description).forEach((message) => context.addIssue({ code: 'custom', message })),
  );
  return parseSettings(text, schema, 'Mend these in SMS_SENDER_FILE:');
}
