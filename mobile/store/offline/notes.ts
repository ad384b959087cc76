import noop from 'lodash/noop';
import { type NewNote, type Note, noteRoutes } from '@lending/core';
import { type Failure, isWorthRetrying, type Outcome } from '@/services/failure';
import { callOf, UNREACHABLE } from '@/services/http';
import { type QueuedNote, storedNotes } from '@/services/storedNotes';
import { perform } from '../calls';
import { serverNow } from '../clock';
import { networkSlice } from '../networkSlice';
import { store } from '../store';
import { isWaiting, selectOwnCash, selectOwnNotes } from './selectors';
import { noteSlice } from './slices';

const notes = noteSlice.actions;
const NOT_STORED = 'This note is NOT saved: the phone has no room. Free some space or find a connection.';

export async function loadNotes(): Promise<void> {
  const stored = await storedNotes.read().catch(() => null);
  if (stored) store.dispatch(notes.loaded(stored.items));
}

export async function discardNote(id: string): Promise<void> {
  await storedNotes.remove(id).catch(noop);
  store.dispatch(notes.removed(id));
}

/** Succeeds only on the server's own record of this note, whatever else may answer 200. */
async function postNote({ accountId, takenAt, ...note }: QueuedNote): Promise<Outcome<null>> {
  const { id, text, promisedAmount, promisedBy } = note;
  const body = { id, text, promisedAmount, promisedBy, writtenAt: takenAt };
  const outcome = await perform(store, callOf(noteRoutes.add, { params: { id: accountId }, body }));
  if (!outcome.ok) return outcome;
  if ((outcome.reply as Partial<Note> | null)?.id !== id) return { ok: false, failure: UNREACHABLE };
  store.dispatch(networkSlice.actions.readsOutdated());
  return { ok: true, reply: null };
}

/** Sends the signed-in person's notes, oldest first, up to an instant. Returns the failure that stopped it, if any. */
export async function sendNotes(through = '9999'): Promise<Failure | null> {
  for (const note of selectOwnNotes(store.getState())) {
    if (note.refusal !== null || note.takenAt > through) continue;
    const outcome = await postNote(note);
    if (outcome.ok) await discardNote(note.id);
    else if (isWorthRetrying(outcome.failure)) return outcome.failure;
    else {
      const refused = { ...note, refusal: outcome.failure.message };
      await storedNotes.store(refused);
      store.dispatch(notes.stored(refused));
    }
  }
  return null;
}

/** Saves a note on the server, or on the phone where there is no definite answer or earlier cash must go first. */
export async function saveNote(
  account: { id: string; clientName: string },
  { id, text, promisedAmount = null, promisedBy = null }: NewNote,
): Promise<Outcome<'stored' | 'queued'>> {
  const state = store.getState();
  const { me, serverAddress } = state.session;
  if (!me || serverAddress === null) return { ok: false, failure: UNREACHABLE };
  const note: QueuedNote = {
    version: 1,
    id,
    serverAddress,
    takenBy: me.id,
    takenAt: serverNow(state.session).toISOString(),
    accountId: account.id,
    clientName: account.clientName,
    text,
    promisedAmount,
    promisedBy,
    refusal: null,
  };
  const behindCash = selectOwnCash(state).some((item) => isWaiting(item) && item.accountId === account.id);
  if (state.network.online && !behindCash) {
    const outcome = await postNote(note);
    if (outcome.ok) return { ok: true, reply: 'stored' };
    if (!isWorthRetrying(outcome.failure)) return outcome;
  }
  if (!(await storedNotes.store(note)))
    return { ok: false, failure: { kind: 'network', message: NOT_STORED } };
  store.dispatch(notes.stored(note));
  return { ok: true, reply: 'queued' };
}
