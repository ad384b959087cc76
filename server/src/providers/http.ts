import { Agent as HttpAgent, type IncomingHttpHeaders, request as httpRequest } from 'node:http';
import { Agent as HttpsAgent, request as httpsRequest } from 'node:https';
import { z } from 'zod';

/** `status` is 0 where no reply came; `text` then says why, without the address or any secret. */
export interface Reply {
  status: number;
  text: string;
  /** Named in lower case. */
  headers: IncomingHttpHeaders;
}

export const providerUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Give an address that starts with https://', abort: true })
  .refine((url) => !new URL(url).username && !new URL(url).password, 'Keep credentials out of the address');

export const headerValueSchema = z
  .string()
  .trim()
  .regex(/^[ -~]+$/, 'Use plain letters, digits and signs');

export const timeoutMsSchema = z.int().min(50).max(15_000).default(8_000);

export interface Outgoing {
  method?: string;
  headers: Record<string, string>;
  body?: string;
}

// Shorter than most servers keep an idle connection, so that a request is seldom put on one that is closing.
const REUSE = { keepAlive: true, timeout: 4000 };
const PLAIN = { request: httpRequest, agent: new HttpAgent(REUSE) };
const SECURE = { request: httpsRequest, agent: new HttpsAgent(REUSE) };
const UTF8 = new TextDecoder();

export function noReply(why: string): Reply {
  return { status: 0, text: why, headers: {} };
}

/** Through Node's own client, which takes a fraction of the processor time that `fetch` does. Every SMS is one of these. */
function send(url: URL, { method, headers, body }: Outgoing, timeoutMs: number): Promise<Reply> {
  const { request, agent } = url.protocol === 'https:' ? SECURE : PLAIN;
  return new Promise((resolve, reject) => {
    const options = {
      method,
      agent,
      headers: { 'User-Agent': 'lending', 'Accept-Encoding': 'identity', ...headers },
    };
    const sent = request(url, options, (reply) => {
      const chunks: Buffer[] = [];
      reply.on('data', (chunk: Buffer) => chunks.push(chunk)).on('error', reject);
      reply.on('end', () =>
        resolve({
          status: reply.statusCode ?? 0,
          text: UTF8.decode(Buffer.concat(chunks)),
          headers: reply.headers,
        }),
      );
    });
    const timer = setTimeout(() => {
      resolve(noReply('no reply in time'));
      sent.destroy();
    }, timeoutMs);
    sent
      .on('close', () => clearTimeout(timer))
      .on('error', reject)
      .end(body);
  });
}

/** One request that never rejects. Redirects are not followed, because they would carry credentials elsewhere. */
export async function exchange(url: string, outgoing: Outgoing, timeoutMs: number): Promise<Reply> {
  try {
    return await send(new URL(url), outgoing, timeoutMs);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return noReply(code ? `no connection (${code})` : 'no connection');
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
