import { listViolations } from '../../domain/rotaTools/listViolations.js';
import { createWorkbook } from '../../server/rotaTools/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import { chooseFile, MONDAY_MORNING, openNextWeek, tapWeekAction } from './steps.js';

const NURSES = ['Amara Okoye', 'Inés Duarte', 'Wen Zhao', 'Łucja Nowak', 'Hana Kim'];
const CARERS = ['Tomas Berg', 'Priya Nair', 'Sam Reyes', 'Noor Aziz', 'Ben Cole'];
const STAFF_ROWS = [
  ['Larkfield House staff'],
  [null],
  ['Full name', 'E-mail', 'Job title', 'Unit', 'Contracted hours', 'Payroll no.'],
  ...NURSES.map((name, index) => [name, `nurse${index}@example.org`, 'RGN', 'Maple wing', 40]),
  ...CARERS.map((name, index) => [name, `carer${index}@example.org`, 'HCA', 'Maple', 40]),
];

const importStaff = async phone => {
  const workbook = await createWorkbook([
    { sheet: 'Cover', data: [['Confidential']] },
    { sheet: 'Staff', data: STAFF_ROWS },
  ]);
  await phone.openTab('More');
  await phone.tap('Staff');
  await phone.tap('Import');
  await checkScreen(phone, 'rota-tools-import-staff');
  await chooseFile(phone, 'Staff list.xlsx', workbook);
  await phone.tap('Accept the suggestion');
  await phone.expectText('10 to add');
  await phone.tap('People', 'tab');
  await checkScreen(phone, 'rota-tools-staff-preview');
  await phone.tap('Import');
  await phone.tap('Import now');
  await phone.expectText('10 added, 0 updated, 0 unchanged');
  await phone.tap('Back');
};

const setMinimums = async phone => {
  await phone.tap('Rota settings');
  await phone.tap(/^Minimum staffing/);
  for (const role of ['Nurse', 'Care staff']) {
    await phone.tap(role, 'tab');
    for (const shiftType of [/^Early/, /^Late/, /^Night/]) {
      await phone.tap(shiftType);
      await phone.tap('One more: Every day');
      await phone.tap('Save');
    }
  }
  await phone.tap('Back');
  await phone.tap('Back');
};

const fillFourWeeks = async phone => {
  await tapWeekAction(phone, 'Fill open shifts');
  await phone.tap('4', 'radio');
  await checkScreen(phone, 'rota-tools-fill');
  await phone.tap('Make a proposal');
  await phone.expectText('No open shifts to fill');
  await checkScreen(phone, 'rota-tools-fill-empty');
  await phone.tap('Start again');
  await phone.tap('Add open shifts for the minimums');
  await phone.expectText(/^168 /);
  await phone.tap('Make a proposal');
  await phone.expectText('Fills 168 of 168 open shifts');
  await checkScreen(phone, 'rota-tools-fill-people');
  await phone.tap('Assign 168 shifts');
};

test('an empty facility gets from a staff spreadsheet to a published four-week rota', async ({
  server,
  openPhone,
}) => {
  server.clock.set(MONDAY_MORNING);
  const { admin, facility } = await server.createFacility();
  const phone = await openPhone(admin);

  await importStaff(phone);
  await setMinimums(phone);
  await openNextWeek(phone);
  await fillFourWeeks(phone);
  await tapWeekAction(phone, 'Publish this and later weeks');
  await phone.tap('Publish');
  await phone.expectText('168 shifts published');

  const nurse = await server.acceptInvite('nurse0@example.org', NURSES[0]);
  const { items: shifts } = await nurse.get('/shifts?from=2027-10-04&to=2027-10-31');
  const { items: users } = await nurse.get('/users');
  const assignments = shifts.map(({ id, assigneeId }) => ({ shiftId: id, assigneeId }));
  expect(shifts.filter(({ status }) => status === 'assigned')).toHaveLength(168);
  expect(listViolations({ facility, users, timeOff: [], openShifts: shifts }, assignments)).toEqual(
    []
  );
});
