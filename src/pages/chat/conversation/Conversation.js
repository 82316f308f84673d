import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { roomBlurred, roomClosed, roomFocused } from '../../../reducers/index.js';
import { selectMessages, selectPendingMessages } from '../../../selectors/chat/index.js';
import { EmptyState } from '../../../widgets/index.js';
import { Composer } from '../composer/Composer.js';
import { CatchUpState } from '../rooms/RoomsLoadState.js';
import { ContextSheet } from './ContextSheet.js';
import { MessageList } from './MessageList.js';
import { useAnchor } from './useAnchor.js';
import { useMessageOverlays } from './useMessageOverlays.js';

const useRoomPresence = roomId => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(roomFocused(roomId));
      return () => dispatch(roomBlurred(roomId));
    }, [dispatch, roomId])
  );
  useEffect(() => () => dispatch(roomClosed(roomId)), [dispatch, roomId]);
};

const Timeline = ({ listRef, room, initialSeq }) => {
  const { t } = useTranslation();
  const storedMessages = useSelector(state => selectMessages(state, room.id));
  const pendingMessages = useSelector(state => selectPendingMessages(state, room.id), shallowEqual);
  const messages = useMemo(
    () => [...storedMessages, ...pendingMessages],
    [storedMessages, pendingMessages]
  );
  const { anchor, showMessage, distantSeq, setDistantSeq } = useAnchor(room.id, initialSeq);
  const { handlers, overlay } = useMessageOverlays(messages, { onShowQuoted: showMessage });

  return (
    <>
      {messages.length > 0 ? (
        <MessageList
          key={anchor.key}
          ref={listRef}
          room={room}
          messages={messages}
          anchor={anchor}
          handlers={handlers}
        />
      ) : (
        <View style={styles.placeholder}>
          {room.lastSeq > 0 ? (
            <CatchUpState />
          ) : (
            <EmptyState
              icon="message-square"
              title={t('chat.noMessages')}
              message={t('chat.noMessagesHint')}
            />
          )}
        </View>
      )}
      {overlay}
      {distantSeq !== null && (
        <ContextSheet
          room={room}
          seq={distantSeq}
          onShowQuoted={setDistantSeq}
          onClose={() => setDistantSeq(null)}
        />
      )}
    </>
  );
};

/** A room's messages and composer. Key it by room. A new `visitId` returns to `initialSeq`. */
export const Conversation = ({ room, initialSeq = null, visitId }) => {
  const listRef = useRef(null);
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd(), []);
  useRoomPresence(room.id);

  return (
    <>
      <Timeline key={visitId} listRef={listRef} room={room} initialSeq={initialSeq} />
      <Composer roomId={room.id} onSent={scrollToEnd} />
    </>
  );
};

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
