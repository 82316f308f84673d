import { randomUUID } from 'node:crypto';

import pick from 'lodash/pick.js';

import { generateEmail, SAMPLE_PASSWORD } from '../../support/server.js';
import { NOW, TODAY } from '../../support/populatedFacility.js';
import { getRouteName, isIdSchema } from './routeTable.js';

/** The record that `:id` names, by the first segment of the route's path. */
const RECORD_NAMES = {
  departments: 'department',
  users: 'invitee',
  shifts: 'shift',
  'shift-batches': 'batch',
  'shift-requests': 'sentSwap',
  'shift-types': 'shiftType',
  'time-entries': 'timeEntry',
  punches: 'punch',
  timesheets: 'timesheet',
  residents: 'resident',
  'care-plans': 'carePlan',
  interventions: 'intervention',
  'intervention-logs': 'interventionLog',
  appointments: 'appointment',
  'med-orders': 'medOrder',
  'mar-entries': 'marEntry',
  'supply-items': 'supplyItem',
  'supply-txns': 'supplyTxn',
  'chat-rooms': 'room',
  'chat-messages': 'message',
  media: 'upload',
};

const RECORD_NAME_OVERRIDES = {
  'DELETE /shifts/:id': 'draft',
  'POST /shift-requests/:id/approve': 'sickReport',
  'POST /shift-requests/:id/cancel': 'timeOff',
  'POST /shift-requests/:id/accept': 'receivedSwap',
  'POST /shift-requests/:id/decline': 'receivedSwap',
  'POST /shift-requests/:id/retract-acceptance': 'receivedSwap',
  'POST /time-entries/clock-in': 'punch',
  'POST /time-entries/clock-out': 'punch',
  'POST /timesheets/:id/approve': 'submittedTimesheet',
  'POST /timesheets/:id/return': 'submittedTimesheet',
  'POST /chat-messages/:id/acknowledge': 'urgentMessage',
};

/** The stored record of the kind that `route` reads, changes or creates. */
export const getRouteRecord = (route, site) =>
  site[RECORD_NAME_OVERRIDES[getRouteName(route)] ?? RECORD_NAMES[route.url.split('/')[1]]];

/** Values for the required fields and the id fields of any route, by field name. */
const getDefaultValues = site => ({
  id: randomUUID(),
  assigneeId: site.colleague.id,
  carePlanId: site.carePlan.id,
  correctsId: site.marEntry.id,
  delegateIds: [site.colleague.id],
  departmentId: site.department.id,
  departmentIds: [site.department.id],
  followUpOf: site.appointment.id,
  interventionId: site.intervention.id,
  itemId: site.supplyItem.id,
  medOrderId: site.medOrder.id,
  memberIds: [site.colleague.id],
  onlyUserId: site.colleague.id,
  recordId: site.resident.id,
  residentId: site.resident.id,
  roomId: site.room.id,
  shiftId: site.shift.id,
  shiftTypeId: site.shiftType.id,
  shownTxnId: site.supplyTxn.id,
  targetShiftId: site.colleagueShift.id,
  targetUserId: site.colleague.id,
  userId: site.caller.id,

  at: NOW,
  date: TODAY,
  email: site.caller.email,
  end: '2027-10-15T14:00:00Z',
  from: TODAY,
  name: 'New name',
  password: SAMPLE_PASSWORD,
  reason: 'Correction',
  refreshToken: site.caller.refreshToken,
  role: 'care_staff',
  start: '2027-10-15T06:00:00Z',
  to: '2027-10-17',
  version: 1,
});

const STAFF_ROWS = [
  ['Name', 'Email', 'Role'],
  ['Wen Zhao', 'wen@example.org', 'Nurse'],
];
const ROTA_ROWS = [
  ['Name', 'Role', '2027-10-30'],
  ['Open', 'Nurse', '07:00-15:00'],
];
const INTERVENTION = { text: 'Offer fluids', frequency: 'daily' };
const SHIFT_TYPE = { code: 'X', startTime: '10:00', endTime: '16:00' };

const addDigest = async ({ admin, department }, path, rows) => {
  const { digest } = await admin.post(`${path}/preview`, { rows, departmentId: department.id });
  return { rows, digest };
};

