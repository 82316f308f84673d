import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';

import { messagesChanged } from './events.js';

const RETRACTED_QUOTE = { body: null, attachmentName: null, retracted: true };

export const EMPTY_DRAFT = { text: '', replyTo: null, urgent: false, files: [], voice: null };

/**
 * What people have written and the server has not stored. It belongs to its author and outlives
 * sign-out. Drafts and items share a storage key, so that sending a draft is one write.
 *
 * An item has the fields of a message, and:
 * - `accountId`: its author, as whom it is sent.
 * - `file`: the local file, if any. `mediaUrl` is set once that is uploaded.
 * - `retryReason`: the server's error on the last upload, when that is retried automatically.
 * - `error`: the server's refusal. The item then waits for its author to retry or discard it.
 * - `ack`: `{ id, seq }` once stored. The item stays until the room's history shows the message.
 *
 * `transmittedIds` marks each item whose frame was written to a socket, so that the server may have
 * stored it. It is separate from the items, whose changes render the room's list again.
 */
export const outboxSlice = createSlice({
  name: 'chatOutbox',
  initialState: { items: [], drafts: {}, transmittedIds: {} },
  reducers: {
    draftChanged: (state, { payload: { draftKey, ...changes } }) => {
      const draft = { ...EMPTY_DRAFT, ...state.drafts[draftKey], ...changes };
      if (isEqual(draft, EMPTY_DRAFT)) delete state.drafts[draftKey];
      else state.drafts[draftKey] = draft;
    },
    outboxItemsAdded: (state, { payload: items }) => {
      state.items.push(...items);
    },
    outboxItemChanged: (state, { payload: { clientId, ...changes } }) => {
      const item = state.items.find(each => each.clientId === clientId);
      if (item) Object.assign(item, changes);
    },
    outboxItemTransmitted: (state, { payload: clientId }) => {
      state.transmittedIds[clientId] = true;
    },
    outboxItemRetried: (state, { payload: clientId }) => {
      const item = state.items.find(each => each.clientId === clientId);
      if (item) item.error = null;
    },
    outboxItemRemoved: (state, { payload: clientId }) => {
      state.items = state.items.filter(item => item.clientId !== clientId);
      delete state.transmittedIds[clientId];
    },
  },
  extraReducers: builder =>
    builder.addCase(messagesChanged, (state, { payload: { messages } }) => {
      const retractedIds = messages.filter(({ retractedAt }) => retractedAt).map(({ id }) => id);
      for (const { replyTo } of [...Object.values(state.drafts), ...state.items]) {
        if (retractedIds.includes(replyTo?.id)) Object.assign(replyTo, RETRACTED_QUOTE);
      }
    }),
});

export const {
  draftChanged,
  outboxItemsAdded,
  outboxItemChanged,
  outboxItemTransmitted,
  outboxItemRetried,
  outboxItemRemoved,
} = outboxSlice.actions;
