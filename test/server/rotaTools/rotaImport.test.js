import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import pick from 'lodash/pick.js';

import { createRotaFacility, runImport, startRotaServer } from './support.js';

const server = await startRotaServer();
after(server.close);

const ROWS = [
  ['Name', 'Role', '2027-10-30'],
  ['Wen Zhao', '', '8pm-8am'],
  ['Open', 'Nurse', 'N'],
  ['Open', 'Nurse', 'N'],
];
const importRota = ({ admin, departmentId }, rows = ROWS) =>
  runImport(admin, '/rota-imports', { rows, departmentId });
const previewRota = ({ admin, departmentId }) =>
  admin.post('/rota-imports/preview', { rows: ROWS, departmentId });

test("an import adds drafts at the facility's wall times, across a clock change", async () => {
  const site = await createRotaFacility(server);
  await importRota(site, ROWS.slice(0, 2));
  const expected = {
    assigneeId: site.nurse.id,
    role: 'nurse',
    start: '2027-10-30T19:00:00.000Z',
    end: '2027-10-31T08:00:00.000Z',
    draft: true,
  };
  assert.deepEqual(
    (await site.listShifts()).map(shift => pick(shift, Object.keys(expected))),
    [expected]
  );
});

test('a preview adds no shift', async () => {
  const site = await createRotaFacility(server);
  assert.equal((await previewRota(site)).counts.added, 3);
  assert.deepEqual(await site.listShifts(), []);
});

test('importing twice changes nothing, equal open shifts included', async () => {
  const site = await createRotaFacility(server);
  await importRota(site);
  const shifts = await site.listShifts();
  assert.equal((await importRota(site)).unchanged, 3);
  assert.deepEqual(await site.listShifts(), shifts);
});

test('importing again does not double a shift that was since given to someone else', async () => {
  const site = await createRotaFacility(server);
  await importRota(site);
  const { id, version } = (await site.listShifts()).find(({ status }) => status === 'open');
  await site.admin.patch(`/shifts/${id}`, { assigneeId: site.admin.id, version });
  assert.equal((await importRota(site)).added, 0);
});

test('two confirmations at once add the shifts once', async () => {
  const site = await createRotaFacility(server);
  const body = {
    rows: ROWS,
    departmentId: site.departmentId,
    digest: (await previewRota(site)).digest,
  };
  await Promise.allSettled([
    site.admin.post('/rota-imports', body),
    site.admin.post('/rota-imports', body),
  ]);
  assert.equal((await site.listShifts()).length, 3);
});

test('a shift that overlaps a stored one is a problem at its cell', async () => {
  const site = await createRotaFacility(server);
  await site.addShift('2027-10-31', { assigneeId: site.nurse.id });
  assert.deepEqual((await previewRota(site)).problems, [
    { code: 'overlap', text: '8pm–8am', row: 2, column: 3 },
  ]);
});

test('a night that runs into approved time off is a problem', async () => {
  const site = await createRotaFacility(server);
  const request = await site.nurse.post('/shift-requests', {
    type: 'time_off',
    from: '2027-10-31',
    to: '2027-10-31',
  });
  await site.admin.post(`/shift-requests/${request.id}/approve`);
  assert.deepEqual(
    (await previewRota(site)).problems.map(({ code }) => code),
    ['time_off']
  );
});

test('an import is undone by deleting its batch', async () => {
  const site = await createRotaFacility(server);
  const { batchId } = await importRota(site);
  await site.admin.delete(`/shift-batches/${batchId}`);
  assert.deepEqual(await site.listShifts(), []);
});

test('a rota with an unanswered date question is not imported', async () => {
  const site = await createRotaFacility(server);
  await assert.rejects(
    importRota(site, [
      ['Name', '04/10/2027'],
      ['Wen Zhao', 'E'],
    ]),
    { status: 422, code: 'unanswered_question' }
  );
});

test("another facility's department gets 404", async () => {
  const [{ admin }, { department }] = await Promise.all([
    server.createFacility(),
    server.createFacility(),
  ]);
  await assert.rejects(previewRota({ admin, departmentId: department.id }), { status: 404 });
});
