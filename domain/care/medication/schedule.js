import findLast from 'lodash/findLast.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import {
  addMinutes,
  countDaysBetween,
  getLocalDate,
  getWeekday,
  resolveWallTime,
} from '../../time.js';

/** A dose is on time from this long before its scheduled time until this long after. */
export const DOSE_WINDOW_MINUTES = 60;

const MAX_CACHED_INSTANTS = 5000;

/** Not derived from the instant: a clock change can give two wall times the same one. */
export const getDoseId = (orderId, date, time) => `${orderId}_${date}_${time}`;

export const isWithinCourse = ({ startDate, endDate }, date) =>
  date >= startDate && (!endDate || date <= endDate);

/** Whether the terms of an order's version prescribe a dose at this local date and time. */
export const prescribesDose = (terms, date, time) =>
  terms.times.includes(time) &&
  isWithinCourse(terms, date) &&
  (!terms.weekdays || terms.weekdays.includes(getWeekday(date))) &&
  (!terms.intervalDays || countDaysBetween(terms.startDate, date) % terms.intervalDays === 0);

/** The version in effect at `instant`. The first one before the order was entered. */
export const getTermsAt = (order, instant) =>
  findLast(order.versions, ({ effectiveAt }) => effectiveAt <= instant) ?? order.versions[0];

// A facility's thousands of doses share a few wall times, and converting one is the slow step.
const getDoseInstants = memoize(
  (date, time, timezone) => {
    const scheduledAt = resolveWallTime(date, time, timezone);
    return { scheduledAt, missedAt: addMinutes(scheduledAt, DOSE_WINDOW_MINUTES) };
  },
  (...args) => args.join()
);

/**
 * The scheduled dose at a local date and time, or null if the order has none. A stop or a change
 * on the dose's date also applies to it while it is still due, so that it is not given as before.
 */
export const findScheduledDose = (order, date, time, timezone) => {
  if (getDoseInstants.cache.size > MAX_CACHED_INSTANTS) getDoseInstants.cache.clear();
  const { scheduledAt, missedAt } = getDoseInstants(date, time, timezone);
  const scheduledTerms = getTermsAt(order, scheduledAt);
  if (scheduledAt < order.createdAt || !prescribesDose(scheduledTerms, date, time)) return null;
  if (order.stoppedAt && order.stoppedAt < missedAt) return null;

  const isChangedWhileDue = candidate =>
    candidate.effectiveAt < missedAt &&
    getLocalDate(candidate.effectiveAt, timezone) <= date &&
    prescribesDose(candidate, date, time);
  const terms = findLast(
    order.versions,
    each => each === scheduledTerms || isChangedWhileDue(each)
  );
  return { id: getDoseId(order.id, date, time), order, terms, date, time, scheduledAt, missedAt };
};

/** The order's scheduled doses on a local date, in time order. */
export const listScheduledDoses = (order, date, timezone) => {
  const times = uniq(order.versions.flatMap(terms => terms.times));
  const doses = times.map(time => findScheduledDose(order, date, time, timezone));
  return sortBy(doses.filter(Boolean), 'scheduledAt', 'time');
};
