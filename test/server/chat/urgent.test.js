import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import map from 'lodash/map.js';

import { startTestServer, waitUntil } from '../../support/server.js';
import { openGroup } from './support.js';

const server = await startTestServer();
after(server.close);
server.clock.set('2027-10-04T08:00:00Z');
const { admin, department, addUser } = await server.createFacility();
const offShiftNurse = await addUser('nurse');

const createShift = (fields = {}) =>
  admin.post('/shifts', {
    departmentId: department.id,
    role: 'nurse',
    start: '2027-10-04T06:00:00Z',
    end: '2027-10-04T14:00:00Z',
    ...fields,
  });

const addOnShiftNurse = async () => {
  const nurse = await addUser('nurse');
  await createShift({ assigneeId: nurse.id });
  return nurse;
};

const sendUrgentMessage = async recipients => {
  const [room, sender] = await openGroup(admin, [admin, ...recipients]);
  const { id } = await sender.sendMessage({ body: 'Mrs Patel has fallen', urgent: true });
  return { room, sender, path: `/chat-messages/${id}` };
};

/** Runs the task twice at once, as two processes could, and waits until its mails are sent. */
const escalateAfterMinutes = async minutes => {
  server.clock.advanceMinutes(minutes);
  await Promise.all([1, 2].map(() => server.runTask('escalateUrgentMessages')));
  await waitUntil(
    async () => (await server.db.raw('select from graphile_worker.jobs')).length === 0
  );
};

const listUrgentMails = ({ email }) =>
  server.mailCatcher.mails.filter(({ to, subject }) => to === email && /urgent/.test(subject));

test('the sender sees an acknowledgement live', async () => {
  const { sender, path } = await sendUrgentMessage([offShiftNurse]);
  await offShiftNurse.post(`${path}/acknowledge`);
  const { message } = await sender.waitForFrame({ type: 'message.updated' });
  assert.deepEqual(map(message.acknowledgements, 'userId'), [offShiftNurse.id]);
});

test('a phone that was away finds the acknowledgement by revision', async () => {
  const { room, path } = await sendUrgentMessage([offShiftNurse]);
  const message = await offShiftNurse.post(`${path}/acknowledge`);
  const changes = await admin.get(`/chat-rooms/${room.id}/message-changes?after=${room.revision}`);
  assert.deepEqual(changes.items, [message]);
});

test('acknowledging twice at once records one acknowledgement', async () => {
  const { path } = await sendUrgentMessage([offShiftNurse]);
  await Promise.all([1, 2].map(() => offShiftNurse.post(`${path}/acknowledge`)));
  assert.equal((await admin.get(path)).acknowledgements.length, 1);
});

test('a room counts an urgent message until the member acknowledges it', async () => {
  const { room, path } = await sendUrgentMessage([offShiftNurse]);
  assert.equal((await offShiftNurse.get(`/chat-rooms/${room.id}`)).unacknowledged, 1);
  await offShiftNurse.post(`${path}/acknowledge`);
  assert.equal((await offShiftNurse.get(`/chat-rooms/${room.id}`)).unacknowledged, 0);
});

test('acknowledging a later urgent message leaves an earlier one counted', async () => {
  const { room, sender } = await sendUrgentMessage([offShiftNurse]);
  const { id } = await sender.sendMessage({ body: 'Call the GP', urgent: true });
  await offShiftNurse.post(`/chat-messages/${id}/acknowledge`);
  assert.equal((await offShiftNurse.get(`/chat-rooms/${room.id}`)).unacknowledged, 1);
});

test('a room counts an urgent message sent after the last acknowledgement', async () => {
  const { room, sender, path } = await sendUrgentMessage([offShiftNurse]);
  await offShiftNurse.post(`${path}/acknowledge`);
  await sender.sendMessage({ body: 'Call the GP', urgent: true });
  assert.equal((await offShiftNurse.get(`/chat-rooms/${room.id}`)).unacknowledged, 1);
});

test("only another person's urgent message can be acknowledged", async () => {
  const { sender, path } = await sendUrgentMessage([offShiftNurse]);
  const { id } = await sender.sendMessage({ body: 'Not urgent' });
  const expected = { status: 409, code: 'not_acknowledgeable' };
  await assert.rejects(admin.post(`${path}/acknowledge`), expected);
  await assert.rejects(offShiftNurse.post(`/chat-messages/${id}/acknowledge`), expected);
});

test('a room lists its members who are on shift now', async () => {
  const [member] = await Promise.all([1, 2].map(addOnShiftNurse));
  const [room] = await openGroup(admin, [member, offShiftNurse]);
  const onShift = await offShiftNurse.get(`/chat-rooms/${room.id}/on-shift`);
  assert.deepEqual(onShift, { userIds: [member.id] });
});

test('the mail goes only to members on shift who have not acknowledged', async () => {
  const [unreached, reached, nonMember] = await Promise.all([1, 2, 3].map(addOnShiftNurse));
  const { path } = await sendUrgentMessage([unreached, reached, offShiftNurse]);
  await reached.post(`${path}/acknowledge`);
  await escalateAfterMinutes(5);
  const mailCounts = [unreached, reached, offShiftNurse, nonMember].map(
    user => listUrgentMails(user).length
  );
  assert.deepEqual(mailCounts, [1, 0, 0, 0]);
});

test('the mail is sent once, and not before 5 minutes', async () => {
  const nurse = await addOnShiftNurse();
  await sendUrgentMessage([nurse]);
  await escalateAfterMinutes(4);
  assert.equal(listUrgentMails(nurse).length, 0);
  await escalateAfterMinutes(1);
  await escalateAfterMinutes(5);
  assert.equal(listUrgentMails(nurse).length, 1);
});

test("the mail is in the person's language and holds no message text or room name", async () => {
  const nurse = await addOnShiftNurse();
  await nurse.patch('/profile', { language: 'es' });
  await sendUrgentMessage([nurse]);
  await escalateAfterMinutes(5);
  const [{ subject, text }] = listUrgentMails(nurse);
  assert.match(subject, /mensaje urgente/);
  assert.doesNotMatch(subject + text, /Patel|fallen|Handover/);
});

test('a retracted urgent message sends no mail', async () => {
  const nurse = await addOnShiftNurse();
  const { path } = await sendUrgentMessage([nurse]);
  await admin.post(`${path}/retract`);
  await escalateAfterMinutes(5);
  assert.deepEqual(listUrgentMails(nurse), []);
});
