import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import range from 'lodash/range';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import {
  type CopiedAccount,
  COPY_PARTS,
  type CopyPart,
  offlineCopyRoutes,
  type RouteReply,
} from '@lending/core';
import { type Call, callOf } from '@/services/http';
import { type Copy, readStoredCopy, storeCopy } from '@/services/storedCopy';
import { letScreenDraw, startPacing } from '@/utils/pacing';
import { perform } from '../calls';
import { reads } from '../reads';
import type { CachedRead } from '../savedReads';
import { store } from '../store';
import { accountsIn } from './selectors';
import { copySlice, sentSlice } from './slices';
import { hasUnconfirmedCash } from './takePayment';

const { notUnderstood, received, written } = copySlice.actions;
type Changes = RouteReply<typeof offlineCopyRoutes.changes>;

/** Returns a test of whether the person, their role and their branches are still the same. */
function watchForWipe(): () => boolean {
  const { wipes } = store.getState().offlineCopy;
  return () => store.getState().offlineCopy.wipes !== wipes;
}

export async function restoreCopy(ownerId: string): Promise<void> {
  const wiped = watchForWipe();
  const copy = await readStoredCopy().catch(() => null);
  if (copy?.ownerId === ownerId && !wiped() && !store.getState().offlineCopy.copy)
    store.dispatch(received(copy));
}

const changesSchema = offlineCopyRoutes.changes.reply;
const uncheckedPartsSchema = changesSchema.extend({ parts: z.array(z.unknown()) });

/** Part by part, because a whole copy has thousands of accounts. */
async function checkChanges(reply: unknown): Promise<Changes | undefined> {
  const changes = uncheckedPartsSchema.safeParse(reply).data;
  if (!changes) return undefined;
  const pace = startPacing();
  const parts: CopyPart[] = [];
  for (const unchecked of changes.parts) {
    const part = changesSchema.shape.parts.element.safeParse(unchecked).data;
    if (!part) return undefined;
    parts.push(part);
    await pace(part.accounts.length);
  }
  return { ...changes, parts };
}

/** Undefined where the server gave no answer. */
async function fetchChanges(held: Copy | null): Promise<Changes | 'unreadable' | undefined> {
  const routes = offlineCopyRoutes;
  if (held) {
    const outcome = await perform(store, callOf(routes.version));
    if (!outcome.ok) return undefined;
    const current = routes.version.reply.safeParse(outcome.reply).data;
    if (!current) return 'unreadable';
    if (current.version === held.version)
      return { ...current, parts: [], movedClientIds: held.movedClientIds };
  }
  const digestAt = new Map(held?.parts.map(({ index, digest }) => [index, digest]));
  const body = held ? { digests: range(COPY_PARTS).map((index) => digestAt.get(index) ?? '') } : {};
  const outcome = await perform(store, callOf(routes.changes, { body }));
  if (!outcome.ok) return undefined;
  await letScreenDraw();
  return (await checkChanges(outcome.reply)) ?? 'unreadable';
}

function accountsThatLeft(held: CopyPart[], changed: CopyPart[]): CopiedAccount[] {
  const replaced = held.filter((part) => changed.some(({ index }) => index === part.index));
  if (replaced.length === 0) return [];
  return differenceBy(replaced.flatMap(accountsIn), changed.flatMap(accountsIn), 'id');
}

/**
 * An account that left the copy was closed or moved to another branch. Whatever was saved about it, its client
 * or any other moved client is read again, so that the server's "not yours" replaces it.
 * False if some of it could not be.
 */
async function renewReadsOf(accounts: CopiedAccount[], clientIds: string[]): Promise<boolean> {
  const traces = [
    ...clientIds,
    ...accounts.flatMap(({ id, clientName }) => [id, JSON.stringify(clientName)]),
  ];
  if (traces.length === 0) return true;
  for (const read of Object.values<(CachedRead & { endpointName?: string }) | undefined>(
    store.getState().reads.queries,
  )) {
    const text = JSON.stringify([read?.originalArgs, read?.data]);
    if (!read || !traces.some((trace) => text.includes(trace))) continue;
    const call = read.originalArgs as Call;
    const options = { subscribe: false, forceRefetch: true };
    const { isError } = await (read.endpointName === 'pages'
      ? store.dispatch(reads.endpoints.pages.initiate(call, options))
      : store.dispatch(reads.endpoints.one.initiate(call, options)));
    if (isError && !store.getState().network.online) return false;
  }
  return true;
}

/** False where the copy could not be brought up to date. */
export async function refreshCopy(ownerId: string): Promise<boolean> {
  if (hasUnconfirmedCash()) return false;
  const wiped = watchForWipe();
  const held = store.getState().offlineCopy.copy;
  const fetchedAt = Date.now();
  const changes = await fetchChanges(held);
  if (!changes || wiped()) return false;
  if (changes === 'unreadable') {
    store.dispatch(notUnderstood());
    return false;
  }
  const left = accountsThatLeft(held?.parts ?? [], changes.parts);
  const renewed = await renewReadsOf(left, difference(changes.movedClientIds, held?.movedClientIds ?? []));
  // The copy does not list payments, so it is taken only when it cannot hold one that is also in the queue.
  if (!renewed || wiped() || hasUnconfirmedCash()) return false;

  const parts =
    held && changes.parts.length === 0
      ? held.parts
      : unionBy(changes.parts, held?.parts ?? [], 'index').sort((a, b) => a.index - b.index);
  const copy = { ...changes, ownerId, fetchedAt, parts };
  store.dispatch(received(copy));
  if (left.length > 0) store.dispatch(sentSlice.actions.accountsLeft(left.map(({ id }) => id)));
  await letScreenDraw();
  if (wiped()) return false;
  const saved = await storeCopy(copy).then(
    () => true,
    () => false,
  );
  if (!wiped()) store.dispatch(written(saved));
  return true;
}
