import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';
import map from 'lodash/map.js';
import range from 'lodash/range.js';

import { startTestServer } from '../../support/server.js';
import { openGroup, PDF_BYTES, readFixture, uploadFile } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin } = await server.createFacility();

const searchRoom = (room, text, query = {}) =>
  admin.get(`/chat-messages?${new URLSearchParams({ q: text, roomId: room.id, ...query })}`);

const listFoundBodies = async (room, text) => map((await searchRoom(room, text)).items, 'body');

test('search matches the start of every word, whatever the case and accents', async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  const bodies = ['Łucja rang Dr Müller', 'Müller again', '투약표를 확인'];
  for (const body of bodies) await sender.sendMessage({ body });
  assert.deepEqual(await listFoundBodies(room, 'MULL lucja'), [bodies[0]]);
  assert.deepEqual(await listFoundBodies(room, '투약표'), [bodies[2]]);
});

test('search matches file names', async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  const { url } = await uploadFile(admin, PDF_BYTES, { name: 'fire_drill.pdf' });
  await sender.sendMessage({ kind: 'file', mediaUrl: url, body: 'Please read' });
  assert.deepEqual(await listFoundBodies(room, 'drill'), ['Please read']);
});

test('a query of only punctuation finds nothing', async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  await sender.sendMessage({ body: 'Anything' });
  assert.deepEqual(await listFoundBodies(room, "%' & !:*\\"), []);
});

test('results page from newest to oldest without repeats', async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  await Promise.all(range(60).map(() => sender.sendMessage({ body: 'Fluids given' })));
  const first = await searchRoom(room, 'fluids');
  const second = await searchRoom(room, 'fluids', { cursor: first.next });
  assert.deepEqual(map([...first.items, ...second.items], 'seq'), range(60, 0));
});

test('any text can be stored and then found by itself', async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  const property = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 20 }), async text => {
    const body = `a ${text} z`;
    await sender.sendMessage({ body });
    assert.equal((await listFoundBodies(room, body))[0], body);
  });
  await fc.assert(property, { seed: 4, numRuns: 50 });
});

test('a word longer than a PostgreSQL lexeme can be sent', async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  await sender.sendMessage({ body: '한'.repeat(4000) });
  assert.deepEqual(await listFoundBodies(room, '한한'), ['한'.repeat(4000)]);
});

test("a room's file list has its files, newest first, and no voice notes", async () => {
  const [room, sender] = await openGroup(admin, [admin]);
  const voice = await readFixture('voice-30s.m4a');
  for (const [kind, name, bytes] of [
    ['file', 'a.pdf', PDF_BYTES],
    ['voice', 'v.m4a', voice],
    ['file', 'b.pdf', PDF_BYTES],
  ]) {
    const { url } = await uploadFile(admin, bytes, { name, kind });
    await sender.sendMessage({ kind, mediaUrl: url });
  }
  const { items } = await admin.get(`/chat-rooms/${room.id}/files`);
  assert.deepEqual(map(items, 'attachment.name'), ['b.pdf', 'a.pdf']);
});
