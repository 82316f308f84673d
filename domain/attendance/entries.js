import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';

import {
  ApiError,
  getElapsedMinutes,
  getLocalDate,
  getLocalTime,
  isFutureTime,
  MINUTE_MS,
} from '../index.js';
import { resolveShiftTimes } from '../scheduling/index.js';

export const MAX_OPEN_MINUTES = 16 * 60;
const MAX_MANUAL_MINUTES = 24 * 60;

/** The flags that keep a timesheet from approval. */
export const BLOCKING_FLAGS = ['missed_clock_out', 'over_16_hours'];

export const hasBlockingFlag = ({ flags }) => flags.some(flag => BLOCKING_FLAGS.includes(flag));

export const isOpenEntry = entry => entry?.clockOut === null;

/** An entry with no length: a manager cancelled it, or its clock-out time is unknown. */
export const isEmptyEntry = entry => entry.clockIn === entry.clockOut;

export const isOverdueEntry = (entry, now) =>
  isOpenEntry(entry) && getElapsedMinutes(entry.clockIn, now) > MAX_OPEN_MINUTES;

/** The stored flags, and the one that an open entry gains as time passes. */
export const listEntryFlags = (entry, now) =>
  isOverdueEntry(entry, now) ? union(entry.flags, ['missed_clock_out']) : entry.flags;

// Seconds are dropped from both times, so that a total agrees with the times that are shown.
const toEpochMinutes = instant => Math.floor(Date.parse(instant) / MINUTE_MS);

export const getEntryMinutes = ({ clockIn, clockOut }) =>
  toEpochMinutes(clockOut ?? clockIn) - toEpochMinutes(clockIn);

export const sumEntryMinutes = entries => sumBy(entries, getEntryMinutes);

/**
 * The `{ clockIn, clockOut }` of typed `{ date, startTime, endTime }`. A time that still reads as in
 * `entry` keeps its instant, which has seconds and can be the second of a repeated hour.
 */
export const resolveEntryTimes = ({ date, startTime, endTime }, timezone, entry = {}) => {
  const formatWallTime = instant =>
    getLocalDate(instant, timezone) + getLocalTime(instant, timezone);
  const preferStored = (stored, typed) =>
    stored && formatWallTime(stored) === formatWallTime(typed) ? stored : typed;

  const { start, end } = resolveShiftTimes(
    { date, startTime, endTime: endTime ?? startTime },
    timezone
  );
  const clockIn = preferStored(entry.clockIn, start);
  if (!endTime) return { clockIn, clockOut: null };
  return { clockIn, clockOut: endTime === startTime ? clockIn : preferStored(entry.clockOut, end) };
};

/** Throws a 422 unless a manager may enter these times. */
export const assertManualTimes = ({ clockIn, clockOut }, now) => {
  const end = clockOut ?? clockIn;
  if (end < clockIn) {
    throw new ApiError(422, 'entry_reversed', `clockOut ${clockOut} is before clockIn ${clockIn}`);
  }
  if (getElapsedMinutes(clockIn, end) > MAX_MANUAL_MINUTES) {
    const message = `clockOut is more than ${MAX_MANUAL_MINUTES} minutes after clockIn`;
    throw new ApiError(422, 'entry_too_long', message);
  }
  if (isFutureTime(end, now)) {
    throw new ApiError(422, 'entry_in_future', `clockIn and clockOut must not be after ${now}`);
  }
};
