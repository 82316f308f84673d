import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import map from 'lodash/map.js';
import range from 'lodash/range.js';

import { generateEmail, startTestServer } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { createGroup, reconnectToRoom } from '../chat/support.js';
import { createQueuedWork, startDatabaseRelay } from './support.js';

const server = await startTestServer();
const site = await server.createFacility();
const queuedWork = [await createQueuedWork(server), await createQueuedWork(server)];
// From here on, only the process under test serves requests and runs jobs.
await server.app.close();

const relay = await startDatabaseRelay(server);
const serverProcess = await startServerProcess(server, { DATABASE_URL: relay.databaseUrl });
after(async () => {
  await serverProcess.stop();
  relay.close();
  await server.close();
});
const admin = serverProcess.connect(site.admin);

const getHealthStatus = async () => (await admin.request('GET', '/health')).status;

const FAULTS = {
  'PostgreSQL is unreachable': async () => {
    relay.disconnect();
    assert.equal(await getHealthStatus(), 500);
    relay.reconnect();
  },
  'PostgreSQL ends every connection': () =>
    server.db.raw(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'relayed'`),
};

for (const [description, causeFault] of Object.entries(FAULTS)) {
  /** Runs `interrupt`, which causes the fault, and resolves to a socket opened after recovery. */
  const recoverFromFault = async (room, interrupt) => {
    const connection = await reconnectToRoom(admin, room);
    await interrupt(connection);
    assert.equal(await connection.waitForCloseCode(), 1013);
    return reconnectToRoom(admin, room);
  };

  test(`when ${description} during a queue drain, each write is stored once`, async () => {
    const work = queuedWork.pop();
    const nurse = serverProcess.connect(work.nurse);
    await recoverFromFault(await createGroup(admin, [site.admin]), () =>
      work.drainWithFault(nurse, causeFault)
    );
    await work.drain(nurse);
    await work.assertStoredOnce();
  });

  test(`when ${description} during sends, each message is stored once and in order`, async () => {
    const room = await createGroup(admin, [site.admin]);
    const outbox = range(2000).map(index => ({ clientId: `${index}`, body: `${index}` }));
    const reconnected = await recoverFromFault(room, async connection => {
      outbox.forEach(connection.sendWithoutAck);
      await connection.waitForFrame({ type: 'message.ack' });
      await causeFault();
    });
    await Promise.all(outbox.map(reconnected.sendMessage));
    const stored = server.db('chatMessages').where({ roomId: room.id }).orderBy('seq');
    assert.deepEqual(await stored.pluck('body'), map(outbox, 'body'));
  });

  test(`after ${description}, live changes and jobs resume`, async () => {
    const connection = await recoverFromFault(await createGroup(admin, [site.admin]), causeFault);
    const invite = { email: generateEmail('nurse'), name: 'Wen', role: 'nurse', departmentIds: [] };
    const { id } = await admin.post('/invites', invite);
    assert.ok(await connection.waitForFrame({ resource: 'users', ids: [id] }));
    assert.ok(await server.mailCatcher.waitForCode(invite.email));
  });
}

test('SIGTERM ends the process while PostgreSQL is unreachable', { timeout: 30_000 }, async () => {
  relay.disconnect();
  assert.equal(await getHealthStatus(), 500);
  assert.equal(await serverProcess.stop('SIGTERM'), 0);
});
