import { randomUUID } from 'node:crypto';

import sortBy from 'lodash/sortBy.js';

import { getPayPeriod } from '../../domain/attendance/index.js';
import { addDays, addMinutes, getWeekStart, resolveWallTime } from '../../domain/index.js';

const postPunch = (client, kind, at) =>
  client.post(`/time-entries/clock-${kind}`, { id: randomUUID(), at, inGeofence: null });

/** Punches a few minutes either side of each shift, and leaves one in progress open. */
const punchShifts = async (client, shifts, now) => {
  for (const [index, { start, end }] of sortBy(shifts, 'start').entries()) {
    const seed = index + client.name.length;
    await postPunch(client, 'in', addMinutes(start, -((seed * 3) % 8)));
    const clockOut = addMinutes(end, (seed * 2) % 5);
    if (clockOut < now) await postPunch(client, 'out', clockOut);
  }
};

export const loadSampleAttendance = async ({ staff, facility, now, today }) => {
  const { helen, daniel, ines, wen, priya, noor, sam } = staff;
  const payPeriodAnchor = getWeekStart(today, facility.firstWeekday);
  const settings = await helen.patch('/facility', { payPeriod: 'weekly', payPeriodAnchor });
  const { from } = getPayPeriod(settings, addDays(today, -7));

  const { items: shifts } = await daniel.get(`/shifts?from=${from}&to=${today}`);
  const startedShifts = shifts.filter(
    ({ status, draft, start }) => status === 'assigned' && !draft && start < now
  );
  await Promise.all(
    Object.values(staff).map(client =>
      punchShifts(
        client,
        startedShifts.filter(shift => shift.assigneeId === client.id),
        now
      )
    )
  );

  // An entry for the manager to check: Sam never clocked out.
  await postPunch(sam, 'in', resolveWallTime(addDays(from, -3), '07:02', facility.timezone));

  const submitTimesheet = async client => {
    const [{ id }] = (await client.get(`/timesheets?date=${from}`)).items;
    return client.post(`/timesheets/${id}/submit`);
  };
  // Someone who is still on last week's final night cannot submit yet.
  const isOnShift = ({ id }) =>
    startedShifts.some(shift => shift.assigneeId === id && addMinutes(shift.end, 5) > now);
  const submitters = [ines, wen, priya, noor, sam].filter(client => !isOnShift(client));
  const timesheets = await Promise.all(submitters.map(submitTimesheet));
  for (const { id } of timesheets.slice(2)) await daniel.post(`/timesheets/${id}/approve`);
};
