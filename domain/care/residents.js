import { ApiError, DAY_MS } from '../index.js';

// Doses are not due during an away period, so a mistyped year must not be accepted.
const MAX_AWAY_DAYS = 90;

/** The away period that contains `instant`, if any. `until` is exclusive. */
export const findAwayPeriod = ({ awayPeriods }, instant) =>
  awayPeriods.find(({ from, until }) => from <= instant && instant < until);

/** The resident's away periods, with the one that contains `now` ending at `until`. */
export const endAwayPeriod = (resident, now, until = now) => {
  const currentPeriod = findAwayPeriod(resident, now);
  return resident.awayPeriods.map(period =>
    period === currentPeriod ? { ...period, until } : period
  );
};

/** The resident's away periods once they are away from `now` to `until`. */
export const startAwayPeriod = (resident, now, until) => {
  const durationMs = Date.parse(until) - Date.parse(now);
  if (durationMs <= 0 || durationMs > MAX_AWAY_DAYS * DAY_MS) {
    const message = `until is ${until}, but must be within the ${MAX_AWAY_DAYS} days after ${now}`;
    throw new ApiError(422, 'away_until_out_of_range', message, { limit: MAX_AWAY_DAYS });
  }
  return findAwayPeriod(resident, now)
    ? endAwayPeriod(resident, now, until)
    : [...resident.awayPeriods, { from: now, until }];
};
