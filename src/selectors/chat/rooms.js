import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';

const NO_POSITIONS = {};

export const selectUserId = state => state.session.userId;

export const selectRoomsById = state => state.chatRooms.byId;

export const selectRoom = (state, roomId) => selectRoomsById(state)[roomId];

export const selectAreRoomsLoaded = state => state.chatRooms.isLoaded;

export const selectHasCatchUpFailed = state => state.chatActivity.hasCatchUpFailed;

/** The room whose conversation is the focused page, or null. */
export const selectFocusedRoomId = state => state.chatActivity.focusedRoomIds.at(-1) ?? null;

export const selectIsRoomOnScreen = (state, roomId) =>
  state.runtime.isForeground && selectFocusedRoomId(state) === roomId;

/** The most recently active first. */
export const selectRooms = createSelector([selectRoomsById], roomsById =>
  orderBy(
    Object.values(roomsById),
    [room => room.lastMessage?.sentAt ?? '', 'name'],
    ['desc', 'asc']
  )
);

export const selectUnreadCount = createSelector([selectRooms], rooms => sumBy(rooms, 'unread'));

export const selectUnacknowledgedCount = createSelector([selectRooms], rooms =>
  sumBy(rooms, 'unacknowledged')
);

/** Changes when a message in any room is retracted or acknowledged. */
export const selectRevisionTotal = createSelector([selectRooms], rooms => sumBy(rooms, 'revision'));

/** By user id: the `seq` up to which a member has read, and the `joinedSeq` at which they joined. */
export const selectReadPositions = (state, roomId) =>
  state.chatRooms.readPositions[roomId] ?? NO_POSITIONS;
