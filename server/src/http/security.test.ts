import { expect, test } from 'vitest';
import { startLender } from '../testing/lender';
import { buildApp } from './app';
import { endpoint } from './endpoint';

const rateLimits = { signIn: 2, other: 3 };

function from({ nobody }, remoteAddress, forwarded) {
  const headers = { 'x-forwarded-for': forwarded };
  return nobody.request({ method: 'POST', url: '/auth/verify-code', payload: {}, remoteAddress, headers });
}

async function statuses(lender, callers) {
  const seen = [];
  for (const [address, forwarded] of callers) seen.push((await from(lender, address, forwarded)).status);
  return seen;
}

test('a route that names no roles stops the server starting', async () => {
  const { demo } = await startLender();
  const route = { method: 'GET', path: '/open', summary: 'Open', roles: [], reply: 'text/plain' } as const;
  await expect(buildApp(demo.context, [endpoint(route, async () => '')], {})).rejects.toThrow(
    'GET /open declares no roles',
  );
});

test('replies carry a strict content policy and are never cached', async () => {
  const { demo } = await startLender();
  const { headers } = await demo.app.inject('/about');
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  expect(String(headers['content-security-policy']).split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
});

test('sign-in has a limit of its own, and a forwarding header alone does not escape it', async () => {
  const lender = await startLender({ rateLimits });
  expect(
    await statuses(
      lender,
      [1, 2].map((n) => ['127.0.0.1', `192.0.2.${n}`]),
    ),
  ).toEqual([400, 400]);
  expect(await from(lender, '127.0.0.1', '192.0.2.3')).toMatchObject({
    status: 429,
    body: { code: 'too_fast', retryAt: expect.any(String) },
  });
  const replies = await Promise.all([1, 2, 3, 4].map(() => lender.officer.try.get('/me')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429]);
});

test('behind a configured proxy each caller has their own limit, by the address that the proxy saw', async () => {
  const lender = await startLender({ rateLimits, trustProxy: ['127.0.0.1'] });
  const forwarded = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
  expect(
    await statuses(
      lender,
      forwarded.map((header) => ['127.0.0.1', header]),
    ),
  ).toEqual([400, 400, 429, 400]);
});
