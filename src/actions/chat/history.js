import memoize from 'lodash/memoize.js';

import { MAX_MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE } from '../../../domain/chat/index.js';
import {
  getLastSeq,
  messagesChanged,
  pageReceived,
  readPositionsReceived,
  revisionReached,
} from '../../reducers/index.js';
import {
  selectFirstSeq,
  selectHistory,
  selectMessages,
  selectNewestUnacknowledged,
  selectRoom,
} from '../../selectors/chat/index.js';
import { createMutex } from '../../utilities/index.js';
import { fetchAllPages, sendRequest } from '../requests.js';

// Further behind than this, a room restarts from its newest page and the rest is paged as needed.
const MAX_CATCH_UP_COUNT = 2 * MAX_MESSAGE_PAGE_SIZE;

const getRoomMutex = memoize(createMutex);

/** Resolves to the number of messages added to the history. */
const fetchPage = (roomId, query) => async (dispatch, getState) => {
  const { items } = await dispatch(sendRequest({ path: `/chat-rooms/${roomId}/messages`, query }));
  if (!selectRoom(getState(), roomId)) return 0;
  dispatch(pageReceived({ roomId, page: items }));
  return items.length;
};

const fetchNewerMessages = roomId => async (dispatch, getState) => {
  const after = getLastSeq(selectMessages(getState(), roomId));
  const missedCount = (selectRoom(getState(), roomId)?.lastSeq ?? 0) - after;
  if (missedCount <= 0) return;
  const canContinue = after > 0 && missedCount <= MAX_CATCH_UP_COUNT;
  const query = canContinue ? { after, limit: MAX_MESSAGE_PAGE_SIZE } : {};
  if ((await dispatch(fetchPage(roomId, query))) > 0) await dispatch(fetchNewerMessages(roomId));
};

const fetchChanges = (roomId, after) => async dispatch => {
  const path = `/chat-rooms/${roomId}/message-changes`;
  const messages = await dispatch(fetchAllPages(path, { after }));
  if (messages.length > 0) dispatch(messagesChanged({ roomId, messages }));
};

/** Brings a room's history up to its `lastSeq` and `revision`, or past that with `isForced`. */
export const syncHistory =
  (roomId, { isForced = false } = {}) =>
  (dispatch, getState) =>
    getRoomMutex(roomId)(async () => {
      const room = selectRoom(getState(), roomId);
      if (!room) return;
      const history = selectHistory(getState(), roomId);
      if (history && (isForced || history.revision < room.revision)) {
        await dispatch(fetchChanges(roomId, history.revision));
      }
      await dispatch(fetchNewerMessages(roomId));
      dispatch(revisionReached({ roomId, revision: room.revision }));
    });

/** Applies a live change at once, and again after any page in flight, which may predate it. */
export const applyMessageChange = message => dispatch => {
  const action = messagesChanged({ roomId: message.roomId, messages: [message] });
  dispatch(action);
  return getRoomMutex(message.roomId)(() => dispatch(action));
};

/** Extends a room's history back by one page, or until it includes `targetSeq`. */
export const fetchOlderMessages =
  (roomId, targetSeq = null) =>
  async (dispatch, getState) => {
    const getFirstSeq = () => selectFirstSeq(getState(), roomId);
    await dispatch(syncHistory(roomId));
    const oldestSeq = Math.max(1, targetSeq ?? getFirstSeq() - 1);
    const limit = targetSeq === null ? MESSAGE_PAGE_SIZE : MAX_MESSAGE_PAGE_SIZE;
    await getRoomMutex(roomId)(async () => {
      while (getFirstSeq() > oldestSeq) {
        const addedCount = await dispatch(fetchPage(roomId, { before: getFirstSeq(), limit }));
        if (addedCount === 0) return;
      }
    });
  };

/** Resolves to the newest urgent message to acknowledge, paging back until it is found. */
export const findUnacknowledgedMessage = roomId => async (dispatch, getState) => {
  const message = selectNewestUnacknowledged(getState(), roomId);
  const firstSeq = selectFirstSeq(getState(), roomId);
  if (message || firstSeq === 1) return message;
  await dispatch(fetchOlderMessages(roomId, firstSeq - 1));
  return dispatch(findUnacknowledgedMessage(roomId));
};

/** Fetches what the socket does not tell every member: reads and acknowledgements. */
export const refreshReceipts = roomId => async dispatch => {
  const { items } = await dispatch(sendRequest({ path: `/chat-rooms/${roomId}/read-positions` }));
  dispatch(readPositionsReceived({ roomId, positions: items }));
  await dispatch(syncHistory(roomId, { isForced: true }));
};

const changeMessage = (message, action) => async dispatch => {
  const request = { method: 'POST', path: `/chat-messages/${message.id}/${action}`, body: {} };
  const changedMessage = await dispatch(sendRequest(request));
  dispatch(messagesChanged({ roomId: message.roomId, messages: [changedMessage] }));
};

export const retractMessage = message => changeMessage(message, 'retract');

export const acknowledgeMessage = message => changeMessage(message, 'acknowledge');
