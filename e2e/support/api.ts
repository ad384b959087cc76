/** Calls a JSON API. A refusal throws, so a broken set-up fails where it broke. */
export function jsonApi(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    token,
    get: (path: string) => send('GET', path),
    post: (path: string, body: unknown = {}) => send('POST', path, body),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
  };
}

export type JsonApi = ReturnType<typeof jsonApi>;
