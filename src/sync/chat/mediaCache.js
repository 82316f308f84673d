import { isAnyOf } from '@reduxjs/toolkit';
import noop from 'lodash/noop.js';
import orderBy from 'lodash/orderBy.js';
import throttle from 'lodash/throttle.js';

import {
  fetchMedia,
  getMessageCacheDirectory,
  getRoomCacheDirectory,
  MEDIA_CACHE_DIRECTORY,
} from '../../actions/chat/index.js';
import {
  appStarted,
  mediaCached,
  messageReceived,
  messagesChanged,
  pageReceived,
} from '../../reducers/index.js';
import { selectIsUnplayed, selectRoom, selectRoomsById } from '../../selectors/chat/index.js';

export const MAX_CACHE_BYTES = 200 * 1024 * 1024;
// Listing the cache is slow, and scrolling through photos adds many files in a few seconds.
const TRIM_INTERVAL_MS = 10_000;

/** Keeps fetched chat files under MAX_CACHE_BYTES, and removes those that may no longer be read. */
export const startMediaCache = ({ dispatch, getState, listen, device }) => {
  // A path that cannot be removed now is removed by a later trim or by sign-out.
  const removePaths = paths => Promise.allSettled(paths.map(path => device.files.remove(path)));

  const removeOldestFiles = async () => {
    const files = await device.files.list(MEDIA_CACHE_DIRECTORY);
    const excessPaths = [];
    let totalBytes = 0;
    for (const { path, size } of orderBy(files, 'modifiedAt', 'desc')) {
      totalBytes += size;
      if (totalBytes > MAX_CACHE_BYTES) excessPaths.push(path);
    }
    await removePaths(excessPaths);
  };
  const trimCache = throttle(() => removeOldestFiles().catch(noop), TRIM_INTERVAL_MS);

  // A prefetched note plays at once, and after the connection drops.
  const prefetchUnreadNotes = async messages => {
    for (const message of messages) {
      const isUnread = message.seq > selectRoom(getState(), message.roomId)?.readSeq;
      if (isUnread && selectIsUnplayed(getState(), message)) {
        await dispatch(fetchMedia(message)).catch(noop);
      }
    }
  };

  listen({ matcher: isAnyOf(appStarted, mediaCached), effect: trimCache });
  listen({
    actionCreator: messagesChanged,
    effect: ({ payload: { messages } }) =>
      removePaths(messages.filter(({ retractedAt }) => retractedAt).map(getMessageCacheDirectory)),
  });
  listen({
    predicate: (action, state, previousState) =>
      selectRoomsById(state) !== selectRoomsById(previousState),
    effect: (action, { getOriginalState }) => {
      const previousIds = Object.keys(selectRoomsById(getOriginalState()));
      const removedIds = previousIds.filter(roomId => !selectRoomsById(getState())[roomId]);
      return removePaths(removedIds.map(getRoomCacheDirectory));
    },
  });
  listen({
    actionCreator: messageReceived,
    effect: ({ payload }) => prefetchUnreadNotes([payload.message]),
  });
  listen({
    actionCreator: pageReceived,
    effect: ({ payload }) => prefetchUnreadNotes(payload.page),
  });
  return trimCache.cancel;
};
