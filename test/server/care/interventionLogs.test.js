import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createCareFacility } from '../../support/care.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { nurse, addUser, addResident, addPlan } = await createCareFacility(server);
const carer = await addUser('care_staff');
const resident = await addResident();

const addLog = ({ interventions: [intervention] }, fields) =>
  carer.post('/intervention-logs', {
    id: randomUUID(),
    interventionId: intervention.id,
    interventionText: intervention.text,
    at: server.clock.now(),
    outcome: 'done',
    ...fields,
  });

const listLogs = async (plan, filters = '') =>
  (await nurse.get(`/intervention-logs?carePlanId=${plan.id}&${filters}`)).items;

test('concurrent resends store one log', async () => {
  const plan = await addPlan(resident);
  const fields = { id: randomUUID(), at: server.clock.now() };
  const [first, second] = await Promise.all([addLog(plan, fields), addLog(plan, fields)]);
  assert.deepEqual(second, first);
  assert.deepEqual(await listLogs(plan), [first]);
});

test('whitespace is not a note', async () => {
  await assert.rejects(addLog(await addPlan(resident), { outcome: 'done_note', note: ' \n' }), {
    status: 422,
    code: 'intervention_note_required',
  });
});

for (const [description, getChange] of Object.entries({
  'its plan closed': () => ({ status: 'closed' }),
  'its intervention was removed': () => ({ interventions: [] }),
  'its intervention was reworded': item => ({ interventions: [{ ...item, text: 'Weigh' }] }),
})) {
  test(`a log that arrives after ${description} is kept and flagged`, async () => {
    const plan = await addPlan(resident);
    await nurse.patch(`/care-plans/${plan.id}`, {
      version: plan.version,
      ...getChange(plan.interventions[0]),
    });
    await addLog(plan);
    const [{ interventionText, flags }] = await listLogs(plan);
    assert.deepEqual([interventionText, flags], ['Check the walking frame', ['plan_changed']]);
  });
}

for (const at of ['2028-01-01T00:00:00.000Z', '2020-01-01T00:00:00.000Z']) {
  test(`the impossible time ${at} is kept and flagged`, async () => {
    const log = await addLog(await addPlan(resident), { at });
    assert.deepEqual([log.at, log.flags], [at, ['implausible_time']]);
  });
}

test('the latest log is chosen by stated time, not by arrival', async () => {
  const plan = await addPlan(resident);
  const latestLog = await addLog(plan);
  await addLog(plan, { at: '2027-10-04T07:58:00Z' });
  assert.deepEqual(await listLogs(plan, 'latest=true'), [latestLog]);
});

test('a log with a future time does not hide a later one', async () => {
  const plan = await addPlan(resident);
  await addLog(plan, { at: '2028-01-01T00:00:00Z' });
  server.clock.advanceMinutes(1);
  const latestLog = await addLog(plan, { outcome: 'not_done' });
  assert.deepEqual(await listLogs(plan, 'latest=true'), [latestLog]);
});

test('the database refuses to change a log', async () => {
  const { id } = await addLog(await addPlan(resident));
  await assert.rejects(
    server.db('interventionLogs').where({ id }).update({ note: 'x' }),
    /append-only/
  );
});
