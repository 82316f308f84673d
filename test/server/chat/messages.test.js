import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import map from 'lodash/map.js';
import range from 'lodash/range.js';

import { startTestServer } from '../../support/server.js';
import { connectToRoom, listHistory, openGroup, PDF_BYTES, uploadFile } from './support.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
after(server.close);
const { admin, addUser } = await server.createFacility();
const [nurse, carer] = await Promise.all([addUser('nurse'), addUser('care_staff')]);

const openPair = () => openGroup(admin, [nurse, carer]);

const sendNumbers = (connection, count) =>
  Promise.all(range(1, count + 1).map(number => connection.sendMessage({ body: `${number}` })));

test('a message reaches every member, the sender too', async () => {
  const [, sender, receiver] = await openPair();
  const ack = await sender.sendMessage({ body: 'Room 4 needs the hoist' });
  const [message] = await receiver.waitForMessages(1);
  assert.deepEqual(
    [message.id, message.seq, message.senderId, message.body],
    [ack.id, 1, nurse.id, 'Room 4 needs the hoist']
  );
  assert.deepEqual(await sender.waitForMessages(1), [message]);
});

test('live frames and the history hold identical records', async () => {
  const [room, sender, receiver] = await openPair();
  const { url } = await uploadFile(nurse, PDF_BYTES, { name: 'menu.pdf' });
  await sender.sendMessage({ body: 'First' });
  const { id } = await sender.sendMessage({ kind: 'file', mediaUrl: url, body: 'Caption' });
  await sender.sendMessage({ body: 'It\'s "quoted" \\ 🙂\nline two', replyToId: id, urgent: true });
  assert.deepEqual(await receiver.waitForMessages(3), await listHistory(carer, room));
});

test('an answer from a phone with a slow clock stays after its question', async () => {
  const [room, first, second] = await openPair();
  await first.sendMessage({ body: 'A' });
  await second.sendMessage({ body: 'B', sentAt: new Date(Date.now() - 180_000).toISOString() });
  const history = await listHistory(nurse, room);
  assert.deepEqual(map(history, 'body'), ['A', 'B']);
  assert.ok(history[0].sentAt <= history[1].sentAt);
});

test('later messages do not overtake one that is slower to check', async () => {
  const [, sender, receiver] = await openPair();
  const { url } = await uploadFile(nurse, PDF_BYTES);
  sender.sendWithoutAck({ kind: 'file', mediaUrl: url, body: '1' });
  for (const body of ['2', '3', '4', '5']) sender.sendWithoutAck({ body });
  assert.deepEqual(map(await receiver.waitForMessages(5), 'body'), ['1', '2', '3', '4', '5']);
});

test('a burst beyond the back-pressure limit arrives whole and in order', async () => {
  const [, sender, receiver] = await openPair();
  await sendNumbers(sender, 2000);
  assert.deepEqual(map(await receiver.waitForMessages(2000), 'body'), range(1, 2001).map(String));
});

test('a resend after a lost ack gets the same id and no second message', async () => {
  const [room, sender, receiver] = await openPair();
  const ack = await sender.sendMessage({ clientId: 'once', body: 'Once' });
  const reconnected = await connectToRoom(nurse, room);
  assert.deepEqual(await reconnected.sendMessage({ clientId: 'once', body: 'Once' }), ack);
  await reconnected.sendMessage({ body: 'Next' });
  assert.deepEqual(map(await receiver.waitForMessages(2), 'body'), ['Once', 'Next']);
});

test('two copies in one batch store one message and leave no gap', async () => {
  const [room, sender] = await openPair();
  sender.sendWithoutAck({ clientId: 'twice', body: 'Twice' });
  sender.sendWithoutAck({ clientId: 'twice', body: 'Twice' });
  await sender.sendMessage({ body: 'Next' });
  assert.deepEqual(map(await listHistory(nurse, room), 'seq'), [1, 2]);
});

test('two senders can use the same clientId', async () => {
  const [room, first, second] = await openPair();
  await first.sendMessage({ clientId: '1', body: 'A' });
  await second.sendMessage({ clientId: '1', body: 'B' });
  assert.deepEqual(map(await listHistory(nurse, room), 'body'), ['A', 'B']);
});

test('a refused message does not affect the rest of its batch', async () => {
  const [room, sender] = await openPair();
  const results = await Promise.allSettled(
    ['A', '  ', 'B'].map(body => sender.sendMessage({ body }))
  );
  assert.equal(results[1].reason.code, 'invalid_input');
  assert.deepEqual(map(await listHistory(nurse, room), 'body'), ['A', 'B']);
});

test('catch-up finds 230 missed messages and one that arrives meanwhile, once each', async () => {
  const [room, sender] = await openPair();
  await sendNumbers(sender, 230);
  const firstPage = await listHistory(carer, room, 'after=0&limit=200');
  await sender.sendMessage({ body: '231' });
  const secondPage = await listHistory(carer, room, `after=${firstPage.at(-1).seq}&limit=200`);
  assert.deepEqual(map([...firstPage, ...secondPage], 'body'), range(1, 232).map(String));
});

test('history pages backwards from the newest 50', async () => {
  const [room, sender] = await openPair();
  await sendNumbers(sender, 60);
  assert.deepEqual(map(await listHistory(carer, room), 'seq'), range(11, 61));
  assert.deepEqual(map(await listHistory(carer, room, 'before=11&limit=4'), 'seq'), range(7, 11));
  assert.deepEqual(await listHistory(carer, room, 'before=1'), []);
});

test('a reply quotes the start of the original', async () => {
  const [room, first, second] = await openPair();
  const { id } = await first.sendMessage({ body: '🙂'.repeat(300) });
  await second.sendMessage({ body: 'Yes', replyToId: id });
  const [, { replyTo }] = await listHistory(nurse, room);
  assert.deepEqual([replyTo.id, replyTo.senderId, replyTo.body], [id, nurse.id, '🙂'.repeat(200)]);
});

test("a reply cannot quote another room's message", async () => {
  const [, privateSender] = await openGroup(admin, [nurse]);
  const { id } = await privateSender.sendMessage({ body: 'Private' });
  const [, sender] = await openPair();
  await assert.rejects(sender.sendMessage({ body: 'See', replyToId: id }), { status: 404 });
});

test('a failed write closes the socket and stores none of its later messages', async () => {
  const [room, sender] = await openPair();
  await server.db.raw("alter table chat_messages add check (body <> 'rejected by the database')");
  sender.sendWithoutAck({ body: 'rejected by the database' });
  for (const number of range(600)) sender.sendWithoutAck({ body: `${number}` });
  assert.equal(await sender.waitForCloseCode(), 1013);
  const reconnected = await connectToRoom(nurse, room);
  assert.equal((await reconnected.sendMessage({ body: 'Again' })).seq, 1);
});
