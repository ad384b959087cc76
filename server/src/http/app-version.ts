import { APP_VERSION_HEADER, authRoutes, meRoutes, paymentRoutes, Refusal, type Route } from '@lending/core';
import type { FastifyRequest } from 'fastify';

/** Raise it when a reply changes in a way that earlier apps would misread. */
const OLDEST_APP = '0.2.0';

/** With the public routes, these let any app sign in and hand in the cash that it holds. */
const FOR_ANY_APP: Route[] = [meRoutes.get, authRoutes.signOut, paymentRoutes.record];

/** A program that names no version is taken to be current. */
export function requireCurrentApp(route: Route, { headers }: FastifyRequest): void {
  const version = /^\d+\.\d+\.\d+/.exec(String(headers[APP_VERSION_HEADER]))?.[0];
  if (!version || version.localeCompare(OLDEST_APP, 'en', { numeric: true }) >= 0) return;
  if (route.roles === 'public' || FOR_ANY_APP.includes(route)) return;
  throw new Refusal(
    'update_required',
    'This app is too old for the server. Update it, or in a browser reload the page. Cash saved on this phone is still sent.',
  );
}
