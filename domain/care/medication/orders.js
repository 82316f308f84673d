import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { ApiError } from '../../errors.js';
import { hasPermission } from '../../permissions.js';
import { getInstantRange, getLocalDate } from '../../time.js';
import { getTermsAt } from './schedule.js';

const SCHEDULE_FIELDS = ['times', 'weekdays', 'intervalDays', 'startDate'];

/** The part of an order that each version keeps, in a form that can be compared. */
export const toTerms = fields => ({
  dose: fields.dose,
  route: fields.route,
  instructions: fields.instructions || null,
  times: sortBy(fields.times),
  weekdays: fields.weekdays ? sortBy(fields.weekdays) : null,
  intervalDays: fields.intervalDays ?? null,
  startDate: fields.startDate,
  endDate: fields.endDate ?? null,
  minIntervalMinutes: fields.minIntervalMinutes ?? null,
  maxDosesPerDay: fields.maxDosesPerDay ?? null,
});

/** The version in effect at `now`. A phone's `now` can be earlier than the order's last change. */
export const getCurrentTerms = (order, now) => getTermsAt(order, max([now, order.updatedAt]));

export const assertValidTerms = (terms, prn) => {
  const reject = (code, field, message) => {
    throw new ApiError(422, code, message, { field });
  };
  if (terms.endDate && terms.endDate < terms.startDate) {
    reject('order_ends_before_start', 'endDate', `endDate is before startDate ${terms.startDate}`);
  }
  if (!prn && terms.times.length === 0) {
    reject('invalid_input', 'times', 'times must not be empty when prn is false');
  }
  if (prn && (terms.times.length > 0 || terms.weekdays || terms.intervalDays)) {
    reject('invalid_input', 'times', 'times, weekdays and intervalDays require prn to be false');
  }
  if (!prn && (terms.minIntervalMinutes || terms.maxDosesPerDay)) {
    reject('invalid_input', 'prn', 'minIntervalMinutes and maxDosesPerDay require prn to be true');
  }
  if (terms.weekdays && terms.intervalDays) {
    reject('invalid_input', 'weekdays', 'weekdays and intervalDays are mutually exclusive');
  }
};

export const isScheduleChange = (order, terms, now) =>
  !isEqual(pick(getCurrentTerms(order, now), SCHEDULE_FIELDS), pick(terms, SCHEDULE_FIELDS));

/**
 * The order's versions after a change to `terms`. A changed schedule starts tomorrow unless
 * `startsToday`; any other change starts now. Versions are never removed, because a phone that is
 * offline may record a dose against any of them.
 */
export const appendVersion = (order, terms, { now, timezone, startsToday = false }) => {
  const today = getLocalDate(now, timezone);
  const isDeferred = !startsToday && isScheduleChange(order, terms, now);
  const effectiveAt = isDeferred ? getInstantRange(today, today, timezone).end : now;
  const latest = order.versions.at(-1);
  if (isEqual(toTerms(latest), terms) && latest.effectiveAt <= effectiveAt) return order.versions;
  return [...order.versions, { ...terms, version: order.version + 1, effectiveAt }];
};

/** False once the order is stopped or its course has ended. */
export const isOrderOpen = (order, today) =>
  order.status === 'active' && (!order.endDate || order.endDate >= today);

export const canRecordDoses = (user, order) =>
  hasPermission(user, 'doses.review') ||
  (hasPermission(user, 'doses.record') && order.delegateIds.includes(user.id));
