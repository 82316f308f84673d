import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { generateEmail, startTestServer } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { openTestSocket } from '../../support/socket.js';

const server = await startTestServer();
after(server.close);

const runInviteAdmin = email =>
  promisify(execFile)(process.execPath, ['server/inviteAdmin.js', email], {
    env: { ...process.env, ...server.settings },
  });

test("invite-admin mails a new facility's first administrator", async () => {
  const email = generateEmail('admin');
  await runInviteAdmin(email);
  const admin = await server.acceptInvite(email, 'Helen Marsh');
  assert.deepEqual([admin.role, (await admin.get('/facility')).name], ['admin', null]);
});

test('invite-admin refuses someone who has joined a facility', async () => {
  const { admin } = await server.createFacility();
  await assert.rejects(runInviteAdmin(admin.email), { stderr: /already belongs to a facility/ });
});

test('SIGTERM closes open sockets and exits with code 0', async () => {
  const { admin } = await server.createFacility();
  const serverProcess = await startServerProcess(server);
  const socket = await openTestSocket(serverProcess.connect(admin));
  assert.equal(await serverProcess.stop('SIGTERM'), 0);
  assert.ok(await socket.waitForCloseCode());
});

test("the request log omits the socket's token", async () => {
  const { admin } = await server.createFacility();
  const serverProcess = await startServerProcess(server, { LOG_LEVEL: 'info' });
  await openTestSocket(serverProcess.connect(admin));
  await serverProcess.stop('SIGTERM');
  assert.match(serverProcess.getOutput(), /"path":"\/ws"/);
  assert.ok(!serverProcess.getOutput().includes(admin.accessToken));
});
