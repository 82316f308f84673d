import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import pick from 'lodash/pick.js';

import { listWallRows } from '../../../server/scheduling/tools/wallRows.js';
import { TEXTS } from '../../../server/scheduling/tools/texts.js';
import { createRotaFacility, runImport, startRotaServer, uploadSpreadsheet } from './support.js';

const server = await startRotaServer();
after(server.close);

const exportRota = ({ admin, departmentId }, format, includeDrafts = true) =>
  admin.get(
    `/rota-exports/${format}?departmentId=${departmentId}&from=2027-10-04&to=2027-10-31&includeDrafts=${includeDrafts}`
  );

const importCsv = async ({ admin, departmentId }, csv) => {
  const { sheets } = await uploadSpreadsheet(admin, csv);
  return runImport(admin, '/rota-imports', { rows: sheets[0].rows, departmentId });
};

/** Drafts with namesakes, names like formulas, open shifts and a night across a clock change. */
const createEdgeCaseRota = async () => {
  const site = await createRotaFacility(server);
  await site.admin.patch(`/departments/${site.departmentId}`, { name: '@Maple, "east"' });
  const namesake = await site.addUser('nurse', { name: 'Wen Zhao' });
  const formula = await site.addUser('care_staff', { name: '=1+1;-2' });
  const addDraft = (date, fields) => site.addShift(date, { ...fields, draft: true });
  await addDraft('2027-10-04', { assigneeId: site.nurse.id, role: 'care_staff' });
  await addDraft('2027-10-05', { assigneeId: formula.id, startTime: '10:00', endTime: '12:00' });
  await addDraft('2027-10-30', { assigneeId: namesake.id, startTime: '20:00', endTime: '08:00' });
  await addDraft('2027-10-06', { role: 'admin' });
  await addDraft('2027-10-07', { role: 'manager' });
  return site;
};

test('importing an exported CSV changes nothing', async () => {
  const site = await createEdgeCaseRota();
  const result = await importCsv(site, await exportRota(site, 'csv'));
  assert.deepEqual(pick(result, 'added', 'unchanged'), { added: 0, unchanged: 5 });
});

for (const language of ['en', 'es']) {
  test(`a CSV exported in language ${language} restores deleted shifts exactly`, async () => {
    const site = await createEdgeCaseRota();
    await site.admin.patch('/profile', { language });
    const summarizeShift = shift =>
      pick(shift, 'departmentId', 'assigneeId', 'role', 'start', 'end');
    const shifts = await site.listShifts();
    const csv = await exportRota(site, 'csv');
    for (const { id } of shifts) await site.admin.delete(`/shifts/${id}`);
    await importCsv(site, csv);
    assert.deepEqual((await site.listShifts()).map(summarizeShift), shifts.map(summarizeShift));
  });
}

test('no CSV cell starts a formula, whether split at commas or at semicolons', async () => {
  const csv = String(await exportRota(await createEdgeCaseRota(), 'csv'));
  assert.match(csv, /'=1\+1/);
  assert.deepEqual(
    csv.split(/[,;\n]/).filter(cell => /^[\s"]*[=+\-@]/.test(cell)),
    []
  );
});

test('drafts are left out unless asked for', async () => {
  const site = await createRotaFacility(server);
  await site.addShift('2027-10-04');
  await site.addShift('2027-10-05', { draft: true });
  assert.deepEqual(String(await exportRota(site, 'csv', false)).match(/2027-\d\d-\d\d/g), [
    '2027-10-04',
  ]);
});

test('the PDF has a page for each week', async () => {
  const pdf = (await exportRota(await createEdgeCaseRota(), 'pdf')).toString('latin1');
  assert.equal(pdf.match(/\/Type \/Page\n/g).length, 4);
});

test('the wall rows show shifts, time off and counted open shifts', () => {
  const night = {
    date: '2027-10-04',
    startTime: '23:00',
    endTime: '07:00',
    typeName: 'Night',
    role: 'nurse',
    assigneeId: null,
  };
  const rota = {
    texts: TEXTS.en,
    department: { id: 'maple' },
    users: [
      { id: 'visitor', name: 'Łucja', role: 'nurse', active: true, departmentIds: ['oak'] },
      { id: 'other', name: 'Ben', role: 'nurse', active: true, departmentIds: ['oak'] },
    ],
    shifts: [{ ...night, assigneeId: 'visitor' }, night, night],
    timeOff: [{ userId: 'visitor', from: '2027-10-06', to: '2027-10-06' }],
  };
  const rows = listWallRows(rota, ['2027-10-04', '2027-10-05', '2027-10-06']);
  const formatCell = blocks =>
    blocks.map(({ title, detail }) => `${title} ${detail}`.trim()).join();
  assert.deepEqual(
    rows.map(({ title, cells }) => [title, ...cells.map(formatCell)]),
    [
      ['Łucja', '23:00 – 07:00 +1 Night', '', 'Time off'],
      ['Open shifts', '23:00 – 07:00 +1 2 × Nurse', '', ''],
    ]
  );
});

test('a nurse cannot export the rota', async () => {
  const { nurse, departmentId } = await createRotaFacility(server);
  await assert.rejects(exportRota({ admin: nurse, departmentId }, 'csv'), { status: 403 });
});
