import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import pick from 'lodash/pick.js';
import times from 'lodash/times.js';

import { generateEmail } from '../../support/server.js';
import { runImport, startRotaServer } from './support.js';

const server = await startRotaServer();
after(server.close);
const { admin, department, addUser } = await server.createFacility();

const HEADER = ['Name', 'E-mail', 'Job title', 'Department', 'Mobile', 'Contracted hours'];
const toBody = (rows, answers) => ({ rows: [HEADER, ...rows], answers });
const previewStaff = rows => admin.post('/staff-imports/preview', toBody(rows));
const importStaff = (rows, answers) => runImport(admin, '/staff-imports', toBody(rows, answers));
const findUser = async email =>
  (await admin.get('/users')).items.find(user => user.email === email);

test('an import stores every column', async () => {
  const email = generateEmail('ines');
  await importStaff([
    ['Inés Duarte', email.toUpperCase(), 'RGN', 'MAPLE WING', '07700 900123', '37,5'],
  ]);
  const expected = {
    name: 'Inés Duarte',
    role: 'nurse',
    departmentIds: [department.id],
    phone: '07700 900123',
    weeklyHours: 37.5,
  };
  assert.deepEqual(pick(await findUser(email), Object.keys(expected)), expected);
});

test('an imported person joins with the mailed invitation', async () => {
  const email = generateEmail('wen');
  await importStaff([['Wen Zhao', email, 'Carer']]);
  assert.equal((await server.acceptInvite(email, 'Wen Zhao')).role, 'care_staff');
});

test('a preview adds nobody', async () => {
  const email = generateEmail('wen');
  assert.equal((await previewStaff([['Wen Zhao', email, 'Carer']])).counts.added, 1);
  assert.equal(await findUser(email), undefined);
});

test('three rows imported twice, with one name changed, give 0 added, 1 updated, 2 unchanged', async () => {
  const rows = ['Ana', 'Ben', 'Cai'].map(name => [
    name,
    generateEmail(name),
    'Nurse',
    'Maple wing',
  ]);
  await importStaff(rows);
  rows[1][0] = 'Benjamin';
  assert.deepEqual(await importStaff(rows), { added: 0, updated: 1, unchanged: 2 });
});

test("empty cells leave a person's values as they are", async () => {
  const { email } = await addUser('nurse', { phone: '07700 900123', weeklyHours: 30 });
  const before = await findUser(email);
  await importStaff([['Renamed', email, '', '', '-', 'n/a']]);
  assert.deepEqual(await findUser(email), { ...before, name: 'Renamed' });
});

test('a new department is created once, after its question is answered', async () => {
  const emails = times(2, () => generateEmail('oak'));
  const rows = [
    ['Ana', emails[0], 'Nurse', 'Oak'],
    ['Ben', emails[1], 'Nurse', 'Maple wing; oak'],
  ];
  await importStaff(rows, [{ key: 'department:oak', value: 'create' }]);
  const [oakId] = (await findUser(emails[0])).departmentIds;
  assert.deepEqual((await findUser(emails[1])).departmentIds, [department.id, oakId].sort());
});

test('a file cannot make an administrator until that is confirmed by an answer', async () => {
  await assert.rejects(importStaff([['Ana', generateEmail('office'), 'Administrator']]), {
    code: 'unanswered_question',
  });
});

test('each problem is reported at its row and column', async () => {
  const otherFacility = await server.createFacility();
  const leaver = await addUser('nurse');
  await admin.patch(`/users/${leaver.id}`, { active: false });
  const email = generateEmail('valid');
  const { problems } = await previewStaff([
    ['Ana', email, 'Nurse'],
    [],
    ['Ben', email, 'Nurse'],
    ['', 'cai at example.org', 'Nurse'],
    ['Dev', generateEmail('dev'), 'Nurse', '', 'ask Ana', 'about 30'],
    ['Eve', otherFacility.admin.email, 'Nurse'],
    ['Fay', leaver.email, 'Nurse'],
    [admin.name, admin.email, 'Nurse'],
  ]);
  assert.deepEqual(
    problems.map(({ row, column, code }) => `${row} ${column} ${code}`),
    [
      '4 2 duplicate_email',
      '5 1 missing_name',
      '5 2 invalid_email',
      '6 5 invalid_phone',
      '6 6 invalid_weekly_hours',
      '7 2 email_taken',
      '8 1 inactive',
      '9 3 own_role',
    ]
  );
});

test('a confirmation gets 409 when the staff have changed since the preview', async () => {
  const nurse = await addUser('nurse');
  const rows = [[nurse.name, nurse.email, 'Nurse']];
  const { digest } = await previewStaff(rows);
  await admin.patch(`/users/${nurse.id}`, { role: 'manager' });
  await assert.rejects(admin.post('/staff-imports', { ...toBody(rows), digest }), {
    status: 409,
    code: 'preview_outdated',
  });
});

test('more than 1,000 people are refused', async () => {
  await assert.rejects(previewStaff(times(1001, () => ['Ana'])), {
    status: 413,
    code: 'too_many_staff',
  });
});

test('a manager cannot import staff', async () => {
  const manager = await addUser('manager');
  await assert.rejects(manager.post('/staff-imports', { ...toBody([]), digest: 'a' }), {
    status: 403,
  });
});

test('an error value is not taken for a name', async () => {
  const { problems } = await previewStaff([['#REF!', generateEmail('wen'), 'Nurse']]);
  assert.deepEqual(problems, [{ code: 'error_value', text: '#REF!', row: 2, column: 1 }]);
});
