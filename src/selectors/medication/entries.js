import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';

import {
  buildEntry,
  getEntryStatus,
  isGivenEntry,
  isSameDrug,
  needsReview,
} from '../../../domain/care/medication/index.js';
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

export const selectRecordedDoseIds = createSelector([selectMarEntries], entries => {
  const currentEntries = entries.filter(({ status }) => status === 'current');
  return new Set(currentEntries.map(({ doseId }) => doseId));
});

export const selectResidentEntries = createSelector(
  [selectMarEntries, (state, residentId) => residentId],
  (entries, residentId) => entries.filter(entry => entry.residentId === residentId)
);

// An entry with a time in the future must not hide the doses that were given after it arrived.
const getGivenAt = ({ recordedAt, receivedAt }) => min([recordedAt, receivedAt]);

/**
 * The last given entry of `order` as `lastGiven`. If another of the resident's orders gave the same
 * drug since, such as the stopped order that this one replaces, that entry is `otherOrderEntry`.
 */
export const selectLastGivenEntries = createSelector(
  [
    (state, order) => selectResidentEntries(state, order.residentId),
    selectOrdersById,
    (state, order) => order,
  ],
  (entries, ordersById, order) => {
    const entriesByOrderId = groupBy(entries.filter(isGivenEntry), 'medOrderId');
    const lastGiven = maxBy(entriesByOrderId[order.id], getGivenAt);
    const otherEntries = Object.values(entriesByOrderId)
      .map(orderEntries => maxBy(orderEntries, getGivenAt))
      .filter(entry => !lastGiven || getGivenAt(entry) > getGivenAt(lastGiven))
      .map(entry => ({ ...entry, drug: ordersById[entry.medOrderId]?.drug }))
      .filter(({ drug }) => drug && isSameDrug(drug, order.drug));
    return { lastGiven, otherOrderEntry: maxBy(otherEntries, getGivenAt) };
  }
);

export const selectEntriesToReview = createSelector([selectMarEntries], entries =>
  sortBy(entries.filter(needsReview), 'seq')
);

export const selectReviewCount = state =>
  selectOrdersToReview(state).length + selectEntriesToReview(state).length;
