import { isAnyOf } from '@reduxjs/toolkit';

import { storeResponse } from '../actions/index.js';
import {
  appForegrounded,
  appStarted,
  networkChanged,
  queueItemRejected,
  queueItemRemoved,
  queueItemSaved,
  signedIn,
  socketOpened,
  syncRequested,
} from '../reducers/index.js';
import {
  selectAccountId,
  selectIsLoaded,
  selectIsOffline,
  selectQueueItems,
} from '../selectors/index.js';
import { coalesceCalls, getBackoffMs } from '../utilities/index.js';

const REFUSAL_STATUSES = [403, 404, 413, 422];
const MAX_SERVER_ERRORS_PER_ITEM = 3;

// A failure blocks the later items that share one of these scopes with the failed item.
const getScopes = ({ serverUrl, accountId, dependencyKey }) => ({
  server: serverUrl,
  account: accountId,
  dependency: `${accountId} ${dependencyKey}`,
});

/** Sends the queue, oldest first, each item as its author. */
export const startQueue = ({ dispatch, getState, listen, api, fetchers }) => {
  const serverErrorCounts = new Map();
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;

  const listUnsentItems = () =>
    selectQueueItems(getState()).filter(item => item.status !== 'conflict');

  // Pages show an item until the server's record is on the phone, or a given dose would read as due.
  const settleItem = async ({ id, accountId, resource, path, body }) => {
    const hasTable = () => selectIsLoaded(getState(), resource);
    try {
      const response = await api.request(accountId, { method: 'POST', path, body });
      if (accountId === selectAccountId(getState())) dispatch(storeResponse(resource, response));
      else if (hasTable()) await fetchers.get(resource).pullIds([response.id]);
      dispatch(queueItemRemoved(id));
    } catch (error) {
      if (error.status !== 409) throw error;
      if (hasTable()) await fetchers.get(resource).pullTable();
      dispatch(queueItemRejected({ id, status: 'conflict', error: error.toJSON() }));
    }
  };

  // An open socket shows that the server and its database are up, so the item itself causes the 500.
  const isRefusal = (id, { status }) => {
    if (status !== 500 || selectIsOffline(getState())) return REFUSAL_STATUSES.includes(status);
    serverErrorCounts.set(id, (serverErrorCounts.get(id) ?? 0) + 1);
    return serverErrorCounts.get(id) >= MAX_SERVER_ERRORS_PER_ITEM;
  };

  /** Resolves to the scope that a failure blocks, or to null when the item is settled. */
  const sendItem = async item => {
    const { id } = item;
    try {
      await settleItem(item);
      return null;
    } catch (error) {
      if (isRefusal(id, error)) {
        dispatch(queueItemRejected({ id, status: 'refused', error: error.toJSON() }));
        return getScopes(item).dependency;
      }
      return error.status === 401 ? getScopes(item).account : getScopes(item).server;
    }
  };

  const drainQueue = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    const blockedScopes = new Set();
    for (const item of listUnsentItems()) {
      if (isStopped || !getState().runtime.hasNetwork) return;
      const isBlocked = Object.values(getScopes(item)).some(scope => blockedScopes.has(scope));
      const isDiscarded = !selectQueueItems(getState()).some(({ id }) => id === item.id);
      const failedScope = isBlocked || isDiscarded ? null : await sendItem(item);
      if (failedScope) blockedScopes.add(failedScope);
    }
    failureCount = blockedScopes.size > 0 ? failureCount + 1 : 0;
    if (failureCount > 0 && !isStopped)
      retryTimer = setTimeout(drainQueue, getBackoffMs(failureCount));
  });

  listen({
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      networkChanged,
      queueItemSaved,
      signedIn,
      socketOpened,
      syncRequested
    ),
    effect: drainQueue,
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };
};
