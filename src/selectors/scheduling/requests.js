import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import { hasPermission } from '../../../domain/index.js';
import { selectRecords } from '../records.js';
import { selectSignedInUser } from '../session.js';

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

/** For a manager, the shifts of other people who have reported sick. */
export const selectShiftIdsToCover = createSelector(
  [selectPendingRequests, selectSignedInUser],
  (requests, user) =>
    hasPermission(user, 'shifts.manage')
      ? requests
          .filter(({ sick, requesterId }) => sick && requesterId !== user.id)
          .map(({ shiftId }) => shiftId)
      : []
);

export const selectTimeOff = state => selectRecords(state, 'time-off');

/** The pending requests that involve a shift. */
export const selectShiftRequests = createSelector(
  [selectPendingRequests, (state, shiftId) => shiftId],
  (requests, id) =>
    requests.filter(({ shiftId, targetShiftId }) => shiftId === id || targetShiftId === id)
);

/** Changes whenever a record does that the server's checks and reviews depend on. */
export const selectRotaRevision = createSelector(
  [state => selectRecords(state, 'shifts'), selectRequests],
  (shifts, requests) => ({ shifts, requests })
);
