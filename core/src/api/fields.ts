import { z } from 'zod';
import { MAX_AMOUNT } from '../money';
import { withoutInvisibles, withoutStrayMarks } from '../text';

// Control characters and half surrogate pairs cannot be stored or shown faithfully.
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;

/** One line of typed text. Runs of white space become one space, and unseen marks are dropped. */
export function textField(label: string, { min = 1, max }: { min?: number; max: number }): z.ZodString {
  const required = `Enter ${label}`;
  return z
    .string({ error: required })
    .overwrite((text) => withoutStrayMarks(text).replace(/\s+/g, ' ').trim())
    .min(min, min === 1 ? required : `${required} of at least ${min} characters`)
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the invisible characters');
}

/** Typed or pasted text that keeps its line breaks. */
export function paragraphsField(label: string, max: number): z.ZodString {
  const tidy = (line: string): string => withoutStrayMarks(line).replace(/\s+/g, ' ').trim();
  return z
    .string({ error: `Enter ${label}` })
    .overwrite((text) =>
      text
        .split(/\r\n|[\r\n]/)
        .map(tidy)
        .join('\n')
        .trim(),
    )
    .min(1, `Enter ${label}`)
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text.replaceAll('\n', '')), 'Remove the invisible characters');
}

/** What a person or a business is called. */
export function nameField(label: string, max: number): z.ZodString {
  return textField(label, { max }).refine(
    (text) => !text || /\p{L}/u.test(text),
    'A name needs at least one letter',
  );
}

/** Typed text, where blank means none. */
export function optionalTextField(max: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return textField('text', { min: 0, max })
    .transform((text) => text || null)
    .nullish();
}

export const idField = z.guid({ error: 'Choose one' }).toLowerCase();
export const idParams = z.object({ id: textField('an id', { max: 64 }).toLowerCase() });

export const dayField = z.iso
  .date({ error: 'Enter a date' })
  .refine((day) => day >= '1900-01-01' && day <= '2199-12-31', 'Check the year');

const wholeMinorUnits = z
  .int({ error: (issue) => (issue.input === undefined ? 'Enter an amount' : 'Enter a valid amount') })
  .max(MAX_AMOUNT, 'This amount is too large');
export const amountField = wholeMinorUnits.min(1, 'Enter an amount above 0');
export const amountOrZeroField = wholeMinorUnits.min(0, 'Enter an amount of 0 or more');

/** As typed. The server reads it with the organization's country. */
export const phoneField = textField('a phone number', { max: 30 });

export const emailField = optionalTextField(254)
  .transform((text) => text && (withoutInvisibles(text).toLowerCase() || null))
  .refine((text) => !text || z.regexes.email.test(text), 'Enter an e-mail address like name@example.com')
  .optional();

export const reasonField = textField('a reason', { min: 5, max: 300 });
export const noteField = textField('a note', { min: 5, max: 300 });
export const searchField = textField('a search', { min: 0, max: 100 }).optional();

const PAGE_RANGE = 'Ask for 1 to 200 records';

export const pageQuery = z.object({
  cursor: textField('a cursor', { max: 1000 }).optional(),
  limit: z.coerce
    .number<number>(PAGE_RANGE)
    .int(PAGE_RANGE)
    .min(1, PAGE_RANGE)
    .max(200, PAGE_RANGE)
    .default(30),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The reply of a route with nothing to say. */
export const emptyReply = z.object({});
