import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';

import { MAX_UNREAD_COUNT } from '../../../domain/chat/index.js';
import {
  isAccountChange,
  messageReceived,
  messagesChanged,
  roomRemoved,
  roomsFetched,
} from './events.js';

export const countsAsUnread = (message, userId) =>
  message.senderId !== userId && !message.retractedAt;

/** The room as it is after `message`. A message that the room already counts changes nothing. */
export const addMessageToRoom = (room, message, userId) => {
  if (message.seq <= room.lastSeq) return room;
  const isUnread = countsAsUnread(message, userId);
  return {
    ...room,
    lastSeq: message.seq,
    lastMessage: message,
    unread: Math.min(MAX_UNREAD_COUNT, room.unread + (isUnread ? 1 : 0)),
    unacknowledged: room.unacknowledged + (isUnread && message.urgent ? 1 : 0),
  };
};

const isLaterRevision = (message, other) =>
  Boolean(message) && message.id === other?.id && message.revision > other.revision;

// The phone can be ahead of the server's copy: a read made offline, or a retraction just received.
const mergeRoom = (stored, incoming) => {
  if (!stored) return incoming;
  const room = { ...stored, ...incoming };
  room.readSeq = Math.min(room.lastSeq, Math.max(stored.readSeq, room.readSeq));
  room.unread = Math.min(room.unread, room.lastSeq - room.readSeq);
  if (isLaterRevision(stored.lastMessage, room.lastMessage)) room.lastMessage = stored.lastMessage;
  return isEqual(stored, room) ? stored : room;
};

/** The signed-in person's rooms. `readPositions` has `{ seq, joinedSeq }` by room and user id. */
export const roomsSlice = createSlice({
  name: 'chatRooms',
  initialState: { byId: {}, readPositions: {}, isLoaded: false },
  reducers: {
    roomUpdated: (state, { payload: room }) => {
      const stored = original(state).byId[room.id];
      // An update of the counts alone has no memberIds, and must not restore a removed room.
      if (stored || room.memberIds) state.byId[room.id] = mergeRoom(stored, room);
    },
    roomRead: (state, { payload: { roomId, seq, unread } }) => {
      Object.assign(state.byId[roomId], { readSeq: seq, unread });
    },
    readPositionsReceived: (state, { payload: { roomId, positions } }) => {
      if (!state.byId[roomId]) return;
      state.readPositions[roomId] ??= {};
      const positionsByUserId = state.readPositions[roomId];
      for (const { userId, ...position } of positions) {
        const stored = positionsByUserId[userId];
        const seq = Math.max(position.seq, stored?.seq ?? 0);
        positionsByUserId[userId] = Object.assign(stored ?? {}, position, { seq });
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(roomsFetched, (state, { payload: rooms }) => {
        const stored = original(state);
        const mergedRooms = rooms.map(room => mergeRoom(stored.byId[room.id], room));
        const byId = keyBy(mergedRooms, 'id');
        const readPositions = pick(stored.readPositions, Object.keys(byId));
        return { byId, readPositions, isLoaded: true };
      })
      .addCase(roomRemoved, (state, { payload: roomId }) => {
        delete state.byId[roomId];
        delete state.readPositions[roomId];
      })
      .addCase(messageReceived, (state, { payload: { message, userId } }) => {
        const room = original(state).byId[message.roomId];
        state.byId[room.id] = addMessageToRoom(room, message, userId);
      })
      .addCase(messagesChanged, (state, { payload: { roomId, messages } }) => {
        const room = state.byId[roomId];
        if (!room) return;
        room.revision = Math.max(room.revision, messages.at(-1).revision);
        const changed = messages.find(message => isLaterRevision(message, room.lastMessage));
        if (changed) room.lastMessage = changed;
      })
      .addMatcher(isAccountChange, () => roomsSlice.getInitialState()),
});

export const { roomUpdated, roomRead, readPositionsReceived } = roomsSlice.actions;
