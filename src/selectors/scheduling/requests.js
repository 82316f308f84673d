import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import { selectRecords } from '../records.js';

export const selectRequests = state => selectRecords(state, 'shift-requests');

/** Sickness first, then by how soon the request takes effect. */
export const selectPendingRequests = createSelector([selectRequests], requests =>
  sortBy(
    requests.filter(request => request.status === 'pending'),
    [request => !request.sick, request => request.shiftSummary?.start ?? request.from, 'createdAt']
  )
);

/** The shifts whose assignee has reported sick. Staff know only their own. */
export const selectSickShiftIds = createSelector([selectPendingRequests], requests =>
  requests.filter(request => request.sick).map(request => request.shiftId)
);

export const selectTimeOff = state => selectRecords(state, 'time-off');

export const selectScheduleNotices = createSelector(
  [state => selectRecords(state, 'schedule-notices')],
  notices => sortBy(notices, 'createdAt').reverse()
);
