import { addMinutes } from '../../../domain/index.js';
import { markRoomRead } from '../../../src/actions/chat/index.js';
import { appBackgrounded, roomFocused } from '../../../src/reducers/index.js';
import { SCREENS } from '../../../src/routes.js';
import { createChatFixture } from './fixtures.js';

let chat;
let phone;

beforeEach(() => {
  chat = createChatFixture();
});

const startPhone = async (preferences = {}) => {
  const user = chat.server.database.saveRecord('users', { ...chat.ben, ...preferences });
  phone = await chat.startPhone(user);
};
const listShown = () => phone.device.notifications.show.mock.calls.flat();
const listChannels = () => listShown().map(({ channel }) => channel);

test('a notification names the sender, but neither the text nor the room', async () => {
  await startPhone();
  chat.post({ body: 'Mrs Hall refused her warfarin' });
  expect(listShown()).toEqual([
    {
      id: `chat-messages-${chat.room.id}`,
      channel: 'messages',
      title: '1 new message',
      body: 'Latest from Ana',
      target: { screen: SCREENS.ROOM, params: { roomId: chat.room.id } },
    },
  ]);
});

test('messages from before sign-in are not announced', async () => {
  chat.postMany(3);
  await startPhone();
  expect(listShown()).toEqual([]);
});

test('missed messages are announced once', async () => {
  await startPhone();
  phone.device.setNetwork(false);
  chat.postMany(5);
  phone.device.setNetwork(true);
  await phone.waitForSeq(5);
  expect(listShown()).toMatchObject([{ title: '5 new messages' }]);
});

test('an own message is not announced', async () => {
  await startPhone();
  await phone.sendText('Mine');
  await phone.waitForSeq(1);
  expect(listShown()).toEqual([]);
});

test('the open room is announced only while the app is in the background', async () => {
  await startPhone();
  phone.dispatch(roomFocused(chat.room.id));
  chat.post();
  phone.dispatch(appBackgrounded());
  chat.post();
  expect(listShown()).toMatchObject([{ title: '2 new messages' }]);
});

test('an urgent message is announced in the open room too', async () => {
  await startPhone();
  phone.dispatch(roomFocused(chat.room.id));
  chat.post({ urgent: true });
  expect(listChannels()).toEqual(['urgent']);
});

test.each([{ notifyMessages: false }, { quietOffShift: true }])(
  'with %j, someone off shift is alerted only to urgent messages',
  async preferences => {
    await startPhone(preferences);
    chat.post();
    chat.post({ urgent: true });
    expect(listChannels()).toEqual(['urgent']);
  }
);

test('quietOffShift does not silence someone on shift', async () => {
  const now = new Date().toISOString();
  chat.server.database.saveRecord('shifts', {
    departmentId: chat.server.department.id,
    assigneeId: chat.ben.id,
    status: 'assigned',
    start: addMinutes(now, -60),
    end: addMinutes(now, 60),
  });
  await startPhone({ quietOffShift: true });
  chat.post();
  expect(listChannels()).toEqual(['messages']);
});

test('reading the room dismisses its notification', async () => {
  await startPhone();
  chat.post();
  phone.dispatch(markRoomRead(chat.room.id, 1));
  expect(phone.device.notifications.dismiss).toHaveBeenCalledWith(listShown()[0].id);
});
