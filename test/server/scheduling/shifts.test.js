import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import times from 'lodash/times.js';

import { generateEmail, startTestServer } from '../../support/server.js';
import { createRota, getShiftTimes } from './support.js';

const server = await startTestServer();
after(server.close);

const OVERLAP_ERROR = { status: 409, code: 'shift_overlap', message: 'Overlaps existing shift' };

test('a second overlapping shift for one person is refused', async () => {
  const { ana, addShift } = await createRota(server);
  await addShift(ana, '2027-10-04');
  await assert.rejects(addShift(ana, '2027-10-04', '14:00-22:00'), OVERLAP_ERROR);
});

test('an administrator cannot add an overlap in another department', async () => {
  const { admin, ana, addShift } = await createRota(server);
  const { start, end, role } = await addShift(ana, '2027-10-04');
  const { id: departmentId } = await admin.post('/departments', { name: 'Cedar wing' });
  const body = { departmentId, start, end, role, assigneeId: ana.id };
  await assert.rejects(admin.post('/shifts', body), OVERLAP_ERROR);
});

test('a draft blocks an overlap', async () => {
  const { ana, addShift } = await createRota(server);
  await addShift(ana, '2027-10-04', undefined, { draft: true });
  await assert.rejects(addShift(ana, '2027-10-04'), OVERLAP_ERROR);
});

test('a cancelled shift frees its time, and cannot be restored over its replacement', async () => {
  const { ana, addShift, editShift } = await createRota(server);
  const cancelled = await editShift(await addShift(ana, '2027-10-04'), { status: 'cancelled' });
  await addShift(ana, '2027-10-04');
  await assert.rejects(editShift(cancelled, { status: 'assigned' }), OVERLAP_ERROR);
});

test('racing saves for one person leave one shift', async () => {
  const { ana, addShift, listShifts } = await createRota(server);
  const results = await Promise.allSettled(
    times(12, index => addShift(ana, '2027-10-04', `07:${10 + index}-15:00`))
  );
  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(errorCodes, Array(11).fill('shift_overlap'));
  assert.equal((await listShifts('2027-10-04')).length, 1);
});

