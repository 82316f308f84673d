import { isAnyOf } from '@reduxjs/toolkit';

import {
  appForegrounded,
  appStarted,
  isAccountChange,
  networkChanged,
  outboxItemChanged,
  outboxItemRemoved,
  outboxItemRetried,
  outboxItemsAdded,
  socketOpened,
  syncRequested,
} from '../../reducers/index.js';
import { selectOutboxItems } from '../../selectors/chat/index.js';
import { coalesceCalls, getBackoffMs } from '../../utilities/index.js';
import { deliverItem } from './delivery.js';

const REFUSAL_STATUSES = [403, 404, 409, 413, 422];

const getQueueKey = ({ accountId, roomId }) => `${accountId} ${roomId}`;

const isWaiting = item => !item.ack && !item.error;

/** Sends one author's messages to one room, each after the previous one's ack or refusal. */
const createRoomQueue = (context, queueKey) => {
  const { dispatch, getState } = context;
  let inFlight = null;
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;

  const findNextItem = () =>
    selectOutboxItems(getState()).find(item => isWaiting(item) && getQueueKey(item) === queueKey);

  /** Resolves to false if the item must be tried again before any later one. */
  const sendItem = async item => {
    const controller = new AbortController();
    inFlight = { clientId: item.clientId, controller };
    try {
      await deliverItem(context, item, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return true;
      if (!REFUSAL_STATUSES.includes(error.status)) return false;
      dispatch(outboxItemChanged({ clientId: item.clientId, error: error.toJSON() }));
    } finally {
      inFlight = null;
    }
    return true;
  };

  const drain = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    while (!isStopped && getState().runtime.hasNetwork && findNextItem()) {
      const isSettled = await sendItem(findNextItem());
      failureCount = isSettled ? 0 : failureCount + 1;
      if (!isSettled) {
        retryTimer = setTimeout(drain, getBackoffMs(failureCount));
        return;
      }
    }
  });

  return {
    drain,
    abortItem: clientId => {
      if (inFlight?.clientId === clientId) inFlight.controller.abort();
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      inFlight?.controller.abort();
    },
  };
};

/** Sends the outbox, each item as its author. A slow upload delays only its own room. */
export const startOutbox = context => {
  const { getState, listen } = context;
  const queues = new Map();

  const drainQueues = () => {
    const queueKeys = new Set(selectOutboxItems(getState()).filter(isWaiting).map(getQueueKey));
    for (const queueKey of queueKeys) {
      if (!queues.has(queueKey)) queues.set(queueKey, createRoomQueue(context, queueKey));
      queues.get(queueKey).drain();
    }
  };

  listen({
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      isAccountChange,
      networkChanged,
      outboxItemsAdded,
      outboxItemRemoved,
      outboxItemRetried,
      socketOpened,
      syncRequested
    ),
    effect: drainQueues,
  });
  listen({
    actionCreator: outboxItemRemoved,
    effect: ({ payload: clientId }) => queues.forEach(queue => queue.abortItem(clientId)),
  });
  return () => queues.forEach(queue => queue.stop());
};
