import { getShiftTimes } from '../../domain/scheduling/support.js';
import { waitUntil } from '../../support/server.js';

export { getShiftTimes, TIMEZONE } from '../../domain/scheduling/support.js';

/** The Friday before Monday 4 October 2027. */
export const NOW = '2027-10-01T09:00:00.000Z';

/** A facility with a manager and two care staff, with the server's clock at `now`. */
export const createRota = async (server, now = NOW) => {
  server.clock.set(now);
  const site = await server.createFacility();
  const [manager, ana, ben] = await Promise.all([
    site.addUser('manager', { name: 'Mia Holt' }),
    site.addUser('care_staff', { name: 'Ana Silva' }),
    site.addUser('care_staff', { name: 'Ben Okoro', phone: '07700 900123' }),
  ]);

  const addShift = (assignee, date, hours = undefined, fields = {}) =>
    manager.post('/shifts', {
      departmentId: site.department.id,
      role: 'care_staff',
      assigneeId: assignee?.id,
      ...getShiftTimes(date, hours),
      ...fields,
    });

  const listShifts = async (from, to = from, client = manager) =>
    (await client.get(`/shifts?from=${from}&to=${to}`)).items;

  const setMinimum = async (typeName, count) => {
    const { items } = await manager.get('/shift-types');
    return manager.post('/staffing-minimums', {
      departmentId: site.department.id,
      role: 'care_staff',
      shiftTypeId: items.find(({ name }) => name === typeName).id,
      counts: Array(7).fill(count),
    });
  };

  return {
    ...site,
    manager,
    ana,
    ben,
    addShift,
    listShifts,
    setMinimum,
    getShift: ({ id }) => manager.get(`/shifts/${id}`),
    editShift: ({ id, version }, fields) => manager.patch(`/shifts/${id}`, { version, ...fields }),
    getRequest: ({ id }) => manager.get(`/shift-requests/${id}`),
    waitForMail: ({ email }, subject) =>
      waitUntil(() =>
        server.mailCatcher.mails.find(mail => mail.to === email && mail.subject === subject)
      ),
  };
};

export const postRequest = (client, type, shift, fields = {}) =>
  client.post('/shift-requests', { type, shiftId: shift?.id, ...fields });

export const postTimeOff = (client, from, to = from) =>
  postRequest(client, 'time_off', null, { from, to });

export const runAction = (client, action, request, body = undefined) =>
  client.post(`/shift-requests/${request.id}/${action}`, body);

export const listNotices = async client => (await client.get('/schedule-notices')).items;