test('the database refuses an overlap that bypasses the API', async () => {
  const { ana, addShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  const insertion = server.db('shifts').insert({ ...shift, id: crypto.randomUUID() });
  await assert.rejects(insertion, { constraint: 'shifts_overlap' });
});

test('a resend with the same id adds no second shift', async () => {
  const { addShift, listShifts } = await createRota(server);
  const fields = { id: crypto.randomUUID() };
  await Promise.all(times(2, () => addShift(null, '2027-10-04', undefined, fields)));
  assert.equal((await listShifts('2027-10-04')).length, 1);
});

test('an end before the start is refused', async () => {
  const { ana, addShift } = await createRota(server);
  const fields = { end: '2027-10-04T05:00:00Z' };
  await assert.rejects(addShift(ana, '2027-10-04', undefined, fields), {
    status: 422,
    code: 'shift_ends_before_start',
  });
});

test('the 16-hour limit counts elapsed time', async () => {
  const { addShift } = await createRota(server);
  await addShift(null, '2027-10-29', '16:00-08:00');
  await assert.rejects(addShift(null, '2027-10-30', '16:00-08:00'), { code: 'shift_too_long' });
});

test('a night across a week boundary is listed in both weeks', async () => {
  const { ana, addShift, listShifts } = await createRota(server);
  const shift = await addShift(ana, '2027-10-31', '20:00-08:00');
  assert.deepEqual(await listShifts('2027-10-25', '2027-10-31'), [shift]);
  assert.deepEqual(await listShifts('2027-11-01', '2027-11-07'), [shift]);
});

test('an edit from a stale version is refused', async () => {
  const { ana, ben, addShift, editShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  await editShift(shift, { assigneeId: ben.id });
  await assert.rejects(editShift(shift, { role: 'nurse' }), { status: 409, code: 'stale_version' });
});

test('setting the status to open removes the assignee', async () => {
  const { ana, addShift, editShift } = await createRota(server);
  const shift = await editShift(await addShift(ana, '2027-10-04'), { status: 'open' });
  assert.equal(shift.assigneeId, null);
});

test('only a draft can be deleted', async () => {
  const { manager, addShift, listShifts } = await createRota(server);
  const published = await addShift(null, '2027-10-04');
  const draft = await addShift(null, '2027-10-04', undefined, { draft: true });
  await manager.delete(`/shifts/${draft.id}`);
  await assert.rejects(manager.delete(`/shifts/${published.id}`), { code: 'shift_published' });
  assert.deepEqual(await listShifts('2027-10-04'), [published]);
});

test('a published shift cannot become a draft', async () => {
  const { ana, addShift, editShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  await assert.rejects(editShift(shift, { draft: true }), { code: 'shift_published' });
});

test('the history records who changed what, and the warnings that they passed', async () => {
  const { manager, ana, addShift, editShift } = await createRota(server);
  await addShift(ana, '2027-10-04', '20:00-08:00');
  const shift = await addShift(ana, '2027-10-06');
  const movedTimes = getShiftTimes('2027-10-05', '08:00-16:00');
  await editShift(shift, movedTimes);

  const [event, creation] = (await manager.get(`/shifts/${shift.id}/history`)).items;
  assert.deepEqual([event.action, creation.action], ['update', 'create']);
  assert.equal(event.userId, manager.id);
  assert.deepEqual([event.before.start, event.after.start], [shift.start, movedTimes.start]);
  assert.deepEqual(event.warnings, [{ code: 'short_rest', minutes: 0 }]);
});

test('candidates are ranked, with the reason against each', async () => {
  const { manager, ana, ben, addShift } = await createRota(server);
  const { departmentId, start, end, role } = await addShift(ana, '2027-10-04');
  const query = new URLSearchParams({ departmentId, start, end, role });
  const { items } = await manager.get(`/shift-candidates?${query}`);
  assert.deepEqual([items[0].userId, items[0].warnings], [ben.id, []]);
  assert.deepEqual([items[1].userId, items[1].warnings], [manager.id, [{ code: 'other_role' }]]);
  assert.deepEqual([items.at(-1).userId, items.at(-1).blocks], [ana.id, [{ code: 'overlap' }]]);
});

test('a shift does not block its own assignee as a candidate', async () => {
  const { manager, ana, addShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  const query = new URLSearchParams({ ...shift, shiftId: shift.id, onlyUserId: ana.id });
  const [{ blocks, weekMinutes }] = (await manager.get(`/shift-candidates?${query}`)).items;
  assert.deepEqual([blocks, weekMinutes], [[], 480]);
});

test('a deactivated person is not a candidate', async () => {
  const { admin, ben, addShift } = await createRota(server);
  const { departmentId, start, end, role } = await addShift(null, '2027-10-04');
  await admin.patch(`/users/${ben.id}`, { active: false });
  const query = new URLSearchParams({ departmentId, start, end, role, onlyUserId: ben.id });
  assert.deepEqual((await admin.get(`/shift-candidates?${query}`)).items, []);
});

test('a new facility has Early, Late and Night', async () => {
  const { ana } = await createRota(server);
  const names = (await ana.get('/shift-types')).items.map(({ name }) => name);
  assert.deepEqual(names, ['Early', 'Late', 'Night']);
});

test('a facility set up in Spanish has Spanish shift types', async () => {
  const email = generateEmail('admin');
  await server.inviteAdmin(email);
  const admin = await server.acceptInvite(email, 'Rosa Ibáñez');
  await admin.patch('/profile', { language: 'es' });
  await admin.patch('/facility', { name: 'Los Olivos', timezone: 'Europe/Madrid' });
  const { items } = await admin.get('/shift-types');
  assert.deepEqual(
    items.map(({ code, name }) => `${code} ${name}`),
    ['M Mañana', 'T Tarde', 'N Noche']
  );
});

test('a shift type over 16 hours is refused', async () => {
  const { manager } = await createRota(server);
  const body = { name: 'Double', code: 'D', startTime: '14:00', endTime: '07:00' };
  await assert.rejects(manager.post('/shift-types', body), { code: 'shift_too_long' });
});
