import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import {
  canRecordDoses,
  getUnrecordedResult,
  isUpcomingDose,
  listScheduledDoses,
} from '../../../domain/care/medication/index.js';
import { addDays, addMinutes, hasPermission, listDates } from '../../../domain/index.js';
import { selectResidentsById } from '../care/index.js';
import { selectIsLoaded } from '../records.js';
import { selectCurrentUser, selectNow, selectTimezone, selectToday } from '../session.js';
import { selectEntriesByDoseId } from './entries.js';
import { selectOrders } from './orders.js';

const MISSED_LIST_MINUTES = 24 * 60;

/** A table that the MAR still lacks. Without its entries, a given dose would show as due. */
export const selectUnloadedMarResource = state =>
  ['residents', 'med-orders', 'mar-entries'].find(resource => !selectIsLoaded(state, resource));

const selectNearbyDoses = createSelector(
  [selectOrders, selectToday, selectTimezone],
  (orders, today, timezone) =>
    listDates(addDays(today, -1), addDays(today, 1)).flatMap(date =>
      orders.flatMap(order => listScheduledDoses(order, date, timezone))
    )
);

// Care staff get only the orders that name them. This is not recomputed for each record or minute.
const selectOwnDoses = createSelector(
  [selectNearbyDoses, selectResidentsById, selectCurrentUser],
  (doses, residentsById, user) => {
    const isReader = !hasPermission(user, 'doses.record');
    const ownDoses = doses
      .filter(({ order }) => isReader || canRecordDoses(user, order))
      .map(dose => ({ ...dose, resident: residentsById[dose.order.residentId] }))
      .filter(({ resident }) => resident?.status === 'active');
    return sortBy(ownDoses, 'scheduledAt', 'resident.name', 'resident.id', 'order.drug');
  }
);

/** The doses with no record from yesterday to tomorrow, by time and resident. */
export const selectUnrecordedDoses = createSelector(
  [selectOwnDoses, selectEntriesByDoseId, selectNow],
  (doses, entriesByDoseId, now) =>
    doses
      .filter(({ id }) => !entriesByDoseId[id]?.some(({ status }) => status === 'current'))
      .map(dose => ({ ...dose, result: getUnrecordedResult(dose, dose.resident, now) }))
);

/** The unrecorded doses that are `due` now, were `missed` in the last 24 hours, or are `upcoming`. */
export const selectDoseRound = createSelector([selectUnrecordedDoses, selectNow], (doses, now) => {
  const missedSince = addMinutes(now, -MISSED_LIST_MINUTES);
  return {
    due: doses.filter(dose => dose.result === 'due' && !isUpcomingDose(dose, now)),
    missed: doses.filter(dose => dose.result === 'missed' && dose.scheduledAt > missedSince),
    upcoming: doses.filter(dose => isUpcomingDose(dose, now)),
  };
});
