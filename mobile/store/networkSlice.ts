import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  /** `revision` goes up whenever what was read may be out of date. */
  initialState: { online: true, inFront: true, revision: 0 },
  reducers: {
    reached(state, { payload: online }: PayloadAction<boolean>) {
      if (online && !state.online) state.revision += 1;
      state.online = online;
    },
    appMoved(state, { payload: inFront }: PayloadAction<boolean>) {
      if (inFront) state.revision += 1;
      state.inFront = inFront;
    },
    readsOutdated(state) {
      state.revision += 1;
    },
  },
});
