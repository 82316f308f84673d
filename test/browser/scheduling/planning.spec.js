import { createRota } from '../../server/scheduling/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';

const MONDAY_MORNING = '2027-10-04T04:30:00.000Z';

const fillShiftForm = async (phone, date, startTime, endTime) => {
  await phone.tap('Add shift');
  await phone.fill('Date', date);
  await phone.fill('Start', startTime);
  await phone.fill('End', endTime);
  await phone.choose('Person', 'Ana Silva');
};

test('a manager adds, edits and cancels shifts with the form', async ({ server, openPhone }) => {
  const { manager, ana, addShift, listShifts } = await createRota(server, MONDAY_MORNING);
  await addShift(ana, '2027-10-05');
  const phone = await openPhone(manager);
  await phone.openTab('Schedule');

  await test.step('an overlapping shift is refused, and what was typed is kept', async () => {
    await fillShiftForm(phone, '07/10/2027', '19:00', '09:00');
    await phone.expectText('+1: ends the next day');
    await phone.tap('Save');

    await fillShiftForm(phone, '08/10/2027', '07:00', '15:00');
    await phone.tap('Save');
    await phone.expectText('Overlaps existing shift');
    await expect(phone.getField('End')).toHaveValue('15:00');
    await checkScreen(phone, 'scheduling-form');
    await phone.tap(/^Person:/);
    await expect(phone.getByRole('radio', /^Ana Silva/)).toContainText('Has a shift at that time');
    await checkScreen(phone, 'scheduling-assignee');
    expect(await listShifts('2027-10-07', '2027-10-10')).toHaveLength(1);
  });
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Discard');

  await test.step('a published shift is edited, then cancelled', async () => {
    await phone.tap(/^Ana Silva, Tue 5 Oct/);
    await phone.tap('Edit');
    await phone.tap('Night', 'checkbox');
    await phone.tap('Save');
    await phone.expectText('Tue 5 Oct · 07:00 – 15:00 → Tue 5 Oct · 23:00 – 07:00 +1');

    await phone.tap('Cancel shift');
    await phone.expectText('Cancel this shift?');
    await phone.tap('Cancel shift');
    await phone.expectText('Restore shift');
    await phone.tap('Back');
    await expect(phone.getByRole('button', 'Ana Silva, Tue 5 Oct')).toBeVisible();
  });
});

test('a manager plans and publishes a week, and staff get it live', async ({
  server,
  openPhone,
}) => {
  const { manager, ana, listShifts } = await createRota(server, MONDAY_MORNING);
  const [phone, anaPhone] = await Promise.all([openPhone(manager), openPhone(ana)]);
  await phone.openTab('Schedule');

  await test.step('add a draft in two taps', async () => {
    await phone.tap('Ana Silva, Mon 4 Oct');
    await checkScreen(phone, 'scheduling-cell');
    await phone.tap(/Late 15:00/);
  });

  await test.step('repeat it after a preview', async () => {
    await phone.tap('Ana Silva, Mon 4 Oct, 15:00 – 23:00, Late, Draft');
    await phone.tap('Repeat');
    await phone.tap('Wed', 'checkbox');
    await phone.fill('Number of weeks', '1');
    await checkScreen(phone, 'scheduling-repeat');
    await phone.tap('Preview');
    await phone.expectText('This adds 1 draft');
    await checkScreen(phone, 'scheduling-repeat-preview');
    await phone.tap('Add 1 draft');
  });

  await test.step('go on past a warning', async () => {
    await phone.tap('Ana Silva, Tue 5 Oct');
    await phone.tap(/Early.*Only 8 h of rest/);
    await phone.tap('Assign anyway');
  });

  await test.step('publish', async () => {
    await anaPhone.expectText('No shift today');
    await phone.tap('Publish 3 changes');
    await phone.tap('Publish');
    await anaPhone.expectText('15:00 – 23:00');
    await anaPhone.tap('Your shifts have changed 1 update to read');
    await expect(anaPhone.getByText('New')).toHaveCount(3);
    await checkScreen(anaPhone, 'scheduling-notices');
    await anaPhone.tap('Mark as read');
    await anaPhone.expectText('15:00 – 23:00');
    await expect(anaPhone.getByText('Your shifts have changed')).toBeHidden();
  });

  await test.step('copy the week, then undo the copy', async () => {
    await phone.tap('Next week');
    await phone.tap('Copy last week');
    await phone.expectText('This adds 3 drafts');
    await checkScreen(phone, 'scheduling-copy');
    await phone.tap('Add 3 drafts');
    await phone.tap('Week actions');
    await checkScreen(phone, 'scheduling-menu');
    await phone.tap('Undo adding 3 drafts');
    await phone.tap('Delete');
    await phone.expectText('3 drafts deleted');
    expect(await listShifts('2027-10-11', '2027-10-17')).toEqual([]);
  });
});

