import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createCareFacility } from '../../support/care.js';
import { startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const server = await startTestServer();
after(server.close);
const { nurse, addResident, addPlan } = await createCareFacility(server);
const resident = await addResident();

const DRINK = { text: 'Offer a drink', frequency: 'shift' };

const updatePlan = ({ id, version }, fields) =>
  nurse.patch(`/care-plans/${id}`, { version, ...fields });
const listTexts = async ({ id }) =>
  (await nurse.get(`/care-plans/${id}`)).interventions.map(({ text }) => text);

test('an edit stores interventions in the order given', async () => {
  const plan = await addPlan(resident);
  await updatePlan(plan, { interventions: [DRINK, ...plan.interventions] });
  assert.deepEqual(await listTexts(plan), ['Offer a drink', 'Check the walking frame']);
});

test('an edit removes the interventions that it omits', async () => {
  const plan = await addPlan(resident);
  await updatePlan(plan, { interventions: [DRINK] });
  assert.deepEqual(await listTexts(plan), ['Offer a drink']);
});

test('an edit without the interventions field keeps them', async () => {
  const plan = await addPlan(resident);
  await updatePlan(plan, { reviewDate: '2027-12-01' });
  assert.deepEqual(await listTexts(plan), ['Check the walking frame']);
});

test('adding one intervention makes an earlier plan version stale', async () => {
  const plan = await addPlan(resident);
  await nurse.post('/interventions', { carePlanId: plan.id, ...DRINK });
  await assert.rejects(updatePlan(plan, { interventions: [] }), {
    status: 409,
    code: 'stale_version',
  });
  assert.deepEqual(await listTexts(plan), ['Check the walking frame', 'Offer a drink']);
});

test('an intervention is changed by its own id', async () => {
  const [intervention] = (await addPlan(resident)).interventions;
  const updated = await nurse.patch(`/interventions/${intervention.id}`, { frequency: 'weekly' });
  assert.deepEqual(updated, { ...intervention, frequency: 'weekly' });
});

test("a plan cannot take over another plan's intervention", async () => {
  const { interventions } = await addPlan(resident);
  await assert.rejects(updatePlan(await addPlan(resident), { interventions }), { status: 409 });
});

test('two interventions with one id are refused', async () => {
  const item = { id: randomUUID(), ...DRINK };
  await assert.rejects(addPlan(resident, { interventions: [item, item] }), { status: 422 });
});

test('concurrent creates with one id return the same plan', async () => {
  const fields = { id: randomUUID(), interventions: [{ id: randomUUID(), ...DRINK }] };
  const [first, second] = await Promise.all([addPlan(resident, fields), addPlan(resident, fields)]);
  assert.deepEqual(second, first);
});

test('a closed plan cannot be edited', async () => {
  const plan = await updatePlan(await addPlan(resident), { status: 'closed' });
  await assert.rejects(updatePlan(plan, { goals: [] }), { status: 409, code: 'care_plan_closed' });
});

test("a closed plan's interventions leave the active list", async () => {
  const plan = await addPlan(resident);
  const path = `/interventions?activeOnly=true&carePlanId=${plan.id}`;
  assert.equal((await nurse.get(path)).items.length, 1);
  await updatePlan(plan, { status: 'closed' });
  assert.equal((await nurse.get(path)).items.length, 0);
});

test("a discharged resident's plan cannot be reopened", async () => {
  const { id, version } = await addResident();
  const plan = await addPlan({ id });
  await nurse.patch(`/residents/${id}`, { version, status: 'discharged' });
  const closedPlan = await nurse.get(`/care-plans/${plan.id}`);
  await assert.rejects(updatePlan(closedPlan, { status: 'active' }), {
    code: 'resident_discharged',
  });
});

test('reopening a plan makes phones pull the latest logs again', async context => {
  const closed = await updatePlan(await addPlan(resident), { status: 'closed' });
  const socket = await openTestSocket(nurse);
  context.after(() => socket.close());
  await updatePlan(closed, { status: 'active' });
  const frame = await socket.waitForFrame({ resource: 'intervention-logs' });
  assert.deepEqual(frame, { type: 'records.changed', resource: 'intervention-logs' });
});
