import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';

import {
  canApproveTimesheet,
  findLatestEntry,
  isOpenEntry,
  resolvePunch,
} from '../../../domain/attendance/index.js';
import {
  selectSignedInUser,
  selectNow,
  selectQueuedWork,
  selectRecords,
  selectUsers,
} from '../index.js';

const applyQueuedPunch = (entries, { body, userId, status }) => {
  // After a lost response, the entry that this clock-in opened can already be here.
  if (entries.some(({ id }) => id === body.id)) return entries;
  const userEntries = entries.filter(entry => entry.userId === userId);
  const { openedEntry, closedEntry } = resolvePunch(userEntries, { ...body, userId }, body.at);
  const changes = compact([openedEntry, closedEntry]).map(entry => ({
    ...entry,
    queueStatus: status,
  }));
  return unionBy(changes, entries, 'id');
};

/** The entries by clock-in, as they will be once the queue is sent. Unsent ones have `queueStatus`. */
export const selectTimeEntries = createSelector(
  [state => selectRecords(state, 'time-entries'), state => selectQueuedWork(state, 'time-entries')],
  (entries, queueItems) => sortBy(queueItems.reduce(applyQueuedPunch, entries), 'clockIn')
);

export const selectOwnEntries = createSelector(
  [selectTimeEntries, selectSignedInUser],
  (entries, user) => entries.filter(entry => entry.userId === user?.id)
);

/** The entry on which the signed-in person is clocked in, or null. */
export const selectOpenEntry = createSelector([selectOwnEntries, selectNow], (entries, now) => {
  const entry = findLatestEntry(entries, now);
  return isOpenEntry(entry) ? entry : null;
});

export const selectFlaggedEntries = createSelector(
  [state => selectRecords(state, 'time-entries')],
  entries =>
    sortBy(
      entries.filter(({ flags }) => flags.length > 0),
      'clockIn'
    )
);

export const selectPunchesToReview = createSelector(
  [state => selectRecords(state, 'punches')],
  punches =>
    sortBy(
      punches.filter(punch => punch.needsReview),
      'at'
    )
);

export const selectTimesheets = createSelector(
  [state => selectRecords(state, 'timesheets')],
  timesheets => sortBy(timesheets, 'start')
);

export const selectOwnTimesheets = createSelector(
  [selectTimesheets, selectSignedInUser],
  (timesheets, user) => timesheets.filter(timesheet => timesheet.userId === user?.id)
);

export const selectTimesheetsToApprove = createSelector(
  [selectTimesheets, selectSignedInUser, selectUsers],
  (timesheets, user, users) =>
    timesheets.filter(
      timesheet => timesheet.status === 'submitted' && canApproveTimesheet(user, timesheet, users)
    )
);
