// test/server/chat/processes.test.js covers chat across processes, and a kill during sends.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';

import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { addMinutes } from '../../../domain/index.js';
import { queueMails } from '../../../server/mail/index.js';
import { generateEmail, startTestServer, waitUntil } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { openTestSocket } from '../../support/socket.js';
import { listStoredFiles, PDF_BYTES, uploadFile } from '../chat/support.js';
import { createQueuedWork } from './support.js';

const server = await startTestServer();
// Its file size limit of 1 MB stands in for a full disk.
const secondProcess = await startServerProcess(server, {}, { maxFileBlocks: 2048 });
after(() => secondProcess.stop().then(server.close));
const { admin, department, addUser } = await server.createFacility();

const startProcessToKill = async context => {
  const serverProcess = await startServerProcess(server);
  context.after(() => serverProcess.stop());
  return serverProcess;
};

const listJobs = taskIdentifier => server.db('graphileWorker.jobs').where({ taskIdentifier });

test("a change made through one process reaches the other's sockets", async () => {
  const socket = await openTestSocket(secondProcess.connect(admin));
  const { id } = await admin.post('/departments', { name: 'Cedar wing' });
  const { ids } = await socket.waitForFrame({ resource: 'departments', ids: [id] });
  assert.deepEqual(ids, [id]);
});

test('deactivation through one process closes the socket and revokes the token on the other', async () => {
  const nurse = await addUser('nurse');
  const remoteNurse = secondProcess.connect(nurse);
  const socket = await openTestSocket(remoteNurse);
  await admin.patch(`/users/${nurse.id}`, { active: false });
  await assert.rejects(remoteNurse.get('/facility'), { status: 401 });
  assert.equal(await socket.waitForCloseCode(), 4401);
});

test('of two pickups of one shift approved on two processes at once, one wins', async () => {
  const nurses = [await addUser('nurse'), await addUser('nurse')];
  for (let day = 1; day <= 10; day += 1) {
    const start = addMinutes(server.clock.now(), day * 24 * 60);
    const slot = { departmentId: department.id, role: 'nurse', start, end: addMinutes(start, 60) };
    const { id: shiftId } = await admin.post('/shifts', slot);
    const pickups = await Promise.all(
      nurses.map(nurse => nurse.post('/shift-requests', { type: 'pickup', shiftId }))
    );
    const responses = await Promise.all(
      [admin, secondProcess.connect(admin)].map((client, index) =>
        client.request('POST', `/shift-requests/${pickups[index].id}/approve`)
      )
    );
    const statuses = map(responses, 'status');
    assert.deepEqual(statuses.toSorted(), [200, 409]);
    assert.equal(
      (await admin.get(`/shifts/${shiftId}`)).assigneeId,
      nurses[statuses.indexOf(200)].id
    );
  }
});

test('a queue drained into both processes at once is stored once', async () => {
  const work = await createQueuedWork(server);
  await Promise.all([work.nurse, secondProcess.connect(work.nurse)].map(work.drain));
  await work.assertStoredOnce();
});

test('two processes send each queued mail once', async () => {
  const mails = times(20, () => ({ to: generateEmail('nurse'), subject: 'Once', text: 'Hello' }));
  await queueMails(server, mails);
  await waitUntil(async () => (await listJobs('sendMail')).length === 0);
  const received = server.mailCatcher.mails.filter(({ subject }) => subject === 'Once');
  assert.deepEqual(map(received, 'to').sort(), map(mails, 'to').sort());
});

test('a kill during a queue drain loses nothing acknowledged, and a resend doubles nothing', async context => {
  const serverProcess = await startProcessToKill(context);
  const work = await createQueuedWork(server);
  await work.drainWithFault(serverProcess.connect(work.nurse), serverProcess.stop);
  await work.drain(work.nurse);
  await work.assertStoredOnce();
});

test('a kill during uploads keeps each acknowledged file whole', async context => {
  const serverProcess = await startProcessToKill(context);
  const acknowledged = [];
  const uploadUntilFailure = async () => {
    const bytes = Buffer.concat([PDF_BYTES, randomBytes(500_000)]);
    const { url } = await uploadFile(serverProcess.connect(admin), bytes);
    acknowledged.push({ url, bytes });
    await uploadUntilFailure();
  };
  const uploads = Promise.allSettled(times(4, uploadUntilFailure));
  await waitUntil(() => acknowledged.length >= 4);
  await serverProcess.stop();
  await uploads;
  for (const { url, bytes } of acknowledged) assert.ok(bytes.equals(await admin.get(url)), url);
});

test('an upload that the disk stops taking gets 507, and affects no other', async () => {
  const filesBefore = await listStoredFiles(server);
  const bytes = Buffer.alloc(5_000_000);
  await assert.rejects(uploadFile(secondProcess.connect(admin), bytes), { status: 507 });
  assert.deepEqual(await listStoredFiles(server), filesBefore);
  assert.equal((await uploadFile(secondProcess.connect(admin), PDF_BYTES)).size, PDF_BYTES.length);
});
