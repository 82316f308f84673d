import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { openGroup } from './support.js';

const server = await startTestServer();
after(server.close);
server.clock.set('2027-10-04T08:00:00Z');
const { admin, department, addUser } = await server.createFacility();
const nurse = await addUser('nurse');

const SHIFT_FIELDS = {
  departmentId: department.id,
  role: 'nurse',
  start: '2027-10-05T06:00:00.000Z',
  end: '2027-10-05T14:00:00.000Z',
};

const createShift = (fields = {}) => admin.post('/shifts', { ...SHIFT_FIELDS, ...fields });

test('a card carries the open shift that a member can ask for', async () => {
  const [, sender, receiver] = await openGroup(admin, [admin, nurse]);
  await sender.sendMessage({ shiftId: (await createShift()).id });
  const [{ shiftId, shift }] = await receiver.waitForMessages(1);
  assert.deepEqual(shift, SHIFT_FIELDS);
  const request = await nurse.post('/shift-requests', { type: 'pickup', shiftId });
  assert.equal(request.status, 'pending');
});

test('a nurse cannot post a card', async () => {
  const [, sender] = await openGroup(admin, [nurse]);
  await assert.rejects(sender.sendMessage({ shiftId: (await createShift()).id }), { status: 403 });
});

for (const [label, fields] of Object.entries({
  draft: { draft: true },
  filled: { assigneeId: nurse.id },
  finished: { start: '2027-10-03T06:00:00Z', end: '2027-10-03T14:00:00Z' },
})) {
  test(`a ${label} shift cannot be posted`, async () => {
    const [, sender] = await openGroup(admin, [admin]);
    const { id } = await createShift(fields);
    await assert.rejects(sender.sendMessage({ shiftId: id }), { code: 'shift_not_open' });
  });
}

test("another facility's shift cannot be posted", async () => {
  const { admin: otherAdmin } = await server.createFacility();
  const [, sender] = await openGroup(otherAdmin, [otherAdmin]);
  await assert.rejects(sender.sendMessage({ shiftId: (await createShift()).id }), { status: 404 });
});

test('a resent card gets its first ack after the shift has been cancelled', async () => {
  const [, sender] = await openGroup(admin, [admin]);
  const { id, version } = await createShift();
  const ack = await sender.sendMessage({ clientId: 'card', shiftId: id });
  await admin.patch(`/shifts/${id}`, { status: 'cancelled', version });
  assert.deepEqual(await sender.sendMessage({ clientId: 'card', shiftId: id }), ack);
});
