import { createSelector } from '@reduxjs/toolkit';

import { selectHasRefusedMessage, selectUnsentMessages } from './chat/index.js';
import { selectOwnQueueItems, selectQueueItems } from './queue.js';
import { selectAccountId } from './session.js';

export const selectIsOffline = state => state.runtime.socketStatus === 'closed';

export const selectLastSyncedAt = state => state.session.lastSyncedAt;

export const selectHasUnreadableState = state => state.runtime.unreadableKeys.length > 0;

/** Everyone's queue items and chat messages that are still to send. Each has an `accountId`. */
export const selectUnsentWork = createSelector(
  [selectQueueItems, selectUnsentMessages],
  (items, messages) => [...items.filter(item => item.status !== 'conflict'), ...messages]
);

export const selectOwnUnsentCount = state =>
  selectUnsentWork(state).filter(work => work.accountId === selectAccountId(state)).length;

export const selectAttentionCount = state =>
  selectOwnQueueItems(state).filter(item => item.status !== 'waiting').length;

export const selectSyncStatus = state => {
  const { socketStatus, pullStatus } = state.runtime;
  if (selectAttentionCount(state) > 0 || selectHasUnreadableState(state)) return 'attention';
  if (selectHasRefusedMessage(state)) return 'attention';
  if (selectOwnUnsentCount(state) > 0) return 'unsent';
  if (socketStatus === 'closed') return 'offline';
  if (pullStatus === 'failed') return 'failed';
  return socketStatus === 'open' && pullStatus === 'succeeded' ? 'synced' : 'syncing';
};
