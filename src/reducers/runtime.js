import { createAction, createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { signedOut } from './session.js';

/** What is true of this run of the app. It is never saved. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    isStarted: false,
    isForeground: true,
    isSigningIn: false,
    now: null,
    hasNetwork: true,
    socketStatus: 'connecting',
    pullStatus: 'pending',
    unreadableKeys: [],
    toast: null,
  },
  reducers: {
    appStarted: state => {
      state.isStarted = true;
    },
    // Timers and the socket can stop in the background, so the records are no longer known current.
    appBackgrounded: state => {
      Object.assign(state, { isForeground: false, pullStatus: 'pending' });
    },
    appForegrounded: state => {
      state.isForeground = true;
    },
    signInStarted: state => {
      state.isSigningIn = true;
    },
    signInSettled: state => {
      state.isSigningIn = false;
    },
    clockTicked: (state, { payload }) => {
      state.now = payload;
    },
    networkChanged: (state, { payload }) => {
      state.hasNetwork = payload;
    },
    socketOpened: state => {
      Object.assign(state, { socketStatus: 'open', pullStatus: 'pending' });
    },
    socketClosed: state => {
      state.socketStatus = 'closed';
    },
    pullStarted: state => {
      state.pullStatus = 'pending';
    },
    pullSucceeded: state => {
      state.pullStatus = 'succeeded';
    },
    pullFailed: state => {
      state.pullStatus = 'failed';
    },
    toastShown: (state, { payload }) => {
      state.toast = { text: payload };
    },
    toastHidden: state => {
      state.toast = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => {
        Object.assign(state, { socketStatus: 'connecting', pullStatus: 'pending', toast: null });
      })
      .addCase(REHYDRATE, (state, { key, err }) => {
        if (err) state.unreadableKeys.push(key);
      }),
});

export const {
  appStarted,
  appBackgrounded,
  appForegrounded,
  signInStarted,
  signInSettled,
  clockTicked,
  networkChanged,
  socketOpened,
  socketClosed,
  pullStarted,
  pullSucceeded,
  pullFailed,
  toastShown,
  toastHidden,
} = runtimeSlice.actions;

/** The person asked to sync now: every backoff ends. */
export const syncRequested = createAction('runtime/syncRequested');
export const frameReceived = createAction('runtime/frameReceived');
/** Writes the payload to the socket. It is dropped while the socket is not open. */
export const frameSent = createAction('runtime/frameSent');
