import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';
import { createRota, postRequest, postTimeOff, runAction } from './support.js';

const server = await startTestServer();
after(server.close);

test("staff see their departments' published shifts and their own, and no others", async () => {
  const { admin, ana, ben, addShift, listShifts } = await createRota(server);
  const { id: departmentId } = await admin.post('/departments', { name: 'Cedar wing' });
  const expected = [
    await addShift(ben, '2027-10-04'),
    await addShift(ana, '2027-10-05', undefined, { departmentId }),
  ];
  await addShift(ben, '2027-10-06', undefined, { departmentId });
  await addShift(ana, '2027-10-07', undefined, { draft: true });
  assert.deepEqual(
    (await listShifts('2027-10-04', '2027-10-10', ana)).map(({ id }) => id),
    expected.map(({ id }) => id)
  );
});

test('staff get no live change for a draft', async context => {
  const { ana, addShift } = await createRota(server);
  const socket = await openTestSocket(ana);
  context.after(socket.close);
  await addShift(ana, '2027-10-04', undefined, { draft: true });
  const published = await addShift(ana, '2027-10-05');
  assert.deepEqual((await socket.waitForFrame({ resource: 'shifts' })).ids, [published.id]);
});

test('staff cannot edit a shift', async () => {
  const { ana, addShift } = await createRota(server);
  const { id, version } = await addShift(ana, '2027-10-04');
  await assert.rejects(ana.patch(`/shifts/${id}`, { version, status: 'open' }), { status: 403 });
});

test("a colleague's time off shows its dates once approved, and never its note", async () => {
  const { manager, ana, ben } = await createRota(server);
  const fields = { from: '2027-10-11', to: '2027-10-15', note: 'Hospital' };
  const request = await postRequest(ana, 'time_off', null, fields);
  await postTimeOff(ana, '2027-10-20');
  await runAction(manager, 'approve', request);

  const { items } = await ben.get('/time-off');
  assert.deepEqual(
    items.map(({ userId, from }) => [userId, from]),
    [[ana.id, '2027-10-11']]
  );
  assert.doesNotMatch(JSON.stringify(items), /Hospital/);
});

test("a colleague's sickness report is hidden", async () => {
  const { ana, ben, addShift } = await createRota(server);
  const report = await postRequest(ana, 'drop', await addShift(ana, '2027-10-04'), { sick: true });
  await assert.rejects(ben.get(`/shift-requests/${report.id}`), { status: 404 });
  assert.deepEqual((await ben.get('/shift-requests')).items, []);
});

test("another facility's ids get 404", async () => {
  const { manager, ana, addShift } = await createRota(server);
  const other = await createRota(server);
  const ownShift = await addShift(ana, '2027-10-04');
  const otherShift = await other.addShift(other.ana, '2027-10-04');
  const otherRequest = await postRequest(other.ana, 'drop', otherShift);
  const departmentId = other.department.id;
  const calls = [
    () => addShift(other.ana, '2027-10-04'),
    () => addShift(null, '2027-10-04', undefined, { departmentId }),
    () => manager.patch(`/shifts/${otherShift.id}`, { version: 1, role: 'nurse' }),
    () => manager.get(`/shifts/${otherShift.id}/history`),
    () => manager.post('/shifts/publish', { from: '2027-10-04', to: '2027-10-04', departmentId }),
    () => runAction(manager, 'approve', otherRequest),
    () => postRequest(ana, 'swap', ownShift, { targetUserId: other.ben.id }),
  ];
  for (const call of calls) await assert.rejects(call, { status: 404 });
});

test("a trade for a sick colleague's shift does not disclose their report", async () => {
  const { ana, ben, addShift } = await createRota(server);
  const [anaShift, benShift] = [
    await addShift(ana, '2027-10-04'),
    await addShift(ben, '2027-10-05'),
  ];
  await postRequest(ben, 'drop', benShift, { sick: true });
  await assert.rejects(
    postRequest(ana, 'swap', anaShift, { targetUserId: ben.id, targetShiftId: benShift.id }),
    { code: 'shift_unavailable', message: 'targetShiftId is not available for a trade' }
  );
});
