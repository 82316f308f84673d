import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';

import { getElapsedMinutes } from '../../time.js';
import { findAwayPeriod } from '../residents.js';
import { DOSE_WINDOW_MINUTES, getTermsAt, listScheduledDoses } from './schedule.js';

/** The dose of an entry that no schedule has: it is PRN, or its order has changed or stopped. */
export const toUnscheduledDose = (order, { doseId, date, time, scheduledAt }) => ({
  id: doseId,
  order,
  terms: getTermsAt(order, scheduledAt),
  date,
  time,
  scheduledAt,
  missedAt: null,
});

const getUnrecordedResult = ({ scheduledAt, missedAt }, resident, now) => {
  if (!missedAt) return 'withdrawn';
  if (findAwayPeriod(resident, scheduledAt)) return 'away';
  return now >= missedAt ? 'missed' : 'due';
};

/**
 * Adds a dose's state at `now`: its `entries` in order of arrival, its current `entry` if any,
 * `isLate`, and `result`, which is the entry's or else due, missed, away or withdrawn.
 */
export const evaluateDose = (dose, { resident, entries = [], now }) => {
  const sortedEntries = sortBy(entries, 'seq');
  const entry = findLast(sortedEntries, { status: 'current' });
  return {
    ...dose,
    resident,
    entries: sortedEntries,
    entry,
    result: entry?.result ?? getUnrecordedResult(dose, resident, now),
    isLate:
      entry?.result === 'given' &&
      getElapsedMinutes(entry.scheduledAt, entry.recordedAt) >= DOSE_WINDOW_MINUTES,
  };
};

/** A resident's doses on a local date, in time order. `orders` and `entries` are the resident's. */
export const listResidentDoses = ({ resident, orders, entries, date, timezone, now }) => {
  const entriesByDoseId = groupBy(entries, 'doseId');
  // A correction can move a PRN dose to another date.
  const datedEntries = entries.filter(entry => entry.date === date && entry.status !== 'corrected');
  const doses = orders.flatMap(order => {
    const recordedDoses = datedEntries
      .filter(entry => entry.medOrderId === order.id)
      .map(entry => toUnscheduledDose(order, entry));
    return unionBy(listScheduledDoses(order, date, timezone), recordedDoses, 'id');
  });
  return sortBy(doses, 'scheduledAt', 'time', 'order.drug', 'id').map(dose =>
    evaluateDose(dose, { resident, entries: entriesByDoseId[dose.id], now })
  );
};

/** Whether an evaluated dose is due, but too far ahead to be given on time at `now`. */
export const isUpcomingDose = ({ result, scheduledAt }, now) =>
  result === 'due' && getElapsedMinutes(now, scheduledAt) > DOSE_WINDOW_MINUTES;
