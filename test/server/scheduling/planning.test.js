import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { createRota, getShiftTimes, listNotices, postTimeOff, runAction } from './support.js';

const server = await startTestServer();
after(server.close);

const WEEK = { from: '2027-10-04', to: '2027-10-10' };
const FOUR_MONDAYS = { weekdays: [1], weekCount: 4 };

const copyWeek = (manager, fields = {}) =>
  manager.post('/shifts/copy-week', {
    sourceWeekStart: '2027-10-25',
    targetWeekStart: '2027-11-01',
    ...fields,
  });

test('a copied week keeps wall times across a clock change', async () => {
  const { manager, ana, addShift } = await createRota(server);
  const source = await addShift(ana, '2027-10-25');
  const [copy] = (await copyWeek(manager)).shifts;
  assert.equal(source.start, '2027-10-25T06:00:00.000Z');
  assert.equal(copy.start, '2027-11-01T07:00:00.000Z');
});

test('a preview writes nothing', async () => {
  const { manager, ana, addShift, listShifts } = await createRota(server);
  await addShift(ana, '2027-10-25');
  assert.equal((await copyWeek(manager, { preview: true })).items.length, 1);
  assert.deepEqual(await listShifts('2027-11-01'), []);
});

test('a copy sent twice at once adds each shift once, open ones too', async () => {
  const { manager, ana, addShift, listShifts } = await createRota(server);
  await Promise.all([ana, null, null].map(assignee => addShift(assignee, '2027-10-25')));
  await Promise.all([copyWeek(manager), copyWeek(manager)]);
  assert.equal((await listShifts('2027-11-01')).length, 3);
});

test('a copy that was reassigned is not added again', async () => {
  const { manager, ana, ben, addShift, editShift } = await createRota(server);
  await addShift(ana, '2027-10-25');
  await editShift((await copyWeek(manager)).shifts[0], { assigneeId: ben.id });
  const { shifts, existingCount } = await copyWeek(manager);
  assert.deepEqual([shifts, existingCount], [[], 1]);
});

test('a copy that was moved to another department is not added again', async () => {
  const { admin, manager, ana, addShift, editShift } = await createRota(server);
  const { id: departmentId } = await admin.post('/departments', { name: 'Cedar wing' });
  await addShift(ana, '2027-10-25');
  await editShift((await copyWeek(manager)).shifts[0], { departmentId });
  assert.deepEqual((await copyWeek(manager)).shifts, []);
});

test('a copy that would overlap becomes an open shift with the reason', async () => {
  const { manager, ana, addShift } = await createRota(server);
  await addShift(ana, '2027-10-25');
  await addShift(ana, '2027-11-01', '10:00-18:00');
  const [copy] = (await copyWeek(manager)).shifts;
  assert.deepEqual([copy.status, copy.openReason], ['open', 'overlap']);
});

test('undoing a copy deletes only its remaining drafts', async () => {
  const { manager, ana, ben, addShift, editShift, listShifts } = await createRota(server);
  await Promise.all([ana, ben].map(assignee => addShift(assignee, '2027-10-25')));
  const { batchId, shifts } = await copyWeek(manager);
  const published = await editShift(shifts[0], { draft: false });
  const otherDraft = await addShift(ana, '2027-11-02', undefined, { draft: true });
  await manager.delete(`/shift-batches/${batchId}`);
  assert.deepEqual(await listShifts('2027-11-01', '2027-11-07'), [published, otherDraft]);
});

test('a repeat over time off gives an open shift with the reason, once', async () => {
  const { manager, ana, addShift, listShifts } = await createRota(server);
  await runAction(manager, 'approve', await postTimeOff(ana, '2027-10-18'));
  const { id } = await addShift(ana, '2027-10-04');
  await manager.post(`/shifts/${id}/repeat`, FOUR_MONDAYS);
  await manager.post(`/shifts/${id}/repeat`, FOUR_MONDAYS);
  const shifts = await listShifts('2027-10-04', '2027-11-30');
  assert.deepEqual(
    shifts.map(shift => shift.assigneeId ?? shift.openReason),
    [ana.id, ana.id, 'time_off', ana.id]
  );
});

test('publishing gives each person one notice and one mail of their shifts', async () => {
  const { manager, ana, ben, addShift, waitForMail } = await createRota(server);
  await addShift(ana, '2027-10-04', undefined, { draft: true });
  await addShift(ana, '2027-10-05', '23:00-07:00', { draft: true });
  await addShift(ben, '2027-10-06', undefined, { draft: true });
  await manager.post('/shifts/publish', WEEK);

  const notices = await listNotices(ana);
  assert.deepEqual(
    notices.map(({ content }) => content.changes.length),
    [2]
  );
  const { text } = await waitForMail(ana, 'Your shifts have changed');
  assert.deepEqual(text.split('\n\n')[0].split('\n'), [
    'New: Mon 4 Oct, 07:00 – 15:00, Maple wing',
    'New: Tue 5 Oct, 23:00 – 07:00 +1, Maple wing',
  ]);
});

test("publishing leaves another week's drafts", async () => {
  const { manager, ana, addShift, getShift } = await createRota(server);
  const draft = await addShift(ana, '2027-10-03', '23:00-07:00', { draft: true });
  await manager.post('/shifts/publish', WEEK);
  assert.equal((await getShift(draft)).draft, true);
});

test('reassigning a published shift notifies both people', async () => {
  const { ana, ben, addShift, editShift } = await createRota(server);
  await editShift(await addShift(ana, '2027-10-04'), { assigneeId: ben.id });
  const listChangeTypes = async client =>
    (await listNotices(client)).map(({ content }) => content.changes[0].type);
  assert.deepEqual(await listChangeTypes(ana), ['added', 'removed']);
  assert.deepEqual(await listChangeTypes(ben), ['added']);
});

test('shortfalls become open shifts for the uncovered time, once', async () => {
  const { manager, ana, addShift, setMinimum } = await createRota(server);
  await setMinimum('Early', 1);
  await addShift(ana, '2027-10-04', '07:00-12:00');
  const range = { from: '2027-10-04', to: '2027-10-04' };
  const { shifts } = await manager.post('/shifts/open-shortfalls', range);
  assert.deepEqual(
    shifts.map(({ start, end }) => ({ start, end })),
    [getShiftTimes('2027-10-04', '12:00-15:00')]
  );
  assert.deepEqual((await manager.post('/shifts/open-shortfalls', range)).shifts, []);
});
