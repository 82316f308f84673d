import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';

import { selectRecords } from '../records.js';

export const selectAppointments = createSelector(
  [state => selectRecords(state, 'appointments')],
  appointments => sortBy(appointments, 'start', 'id')
);

export const selectFollowUp = (state, appointmentId) =>
  selectAppointments(state).find(
    ({ followUpOf, status }) => followUpOf === appointmentId && status !== 'cancelled'
  );
