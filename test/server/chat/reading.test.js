import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import map from 'lodash/map.js';

import { startTestServer } from '../../support/server.js';
import { connectToRoom, openGroup } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin, addUser } = await server.createFacility();
const [nurse, carer] = await Promise.all([addUser('nurse'), addUser('care_staff')]);

const openRoomWithThreeMessages = async (members = [nurse, carer]) => {
  const [room, sender, ...others] = await openGroup(admin, members);
  for (const body of ['One', 'Two', 'Three']) await sender.sendMessage({ body });
  return [room, sender, ...others];
};

const getRoom = (client, room) => client.get(`/chat-rooms/${room.id}`);

const getReadPosition = async (room, user) => {
  const { items } = await nurse.get(`/chat-rooms/${room.id}/read-positions`);
  return items.find(({ userId }) => userId === user.id).seq;
};

test('a room shows its last message', async () => {
  const [room] = await openRoomWithThreeMessages();
  const { lastSeq, lastMessage } = await getRoom(carer, room);
  assert.deepEqual([lastSeq, lastMessage.body], [3, 'Three']);
});

test("unread counts other people's messages, and sending does not clear it", async () => {
  const [room, , reader] = await openRoomWithThreeMessages();
  await reader.sendMessage({ body: 'Written offline' });
  assert.equal((await getRoom(carer, room)).unread, 3);
  assert.equal((await getRoom(nurse, room)).unread, 1);
});

test('reading on one phone clears the count on the other', async () => {
  const [room, , firstPhone] = await openRoomWithThreeMessages();
  const secondPhone = await connectToRoom(carer, room);
  firstPhone.send({ type: 'read', roomId: room.id });
  const frame = await secondPhone.waitForFrame({ type: 'room.updated', room: { readSeq: 3 } });
  assert.equal(frame.room.unread, 0);
  assert.equal((await getRoom(carer, room)).unread, 0);
});

test('a read position does not move back', async () => {
  const [room, , reader] = await openRoomWithThreeMessages();
  await reader.markRead(2);
  reader.send({ type: 'read', roomId: room.id, seq: 1 });
  await reader.sendMessage({ body: 'Stored after the read' });
  assert.equal(await getReadPosition(room, carer), 2);
});

test('a read beyond the last message does not cover later ones', async () => {
  const [room, sender, reader] = await openRoomWithThreeMessages();
  reader.send({ type: 'read', roomId: room.id, seq: 99 });
  await sender.waitForFrame({ type: 'room.read', seq: 3 });
  await sender.sendMessage({ body: 'Four' });
  assert.equal((await getRoom(carer, room)).unread, 1);
});

test('a read is reported to the sender and to no other member', async () => {
  const [room, sender, reader, bystander] = await openRoomWithThreeMessages([nurse, carer, admin]);
  await reader.markRead(3);
  await sender.sendMessage({ body: 'Four' });
  await bystander.waitForMessages(4);
  const expected = { type: 'room.read', roomId: room.id, userId: carer.id, seq: 3 };
  assert.deepEqual(sender.listFrames('room.read'), [expected]);
  assert.ok(!map(bystander.frames, 'type').includes('room.read'));
});

test('for a new member, earlier messages are neither unread nor read', async () => {
  const [room] = await openRoomWithThreeMessages([nurse]);
  await admin.patch(`/chat-rooms/${room.id}`, { memberIds: [nurse.id, carer.id] });
  assert.equal((await getRoom(carer, room)).unread, 0);
  assert.equal(await getReadPosition(room, carer), 0);
});
