import {
  calendarQuerySchema,
  exportQuerySchema,
  fillPreviewSchema,
  fillSchema,
  MEGABYTE,
  rotaImportSchema,
  rotaPreviewSchema,
  staffImportSchema,
  staffPreviewSchema,
} from '../../../domain/scheduling/tools/index.js';
import { PUBLIC } from '../../http/index.js';
import {
  createCalendarFeed,
  getCalendarFeed,
  renderCalendar,
  revokeCalendarFeed,
} from './calendarFeeds.js';
import { exportRotaCsv, exportRotaPdf } from './exports.js';
import { applyFill, previewFill } from './fill.js';
import { importRota, previewRotaImport } from './rotaImport.js';
import { readSpreadsheet } from './spreadsheets.js';
import { importStaff, previewStaffImport } from './staffImport.js';

const BULK_WRITE = { method: 'POST', permission: 'shifts.manage', bodyLimit: 10 * MEGABYTE };
const PREVIEW = { ...BULK_WRITE, transaction: false, rateLimit: 300 };

export const rotaToolRoutes = [
  {
    ...PREVIEW,
    url: '/shift-fills/preview',
    summary: "Propose assignees for a department's open shifts",
    body: fillPreviewSchema,
    rateLimit: 60,
    handler: (context, { body }) => previewFill(context, body),
  },
  {
    ...BULK_WRITE,
    url: '/shift-fills',
    summary: 'Apply proposed assignments, all or none',
    body: fillSchema,
    handler: (context, { body }) => applyFill(context, body),
  },
  {
    ...PREVIEW,
    url: '/spreadsheets',
    summary: 'Read the multipart `file`, CSV or XLSX, as rows of text. Stores nothing',
    multipart: true,
    handler: (context, request) => readSpreadsheet(request),
  },
  {
    ...PREVIEW,
    url: '/staff-imports/preview',
    summary: 'Show what importing staff rows would do',
    permission: 'staff.manage',
    body: staffPreviewSchema,
    handler: (context, { body }) => previewStaffImport(context, body),
  },
  {
    ...BULK_WRITE,
    url: '/staff-imports',
    summary: 'Import previewed staff rows and mail the invitations',
    permission: 'staff.manage',
    body: staffImportSchema,
    handler: (context, { body }) => importStaff(context, body),
  },
  {
    ...PREVIEW,
    url: '/rota-imports/preview',
    summary: 'Show what importing rota rows would do',
    body: rotaPreviewSchema,
    handler: (context, { body }) => previewRotaImport(context, body),
  },
  {
    ...BULK_WRITE,
    url: '/rota-imports',
    summary: 'Import previewed rota rows as drafts',
    body: rotaImportSchema,
    handler: (context, { body }) => importRota(context, body),
  },
  {
    method: 'GET',
    url: '/rota-exports/csv',
    summary: "A department's shifts as CSV",
    permission: 'shifts.manage',
    query: exportQuerySchema,
    handler: (context, { query }, reply) => {
      reply.type('text/csv; charset=utf-8');
      return exportRotaCsv(context, query);
    },
  },
  {
    method: 'GET',
    url: '/rota-exports/pdf',
    summary: "A department's weeks as a PDF for the wall",
    permission: 'shifts.manage',
    query: exportQuerySchema,
    handler: (context, { query }, reply) => {
      reply.type('application/pdf');
      return exportRotaPdf(context, query);
    },
  },
  {
    method: 'GET',
    url: '/calendar-feed',
    summary: "When the caller's calendar feed was created, or null",
    permission: 'shifts.read',
    handler: getCalendarFeed,
  },
  {
    method: 'POST',
    url: '/calendar-feed',
    summary: "Create the caller's secret calendar address, revoking the previous one",
    permission: 'shifts.read',
    status: 201,
    handler: createCalendarFeed,
  },
  {
    method: 'DELETE',
    url: '/calendar-feed',
    summary: "Revoke the caller's calendar address",
    permission: 'shifts.read',
    handler: context => revokeCalendarFeed(context, context.user.id),
  },
  {
    method: 'GET',
    url: '/calendar.ics',
    summary: "The published shifts of the token's owner, as iCalendar",
    permission: PUBLIC,
    query: calendarQuerySchema,
    handler: (context, { query }, reply) => {
      reply.type('text/calendar; charset=utf-8');
      return renderCalendar(context, query.token);
    },
  },
];
