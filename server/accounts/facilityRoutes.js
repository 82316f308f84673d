import {
  departmentSchema,
  facilitySchema,
  facilitySetupSchema,
  schedulingLimitsSchema,
} from '../../domain/accounts/index.js';
import { defineListQuery, defineText, ID } from '../../domain/index.js';
import { getRecord, listPage, queryTable } from '../database/index.js';
import { listAuditEvents } from './audit.js';
import { createDepartment, updateDepartment } from './departments.js';
import { setUpFacility, updateFacility } from './facilities.js';

export const facilityRoutes = [
  {
    method: 'GET',
    url: '/facility',
    summary: "Get the caller's facility",
    permission: 'facility.read',
    handler: ({ facility }) => facility,
  },
  {
    method: 'GET',
    url: '/facilities',
    summary: "Get the caller's facility as a list, for sync",
    permission: 'facility.read',
    query: defineListQuery(),
    handler: ({ db, facility }, { query }) =>
      listPage(db('facilities').where({ id: facility.id }), query),
  },
  {
    method: 'PATCH',
    url: '/facility',
    summary: 'Change the facility',
    permission: 'facility.manage',
    body: facilitySchema,
    handler: (context, { body }) => updateFacility(context, body),
  },
  {
    method: 'POST',
    url: '/facility/setup',
    summary: 'Name the facility and add its departments in one transaction',
    permission: 'facility.manage',
    body: facilitySetupSchema,
    handler: (context, { body }) => setUpFacility(context, body),
  },
  {
    method: 'PATCH',
    url: '/facility/scheduling-limits',
    summary: "Change the facility's working-time limits and first weekday",
    permission: 'shifts.manage',
    body: schedulingLimitsSchema,
    handler: (context, { body }) => updateFacility(context, body),
  },
  {
    method: 'GET',
    url: '/departments',
    summary: 'List departments',
    permission: 'facility.read',
    query: defineListQuery(),
    handler: (context, { query }) => listPage(queryTable(context, 'departments'), query),
  },
  {
    method: 'GET',
    url: '/departments/:id',
    summary: 'Get a department',
    permission: 'facility.read',
    handler: (context, { params }) => getRecord(context, 'departments', params.id),
  },
  {
    method: 'POST',
    url: '/departments',
    summary: 'Add a department',
    permission: 'facility.manage',
    body: departmentSchema,
    status: 201,
    handler: (context, { body }) => createDepartment(context, body),
  },
  {
    method: 'PATCH',
    url: '/departments/:id',
    summary: 'Rename a department',
    permission: 'facility.manage',
    body: departmentSchema,
    handler: (context, { params, body }) => updateDepartment(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/audit-events',
    summary: 'List the audit record, newest first',
    permission: 'audit.read',
    query: defineListQuery({ resource: defineText(50), recordId: ID }),
    handler: (context, { query }) => listAuditEvents(context, query),
  },
];
