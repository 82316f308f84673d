import pick from 'lodash/pick.js';

import {
  CARE_PLAN_STATUSES,
  carePlanChangeSchema,
  interventionChangeSchema,
  interventionLogSchema,
  newCarePlanSchema,
  newInterventionSchema,
} from '../../domain/care/index.js';
import { BOOLEAN, DATE, defineEnum, defineListQuery, ID } from '../../domain/index.js';
import { getRecord, queryTable } from '../database/index.js';
import { createCarePlan, getCarePlan, updateCarePlan } from './carePlans.js';
import { createInterventionLog, listInterventionLogs } from './interventionLogs.js';
import { createIntervention, updateIntervention } from './interventions.js';
import { listCarePage } from './queries.js';

export const carePlanRoutes = [
  {
    method: 'GET',
    url: '/care-plans',
    summary: 'List care plans',
    permission: 'care.read',
    query: defineListQuery({ residentId: ID, status: defineEnum(CARE_PLAN_STATUSES) }),
    handler: (context, { query }) =>
      listCarePage(
        queryTable(context, 'carePlans').where(pick(query, 'residentId', 'status')),
        query
      ),
  },
  {
    method: 'GET',
    url: '/care-plans/:id',
    summary: 'Get a care plan with its interventions',
    permission: 'care.read',
    handler: (context, { params }) => getCarePlan(context, params.id),
  },
  {
    method: 'POST',
    url: '/care-plans',
    summary: 'Add a care plan with its interventions',
    permission: 'carePlans.manage',
    body: newCarePlanSchema,
    status: 201,
    handler: (context, { body }) => createCarePlan(context, body),
  },
  {
    method: 'PATCH',
    url: '/care-plans/:id',
    summary: 'Change, close or reopen a care plan',
    permission: 'carePlans.manage',
    body: carePlanChangeSchema,
    handler: (context, { params, body }) => updateCarePlan(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/interventions',
    summary: 'List interventions',
    permission: 'care.read',
    query: defineListQuery({ carePlanId: ID, activeOnly: BOOLEAN }),
    handler: (context, { query }) => {
      const table = query.activeOnly ? 'activeInterventions' : 'interventions';
      return listCarePage(queryTable(context, table).where(pick(query, 'carePlanId')), query);
    },
  },
  {
    method: 'GET',
    url: '/interventions/:id',
    summary: 'Get an intervention',
    permission: 'care.read',
    handler: (context, { params }) => getRecord(context, 'interventions', params.id),
  },
  {
    method: 'POST',
    url: '/interventions',
    summary: 'Add an intervention to a care plan',
    permission: 'carePlans.manage',
    body: newInterventionSchema,
    status: 201,
    handler: (context, { body }) => createIntervention(context, body),
  },
  {
    method: 'PATCH',
    url: '/interventions/:id',
    summary: 'Change an intervention',
    permission: 'carePlans.manage',
    body: interventionChangeSchema,
    handler: (context, { params, body }) => updateIntervention(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/intervention-logs',
    summary: 'List intervention logs, or the latest of each active intervention',
    permission: 'care.read',
    query: defineListQuery({
      carePlanId: ID,
      interventionId: ID,
      from: DATE,
      to: DATE,
      latest: BOOLEAN,
    }),
    handler: (context, { query }) => listInterventionLogs(context, query),
  },
  {
    method: 'GET',
    url: '/intervention-logs/:id',
    summary: 'Get an intervention log',
    permission: 'care.read',
    handler: (context, { params }) => getRecord(context, 'interventionLogs', params.id),
  },
  {
    method: 'POST',
    url: '/intervention-logs',
    summary: 'Record an intervention as done or not done',
    permission: 'interventions.log',
    body: interventionLogSchema,
    status: 201,
    handler: (context, { body }) => createInterventionLog(context, body),
  },
];
