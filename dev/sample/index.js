import keyBy from 'lodash/keyBy.js';
import moment from 'moment-timezone';

import { getLocalDate } from '../../domain/index.js';
import { loadSampleAttendance } from './attendance.js';
import { loadSampleCare } from './care.js';
import { loadSampleChat } from './chat.js';
import { loadSampleMedication } from './medication.js';
import { loadSampleScheduling } from './scheduling.js';
import { DEPARTMENT_NAMES, SAMPLE_STAFF } from './staff.js';
import { loadSampleSupplies } from './supplies.js';

const AREA_LOADERS = [
  loadSampleScheduling,
  loadSampleAttendance,
  loadSampleCare,
  loadSampleMedication,
  loadSampleSupplies,
  loadSampleChat,
];

/**
 * Builds a facility dated round today, through the API. A loader gets `staff`, an HTTP client by
 * lower-case first name, and may set `server.clock` back to write history.
 */
export const loadSampleFacility = async (server, timezone = moment.tz.guess()) => {
  const [firstAdmin, ...invitees] = SAMPLE_STAFF;
  await server.inviteAdmin(firstAdmin.email);
  const admin = await server.acceptInvite(firstAdmin.email, firstAdmin.name);
  const setup = { name: 'Larkfield House', timezone, departmentNames: DEPARTMENT_NAMES };
  const facility = await admin.post('/facility/setup', setup);
  const departments = keyBy((await admin.get('/departments')).items, 'name');

  const toUserFields = person => ({
    ...person,
    departmentIds: person.departmentNames.map(name => departments[name].id),
  });
  Object.assign(admin, await admin.patch(`/users/${admin.id}`, toUserFields(firstAdmin)));
  const staff = { [firstAdmin.key]: admin };
  await Promise.all(
    invitees.map(async person => {
      await admin.post('/invites', toUserFields(person));
      staff[person.key] = await server.acceptInvite(person.email, person.name);
    })
  );

  const now = server.clock.now();
  const clockOffsetMs = Date.parse(now) - Date.now();
  const sample = { server, facility, departments, staff, now, today: getLocalDate(now, timezone) };
  for (const loadArea of AREA_LOADERS) {
    await loadArea(sample);
    server.clock.set(new Date(Date.now() + clockOffsetMs).toISOString());
  }
  return sample;
};
