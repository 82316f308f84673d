import keyBy from 'lodash/keyBy.js';

import { applyMessageChange, syncHistory } from '../../actions/chat/index.js';
import { fetchAllPages } from '../../actions/index.js';
import {
  addMessageToRoom,
  getLastSeq,
  messageReceived,
  readPositionsReceived,
  roomRemoved,
  roomsFetched,
  roomUpdated,
} from '../../reducers/index.js';
import { selectMessages, selectRoom, selectUserId } from '../../selectors/chat/index.js';

const MAX_LIVE_MESSAGES = 200;

/**
 * Stores rooms from their two sources, the list route and the socket. A room from either can be
 * older than frames that have already arrived, so those are applied to it again.
 */
export const createRoomFeed = ({ dispatch, getState }) => {
  let liveMessages = [];
  // Since the list was last requested: a room's changed fields by its id, or null if removed.
  const liveRoomChanges = new Map();

  const addLiveMessages = room =>
    liveMessages
      .filter(({ roomId }) => roomId === room.id)
      .reduce((next, message) => addMessageToRoom(next, message, selectUserId(getState())), room);

  const fillGap = async roomId => {
    const room = selectRoom(getState(), roomId);
    const hasGap = room && getLastSeq(selectMessages(getState(), roomId)) < room.lastSeq;
    if (hasGap) await dispatch(syncHistory(roomId));
  };

  const frameHandlers = {
    'message.new': async ({ message }) => {
      liveMessages = [...liveMessages, message].slice(-MAX_LIVE_MESSAGES);
      if (!selectRoom(getState(), message.roomId)) return;
      dispatch(messageReceived({ message, userId: selectUserId(getState()) }));
      await fillGap(message.roomId);
    },
    'message.updated': async ({ message }) => {
      liveMessages = liveMessages.map(each => (each.id === message.id ? message : each));
      await dispatch(applyMessageChange(message));
    },
    'room.updated': async ({ room }) => {
      const isRemoved = liveRoomChanges.get(room.id) === null && !room.memberIds;
      if (isRemoved) return;
      liveRoomChanges.set(room.id, { ...liveRoomChanges.get(room.id), ...room });
      dispatch(roomUpdated(addLiveMessages(room)));
      await fillGap(room.id);
    },
    'room.removed': ({ roomId }) => {
      liveRoomChanges.set(roomId, null);
      dispatch(roomRemoved(roomId));
    },
    'room.read': ({ roomId, userId, seq }) => {
      dispatch(readPositionsReceived({ roomId, positions: [{ userId, seq }] }));
    },
  };

  return {
    /** Rejects if the frame shows a gap in a room's history that cannot be fetched. */
    handleFrame: async frame => frameHandlers[frame.type]?.(frame),

    /** Replaces the stored rooms, and resolves to them as the server listed them. */
    fetchRooms: async () => {
      liveRoomChanges.clear();
      const listedRooms = await dispatch(fetchAllPages('/chat-rooms'));
      const roomsById = keyBy(listedRooms, 'id');
      for (const [roomId, changes] of liveRoomChanges) {
        roomsById[roomId] = changes && { ...roomsById[roomId], ...changes };
      }
      const rooms = Object.values(roomsById).filter(room => room?.memberIds);
      dispatch(roomsFetched(rooms.map(addLiveMessages)));
      return listedRooms;
    },

    clearLiveMessages: () => {
      liveMessages = [];
    },
  };
};
