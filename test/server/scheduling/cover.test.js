import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { listOnShiftUserIds } from '../../../server/scheduling/index.js';
import { startTestServer } from '../../support/server.js';
import { createRota, listNotices, NOW, postRequest, runAction } from './support.js';

const server = await startTestServer();
after(server.close);

const reportSick = (client, shift) => postRequest(client, 'drop', shift, { sick: true });

test('an approved drop opens the shift', async () => {
  const { manager, ana, addShift, getShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  await runAction(manager, 'approve', await postRequest(ana, 'drop', shift));
  assert.equal((await getShift(shift)).status, 'open');
});

const addDroppedShift = async ({ manager, ana, addShift, getShift }) => {
  const shift = await addShift(ana, '2027-10-04');
  await runAction(manager, 'approve', await postRequest(ana, 'drop', shift));
  return getShift(shift);
};

test('a dropped shift is not offered to the person who dropped it', async () => {
  const rota = await createRota(server);
  const { id, version } = await addDroppedShift(rota);
  await rota.manager.post(`/shifts/${id}/offer`, { version });
  const hasOffer = async client => (await listNotices(client)).some(({ kind }) => kind === 'offer');
  assert.deepEqual([await hasOffer(rota.ana), await hasOffer(rota.ben)], [false, true]);
});

test('the person who dropped a shift can pick it up again', async () => {
  const rota = await createRota(server);
  const shift = await addDroppedShift(rota);
  await runAction(rota.manager, 'approve', await postRequest(rota.ana, 'pickup', shift));
  assert.equal((await rota.getShift(shift)).assigneeId, rota.ana.id);
});

test('of two pickups approved at once, one succeeds and the other is closed', async () => {
  const { manager, ana, ben, addShift, getShift, getRequest } = await createRota(server);
  const shift = await addShift(null, '2027-10-04');
  const pickups = await Promise.all([ana, ben].map(client => postRequest(client, 'pickup', shift)));
  const responses = await Promise.all(
    pickups.map(({ id }) => manager.request('POST', `/shift-requests/${id}/approve`))
  );
  const statuses = responses.map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [200, 409]);
  assert.equal((await getShift(shift)).assigneeId, pickups[statuses.indexOf(200)].requesterId);
  assert.equal((await getRequest(pickups[statuses.indexOf(409)])).closedReason, 'shift_taken');
});

test('a shift in progress takes a pickup or sickness, but no drop', async () => {
  const { ana, ben, addShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-01');
  await assert.rejects(postRequest(ana, 'drop', shift), { status: 422, code: 'shift_past' });
  assert.equal((await reportSick(ana, shift)).status, 'pending');
  const pickup = await postRequest(ben, 'pickup', await addShift(null, '2027-10-01'));
  assert.equal(pickup.status, 'pending');
});

test('a sickness report mails the managers without naming the person', async () => {
  const { manager, ana, addShift, waitForMail } = await createRota(server);
  await reportSick(ana, await addShift(ana, '2027-10-02'));
  const { text } = await waitForMail(manager, 'A shift needs cover');
  assert.match(text, /Sat 2 Oct, 07:00 – 15:00, Maple wing/);
  assert.doesNotMatch(text, /Ana/);
});

test('a sickness report replaces a pending swap', async () => {
  const { ana, ben, addShift, getRequest } = await createRota(server);
  const shift = await addShift(ana, '2027-10-02');
  const swap = await postRequest(ana, 'swap', shift, { targetUserId: ben.id });
  await reportSick(ana, shift);
  assert.equal((await getRequest(swap)).closedReason, 'shift_changed');
});

test('covering a shift approves the sickness that a manager recorded', async () => {
  const { manager, ana, ben, addShift, editShift, getRequest } = await createRota(server);
  const shift = await addShift(ana, '2027-10-02');
  const report = await reportSick(manager, shift);
  await editShift(shift, { assigneeId: ben.id });
  const { requesterId, status, decidedBy } = await getRequest(report);
  assert.deepEqual([requesterId, status, decidedBy], [ana.id, 'approved', manager.id]);
});

test('an offer reaches free staff of any department, and nobody sick or working', async () => {
  const { manager, ana, ben, addUser, addShift, waitForMail } = await createRota(server);
  const outsider = await addUser('care_staff', { departmentIds: [] });
  const shift = await addShift(ana, '2027-10-02');
  await addShift(ben, '2027-10-02');
  const { related } = await runAction(manager, 'approve', await reportSick(ana, shift));
  const offered = await manager.post(`/shifts/${shift.id}/offer`, related.shifts[0]);

  assert.equal(offered.recipientCount, 1);
  assert.equal((await listNotices(outsider))[0].kind, 'offer');
  await waitForMail(outsider, 'Can you cover a shift?');
  assert.equal((await postRequest(outsider, 'pickup', shift)).status, 'pending');
});

test('a second offer of a shift is not shown to the person who took it and fell sick', async () => {
  const { manager, ben, addShift, editShift } = await createRota(server);
  const offerShift = ({ id, version }) => manager.post(`/shifts/${id}/offer`, { version });
  const offered = await offerShift(await addShift(null, '2027-10-02'));
  const taken = await editShift(offered, { assigneeId: ben.id });
  await reportSick(ben, taken);
  await offerShift(taken);
  assert.deepEqual(
    (await listNotices(ben)).filter(({ kind }) => kind === 'offer'),
    []
  );
});

test('someone reported sick is not on shift', async () => {
  const { facility, ana, ben, addShift } = await createRota(server);
  await reportSick(ana, await addShift(ana, '2027-10-01'));
  await addShift(ben, '2027-10-01');
  assert.deepEqual(await listOnShiftUserIds({ db: server.db, facility, now: NOW }), [ben.id]);
});

test('deactivation opens future shifts and keeps past ones', async () => {
  const { admin, ana, addShift, listShifts } = await createRota(server);
  await addShift(ana, '2027-09-30');
  await addShift(ana, '2027-10-04');
  await admin.patch(`/users/${ana.id}`, { active: false });
  assert.deepEqual(
    (await listShifts('2027-09-30', '2027-10-04')).map(shift => shift.assigneeId),
    [ana.id, null]
  );
});

test('deactivation closes the swaps that the person was asked to take', async () => {
  const { admin, ana, ben, addShift, getRequest } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  const swap = await postRequest(ana, 'swap', shift, { targetUserId: ben.id });
  await admin.patch(`/users/${ben.id}`, { active: false });
  assert.equal((await getRequest(swap)).closedReason, 'deactivated');
});

test('a deactivated person cannot be assigned', async () => {
  const { admin, ana, addShift } = await createRota(server);
  await admin.patch(`/users/${ana.id}`, { active: false });
  await assert.rejects(addShift(ana, '2027-10-04'), { code: 'assignee_inactive' });
});
