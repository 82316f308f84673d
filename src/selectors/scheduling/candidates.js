import { createSelector } from '@reduxjs/toolkit';

import { createWorkloads } from '../../../domain/scheduling/index.js';
import { selectUsers } from '../accounts.js';
import { selectFacility } from '../session.js';
import { selectRequests, selectTimeOff } from './requests.js';
import { selectActiveShifts } from './shifts.js';

/** Workloads from the phone's own records, which can lack other departments' shifts. */
export const selectStoredWorkloads = createSelector(
  [selectFacility, selectUsers, selectActiveShifts, selectTimeOff, selectRequests],
  (facility, users, shifts, timeOff, requests) => {
    const drops = requests.filter(({ type }) => type === 'drop');
    return createWorkloads({ facility, users, shifts, timeOff, drops });
  }
);
