import { recordPunch } from '../../../src/actions/attendance/index.js';
import { signOut } from '../../../src/actions/index.js';
import { fetchSucceeded } from '../../../src/reducers/index.js';
import { selectOpenEntry, selectOwnEntries } from '../../../src/selectors/attendance/index.js';
import { selectQueueItems } from '../../../src/selectors/index.js';
import { createMemoryServer, startApp } from '../support/app.js';

/** An app with a signed-in carer, whose queue does not drain. */
const startOfflineApp = async (facilityFields = {}) => {
  const server = createMemoryServer();
  server.database.saveRecord('facilities', { ...server.facility, ...facilityFields });
  const app = await startApp(server);
  await app.signInAs(server.addUser('care_staff'));
  app.device.setNetwork(false);

  const switchUser = async () => {
    await app.dispatch(signOut());
    app.device.setNetwork(true);
    await app.signInAs(server.addUser('nurse'));
  };
  return { ...app, switchUser };
};

test('the position is not requested while the facility has location disabled', async () => {
  const { dispatch, device } = await startOfflineApp();
  await dispatch(recordPunch({ kind: 'in' }));
  expect(device.location.getPosition).not.toHaveBeenCalled();
});

test('a queued clock-in and clock-out show as one closed entry', async () => {
  const { dispatch, getState } = await startOfflineApp();
  await dispatch(recordPunch({ kind: 'in' }));
  await dispatch(recordPunch({ kind: 'out' }));
  const [clockIn, clockOut] = selectQueueItems(getState()).map(({ body }) => body.at);
  expect(selectOwnEntries(getState())).toMatchObject([{ clockIn, clockOut }]);
});

test('a queued clock-in is not applied again once its entry has been pulled', async () => {
  const { dispatch, getState } = await startOfflineApp();
  await dispatch(recordPunch({ kind: 'in', forgotClockOut: true }));
  const storedEntry = { ...selectOpenEntry(getState()), version: 1 };
  dispatch(fetchSucceeded({ resource: 'time-entries', records: [storedEntry] }));
  expect(selectOwnEntries(getState())).toEqual([storedEntry]);
});

test("a colleague's unsent clock-in does not clock the next person in", async () => {
  const { dispatch, getState, switchUser } = await startOfflineApp();
  await dispatch(recordPunch({ kind: 'in' }));
  await switchUser();
  expect(selectQueueItems(getState())).toHaveLength(1);
  expect(selectOpenEntry(getState())).toBeNull();
});

test('a punch is not queued as someone who signed in during its location check', async () => {
  const { dispatch, getState, device, switchUser } = await startOfflineApp({
    locationEnabled: true,
  });
  device.location.getPosition.mockImplementation(switchUser);
  const punch = dispatch(recordPunch({ kind: 'in' }));
  await expect(punch).rejects.toMatchObject({ code: 'punch_interrupted' });
  expect(selectQueueItems(getState())).toEqual([]);
});
