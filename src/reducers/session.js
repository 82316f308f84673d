import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    serverUrl: null,
    accountId: null,
    userId: null,
    isExpired: false,
    language: null,
    clockOffsetMs: 0,
    // The last instant at which this phone was known to have current records.
    lastSyncedAt: null,
  },
  reducers: {
    signedIn: (state, { payload: { serverUrl, accountId, user } }) => {
      Object.assign(state, {
        serverUrl,
        accountId,
        userId: user.id,
        language: user.language,
        isExpired: false,
      });
    },
    signedOut: (state, { payload }) => {
      const isExpired = payload?.isExpired ?? false;
      Object.assign(state, { accountId: null, userId: null, lastSyncedAt: null, isExpired });
    },
    serverChosen: (state, { payload }) => {
      state.serverUrl = payload;
    },
    languageChosen: (state, { payload }) => {
      state.language = payload;
    },
    clockOffsetMeasured: (state, { payload }) => {
      state.clockOffsetMs = payload;
    },
    syncConfirmed: (state, { payload }) => {
      state.lastSyncedAt = payload;
    },
  },
});

export const {
  signedIn,
  signedOut,
  serverChosen,
  languageChosen,
  clockOffsetMeasured,
  syncConfirmed,
} = sessionSlice.actions;
