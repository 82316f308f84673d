import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import {
  clockIn,
  clockOut,
  correctEntry,
  createManagedFacility,
  getTimesheet,
  parseWallTime,
  recordEntry,
  submitTimesheet,
} from './support.js';

const server = await startTestServer();
after(server.close);
const { addUser, manager } = await createManagedFacility(server);

const addEntry = (client, user, inWallTime, outWallTime, id = undefined) =>
  client.post('/time-entries', {
    id,
    userId: user.id,
    clockIn: parseWallTime(inWallTime),
    clockOut: parseWallTime(outWallTime),
    reason: 'The phone was charging',
  });

const createCarerWithEntry = async () => {
  const carer = await addUser('care_staff');
  return { carer, entry: await recordEntry(carer, '10-04 08:00', '10-04 16:30') };
};

test('a manual entry that is sent twice counts once', async () => {
  const carer = await addUser('care_staff');
  const id = randomUUID();
  await addEntry(manager, carer, '10-04 08:00', '10-04 12:00', id);
  const entry = await addEntry(manager, carer, '10-04 08:00', '10-04 12:00', id);
  assert.deepEqual([entry.source, entry.editedBy], ['manual', manager.id]);
  assert.equal((await getTimesheet(carer)).totalMinutes, 240);
});

test('a resent manual entry stores the times corrected since the first attempt', async () => {
  const carer = await addUser('care_staff');
  const id = randomUUID();
  await addEntry(manager, carer, '10-04 08:00', '10-04 12:00', id);
  await addEntry(manager, carer, '10-04 08:00', '10-04 13:00', id);
  assert.equal((await getTimesheet(carer)).totalMinutes, 300);
});

for (const [code, inWallTime, outWallTime] of [
  ['entry_overlap', '10-04 16:00', '10-04 20:00'],
  ['entry_reversed', '10-05 16:00', '10-05 08:00'],
  ['entry_too_long', '10-05 08:00', '10-06 08:01'],
  ['entry_in_future', '11-20 08:00', '11-20 16:00'],
]) {
  test(`a manual entry from ${inWallTime} to ${outWallTime} gets ${code}`, async () => {
    const { carer } = await createCarerWithEntry();
    await assert.rejects(addEntry(manager, carer, inWallTime, outWallTime), { code });
  });
}

test('a correction keeps the old values, the editor and the reason', async () => {
  const { carer, entry } = await createCarerWithEntry();
  await correctEntry(manager, entry, { clockOut: parseWallTime('10-04 17:00') });
  const [change] = (await carer.get(`/time-entries/${entry.id}/history`)).items;
  assert.deepEqual(
    [change.before.clockOut, change.userId, change.after.reason],
    [entry.clockOut, manager.id, 'Checked the day book']
  );
});

test('a correction with a blank reason gets 422', async () => {
  const { entry } = await createCarerWithEntry();
  await assert.rejects(correctEntry(manager, entry, { reason: ' ' }), { status: 422 });
});

test('a correction made before a clock-out arrived gets 409', async () => {
  const carer = await addUser('care_staff');
  const openEntry = await clockIn(carer, '10-04 08:00');
  await clockOut(carer, '10-04 16:30');
  await assert.rejects(correctEntry(manager, openEntry, { clockOut: null }), {
    code: 'stale_version',
  });
});

test('an entry cannot be moved into a locked period', async () => {
  const carer = await addUser('care_staff');
  const entry = await recordEntry(carer, '10-18 01:00', '10-18 08:00');
  await submitTimesheet(carer);
  const changes = { clockIn: parseWallTime('10-17 23:00') };
  await assert.rejects(correctEntry(manager, entry, changes), { code: 'entry_locked' });
});

test('an entry cannot be moved out of a locked period', async () => {
  const { carer, entry } = await createCarerWithEntry();
  await submitTimesheet(carer);
  const changes = { clockIn: parseWallTime('10-03 23:00') };
  await assert.rejects(correctEntry(manager, entry, changes), { code: 'entry_locked' });
});

test('accepting an entry clears its flags and keeps inGeofence', async () => {
  const { id, version } = await clockIn(await addUser('nurse'), '11-20 08:00', {
    inGeofence: false,
  });
  const entry = await manager.post(`/time-entries/${id}/accept`, { version });
  assert.deepEqual([entry.flags, entry.inGeofence], [[], false]);
});

test('an entry with no clock-out cannot be accepted as it is', async () => {
  const { id, version } = await clockIn(await addUser('nurse'), '10-04 08:00');
  const acceptance = manager.post(`/time-entries/${id}/accept`, { version });
  await assert.rejects(acceptance, { code: 'clock_out_needed' });
});

test('staff cannot add or correct entries', async () => {
  const { carer, entry } = await createCarerWithEntry();
  await assert.rejects(addEntry(carer, carer, '10-05 08:00', '10-05 12:00'), { status: 403 });
  await assert.rejects(correctEntry(carer, entry, {}), { status: 403 });
});

test("staff cannot read a colleague's entries", async () => {
  const { carer, entry } = await createCarerWithEntry();
  const nurse = await addUser('nurse');
  await assert.rejects(nurse.get(`/time-entries?userId=${carer.id}`), { status: 403 });
  await assert.rejects(nurse.get(`/time-entries/${entry.id}/history`), { status: 404 });
  assert.deepEqual((await nurse.get(`/time-entries?ids=${entry.id}`)).items, []);
});

test("another facility's manager gets 404", async () => {
  const { carer, entry } = await createCarerWithEntry();
  const { admin: outsider } = await server.createFacility();
  await assert.rejects(correctEntry(outsider, entry, {}), { status: 404 });
  await assert.rejects(addEntry(outsider, carer, '10-05 08:00', '10-05 12:00'), { status: 404 });
  await assert.rejects(outsider.get(`/timesheets?userId=${carer.id}`), { status: 404 });
});
