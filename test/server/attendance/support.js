import { randomUUID } from 'node:crypto';

import { resolveWallTime } from '../../../domain/index.js';

/** Two-weekly periods, one of which is 4 to 17 October 2027. */
export const PAY_SETTINGS = { payPeriodAnchor: '2027-10-04' };

/** The instant of `wallTime`, which is 'MM-DD HH:mm' in London in 2027. */
export const parseWallTime = wallTime =>
  resolveWallTime(...`2027-${wallTime}`.split(' '), 'Europe/London');

/** Sets the clock to noon on 20 November 2027, and creates a facility with a `manager`. */
export const createManagedFacility = async server => {
  server.clock.set(parseWallTime('11-20 12:00'));
  const site = await server.createFacility(PAY_SETTINGS);
  return { ...site, manager: await site.addUser('manager') };
};

const definePunch =
  kind =>
  (client, wallTime, fields = {}) =>
    client.post(`/time-entries/clock-${kind}`, {
      id: randomUUID(),
      at: parseWallTime(wallTime),
      inGeofence: null,
      ...fields,
    });

export const clockIn = definePunch('in');
export const clockOut = definePunch('out');

export const recordEntry = async (client, inWallTime, outWallTime) => {
  await clockIn(client, inWallTime);
  return clockOut(client, outWallTime);
};

export const listEntries = async client =>
  (await client.get(`/time-entries?userId=${client.id}`)).items;

export const getTimesheet = async (client, date = '2027-10-04') =>
  (await client.get(`/timesheets?date=${date}`)).items[0];

export const submitTimesheet = async (client, date = undefined) =>
  client.post(`/timesheets/${(await getTimesheet(client, date)).id}/submit`);

export const approveTimesheet = async (manager, owner, date = undefined) =>
  manager.post(`/timesheets/${(await submitTimesheet(owner, date)).id}/approve`);

export const correctEntry = (manager, { id, version }, changes) =>
  manager.patch(`/time-entries/${id}`, { version, reason: 'Checked the day book', ...changes });
