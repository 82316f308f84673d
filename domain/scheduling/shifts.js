import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';

import {
  addDays,
  ApiError,
  countDaysBetween,
  getElapsedMinutes,
  getInstantRange,
  getLocalDate,
  getLocalTime,
  getWeekStart,
  isExistingWallTime,
  resolveWallTime,
  toInstant,
} from '../index.js';

export const MAX_SHIFT_MINUTES = 16 * 60;
export const MAX_RANGE_DAYS = 400;

/** The order of people on a rota. */
export const ROTA_ROLE_ORDER = ['nurse', 'care_staff', 'manager', 'admin'];

export const getShiftMinutes = shift => getElapsedMinutes(shift.start, shift.end);

/** Ends are exclusive, so ranges that only touch do not overlap. */
export const isOverlapping = (first, second) =>
  first.start < second.end && second.start < first.end;

/** Caches a function of a shift's times. Thousands of shifts share a few dozen pairs of them. */
export const memoizeByTimes = getValue => {
  const getValuesByEnd = memoize(start => memoize(end => getValue({ start, end })));
  return ({ start, end }) => getValuesByEnd(start)(end);
};

export const getWallTimes = (shift, timezone) => ({
  date: getLocalDate(shift.start, timezone),
  startTime: getLocalTime(shift.start, timezone),
  endTime: getLocalTime(shift.end, timezone),
});

/** The first and last local dates that a shift touches. */
export const getShiftDates = (shift, timezone) => ({
  from: getLocalDate(shift.start, timezone),
  to: getLocalDate(toInstant(Date.parse(shift.end) - 1), timezone),
});

/** What a request or notice keeps of a shift. */
export const summarizeShift = shift => pick(shift, 'id', 'departmentId', 'role', 'start', 'end');

export const isOvernight = ({ startTime, endTime }) => endTime < startTime;

/** As in "23:00 – 07:00 +1". */
export const formatWallTimes = times =>
  `${times.startTime} – ${times.endTime}${isOvernight(times) ? ' +1' : ''}`;

/** Early, late or night: what colours a shift. */
export const getTimeOfDay = startTime => {
  if (startTime < '04:00' || startTime >= '18:00') return 'night';
  return startTime < '12:00' ? 'early' : 'late';
};

const getEndDate = wallTimes => addDays(wallTimes.date, isOvernight(wallTimes) ? 1 : 0);

/** The `{ start, end }` instants of generated `{ date, startTime, endTime }`. */
export const resolveShiftTimes = (wallTimes, timezone) => ({
  start: resolveWallTime(wallTimes.date, wallTimes.startTime, timezone),
  end: resolveWallTime(getEndDate(wallTimes), wallTimes.endTime, timezone),
});

/** Like resolveShiftTimes, for typed times: one that a clock change skips is refused. */
export const parseShiftTimes = (wallTimes, timezone) => {
  const dateByField = { startTime: wallTimes.date, endTime: getEndDate(wallTimes) };
  for (const [field, date] of Object.entries(dateByField)) {
    const time = wallTimes[field];
    if (!isExistingWallTime(date, time, timezone)) {
      const message = `${field} ${time} does not exist on ${date} in ${timezone}`;
      throw new ApiError(422, 'shift_time_skipped', message, { field, time });
    }
  }
  return resolveShiftTimes(wallTimes, timezone);
};

/** The type that has these wall times, if any. */
export const findShiftType = (shiftTypes, { startTime, endTime }) =>
  shiftTypes.find(type => type.startTime === startTime && type.endTime === endTime);

export const assertShiftLength = shift => {
  const minutes = getShiftMinutes(shift);
  const details = { field: 'endTime' };
  if (minutes <= 0) {
    const message = `end ${shift.end} is not after start ${shift.start}`;
    throw new ApiError(422, 'shift_ends_before_start', message, details);
  }
  if (minutes > MAX_SHIFT_MINUTES) {
    const message = `The shift lasts ${minutes} minutes; the maximum is ${MAX_SHIFT_MINUTES}`;
    throw new ApiError(422, 'shift_too_long', message, details);
  }
};

export const assertDateSpan = ({ from, to }, maxDayCount) => {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount < 1) {
    throw new ApiError(422, 'dates_reversed', `to ${to} is before from ${from}`, { field: 'to' });
  }
  if (dayCount > maxDayCount) {
    const message = `from and to span ${dayCount} days; the maximum is ${maxDayCount}`;
    throw new ApiError(422, 'dates_too_far_apart', message, { field: 'to', limit: maxDayCount });
  }
};

/** The dates whose shifts a phone keeps: last week, this week and the next six. */
export const getOfflineRange = (today, { firstWeekday }) => {
  const weekStart = getWeekStart(today, firstWeekday);
  return { from: addDays(weekStart, -7), to: addDays(weekStart, 7 * 7 - 1) };
};

/** Of `shifts` in start order: the one in progress or still to come today, else today's last. */
export const findTodayShift = (shifts, now, timezone) => {
  const today = getLocalDate(now, timezone);
  const { start, end } = getInstantRange(today, today, timezone);
  const begunByMidnight = shifts.filter(shift => shift.start < end);
  return (
    begunByMidnight.find(shift => shift.end > now) ??
    begunByMidnight.findLast(shift => shift.start >= start)
  );
};
