import { z } from 'zod';

/**
 * The `seen` of an edit or a decision: these fields of a record, as the caller was shown them.
 * The request is refused as `changed` where one has moved on. One that is left out is not compared.
 */
export function seenOf<S extends z.ZodRawShape, K extends keyof S & string>(
  record: z.ZodObject<S>,
  names: readonly K[],
): z.ZodOptional<z.ZodObject<{ [N in K]: z.ZodOptional<S[N]> }>> {
  const shape = Object.fromEntries(names.map((name) => [name, z.optional(record.shape[name] as S[K])]));
  return z.object(shape as { [N in K]: z.ZodOptional<S[N]> }).optional();
}
