import { createSelector } from '@reduxjs/toolkit';

import { selectAccountId, selectFacility, selectServerUrl } from './session.js';

export const selectQueueItems = state => state.queue.items;

export const selectOwnQueueItems = createSelector(
  [selectQueueItems, selectAccountId],
  (items, accountId) => items.filter(item => item.accountId === accountId)
);

/** The unsent items of one resource, by anyone in this facility, for pages to show at once. */
export const selectQueuedWork = createSelector(
  [selectQueueItems, selectServerUrl, selectFacility, (state, resource) => resource],
  (items, serverUrl, facility, resource) =>
    items.filter(
      item =>
        item.resource === resource &&
        item.status !== 'conflict' &&
        item.serverUrl === serverUrl &&
        item.facilityId === facility?.id
    )
);
