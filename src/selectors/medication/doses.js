import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import {
  canRecordDoses,
  evaluateDose,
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

/** The doses with no record from yesterday to tomorrow. Care staff get only their own orders'. */
export const selectUnrecordedDoses = createSelector(
  [selectNearbyDoses, selectEntriesByDoseId, selectResidentsById, selectCurrentUser, selectNow],
  (doses, entriesByDoseId, residentsById, user, now) => {
    const isReader = !hasPermission(user, 'doses.record');
    const getResident = dose => residentsById[dose.order.residentId];
    const unrecordedDoses = doses
      .filter(dose => !entriesByDoseId[dose.id]?.some(({ status }) => status === 'current'))
      .filter(dose => getResident(dose)?.status === 'active')
      .filter(dose => isReader || canRecordDoses(user, dose.order))
      .map(dose => evaluateDose(dose, { resident: getResident(dose), now }));
    return sortBy(unrecordedDoses, 'scheduledAt', 'resident.name', 'resident.id', 'order.drug');
  }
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
