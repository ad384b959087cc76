import { isOpenToAuditors, READ_ONLY_NOTE, Refusal, type Route } from '@lending/core';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../caller';
import type { Context } from '../context';
import { authenticate, requireRecentPassword } from '../features/people/access/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Route | { roles: 'public' };
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export const PUBLIC = { access: { roles: 'public' } } as const;

/** The one access policy. It runs before a body is read, and a route that names no roles stops the server starting. */
export function enforceAccess(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access?.roles.length) throw new Error(`${String(method)} ${url} declares no roles`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (!access || access.roles === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await authenticate(context, token));
    if (!caller) throw new Refusal('not_signed_in', 'Sign in to continue');
    request.caller = caller;
    if (!access.roles.includes(caller.role)) throw new Refusal('forbidden', 'Your role does not allow this');
    if (caller.needsAuthenticator && !/^\/(auth\/|me$)/.test(access.path)) {
      throw new Refusal('authenticator_required', 'Add an authenticator app first, under More');
    }
    if (caller.readOnly && !isOpenToAuditors(access)) throw new Refusal('forbidden', READ_ONLY_NOTE);
    if (access.sensitive) requireRecentPassword(context, caller);
  });
}
