import pick from 'lodash/pick.js';

import {
  awaySchema,
  newResidentSchema,
  RESIDENT_STATUSES,
  residentChangeSchema,
} from '../../domain/care/index.js';
import { defineEnum, defineListQuery, ID } from '../../domain/index.js';
import { getRecord, queryTable } from '../database/index.js';
import { listCarePage } from './queries.js';
import {
  createResident,
  markResidentAway,
  markResidentReturned,
  updateResident,
} from './residents.js';

export const residentRoutes = [
  {
    method: 'GET',
    url: '/residents',
    summary: 'List residents',
    permission: 'care.read',
    query: defineListQuery({ status: defineEnum(RESIDENT_STATUSES), departmentId: ID }),
    handler: (context, { query }) =>
      listCarePage(
        queryTable(context, 'residents').where(pick(query, 'status', 'departmentId')),
        query
      ),
  },
  {
    method: 'GET',
    url: '/residents/:id',
    summary: 'Get a resident',
    permission: 'care.read',
    handler: (context, { params }) => getRecord(context, 'residents', params.id),
  },
  {
    method: 'POST',
    url: '/residents',
    summary: 'Add a resident',
    permission: 'residents.manage',
    body: newResidentSchema,
    status: 201,
    handler: (context, { body }) => createResident(context, body),
  },
  {
    method: 'PATCH',
    url: '/residents/:id',
    summary: 'Change, discharge or readmit a resident',
    permission: 'residents.manage',
    body: residentChangeSchema,
    handler: (context, { params, body }) => updateResident(context, params.id, body),
  },
  {
    method: 'POST',
    url: '/residents/:id/away',
    summary: 'Mark a resident away from now, or change when they return',
    permission: 'residents.manage',
    body: awaySchema,
    handler: (context, { params, body }) => markResidentAway(context, params.id, body.until),
  },
  {
    method: 'POST',
    url: '/residents/:id/return',
    summary: "End a resident's away period now",
    permission: 'residents.manage',
    handler: (context, { params }) => markResidentReturned(context, params.id),
  },
];