test("a new shift type's minimum shows as a shortfall and becomes an open shift", async ({
  server,
  openPhone,
}) => {
  const { manager } = await createRota(server, MONDAY_MORNING);
  const phone = await openPhone(manager);
  await phone.openTab('More');
  await phone.tap('Rota settings');
  await checkScreen(phone, 'scheduling-settings');
  await phone.tap(/^Shift types/);
  await phone.tap('Add shift type');
  const typeFields = { Name: 'Twilight', Code: 'T', Start: '17:00', End: '21:30' };
  for (const [label, text] of Object.entries(typeFields)) await phone.fill(label, text);
  await checkScreen(phone, 'scheduling-type');
  await phone.tap('Save');
  await phone.expectText('17:00 – 21:30');
  await checkScreen(phone, 'scheduling-types');

  await phone.tap('Back');
  await phone.tap(/^Minimum staffing/);
  await phone.tap(/^Twilight/);
  await phone.tap('One more: Friday');
  await phone.tap('One more: Saturday');
  await checkScreen(phone, 'scheduling-minimum');
  await phone.tap('Save');
  await expect(phone.getByRole('button', 'Twilight 0 0 0 0 1 1 0')).toBeVisible();
  await checkScreen(phone, 'scheduling-minimums');

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.openTab('Schedule');
  await phone.tap('Cover, Sat 9 Oct, 1 nurse short');
  await phone.tap('Add open shifts for this day');
  await phone.expectText('Open shift');
  await phone.tap('Close');
  await phone.tap('Add 1 open shift');
  await expect(
    phone.getByRole('button', 'Open, Fri 8 Oct, 17:00 – 21:30, Nurse, Draft')
  ).toBeVisible();
  await checkScreen(phone, 'scheduling-week');
  await phone.tap('Cover, Fri 8 Oct, 1 nurse short');
  await phone.expectText('Needs 1. Short 17:00 – 21:30');
  await checkScreen(phone, 'scheduling-shortfall');
  await phone.tap('17:00 – 21:30 · Nurse Open shift');
  await expect(phone.getByRole('button', 'Assign Ana Silva')).toBeVisible();
});

test("the grid follows the facility's first weekday and a person's weekly hours", async ({
  server,
  openPhone,
}) => {
  const { manager } = await createRota(server, MONDAY_MORNING);
  const phone = await openPhone(manager, { viewport: { width: 1024, height: 768 } });
  await phone.openTab('Schedule');
  await phone.tap('Week actions');
  await phone.tap('Rota settings');
  await phone.tap(/^Working limits/);
  await phone.choose('First day of the week', 'Sun');
  await checkScreen(phone, 'scheduling-limits');
  await phone.tap('Save');
  await phone.tap(/^Hours and phones/);
  await checkScreen(phone, 'scheduling-hours');
  await phone.tap(/^Ana Silva/);
  await phone.fill('Weekly hours', '22.5');
  await checkScreen(phone, 'scheduling-person-hours');
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.expectText('3 – 9 Oct');
  await phone.expectText('Care staff · 0 of 22.5 h');
  await checkScreen(phone, 'scheduling-week-wide');
});
