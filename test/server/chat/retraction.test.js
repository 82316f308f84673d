import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import map from 'lodash/map.js';

import { startTestServer } from '../../support/server.js';
import { listHistory, openGroup, PDF_BYTES, uploadFile } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin, addUser } = await server.createFacility();
const nurse = await addUser('nurse');

const retractQuotedFile = async () => {
  const [room, sender, receiver] = await openGroup(admin, [nurse, admin]);
  const { url } = await uploadFile(nurse, PDF_BYTES, { name: 'secret.pdf' });
  const { id } = await sender.sendMessage({ kind: 'file', mediaUrl: url, body: 'secret' });
  await receiver.sendMessage({ body: 'Wrong room?', replyToId: id });
  return { room, receiver, url, marker: await nurse.post(`/chat-messages/${id}/retract`) };
};

test('a retraction leaves a marker in the history and on connected phones', async () => {
  const { room, receiver, marker } = await retractQuotedFile();
  assert.ok(marker.retractedAt);
  assert.deepEqual((await listHistory(admin, room))[0], marker);
  await receiver.waitForFrame({ type: 'message.updated', message: marker });
});

test('connected phones get the reply without its quote', async () => {
  const { receiver } = await retractQuotedFile();
  const { message } = await receiver.waitForFrame({ type: 'message.updated', message: { seq: 2 } });
  assert.deepEqual([message.replyTo.retracted, message.replyTo.body], [true, null]);
});

test('no route returns retracted content', async () => {
  const { room } = await retractQuotedFile();
  for (const suffix of ['', '/messages', '/message-changes', '/files']) {
    const response = await admin.get(`/chat-rooms/${room.id}${suffix}`);
    assert.doesNotMatch(JSON.stringify(response), /secret|\/media\//);
  }
  assert.deepEqual(await admin.get('/chat-messages?q=secret'), { items: [] });
});

test('a retracted file is served to nobody', async () => {
  const { url } = await retractQuotedFile();
  await assert.rejects(admin.get(url), { status: 404 });
  await assert.rejects(nurse.get(url), { status: 404 });
});

test('the database keeps retracted content', async () => {
  const { marker } = await retractQuotedFile();
  assert.deepEqual(await server.db('chatMessages').where({ id: marker.id }).pluck('body'), [
    'secret',
  ]);
});

test('a retracted message is no longer unread', async () => {
  const { receiver } = await retractQuotedFile();
  const { room } = await receiver.waitForFrame({ type: 'room.updated', room: { revision: 1 } });
  assert.equal(room.unread, 0);
});

test('a phone that was away finds the retraction by revision', async () => {
  const { room } = await retractQuotedFile();
  const path = `/chat-rooms/${room.id}`;
  const { revision } = await admin.get(path);
  const { items } = await admin.get(`${path}/message-changes?after=${room.revision}`);
  assert.deepEqual(map(items, 'seq'), [1, 2]);
  assert.deepEqual(await admin.get(`${path}/message-changes?after=${revision}`), { items: [] });
});

test('retracting again changes nothing', async () => {
  const { marker } = await retractQuotedFile();
  assert.deepEqual(await nurse.post(`/chat-messages/${marker.id}/retract`), marker);
});

test("even an administrator cannot retract someone else's message", async () => {
  const [, sender] = await openGroup(admin, [nurse, admin]);
  const { id } = await sender.sendMessage({ body: 'Mine' });
  await assert.rejects(admin.post(`/chat-messages/${id}/retract`), { status: 403 });
});
