import noop from 'lodash/noop.js';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { fetchOlderMessages } from '../../../actions/chat/index.js';
import { countsAsUnread, getLastSeq } from '../../../reducers/index.js';
import {
  selectIsRoomOnScreen,
  selectMessage,
  selectMessages,
  selectRoom,
  selectUserId,
} from '../../../selectors/chat/index.js';
import { selectIsOffline } from '../../../selectors/index.js';
import { generateId } from '../../../utilities/index.js';

// The history has no gaps, so scrolling to a message means fetching every later one.
const MAX_SCROLL_DISTANCE = 1000;

const findFirstUnreadSeq = (state, roomId) => {
  const { readSeq } = selectRoom(state, roomId) ?? {};
  return selectMessages(state, roomId).find(
    message => message.seq > readSeq && countsAsUnread(message, selectUserId(state))
  )?.seq;
};

/** Resolves to whether the history holds the message, after fetching it if it is near enough. */
const fetchThroughMessage = async ({ dispatch, getState }, roomId, seq) => {
  const isInHistory = () => Boolean(selectMessage(getState(), roomId, seq));
  const isNear = selectRoom(getState(), roomId).lastSeq - seq <= MAX_SCROLL_DISTANCE;
  if (!isInHistory() && isNear && !selectIsOffline(getState())) {
    await dispatch(fetchOlderMessages(roomId, seq)).catch(noop);
  }
  return isInHistory();
};

const createAnchor = (state, roomId, highlightedSeq) => ({
  key: generateId(),
  unreadSeq: findFirstUnreadSeq(state, roomId),
  highlightedSeq,
});

const createInitialAnchor = (state, roomId, highlightedSeq) => {
  const room = selectRoom(state, roomId);
  const seq = highlightedSeq ?? (room.unread > 0 ? room.readSeq + 1 : null);
  return seq && !selectMessage(state, roomId, seq)
    ? { key: generateId(), awaitedSeq: seq, highlightedSeq }
    : createAnchor(state, roomId, highlightedSeq);
};

/** Calls `onBacklog` when unread messages arrive in bulk, or had arrived while off screen. */
const useBacklogListener = (roomId, onBacklog) => {
  const store = useStore();
  const callOnBacklog = useEffectEvent(onBacklog);

  useEffect(() => {
    let shownSeq = getLastSeq(selectMessages(store.getState(), roomId));
    let wasOnScreen = true;
    return store.subscribe(() => {
      const state = store.getState();
      const isOnScreen = selectIsRoomOnScreen(state, roomId);
      const lastSeq = getLastSeq(selectMessages(state, roomId));
      if (isOnScreen && lastSeq > shownSeq) {
        const isBacklog = !wasOnScreen || lastSeq - shownSeq > 1;
        if (isBacklog && findFirstUnreadSeq(state, roomId) > shownSeq) callOnBacklog();
        shownSeq = lastSeq;
      }
      wasOnScreen = isOnScreen;
    });
  }, [store, roomId]);
};

/**
 * Decides where a room's list starts: at `initialSeq`, else at the first unread message, else at
 * the end. `anchor` is `{ key, unreadSeq, highlightedSeq }`, with `awaitedSeq` while that message
 * is fetched. `showMessage(seq)` restarts the list there, or sets `distantSeq` if it cannot.
 */
export const useAnchor = (roomId, initialSeq) => {
  const store = useStore();
  const [anchor, setAnchor] = useState(() =>
    createInitialAnchor(store.getState(), roomId, initialSeq)
  );
  const [distantSeq, setDistantSeq] = useState(null);
  const { awaitedSeq, highlightedSeq } = anchor;

  useBacklogListener(roomId, () => {
    const isAwaitingHighlighted = awaitedSeq && highlightedSeq;
    if (!isAwaitingHighlighted) setAnchor(createInitialAnchor(store.getState(), roomId, null));
  });

  useEffect(() => {
    if (!awaitedSeq) return;
    fetchThroughMessage(store, roomId, awaitedSeq).then(isInHistory => {
      setAnchor(createAnchor(store.getState(), roomId, isInHistory ? highlightedSeq : null));
      if (!isInHistory) setDistantSeq(highlightedSeq);
    });
  }, [store, roomId, awaitedSeq, highlightedSeq]);

  const showMessage = useCallback(
    async seq => {
      const isInHistory = await fetchThroughMessage(store, roomId, seq);
      if (isInHistory) setAnchor(createAnchor(store.getState(), roomId, seq));
      else setDistantSeq(seq);
    },
    [store, roomId]
  );
  return { anchor, showMessage, distantSeq, setDistantSeq };
};
