import {
  clockInSchema,
  clockOutSchema,
  timeEntryChangesSchema,
  timeEntrySchema,
} from '../../domain/attendance/index.js';
import {
  ApiError,
  BOOLEAN,
  DATE,
  defineListQuery,
  defineObject,
  ID,
  VERSION,
} from '../../domain/index.js';
import { acceptEntry, createManualEntry, updateEntry } from './entryEdits.js';
import { getEntry, listEntries, listEntryChanges } from './entryStore.js';
import { listPunches, recordPunch, reviewPunch } from './punches.js';

const definePunchRoute = (kind, options) => ({
  method: 'POST',
  url: `/time-entries/clock-${kind}`,
  summary: `Clock ${kind}`,
  permission: 'clock.punch',
  ...options,
  handler: async (context, { body }, reply) => {
    const result = await recordPunch(context, kind, body);
    if (!(result instanceof ApiError)) return result;
    reply.code(result.status);
    return result.toJSON();
  },
});

export const entryRoutes = [
  definePunchRoute('in', { body: clockInSchema, status: 201 }),
  definePunchRoute('out', { body: clockOutSchema }),
  {
    method: 'GET',
    url: '/time-entries',
    summary: 'List time entries by the date of their clock-in; staff get only their own',
    permission: 'clock.punch',
    query: defineListQuery({ from: DATE, to: DATE, userId: ID, latest: BOOLEAN, flagged: BOOLEAN }),
    handler: (context, { query }) => listEntries(context, query),
  },
  {
    method: 'GET',
    url: '/time-entries/:id',
    summary: 'Get a time entry',
    permission: 'clock.punch',
    handler: (context, { params }) => getEntry(context, params.id),
  },
  {
    method: 'GET',
    url: '/time-entries/:id/history',
    summary: "List a time entry's changes with their old values and reasons, newest first",
    permission: 'clock.punch',
    query: defineListQuery(),
    handler: (context, { params, query }) => listEntryChanges(context, params.id, query),
  },
  {
    method: 'POST',
    url: '/time-entries',
    summary: 'Add a time entry for someone',
    permission: 'timesheets.review',
    body: timeEntrySchema,
    status: 201,
    handler: (context, { body }) => createManualEntry(context, body),
  },
  {
    method: 'PATCH',
    url: '/time-entries/:id',
    summary: "Correct a time entry's times, which clears its flags",
    permission: 'timesheets.review',
    body: timeEntryChangesSchema,
    handler: (context, { params, body }) => updateEntry(context, params.id, body),
  },
  {
    method: 'POST',
    url: '/time-entries/:id/accept',
    summary: "Clear a time entry's flags without changing its times",
    permission: 'timesheets.review',
    body: defineObject({ version: VERSION }),
    handler: (context, { params, body }) => acceptEntry(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/punches',
    summary: 'List punches, including those that changed no entry, newest first',
    permission: 'timesheets.review',
    query: defineListQuery({ userId: ID, needsReview: BOOLEAN }),
    handler: (context, { query }) => listPunches(context, query),
  },
  {
    method: 'POST',
    url: '/punches/:id/review',
    summary: 'Mark a punch as reviewed',
    permission: 'timesheets.review',
    handler: (context, { params }) => reviewPunch(context, params.id),
  },
];
