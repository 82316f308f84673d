import { createSlice, original } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { createTransform } from 'redux-persist';

import { MAX_MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE } from '../../../domain/chat/index.js';
import { CACHE_PERSIST_CONFIG } from '../cacheConfig.js';
import {
  isAccountChange,
  messageReceived,
  messagesChanged,
  roomClosed,
  roomRemoved,
  roomsFetched,
} from './events.js';

const EMPTY_HISTORY = { messages: [], revision: 0 };
const SAVE_INTERVAL_MS = 200;

export const getLastSeq = messages => messages.at(-1)?.seq ?? 0;

const applyRevisions = (messages, changedMessages) => {
  const changedBySeq = keyBy(changedMessages, 'seq');
  return messages.map(message =>
    changedBySeq[message.seq]?.revision > message.revision ? changedBySeq[message.seq] : message
  );
};

// Where joining the two would leave a gap, the newer one is kept.
const mergePage = (messages, page) => {
  if (messages.length === 0 || page[0].seq > getLastSeq(messages) + 1) return page;
  if (getLastSeq(page) < messages[0].seq - 1) return messages;
  return [
    ...page.filter(({ seq }) => seq < messages[0].seq),
    ...applyRevisions(messages, page),
    ...page.filter(({ seq }) => seq > getLastSeq(messages)),
  ];
};

// Reads the plain array, because Immer's proxies are slow on a long one.
const updateMessages = (state, roomId, getNextMessages) => {
  const history = original(state).byRoomId[roomId] ?? EMPTY_HISTORY;
  const messages = getNextMessages(history.messages);
  if (messages.length > 0) state.byRoomId[roomId] = { ...history, messages };
};

/**
 * Each room's `messages`, oldest first and always with consecutive `seq` values, so that no gap
 * can be hidden. They include every change up to the room's `revision` as stored here.
 */
export const historySlice = createSlice({
  name: 'chatHistory',
  initialState: { byRoomId: {} },
  reducers: {
    pageReceived: (state, { payload: { roomId, page } }) => {
      if (page.length > 0) updateMessages(state, roomId, messages => mergePage(messages, page));
    },
    revisionReached: (state, { payload: { roomId, revision } }) => {
      if (state.byRoomId[roomId]) state.byRoomId[roomId].revision = revision;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messageReceived, (state, { payload: { message } }) =>
        updateMessages(state, message.roomId, messages =>
          message.seq === getLastSeq(messages) + 1 ? [...messages, message] : messages
        )
      )
      .addCase(messagesChanged, (state, { payload }) =>
        updateMessages(state, payload.roomId, messages =>
          applyRevisions(messages, payload.messages)
        )
      )
      .addCase(roomClosed, (state, { payload: roomId }) =>
        updateMessages(state, roomId, messages => messages.slice(-MAX_MESSAGE_PAGE_SIZE))
      )
      .addCase(roomsFetched, (state, { payload: rooms }) => {
        const roomsById = keyBy(rooms, 'id');
        // A history is ahead of its room after the server is restored from a backup.
        state.byRoomId = pickBy(
          original(state).byRoomId,
          ({ messages }, roomId) => roomsById[roomId]?.lastSeq >= getLastSeq(messages)
        );
      })
      .addCase(roomRemoved, (state, { payload: roomId }) => {
        delete state.byRoomId[roomId];
      })
      .addMatcher(isAccountChange, () => historySlice.getInitialState()),
});

export const { pageReceived, revisionReached } = historySlice.actions;

const keepNewestPage = history => ({
  ...history,
  messages: history.messages.slice(-MESSAGE_PAGE_SIZE),
});

export const HISTORY_PERSIST_CONFIG = {
  ...CACHE_PERSIST_CONFIG,
  throttle: SAVE_INTERVAL_MS,
  transforms: [
    createTransform(byRoomId => mapValues(byRoomId, keepNewestPage), null, {
      whitelist: ['byRoomId'],
    }),
  ],
};
