import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createRotaFacility, startRotaServer } from './support.js';

const server = await startRotaServer();
after(server.close);

const OUTDATED = { status: 409, code: 'proposal_outdated' };

const previewFill = ({ admin, departmentId }, range) =>
  admin.post('/shift-fills/preview', {
    departmentId,
    from: '2027-10-04',
    to: '2027-10-10',
    ...range,
  });

/** A facility with open shifts on Monday and Wednesday, and the proposal for them. */
const createProposal = async () => {
  const site = await createRotaFacility(server);
  const monday = await site.addShift('2027-10-04', { draft: true });
  const wednesday = await site.addShift('2027-10-06');
  const { assignments } = await previewFill(site);
  const getShift = ({ id }) => site.admin.get(`/shifts/${id}`);
  return { ...site, monday, wednesday, assignments, getShift };
};

test('a proposal changes no shift', async () => {
  const { monday, assignments, getShift } = await createProposal();
  assert.equal(assignments.length, 2);
  assert.equal((await getShift(monday)).status, 'open');
});

test('applying a proposal assigns its shifts, and drafts stay drafts', async () => {
  const { admin, nurse, assignments, listShifts } = await createProposal();
  await admin.post('/shift-fills', { assignments });
  assert.deepEqual(
    (await listShifts()).map(({ assigneeId, draft }) => [assigneeId, draft]),
    [
      [nurse.id, true],
      [nurse.id, false],
    ]
  );
});

test('nothing is applied when someone has since placed one of the shifts', async () => {
  const { admin, monday, wednesday, assignments, getShift } = await createProposal();
  await admin.patch(`/shifts/${wednesday.id}`, {
    assigneeId: admin.id,
    version: wednesday.version,
  });
  await assert.rejects(admin.post('/shift-fills', { assignments }), OUTDATED);
  assert.equal((await getShift(monday)).status, 'open');
});

test('nothing is applied when an assignment would now cause a warning', async () => {
  const { admin, nurse, assignments, addShift } = await createProposal();
  await addShift('2027-10-05', { startTime: '15:00', endTime: '23:00', assigneeId: nurse.id });
  await assert.rejects(admin.post('/shift-fills', { assignments }), OUTDATED);
});

test("a person's shift in another department is given as the reason", async () => {
  const site = await createRotaFacility(server);
  const oak = await site.admin.post('/departments', { name: 'Oak wing' });
  await site.addShift('2027-10-04', { departmentId: oak.id, assigneeId: site.nurse.id });
  await site.addShift('2027-10-04');
  assert.deepEqual((await previewFill(site)).unfilled[0].reasons, [{ code: 'overlap', count: 1 }]);
});

test('a shift is not proposed for the person whose drop of it was approved', async () => {
  const site = await createRotaFacility(server);
  const shift = await site.addShift('2027-10-04', { assigneeId: site.nurse.id });
  const drop = await site.nurse.post('/shift-requests', { type: 'drop', shiftId: shift.id });
  await site.admin.post(`/shift-requests/${drop.id}/approve`);
  const { assignments, unfilled } = await previewFill(site);
  assert.deepEqual(assignments, []);
  assert.deepEqual(unfilled[0].reasons, [{ code: 'dropped', count: 1 }]);
});

test('a shift that has started is not proposed', async () => {
  const site = await createRotaFacility(server);
  await site.addShift('2027-09-20');
  assert.deepEqual(await previewFill(site, { from: '2027-09-20' }), {
    assignments: [],
    unfilled: [],
  });
});

test('more than eight weeks are refused', async () => {
  await assert.rejects(previewFill(await createRotaFacility(server), { to: '2027-11-29' }), {
    status: 422,
  });
});

test("another facility's shift or person gets 404", async () => {
  const { admin, assignments } = await createProposal();
  const { admin: outsider } = await server.createFacility();
  await assert.rejects(outsider.post('/shift-fills', { assignments }), { status: 404 });
  await assert.rejects(
    admin.post('/shift-fills', { assignments: [{ ...assignments[0], assigneeId: outsider.id }] }),
    { status: 404 }
  );
});
