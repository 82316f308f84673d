import { defineListQuery } from '../../domain/index.js';
import { minimumSchema, shiftTypeSchema } from '../../domain/scheduling/index.js';
import { listPage, queryTable } from '../database/index.js';
import { deleteShiftType, saveMinimum, saveShiftType } from './shiftTypes.js';

export const settingRoutes = [
  {
    method: 'GET',
    url: '/shift-types',
    summary: 'List shift types',
    permission: 'shifts.read',
    query: defineListQuery(),
    handler: (context, { query }) =>
      listPage(queryTable(context, 'shiftTypes'), query, { orderBy: ['startTime', 'endTime'] }),
  },
  {
    method: 'POST',
    url: '/shift-types',
    summary: 'Add a shift type',
    permission: 'shifts.manage',
    body: shiftTypeSchema,
    status: 201,
    handler: (context, { body }) => saveShiftType(context, body),
  },
  {
    method: 'PATCH',
    url: '/shift-types/:id',
    summary: 'Change a shift type',
    permission: 'shifts.manage',
    body: shiftTypeSchema,
    handler: (context, { params, body }) => saveShiftType(context, body, params.id),
  },
  {
    method: 'DELETE',
    url: '/shift-types/:id',
    summary: 'Delete a shift type and its minimums',
    permission: 'shifts.manage',
    handler: (context, { params }) => deleteShiftType(context, params.id),
  },
  {
    method: 'GET',
    url: '/staffing-minimums',
    summary: 'List minimum staffing',
    permission: 'shifts.manage',
    query: defineListQuery(),
    handler: (context, { query }) => listPage(queryTable(context, 'staffingMinimums'), query),
  },
  {
    method: 'POST',
    url: '/staffing-minimums',
    summary: 'Set the weekday minimums of a department, role and shift type',
    permission: 'shifts.manage',
    body: minimumSchema,
    handler: (context, { body }) => saveMinimum(context, body),
  },
];
