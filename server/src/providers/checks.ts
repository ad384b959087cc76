import { z } from 'zod';
import {
  bodyOf,
  describeReply,
  exchange,
  headerValueSchema,
  providerUrlSchema,
  timeoutMsSchema,
  type Reply,
} from './http';

export const checkSettingsSchema = z.strictObject({
  baseUrl: providerUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  apiKey: headerValueSchema,
  timeoutMs: timeoutMsSchema,
});
export type CheckSettings = z.output<typeof checkSettingsSchema>;

export interface CheckSubject {
  /** The provider runs one check for one id, however often it is asked. */
  id: string;
  kind: 'credit' | 'id';
  fullName: string;
  nationalId: string;
  dob: string;
  phone: string;
}

export type CheckOutcome =
  | { result: 'pass' | 'fail'; score: number | null; band: string | null; providerRef: string }
  | { result: 'error'; reason: string }
  | { result: 'limit_reached' };

export interface CheckProvider {
  /** Never rejects. */
  run(subject: CheckSubject): Promise<CheckOutcome>;
  /** Tries the address and key without running a check. Resolves to what is wrong, or null. */
  diagnose(): Promise<string | null>;
}

const verdictSchema = z.object({
  result: z.enum(['pass', 'fail']),
  score: z.int32().nullable().default(null),
  band: z.string().max(100).nullable().default(null),
  providerRef: z.string().min(1).max(100),
});
const limitSchema = z.object({ code: z.literal('limit_reached') });

function problemWith(reply: Reply): string {
  if (reply.status === 401) return 'The check provider refused our key';
  return `The check provider gave no usable answer: ${describeReply(reply)}`;
}

function outcomeOf(reply: Reply): CheckOutcome {
  if (reply.status === 429 && bodyOf(reply, limitSchema)) return { result: 'limit_reached' };
  const verdict = reply.status === 200 ? bodyOf(reply, verdictSchema) : undefined;
  return verdict ?? { result: 'error', reason: problemWith(reply) };
}

export function createCheckProvider({ baseUrl, apiKey, timeoutMs }: CheckSettings): CheckProvider {
  const headers = { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
  return {
    async run({ id, kind, fullName, nationalId, dob, phone }: CheckSubject): Promise<CheckOutcome> {
      const body = JSON.stringify({ id, kind, fullName, nationalId, dob, phone });
      const ask = (): Promise<Reply> =>
        exchange(`${baseUrl}/checks`, { method: 'POST', headers, body }, timeoutMs);
      const reply = await ask();
      // A lost reply may hide a check that the lender has been billed for, and asking again costs nothing.
      return outcomeOf(reply.status === 0 ? await ask() : reply);
    },
    async diagnose(): Promise<string | null> {
      const reply = await exchange(`${baseUrl}/health`, { headers }, timeoutMs);
      return reply.status === 200 ? null : problemWith(reply);
    },
  };
}
