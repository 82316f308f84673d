import pick from 'lodash/pick.js';

import { appointmentChangeSchema, newAppointmentSchema } from '../../domain/care/index.js';
import { DATE, defineListQuery, ID } from '../../domain/index.js';
import { getRecord, queryTable } from '../database/index.js';
import { createAppointment, updateAppointment } from './appointments.js';
import { filterByDates, listCarePage } from './queries.js';

export const appointmentRoutes = [
  {
    method: 'GET',
    url: '/appointments',
    summary: 'List appointments by start',
    permission: 'care.read',
    query: defineListQuery({ residentId: ID, from: DATE, to: DATE }),
    handler: (context, { query }) => {
      const appointments = queryTable(context, 'appointments')
        .where(pick(query, 'residentId'))
        .modify(filterByDates, 'start', query, context.facility.timezone);
      return listCarePage(appointments, query, ['start', 'id']);
    },
  },
  {
    method: 'GET',
    url: '/appointments/:id',
    summary: 'Get an appointment',
    permission: 'care.read',
    handler: (context, { params }) => getRecord(context, 'appointments', params.id),
  },
  {
    method: 'POST',
    url: '/appointments',
    summary: 'Add an appointment or a follow-up',
    permission: 'appointments.manage',
    body: newAppointmentSchema,
    status: 201,
    handler: (context, { body }) => createAppointment(context, body),
  },
  {
    method: 'PATCH',
    url: '/appointments/:id',
    summary: 'Change an appointment, or mark it done or cancelled',
    permission: 'appointments.manage',
    body: appointmentChangeSchema,
    handler: (context, { params, body }) => updateAppointment(context, params.id, body),
  },
];
