import { isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../domain/index.js';
import { signOut } from '../actions/index.js';
import {
  appBackgrounded,
  appForegrounded,
  clockOffsetMeasured,
  clockTicked,
  networkChanged,
  queueItemAdded,
  recordsWritten,
} from '../reducers/index.js';
import { readClock, selectAccountId } from '../selectors/index.js';

// Smaller differences between samples are network latency.
const MIN_CLOCK_CORRECTION_MS = 3000;

/** Advances `selectNow` at the start of each minute. */
export const startClock = ({ dispatch, getState, listen }) => {
  let timer;
  const tick = () => {
    const now = readClock(getState());
    dispatch(clockTicked(now));
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.parse(now) % MINUTE_MS));
  };
  listen({
    matcher: isAnyOf(appForegrounded, clockOffsetMeasured, queueItemAdded, recordsWritten),
    effect: tick,
  });
  tick();
  return () => clearTimeout(timer);
};

/** Turns events of the phone and the API client into actions. */
export const startLifecycle = ({ dispatch, getState, api, device }) => {
  api.setListeners({
    onClockOffset: offsetMs => {
      const correctionMs = Math.abs(offsetMs - getState().session.clockOffsetMs);
      if (correctionMs >= MIN_CLOCK_CORRECTION_MS) dispatch(clockOffsetMeasured(offsetMs));
    },
    onUnauthorized: accountId => {
      const isCurrent = accountId !== null && accountId === selectAccountId(getState());
      if (isCurrent) dispatch(signOut({ isExpired: true }));
    },
  });

  const unsubscribeNetwork = device.network.subscribe(hasNetwork => {
    if (hasNetwork !== getState().runtime.hasNetwork) dispatch(networkChanged(hasNetwork));
  });

  // Android starts the app without a screen to deliver a reminder.
  if (AppState.currentState === 'background') dispatch(appBackgrounded());
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') dispatch(appBackgrounded());
    if (appState === 'active') {
      device.network.refresh();
      dispatch(appForegrounded());
    }
  });

  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
};
