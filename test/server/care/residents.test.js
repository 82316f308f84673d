import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createCareFacility } from '../../support/care.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { admin, nurse, addResident, addPlan, addAppointment } = await createCareFacility(server);

const updateResident = ({ id, version }, fields) =>
  nurse.patch(`/residents/${id}`, { version, ...fields });
const dischargeResident = resident => updateResident(resident, { status: 'discharged' });

test('an empty allergy list is not "none known"', async () => {
  assert.equal((await addResident({ allergies: [] })).noKnownAllergies, false);
});

test('adding an allergy clears "none known"', async () => {
  const resident = await addResident({ allergies: [], noKnownAllergies: true });
  assert.equal((await updateResident(resident, { allergies: ['Latex'] })).noKnownAllergies, false);
});

test('"none known" is refused while an allergy is recorded', async () => {
  await assert.rejects(updateResident(await addResident(), { noKnownAllergies: true }), {
    status: 422,
    code: 'allergies_contradictory',
  });
});

test('a future birth date is refused', async () => {
  await assert.rejects(addResident({ dob: '2038-03-01' }), { status: 422, code: 'dob_in_future' });
});

test('a change of allergies is audited with its author and both values', async () => {
  const { id } = await updateResident(await addResident(), { allergies: ['Latex'] });
  const [event] = (await admin.get(`/audit-events?recordId=${id}`)).items;
  assert.deepEqual(
    [event.userId, event.before.allergies, event.after.allergies],
    [nurse.id, ['Penicillin'], ['Latex']]
  );
});

test('of two concurrent edits from one version, one gets stale_version', async () => {
  const resident = await addResident();
  const results = await Promise.allSettled(
    ['14', '15'].map(room => updateResident(resident, { room }))
  );
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    ['stale_version']
  );
});

test('a repeated create stores the values corrected since the first attempt', async () => {
  const id = randomUUID();
  await addResident({ id });
  await addResident({ id, allergies: ['Penicillin', 'Codeine'] });
  assert.deepEqual((await nurse.get(`/residents/${id}`)).allergies, ['Penicillin', 'Codeine']);
});

test("a repeated create does not overwrite a colleague's edit", async () => {
  const resident = await addResident({ id: randomUUID() });
  await updateResident(resident, { allergies: ['Codeine'] });
  await assert.rejects(addResident({ id: resident.id }), { status: 409, code: 'stale_version' });
});

test('every away period is kept, with the actual time of return', async () => {
  const { id } = await addResident();
  server.clock.set('2027-10-04T09:00:00Z');
  await nurse.post(`/residents/${id}/away`, { until: '2027-10-04T17:00:00Z' });
  server.clock.set('2027-10-04T11:00:00Z');
  await nurse.post(`/residents/${id}/return`);
  server.clock.set('2027-10-04T12:00:00Z');
  const { awayPeriods } = await nurse.post(`/residents/${id}/away`, {
    until: '2027-10-04T20:00:00Z',
  });
  assert.deepEqual(
    awayPeriods.map(({ from, until }) => `${from.slice(11, 16)}-${until.slice(11, 16)}`),
    ['09:00-11:00', '12:00-20:00']
  );
});

test('a later edit keeps the instant of discharge', async () => {
  server.clock.set('2027-10-04T13:00:00Z');
  const resident = await dischargeResident(await addResident());
  server.clock.set('2027-10-04T14:00:00Z');
  const { dischargedAt } = await updateResident(resident, { status: 'discharged', room: '3' });
  assert.match(dischargedAt, /^2027-10-04T13:00/);
});

test("discharge closes that resident's plans only", async () => {
  const resident = await addResident();
  const plan = await addPlan(resident);
  const otherPlan = await addPlan(await addResident());
  await dischargeResident(resident);
  assert.equal((await nurse.get(`/care-plans/${plan.id}`)).status, 'closed');
  assert.equal((await nurse.get(`/care-plans/${otherPlan.id}`)).status, 'active');
});

test('discharge cancels future appointments only', async () => {
  const resident = await addResident();
  await addAppointment(resident, { start: '2027-10-01T09:00:00Z' });
  await addAppointment(resident, { start: '2027-10-08T09:00:00Z' });
  await dischargeResident(resident);
  const { items } = await nurse.get(`/appointments?residentId=${resident.id}`);
  assert.deepEqual(
    items.map(({ status }) => status),
    ['scheduled', 'cancelled']
  );
});

test('a discharged resident takes no new plan, appointment or away period', async () => {
  const resident = await dischargeResident(await addResident());
  const expected = { status: 409, code: 'resident_discharged' };
  await assert.rejects(addPlan(resident), expected);
  await assert.rejects(addAppointment(resident), expected);
  await assert.rejects(
    nurse.post(`/residents/${resident.id}/away`, { until: '2027-10-09T09:00:00Z' }),
    expected
  );
});

test('a plan created during a discharge does not stay active', async () => {
  const resident = await addResident();
  await Promise.allSettled([addPlan(resident), dischargeResident(resident), addPlan(resident)]);
  const { items } = await nurse.get(`/care-plans?residentId=${resident.id}&status=active`);
  assert.deepEqual(items, []);
});

test('readmission returns a resident to the active list', async () => {
  const resident = await dischargeResident(await addResident());
  await updateResident(resident, { status: 'active' });
  const { items } = await nurse.get(`/residents?status=active&ids=${resident.id}`);
  assert.deepEqual(
    items.map(({ dischargedAt }) => dischargedAt),
    [null]
  );
});
