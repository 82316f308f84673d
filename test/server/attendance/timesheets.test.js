import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import Papa from 'papaparse';

import { PAY_PERIODS } from '../../../domain/accounts/index.js';
import { getPayPeriod } from '../../../domain/attendance/index.js';
import { listDates } from '../../../domain/index.js';
import { startTestServer } from '../../support/server.js';
import {
  approveTimesheet,
  clockIn,
  correctEntry,
  createManagedFacility,
  getTimesheet,
  listEntries,
  parseWallTime,
  PAY_SETTINGS,
  recordEntry,
  submitTimesheet,
} from './support.js';

const server = await startTestServer();
after(server.close);
const { addUser, manager } = await createManagedFacility(server);

const exportRows = async (client, date = '2027-10-04') =>
  Papa.parse(String(await client.get(`/timesheets/export?date=${date}`)), {
    header: true,
    skipEmptyLines: true,
  }).data;

test("a night over a period's end counts once, in the period of its clock-in", async () => {
  const carer = await addUser('care_staff');
  await recordEntry(carer, '10-17 20:00', '10-18 08:00');
  assert.equal((await getTimesheet(carer, '2027-10-17')).totalMinutes, 720);
  assert.equal((await getTimesheet(carer, '2027-10-18')).totalMinutes, 0);
});

test("a period starts at midnight in the facility's time zone", async () => {
  const carer = await addUser('care_staff');
  await recordEntry(carer, '10-18 00:00', '10-18 08:00');
  assert.equal((await getTimesheet(carer, '2027-10-18')).totalMinutes, 480);
});

test('concurrent reads make one timesheet', async () => {
  const carer = await addUser('care_staff');
  const timesheets = await Promise.all([1, 2, 3, 4].map(() => getTimesheet(carer)));
  assert.equal(uniq(timesheets.map(({ id }) => id)).length, 1);
});

test('the team list has a person who never opened their timesheet', async () => {
  const carer = await addUser('care_staff');
  await recordEntry(carer, '10-04 08:00', '10-04 16:30');
  const { items } = await manager.get('/timesheets?date=2027-10-04&all=true');
  assert.equal(items.find(({ userId }) => userId === carer.id).totalMinutes, 510);
});

test('a period with an open entry cannot be submitted', async () => {
  const carer = await addUser('care_staff');
  await clockIn(carer, '10-04 08:00');
  await assert.rejects(submitTimesheet(carer), { status: 409, code: 'entry_open' });
});

