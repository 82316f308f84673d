import sortBy from 'lodash/sortBy.js';

import { addMinutes, ApiError, getLocalDate, hasPermission } from '../index.js';
import { hasBlockingFlag, isOpenEntry } from './entries.js';

export const LOCKED_STATUSES = ['submitted', 'approved'];

const TRANSITIONS = {
  submit: { from: ['draft', 'returned'], to: 'submitted' },
  approve: { from: ['submitted'], to: 'approved' },
  return: { from: LOCKED_STATUSES, to: 'returned' },
};

export const allowsTimesheetAction = ({ status }, action) =>
  TRANSITIONS[action].from.includes(status);

export const getStatusAfterAction = action => TRANSITIONS[action].to;

const isActiveReviewer = user =>
  hasPermission(user, 'timesheets.review') && user.active && !user.invitePending;

/** Nobody approves their own timesheet while `users` has another active reviewer. */
export const canApproveTimesheet = (user, { userId }, users) =>
  isActiveReviewer(user) &&
  (userId !== user.id || !users.some(other => other.id !== userId && isActiveReviewer(other)));

/** An entry belongs to the timesheet whose instants contain its clock-in. */
export const isInTimesheet = ({ userId, start, end }, entry) =>
  entry.userId === userId && start <= entry.clockIn && entry.clockIn < end;

/** The parts of the instant `range` outside `timesheets`, each of which overlaps that range. */
export const listUncoveredSpans = (range, timesheets, timezone) => {
  const sorted = sortBy(timesheets, 'start');
  return [range.start, ...sorted.map(({ end }) => end)]
    .map((start, index) => ({ start, end: sorted[index]?.start ?? range.end }))
    .filter(({ start, end }) => start < end)
    .map(({ start, end }) => ({
      start,
      end,
      periodStart: getLocalDate(start, timezone),
      periodEnd: getLocalDate(addMinutes(end, -1), timezone),
    }));
};

/** Throws a 409 if the status of `timesheet` or one of its `entries` prevents `action`. */
export const assertTimesheetAction = (timesheet, entries, action) => {
  if (!allowsTimesheetAction(timesheet, action)) {
    const message = `Cannot ${action} a timesheet with status ${timesheet.status}`;
    throw new ApiError(409, 'timesheet_status', message);
  }
  const openEntry = entries.find(isOpenEntry);
  if (action === 'submit' && openEntry) {
    const message = `Time entry ${openEntry.id} has no clockOut`;
    throw new ApiError(409, 'entry_open', message, { at: openEntry.clockIn });
  }
  const flaggedEntry = entries.find(hasBlockingFlag);
  if (action === 'approve' && flaggedEntry) {
    const message = `Time entry ${flaggedEntry.id} has flags ${flaggedEntry.flags.join(', ')}`;
    throw new ApiError(409, 'entry_flagged', message, { at: flaggedEntry.clockIn });
  }
};
