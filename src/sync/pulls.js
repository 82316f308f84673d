import { isAnyOf } from '@reduxjs/toolkit';
import noop from 'lodash/noop.js';
import partition from 'lodash/partition.js';

import { HOUR_MS } from '../../domain/index.js';
import { RESOURCES } from '../api/index.js';
import {
  appForegrounded,
  clockTicked,
  frameReceived,
  pullFailed,
  pullStarted,
  pullSucceeded,
  querySubscribed,
  recordsWritten,
  socketOpened,
  syncConfirmed,
  syncRequested,
} from '../reducers/index.js';
import { readClock, selectAccountId } from '../selectors/index.js';
import { coalesceCalls, getBackoffMs } from '../utilities/index.js';

// The other working sets are computed from the person and the facility.
const PULL_STAGES = partition(RESOURCES, ({ name }) => name === 'users' || name === 'facilities');

// Working sets are relative to today, and a ward's tablet can stay in the foreground for days.
const PULL_INTERVAL_MS = HOUR_MS;

/** Keeps the entity tables current. */
export const startPulls = ({ dispatch, getState, listen, fetchers }) => {
  let failureCount = 0;
  let timer;
  let isStopped = false;

  const schedulePull = delayMs => {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(pullWorkingSet, delayMs);
  };

  const handleFailure = () => {
    if (!selectAccountId(getState())) return;
    failureCount += 1;
    dispatch(pullFailed());
    schedulePull(getBackoffMs(failureCount));
  };

  const pullWorkingSet = coalesceCalls(async () => {
    if (!selectAccountId(getState())) return;
    dispatch(pullStarted());
    try {
      for (const resources of PULL_STAGES) {
        await Promise.all(resources.map(({ name }) => fetchers.get(name).pullTable()));
      }
    } catch {
      handleFailure();
      return;
    }
    // A live change that failed to load meanwhile has scheduled its own retry.
    if (getState().runtime.pullStatus === 'failed') return;
    failureCount = 0;
    dispatch(pullSucceeded());
    schedulePull(PULL_INTERVAL_MS);
  });

  const pullChange = async (resource, ids) => {
    const fetcher = fetchers.get(resource);
    if (resource === 'facilities') await pullWorkingSet();
    else if (fetcher) await (ids ? fetcher.pullIds(ids) : fetcher.pullTable()).catch(handleFailure);
  };

  listen({
    matcher: isAnyOf(socketOpened, appForegrounded, syncRequested),
    effect: pullWorkingSet,
  });
  listen({
    actionCreator: frameReceived,
    effect: async ({ payload: { type, resource, ids } }) => {
      if (type === 'records.changed') await pullChange(resource, ids);
    },
  });
  // A delayed response to a write can be older than what a live change has already fetched.
  listen({
    actionCreator: recordsWritten,
    effect: ({ payload: { resource, records = [] } }) =>
      pullChange(
        resource,
        records.map(({ id }) => id)
      ),
  });
  // The subscribing page shows the failure.
  listen({
    actionCreator: querySubscribed,
    effect: ({ payload }) => fetchers.get(payload.resource).pullSubscription(payload).catch(noop),
  });
  listen({
    matcher: isAnyOf(pullSucceeded, clockTicked),
    effect: () => {
      const { socketStatus, pullStatus } = getState().runtime;
      const isCurrent = socketStatus === 'open' && pullStatus === 'succeeded';
      if (isCurrent) dispatch(syncConfirmed(readClock(getState())));
    },
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};
