import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  /** `revision` goes up whenever what was read may be out of date. */
  initialState: { online: true, revision: 0 },
  reducers: {
    reached(state, { payload: online }: PayloadAction<boolean>) {
      if (online && !state.online) state.revision += 1;
      state.online = online;
    },
    readsOutdated(state) {
      state.revision += 1;
    },
  },
});
