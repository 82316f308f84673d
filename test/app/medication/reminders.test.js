import { enqueueWork, signOut } from '../../../src/actions/index.js';
import { appForegrounded, clockOffsetMeasured } from '../../../src/reducers/index.js';
import { selectRecord } from '../../../src/selectors/index.js';
import { MONDAY, toLondonInstant, TUESDAY } from '../../server/medication/support.js';
import { createMemoryDevice, createMemoryServer, startApp, waitUntil } from '../support/app.js';
import { addResidentWithOrder } from './support.js';

let server;
let device;
let order;
let resident;
let scheduled;

beforeEach(() => {
  server = createMemoryServer();
  device = createMemoryDevice();
  scheduled = [];
  device.notifications.replaceScheduled.mockImplementation(async reminders => {
    scheduled = reminders;
  });
  device.notifications.cancelAll.mockImplementation(async () => {
    scheduled = [];
  });
  ({ resident, order } = addResidentWithOrder(server, ['08:00', '20:00']));
});

/** Signs in a person who works 15:00 to 23:00 on Monday, when the server's clock says noon. */
const startAtNoon = async (role, userFields) => {
  const user = server.addUser(role, userFields);
  server.database.saveRecord('shifts', {
    assigneeId: user.id,
    status: 'assigned',
    start: toLondonInstant('15:00'),
    end: toLondonInstant('23:00'),
  });
  const app = await startApp({ api: server.api, device });
  const offsetMs = Date.parse(toLondonInstant('12:00')) - Date.now();
  app.dispatch(clockOffsetMeasured(offsetMs));
  await app.signInAs(user);

  const listInstants = screen =>
    scheduled
      .filter(({ target }) => target.screen === screen)
      .map(({ timestamp }) => new Date(timestamp + offsetMs).toISOString());
  return {
    ...app,
    listDoseInstants: () => listInstants('dueDoses'),
    listShiftInstants: () => listInstants('shift'),
  };
};

test("a nurse is reminded at each coming dose's time, by the server's clock", async () => {
  const app = await startAtNoon('nurse');
  expect(app.listDoseInstants()).toEqual([
    toLondonInstant('20:00'),
    toLondonInstant('08:00', TUESDAY),
    toLondonInstant('20:00', TUESDAY),
  ]);
});

test('a person is reminded an hour before their own shift', async () => {
  const app = await startAtNoon('manager');
  expect(app.listShiftInstants()).toEqual([toLondonInstant('14:00')]);
});

test('a reminder names no resident and no drug', async () => {
  await startAtNoon('nurse');
  expect(scheduled[0].title).toBe('1 dose is due');
  expect(JSON.stringify(scheduled)).not.toMatch(/Margaret|Ellis|Amlodipine/);
});

test("reminders are in the person's language", async () => {
  await startAtNoon('nurse', { language: 'es' });
  expect(scheduled[0].title).toBe('1 dosis pendiente');
});

test.each([
  ['a nurse with dose reminders off', 'nurse', { notifyDoses: false }, 0, 1],
  ['a nurse with shift reminders off', 'nurse', { notifyShifts: false }, 3, 0],
  ['a nurse who is quiet off shift', 'nurse', { quietOffShift: true }, 1, 1],
  ['care staff who are named on no order', 'care_staff', {}, 0, 1],
  ['a manager', 'manager', {}, 0, 1],
])('the reminders of %s follow their role and choices', async (name, role, fields, ...expected) => {
  const app = await startAtNoon(role, fields);
  expect([app.listDoseInstants().length, app.listShiftInstants().length]).toEqual(expected);
});

test('an order stopped at noon loses its 20:00 reminder', async () => {
  const app = await startAtNoon('nurse');
  server.database.saveRecord('med-orders', {
    ...order,
    status: 'stopped',
    stoppedAt: toLondonInstant('12:00'),
  });
  await waitUntil(() => selectRecord(app.getState(), 'med-orders', order.id).stoppedAt);
  expect(app.listDoseInstants()).toEqual([]);
});

test('a dose during an away period has no reminder', async () => {
  const awayPeriods = [
    { from: toLondonInstant('11:00'), until: toLondonInstant('12:00', TUESDAY) },
  ];
  server.database.saveRecord('residents', { ...resident, awayPeriods });
  const app = await startAtNoon('nurse');
  expect(app.listDoseInstants()).toEqual([toLondonInstant('20:00', TUESDAY)]);
});

test('a dose held while offline loses its reminder', async () => {
  const app = await startAtNoon('nurse');
  device.setNetwork(false);
  const body = { id: 'entry', medOrderId: order.id, date: MONDAY, time: '20:00', result: 'held' };
  await app.dispatch(enqueueWork({ resource: 'mar-entries', path: '/mar-entries', body }));
  await waitUntil(() => app.listDoseInstants().length === 2);
  expect(app.listDoseInstants()).not.toContain(toLondonInstant('20:00'));
});

test('returning to the foreground schedules the same reminders again', async () => {
  const app = await startAtNoon('nurse');
  const expected = scheduled;
  scheduled = [];
  app.dispatch(appForegrounded());
  await waitUntil(() => scheduled.length > 0);
  expect(scheduled).toEqual(expected);
});

test('signing out cancels every reminder', async () => {
  const app = await startAtNoon('nurse');
  await app.dispatch(signOut());
  await waitUntil(() => device.notifications.cancelAll.mock.calls.length > 0);
  expect(scheduled).toEqual([]);
});

test('the permission is requested once, after sign-in', async () => {
  device.permissions.check.mockResolvedValue('undetermined');
  const app = await startAtNoon('nurse');
  app.dispatch(appForegrounded());
  await waitUntil(() => app.getState().runtime.pullStatus === 'succeeded');
  expect(device.permissions.request.mock.calls).toEqual([['notifications']]);
});

test('a denied permission is not requested again', async () => {
  device.permissions.check.mockResolvedValue('denied');
  await startAtNoon('nurse');
  expect(device.permissions.request).not.toHaveBeenCalled();
});