test('of a concurrent clock-in and submission, exactly one succeeds', async () => {
  const carer = await addUser('care_staff');
  const { id } = await getTimesheet(carer);
  const results = await Promise.allSettled([
    clockIn(carer, '10-04 08:00'),
    carer.post(`/timesheets/${id}/submit`),
  ]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('a draft cannot be approved', async () => {
  const { id } = await getTimesheet(await addUser('care_staff'));
  await assert.rejects(manager.post(`/timesheets/${id}/approve`), { code: 'timesheet_status' });
});

test('an approved timesheet locks its entries until it is returned', async () => {
  const carer = await addUser('care_staff');
  const entry = await recordEntry(carer, '10-04 08:00', '10-04 16:30');
  const changes = { clockOut: parseWallTime('10-04 17:00') };
  const { id } = await approveTimesheet(manager, carer);
  await assert.rejects(correctEntry(manager, entry, changes), {
    status: 409,
    code: 'entry_locked',
  });
  await manager.post(`/timesheets/${id}/return`, { comment: 'Monday is short' });
  await correctEntry(manager, entry, changes);
  assert.equal((await getTimesheet(carer)).totalMinutes, 540);
});

test('a forgotten clock-out blocks approval until a manager corrects it', async () => {
  const carer = await addUser('care_staff');
  await clockIn(carer, '10-04 07:00');
  await recordEntry(carer, '10-05 07:00', '10-05 15:00');
  await assert.rejects(approveTimesheet(manager, carer), { status: 409, code: 'entry_flagged' });

  await manager.post(`/timesheets/${(await getTimesheet(carer)).id}/return`);
  const [forgotten] = await listEntries(carer);
  await correctEntry(manager, forgotten, { clockOut: parseWallTime('10-04 15:00') });
  assert.equal((await approveTimesheet(manager, carer)).totalMinutes, 960);
});

test('a 24-hour entry blocks approval', async () => {
  const carer = await addUser('care_staff');
  await recordEntry(carer, '10-04 07:00', '10-05 07:00');
  await assert.rejects(approveTimesheet(manager, carer), { code: 'entry_flagged' });
});

test('staff cannot approve, list everyone or export', async () => {
  const nurse = await addUser('nurse');
  await assert.rejects(approveTimesheet(nurse, nurse), { code: 'forbidden' });
  await assert.rejects(nurse.get('/timesheets?all=true'), { code: 'forbidden' });
  await assert.rejects(exportRows(nurse), { code: 'forbidden' });
});

test('a manager cannot approve their own timesheet while another manager exists', async () => {
  await assert.rejects(approveTimesheet(manager, manager), { status: 403, code: 'own_timesheet' });
});

test('the only manager approves their own timesheet', async () => {
  const { admin } = await server.createFacility(PAY_SETTINGS);
  assert.equal((await approveTimesheet(admin, admin)).status, 'approved');
});

test('a manager submits for someone only once they are deactivated', async () => {
  const site = await server.createFacility(PAY_SETTINGS);
  const { id, userId } = await getTimesheet(await site.addUser('care_staff'));
  await assert.rejects(site.admin.post(`/timesheets/${id}/submit`), { status: 403 });
  await site.admin.patch(`/users/${userId}`, { active: false });
  assert.equal((await site.admin.post(`/timesheets/${id}/submit`)).status, 'submitted');
});

test('the export has approved hours only', async () => {
  const site = await server.createFacility(PAY_SETTINGS);
  const nurse = await site.addUser('nurse', { name: 'Nowak, Łucja' });
  for (const user of [nurse, site.admin]) await recordEntry(user, '10-04 08:00', '10-04 16:30');
  await approveTimesheet(site.admin, nurse);
  await submitTimesheet(site.admin);
  assert.deepEqual(
    (await exportRows(site.admin)).map(row => [row.Name, row.Minutes, row.Hours]),
    [['Nowak, Łucja', '510', '8.50']]
  );
});

for (const name of ['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nB']) {
  test(`the export writes the name ${JSON.stringify(name)} as text`, async () => {
    const nurse = await addUser('nurse', { name });
    await approveTimesheet(manager, nurse);
    assert.equal(
      (await exportRows(manager)).find(row => row.Email === nurse.email).Name,
      `'${name}`
    );
  });
}

test('a new pay period and time zone leave an approved timesheet unchanged', async () => {
  const { admin } = await server.createFacility(PAY_SETTINGS);
  await recordEntry(admin, '10-17 20:00', '10-18 08:00');
  const approved = await approveTimesheet(admin, admin);
  await admin.patch('/facility', { payPeriod: 'weekly', timezone: 'Pacific/Tongatapu' });
  assert.deepEqual(await admin.get(`/timesheets/${approved.id}`), approved);
});

const exportApprovedShift = async () => {
  const { admin } = await server.createFacility(PAY_SETTINGS);
  await recordEntry(admin, '10-04 08:00', '10-04 16:30');
  await approveTimesheet(admin, admin);
  return { admin, rows: await exportRows(admin) };
};

test('a second export of a period has the same rows', async () => {
  const { admin, rows } = await exportApprovedShift();
  assert.deepEqual(await exportRows(admin), rows);
});

test("exported hours are not payable again in a new pay period's export", async () => {
  const { admin } = await exportApprovedShift();
  await admin.patch('/facility', { payPeriod: 'monthly', payPeriodAnchor: '2027-10-01' });
  const [row] = await exportRows(admin);
  assert.deepEqual([row.Minutes, row.Hours, row['Minutes exported before']], ['0', '0.00', '510']);
});

test('the exports count every entry once after any changes of pay period and time zone', async () => {
  const dates = listDates('2027-10-02', '2027-10-20');
  const changes = fc.record({
    payPeriod: fc.constantFrom(...PAY_PERIODS),
    payPeriodAnchor: fc.constantFrom(...dates),
    timezone: fc.constantFrom('Europe/London', 'Pacific/Tongatapu', 'America/Los_Angeles'),
  });
  const approveDrafts = async (admin, date) => {
    for (const { id } of (await admin.get(`/timesheets?date=${date}&status=draft`)).items) {
      await admin.post(`/timesheets/${id}/submit`);
      await admin.post(`/timesheets/${id}/approve`);
    }
  };

  const property = fc.asyncProperty(fc.tuple(changes, changes), async settingsList => {
    const { admin } = await server.createFacility(PAY_SETTINGS);
    for (const day of ['10-03', '10-04', '10-11', '10-17', '10-18']) {
      await recordEntry(admin, `${day} 00:30`, `${day} 01:30`);
      await recordEntry(admin, `${day} 22:30`, `${day} 23:30`);
    }
    // Payroll keeps the latest export of each period.
    const rowsByPeriod = {};
    const exportPeriod = async date => {
      const { from, to } = getPayPeriod(await admin.get('/facility'), date);
      await approveDrafts(admin, date);
      rowsByPeriod[`${from} ${to}`] = await exportRows(admin, date);
    };
    for (const settings of settingsList) {
      await exportPeriod(settings.payPeriodAnchor);
      await admin.patch('/facility', settings);
    }
    const periodStarts = listDates('2027-09-01', dates.at(-1)).map(
      date => getPayPeriod(settingsList.at(-1), date).from
    );
    for (const from of uniq(periodStarts)) await exportPeriod(from);
    assert.equal(
      sumBy(Object.values(rowsByPeriod).flat(), row => Number(row.Minutes)),
      600
    );
  });
  await fc.assert(property, { seed: 5, numRuns: 8 });
});
