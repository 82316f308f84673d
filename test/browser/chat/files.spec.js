import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import times from 'lodash/times.js';

import { MAX_FILE_BYTES, MESSAGE_PAGE_SIZE } from '../../../domain/chat/index.js';
import { readFixture, uploadFile } from '../../server/chat/support.js';
import { checkScreen, expect, test } from '../support/fixtures.js';
import {
  attachFiles,
  createWard,
  enterRoom,
  getBubble,
  listBubbleTexts,
  openRoomPhones,
  pickFiles,
  postMessages,
  sendText,
} from './steps.js';

const MEGABYTE = 1024 * 1024;

const createPdf = (name, size) => ({
  name,
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)], size),
});

const createPhoto = async name => ({
  name,
  buffer: await readFixture('photo-gps-sideways.jpg'),
});

test('a photo and a PDF arrive whole and in order through a dropped connection and a reload', async ({
  server,
  openPhone,
}) => {
  const { ines, wen } = await createWard(server);
  const [sender, receiver] = await openRoomPhones(openPhone, [ines, wen]);
  const pdf = createPdf('투약표 Müller 100%.pdf', 5 * MEGABYTE);

  await attachFiles(sender, 'Photos', [await createPhoto('hoist.jpg')]);
  await attachFiles(sender, 'Document', [pdf]);
  await sender.expectText('PDF · 5 MB');
  await sender.fill('Caption', 'East bathroom');
  await checkScreen(sender, 'chat-attachments');
  sender.relay.disconnectAfterBytes(2.5 * MEGABYTE);
  await sender.tap('Send');
  await expect.poll(sender.relay.isConnected).toBe(false);
  await sendText(sender, 'That is all');
  // The preview's proxy keeps each cut-off attempt open for seconds.
  await expect(getBubble(sender, pdf.name)).toContainText(/Pending|Sending/);
  await expect(getBubble(sender, 'That is all')).toContainText('Pending');
  await checkScreen(sender, 'chat-pending');

  await sender.page.reload();
  await expect(sender.getByRole('button', 'Sync: 2 to send')).toBeVisible();
  sender.relay.reconnect();
  await sender.waitForSync();
  await enterRoom(sender);
  const expectedTexts = ['East bathroom', pdf.name, 'That is all'].map(text =>
    expect.stringContaining(text)
  );
  await expect.poll(() => listBubbleTexts(receiver)).toEqual(expectedTexts);
  await expect.poll(() => listBubbleTexts(sender)).toEqual(expectedTexts);

  await receiver.tap('Open hoist.jpg');
  await expect(receiver.getByRole('img', 'hoist.jpg')).toBeAttached();
  await checkScreen(receiver, 'chat-photo-viewer');
  await receiver.tap('Close');

  await receiver.tap('Members and files');
  await receiver.tap('Files', 'tab');
  const [download] = await Promise.all([
    receiver.page.waitForEvent('download'),
    receiver.tap(/Müller.*Ines Duarte/),
  ]);
  expect(download.suggestedFilename()).toBe(pdf.name);
  expect(pdf.buffer.equals(await readFile(await download.path()))).toBe(true);
  await checkScreen(receiver, 'chat-files');
});

test('empty, oversized, cut-off and mislabelled files each get a clear result', async ({
  server,
  openPhone,
}) => {
  const { ines, listMessages } = await createWard(server);
  const [phone] = await openRoomPhones(openPhone, [ines]);
  const photo = await createPhoto('cut.jpg');

  await attachFiles(phone, 'Document', [
    createPdf('empty.pdf', 0),
    createPdf('huge.pdf', MAX_FILE_BYTES + 1),
    { ...photo, buffer: photo.buffer.subarray(0, photo.buffer.length / 2) },
    createPdf('chart.jpg', 2048),
  ]);
  await phone.expectText(
    /empty.pdf: The file is empty.\s+huge.pdf: The file is over the 10 MB limit/
  );
  await phone.tap('OK');
  await phone.tap('Send');

  await phone.expectText(/^Not sent. The photo is damaged/);
  await expect(getBubble(phone, 'chart.jpg')).toContainText(/PDF · 2 KB.*Sent/);
  await checkScreen(phone, 'chat-refused-file');
  await phone.tap('Discard');
  await phone.expectText('Discard this message?');
  await phone.tap('Discard');
  await phone.waitForSync();
  expect(await listMessages()).toMatchObject([{ mediaMime: 'application/pdf' }]);
});

test('a camera photo is previewed, and sent with its caption', async ({ server, openPhone }) => {
  const { ines, listMessages } = await createWard(server);
  const [phone] = await openRoomPhones(openPhone, [ines]);

  await phone.fill('Message', 'Frayed strap');
  await pickFiles(phone, 'Take a photo', [await createPhoto('strap.jpg')]);
  await phone.tap('Preview strap.jpg');
  await expect(phone.getByRole('img', 'strap.jpg')).toBeAttached();
  await phone.tap('Close');
  await phone.tap('Send');

  await expect
    .poll(listMessages)
    .toMatchObject([{ body: 'Frayed strap', attachment: { name: 'strap.jpg' } }]);
});

test("a retracted photo from before the phone's history leaves the room's files", async ({
  server,
  openPhone,
}) => {
  const { ines, room } = await createWard(server);
  const { buffer, name } = await createPhoto('wound.jpg');
  const { url } = await uploadFile(ines, buffer, { name });
  const laterTexts = times(3 * MESSAGE_PAGE_SIZE, index => `Entry ${index}`);
  await postMessages(ines, room, [{ kind: 'file', mediaUrl: url }, ...laterTexts]);
  const [phone] = await openRoomPhones(openPhone, [ines]);
  await phone.tap('Members and files');
  await phone.tap('Files', 'tab');
  await phone.expectText(name);

  const [message] = (await ines.get(`/chat-rooms/${room.id}/files`)).items;
  await ines.post(`/chat-messages/${message.id}/retract`);
  await phone.expectText('No files yet');
});

test('an urgent reply with a photo and a long caption keeps Send above the keyboard', async ({
  server,
  openPhone,
}) => {
  const { ines, wen, room } = await createWard(server);
  await postMessages(wen, room, ['How is the strap?']);
  const [phone] = await openRoomPhones(openPhone, [ines]);
  await getBubble(phone, 'How is the strap?').click();
  await phone.tap('Reply');
  await phone.tap('Attach or mark urgent');
  await phone.tap('Urgent');
  await pickFiles(phone, 'Take a photo', [await createPhoto('strap.jpg')]);
  await phone.fill('Caption', 'It is frayed near the buckle. '.repeat(10));

  // The area that a keyboard leaves on a small phone.
  await phone.page.setViewportSize({ width: 360, height: 340 });
  await expect(phone.getByRole('button', 'Send')).toBeInViewport({ ratio: 1 });
});
