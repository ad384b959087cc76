import mapValues from 'lodash/mapValues';
import type { Route, RouteInput, RouteReply } from '@lending/core';
import { isInDoubt, type Outcome } from '@/services/failure';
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

const MAY_BE_SAVED = 'It may already be saved, and trying again will not save it twice.';
const SAVED_BEFORE = 'Your earlier try may have gone through.';
/** What a retry hears once its first try has used the code, removed the record or taken the step. */
const OVERTAKEN_STATUSES = [401, 404, 409];

/** The writes whose last try got no answer. */
const unanswered = new Set<string>();

/** A lost reply is no proof of failure, and nor is the refusal of a retry that its own first try has overtaken. */
function withDoubt<T>(write: string, outcome: Outcome<T>): Outcome<T> {
  const isRetry = unanswered.delete(write);
  if (outcome.ok) return outcome;
  const { failure } = outcome;
  if (isInDoubt(failure)) {
    unanswered.add(write);
    return { ok: false, failure: { ...failure, message: `${failure.message} ${MAY_BE_SAVED}` } };
  }
  if (!isRetry || failure.kind !== 'refusal') return outcome;
  if (!OVERTAKEN_STATUSES.includes(failure.status)) {
    unanswered.add(write);
    return outcome;
  }
  const doubted = (message: string): string => `${SAVED_BEFORE} ${message}`;
  const fields = failure.fields && mapValues(failure.fields, doubted);
  return { ok: false, failure: { ...failure, message: doubted(failure.message), fields } };
}

/** Calls a route, past the cache. It never throws for a refusal or a lost connection. */
export async function send<R extends Route>(route: R, input: SendInput<R>): Promise<Outcome<Reply<R>>> {
  const outcome = await ask(route, input);
  if (route.method === 'GET') return outcome;
  // A conflict means that someone else changed the record.
  const changed = outcome.ok || (outcome.failure.kind === 'refusal' && outcome.failure.status === 409);
  if (changed) store.dispatch(networkSlice.actions.readsOutdated());
  if (route.roles === 'public') return outcome;
  return withDoubt(
    `${store.getState().session.me?.id} ${route.method} ${callOf(route, input).path}`,
    outcome,
  );
}
