import { readFile } from 'node:fs/promises';

import {
  clockIn,
  getTimesheet,
  parseWallTime,
  PAY_SETTINGS,
  recordEntry,
  submitTimesheet,
} from '../../server/attendance/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { setUpSharedPhones } from '../support/sharedPhone.js';

let site;
let phone;
let openSecondPhone;
setUpSharedPhones(async ({ server, openPhone }) => {
  server.clock.set(parseWallTime('10-18 09:00'));
  site = await server.createFacility(PAY_SETTINGS);
  phone = await openPhone(site.admin);
  openSecondPhone = openPhone;
});

test.afterEach(() => site.admin.patch('/facility', { payPeriod: 'biweekly', ...PAY_SETTINGS }));

/** Adds someone who worked 720 minutes on the last night of the previous period. */
const addNightWorker = async name => {
  const carer = await site.addUser('care_staff', { name });
  await recordEntry(carer, '10-17 20:00', '10-18 08:00');
  return carer;
};

test('a manager approves a timesheet and exports its hours', async () => {
  const carer = await addNightWorker('Tomas Berg');
  await submitTimesheet(carer);
  await phone.tap('1 timesheet to approve');
  await phone.tap(/^Tomas Berg/);
  await phone.expectText('Sun 17 Oct · 20:00 – 08:00 +1');
  await checkScreen(phone, 'attendance-timesheet');
  await phone.tap('Approve');
  await phone.expectText('Approved by Ada Admin');

  await phone.tap('Back');
  await phone.tap('Team', 'tab');
  await phone.tap('Previous pay period');
  await phone.expectText('Approved');
  await checkScreen(phone, 'attendance-team');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export approved'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Tomas Berg,${carer.email},2027-10-04,2027-10-17,720,12.00`
  );
});

test('a manager enters a forgotten clock-out', async () => {
  const carer = await addNightWorker('Priya Nair');
  await clockIn(carer, '10-04 07:00');
  await phone.tap('1 clock record to check');
  await phone.tap(/^Priya Nair/);
  await phone.fill('Out', '15:00');
  await phone.fill('Reason', 'Checked the day book');
  await checkScreen(phone, 'attendance-entry');
  await phone.tap('Save');
  await phone.expectText('Nothing to check');
  expect((await getTimesheet(carer)).totalMinutes).toBe(720 + 480);
});

test('a manager adds an overnight entry', async () => {
  await addNightWorker('Sam Reyes');
  await phone.openTab('More');
  await phone.tap('Timesheets');
  await phone.tap('Team', 'tab');
  await phone.tap('Previous pay period');
  await phone.tap('Add entry');
  await phone.choose('Person', 'Sam Reyes');
  await phone.fill('Date', '15/10/2027');
  await phone.fill('In', '22:00');
  await phone.fill('Out', '06:30');
  await phone.fill('Reason', 'The phone was charging');
  await checkScreen(phone, 'attendance-add-entry');
  await phone.tap('Save');
  await phone.expectText('20 h 30 min');
});

test('an administrator changes the pay period', async () => {
  await phone.openTab('More');
  await phone.tap('Pay period');
  await phone.tap('One month', 'radio');
  await phone.fill('First day of any one period', '01/10/2027');
  await checkScreen(phone, 'attendance-pay-period');
  await phone.tap('Save');
  await phone.tap('Timesheets');
  await phone.expectText('Total for 1 – 31 Oct');
});

test('a submitted timesheet is returned with a comment', async () => {
  const carer = await addNightWorker('Noor Aziz');
  const carerPhone = await openSecondPhone(carer);
  await carerPhone.openTab('More');
  await carerPhone.tap('Timesheets');
  await carerPhone.tap('Previous pay period');
  await carerPhone.expectText('720 minutes');
  await carerPhone.tap('Submit');

  await phone.tap('1 timesheet to approve');
  await phone.tap(/^Noor Aziz/);
  await phone.tap('Return');
  await phone.fill('Comment', 'Friday is missing');
  await checkScreen(phone, 'attendance-return');
  await phone.tap('Return timesheet');

  await carerPhone.tap('Back');
  await carerPhone.openTab('Home');
  await carerPhone.tap(/^Your timesheet was returned/);
  await carerPhone.expectText('Returned by Ada Admin');
  await carerPhone.expectText('Friday is missing');
});
