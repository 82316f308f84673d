import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { markRoomRead } from '../../../actions/chat/index.js';
import { SPACING } from '../../../globalStyles/index.js';
import { selectIsRoomOnScreen } from '../../../selectors/chat/index.js';
import { getContentType } from '../messages/MessageBubble.js';
import { LatestButton } from './LatestButton.js';
import { MessageRow, useMessageRows } from './MessageRow.js';
import { UrgentNotice } from './UrgentNotice.js';
import { useOlderMessages } from './useOlderMessages.js';

const SCROLL_BEHAVIOR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const DRAW_DISTANCE = 200;
// Leaves room above the anchored message, which UrgentNotice would otherwise cover.
const ANCHOR_POSITION = { viewOffset: -76 };
const VIEWABILITY = { minimumViewTime: 200 };

const getRowKey = row => row.key;
const getRowType = row => getContentType(row.message);

/** Marks a room read up to the last stored message at or above `lastVisibleIndex`. */
const useReadMarker = (roomId, rows, lastVisibleIndex) => {
  const dispatch = useDispatch();
  const isOnScreen = useSelector(state => selectIsRoomOnScreen(state, roomId));
  const seenSeq = rows.findLast((row, index) => index <= lastVisibleIndex && row.message.seq)
    ?.message.seq;

  useEffect(() => {
    if (isOnScreen && seenSeq) dispatch(markRoomRead(roomId, seenSeq));
  }, [dispatch, roomId, isOnScreen, seenSeq]);
};

/** A room's virtualized messages, starting at `anchor` (see useAnchor). */
export const MessageList = ({ ref, room, messages, anchor, handlers }) => {
  const listRef = useRef(null);
  const heightRef = useRef(0);
  const rows = useMessageRows(room, messages, anchor.unreadSeq);
  const { loadOlder, header } = useOlderMessages(room.id, messages[0].seq);
  const [visibleRows, setVisibleRows] = useState([]);
  const [initialIndex] = useState(() => {
    const seq = anchor.highlightedSeq ?? anchor.unreadSeq;
    return seq ? messages.findIndex(message => message.seq === seq) : -1;
  });
  const lastVisibleIndex = rows.findLastIndex(({ key }) => key === visibleRows.at(-1)?.key);
  const hiddenRowCount = lastVisibleIndex >= 0 ? rows.length - 1 - lastVisibleIndex : 0;
  // Until the unread messages have arrived, the end of the list is only a placeholder for them.
  useReadMarker(room.id, rows, anchor.awaitedSeq ? -1 : lastVisibleIndex);

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  // Keeps the lowest message in view when the keyboard or the composer takes space.
  const handleLayout = ({ nativeEvent: { layout } }) => {
    const lostHeight = heightRef.current - layout.height;
    heightRef.current = layout.height;
    if (lostHeight <= 0 || layout.height === 0 || !listRef.current) return;
    const offset = listRef.current.getAbsoluteLastScrollOffset() + lostHeight;
    listRef.current.scrollToOffset({ offset, animated: false });
  };

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleRows(viewableItems.map(({ item }) => item)),
    []
  );
  const renderRow = useCallback(
    ({ item: { key, ...row } }) => (
      <MessageRow
        {...row}
        isHighlighted={Boolean(row.message.seq) && row.message.seq === anchor.highlightedSeq}
        handlers={handlers}
      />
    ),
    [anchor.highlightedSeq, handlers]
  );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        initialScrollIndexParams={initialIndex >= 0 ? ANCHOR_POSITION : undefined}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        ListHeaderComponent={header}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {visibleRows.length > 0 && (
        <UrgentNotice
          room={room}
          visibleSeqs={visibleRows.flatMap(({ message }) => message.seq ?? [])}
          onShowMessage={handlers.onShowQuoted}
        />
      )}
      {hiddenRowCount > 0 && (
        <LatestButton
          hiddenRowCount={hiddenRowCount}
          unreadCount={room.unread}
          onPress={scrollToEnd}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
});
