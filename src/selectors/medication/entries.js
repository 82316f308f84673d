import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { buildEntry, getEntryStatus, needsReview } from '../../../domain/care/medication/index.js';
import { selectQueuedWork } from '../queue.js';
import { selectRecords } from '../records.js';
import { selectTimezone } from '../session.js';
import { selectOrdersById, selectOrdersToReview } from './orders.js';

/** Applies a queued request as the server will. Having no `seq`, its entry sorts last. */
const applyQueuedEntry = (entries, { body, userId }, order, timezone) => {
  if (!order || entries.some(({ id }) => id === body.id)) return entries;
  const corrected = entries.find(({ id }) => id === body.correctsId);
  const entry = buildEntry({ body, order, corrected, userId, timezone });
  const current = entries.find(each => each.doseId === entry.doseId && each.status === 'current');
  const status = getEntryStatus(entry, current);
  const replaced = status === 'duplicate' ? null : current;
  return [
    ...entries.map(each => (each === replaced ? { ...each, status: 'corrected' } : each)),
    { ...entry, status, flags: [], isUnsent: true },
  ];
};

/** The stored MAR entries, and those that anyone has queued on this phone. */
const selectMarEntries = createSelector(
  [
    state => selectRecords(state, 'mar-entries'),
    state => selectQueuedWork(state, 'mar-entries'),
    selectOrdersById,
    selectTimezone,
  ],
  (storedEntries, items, ordersById, timezone) =>
    items.reduce(
      (entries, item) =>
        applyQueuedEntry(entries, item, ordersById[item.body.medOrderId], timezone),
      storedEntries
    )
);

export const selectEntriesByDoseId = createSelector([selectMarEntries], entries =>
  groupBy(entries, 'doseId')
);

export const selectResidentEntries = createSelector(
  [selectMarEntries, (state, residentId) => residentId],
  (entries, residentId) => entries.filter(entry => entry.residentId === residentId)
);

export const selectEntriesToReview = createSelector([selectMarEntries], entries =>
  sortBy(entries.filter(needsReview), 'seq')
);

export const selectReviewCount = state =>
  selectOrdersToReview(state).length + selectEntriesToReview(state).length;
