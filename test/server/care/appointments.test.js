import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createCareFacility } from '../../support/care.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { nurse, addResident, addAppointment } = await createCareFacility(server);
const resident = await addResident();

const updateAppointment = ({ id }, fields) => nurse.patch(`/appointments/${id}`, fields);
const addFollowUp = ({ id }, start = '2027-10-19T09:30:00Z') =>
  addAppointment(resident, { followUpOf: id, start });
const listFollowUps = async ({ id }) =>
  (await nurse.get('/appointments')).items.filter(({ followUpOf }) => followUpOf === id);

test('a follow-up date keeps the wall time across a clock change', async () => {
  const [followUp] = await listFollowUps(
    await addAppointment(resident, { followUpDate: '2027-11-02' })
  );
  assert.equal(followUp.start, '2027-11-02T10:30:00.000Z');
});

test('a create sent twice stores one appointment and one follow-up', async () => {
  const { id } = await addResident();
  const fields = { id: randomUUID(), followUpDate: '2027-11-02' };
  await Promise.all([addAppointment({ id }, fields), addAppointment({ id }, fields)]);
  const { items } = await nurse.get(`/appointments?residentId=${id}`);
  assert.deepEqual(
    items.map(({ followUpOf }) => followUpOf),
    [null, fields.id]
  );
});

test('a repeated create for a different resident is refused', async () => {
  const { id } = await addAppointment(resident, { id: randomUUID() });
  await assert.rejects(addAppointment(await addResident(), { id }), { status: 409 });
});

test('a follow-up sent twice without an id is stored once', async () => {
  const appointment = await addAppointment(resident);
  await Promise.all([addFollowUp(appointment), addFollowUp(appointment)]);
  assert.equal((await listFollowUps(appointment)).length, 1);
});

test('a second, different follow-up is refused', async () => {
  const appointment = await addAppointment(resident, { followUpDate: '2027-11-02' });
  await assert.rejects(addFollowUp(appointment), { status: 409, code: 'follow_up_exists' });
});

test('a cancelled follow-up can be replaced', async () => {
  const appointment = await addAppointment(resident);
  await updateAppointment(await addFollowUp(appointment), { status: 'cancelled' });
  await updateAppointment(appointment, { followUpDate: '2027-11-02' });
  assert.deepEqual(
    (await listFollowUps(appointment)).map(({ status }) => status),
    ['cancelled', 'scheduled']
  );
});

test('a follow-up date that is not later stores neither appointment', async () => {
  const id = randomUUID();
  await assert.rejects(addAppointment(resident, { id, followUpDate: '2027-10-05' }), {
    status: 422,
    code: 'follow_up_too_early',
  });
  await assert.rejects(nurse.get(`/appointments/${id}`), { status: 404 });
});

test('an appointment cannot move past its follow-up', async () => {
  const appointment = await addAppointment(resident, { followUpDate: '2027-11-02' });
  await assert.rejects(updateAppointment(appointment, { start: '2027-11-03T09:00:00Z' }), {
    code: 'follow_up_too_early',
  });
});

test("a follow-up cannot link to another resident's appointment", async () => {
  await assert.rejects(addFollowUp(await addAppointment(await addResident())), { status: 404 });
});

test('an edit from a stale version is refused', async () => {
  const appointment = await addAppointment(resident);
  await updateAppointment(appointment, { status: 'done' });
  await assert.rejects(
    updateAppointment(appointment, { version: appointment.version, status: 'cancelled' }),
    {
      code: 'stale_version',
    }
  );
});

test("from and to are dates in the facility's zone", async () => {
  const included = await addAppointment(resident, { start: '2027-06-30T23:00:00Z' });
  await addAppointment(resident, { start: '2027-07-01T23:00:00Z' });
  const { items } = await nurse.get('/appointments?from=2027-07-01&to=2027-07-01');
  assert.deepEqual(items, [included]);
});

test('a range that ends before it starts is refused', async () => {
  await assert.rejects(nurse.get('/appointments?from=2027-07-02&to=2027-07-01'), { status: 422 });
});
