import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import { useSelector } from 'react-redux';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { removePhotoDraft } from '@/services/photoDraft';
import { forgetLock } from '@/services/screenLock';
import { cacheStorage } from '@/services/storage';
import { removeStoredCopy } from '@/services/storedCopy';
import { networkSlice } from './networkSlice';
import { copySlice, noteSlice, queueSlice, sentSlice } from './offline/slices';
import { reads, tagOf } from './reads';
import { type CachedRead, readsToForget, readsToSave } from './savedReads';
import { cacheWiped, sessionSlice } from './sessionSlice';

// A full disk only costs the saved copy: the next change tries again.
const saved = { storage: cacheStorage, writeFailHandler: noop, timeout: 0 };

const reducer = {
  network: networkSlice.reducer,
  notes: noteSlice.reducer,
  offlineCopy: copySlice.reducer,
  queue: queueSlice.reducer,
  sent: persistReducer({ ...saved, key: 'sent' }, sentSlice.reducer),
  session: persistReducer(
    {
      ...saved,
      key: 'session',
      whitelist: ['serverAddress', 'demo', 'me', 'lastLender', 'clockSkewMs', 'serverSeenMs'],
    },
    sessionSlice.reducer,
  ),
  reads: persistReducer<ReturnType<typeof reads.reducer>>(
    {
      ...saved,
      key: 'reads',
      whitelist: ['queries'],
      throttle: 250,
      transforms: [createTransform(readsToSave, null, { whitelist: ['queries'] })],
    },
    reads.reducer,
  ),
};

const listeners = createListenerMiddleware();

export const store = configureStore({
  reducer,
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(
      listeners.middleware,
      reads.middleware,
    ),
  devTools: __DEV__,
});

let onRestored: () => void = noop;
/** Settles once the saved state is back in the store. */
export const restored = new Promise<void>((resolve) => (onRestored = resolve));
export const persistor = persistStore(store, null, () => onRestored());

listeners.startListening({
  actionCreator: cacheWiped,
  effect: async (_, { dispatch }) => {
    dispatch(reads.util.resetApiState());
    await Promise.all([persistor.flush(), removeStoredCopy(), removePhotoDraft()]);
  },
});

listeners.startListening({ actionCreator: sessionSlice.actions.signedOut, effect: forgetLock });

listeners.startListening({
  matcher: isAnyOf(reads.endpoints.one.matchFulfilled, reads.endpoints.pages.matchFulfilled),
  effect: (_, { dispatch }) => {
    const calls = readsToForget(store.getState().reads.queries as Record<string, CachedRead>);
    // This drops those that no screen shows, and reads the others again.
    if (calls.length > 0) dispatch(reads.util.invalidateTags(calls.map(tagOf)));
  },
});

export type StoreState = ReturnType<typeof store.getState>;
export const useStoreState = useSelector.withTypes<StoreState>();
