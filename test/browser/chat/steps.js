import { writeFile } from 'node:fs/promises';

import { connectToRoom, listHistory } from '../../server/chat/support.js';
import { expect, test } from '../support/fixtures.js';

/** A facility whose Maple wing room has the nurse Ines and the carer Wen. */
export const createWard = async server => {
  const facility = await server.createFacility();
  const [ines, wen] = await Promise.all([
    facility.addUser('nurse', { name: 'Ines Duarte' }),
    facility.addUser('care_staff', { name: 'Wen Zhao', phone: '07700 900123' }),
  ]);
  const [room] = (await ines.get('/chat-rooms')).items;
  return { ...facility, ines, wen, room, listMessages: () => listHistory(ines, room) };
};

/** Sends messages as `client`, in order, and waits for their acks. A string is a text. */
export const postMessages = async (client, room, contents) => {
  const connection = await connectToRoom(client, room);
  await Promise.all(
    contents.map(content =>
      connection.sendMessage(typeof content === 'string' ? { body: content } : content)
    )
  );
  connection.close();
};

export const enterRoom = async (phone, name = 'Maple wing') => {
  await phone.openTab('Chats');
  await phone.tap(new RegExp(`^${name},`));
  await expect(phone.getByRole('heading', name)).toBeVisible();
  return phone;
};

/** Signs each person in on a phone of their own, and opens Maple wing there. */
export const openRoomPhones = (openPhone, people) =>
  Promise.all(people.map(async person => enterRoom(await openPhone(person))));

export const sendText = async (phone, text) => {
  await phone.fill('Message', text);
  await phone.tap('Send');
};

// Playwright passes a path to the browser as it is, but decodes a buffer slowly in the page.
const writeOutputFile = async ({ name, buffer }) => {
  const path = test.info().outputPath(name);
  await writeFile(path, buffer);
  return path;
};

/** Taps the button that opens a picker or the camera, and answers it with `files`. */
export const pickFiles = async (phone, buttonName, files) => {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(buttonName),
  ]);
  await chooser.setFiles(await Promise.all(files.map(writeOutputFile)));
};

export const attachFiles = async (phone, menuItem, files) => {
  await phone.tap('Attach or mark urgent');
  await pickFiles(phone, menuItem, files);
};

export const getBubble = ({ page }, text) =>
  page.getByTestId('message').filter({ hasText: text, visible: true });

/** The bubbles' texts from top to bottom. The list recycles elements out of document order. */
export const listBubbleTexts = ({ page }) =>
  page
    .getByTestId('message')
    .evaluateAll(bubbles =>
      bubbles
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(bubble => bubble.innerText)
    );
