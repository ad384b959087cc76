import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, Refusal } from '@lending/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { shiftedBy } from '../clock';
import type { Context } from '../context';
import { retryDetails } from '../features/people/access/attempt';

/** Requests a minute from one address. A whole office, or a mobile network's customers, may share one. */
export interface RateLimits {
  signIn: number;
  other: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = { signIn: 600, other: 60_000 };
export const LOWEST_RATE_LIMITS: RateLimits = { signIn: 60, other: 3000 };

/** These hash a password or send an SMS. Signing out does neither, and must always work. */
function isSignIn({ method, routeOptions: { url = '' } }: FastifyRequest): boolean {
  return method === 'POST' && /^\/(auth\/(?!sign-out)|setup$)/.test(url);
}

/** Each server counts for itself. The limits on guessing and on SMS are in the database, and hold across servers. */
export async function limitRates(
  app: FastifyInstance,
  { clock }: Context,
  limits: RateLimits,
): Promise<void> {
  await app.register(rateLimit, { global: false });
  const signIn = app.createRateLimit({ max: limits.signIn, timeWindow: MINUTE_MS });
  const other = app.createRateLimit({ max: limits.other, timeWindow: MINUTE_MS });

  app.addHook('onRequest', async (request) => {
    const count = await (isSignIn(request) ? signIn : other)(request);
    if (count.isAllowed || !count.isExceeded) return;
    const now = clock.now().toISOString();
    const retry = retryDetails(shiftedBy(now, count.ttl), now);
    throw new Refusal(
      'too_fast',
      'Too many requests from this connection. Wait a minute, then try again.',
      retry,
    );
  });
}