/** For each route that the default values do not satisfy, a function of the site to its fields. */
const FIELD_OVERRIDES = {
  'POST /auth/accept-invite': site => ({ code: site.inviteCode }),
  'POST /auth/reset-password': site => ({ code: site.resetCode }),
  'POST /profile/password': () => ({ currentPassword: SAMPLE_PASSWORD }),
  'GET /links/invite': site => ({ code: site.inviteCode }),
  'GET /links/reset': site => ({ code: site.resetCode }),
  'POST /facility/setup': () => ({ timezone: 'Europe/London', departmentNames: ['Cedar wing'] }),
  'POST /invites': () => ({ email: generateEmail('nurse') }),

  'POST /shifts/:id/repeat': () => ({ weekdays: [4], weekCount: 2 }),
  'POST /shifts/copy-week': () => ({ sourceWeekStart: TODAY, targetWeekStart: '2027-10-18' }),
  'GET /shift-requests': site => ({ shiftId: site.sentSwap.shiftId }),
  'POST /shift-requests': () => ({ type: 'swap' }),
  'POST /schedule-notices/dismiss': site => ({ ids: [site.notice.id] }),
  'POST /shift-types': () => SHIFT_TYPE,
  'PATCH /shift-types/:id': () => SHIFT_TYPE,
  'POST /staffing-minimums': () => ({ counts: [2, 2, 2, 2, 2, 1, 1] }),
  'POST /shift-fills': ({ openShift, colleague }) => ({
    assignments: [{ shiftId: openShift.id, assigneeId: colleague.id, version: 1 }],
  }),
  'POST /staff-imports/preview': () => ({ rows: STAFF_ROWS }),
  'POST /staff-imports': site => addDigest(site, '/staff-imports', STAFF_ROWS),
  'POST /rota-imports/preview': () => ({ rows: ROTA_ROWS }),
  'POST /rota-imports': site => addDigest(site, '/rota-imports', ROTA_ROWS),
  'GET /calendar.ics': site => ({ token: site.calendarToken }),

  'POST /time-entries': () => ({
    clockIn: '2027-10-01T06:00:00Z',
    clockOut: '2027-10-01T14:00:00Z',
  }),
  'POST /timesheets/:id/return': () => ({ comment: 'Check Wednesday' }),

  'POST /residents': () => ({ room: '14', dob: '1940-05-02' }),
  'POST /residents/:id/away': () => ({ until: '2027-10-05T12:00:00Z' }),
  'POST /care-plans': () => ({
    diagnosisTitle: 'Dehydration',
    reviewDate: '2027-11-01',
    interventions: [{ ...INTERVENTION, id: randomUUID() }],
  }),
  'PATCH /care-plans/:id': site => ({
    interventions: [{ ...INTERVENTION, id: site.intervention.id }],
  }),
  'POST /interventions': () => INTERVENTION,
  'POST /intervention-logs': () => ({ outcome: 'done' }),
  'POST /appointments': () => ({ type: 'Dentist', place: 'High Street Dental' }),
  'POST /med-orders': site =>
    pick(site.medOrder, 'drug', 'dose', 'route', 'times', 'startDate', 'prn'),
  'POST /mar-entries': site => ({
    ...pick(site.marEntry, 'date', 'time', 'recordedAt'),
    result: 'refused',
    note: 'Asleep',
  }),
  'POST /mar-entries/:id/resolve': () => ({ note: 'Checked' }),

  'POST /supply-items': () => ({ unit: 'box', reorderLevel: 5 }),
  'POST /supply-txns': () => ({ delta: -1, reason: 'use' }),
  'POST /chat-rooms/direct': site => ({ userId: site.colleague.id }),
};

const createFileForm = () => {
  const form = new FormData();
  form.append('file', new Blob([STAFF_ROWS.join('\n')]), 'staff.csv');
  return form;
};

/** The `{ params, query, body }` with which the site's caller succeeds. It has every id field. */
export const buildValidRequest = async (route, site) => {
  const overrides = await FIELD_OVERRIDES[getRouteName(route)]?.(site);
  const buildFields = ({ properties, required }) => {
    const idNames = Object.keys(properties).filter(name =>
      isIdSchema(properties[name].items ?? properties[name])
    );
    return { ...pick(getDefaultValues(site), required, idNames), ...overrides };
  };
  return {
    params: route.url.includes(':id') ? { id: getRouteRecord(route, site).id } : {},
    query: route.query && buildFields(route.query),
    body: route.multipart ? createFileForm() : route.body && buildFields(route.body),
  };
};
