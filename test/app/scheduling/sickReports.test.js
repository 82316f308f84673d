import { SCREENS } from '../../../src/routes.js';
import { selectRecord } from '../../../src/selectors/index.js';
import { createMemoryServer, startApp, waitUntil } from '../support/app.js';

const REPORT = { id: 'report', type: 'drop', sick: true, status: 'pending', shiftId: 'early' };

const startPhone = async role => {
  const server = createMemoryServer();
  const [user, colleague] = [server.addUser(role), server.addUser('care_staff')];
  const app = await startApp({ api: server.api });
  await app.signInAs(user);
  const receiveReport = async (fields = {}) => {
    const report = { ...REPORT, requesterId: colleague.id, requestNote: 'Migraine', ...fields };
    server.database.saveRecord('shift-requests', report);
    await waitUntil(
      () => selectRecord(app.getState(), 'shift-requests', report.id)?.status === report.status
    );
  };
  return { user, notifications: app.device.notifications, receiveReport };
};

test("a manager's notification opens the cover page and has no name or reason", async () => {
  const { notifications, receiveReport } = await startPhone('manager');
  await receiveReport();
  expect(notifications.show.mock.calls.flat()).toEqual([
    {
      id: 'cover-early',
      channel: 'urgent',
      title: 'A shift needs cover',
      body: 'Tap to see who is free.',
      target: { screen: SCREENS.SHIFT_COVER, params: { shiftId: 'early' } },
    },
  ]);
});

test('the notification is dismissed once the report is decided', async () => {
  const { notifications, receiveReport } = await startPhone('manager');
  await receiveReport();
  await receiveReport({ status: 'approved' });
  expect(notifications.dismiss).toHaveBeenCalledWith('cover-early');
});

test.each(['manager', 'nurse'])('a %s is not notified of their own report', async role => {
  const { user, notifications, receiveReport } = await startPhone(role);
  await receiveReport({ requesterId: user.id });
  expect(notifications.show).not.toHaveBeenCalled();
});
