import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { startTestServer } from '../../support/server.js';
import { listStoredFiles, readFixture, uploadFile } from '../chat/support.js';
import { ODD_TEXTS, SEED } from './oddValues.js';

const server = await startTestServer();
after(server.close);
const { admin, department } = await server.createFacility();

const oddText = fc.oneof(fc.constantFrom(...ODD_TEXTS), fc.string({ unit: 'binary' }));

// A file's structure is at its start or its end, so a negative offset counts from the end.
const byteChanges = fc.array(fc.tuple(fc.integer({ min: -1000, max: 1000 }), fc.nat(255)), {
  minLength: 1,
});

const assertRefusal = error => assert.ok([409, 413, 422].includes(error.status), error);

for (const [fixtureName, kind] of [
  ['photo-gps-sideways.jpg', 'file'],
  ['voice-30s.m4a', 'voice'],
  ['voice-15s-paused.webm', 'voice'],
]) {
  test(`a damaged ${fixtureName} with an odd name is served, or refused and not stored`, async () => {
    const property = fc.asyncProperty(byteChanges, oddText, async (changes, name) => {
      const bytes = await readFixture(fixtureName);
      for (const [offset, value] of changes) bytes[(bytes.length + offset) % bytes.length] = value;
      const filesBefore = await listStoredFiles(server);
      const upload = await uploadFile(admin, bytes, { kind, name }).catch(assertRefusal);
      if (upload) assert.equal((await admin.get(upload.url)).length, upload.size);
      else assert.deepEqual(await listStoredFiles(server), filesBefore);
    });
    await fc.assert(property, { seed: SEED, numRuns: 20 });
  });
}

for (const [path, header, row] of [
  [
    '/staff-imports',
    ['Name', 'Email', 'Role', 'Department', 'Phone', 'Hours'],
    ['Wen Zhao', 'wen@example.org', 'Nurse', 'Maple wing', '07700 900123', '40'],
  ],
  [
    '/rota-imports',
    ['Name', 'Role', 'Date', 'Start', 'End'],
    ['Open', 'Nurse', '2027-10-30', '07:00', '15:00'],
  ],
]) {
  test(`${path} imports or refuses a row with an odd cell`, async () => {
    const property = fc.asyncProperty(fc.nat(row.length - 1), oddText, async (index, text) => {
      const body = { departmentId: department.id, rows: [header, row.with(index, text)] };
      await admin
        .post(`${path}/preview`, body)
        .then(({ digest }) => admin.post(path, { ...body, digest }))
        .catch(assertRefusal);
    });
    await fc.assert(property, { seed: SEED, numRuns: 40 });
  });
}
