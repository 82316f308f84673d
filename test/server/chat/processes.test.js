import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import map from 'lodash/map.js';
import range from 'lodash/range.js';

import { startTestServer } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import {
  connectToRoom,
  createGroup,
  listHistory,
  PDF_BYTES,
  reconnectToRoom,
  uploadFile,
} from './support.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const secondProcess = await startServerProcess(server);
after(async () => {
  await secondProcess.stop();
  await server.close();
});
const { admin, addUser } = await server.createFacility();
const nurse = await addUser('nurse');

/** A room with the administrator connected to this process, and the nurse to `otherProcess`. */
const openSplitRoom = async (otherProcess = secondProcess) => {
  const room = await createGroup(admin, [admin, nurse]);
  const local = await connectToRoom(admin, room);
  return { room, local, remote: await connectToRoom(otherProcess.connect(nurse), room) };
};

const createMessages = count =>
  range(count).map(index => ({ clientId: `${index}`, body: `${index}` }));

test('members on two processes see concurrent messages in one order, with no gap', async () => {
  const { room, local, remote } = await openSplitRoom();
  const sendInTurn = async connection => {
    for (const message of createMessages(100)) await connection.sendMessage(message);
  };
  await Promise.all([local, remote].map(sendInTurn));
  const history = await listHistory(admin, room, 'limit=200');
  assert.deepEqual(map(history, 'seq'), range(1, 201));
  assert.deepEqual(await local.waitForMessages(200), history);
  assert.deepEqual(await remote.waitForMessages(200), history);
});

test('an outbox sent to both processes at once is stored once, in order', async () => {
  const { room, remote } = await openSplitRoom();
  const outbox = createMessages(50);
  const sendOutbox = connection => Promise.all(outbox.map(connection.sendMessage));
  const acks = await Promise.all([await connectToRoom(nurse, room), remote].map(sendOutbox));
  assert.deepEqual(acks[0], acks[1]);
  assert.deepEqual(map(await listHistory(admin, room, 'limit=200'), 'body'), map(outbox, 'body'));
});

test('removal through one process applies at once on the other', async () => {
  const { room, local, remote } = await openSplitRoom();
  await admin.patch(`/chat-rooms/${room.id}`, { memberIds: [admin.id] });
  await local.sendMessage({ body: 'After' });
  await assert.rejects(remote.sendMessage({ body: 'Still here?' }), { status: 404 });
  await remote.waitForFrame({ type: 'room.removed', roomId: room.id });
  assert.deepEqual(remote.listMessages(), []);
});

test('a read on one process reaches the sender on the other', async () => {
  const { local, remote } = await openSplitRoom();
  await local.sendMessage({ body: 'Seen?' });
  await remote.markRead(1);
  assert.equal((await local.waitForFrame({ type: 'room.read' })).userId, nurse.id);
});

test('a file uploaded to one process is served by the other', async () => {
  const { local } = await openSplitRoom();
  const { url } = await uploadFile(admin, PDF_BYTES);
  await local.sendMessage({ kind: 'file', mediaUrl: url });
  assert.deepEqual(await secondProcess.connect(nurse).get(url), PDF_BYTES);
});

test('after a process is killed during a burst, a resend stores each message once', async context => {
  const killedProcess = await startServerProcess(server);
  context.after(() => killedProcess.stop());
  const { room, local, remote } = await openSplitRoom(killedProcess);
  const outbox = createMessages(2000);
  outbox.forEach(remote.sendWithoutAck);
  await remote.waitForFrame({ type: 'message.ack' });
  await killedProcess.stop();

  const reconnected = await connectToRoom(nurse, room);
  const acks = await Promise.all(outbox.map(reconnected.sendMessage));
  for (const firstAck of remote.listFrames('message.ack')) {
    assert.deepEqual(acks[firstAck.clientId], firstAck);
  }
  assert.deepEqual(map(await local.waitForMessages(2000), 'body'), map(outbox, 'body'));
});

test('a process that loses its listener closes its sockets, then delivers again', async () => {
  const { room, local } = await openSplitRoom();
  await server.db.raw(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'wardlark-listener'`);
  assert.equal(await local.waitForCloseCode(), 1013);

  const reconnected = await reconnectToRoom(admin, room);
  await reconnected.sendMessage({ body: 'Back' });
  assert.deepEqual(map(await reconnected.waitForMessages(1), 'body'), ['Back']);
});
