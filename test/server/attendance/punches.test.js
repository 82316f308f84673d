import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import fc from 'fast-check';
import times from 'lodash/times.js';

import { addMinutes } from '../../../domain/index.js';
import { startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';
import {
  clockIn,
  clockOut,
  listEntries,
  parseWallTime,
  recordEntry,
  submitTimesheet,
  createManagedFacility,
  getTimesheet,
} from './support.js';

const server = await startTestServer();
after(server.close);
const { addUser, manager } = await createManagedFacility(server);

const listPunches = async (user, filter = '') =>
  (await manager.get(`/punches?userId=${user.id}&${filter}`)).items;

const listOutcomesToReview = async user =>
  (await listPunches(user, 'needsReview=true')).map(({ outcome }) => outcome);

const createShift = (user, start, end, fields = {}) =>
  manager.post('/shifts', {
    departmentId: user.departmentIds[0],
    assigneeId: user.id,
    role: user.role,
    start: parseWallTime(start),
    end: parseWallTime(end),
    ...fields,
  });

test("a night's punches make one entry on the shift in which it started", async () => {
  const carer = await addUser('care_staff');
  const night = await createShift(carer, '10-04 18:00', '10-05 07:00');
  await createShift(carer, '10-05 14:00', '10-05 20:00');
  await recordEntry(carer, '10-04 18:30', '10-05 07:10');
  assert.deepEqual(
    (await listEntries(carer)).map(({ shiftId, minutes, flags }) => ({ shiftId, minutes, flags })),
    [{ shiftId: night.id, minutes: 760, flags: [] }]
  );
});

test('an early clock-in links to the shift that is about to start', async () => {
  const carer = await addUser('care_staff');
  await createShift(carer, '10-04 07:00', '10-04 15:00');
  const late = await createShift(carer, '10-04 15:00', '10-04 22:00');
  assert.equal((await clockIn(carer, '10-04 14:52')).shiftId, late.id);
});

test('a clock-in does not link to a draft shift', async () => {
  const carer = await addUser('care_staff');
  await createShift(carer, '10-04 07:00', '10-04 15:00', { draft: true });
  assert.equal((await clockIn(carer, '10-04 07:00')).shiftId, null);
});

test('a second clock-in changes no entry and is kept for review', async () => {
  const carer = await addUser('care_staff');
  const entry = await clockIn(carer, '10-04 08:00');
  assert.equal((await clockIn(carer, '10-04 08:05')).clockIn, entry.clockIn);
  assert.deepEqual(await listOutcomesToReview(carer), ['already_clocked_in']);
});

test('concurrent clock-ins make one entry', async () => {
  const carer = await addUser('care_staff');
  await Promise.all(times(6, index => clockIn(carer, `10-04 08:0${index}`)));
  assert.equal((await listEntries(carer)).length, 1);
});

test('a clock-out with no open entry gets 409 and is kept for review', async () => {
  const carer = await addUser('care_staff');
  await assert.rejects(clockOut(carer, '10-04 16:00'), { status: 409, code: 'not_clocked_in' });
  assert.deepEqual(await listOutcomesToReview(carer), ['not_clocked_in']);
});

test('a punch for a locked period gets 409, changes no total and is kept for review', async () => {
  const carer = await addUser('care_staff');
  await recordEntry(carer, '10-04 08:00', '10-04 16:30');
  const timesheet = await submitTimesheet(carer);
  await assert.rejects(clockIn(carer, '10-05 08:00'), { status: 409, code: 'period_locked' });
  assert.deepEqual(await getTimesheet(carer), timesheet);
  assert.deepEqual(await listOutcomesToReview(carer), ['period_locked']);
});

test('a resent punch succeeds even after its period is locked', async () => {
  const carer = await addUser('care_staff');
  const id = randomUUID();
  await clockIn(carer, '10-04 08:00');
  const entry = await clockOut(carer, '10-04 16:30', { id });
  await submitTimesheet(carer);
  assert.deepEqual(await clockOut(carer, '10-04 16:30', { id }), entry);
});

test("a colleague's punch id does not return their entry", async () => {
  const { id } = await clockIn(await addUser('nurse'), '10-04 08:00');
  await assert.rejects(clockIn(await addUser('nurse'), '10-04 08:00', { id }), { status: 409 });
});

test('a clock-in after a forgotten clock-out closes the old entry with no minutes', async () => {
  const carer = await addUser('care_staff');
  await clockIn(carer, '11-19 07:00');
  await clockIn(carer, '11-20 07:00');
  const [forgotten, current] = await listEntries(carer);
  assert.deepEqual([forgotten.minutes, forgotten.flags], [0, ['missed_clock_out']]);
  assert.deepEqual([current.clockOut, current.flags], [null, []]);
});

test('forgotClockOut closes an entry that is under 16 hours old', async () => {
  const carer = await addUser('care_staff');
  await clockIn(carer, '11-19 15:00');
  const { related } = await clockIn(carer, '11-20 06:55', { forgotClockOut: true });
  assert.deepEqual(related['time-entries'][0].flags, ['missed_clock_out']);
});

test('a day from an offline phone is stored although a later entry is open', async () => {
  const carer = await addUser('care_staff');
  await clockIn(carer, '11-20 07:00');
  await recordEntry(carer, '11-19 15:30', '11-19 22:00');
  assert.deepEqual(
    (await listEntries(carer)).map(entry => entry.clockOut),
    [parseWallTime('11-19 22:00'), null]
  );
});

for (const [flag, recordPunches] of Object.entries({
  missed_clock_out: carer => clockIn(carer, '11-19 19:50'),
  over_16_hours: carer => recordEntry(carer, '10-04 07:00', '10-04 23:01'),
  implausible_time: carer => clockIn(carer, '11-21 08:00'),
  outside_geofence: async carer => {
    await clockIn(carer, '10-04 08:00', { inGeofence: true });
    await clockOut(carer, '10-04 16:00', { inGeofence: false });
  },
})) {
  test(`the manager's flagged list has an entry with ${flag}`, async () => {
    const carer = await addUser('care_staff');
    await recordEntry(carer, '10-01 07:00', '10-01 23:00');
    await recordPunches(carer);
    const { items } = await manager.get(`/time-entries?flagged=true&userId=${carer.id}`);
    assert.deepEqual(
      items.map(entry => entry.flags),
      [[flag]]
    );
  });
}

test('a clock-in from a phone whose clock has reset is kept and flagged', async () => {
  const body = { id: randomUUID(), at: '2001-01-01T00:10:00.000Z' };
  const entry = await (await addUser('nurse')).post('/time-entries/clock-in', body);
  assert.deepEqual([entry.clockIn, entry.flags[0]], [body.at, 'implausible_time']);
});

test('managers are told of a flagged punch but not of an ordinary one', async () => {
  const socket = await openTestSocket(manager);
  await clockIn(await addUser('nurse'), '11-20 08:00');
  const { id } = await clockIn(await addUser('nurse'), '11-20 08:00', { inGeofence: false });
  assert.deepEqual((await socket.waitForFrame({ resource: 'time-entries' })).ids, [id]);
  socket.close();
});

test("staff are not told of a colleague's punch", async () => {
  const carer = await addUser('care_staff');
  const socket = await openTestSocket(carer);
  await clockIn(await addUser('nurse'), '11-20 08:00', { inGeofence: false });
  const { id } = await clockIn(carer, '11-20 08:00');
  assert.deepEqual((await socket.waitForFrame({ resource: 'time-entries' })).ids, [id]);
  socket.close();
});

test('every punch is stored once, in any order of arrival and with resends', async () => {
  const punches = fc.record({
    kind: fc.constantFrom('in', 'out'),
    at: fc.nat(16).map(step => addMinutes(parseWallTime('10-04 00:00'), step * 240)),
    forgotClockOut: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(punches, { minLength: 8, maxLength: 12 }),
    async list => {
      const carer = await addUser('care_staff');
      for (const { kind, ...fields } of list) {
        const body = { ...fields, id: randomUUID() };
        const [first, second] = await Promise.all(
          times(2, () => carer.request('POST', `/time-entries/clock-${kind}`, body))
        );
        assert.deepEqual([first.status, first.body.id], [second.status, second.body.id]);
      }
      assert.equal((await listPunches(carer)).length, list.length);
    }
  );
  await fc.assert(property, { seed: 5, numRuns: 15 });
});
