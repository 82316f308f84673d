import { checkScreen, expect, test } from '../support/fixtures.js';
import { createWard, enterRoom, getBubble, sendText } from './steps.js';

test('an administrator makes a group, and a member who is removed loses it at once', async ({
  server,
  openPhone,
}) => {
  const { admin, wen } = await createWard(server);
  const [adminPhone, memberPhone] = await Promise.all([openPhone(admin), openPhone(wen)]);
  const toggleWen = async () => {
    await adminPhone.tap(/^Members/);
    await adminPhone.tap(/^Wen Zhao/, 'checkbox');
    await adminPhone.tap('Done');
  };

  await adminPhone.openTab('Chats');
  await adminPhone.expectText('No chats yet');
  await checkScreen(adminPhone, 'chat-rooms-empty');
  await adminPhone.tap('New chat');
  await adminPhone.tap('Groups', 'tab');
  await adminPhone.tap('New group');
  await adminPhone.fill('Name', 'Night team');
  await toggleWen();
  await checkScreen(adminPhone, 'chat-group-form');
  await adminPhone.tap('Create group');
  await adminPhone.expectText('Night team');
  await checkScreen(adminPhone, 'chat-groups');

  await enterRoom(memberPhone, 'Night team');
  await adminPhone.tap(/^Night team 2 members/);
  await toggleWen();
  await adminPhone.tap('Save');
  await memberPhone.expectText('You are not in this chat');
  await memberPhone.tap('Back');
  await memberPhone.expectText('Maple wing');
  await expect(memberPhone.getByText('Night team')).toHaveCount(0);
});

test('a direct message reaches a colleague on a wide screen, beside their rooms', async ({
  server,
  openPhone,
}) => {
  const { ines, wen } = await createWard(server);
  const [sender, receiver] = await Promise.all([
    openPhone(ines),
    openPhone(wen, { viewport: { width: 1024, height: 768 } }),
  ]);

  await sender.openTab('Chats');
  await sender.tap('New chat');
  await checkScreen(sender, 'chat-new');
  await sender.tap(/^Wen Zhao/);
  await sendText(sender, 'Can we talk at handover?');

  await enterRoom(receiver, 'Ines Duarte');
  await expect(getBubble(receiver, 'Can we talk at handover?')).toBeInViewport();
  await expect(receiver.getByRole('button', /^Maple wing,/)).toBeInViewport();
  await expect(receiver.getField('Message')).toBeInViewport();
  expect((await receiver.getField('Message').boundingBox()).y).toBeGreaterThan(600);
  await checkScreen(receiver, 'chat-wide');

  await sender.tap('Members and files');
  await expect(sender.getByRole('button', 'Call Wen Zhao')).toBeVisible();
  await checkScreen(sender, 'chat-members');
});
