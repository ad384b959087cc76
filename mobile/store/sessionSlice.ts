import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { type Me, MINUTE_MS } from '@lending/core';

/** The time stamp is left out so that a refresh with no news redraws nothing. */
export type Identity = Omit<Me, 'serverTime' | 'nationalId'>;

export interface SessionState {
  status: 'starting' | 'keychainShut' | 'signedOut' | 'signedIn';
  /** Null on a phone that has not been told its server yet. */
  serverAddress: string | null;
  demo: boolean;
  me: Identity | null;
  /** It outlasts the session, so that a typo at the next sign-in counts against no other lender's login. */
  lastLender: { id: string; name: string } | null;
  /** The server's clock minus this device's. */
  clockSkewMs: number;
  /** The last time that the server gave, to within a minute. */
  serverSeenMs: number;
  passwordAsked: boolean;
  /** The server ended the last session; the person did not sign out. */
  expired: boolean;
}

const SKEW_NOISE_MS = 5_000;

/** Everything fetched from the server must be dropped: the person, their role or their branches changed. */
export const cacheWiped = createAction('cacheWiped');

const initialState: SessionState = {
  status: 'starting',
  serverAddress: null,
  demo: false,
  me: null,
  lastLender: null,
  clockSkewMs: 0,
  serverSeenMs: 0,
  passwordAsked: false,
  expired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string | null>) {
      state.serverAddress = payload;
    },
    serverDescribed(state, { payload }: PayloadAction<{ demo: boolean }>) {
      state.demo = payload.demo;
    },
    keychainFailed(state) {
      state.status = 'keychainShut';
    },
    signedIn(state) {
      state.status = 'signedIn';
      state.expired = false;
    },
    signedOut: (
      { serverAddress, demo, lastLender },
      { payload }: PayloadAction<{ expired: boolean }>,
    ): SessionState => ({
      ...initialState,
      status: 'signedOut',
      serverAddress,
      demo,
      lastLender,
      expired: payload.expired,
    }),
    identified(state, { payload }: PayloadAction<{ me: Identity; clockSkewMs: number; serverMs: number }>) {
      if (!isEqual(state.me, payload.me)) {
        const { id, name } = payload.me.organization;
        state.me = payload.me;
        state.lastLender = { id, name };
      }
      if (Math.abs(payload.clockSkewMs - state.clockSkewMs) > SKEW_NOISE_MS)
        state.clockSkewMs = payload.clockSkewMs;
      if (payload.serverMs < state.serverSeenMs || payload.serverMs > state.serverSeenMs + MINUTE_MS)
        state.serverSeenMs = payload.serverMs;
    },
    lenderForgotten(state) {
      state.lastLender = null;
    },
    passwordAsked(state, { payload }: PayloadAction<boolean>) {
      state.passwordAsked = payload;
    },
  },
});
