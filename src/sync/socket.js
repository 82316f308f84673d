import { isAnyOf } from '@reduxjs/toolkit';

import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  frameReceived,
  frameSent,
  networkChanged,
  signedIn,
  signedOut,
  socketClosed,
  socketOpened,
  syncRequested,
} from '../reducers/index.js';
import { selectAccountId } from '../selectors/index.js';
import { getBackoffMs } from '../utilities/index.js';

// The server opens a socket before refusing it, so only a lasting one resets the backoff.
const STABLE_CONNECTION_MS = 2000;
// A suspended app's socket can die without a close event.
const MAX_BACKGROUND_MS = 10_000;

/** Keeps the signed-in person's socket open, and relays its frames as actions. */
export const startSocket = ({ dispatch, getState, listen, api }) => {
  let current = null;
  let failureCount = 0;
  let backgroundedAt = Infinity;
  let retryTimer;

  const disconnect = () => {
    clearTimeout(retryTimer);
    current?.socket?.close();
    current = null;
  };

  const connect = async () => {
    disconnect();
    const accountId = selectAccountId(getState());
    const { hasNetwork, socketStatus } = getState().runtime;
    if (!accountId) return;
    if (!hasNetwork || socketStatus === 'open') dispatch(socketClosed());
    if (!hasNetwork) return;

    const attempt = { socket: null, openedAt: Infinity };
    current = attempt;
    const handleClose = () => {
      if (current !== attempt) return;
      const wasStable = Date.now() - attempt.openedAt > STABLE_CONNECTION_MS;
      failureCount = wasStable ? 1 : failureCount + 1;
      retryTimer = setTimeout(connect, getBackoffMs(failureCount));
      dispatch(socketClosed());
    };
    const handlers = {
      onOpen: () => {
        attempt.openedAt = Date.now();
        dispatch(socketOpened());
      },
      onFrame: frame => dispatch(frameReceived(frame)),
      onClose: handleClose,
    };
    attempt.socket = await api.openSocket(accountId, handlers).catch(handleClose);
    if (current !== attempt) attempt.socket?.close();
  };

  listen({
    matcher: isAnyOf(appStarted, signedIn, signedOut, networkChanged, syncRequested),
    effect: connect,
  });
  listen({
    actionCreator: appBackgrounded,
    effect: () => {
      backgroundedAt = Date.now();
    },
  });
  listen({
    actionCreator: appForegrounded,
    effect: async () => {
      const mayBeDead = Date.now() - backgroundedAt > MAX_BACKGROUND_MS;
      backgroundedAt = Infinity;
      if (mayBeDead || getState().runtime.socketStatus === 'closed') await connect();
    },
  });
  listen({ actionCreator: frameSent, effect: ({ payload }) => current?.socket?.send(payload) });
  return disconnect;
};
