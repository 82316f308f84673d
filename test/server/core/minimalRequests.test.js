// Other clients rely on these requests, which have no optional field, and on these responses.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import map from 'lodash/map.js';
import pick from 'lodash/pick.js';

import { createCareFacility, RESIDENT_FIELDS } from '../../support/care.js';
import { SAMPLE_PASSWORD, startTestServer } from '../../support/server.js';
import { openGroup, readFixture, uploadFile } from '../chat/support.js';

const TODAY = '2027-10-04';

const server = await startTestServer();
after(server.close);
const { admin, nurse, department, addUser } = await createCareFacility(server);
const colleague = await addUser('nurse');

const assertFields = (record, expected) =>
  assert.deepEqual(pick(record, Object.keys(expected)), expected);

/** Posts an action with no body, checks for status 200, and resolves to the record's status. */
const postAction = async (client, path) => {
  const { status, body } = await client.request('POST', path);
  assert.equal(status, 200, body.message);
  return body.status;
};

const addShift = (day, fields) => {
  const times = { start: `2027-10-${day}T07:00:00+01:00`, end: `2027-10-${day}T15:00:00+01:00` };
  return admin.post('/shifts', { departmentId: department.id, role: 'nurse', ...times, ...fields });
};

test('a session is opened, refreshed and closed', async () => {
  const { post } = server.anonymous;
  const session = await post('/auth/login', { email: nurse.email, password: SAMPLE_PASSWORD });
  assert.deepEqual(Object.keys(session), ['accessToken', 'refreshToken', 'user']);
  const { refreshToken } = await post('/auth/refresh', pick(session, 'refreshToken'));
  assert.deepEqual(await post('/auth/logout', { refreshToken }), {});
});

test('a PATCH with no fields returns the record', async () => {
  const [room] = (await nurse.get('/chat-rooms')).items;
  for (const path of ['/facility', `/users/${nurse.id}`, `/chat-rooms/${room.id}`]) {
    assertFields(await admin.patch(path, {}), pick(await nurse.get(path), 'id', 'name'));
  }
});

test('a new shift is published, open and listed in UTC', async () => {
  await addShift('05');
  const { items } = await nurse.get('/shifts?from=2027-10-05&to=2027-10-05');
  assertFields(items[0], { status: 'open', assigneeId: null, start: '2027-10-05T06:00:00.000Z' });
});

test('a shift is cancelled with its status and version', async () => {
  const { id, version } = await addShift('06');
  assertFields(await admin.patch(`/shifts/${id}`, { status: 'cancelled', version }), {
    status: 'cancelled',
  });
});

for (const [day, action, client, expectedStatus] of [
  [11, 'approve', admin, 'approved'],
  [12, 'deny', admin, 'denied'],
  [13, 'withdraw', nurse, 'withdrawn'],
  [14, 'accept', colleague, 'pending'],
  [15, 'decline', colleague, 'denied'],
]) {
  test(`${action} leaves a swap ${expectedStatus}`, async () => {
    const { id: shiftId } = await addShift(day, { assigneeId: nurse.id });
    const swap = await nurse.post('/shift-requests', {
      type: 'swap',
      shiftId,
      targetUserId: colleague.id,
    });
    assert.equal(await postAction(client, `/shift-requests/${swap.id}/${action}`), expectedStatus);
  });
}

test('two punches make an entry with no flags', async () => {
  for (const [kind, time] of [
    ['in', '07:58'],
    ['out', '08:00'],
  ]) {
    await nurse.post(`/time-entries/clock-${kind}`, {
      id: randomUUID(),
      at: `${TODAY}T${time}:00Z`,
      inGeofence: null,
    });
  }
  const { items } = await nurse.get(`/time-entries?from=${TODAY}&to=${TODAY}`);
  assertFields(items[0], { clockOut: `${TODAY}T08:00:00.000Z`, source: 'device', flags: [] });
});

for (const [action, expectedStatus] of [
  ['approve', 'approved'],
  ['return', 'returned'],
]) {
  test(`a timesheet is submitted and ${expectedStatus}`, async () => {
    const carer = await addUser('care_staff');
    const [{ id }] = (await carer.get(`/timesheets?date=${TODAY}`)).items;
    assert.equal(await postAction(carer, `/timesheets/${id}/submit`), 'submitted');
    assert.equal(await postAction(admin, `/timesheets/${id}/${action}`), expectedStatus);
  });
}

const addOrder = async fields => {
  const { id: residentId } = await nurse.post('/residents', RESIDENT_FIELDS);
  const terms = {
    dose: '500 mg',
    route: 'oral',
    times: ['20:00', '09:30'],
    startDate: '2027-10-01',
  };
  return nurse.post('/med-orders', {
    residentId,
    drug: 'Paracetamol',
    prn: false,
    ...terms,
    ...fields,
  });
};

const giveDose = (order, fields) =>
  nurse.post('/mar-entries', {
    id: randomUUID(),
    medOrderId: order.id,
    result: 'given',
    recordedAt: server.clock.now(),
    ...fields,
  });

test("a day's MAR has one item a dose, in time order", async () => {
  const order = await addOrder();
  await giveDose(order, { date: TODAY, time: '09:30' });
  const { items } = await nurse.get(`/mar-entries?residentId=${order.residentId}&date=${TODAY}`);
  assert.deepEqual(map(items, 'result'), ['given', 'due']);
});

test('a PRN dose has no date or time', async () => {
  assertFields(await giveDose(await addOrder({ prn: true, times: [] })), { result: 'given' });
});

test('an unconfirmed allergy match gets 409', () =>
  assert.rejects(addOrder({ drug: 'Amoxicillin' }), { status: 409, code: 'allergy_warning' }));

test('a receipt raises the stock of a new item', async () => {
  const item = await admin.post('/supply-items', { name: 'Gloves', unit: 'box', reorderLevel: 5 });
  assertFields(item, { onHand: 0, low: true });
  await nurse.post('/supply-txns', {
    id: randomUUID(),
    itemId: item.id,
    delta: 9,
    reason: 'receive',
    at: server.clock.now(),
  });
  assertFields(await nurse.get(`/supply-items/${item.id}`), { onHand: 9, low: false });
});

test('an adjustment needs no counted quantity', async () => {
  const item = await admin.post('/supply-items', { name: 'Aprons', unit: 'box', reorderLevel: 5 });
  const txn = {
    id: randomUUID(),
    itemId: item.id,
    delta: 3,
    reason: 'adjust',
    at: server.clock.now(),
  };
  assertFields(await admin.post('/supply-txns', txn), txn);
});

test('a voice note is delivered, counted as unread and read', async () => {
  const [room, sender, reader] = await openGroup(admin, [nurse, colleague]);
  const { url, mime } = await uploadFile(nurse, await readFixture('voice-30s-mp42.m4a'), {
    kind: 'voice',
  });
  const { id } = await sender.sendMessage({ kind: 'voice', mediaUrl: url });
  assertFields((await reader.waitForMessages(1))[0], { id, seq: 1, mediaMime: mime });
  assertFields((await colleague.get(`/chat-rooms?ids=${room.id}`)).items[0], { unread: 1 });
  reader.send({ type: 'read', roomId: room.id });
  assertFields((await reader.waitForFrame({ room: { readSeq: 1 } })).room, { unread: 0 });
});
