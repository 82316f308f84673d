// An "instant" is a UTC ISO 8601 string with milliseconds, a "date" is YYYY-MM-DD and a "time" is
// HH:mm. Each of the three sorts and compares correctly as a string.
import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CLOCK_TOLERANCE_MINUTES = 5;

export const isTimezone = name => moment.tz.zone(name)?.name === name;

/** Normalizes epoch milliseconds, a Date or an ISO 8601 string to an instant. */
export const toInstant = value => new Date(value).toISOString();

export const addMinutes = (instant, minutes) =>
  toInstant(Date.parse(instant) + minutes * MINUTE_MS);

export const getElapsedMinutes = (start, end) => (Date.parse(end) - Date.parse(start)) / MINUTE_MS;

/** Whether a time stated by a phone is later than clock drift can explain. */
export const isFutureTime = (statedAt, now) =>
  getElapsedMinutes(now, statedAt) > CLOCK_TOLERANCE_MINUTES;

export const addDays = (date, dayCount) =>
  toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);

export const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every date from `from` to `to`, both included. */
export const listDates = (from, to) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export const getWeekday = date => new Date(date).getUTCDay() || 7;

export const getWeekStart = (date, firstWeekday) =>
  addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));

// Reads the zone's offset table directly: a week grid converts thousands of instants.
const toWallClock = (instant, timezone) => {
  const epochMs = Date.parse(instant);
  return toInstant(epochMs - moment.tz.zone(timezone).utcOffset(epochMs) * MINUTE_MS);
};

export const getLocalDate = (instant, timezone) => toWallClock(instant, timezone).slice(0, 10);

export const getLocalTime = (instant, timezone) => toWallClock(instant, timezone).slice(11, 16);

/** A time skipped by a clock change moves forward; a repeated one is its first occurrence. */
export const resolveWallTime = (date, time, timezone) => {
  const wallMs = Date.parse(`${date}T${time}:00.000Z`);
  return toInstant(wallMs + moment.tz.zone(timezone).parse(wallMs) * MINUTE_MS);
};

/** False for a time that a clock change skips. */
export const isExistingWallTime = (date, time, timezone) =>
  toWallClock(resolveWallTime(date, time, timezone), timezone).startsWith(`${date}T${time}`);

/** The instants that bound the local dates `from` to `to`. `end` is exclusive. */
export const getInstantRange = (from, to, timezone) => ({
  start: resolveWallTime(from, '00:00', timezone),
  end: resolveWallTime(addDays(to, 1), '00:00', timezone),
});
