import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_DRAFT } from '../../reducers/index.js';
import { selectAccountId } from '../session.js';
import { selectMessages } from './messages.js';
import { selectAreRoomsLoaded, selectRoomsById } from './rooms.js';

export const selectOutboxItems = state => state.chatOutbox.items;

/** Everyone's unsent messages. A refused one counts only while its author can act on it. */
export const selectUnsentMessages = createSelector(
  [selectOutboxItems, selectAccountId],
  (items, accountId) =>
    items.filter(item => !item.ack && (!item.error || item.accountId === accountId))
);

const selectOwnOutboxItems = createSelector(
  [selectOutboxItems, selectAccountId],
  (items, accountId) => items.filter(item => item.accountId === accountId)
);

export const selectHasRefusedMessage = state =>
  selectOwnOutboxItems(state).some(item => item.error);

export const selectWaitingMessageCount = state =>
  selectOwnOutboxItems(state).filter(item => !item.ack && !item.error).length;

/** The signed-in person's outbox items for a room that its history does not show yet. */
export const selectPendingMessages = createSelector(
  [selectOwnOutboxItems, selectMessages, (state, roomId) => roomId],
  (items, messages, roomId) => {
    const isInHistory = ({ clientId, senderId }) =>
      messages.some(message => message.clientId === clientId && message.senderId === senderId);
    return items.filter(item => item.roomId === roomId && !isInHistory(item));
  }
);

/** The signed-in person's refused items for rooms of which they are no longer a member. */
export const selectUndeliverableItems = createSelector(
  [selectOwnOutboxItems, selectRoomsById, selectAreRoomsLoaded],
  (items, roomsById, areRoomsLoaded) =>
    items.filter(item => areRoomsLoaded && item.error && !roomsById[item.roomId])
);

export const selectWasTransmitted = (state, clientId) =>
  clientId in state.chatOutbox.transmittedIds;

/** A fraction while the item's file is being uploaded, else undefined. */
export const selectUploadProgress = (state, clientId) =>
  state.chatActivity.uploadProgress[clientId];

export const getDraftKey = ({ accountId, roomId }) => `${accountId} ${roomId}`;

export const selectDraftKey = (state, roomId) =>
  getDraftKey({ accountId: selectAccountId(state), roomId });

export const selectDraftByKey = (state, draftKey) =>
  state.chatOutbox.drafts[draftKey] ?? EMPTY_DRAFT;

export const selectDraft = (state, roomId) =>
  selectDraftByKey(state, selectDraftKey(state, roomId));

/** The local files of everyone's drafts and outbox items. */
export const selectOutboxFiles = state =>
  [
    ...selectOutboxItems(state).map(item => item.file),
    ...Object.values(state.chatOutbox.drafts).flatMap(draft => [...draft.files, draft.voice?.file]),
  ].filter(Boolean);
