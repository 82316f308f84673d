import { isAnyOf } from '@reduxjs/toolkit';
import chunk from 'lodash/chunk.js';

import { refreshReceipts, syncHistory } from '../../actions/chat/index.js';
import {
  appForegrounded,
  catchUpSettled,
  frameReceived,
  frameSent,
  isAccountChange,
  roomFocused,
  socketOpened,
  syncRequested,
} from '../../reducers/index.js';
import { selectFocusedRoomId, selectRoom, selectRooms } from '../../selectors/chat/index.js';
import { selectAccountId } from '../../selectors/index.js';
import { coalesceCalls, getBackoffMs } from '../../utilities/index.js';
import { createRoomFeed } from './roomFeed.js';

const MAX_CONCURRENT_ROOMS = 4;

/** Keeps the signed-in person's rooms and their histories current. */
export const startCatchUp = ({ dispatch, getState, listen }) => {
  const roomFeed = createRoomFeed({ dispatch, getState });
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;

  const scheduleRetry = () => {
    if (isStopped || !selectAccountId(getState())) return;
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(catchUp, getBackoffMs(failureCount));
    dispatch(catchUpSettled({ hasFailed: true }));
  };

  const sendOfflineReads = listedRooms => {
    for (const { id: roomId, readSeq } of listedRooms) {
      const seq = selectRoom(getState(), roomId)?.readSeq;
      if (seq > readSeq) dispatch(frameSent({ type: 'read', roomId, seq }));
    }
  };

  const catchUp = coalesceCalls(async () => {
    if (isStopped || !selectAccountId(getState())) return;
    clearTimeout(retryTimer);
    try {
      sendOfflineReads(await roomFeed.fetchRooms());
      const focusedRoomId = selectFocusedRoomId(getState());
      if (selectRoom(getState(), focusedRoomId)) await dispatch(refreshReceipts(focusedRoomId));
      for (const rooms of chunk(selectRooms(getState()), MAX_CONCURRENT_ROOMS)) {
        await Promise.all(rooms.map(({ id }) => dispatch(syncHistory(id))));
      }
      failureCount = 0;
      dispatch(catchUpSettled({ hasFailed: false }));
    } catch {
      scheduleRetry();
    }
  });

  listen({ matcher: isAnyOf(isAccountChange, socketOpened), effect: roomFeed.clearLiveMessages });
  listen({ matcher: isAnyOf(socketOpened, appForegrounded, syncRequested), effect: catchUp });
  listen({
    actionCreator: frameReceived,
    effect: ({ payload }) => roomFeed.handleFrame(payload).catch(scheduleRetry),
  });
  listen({
    actionCreator: roomFocused,
    effect: ({ payload: roomId }) => dispatch(refreshReceipts(roomId)).catch(scheduleRetry),
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };
};
