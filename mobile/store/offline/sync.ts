import sumBy from 'lodash/sumBy';
import { shallowEqual } from 'react-redux';
import { hasRole, MINUTE_MS, STAFF } from '@lending/core';
import { watchQueue } from '@/services/queueStorage';
import { store } from '../store';
import { refreshCopy, restoreCopy } from './copy';
import { loadQueue, sendQueue } from './queue';

/** Lets the screen in front make its own requests first. */
const HEAD_START_MS = 400;
const RETRY_MS = 15_000;
const IDLE_REFRESH_MS = 5 * MINUTE_MS;
/** Each refresh makes the server read the whole copy, so a large one is refreshed less often. */
const REST_MS = { least: 1_000, perAccount: 3 };

let requestSync: (() => void) | undefined;

/** Asks for the copy to be refreshed soon, as when a screen has just seen newer figures. */
export function syncSoon(): void {
  requestSync?.();
}

function restAfterRefreshMs(): number {
  const parts = store.getState().offlineCopy.copy?.parts;
  return REST_MS.least + REST_MS.perAccount * sumBy(parts, ({ accounts }) => accounts.length);
}

/** For one signed-in staff member: sends their queue and then refreshes their copy, whenever either may be due. */
function syncFor(ownerId: string): () => void {
  const ready = Promise.all([loadQueue({ starting: true }), restoreCopy(ownerId)]);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let restUntil = 0;
  let running = false;
  let askedMeanwhile = false;
  let stopped = false;

  function runIn(delayMs: number): void {
    if (stopped || performance.now() + delayMs >= dueAt) return;
    clearTimeout(timer);
    dueAt = performance.now() + delayMs;
    timer = setTimeout(run, delayMs);
  }

  /** Returns how long to wait before the next time. */
  async function syncOnce(): Promise<number> {
    await ready;
    if (stopped || !store.getState().network.online) return IDLE_REFRESH_MS;
    const pause = await sendQueue();
    if (pause)
      return Math.max(RETRY_MS, pause.kind === 'refusal' ? (pause.retryAfterSeconds ?? 0) * 1000 : 0);
    if (performance.now() < restUntil) return restUntil - performance.now();
    if (stopped || !(await refreshCopy(ownerId)))
      return store.getState().offlineCopy.unreadable ? IDLE_REFRESH_MS : RETRY_MS;
    restUntil = performance.now() + restAfterRefreshMs();
    return IDLE_REFRESH_MS;
  }

  async function run(): Promise<void> {
    dueAt = Infinity;
    askedMeanwhile = running;
    if (running) return;
    running = true;
    const waitMs = await syncOnce().finally(() => (running = false));
    runIn(askedMeanwhile ? HEAD_START_MS : waitMs);
  }

  requestSync = () => runIn(HEAD_START_MS);
  requestSync();
  return () => {
    stopped = true;
    clearTimeout(timer);
    requestSync = undefined;
  };
}

/** Runs for as long as the app does. Returns how to stop. */
export function watchOfflineWork(): () => void {
  let ownerId: string | undefined;
  let stopSyncing: (() => void) | undefined;
  let seen: number[] = [];

  function follow(): void {
    const { session, network, queue, notes, offlineCopy } = store.getState();
    const { me, status } = session;
    const staffId = status === 'signedIn' && me && hasRole(me.role, STAFF) ? me.id : undefined;
    if (staffId !== ownerId) {
      ownerId = staffId;
      stopSyncing?.();
      stopSyncing = staffId ? syncFor(staffId) : undefined;
    }
    const triggers = [network.revision, queue.items.length, notes.length, offlineCopy.wipes];
    if (!shallowEqual(triggers, seen)) syncSoon();
    seen = triggers;
  }

  const unsubscribe = store.subscribe(follow);
  const unwatch = watchQueue(() => loadQueue({ starting: false }));
  follow();
  return () => {
    unsubscribe();
    unwatch();
    stopSyncing?.();
  };
}
