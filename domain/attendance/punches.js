import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import reject from 'lodash/reject.js';
import union from 'lodash/union.js';

import { getElapsedMinutes, isFutureTime } from '../index.js';
import { isEmptyEntry, isOpenEntry, isOverdueEntry } from './entries.js';

// A delayed clock-in this close before a stored one is a duplicate, not a separate shift.
const SAME_SHIFT_MINUTES = 8 * 60;
const MAX_PUNCH_AGE_MINUTES = 366 * 24 * 60;

// A punch from an offline phone can arrive after later ones, so it applies at its own time.
const findAdjacentEntries = (entries, at) => {
  const [earlier, later] = partition(reject(entries, isEmptyEntry), entry => entry.clockIn <= at);
  const next = minBy(later, 'clockIn');
  return {
    previous: maxBy(earlier, 'clockIn'),
    next: next && getElapsedMinutes(at, next.clockIn) < SAME_SHIFT_MINUTES ? next : undefined,
  };
};

/** The entry that decides a person's state at `now`: they are clocked in while it is open. */
export const findLatestEntry = (entries, now) => {
  const { previous, next } = findAdjacentEntries(entries, now);
  return next ?? previous;
};

// A phone whose clock has reset would otherwise file the entry in a period that nobody opens.
const isImplausibleTime = (at, now) =>
  isFutureTime(at, now) || getElapsedMinutes(at, now) > MAX_PUNCH_AGE_MINUTES;

const listPunchFlags = ({ at, inGeofence }, now) => [
  ...(inGeofence === false ? ['outside_geofence'] : []),
  ...(isImplausibleTime(at, now) ? ['implausible_time'] : []),
];

const resolveClockIn = ({ previous, next }, punch, now) => {
  const { id, userId, at, inGeofence = null, forgotClockOut } = punch;
  const isForgotten = isOpenEntry(previous) && (forgotClockOut || isOverdueEntry(previous, at));
  const isClockedIn = isOpenEntry(previous) ? !isForgotten : previous?.clockOut > at;
  const existingEntry = isClockedIn ? previous : next;
  if (existingEntry) return { outcome: 'already_clocked_in', entryId: existingEntry.id };

  const flags = listPunchFlags(punch, now);
  return {
    outcome: 'applied',
    entryId: id,
    openedEntry: { id, userId, clockIn: at, clockOut: null, inGeofence, source: 'device', flags },
    // The real clock-out time is unknown, so the entry counts no time until a manager enters it.
    closedEntry: isForgotten && {
      ...previous,
      clockOut: previous.clockIn,
      flags: union(previous.flags, ['missed_clock_out']),
    },
  };
};

const resolveClockOut = ({ previous }, punch, now) => {
  if (!isOpenEntry(previous)) return { outcome: 'not_clocked_in', entryId: null };
  return {
    outcome: 'applied',
    entryId: previous.id,
    closedEntry: {
      ...previous,
      clockOut: punch.at,
      inGeofence: punch.inGeofence === false ? false : previous.inGeofence,
      flags: union(
        previous.flags.filter(flag => flag !== 'missed_clock_out'),
        listPunchFlags(punch, now),
        isOverdueEntry(previous, punch.at) ? ['over_16_hours'] : []
      ),
    },
  };
};

/**
 * Decides what `punch`, whose `kind` is in or out, does to one person's `entries`.
 * Returns `{ outcome, entryId }`, with the `openedEntry` and `closedEntry` to store, if any.
 */
export const resolvePunch = (entries, punch, now) => {
  const resolveKind = punch.kind === 'in' ? resolveClockIn : resolveClockOut;
  return resolveKind(findAdjacentEntries(entries, punch.at), punch, now);
};
