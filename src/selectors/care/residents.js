import { createSelector } from '@reduxjs/toolkit';

import { sortByName } from '../../utilities/index.js';
import { selectRecords, selectRecordsById } from '../records.js';

export const selectResidentsById = state => selectRecordsById(state, 'residents');

export const selectResidentsByStatus = createSelector(
  [state => selectRecords(state, 'residents'), (state, status) => status],
  (residents, status) => sortByName(residents.filter(resident => resident.status === status))
);

export const selectActiveResidents = state => selectResidentsByStatus(state, 'active');
