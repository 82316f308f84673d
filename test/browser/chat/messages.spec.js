import { addMinutes } from '../../../domain/index.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import {
  createWard,
  enterRoom,
  getBubble,
  openRoomPhones,
  postMessages,
  sendText,
} from './steps.js';

test('a message is read, answered and retracted, on both phones', async ({ server, openPhone }) => {
  const { ines, wen } = await createWard(server);
  const [sender, reader] = await openRoomPhones(openPhone, [ines, wen]);

  await sendText(sender, 'Room 12 needs help');
  await sender.expectText(/· Read$/);
  await reader.getByText('Room 12 needs help').click();
  await reader.tap('Reply');
  await sendText(reader, 'On my way');
  await expect(getBubble(sender, 'On my way')).toContainText('Room 12 needs help');

  await sender.tap(/· Read$/);
  await sender.expectText('Read by');
  await checkScreen(sender, 'chat-message-sheet');
  await sender.tap('Retract');
  await sender.expectText('Retract this message?');
  await sender.tap('Retract');
  await expect(reader.getByText('Message retracted')).toHaveCount(2);
  await expect(reader.getByText('Room 12 needs help')).toHaveCount(0);
  await checkScreen(reader, 'chat-retracted');
});

test('the sender of an urgent message can call whoever has not acknowledged it', async ({
  server,
  openPhone,
}) => {
  const { ines, wen } = await createWard(server);
  const [[sender], receiver] = await Promise.all([
    openRoomPhones(openPhone, [ines]),
    openPhone(wen),
  ]);

  await sender.tap('Attach or mark urgent');
  await sender.tap('Urgent');
  await sendText(sender, 'The hoist is out of use');
  await sender.tap(/0 of 1 acknowledged/);
  await sender.expectText('Not reached yet');
  await expect(sender.getByRole('button', 'Call Wen Zhao')).toBeVisible();
  await checkScreen(sender, 'chat-urgent-sheet');

  await receiver.tap('Unread messages: 1, 1 urgent');
  await receiver.expectText('Ines Duarte: The hoist is out of use');
  await checkScreen(receiver, 'chat-rooms');
  await receiver.tap(/^Maple wing, 1 unread, Urgent/);
  await receiver.tap('Acknowledge');
  await sender.expectText('Acknowledged');
  await expect(sender.getByText('Not reached yet')).toHaveCount(0);
});

test('someone who joined after a message is not counted as its recipient', async ({
  server,
  openPhone,
}) => {
  const { ines, room, addUser } = await createWard(server);
  await postMessages(ines, room, ['Lunch is late', { body: 'Fall in room 4', urgent: true }]);
  await addUser('nurse', { name: 'Noor Aziz' });
  const [phone] = await openRoomPhones(openPhone, [ines]);

  await phone.expectText(/^0 of 1 acknowledged/);
  await expect(getBubble(phone, 'Lunch is late')).toContainText('Sent');
});

test("another department's open shift is posted, asked for and shown as covered", async ({
  server,
  openPhone,
}) => {
  const { admin, ines, wen, addUser, department } = await createWard(server);
  const manager = await addUser('manager', { name: 'Mara Okoye' });
  const createShift = (startMinutes, fields) => {
    const start = addMinutes(`${new Date().toISOString().slice(0, 16)}:00Z`, startMinutes);
    const shift = { departmentId: department.id, start, end: addMinutes(start, 480) };
    return manager.post('/shifts', { ...shift, ...fields });
  };
  await createShift(-60, { role: 'care_staff', assigneeId: wen.id });
  const otherDepartment = await admin.post('/departments', { name: 'Cedar wing' });
  await createShift(24 * 60, { role: 'nurse', departmentId: otherDepartment.id });
  const [poster, nurse] = await openRoomPhones(openPhone, [manager, ines]);
  await nurse.expectText('1 on shift now');

  await poster.tap('Attach or mark urgent');
  await checkScreen(poster, 'chat-attach-menu');
  await poster.tap('Open shift');
  await checkScreen(poster, 'chat-open-shifts');
  await poster.tap(/Nurse · Cedar wing/);
  await poster.tap('Offer and post');
  await nurse.tap('Offer to take it');
  await nurse.expectText('You offered · waiting for a manager');
  await poster.expectText('Open · 1 offer to decide');

  const [request] = (await manager.get('/shift-requests')).items;
  await manager.post(`/shift-requests/${request.id}/approve`, {});
  await nurse.expectText('This shift is yours');
  await poster.expectText('Covered by Ines Duarte');
  await checkScreen(poster, 'chat-shift-card');
  await poster.tap('View shift');
  await poster.expectText('Ines Duarte');
});

test('a draft is kept through a reload', async ({ server, openPhone }) => {
  const { ines } = await createWard(server);
  const [phone] = await openRoomPhones(openPhone, [ines]);
  await phone.fill('Message', 'Half written');
  await phone.tap('Back');
  await phone.expectText('Draft: Half written');
  await checkScreen(phone, 'chat-rooms-draft');

  await phone.page.reload();
  await enterRoom(phone);
  await expect(phone.getField('Message')).toHaveValue('Half written');
});
