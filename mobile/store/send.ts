import type { Route, RouteInput, RouteReply } from '@lending/core';
import type { Outcome } from '@/services/failure';
import { type CallInput, callOf } from '@/services/http';
import type { Upload } from '@/services/upload';
import { perform } from './calls';
import { networkSlice } from './networkSlice';
import { store } from './store';

export type SendInput<R extends Route> = RouteInput<R> &
  (R extends { upload: true } ? { file: Upload } : unknown) &
  Pick<CallInput, 'onProgress'>;

/** A file route answers with its bytes. */
export type Reply<R extends Route> = R['reply'] extends string ? ArrayBuffer : RouteReply<R>;

/** For a fresh answer that changes no record, such as a quote, so that nothing is read again after it. */
export function ask<R extends Route>(route: R, input: SendInput<R>): Promise<Outcome<Reply<R>>> {
  return perform(store, callOf(route, input)) as Promise<Outcome<Reply<R>>>;
}

/** Calls a route, past the cache. It never throws for a refusal or a lost connection. */
export async function send<R extends Route>(route: R, input: SendInput<R>): Promise<Outcome<Reply<R>>> {
  const outcome = await ask(route, input);
  // A conflict means that someone else changed the record.
  const changed = outcome.ok || (outcome.failure.kind === 'refusal' && outcome.failure.status === 409);
  if (route.method !== 'GET' && changed) store.dispatch(networkSlice.actions.readsOutdated());
  return outcome;
}
