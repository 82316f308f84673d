import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';

import { findAwayPeriod } from '../../../domain/care/index.js';
import {
  canRecordDoses,
  DOSE_WINDOW_MINUTES,
  listScheduledDoses,
} from '../../../domain/care/medication/index.js';
import { addDays, addMinutes, hasPermission, listDates } from '../../../domain/index.js';
import { selectResidentsById } from '../care/index.js';
import { selectIsLoaded } from '../records.js';
import { selectSignedInUser, selectNow, selectTimezone, selectToday } from '../session.js';
import { selectRecordedDoseIds } from './entries.js';
import { selectOrders } from './orders.js';

const MISSED_LIST_MINUTES = 24 * 60;

/** A table that the MAR still lacks. Without its entries, a given dose would show as due. */
export const selectUnloadedMarResource = state =>
  ['residents', 'med-orders', 'mar-entries'].find(resource => !selectIsLoaded(state, resource));

// Cached for each order and resident, so that a change to one recomputes only its own doses.
const listNearbyDoses = weakMapMemoize((order, resident, dates, timezone) =>
  dates
    .flatMap(date => listScheduledDoses(order, date, timezone))
    .filter(({ scheduledAt }) => !findAwayPeriod(resident, scheduledAt))
    .map(dose => ({ ...dose, resident }))
);

const selectNearbyDates = createSelector([selectToday], today =>
  listDates(addDays(today, -1), addDays(today, 1))
);

// Care staff get only the orders that name them.
const selectOwnDoses = createSelector(
  [selectOrders, selectResidentsById, selectSignedInUser, selectNearbyDates, selectTimezone],
  (orders, residentsById, user, dates, timezone) => {
    const isReader = !hasPermission(user, 'doses.record');
    const getResident = order => residentsById[order.residentId];
    const ownOrders = orders.filter(
      order => getResident(order)?.status === 'active' && (isReader || canRecordDoses(user, order))
    );
    const sortedOrders = sortBy(ownOrders, [
      order => getResident(order).name,
      'residentId',
      'drug',
    ]);
    return sortBy(
      sortedOrders.flatMap(order => listNearbyDoses(order, getResident(order), dates, timezone)),
      'scheduledAt'
    );
  }
);

/** The doses from yesterday to tomorrow that have no record and are not away, by time and resident. */
export const selectUnrecordedDoses = createSelector(
  [selectOwnDoses, selectRecordedDoseIds],
  (doses, recordedIds) => doses.filter(({ id }) => !recordedIds.has(id))
);

/** The unrecorded doses that are `due` now, were `missed` in the last 24 hours, or are `upcoming`. */
export const selectDoseRound = createSelector([selectUnrecordedDoses, selectNow], (doses, now) => {
  const findIndexAfter = minutes =>
    sortedLastIndexBy(doses, { scheduledAt: addMinutes(now, minutes) }, 'scheduledAt');
  const dueIndex = findIndexAfter(-DOSE_WINDOW_MINUTES);
  const upcomingIndex = findIndexAfter(DOSE_WINDOW_MINUTES);
  return {
    missed: doses.slice(findIndexAfter(-MISSED_LIST_MINUTES), dueIndex),
    due: doses.slice(dueIndex, upcomingIndex),
    upcoming: doses.slice(upcomingIndex),
  };
});
