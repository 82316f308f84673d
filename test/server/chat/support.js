import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';

import { createChatClient } from '../../../dev/chatClient.js';
import { waitUntil } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

export { uploadFile } from '../../../dev/chatClient.js';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n1 0 obj <<>> endobj\ntrailer <<>>\n%%EOF\n');

export const readFixture = name => readFile(new URL(`../../fixtures/${name}`, import.meta.url));

export const listStoredFiles = async ({ settings }) =>
  (await readdir(settings.MEDIA_DIR, { recursive: true })).sort();

export const createGroup = (admin, members, fields = {}) =>
  admin.post('/chat-rooms', {
    name: 'Handover',
    memberIds: members.map(({ id }) => id),
    ...fields,
  });

export const listHistory = async (client, room, query = '') =>
  (await client.get(`/chat-rooms/${room.id}/messages?${query}`)).items;

/** Opens the socket of `client`, with helpers that act on `room`. */
export const connectToRoom = async (client, room) => {
  const connection = await openTestSocket(client);
  const chat = createChatClient(connection.socket);
  const listFrames = type => connection.frames.filter(frame => frame.type === type);
  const listMessages = () =>
    listFrames('message.new')
      .map(frame => frame.message)
      .filter(({ roomId }) => roomId === room.id);

  return {
    ...connection,
    listFrames,
    listMessages,
    sendWithoutAck: fields =>
      connection.send({
        type: 'message.send',
        roomId: room.id,
        clientId: randomUUID(),
        kind: 'text',
        ...fields,
      }),
    sendMessage: fields => chat.sendMessage({ roomId: room.id, ...fields }),
    markRead: seq => chat.markRead(room.id, seq),
    waitForMessages: count => waitUntil(() => listMessages().length >= count && listMessages()),
  };
};

/** Like connectToRoom, but retries for as long as a recovering server refuses the socket. */
export const reconnectToRoom = (client, room) =>
  waitUntil(async () => {
    const connection = await connectToRoom(client, room).catch(() => null);
    return (await connection?.isAccepted()) && connection;
  });

/** A new group of `members`. Resolves to the room followed by each member's connection. */
export const openGroup = async (admin, members) => {
  const room = await createGroup(admin, members);
  return [room, ...(await Promise.all(members.map(member => connectToRoom(member, room))))];
};
