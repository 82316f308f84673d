import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';

import { filterBySearch } from '../../utilities/index.js';
import { selectReadPositions, selectRoom, selectUserId } from './rooms.js';

const EMPTY_LIST = [];

/** Identifies a message as a draft, in the outbox and once stored. */
export const getMessageKey = ({ roomId, senderId, clientId }) =>
  `${roomId}:${senderId}:${clientId}`;

const hasAcknowledged = (message, userId) =>
  message.acknowledgements?.some(each => each.userId === userId) ?? false;

export const needsAcknowledgement = (message, userId) =>
  message.urgent && message.senderId !== userId && !hasAcknowledged(message, userId);

export const selectHistory = (state, roomId) => state.chatHistory.byRoomId[roomId];

export const selectMessages = (state, roomId) =>
  selectHistory(state, roomId)?.messages ?? EMPTY_LIST;

export const selectFirstSeq = (state, roomId) => selectMessages(state, roomId)[0]?.seq ?? 1;

export const selectMessage = (state, roomId, seq) =>
  selectMessages(state, roomId)[seq - selectFirstSeq(state, roomId)];

const getSearchText = ({ body, kind, attachment }) =>
  [body, kind === 'file' ? attachment?.name : ''].join(' ');

/** The messages on the phone that match `searchText`, newest first. `roomId` is optional. */
export const selectMatchingMessages = createSelector(
  [
    state => state.chatHistory.byRoomId,
    (state, searchText) => searchText,
    (state, searchText, roomId) => roomId,
  ],
  (historyByRoomId, searchText, roomId) => {
    const messages = Object.values(historyByRoomId)
      .flatMap(history => history.messages)
      .filter(message => !roomId || message.roomId === roomId);
    return orderBy(
      filterBySearch(messages, searchText, getSearchText),
      ['sentAt', 'seq'],
      ['desc', 'desc']
    );
  }
);

export const selectNewestUnacknowledged = createSelector(
  [selectMessages, selectUserId],
  (messages, userId) => messages.findLast(message => needsAcknowledgement(message, userId))
);

const selectRecipientsByState = createSelector(
  [
    (state, message) => selectRoom(state, message.roomId)?.memberIds ?? EMPTY_LIST,
    (state, message) => selectReadPositions(state, message.roomId),
    (state, message) => message,
  ],
  (memberIds, readPositions, message) => {
    const acknowledgedIds = new Set(message.acknowledgements?.map(({ userId }) => userId));
    const hasJoinedLater = userId => readPositions[userId]?.joinedSeq >= message.seq;
    const isRecipient = userId =>
      acknowledgedIds.has(userId) || (userId !== message.senderId && !hasJoinedLater(userId));
    const [reachedIds, unreachedIds] = partition(memberIds.filter(isRecipient), userId =>
      message.urgent ? acknowledgedIds.has(userId) : readPositions[userId]?.seq >= message.seq
    );
    return { reachedIds, unreachedIds };
  }
);

/**
 * The recipients of an own or urgent message as `{ reachedIds, unreachedIds }`, else null. An
 * urgent message has reached those who acknowledged it, and any other those who read it.
 */
export const selectMessageReceipts = (state, message) => {
  const { seq, retractedAt, urgent, senderId } = message;
  const hasReceipts = urgent || (seq && !retractedAt && senderId === selectUserId(state));
  return hasReceipts ? selectRecipientsByState(state, message) : null;
};
