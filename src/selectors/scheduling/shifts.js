import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import { isOverlapping } from '../../../domain/scheduling/index.js';
import { selectRecords } from '../records.js';
import { selectSignedInUser, selectNow } from '../session.js';
import { selectSickShiftIds } from './requests.js';

const isPublishedAssignment = shift => shift.status === 'assigned' && !shift.draft;

/** Open and assigned shifts in no particular order. Only managers have drafts. */
export const selectActiveShifts = createSelector(
  [state => selectRecords(state, 'shifts')],
  shifts => shifts.filter(shift => shift.status !== 'cancelled')
);

/** The signed-in person's published shifts, by start. */
export const selectOwnShifts = createSelector(
  [selectActiveShifts, state => selectSignedInUser(state)?.id],
  (shifts, userId) =>
    sortBy(
      shifts.filter(shift => shift.assigneeId === userId && isPublishedAssignment(shift)),
      'start'
    )
);

/** The published, assigned shifts whose assignee is not known to be sick. */
const selectStaffedShifts = createSelector(
  [selectActiveShifts, selectSickShiftIds],
  (shifts, sickShiftIds) =>
    shifts.filter(shift => isPublishedAssignment(shift) && !sickShiftIds.includes(shift.id))
);

export const selectOnShiftUserIds = createSelector(
  [selectStaffedShifts, selectNow],
  (shifts, now) =>
    shifts.filter(({ start, end }) => start <= now && now < end).map(shift => shift.assigneeId)
);

/** The other people's shifts in the same department that overlap `shift`. */
export const selectConcurrentShifts = createSelector(
  [selectStaffedShifts, (state, shift) => shift],
  (shifts, shift) =>
    sortBy(
      shifts.filter(
        other =>
          other.departmentId === shift.departmentId &&
          other.assigneeId !== shift.assigneeId &&
          isOverlapping(other, shift)
      ),
      'start'
    )
);

/** The published open shifts that have not ended, by start. */
export const selectOpenShifts = createSelector([selectActiveShifts, selectNow], (shifts, now) =>
  sortBy(
    shifts.filter(shift => shift.status === 'open' && !shift.draft && shift.end > now),
    'start'
  )
);

export const selectMinimums = state => selectRecords(state, 'staffing-minimums');

export const selectShiftTypes = createSelector(
  [state => selectRecords(state, 'shift-types')],
  shiftTypes => sortBy(shiftTypes, 'startTime', 'endTime')
);
