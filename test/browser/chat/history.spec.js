import times from 'lodash/times.js';

import { checkScreen, expect, test } from '../support/fixtures.js';
import { createWard, getBubble, openRoomPhones, postMessages, sendText } from './steps.js';

const createNumberedTexts = count => times(count, index => `Entry ${index + 1}`);

test('a room opens at the unread line, and only what was seen is marked read', async ({
  server,
  openPhone,
}) => {
  const { ines, wen, room } = await createWard(server);
  await postMessages(ines, room, createNumberedTexts(120));
  const [phone] = await openRoomPhones(openPhone, [wen]);
  const getUnreadCount = async () => (await wen.get(`/chat-rooms/${room.id}`)).unread;

  await expect(phone.getByText('New messages')).toBeInViewport();
  await expect(phone.getByText('Entry 1')).toBeInViewport();
  await expect.poll(getUnreadCount).toBeLessThan(120);
  expect(await getUnreadCount()).toBeGreaterThan(100);
  await checkScreen(phone, 'chat-unread');

  await phone.tap(/^\d+ unread$/);
  await expect(phone.getByText('Entry 120')).toBeInViewport();
  await expect.poll(getUnreadCount).toBe(0);
});

test('the notice of an urgent message does not cover the unread line', async ({
  server,
  openPhone,
}) => {
  const { ines, wen, room } = await createWard(server);
  await postMessages(wen, room, ['Read 1', 'Read 2', 'Read 3']);
  await postMessages(ines, room, [...createNumberedTexts(30), { body: 'Fall', urgent: true }]);
  const [phone] = await openRoomPhones(openPhone, [wen]);

  const notice = await phone.getByRole('button', /acknowledge/).boundingBox();
  const unreadLine = await phone.getByText('New messages').boundingBox();
  expect(unreadLine.y).toBeGreaterThanOrEqual(notice.y + notice.height);
  await checkScreen(phone, 'chat-urgent-notice');
});

test('a long history pages as it scrolls, and search reaches any part of it', async ({
  server,
  openPhone,
}) => {
  const { ines, room } = await createWard(server);
  await postMessages(ines, room, createNumberedTexts(1200));
  const [phone] = await openRoomPhones(openPhone, [ines]);
  const openSearchResult = async text => {
    await phone.getByRole('searchbox', 'Search messages').fill(text);
    await phone.tap(new RegExp(`^${text} `));
    await expect(getBubble(phone, text).getByText(text, { exact: true })).toBeInViewport();
  };

  await phone.getByText('Entry 1200').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -500);
    expect(await phone.getByText(/^Entry 10\d\d$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(await phone.page.getByTestId('message').count()).toBeLessThan(50);

  await phone.tap('Members and files');
  await phone.tap('Search messages');
  await openSearchResult('Entry 777');

  await phone.tap('Back');
  await phone.tap('Search messages');
  await openSearchResult('Entry 177');
  await checkScreen(phone, 'chat-earlier-messages');
  await phone.tap('Close');
  await phone.tap('Back');
  await checkScreen(phone, 'chat-search');
});

test('a retracted message leaves the search results', async ({ server, openPhone }) => {
  const { ines, wen, room, listMessages } = await createWard(server);
  await postMessages(ines, room, ['Insulin given in room 4', 'Insulin given in room 5']);
  const phone = await openPhone(wen);
  await phone.openTab('Chats');
  await phone.tap('Search messages');
  await phone.getByRole('searchbox', 'Search messages').fill('insulin');
  await phone.expectText('Insulin given in room 4');

  const [mistake] = await listMessages();
  await ines.post(`/chat-messages/${mistake.id}/retract`);
  await expect(phone.getByText('Insulin given in room 4')).toHaveCount(0);
});

test('messages missed with the room open start at an unread line, and sending goes to the end', async ({
  server,
  openPhone,
}) => {
  const { ines, wen, room } = await createWard(server);
  const [phone] = await openRoomPhones(openPhone, [wen]);
  await postMessages(
    ines,
    room,
    times(15, index => `Live ${index + 1}`)
  );
  await expect(phone.getByText('Live 15')).toBeInViewport();
  await expect.poll(async () => (await wen.get(`/chat-rooms/${room.id}`)).unread).toBe(0);

  phone.relay.disconnect();
  await postMessages(ines, room, createNumberedTexts(60));
  phone.relay.reconnect();
  await phone.expectText(/^5\d unread$/);
  await expect(phone.getByText('New messages')).toBeInViewport();

  await sendText(phone, 'Caught up');
  await expect(getBubble(phone, 'Caught up')).toBeInViewport();
  await phone.tap('Attach or mark urgent');
  await phone.expectText('Document');
  await expect(getBubble(phone, 'Caught up')).toBeInViewport({ ratio: 0.9 });
});

test('messages missed after a quote was followed still start at an unread line', async ({
  server,
  openPhone,
}) => {
  const { ines, wen, room, listMessages } = await createWard(server);
  await postMessages(wen, room, ['Where is the sling?']);
  const [question] = await listMessages();
  await postMessages(wen, room, [{ body: 'Found it', replyToId: question.id }]);
  const [phone] = await openRoomPhones(openPhone, [wen]);
  await phone.tap('You Where is the sling?');

  phone.relay.disconnect();
  await postMessages(ines, room, createNumberedTexts(40));
  phone.relay.reconnect();
  await expect(phone.getByText('New messages')).toBeInViewport();
});
