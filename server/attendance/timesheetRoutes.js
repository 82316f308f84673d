import { getPayPeriod, timesheetActionSchema } from '../../domain/attendance/index.js';
import {
  BOOLEAN,
  DATE,
  defineEnum,
  defineListQuery,
  defineObject,
  ID,
} from '../../domain/index.js';
import { buildTimesheetCsv } from './timesheetExport.js';
import { applyTimesheetAction, getTimesheet, listTimesheets } from './timesheets.js';

const STATUS = defineEnum(['draft', 'submitted', 'approved', 'returned']);

const defineActionRoute = (action, permission, summary) => ({
  method: 'POST',
  url: `/timesheets/:id/${action}`,
  summary,
  permission,
  body: timesheetActionSchema,
  handler: (context, { params, body }) => applyTimesheetAction(context, params.id, action, body),
});

export const timesheetRoutes = [
  {
    method: 'GET',
    url: '/timesheets',
    summary: "List the timesheets of a date's pay period: the caller's, one person's or all",
    permission: 'clock.punch',
    query: defineListQuery({ date: DATE, userId: ID, status: STATUS, all: BOOLEAN }),
    transaction: true,
    handler: (context, { query }) => listTimesheets(context, query),
  },
  {
    method: 'GET',
    url: '/timesheets/export',
    summary: "Download the approved hours of a date's pay period as CSV",
    permission: 'timesheets.review',
    query: defineObject({ date: DATE }),
    transaction: true,
    handler: async (context, { query }, reply) => {
      const period = getPayPeriod(context.facility, query.date);
      const csv = await buildTimesheetCsv(context, period);
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="hours-${period.from}.csv"`);
      return csv;
    },
  },
  {
    method: 'GET',
    url: '/timesheets/:id',
    summary: 'Get a timesheet',
    permission: 'clock.punch',
    handler: (context, { params }) => getTimesheet(context, params.id),
  },
  defineActionRoute('submit', 'clock.punch', 'Submit a timesheet, which locks its entries'),
  defineActionRoute('approve', 'timesheets.review', 'Approve a submitted timesheet'),
  defineActionRoute('return', 'timesheets.review', 'Return a timesheet, which unlocks its entries'),
];
