import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';

import { selectRecords } from '../records.js';
import { selectPendingRequests } from './requests.js';
import { selectOpenShifts } from './shifts.js';

const selectNotices = state => selectRecords(state, 'schedule-notices');

/** Changes to the person's shifts and outcomes of their requests, newest first. */
export const selectUpdateNotices = createSelector([selectNotices], notices =>
  orderBy(
    notices.filter(({ kind }) => kind !== 'offer'),
    ['createdAt', 'kind'],
    ['desc', 'asc']
  )
);

/** The shifts on offer to the person that they have not yet asked for. */
export const selectOfferedShifts = createSelector(
  [selectOpenShifts, selectNotices, selectPendingRequests],
  (shifts, notices, requests) =>
    shifts.filter(
      ({ id, offered }) =>
        offered &&
        notices.some(({ kind, content }) => kind === 'offer' && content.shift.id === id) &&
        !requests.some(({ shiftId }) => shiftId === id)
    )
);
