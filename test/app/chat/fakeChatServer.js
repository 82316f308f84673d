import { randomUUID } from 'node:crypto';

import cloneDeep from 'lodash/cloneDeep.js';
import omit from 'lodash/omit.js';

import { ApiError } from '../../../domain/index.js';
import { createMemoryServer } from '../support/app.js';

/** The part of docs/chat-api.md that the phone's sync uses, over the in-memory API. */
export const createFakeChatServer = () => {
  const server = createMemoryServer();
  const rooms = new Map();
  const sockets = new Set();
  const uploads = new Map();

  const broadcast = (userIds, frame) =>
    [...sockets]
      .filter(({ userId }) => userIds.includes(userId))
      .forEach(({ onFrame }) => onFrame(cloneDeep(frame)));

  const describeRoom = ({ messages, readSeqs, ...room }, userId) => {
    const readSeq = readSeqs[userId] ?? 0;
    const received = messages.filter(each => each.senderId !== userId && !each.retractedAt);
    return {
      ...room,
      readSeq,
      lastSeq: messages.length,
      lastMessage: messages.at(-1) ?? null,
      unread: received.filter(({ seq }) => seq > readSeq).length,
      unacknowledged: received.filter(({ urgent }) => urgent).length,
    };
  };

  const getRoom = (roomId, userId) => {
    const room = rooms.get(roomId);
    if (!room?.memberIds.includes(userId)) throw new ApiError(404, 'not_found', 'No such room');
    return room;
  };

  const postMessage = (senderId, fields) => {
    const { messages, memberIds } = getRoom(fields.roomId, senderId);
    const stored = messages.find(({ clientId }) => clientId === fields.clientId);
    if (stored) return stored;
    const upload = uploads.get(fields.mediaUrl);
    if (fields.mediaUrl && upload?.userId !== senderId) {
      throw new ApiError(404, 'upload_not_found', 'No such upload');
    }
    const message = {
      clientId: randomUUID(),
      kind: 'text',
      urgent: false,
      ...fields,
      id: randomUUID(),
      senderId,
      seq: messages.length + 1,
      sentAt: new Date().toISOString(),
      attachment: upload ? { name: upload.name, size: upload.size } : null,
      revision: 0,
    };
    messages.push(message);
    broadcast(memberIds, { type: 'message.new', message });
    return message;
  };

  const handleFrame = ({ userId, onFrame }, { type, ...fields }) => {
    const { roomId, clientId } = fields;
    try {
      const room = getRoom(roomId, userId);
      if (type === 'read') {
        room.readSeqs[userId] = fields.seq;
        const counts = omit(describeRoom(room, userId), 'memberIds');
        broadcast([userId], { type: 'room.updated', room: counts });
        broadcast(room.memberIds, { type: 'room.read', userId, ...fields });
      } else {
        const { id, seq } = postMessage(userId, fields);
        onFrame({ type: 'message.ack', clientId, id, roomId, seq });
      }
    } catch (error) {
      onFrame({ type: 'error', clientId, status: error.status, ...error.toJSON() });
    }
  };

  const listItems = (userId, { path, query: { after, before = Infinity, limit = 50 } = {} }) => {
    const [, , roomId, listName] = path.split('/');
    if (!roomId) {
      const ownRooms = [...rooms.values()].filter(room => room.memberIds.includes(userId));
      return ownRooms.map(room => describeRoom(room, userId));
    }
    const { messages, readSeqs } = getRoom(roomId, userId);
    if (listName === 'message-changes') return messages.filter(({ revision }) => revision > after);
    if (listName === 'read-positions') {
      return Object.entries(readSeqs).map(([id, seq]) => ({ userId: id, seq }));
    }
    if (after !== undefined) return messages.slice(after, after + limit);
    return messages.filter(({ seq }) => seq < before).slice(-limit);
  };

  const api = {
    ...server.api,
    request: async (userId, request) =>
      request.path.startsWith('/chat-rooms')
        ? cloneDeep({ items: listItems(userId, request) })
        : server.api.request(userId, request),
    upload: async (userId, { file }) => {
      const url = `/media/${randomUUID()}`;
      uploads.set(url, { ...file, userId });
      return { url, mime: file.mime };
    },
    openSocket: async (userId, handlers) => {
      const socket = { userId, ...handlers };
      const { close } = await server.api.openSocket(userId, handlers);
      sockets.add(socket);
      return {
        send: frame => queueMicrotask(() => handleFrame(socket, frame)),
        close: () => sockets.delete(socket) && close(),
      };
    },
  };

  return {
    ...server,
    api,
    uploads,
    postMessage,
    addRoom: members => {
      const memberIds = members.map(({ id }) => id);
      const room = { id: randomUUID(), kind: 'group', name: 'Mrs Hall', memberIds, revision: 0 };
      rooms.set(room.id, Object.assign(room, { messages: [], readSeqs: {} }));
      for (const userId of memberIds) {
        broadcast([userId], { type: 'room.updated', room: describeRoom(room, userId) });
      }
      return room;
    },
    removeMember: (roomId, userId) => {
      const room = rooms.get(roomId);
      room.memberIds = room.memberIds.filter(id => id !== userId);
      broadcast([userId], { type: 'room.removed', roomId });
    },
    retractMessage: ({ roomId, seq }) => {
      const room = rooms.get(roomId);
      room.revision += 1;
      const cleared = { body: null, mediaUrl: null, retractedAt: new Date().toISOString() };
      const message = Object.assign(room.messages[seq - 1], cleared, { revision: room.revision });
      broadcast(room.memberIds, { type: 'message.updated', message });
    },
  };
};
