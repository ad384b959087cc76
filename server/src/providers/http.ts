import { z } from 'zod';

/** `status` is 0 where no reply came; `text` then says why, without the address or any secret. */
export interface Reply {
  status: number;
  text: string;
  headers: Headers;
}

export const providerUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Give an address that starts with https://', abort: true })
  .refine((url) => !new URL(url).username && !new URL(url).password, 'Keep credentials out of the address');

export const headerValueSchema = z
  .string()
  .trim()
  .regex(/^[ -~]+$/, 'Use plain letters, digits and signs');

export const timeoutMsSchema = z.int().min(50).max(15_000).default(8_000);

function whyNoReply(error: unknown): string {
  if (error instanceof Error && error.name === 'TimeoutError') return 'no reply in time';
  const { data } = z.object({ cause: z.object({ code: z.string() }) }).safeParse(error);
  return data ? `no connection (${data.cause.code})` : 'no connection';
}

/** One request that never rejects. Redirects are not followed, because they would carry credentials elsewhere. */
export async function exchange(url: string, init: RequestInit, timeoutMs: number): Promise<Reply> {
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, text: await response.text(), headers: response.headers };
  } catch (error) {
    return { status: 0, text: whyNoReply(error), headers: new Headers() };
  }
}

/** The reply's JSON body, if it has the expected shape. */
export function bodyOf<T>(reply: Reply, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(reply.text)).data;
  } catch {
    return undefined;
  }
}

/** What came back, in words that are safe to log: a provider's own text may repeat what we sent it. */
export function describeReply({ status, text }: Reply): string {
  return status === 0 ? text : `HTTP ${status}`;
}

export function basicAuthorization(username: string, password: string): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}
