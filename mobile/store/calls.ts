import type { Dispatch } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { type Me, meRoutes } from '@lending/core';
import { type Failure, isOutOfReach, isRefusal, type Outcome } from '@/services/failure';
import { type Call, callOf, connection, exchange } from '@/services/http';
import { removeCachedFiles } from '@/services/sharing';
import { secretStorage } from '@/services/storage';
import { networkSlice } from './networkSlice';
import { cacheWiped, sessionSlice, type SessionState } from './sessionSlice';

export const TOKEN_KEY = 'token';

interface StoreAccess {
  dispatch: Dispatch;
  getState: () => unknown;
}

const session = sessionSlice.actions;
const SESSION_CHANGED: Failure = { kind: 'network', message: 'You were signed out. Sign in and try again.' };

const isOnline = (store: StoreAccess): boolean =>
  (store.getState() as { network: { online: boolean } }).network.online;

/** Every request goes through here, so that each one keeps the session and the Offline banner true. */
export async function perform(store: StoreAccess, call: Call): Promise<Outcome<unknown>> {
  const { token } = connection;
  const wasOnline = isOnline(store);
  const outcome = await exchange(call);
  // A late answer must not reach, or sign out, the next person to use this device.
  if (token && token !== connection.token) return { ok: false, failure: SESSION_CHANGED };
  const answered = outcome.ok || outcome.failure.kind === 'refusal';
  // Coming online reads the screen again. If a request sent beside a failing one could do that, the pair would never rest.
  if (!answered || !wasOnline) store.dispatch(networkSlice.actions.reached(answered));
  if (outcome.ok || !token) return outcome;

  const { failure } = outcome;
  if (isRefusal(failure, 'not_signed_in')) await forgetSession(store, { expired: true });
  if (isOutOfReach(failure) && call.path !== meRoutes.get.path) void identify(store);
  if (isRefusal(failure, 'password_required') && (await askPassword(store))) return perform(store, call);
  return outcome;
}

export async function identify(store: StoreAccess): Promise<Outcome<unknown>> {
  const outcome = await perform(store, callOf(meRoutes.get));
  if (!outcome.ok) return outcome;
  // What is kept here is saved on the device, where no national ID may be.
  const { serverTime, nationalId: _nationalId, ...me } = outcome.reply as Me;
  const before = (store.getState() as { session: SessionState }).session.me;
  const serverMs = Date.parse(serverTime);
  store.dispatch(session.identified({ me, serverMs, clockSkewMs: serverMs - Date.now() }));
  if (
    before &&
    (before.id !== me.id || before.role !== me.role || !isEqual(before.branchIds, me.branchIds))
  ) {
    store.dispatch(cacheWiped());
  }
  return outcome;
}

export async function forgetSession(store: StoreAccess, how: { expired: boolean }): Promise<void> {
  connection.token = null;
  answerPassword(store, false);
  store.dispatch(session.signedOut(how));
  store.dispatch(cacheWiped());
  // A file that cannot be removed must not stop anyone signing out.
  await Promise.all([secretStorage.removeItem(TOKEN_KEY), removeCachedFiles().catch(noop)]);
}

const waitingForPassword: ((confirmed: boolean) => void)[] = [];

function askPassword(store: StoreAccess): Promise<boolean> {
  store.dispatch(session.passwordAsked(true));
  return new Promise((resolve) => waitingForPassword.push(resolve));
}

export function answerPassword(store: StoreAccess, confirmed: boolean): void {
  store.dispatch(session.passwordAsked(false));
  for (const resume of waitingForPassword.splice(0)) resume(confirmed);
}
