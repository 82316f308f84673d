import { MAX_UNREAD_COUNT } from '../../../domain/chat/index.js';
import {
  countsAsUnread,
  frameSent,
  getLastSeq,
  roomRead,
  roomUpdated,
} from '../../reducers/index.js';
import {
  selectMessages,
  selectRoom,
  selectRooms,
  selectUserId,
} from '../../selectors/chat/index.js';
import { sendRequest } from '../requests.js';

/** Offline, the frame is dropped, and the next catch-up sends the position again. */
export const markRoomRead = (roomId, seq) => (dispatch, getState) => {
  const state = getState();
  const room = selectRoom(state, roomId);
  if (!room || seq <= room.readSeq) return;
  const messages = selectMessages(state, roomId);
  const unreadMessages = messages.filter(
    message => message.seq > seq && countsAsUnread(message, selectUserId(state))
  );
  const unfetchedCount = Math.max(0, room.lastSeq - getLastSeq(messages));
  const unread = Math.min(MAX_UNREAD_COUNT, unreadMessages.length + unfetchedCount);
  dispatch(roomRead({ roomId, seq, unread }));
  dispatch(frameSent({ type: 'read', roomId, seq }));
};

/** Resolves to the direct room with `userId`, which the server creates if needed. */
export const ensureDirectRoom = userId => async (dispatch, getState) => {
  const storedRoom = selectRooms(getState()).find(
    ({ kind, memberIds }) => kind === 'direct' && memberIds.includes(userId)
  );
  if (storedRoom) return storedRoom;
  const room = await dispatch(
    sendRequest({ method: 'POST', path: '/chat-rooms/direct', body: { userId } })
  );
  if (!selectRoom(getState(), room.id)) dispatch(roomUpdated(room));
  return room;
};

// The socket brings these changes to the members. The administrator may not be one.
export const createGroup = body => sendRequest({ method: 'POST', path: '/chat-rooms', body });

export const updateGroup = (roomId, body) =>
  sendRequest({ method: 'PATCH', path: `/chat-rooms/${roomId}`, body });
