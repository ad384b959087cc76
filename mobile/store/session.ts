import { Platform } from 'react-native';
import noop from 'lodash/noop';
import { authRoutes, serverRoutes } from '@lending/core';
import { beginActivity, restoreActivity } from '@/services/activity';
import type { Outcome } from '@/services/failure';
import { callOf, connection, exchange } from '@/services/http';
import { secretStorage } from '@/services/storage';
import { readServerAddress } from '@/utils/serverAddress';
import { answerPassword, forgetSession, identify, TOKEN_KEY } from './calls';
import { send } from './send';
import { sessionSlice } from './sessionSlice';
import { restored, store } from './store';

const session = sessionSlice.actions;

const KEYCHAIN_RETRY_MS = 300;

const builtWith = readServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '', { allowHttp: __DEV__ });

/** A browser talks to the server that it came from. Without one, a phone has to be told. */
export const BUILT_IN_ADDRESS = Platform.OS === 'web' ? '' : builtWith.ok ? builtWith.value : null;

export function setServerAddress(address: string | null): void {
  connection.address = address ?? '';
  store.dispatch(session.serverChosen(address));
  if (address !== null) void describeServer();
}

async function describeServer(): Promise<void> {
  const outcome = await send(serverRoutes.about, {});
  if (outcome.ok) store.dispatch(session.serverDescribed({ demo: Boolean(outcome.reply.demo) }));
}

async function readToken(): Promise<string | null> {
  await restoreActivity();
  return secretStorage.getItem(TOKEN_KEY);
}

/** Undefined where the keychain fails again, which says nothing of whether it holds a token. */
async function readTokenAgain(): Promise<string | null | undefined> {
  await new Promise((resolve) => setTimeout(resolve, KEYCHAIN_RETRY_MS));
  return readToken().catch(() => undefined);
}

export async function resumeSession(): Promise<void> {
  await restored;
  const { serverAddress } = store.getState().session;
  // The iOS keychain outlives an uninstall, but the saved address does not.
  const newInstall = Platform.OS !== 'web' && serverAddress === null;
  setServerAddress(BUILT_IN_ADDRESS ?? serverAddress);
  const token = newInstall ? null : await readToken().catch(readTokenAgain);
  if (token === undefined) return void store.dispatch(session.keychainFailed());
  if (!token) return forgetSession(store, { expired: false });
  connection.token = token;
  store.dispatch(session.signedIn());
}

/** `keptUntil` is the end of a "Keep me signed in" session. */
export async function startSession(token: string, keptUntil: string | null = null): Promise<void> {
  connection.token = token;
  // If the token cannot be saved, the session still lasts until the app closes.
  await beginActivity(keptUntil)
    .then(() => secretStorage.setItem(TOKEN_KEY, token))
    .catch(noop);
  await refreshMe();
  if (connection.token === token) store.dispatch(session.signedIn());
}

/** Signs out at once, with or without a connection. */
export async function endSession(how = { expired: false }): Promise<void> {
  void exchange(callOf(authRoutes.signOut));
  await forgetSession(store, how);
}

export function forgetLender(): void {
  store.dispatch(session.lenderForgotten());
}

export function refreshMe(): Promise<Outcome<unknown>> {
  return identify(store);
}

export function closePasswordPrompt(confirmed: boolean): void {
  answerPassword(store, confirmed);
}
