import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type { Payment } from '@lending/core';
import type { Copy } from '@/services/storedCopy';
import type { QueuedNote } from '@/services/storedNotes';
import type { QueuedCash, StoredQueue } from '@/services/storedQueue';
import { cacheWiped } from '../sessionSlice';

export interface SentPayment {
  payment: Payment;
  /** When the server confirmed it, by this device's clock. */
  sentAt: number;
}

/** What a manager did with refused cash from this phone. It is shown until the person has read it. */
export interface ResolvedCash {
  item: QueuedCash;
  outcome: string;
}

const SENT_PAYMENTS_KEPT = 400;

/** Payments from this phone that the server has confirmed. They bring older saved figures up to date. */
export const sentSlice = createSlice({
  name: 'sent',
  initialState: { payments: [] as SentPayment[], resolved: [] as ResolvedCash[] },
  reducers: {
    confirmed(state, { payload }: PayloadAction<SentPayment>) {
      const others = state.payments.filter(({ payment }) => payment.id !== payload.payment.id);
      state.payments = [payload, ...others].slice(0, SENT_PAYMENTS_KEPT);
    },
    resolved(state, { payload }: PayloadAction<ResolvedCash>) {
      state.resolved.push(payload);
    },
    resolutionRead(state, { payload: id }: PayloadAction<string>) {
      state.resolved = state.resolved.filter(({ item }) => item.id !== id);
    },
    accountsLeft(state, { payload: ids }: PayloadAction<string[]>) {
      state.payments = state.payments.filter(
        ({ payment }) => !ids.includes(payment.accountId ?? payment.clientId),
      );
    },
  },
  extraReducers: (builder) => builder.addCase(cacheWiped, () => ({ payments: [], resolved: [] })),
});

interface QueueState extends StoredQueue {
  sending: boolean;
  /** Why the last attempt stopped short. */
  pause: string | null;
}

const inOrder = (items: QueuedCash[]): QueuedCash[] => sortBy(items, 'position', 'takenAt');
const without = (items: QueuedCash[], id: string): QueuedCash[] => items.filter((item) => item.id !== id);

/** Mirrors the stored queue: everyone's cash on this device. Signing out leaves it alone. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: { items: [], unreadable: 0, sending: false, pause: null } as QueueState,
  reducers: {
    /** A payment that another tab has sent stays until this tab has the server's word for it too. */
    loaded(state, { payload }: PayloadAction<StoredQueue & { ownerId: string | undefined }>) {
      const storedIds = new Set(payload.items.map(({ id }) => id));
      const sentElsewhere = state.items.filter(
        ({ id, takenBy }) => takenBy === payload.ownerId && !storedIds.has(id),
      );
      state.items = inOrder([...payload.items, ...sentElsewhere]);
      state.unreadable = payload.unreadable;
    },
    stored(state, { payload }: PayloadAction<QueuedCash>) {
      state.items = inOrder([...without(state.items, payload.id), payload]);
    },
    resolved(state, { payload: id }: PayloadAction<string>) {
      state.items = without(state.items, id);
    },
    sendingStarted(state) {
      state.sending = true;
    },
    sendingEnded(state, { payload: pause }: PayloadAction<string | null>) {
      state.sending = false;
      state.pause = pause;
    },
  },
  // One action both adds the stored payment and removes the queued one, so a screen never has both or neither.
  extraReducers: (builder) =>
    builder.addCase(sentSlice.actions.confirmed, (state, { payload }) => {
      state.items = without(state.items, payload.payment.id);
    }),
});

/** Mirrors the stored notes, oldest first. Like cash, they outlast signing out. */
export const noteSlice = createSlice({
  name: 'notes',
  initialState: [] as QueuedNote[],
  reducers: {
    loaded: (_, { payload }: PayloadAction<QueuedNote[]>) => sortBy(payload, 'takenAt'),
    stored: (notes, { payload }: PayloadAction<QueuedNote>) =>
      sortBy([...notes.filter(({ id }) => id !== payload.id), payload], 'takenAt'),
    removed: (notes, { payload }: PayloadAction<string>) => notes.filter(({ id }) => id !== payload),
  },
});

interface CopyState {
  copy: Copy | null;
  /** False where the device had no room, so the copy lasts only until the app closes. */
  saved: boolean;
  /** The server's last answer was in a form that this release does not know. */
  unreadable: boolean;
  /** Goes up at each wipe, so that a download that began before it is dropped. */
  wipes: number;
}

export const copySlice = createSlice({
  name: 'offlineCopy',
  initialState: { copy: null, saved: true, unreadable: false, wipes: 0 } as CopyState,
  reducers: {
    received(state, { payload }: PayloadAction<Copy>) {
      // Frozen at the top, it is not walked account by account.
      state.copy = freeze(payload);
      state.unreadable = false;
    },
    notUnderstood(state) {
      state.unreadable = true;
    },
    written(state, { payload: saved }: PayloadAction<boolean>) {
      state.saved = saved;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheWiped, ({ wipes }) => ({
      copy: null,
      saved: true,
      unreadable: false,
      wipes: wipes + 1,
    })),
});
