import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { generateEmail, startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';
import { connectToRoom, createGroup, listHistory, openGroup } from './support.js';

const server = await startTestServer();
after(server.close);
const { facility, admin, addUser } = await server.createFacility();
const [nurse, carer] = await Promise.all([addUser('nurse'), addUser('care_staff')]);
const otherSite = await server.createFacility();

const listRooms = async client => (await client.get('/chat-rooms')).items;

const assertMembers = (room, users) =>
  assert.deepEqual(room.memberIds.toSorted(), map(users, 'id').sort());

const createStaffedDepartment = async name => {
  const department = await admin.post('/departments', { name });
  return { department, member: await addUser('nurse', { departmentIds: [department.id] }) };
};

test("a person's room changes with their department", async () => {
  const { member } = await createStaffedDepartment('Oak');
  assert.deepEqual(map(await listRooms(member), 'name'), ['Oak']);
  const elm = await admin.post('/departments', { name: 'Elm' });
  await admin.patch(`/users/${member.id}`, { departmentIds: [elm.id] });
  assert.deepEqual(map(await listRooms(member), 'name'), ['Elm']);
});

test('renaming a department renames its room', async () => {
  const { department, member } = await createStaffedDepartment('Ash');
  await admin.patch(`/departments/${department.id}`, { name: 'Rowan' });
  assert.deepEqual(map(await listRooms(member), 'name'), ['Rowan']);
});

test("a department room holds the department's staff and the named people", async () => {
  const { department, member } = await createStaffedDepartment('Birch');
  assertMembers(await createGroup(admin, [carer], { departmentId: department.id }), [
    member,
    carer,
  ]);
});

test("detaching a room from its department removes only the department's staff", async () => {
  const { department } = await createStaffedDepartment('Yew');
  const room = await createGroup(admin, [carer], { departmentId: department.id });
  assertMembers(await admin.patch(`/chat-rooms/${room.id}`, { departmentId: null }), [carer]);
});

test('a connected person is sent a room that they are added to', async () => {
  const socket = await openTestSocket(carer);
  const { id } = await createGroup(admin, [nurse]);
  await admin.patch(`/chat-rooms/${id}`, { memberIds: [nurse.id, carer.id] });
  const { room } = await socket.waitForFrame({ type: 'room.updated', room: { id } });
  assert.deepEqual(room, await carer.get(`/chat-rooms/${id}`));
});

test('a removed member gets room.removed and nothing after it', async () => {
  const [room, sender, removed] = await openGroup(admin, [nurse, carer]);
  const { id } = await removed.sendMessage({ body: 'Before', urgent: true });
  await admin.patch(`/chat-rooms/${room.id}`, { memberIds: [nurse.id] });
  await sender.sendMessage({ body: 'After' });
  await nurse.post(`/chat-messages/${id}/acknowledge`);
  await sender.markRead(2);

  removed.send({ type: 'ping' });
  await removed.waitForFrame({ type: 'pong' });
  assert.deepEqual(removed.frames.at(-2), { type: 'room.removed', roomId: room.id });
  assert.deepEqual(map(removed.listMessages(), 'body'), ['Before']);
});

test('neither a send nor a read brings a removed member back', async () => {
  const [room, , removed] = await openGroup(admin, [nurse, carer]);
  await admin.patch(`/chat-rooms/${room.id}`, { memberIds: [nurse.id] });
  removed.send({ type: 'read', roomId: room.id });
  await removed.waitForFrame({ type: 'error', status: 404 });
  await assert.rejects(removed.sendMessage({ body: 'Hello' }), { status: 404 });
  assert.ok(!map(await listRooms(carer), 'id').includes(room.id));
});

for (const [label, outsider] of [
  ['an administrator', admin],
  ['another facility', otherSite.admin],
]) {
  test(`${label} cannot read a room without being a member`, async () => {
    const [room, sender] = await openGroup(admin, [nurse]);
    const { id } = await sender.sendMessage({ body: 'Confidential' });
    for (const suffix of ['', '/messages', '/message-changes', '/files', '/read-positions']) {
      await assert.rejects(outsider.get(`/chat-rooms/${room.id}${suffix}`), { status: 404 });
    }
    await assert.rejects(outsider.get(`/chat-messages/${id}`), { status: 404 });
    assert.deepEqual(await outsider.get('/chat-messages?q=confidential'), { items: [] });
  });
}

test('managing a room reveals none of its messages', async () => {
  const [room, sender] = await openGroup(admin, [nurse]);
  await sender.sendMessage({ body: 'Confidential' });
  const renamed = await admin.patch(`/chat-rooms/${room.id}`, { name: 'Nurses' });
  assert.deepEqual(await admin.get(`/managed-chat-rooms?ids=${room.id}`), { items: [renamed] });
  assert.doesNotMatch(JSON.stringify(renamed), /Confidential/);
});

test('an administrator who joins a room leaves an audit record', async () => {
  const room = await createGroup(admin, [nurse]);
  await admin.patch(`/chat-rooms/${room.id}`, { memberIds: [nurse.id, admin.id] });
  const event = await server
    .db('auditEvents')
    .where({ recordId: room.id, action: 'update' })
    .first();
  assertMembers(event.before, [nurse]);
  assertMembers(event.after, [nurse, admin]);
});

test("a room cannot name another facility's person or department", async () => {
  const expected = { status: 404 };
  await assert.rejects(createGroup(admin, [otherSite.admin]), expected);
  await assert.rejects(createGroup(admin, [], { departmentId: otherSite.department.id }), expected);
  await assert.rejects(nurse.post('/chat-rooms/direct', { userId: otherSite.admin.id }), expected);
});

test('repeating a create with its id returns the same room', async () => {
  const id = randomUUID();
  assert.deepEqual(
    await createGroup(admin, [nurse], { id }),
    await createGroup(admin, [nurse], { id })
  );
});

test('two people who open a direct room at once get the same one', async () => {
  const [first, second] = await Promise.all([
    nurse.post('/chat-rooms/direct', { userId: carer.id }),
    carer.post('/chat-rooms/direct', { userId: nurse.id }),
  ]);
  assert.equal(first.kind, 'direct');
  assert.equal(first.id, second.id);
});

test('an administrator can neither list nor join a direct room', async () => {
  const { id } = await nurse.post('/chat-rooms/direct', { userId: carer.id });
  assert.deepEqual(await admin.get(`/managed-chat-rooms?ids=${id}`), { items: [] });
  await assert.rejects(admin.patch(`/chat-rooms/${id}`, { memberIds: [admin.id] }), {
    status: 404,
  });
});

test('a deactivated person is not a member until reactivated', async () => {
  const leaver = await addUser('care_staff');
  const room = await createGroup(admin, [nurse, leaver]);
  await admin.patch(`/users/${leaver.id}`, { active: false });
  assertMembers(await nurse.get(`/chat-rooms/${room.id}`), [nurse]);
  await admin.patch(`/users/${leaver.id}`, { active: true });
  assertMembers(await nurse.get(`/chat-rooms/${room.id}`), [nurse, leaver]);
});

test('500 members can be added and removed in one request', async () => {
  const rows = times(499, () => ({
    facilityId: facility.id,
    name: 'Bank',
    email: generateEmail('bank'),
    role: 'care_staff',
  }));
  const room = await createGroup(admin, [...(await server.db('users').insert(rows, 'id')), nurse]);
  assert.equal(room.memberIds.length, 500);
  const member = await connectToRoom(nurse, room);
  await admin.patch(`/chat-rooms/${room.id}`, { memberIds: [] });
  await member.waitForFrame({ type: 'room.removed', roomId: room.id });
  await assert.rejects(listHistory(nurse, room), { status: 404 });
});
