import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { type CopiedAccount, type CopyPart, unpackAccount, unpackMember } from '@lending/core';
import type { QueuedCash } from '@/services/storedQueue';
import type { SessionState } from '../sessionSlice';
import type { StoreState } from '../store';

export function isOwnCash(
  item: Pick<QueuedCash, 'takenBy' | 'serverAddress'>,
  { me, serverAddress }: SessionState,
): boolean {
  return item.takenBy === me?.id && item.serverAddress === serverAddress;
}

/** The signed-in person's cash for this server, oldest first, refused cash included. */
export const selectOwnCash = createSelector(
  [(state: StoreState) => state.queue.items, (state: StoreState) => state.session],
  (items, session) => items.filter((item) => isOwnCash(item, session)),
);

export const selectOwnNotes = createSelector(
  [(state: StoreState) => state.notes, (state: StoreState) => state.session],
  (notes, session) => notes.filter((note) => isOwnCash(note, session)),
);

export const isWaiting = (item: QueuedCash): boolean => item.refusal === null;

const unpacked = new WeakMap<CopyPart, CopiedAccount[]>();

export function accountsIn(part: CopyPart): CopiedAccount[] {
  const accounts = unpacked.get(part) ?? part.accounts.map(unpackAccount);
  unpacked.set(part, accounts);
  return accounts;
}

/** By name. */
export const selectCopiedMembers = createSelector(
  [(state: StoreState) => state.offlineCopy.copy?.parts],
  (parts = []) =>
    sortBy(
      parts.flatMap(({ members = [] }) => members.map(unpackMember)),
      'clientName',
    ),
);

/** Newest first. */
export const selectCopiedAccounts = createSelector(
  [(state: StoreState) => state.offlineCopy.copy?.parts],
  (parts) => parts?.flatMap(accountsIn).sort((a, b) => b.number - a.number),
);
