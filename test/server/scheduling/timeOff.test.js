import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { createRota, postRequest, postTimeOff, runAction } from './support.js';

const server = await startTestServer();
after(server.close);

test('approved time off opens the shifts that it touches', async () => {
  const { manager, ana, addShift, listShifts } = await createRota(server);
  await addShift(ana, '2027-10-10', '23:00-07:00');
  await addShift(ana, '2027-10-15', undefined, { draft: true });
  await addShift(ana, '2027-10-16', '00:00-08:00');
  await runAction(manager, 'approve', await postTimeOff(ana, '2027-10-11', '2027-10-15'));
  assert.deepEqual(
    (await listShifts('2027-10-10', '2027-10-16')).map(shift => shift.status),
    ['open', 'open', 'assigned']
  );
});

test('approved time off blocks a new shift', async () => {
  const { manager, ana, addShift } = await createRota(server);
  await runAction(manager, 'approve', await postTimeOff(ana, '2027-10-11'));
  await assert.rejects(addShift(ana, '2027-10-11'), { status: 409, code: 'assignee_time_off' });
});

test('time off within earlier time off is refused', async () => {
  const { ana } = await createRota(server);
  await postTimeOff(ana, '2027-10-11', '2027-10-15');
  await assert.rejects(postTimeOff(ana, '2027-10-12', '2027-10-14'), { code: 'time_off_overlap' });
});

test("time off asked from a shift is for that shift's date", async () => {
  const { ana, addShift } = await createRota(server);
  const { from, to } = await postRequest(ana, 'time_off', await addShift(ana, '2027-10-04'));
  assert.deepEqual([from, to], ['2027-10-04', '2027-10-04']);
});

test('the review of time off shows its effect on cover', async () => {
  const { manager, ana, addShift, setMinimum } = await createRota(server);
  await setMinimum('Early', 1);
  await addShift(ana, '2027-10-12');
  const { id } = await postTimeOff(ana, '2027-10-11', '2027-10-15');
  const { coverEffects } = await manager.get(`/shift-requests/${id}/review`);
  assert.deepEqual(
    coverEffects.map(({ date, missingBefore, missingAfter }) => [
      date,
      missingBefore,
      missingAfter,
    ]),
    [['2027-10-12', 0, 1]]
  );
});

test('a manager approves their own request only when no other manager is active', async () => {
  const { admin, manager } = await createRota(server);
  const request = await postTimeOff(admin, '2027-10-11');
  await assert.rejects(runAction(admin, 'approve', request), { status: 403, code: 'own_request' });
  await admin.patch(`/users/${manager.id}`, { active: false });
  assert.equal((await runAction(admin, 'approve', request)).status, 'approved');
});

test('cancelled time off no longer blocks a shift', async () => {
  const { manager, ana, addShift } = await createRota(server);
  const request = await runAction(manager, 'approve', await postTimeOff(ana, '2027-10-11'));
  await runAction(ana, 'cancel', request);
  assert.equal((await addShift(ana, '2027-10-11')).status, 'assigned');
});

test('cancelling time off in progress keeps the days already taken', async () => {
  const { manager, ana } = await createRota(server);
  const request = await postTimeOff(ana, '2027-10-04', '2027-10-08');
  await runAction(manager, 'approve', request);
  server.clock.set('2027-10-06T09:00:00Z');
  const { status, to } = await runAction(manager, 'cancel', request);
  assert.deepEqual([status, to], ['approved', '2027-10-05']);
});

test("a colleague cannot cancel someone's time off", async () => {
  const { manager, ana, ben } = await createRota(server);
  const request = await runAction(manager, 'approve', await postTimeOff(ana, '2027-10-11'));
  await assert.rejects(runAction(ben, 'cancel', request), { status: 404 });
});

test('staff are not told that time off left a copied shift open', async () => {
  const { manager, ana, ben, addShift, editShift } = await createRota(server);
  await runAction(manager, 'approve', await postTimeOff(ana, '2027-10-11'));
  const { id } = await addShift(ana, '2027-10-04');
  const { shifts } = await manager.post(`/shifts/${id}/repeat`, { weekdays: [1], weekCount: 2 });
  const published = await editShift(shifts[0], { draft: false });
  assert.equal(published.openReason, 'time_off');
  assert.equal((await ben.get(`/shifts/${published.id}`)).openReason, undefined);
});
