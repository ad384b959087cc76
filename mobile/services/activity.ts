import noop from 'lodash/noop';
import { secretStorage } from './storage';

const KEY = 'activity';
const SAVE_STEP_MS = 20_000;

/** Saved beside the token, so that closing the app or clearing its cache does not get round the lock. */
export const activity: {
  /** The last touch, by this device's clock. */
  atMs: number;
  /** When a "Keep me signed in" session ends; null for any other. */
  keptUntil: string | null;
} = { atMs: Date.now(), keptUntil: null };

let savedAtMs = 0;

function save(): Promise<void> {
  savedAtMs = activity.atMs;
  return secretStorage.setItem(KEY, JSON.stringify(activity));
}

export async function beginActivity(keptUntil: string | null): Promise<void> {
  Object.assign(activity, { atMs: Date.now(), keptUntil });
  // Writing over an iOS keychain item keeps its old rule on when it may be read.
  await secretStorage.removeItem(KEY);
  await save();
}

export async function restoreActivity(): Promise<void> {
  Object.assign(activity, JSON.parse((await secretStorage.getItem(KEY)) ?? '{}'));
}

export function noteActivity(): void {
  activity.atMs = Date.now();
  if (Math.abs(activity.atMs - savedAtMs) > SAVE_STEP_MS) save().catch(noop);
}

/** A clock that was turned back counts as time away. */
export function idleMs(): number {
  return Math.abs(Date.now() - activity.atMs);
}
