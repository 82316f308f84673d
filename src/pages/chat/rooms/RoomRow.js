import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getLocalDate } from '../../../../domain/index.js';
import { toQuote } from '../../../actions/chat/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { selectDraft, selectPendingMessages, selectUserId } from '../../../selectors/chat/index.js';
import { selectTimezone, selectToday } from '../../../selectors/index.js';
import { Avatar, Column, Row, Tag, Text, Touchable } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';

export const ROOM_ICONS = { department: 'building-2', group: 'users' };

const getOutboxTag = (items, t) => {
  if (items.some(item => item.error)) return { tone: 'danger', label: t('chat.notSent') };
  return items.some(item => !item.ack) ? { tone: 'caution', label: t('chat.pending') } : null;
};

const usePreview = (room, pendingMessages) => {
  const { t } = useTranslation();
  const { formatSender, formatQuote } = useChatFormats();
  const { text, voice, files } = useSelector(state => selectDraft(state, room.id));
  const ownId = useSelector(selectUserId);
  const draftText = text.trim() || (voice ? t('chat.voiceNote') : files[0]?.name);
  const hasUnread = room.unread > 0;
  // A refused message stays until its author acts, so it gives way to unread ones.
  const previewedItems = pendingMessages.filter(item => !(item.error && hasUnread));
  const message = previewedItems.at(-1) ?? room.lastMessage;

  if (draftText && !hasUnread) return t('chat.draftPreview', { text: draftText });
  if (!message) return t('chat.noMessages');
  const summary = formatQuote(toQuote(message));
  const isSenderInTitle = room.kind === 'direct' && message.senderId !== ownId;
  return isSenderInTitle ? summary : `${formatSender(message.senderId)}: ${summary}`;
};

export const RoomRow = memo(({ room, isStriped, isSelected, onSelect }) => {
  const { t } = useTranslation();
  const { formatRoomName, formatDay, formatTime } = useChatFormats();
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimezone);
  const pendingMessages = useSelector(state => selectPendingMessages(state, room.id));
  const preview = usePreview(room, pendingMessages);
  const name = formatRoomName(room);
  const tags = [
    room.unacknowledged > 0 && { tone: 'danger', label: t('chat.urgent') },
    getOutboxTag(pendingMessages, t),
  ].filter(Boolean);
  const unreadLabel = room.unread > 0 && t('chat.unreadCount', { count: room.unread });

  const formatActivity = instant => {
    const date = getLocalDate(instant, timezone);
    return date === today ? formatTime(instant) : formatDay(date, today, 'dayMonth');
  };

  return (
    <Touchable
      label={[name, unreadLabel, ...tags.map(tag => tag.label), preview].filter(Boolean).join(', ')}
      onPress={() => onSelect(room.id)}
      style={[styles.row, isStriped && styles.striped, isSelected && styles.selected]}
    >
      <Avatar name={name} icon={ROOM_ICONS[room.kind]} size={42} />
      <Column grow gap="none">
        <Row justify="space-between">
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          {room.lastMessage && (
            <Text variant="caption" style={styles.time}>
              {formatActivity(room.lastMessage.sentAt)}
            </Text>
          )}
        </Row>
        <Row>
          <Text
            variant="caption"
            color={room.unread > 0 ? 'text' : 'softText'}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
          {room.unread > 0 && (
            <View style={styles.badge}>
              <Text variant="label" color="inverseText" align="center">
                {room.unread}
              </Text>
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  striped: { backgroundColor: COLORS.ground },
  selected: { backgroundColor: COLORS.accentTint },
  time: { flexShrink: 0 },
  preview: { flex: 1, paddingVertical: 2 },
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 11,
    backgroundColor: COLORS.accent,
  },
});
