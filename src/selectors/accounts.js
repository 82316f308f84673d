import { createSelector } from '@reduxjs/toolkit';

import { sortByName } from '../utilities/index.js';
import { selectRecords, selectRecordsById } from './records.js';

export const selectUsersById = state => selectRecordsById(state, 'users');

export const selectUsers = createSelector([state => selectRecords(state, 'users')], sortByName);

export const selectActiveUsers = createSelector([selectUsers], users =>
  users.filter(user => user.active)
);

export const selectDepartmentsById = state => selectRecordsById(state, 'departments');

export const selectDepartments = createSelector(
  [state => selectRecords(state, 'departments')],
  sortByName
);
