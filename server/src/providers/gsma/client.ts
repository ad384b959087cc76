import { z } from 'zod';
import type { GatewaySettings } from '../gateway';
import {
  basicAuthorization,
  bodyOf,
  describeReply,
  exchange,
  noReply,
  type Outgoing,
  type Reply,
} from '../http';
import { errorSchema } from './messages';

/** An authenticated connection to one provider. Paths are relative to its base URL. */
export interface Connection {
  settings: GatewaySettings;
  currency: string;
  get(path: string): Promise<Reply>;
  post(path: string, body: object, headers: Record<string, string>): Promise<Reply>;
}

const tokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive().catch(60),
});
const SHARE_OF_TOKEN_LIFE_USED = 0.9;

type Authorization = { header: string; renewAtMs: number } | { problem: string };

function apiKeyHeader({ apiKey }: GatewaySettings): Record<string, string> {
  return apiKey ? { 'X-API-Key': apiKey } : {};
}

async function authorize(settings: GatewaySettings): Promise<Authorization> {
  const basic = basicAuthorization(settings.clientId, settings.clientSecret);
  if (!settings.tokenUrl) return { header: basic, renewAtMs: Infinity };
  const askedAtMs = performance.now();
  const headers = {
    Authorization: basic,
    Accept: 'application/json',
    'Content-Type': 'application/x-www-form-urlencoded',
    ...apiKeyHeader(settings),
  };
  const body = 'grant_type=client_credentials';
  const reply = await exchange(settings.tokenUrl, { method: 'POST', headers, body }, settings.timeoutMs);
  const token = reply.status === 200 ? bodyOf(reply, tokenSchema) : undefined;
  if (!token) return { problem: `no access token: ${describeReply(reply)}` };
  const renewAtMs = askedAtMs + token.expires_in * 1000 * SHARE_OF_TOKEN_LIFE_USED;
  return { header: `Bearer ${token.access_token}`, renewAtMs };
}

/** Hands out the current token, or a new one where it is old or is the `refused` one. Callers share one request. */
function tokenCache(settings: GatewaySettings): (refused?: Authorization) => Promise<Authorization> {
  let held: Authorization | undefined;
  let renewal: Promise<Authorization> | undefined;
  return async (refused?: Authorization): Promise<Authorization> => {
    if (held && held !== refused && 'header' in held && performance.now() < held.renewAtMs) return held;
    renewal ??= authorize(settings).then((fresh) => {
      held = fresh;
      renewal = undefined;
      return fresh;
    });
    return renewal;
  };
}

/** A 401 is also how a provider says that the payer declined. */
function refusesToken(reply: Reply): boolean {
  return reply.status === 401 && bodyOf(reply, errorSchema)?.code !== 'requestdeclined';
}

export function connect(settings: GatewaySettings, currency: string): Connection {
  const authorization = tokenCache(settings);

  async function call(
    path: string,
    extra: Record<string, string>,
    init: Omit<Outgoing, 'headers'>,
  ): Promise<Reply> {
    async function attempt(token: Authorization): Promise<Reply> {
      if ('problem' in token) return noReply(token.problem);
      const headers = {
        Authorization: token.header,
        Accept: 'application/json',
        'Accept-Charset': 'utf-8',
        ...apiKeyHeader(settings),
        ...extra,
      };
      return exchange(settings.baseUrl + path, { ...init, headers }, settings.timeoutMs);
    }
    const token = await authorization();
    const reply = await attempt(token);
    return refusesToken(reply) && settings.tokenUrl ? attempt(await authorization(token)) : reply;
  }

  return {
    settings,
    currency,
    get: (path) => call(path, {}, {}),
    post: (path, body, headers) =>
      call(
        path,
        { 'Content-Type': 'application/json', ...headers },
        { method: 'POST', body: JSON.stringify(body) },
      ),
  };
}

/** A provider's link as a path under the base URL, or null: following any other would hand a stranger our token. */
export function pathUnderBase(link: string, baseUrl: string): string | null {
  const base = new URL(`${baseUrl}/`);
  const isRelativeToBase = /^\/(?!\/)/.test(link) && !link.startsWith(base.pathname);
  const reference = isRelativeToBase ? `.${link}` : link;
  if (!URL.canParse(reference, base.href)) return null;
  const { href } = new URL(reference, base);
  return href.startsWith(base.href) ? href.slice(base.href.length - 1) : null;
}

/** The provider has no such record, or does not offer us that route. Any other trouble proves nothing. */
export function saysAbsent({ status }: Reply): boolean {
  return [401, 403, 404, 405, 501].includes(status);
}

export function describeTrouble(reply: Reply): string {
  const error = bodyOf(reply, errorSchema);
  return error ? `${describeReply(reply)} ${error.raw}` : describeReply(reply);
}
