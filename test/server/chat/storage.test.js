import assert from 'node:assert/strict';
import { once } from 'node:events';
import { open, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';

import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';

import { startTestServer, waitUntil } from '../../support/server.js';
import { listStoredFiles, openGroup, PDF_BYTES, readFixture, uploadFile } from './support.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
after(server.close);
const { admin } = await server.createFacility();
const stagingDirectory = join(server.settings.MEDIA_DIR, 'staging');

const getStoredState = async () => ({
  files: await listStoredFiles(server),
  uploadIds: await server.db('uploads').orderBy('id').pluck('id'),
});

/** Sends the start of a multipart body, with no closing boundary. */
const startPartialUpload = byteCount => {
  const headers = {
    authorization: `Bearer ${admin.accessToken}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const upload = request(`${server.url}/media`, { method: 'POST', headers, agent: false }).on(
    'error',
    noop
  );
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write(Buffer.alloc(byteCount));
  return upload;
};

const runCleanupAfterHours = async hours => {
  server.clock.advanceMinutes(hours * 60);
  await server.runTask('deleteUnattachedUploads');
  server.clock.set();
};

test('an upload whose connection is cut leaves nothing', async () => {
  const before = await getStoredState();
  const upload = startPartialUpload(2_500_000);
  await waitUntil(async () => (await listStoredFiles(server)).length > before.files.length);
  upload.destroy();
  await waitUntil(async () => isEqual(await listStoredFiles(server), before.files));
  assert.deepEqual(await getStoredState(), before);
});

test('a body that ends inside the file is refused and leaves nothing', async () => {
  const before = await getStoredState();
  const [response] = await once(startPartialUpload(1000).end(), 'response');
  assert.equal(response.resume().statusCode, 422);
  assert.deepEqual(await getStoredState(), before);
});

test('a refused voice note leaves nothing', async () => {
  const before = await getStoredState();
  await assert.rejects(uploadFile(admin, PDF_BYTES, { kind: 'voice' }), { status: 422 });
  assert.deepEqual(await getStoredState(), before);
});

test('a disk that fails at the sync gets 507 and leaves nothing', async context => {
  const before = await getStoredState();
  const handle = await open(stagingDirectory);
  await handle.close();
  context.mock.method(Object.getPrototypeOf(handle), 'sync', async () => {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  });
  const photo = await readFixture('photo-gps-sideways.jpg');
  await assert.rejects(uploadFile(admin, photo), { status: 507, code: 'storage_unavailable' });
  assert.deepEqual(await getStoredState(), before);
});

test('an unwritable directory gets 507 until it is repaired', async () => {
  // A file in its place fails for root too, which permissions would not.
  await rename(stagingDirectory, `${stagingDirectory}-moved`);
  await writeFile(stagingDirectory, '');
  const bytes = Buffer.alloc(5_000_000);
  await assert.rejects(uploadFile(admin, bytes), { status: 507, code: 'storage_unavailable' });
  await rm(stagingDirectory);
  await rename(`${stagingDirectory}-moved`, stagingDirectory);
  assert.equal((await uploadFile(admin, bytes)).size, bytes.length);
});

test('an unattached photo is cleared after 24 hours, with its thumbnail', async () => {
  const { url } = await uploadFile(admin, await readFixture('photo-gps-sideways.jpg'));
  const countFiles = async () =>
    (await listStoredFiles(server)).filter(name => `/media/${name}`.startsWith(url)).length;
  await runCleanupAfterHours(23);
  assert.equal(await countFiles(), 2);
  await runCleanupAfterHours(25);
  assert.equal(await countFiles(), 0);
  await assert.rejects(admin.get(url), { status: 404 });
});

test('an attached upload is never cleared', async () => {
  const [, sender] = await openGroup(admin, [admin]);
  const { url } = await uploadFile(admin, PDF_BYTES);
  await sender.sendMessage({ kind: 'file', mediaUrl: url });
  await runCleanupAfterHours(25);
  assert.deepEqual(await admin.get(url), PDF_BYTES);
});

test("a killed process's staged file is cleared, and one being written is not", async () => {
  await writeFile(join(stagingDirectory, 'active'), 'x');
  await writeFile(join(stagingDirectory, 'abandoned'), 'x');
  await utimes(join(stagingDirectory, 'abandoned'), 0, 0);
  await runCleanupAfterHours(0);
  const stagedFiles = (await listStoredFiles(server)).filter(name => name.startsWith('staging/'));
  assert.deepEqual(stagedFiles, ['staging/active']);
});
