import { readFile } from 'node:fs/promises';

import { createRotaFacility } from '../../server/rotaTools/support.js';
import { checkScreen, expect, test as baseTest } from '../support/fixtures.js';
import { chooseFile, MONDAY_MORNING, openNextWeek, tapWeekAction } from './steps.js';

const test = baseTest.extend({
  site: async ({ server }, provide) => {
    server.clock.set(MONDAY_MORNING);
    await provide(await createRotaFacility(server));
  },
});

const ROTA_CSV = 'October rota\nName;04/10/2027;05/10/2027;06/10/2027\nWen;L;7am-3pm;06:00-23:00\n';

const downloadFile = async (phone, buttonName) => {
  const download = phone.page.waitForEvent('download');
  await phone.tap(buttonName);
  return readFile(await (await download).path(), 'utf8');
};

test('a rota is imported once its questions are answered, and can be undone', async ({
  site,
  openPhone,
}) => {
  const phone = await openPhone(site.admin);
  await openNextWeek(phone);
  await tapWeekAction(phone, 'Import a rota');
  await checkScreen(phone, 'rota-tools-import-rota');
  await chooseFile(phone, 'Menu.csv', 'Lunch,Supper');
  await phone.expectText(/^No column of names was found/);
  await checkScreen(phone, 'rota-tools-refused-file');
  await phone.tap('Start again');
  await chooseFile(phone, 'October.csv', ROTA_CSV);
  await phone.expectText('2 questions to answer first');
  await expect(phone.getByRole('button', 'Import')).toBeDisabled();
  await checkScreen(phone, 'rota-tools-questions');

  await phone.tap(/is the day or the month first/);
  await checkScreen(phone, 'rota-tools-answer');
  await phone.tap('Day first', 'radio');
  await phone.tap('Accept the suggestion');
  await phone.tap('Problems', 'tab');
  await phone.expectText('Row 3, column D');
  await checkScreen(phone, 'rota-tools-problems');
  await phone.tap('Shifts', 'tab');
  await checkScreen(phone, 'rota-tools-rota-preview');

  await test.step('going back asks before it discards the answers', async () => {
    await phone.tap('Back');
    await phone.tap('Keep editing');
  });

  await phone.tap('Import');
  await phone.tap('Import now');
  await phone.expectText('2 draft shifts added');
  await checkScreen(phone, 'rota-tools-imported');
  expect((await site.listShifts()).map(({ start }) => start)).toEqual([
    '2027-10-04T14:00:00.000Z',
    '2027-10-05T06:00:00.000Z',
  ]);

  await phone.tap('Undo the import');
  await expect.poll(site.listShifts).toEqual([]);
});

test('a week is filled and exported', async ({ site, openPhone }) => {
  await site.addShift('2027-10-04', {
    startTime: '20:00',
    endTime: '08:00',
    assigneeId: site.nurse.id,
  });
  await site.addShift('2027-10-05', { startTime: '08:00', endTime: '16:00' });
  await site.addShift('2027-10-07');
  await site.addShift('2027-10-08');
  const phone = await openPhone(site.admin);
  await openNextWeek(phone);

  await test.step('a proposal explains what stays open, and an unticked shift is not assigned', async () => {
    await tapWeekAction(phone, 'Fill open shifts');
    await phone.tap('Make a proposal');
    await phone.expectText('4 – 10 Oct · Maple wing');
    await phone.tap('Open (1)', 'tab');
    await phone.expectText('Short rest: 1 person');
    await checkScreen(phone, 'rota-tools-unfilled');

    await phone.tap('Shifts', 'tab');
    await phone.tap(/Thu 7 Oct/, 'checkbox');
    await checkScreen(phone, 'rota-tools-fill-shifts');
    await phone.tap('Assign 1 shift');
    await phone.tap('Assign');
    await phone.expectText('1 shift assigned');
    expect((await site.listShifts()).map(({ status }) => status)).toEqual([
      'assigned',
      'open',
      'open',
      'assigned',
    ]);
  });

  await test.step('the week downloads as a PDF and as CSV', async () => {
    await tapWeekAction(phone, 'Print or export');
    await checkScreen(phone, 'rota-tools-export');
    expect(await downloadFile(phone, 'Open the PDF')).toMatch(/^%PDF-/);
    expect(await downloadFile(phone, 'Open the CSV file')).toContain(
      '2027-10-08,07:00,15:00,Early,Wen Zhao'
    );
  });
});

test("a nurse's calendar address works until they turn it off", async ({
  server,
  site,
  openPhone,
}) => {
  const phone = await openPhone(site.nurse);
  await phone.openTab('More');
  await phone.tap('Shifts in my calendar');
  await phone.expectText('Your shifts in your own calendar');
  await checkScreen(phone, 'rota-tools-calendar-off');
  await phone.tap('Create my address');
  const { pathname, search } = new URL(await phone.getByText(/calendar\.ics/).textContent());
  const getFeedStatus = async () =>
    (await server.anonymous.request('GET', pathname + search)).status;
  await checkScreen(phone, 'rota-tools-calendar');
  expect(await getFeedStatus()).toBe(200);

  await phone.tap('Turn off');
  await phone.expectText('Stop the current address?');
  await phone.tap('Turn off');
  await expect.poll(getFeedStatus).toBe(404);
});
