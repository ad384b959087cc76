import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import unset from 'lodash/unset';
import type { z } from 'zod';

export type FieldMessages = Record<string, string>;

/**
 * Checks a form against a route's schema. An emptied field holds null, which is sent as null where
 * the route takes that and is otherwise left out. What is sent stays as typed: the server transforms it.
 */
export function checkBody(schema: z.ZodType, values: object): { body: object; messages: FieldMessages } {
  const body = cloneDeep(values);
  for (const { path } of schema.safeParse(body).error?.issues ?? []) {
    if (get(body, path) === null) unset(body, path);
  }
  const result = schema.safeParse(body);
  const messages: FieldMessages = {};
  for (const { path, message } of result.error?.issues ?? []) messages[path.join('.') || 'form'] ??= message;
  if (!result.success) return { body, messages };
  const known = Object.entries(body).filter(([key]) => key in (result.data as object));
  return { body: Object.fromEntries(known), messages };
}
