import {
  clockIn,
  listEntries,
  parseWallTime,
  PAY_SETTINGS,
  submitTimesheet,
} from '../../server/attendance/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';

const GEOFENCE = { locationEnabled: true, lat: 53.8, lng: -1.55, geofenceMeters: 200 };
const ONE_KILOMETRE_AWAY = {
  permissions: ['geolocation'],
  geolocation: { latitude: 53.808913, longitude: -1.551742 },
};
// The lookbehind excludes the seconds of a timestamp.
const COORDINATE_PATTERN = /(?<!:)53\.80[89]|-1\.55[12]/;

const createSite = async (server, settings = {}) => {
  server.clock.set(parseWallTime('10-04 08:00'));
  const site = await server.createFacility({ ...PAY_SETTINGS, ...settings });
  return { ...site, carer: await site.addUser('care_staff', { name: 'Tomas Berg' }) };
};

/** Restarts the app, which then follows the server's clock from `wallTime`. */
const restartAt = async (server, phone, wallTime) => {
  server.clock.set(parseWallTime(wallTime).replace(':00.000Z', ':05.000Z'));
  await phone.page.reload();
  await phone.waitForSync();
};

const dumpDatabase = async ({ db }) => {
  const tableNames = await db('pgTables').where({ schemaname: 'public' }).pluck('tablename');
  return JSON.stringify(await Promise.all(tableNames.map(name => db(name))));
};

const dumpPhoneStorage = async ({ context }) =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

test('a clock-in 1 km away is saved and flagged to the manager', async ({ server, openPhone }) => {
  const { carer, addUser } = await createSite(server, GEOFENCE);
  const managerPhone = await openPhone(await addUser('manager'));
  const phone = await openPhone(carer, ONE_KILOMETRE_AWAY);
  await phone.tap('Clock in');

  await managerPhone.tap('1 clock record to check');
  await managerPhone.expectText('Away from the facility');
  await checkScreen(managerPhone, 'attendance-flagged');
  await managerPhone.tap(/^Tomas Berg/);
  await managerPhone.tap('Accept as it is');
  await managerPhone.expectText('Nothing to check');
  expect(await listEntries(carer)).toMatchObject([{ inGeofence: false }]);
});

test('no coordinates of a person reach a request, the database or the phone storage', async ({
  server,
  openPhone,
}) => {
  const { carer } = await createSite(server, GEOFENCE);
  const phone = await openPhone(null, ONE_KILOMETRE_AWAY);
  const traffic = [];
  phone.page.on('request', request =>
    traffic.push(request.url(), request.headers(), request.postData())
  );
  phone.page.on('websocket', socket => socket.on('framesent', frame => traffic.push(frame)));
  await phone.signIn(carer);

  phone.relay.disconnect();
  await phone.tap('Clock in');
  await phone.expectText('Clock-in saved');
  const queuedStorage = await dumpPhoneStorage(phone);
  phone.relay.reconnect();
  await restartAt(server, phone, '10-04 08:10');

  const dumps = [
    queuedStorage,
    await dumpPhoneStorage(phone),
    JSON.stringify(traffic),
    await dumpDatabase(server),
  ];
  for (const dump of dumps) {
    expect(dump).toMatch(/inGeofence\\*":false/);
    expect(dump).not.toMatch(COORDINATE_PATTERN);
  }
});

test('a punch in a locked period is reported to its author and the manager', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createSite(server);
  await submitTimesheet(admin);
  const phone = await openPhone(admin);
  await phone.tap('Clock in');
  await phone.tap('Sync: Check');
  await phone.expectText(/already submitted, so your hours did not change/);
  await phone.tap('I understand');
  await phone.tap('Close');

  await phone.tap('1 clock record to check');
  await phone.expectText(/The timesheet was already submitted/);
  await checkScreen(phone, 'attendance-punches');
  await phone.tap('Seen');
  await phone.expectText('Nothing to check');
});

test.describe('as care staff with location denied', () => {
  let carer;
  let phone;
  test.beforeEach(async ({ server, openPhone }) => {
    ({ carer } = await createSite(server, GEOFENCE));
    phone = await openPhone(carer, { permissions: [] });
  });

  test('a clock-in stores inGeofence empty', async () => {
    await phone.tap('Clock in');
    await phone.expectText('Clock-in saved');
    await expect.poll(() => listEntries(carer)).toMatchObject([{ inGeofence: null, flags: [] }]);
  });

  test('a second tap straight after a clock-in asks before clocking out', async () => {
    await phone.tap('Clock in');
    await phone.expectText('Clock-in saved');
    await phone.tap('Clock out');
    await phone.tap('Cancel');
    await phone.waitForSync();
    expect(await listEntries(carer)).toMatchObject([{ clockOut: null }]);
  });

  test('one tap closes a forgotten entry and clocks in, offline too', async ({ server }) => {
    await clockIn(carer, '09-30 07:00');
    await phone.expectText('You did not clock out');
    await checkScreen(phone, 'attendance-forgotten');

    phone.relay.disconnect();
    await phone.tap('Clock in');
    await phone.tap(/^Clocked in since/);
    await phone.expectText('Not sent yet');
    await checkScreen(phone, 'attendance-clock');

    phone.relay.reconnect();
    await restartAt(server, phone, '10-04 09:00');
    expect(await listEntries(carer)).toMatchObject([
      { minutes: 0, flags: ['missed_clock_out'] },
      { clockOut: null, flags: [] },
    ]);
  });

  test('an offline phone clocks out an entry that another phone opened', async ({ server }) => {
    phone.relay.disconnect();
    await clockIn(carer, '10-04 07:00');
    await phone.tap("Today's entries");
    await phone.tap('Clock out anyway');
    await phone.tap('Clock out');
    await phone.expectText('Clock-out saved');

    phone.relay.reconnect();
    await restartAt(server, phone, '10-04 09:00');
    expect(await listEntries(carer)).toMatchObject([{ clockOut: expect.any(String) }]);
  });

  test('clocking in at 08:00 and out at 16:30 shows 510 minutes', async ({ server }) => {
    await restartAt(server, phone, '10-04 08:00');
    await phone.tap('Clock in');
    await phone.expectText('Clocked in since 08:00');
    await phone.waitForSync();

    await restartAt(server, phone, '10-04 16:30');
    await phone.tap('Clocked in since 08:00');
    await phone.tap('Clock out');
    await phone.expectText('Mon 4 Oct · 08:00 – 16:30');
    await phone.tap('Timesheets');
    await phone.expectText('510 minutes');
    await checkScreen(phone, 'attendance-own-timesheet');
  });
});
