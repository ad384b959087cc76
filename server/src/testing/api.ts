import type { InjectOptions } from 'fastify';
import type { RunningServer } from '../server';

// Tests read replies freely; the routes' schemas already hold their shape.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Json = any;

export interface Reply {
  status: number;
  body: Json;
}

type Send<T> = (path: string, body?: object) => Promise<T>;
type Verbs<T> = Record<'get' | 'post' | 'patch' | 'put' | 'delete', Send<T>>;

/** The verbs return the body and throw on a refusal. Under `try` they return the status and body of any reply. */
export interface Api extends Verbs<Json> {
  try: Verbs<Reply>;
  request(options: InjectOptions): Promise<Reply>;
}

export function apiOf(server: () => RunningServer, token: () => Promise<string | null>): Api {
  async function request(options: InjectOptions): Promise<Reply> {
    const bearer = await token();
    const headers = { ...(bearer && { authorization: `Bearer ${bearer}` }), ...options.headers };
    const response = await server().app.inject({ ...options, headers });
    const isJson = String(response.headers['content-type']).includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : response.body };
  }

  function verbs<T>(read: (reply: Reply, what: string) => T): Verbs<T> {
    const send =
      (method: InjectOptions['method']): Send<T> =>
      async (url, payload) =>
        read(await request({ method, url, payload }), `${method} ${url}`);
    return {
      get: send('GET'),
      post: send('POST'),
      patch: send('PATCH'),
      put: send('PUT'),
      delete: send('DELETE'),
    };
  }

  return {
    ...verbs(({ status, body }, what) => {
      if (status >= 300) throw new Error(`${what} answered ${status} ${JSON.stringify(body)}`);
      return body;
    }),
    try: verbs((reply) => reply),
    request,
  };
}
