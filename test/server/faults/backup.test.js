import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/postgres.js';
import { createPopulatedFacility } from '../../support/populatedFacility.js';
import { createHttpClient, generateEmail, startTestServer } from '../../support/server.js';
import { startLocalServer } from '../../../dev/localServer.js';
import { connectToRoom, PDF_BYTES, uploadFile } from '../chat/support.js';

const manual = await readFile('docs/operations.md', 'utf8');
const scripts = Array.from(manual.matchAll(/```sh\n(.*?)```/gs), match => match[1]);

const server = await startTestServer();
const site = await createPopulatedFacility(server);
const backupDirectory = await mkdtemp(join(tmpdir(), 'wardlark-backup-'));

/** Runs the manual's code block that has `command`, and rejects if any of its lines fails. */
const runScript = (command, { DATABASE_URL, MEDIA_DIR }) =>
  promisify(execFile)('sh', ['-ec', scripts.find(script => script.includes(command))], {
    cwd: backupDirectory,
    env: { ...process.env, DATABASE_URL, MEDIA_DIR },
  });

const databaseName = `${new URL(server.settings.DATABASE_URL).pathname.slice(1)}_restored`;
const target = {
  DATABASE_URL: getDatabaseUrl(databaseName),
  MEDIA_DIR: join(backupDirectory, 'media'),
};
await createDatabase(databaseName);
await mkdir(target.MEDIA_DIR);
await runScript('pg_dump', server.settings);
await runScript('pg_restore', target);
const restored = await startLocalServer({
  ...target,
  PUBLIC_URL: server.settings.PUBLIC_URL,
  PORT: 0,
});
restored.clock.set(server.clock.now());
after(async () => {
  await Promise.all([server.close(), restored.close()]);
  await dropDatabase(databaseName);
  await rm(backupDirectory, { recursive: true });
});

const connectToRestored = ({ accessToken }) => createHttpClient(restored.url, accessToken);

test('the restored database has every row of every table', async () => {
  const tables = await server.db('pgTables').where({ schemaname: 'public' }).pluck('tablename');
  assert.ok(tables.includes('mar_entries'));
  for (const table of tables) {
    const listRows = ({ db }) =>
      db.raw('select stored::text from ?? as stored order by 1', [table]);
    assert.deepEqual(await listRows(restored), await listRows(server), table);
  }
});

test('the restored server serves a photo and its thumbnail', async () => {
  for (const path of [site.upload.url, `${site.upload.url}/thumbnail`]) {
    assert.deepEqual(
      await connectToRestored(site.colleague).get(path),
      await site.colleague.get(path)
    );
  }
});

test("the restored server continues a room's sequence", async () => {
  const { lastSeq } = await site.caller.get(`/chat-rooms/${site.room.id}`);
  const connection = await connectToRoom(connectToRestored(site.caller), site.room);
  assert.equal((await connection.sendMessage({ body: 'Restored' })).seq, lastSeq + 1);
});

test('the restored server runs jobs', async () => {
  const invite = { email: generateEmail('nurse'), name: 'Wen', role: 'nurse', departmentIds: [] };
  await connectToRestored(site.admin).post('/invites', invite);
  assert.equal((await restored.acceptInvite(invite.email, invite.name)).role, 'nurse');
});

test('the backup succeeds while files are being uploaded', async () => {
  let isBackupRunning = true;
  const uploadDuringBackup = async () => {
    await uploadFile(site.admin, Buffer.concat([PDF_BYTES, randomBytes(100_000)]));
    if (isBackupRunning) await uploadDuringBackup();
  };
  // The uploads may end early, at their rate limit.
  const uploads = Promise.allSettled([uploadDuringBackup()]);
  const backup = runScript('pg_dump', server.settings).finally(() => {
    isBackupRunning = false;
    return uploads;
  });
  await assert.doesNotReject(backup);
});
