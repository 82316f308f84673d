import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { selectUserId } from '../../../selectors/chat/index.js';
import { selectTimezone, selectToday } from '../../../selectors/index.js';
import { Row, Text } from '../../../widgets/index.js';
import { MessageBubble } from '../messages/MessageBubble.js';
import { useChatFormats } from '../useChatFormats.js';
import { buildRows } from './rows.js';

/** The props of a MessageRow for each message, with its `key`. */
export const useMessageRows = (room, messages, unreadSeq) => {
  const userId = useSelector(selectUserId);
  const timezone = useSelector(selectTimezone);
  const isDirect = room.kind === 'direct';
  const options = useMemo(
    () => ({ userId, timezone, isDirect, unreadSeq }),
    [userId, timezone, isDirect, unreadSeq]
  );
  return useMemo(() => buildRows(messages, options), [messages, options]);
};

const DayDivider = ({ date }) => {
  const { formatDay } = useChatFormats();
  const today = useSelector(selectToday);
  return (
    <Text variant="caption" align="center" style={styles.divider}>
      {formatDay(date, today, 'long')}
    </Text>
  );
};

const UnreadDivider = () => (
  <Row style={styles.divider}>
    <View style={styles.line} />
    <Text variant="label" color="accent">
      {useTranslation().t('chat.newMessages')}
    </Text>
    <View style={styles.line} />
  </Row>
);

export const MessageRow = memo(
  ({ message, dividerDate, isFirstUnread, showsSender, isHighlighted, handlers }) => (
    <View>
      {dividerDate !== null && <DayDivider date={dividerDate} />}
      {isFirstUnread && <UnreadDivider />}
      <View style={[styles.row, isHighlighted && styles.highlighted]}>
        <MessageBubble message={message} showsSender={showsSender} handlers={handlers} />
      </View>
    </View>
  )
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 5 },
  highlighted: { backgroundColor: COLORS.cautionTint },
  divider: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  line: { flex: 1, height: 1, backgroundColor: COLORS.accent },
});
