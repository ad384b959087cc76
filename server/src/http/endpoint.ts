import type { Route, RouteReply, RouteRequest } from '@lending/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../caller';
import type { Context } from '../context';

type Call<R extends Route> = RouteRequest<R> & {
  caller: R['roles'] extends 'public' ? null : Caller;
  /** For files and headers. */
  http: { request: FastifyRequest; reply: FastifyReply };
};

export interface Endpoint {
  route: Route;
  handle(context: Context, call: never): Promise<unknown>;
}

/** Pairs a route with its handler. By the time it runs, the session, the role and the input have been checked. */
export function endpoint<R extends Route>(
  route: R,
  handle: (context: Context, call: Call<R>) => Promise<RouteReply<R>>,
): Endpoint {
  return { route, handle };
}
