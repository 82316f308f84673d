import { randomUUID } from 'node:crypto';

import { generateEmail } from './server.js';
import { createCareFacility } from './care.js';
import { openGroup, readFixture, uploadFile } from '../server/chat/support.js';

export const TODAY = '2027-10-04';
export const NOW = `${TODAY}T08:00:00Z`;

/** The text of every note, reason and message that an uninvolved colleague must not read. */
export const PRIVATE_TEXT = 'confidential';

const getFirstItem = async (client, path) => (await client.get(path)).items[0];

const addAccountRecords = async ({ admin, caller }, { anonymous, mailCatcher }) => {
  const email = generateEmail('invitee');
  const invite = { email, name: 'Invitee', role: 'nurse', departmentIds: [] };
  await anonymous.post('/auth/forgot-password', { email: caller.email });
  return {
    invitee: await admin.post('/invites', invite),
    inviteCode: await mailCatcher.waitForCode(email),
    resetCode: await mailCatcher.waitForCode(caller.email),
  };
};

const addSchedulingRecords = async ({ admin, caller, colleague, department }) => {
  const slot = { departmentId: department.id, role: 'care_staff' };
  const addShift = (day, assignee) => {
    const [start, end] = ['06', '14'].map(hour => `2027-10-${day}T${hour}:00:00Z`);
    return admin.post('/shifts', { ...slot, start, end, assigneeId: assignee?.id });
  };
  const addRequest = (requester, fields) =>
    requester.post('/shift-requests', { note: PRIVATE_TEXT, ...fields });
  const addShiftRequest = async (day, requester, fields) =>
    addRequest(requester, { shiftId: (await addShift(day, requester)).id, ...fields });

  const shift = await addShift('05', caller);
  const batch = await admin.post(`/shifts/${shift.id}/repeat`, { weekdays: [2], weekCount: 2 });
  const timeOff = await addRequest(caller, {
    type: 'time_off',
    from: '2027-10-25',
    to: '2027-10-26',
  });
  await admin.post(`/shift-requests/${timeOff.id}/approve`, { note: PRIVATE_TEXT });
  const shiftType = await getFirstItem(admin, '/shift-types');
  const counts = [1, 1, 1, 1, 1, 1, 1];
  await admin.post('/staffing-minimums', { ...slot, shiftTypeId: shiftType.id, counts });
  return {
    shift,
    shiftType,
    timeOff,
    batch: { id: batch.batchId },
    draft: batch.shifts[0],
    colleagueShift: await addShift('06', colleague),
    openShift: await addShift('10'),
    sentSwap: await addShiftRequest('07', caller, { type: 'swap', targetUserId: colleague.id }),
    receivedSwap: await addShiftRequest('08', colleague, { type: 'swap', targetUserId: caller.id }),
    sickReport: await addShiftRequest('09', colleague, { type: 'drop', sick: true }),
    notice: await getFirstItem(caller, '/schedule-notices'),
    calendarToken: new URL((await caller.post('/calendar-feed')).url).searchParams.get('token'),
  };
};

const addAttendanceRecords = async ({ admin, caller, colleague }) => {
  const times = { clockIn: '2027-09-01T06:00:00Z', clockOut: '2027-09-01T14:00:00Z' };
  const addEntry = ({ id }) =>
    admin.post('/time-entries', { userId: id, reason: PRIVATE_TEXT, ...times });
  const [timeEntry] = await Promise.all([caller, colleague].map(addEntry));
  const [timesheet, submittedTimesheet] = await Promise.all(
    [caller, colleague].map(client => getFirstItem(client, '/timesheets?date=2027-09-01'))
  );
  await colleague.post(`/timesheets/${submittedTimesheet.id}/submit`, { comment: PRIVATE_TEXT });
  const punch = { id: randomUUID(), at: `${TODAY}T06:00:00Z` };
  await caller.post('/time-entries/clock-in', punch);
  return { timeEntry, timesheet, submittedTimesheet, punch };
};

const addCareRecords = async ({ nurse, caller, department, ...site }) => {
  const resident = await site.addResident({ departmentId: department.id });
  const carePlan = await site.addPlan(resident);
  const [intervention] = carePlan.interventions;
  const log = { id: randomUUID(), interventionId: intervention.id, at: NOW, outcome: 'done' };
  const medOrder = await nurse.post('/med-orders', {
    residentId: resident.id,
    drug: 'Paracetamol',
    dose: '500 mg',
    route: 'Oral',
    times: ['12:00'],
    startDate: TODAY,
    prn: false,
    delegateIds: [caller.id],
  });
  // Given three hours early, so that it is flagged for review.
  const dose = { medOrderId: medOrder.id, date: TODAY, time: '12:00', result: 'given' };
  return {
    resident,
    carePlan,
    intervention,
    medOrder,
    interventionLog: await nurse.post('/intervention-logs', log),
    appointment: await site.addAppointment(resident),
    marEntry: await caller.post('/mar-entries', { ...dose, id: randomUUID(), recordedAt: NOW }),
  };
};

const addSupplyRecords = async ({ admin }) => {
  const item = { name: 'Gloves', unit: 'box', reorderLevel: 5, openingStock: 20 };
  return {
    supplyItem: await admin.post('/supply-items', item),
    supplyTxn: await getFirstItem(admin, '/supply-txns'),
  };
};

const addChatRecords = async ({ admin, caller, colleague }) => {
  const [room, callerSocket, colleagueSocket] = await openGroup(admin, [caller, colleague]);
  const { url } = await uploadFile(caller, await readFixture('photo-gps-sideways.jpg'));
  const message = await callerSocket.sendMessage({
    kind: 'file',
    mediaUrl: url,
    body: PRIVATE_TEXT,
  });
  const urgentMessage = await colleagueSocket.sendMessage({ body: PRIVATE_TEXT, urgent: true });
  const retracted = await callerSocket.sendMessage({ body: PRIVATE_TEXT });
  await caller.post(`/chat-messages/${retracted.id}/retract`);
  return { room, message, urgentMessage, upload: { id: url.split('/').at(-1), url } };
};

/**
 * A facility with a record of every kind. The personal ones belong to `caller` and `colleague`.
 * `nurse` shares their department but none of those records, and `admin` is not in their room.
 */
export const createPopulatedFacility = async server => {
  const site = await createCareFacility(server);
  site.caller = await site.addUser('care_staff');
  site.colleague = await site.addUser('care_staff');
  for (const addRecords of [
    addAccountRecords,
    addSchedulingRecords,
    addAttendanceRecords,
    addCareRecords,
    addSupplyRecords,
    addChatRecords,
  ]) {
    Object.assign(site, await addRecords(site, server));
  }
  // Not through the API, whose announcement could close a socket that the test opens next.
  const setCallerRole = role => server.db('users').where({ id: site.caller.id }).update({ role });
  return { ...site, setCallerRole };
};
