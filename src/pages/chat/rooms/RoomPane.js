import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { selectRoom } from '../../../selectors/chat/index.js';
import { Column, EmptyState, Row, Text } from '../../../widgets/index.js';
import { Conversation } from '../conversation/Conversation.js';
import { useChatFormats } from '../useChatFormats.js';
import { useRoomSubtitle } from '../useOnShiftMembers.js';
import { RoomDetailsAction } from './RoomDetailsAction.js';

/** The open room of the two-pane layout. */
export const RoomPane = ({ roomId, seq, visitId }) => {
  const { t } = useTranslation();
  const { formatRoomName } = useChatFormats();
  const room = useSelector(state => selectRoom(state, roomId));
  const subtitle = useRoomSubtitle(room);

  if (!room) {
    return (
      <Column grow style={styles.placeholder}>
        <EmptyState icon="message-square" title={t('chat.chooseRoom')} />
      </Column>
    );
  }
  return (
    <Column grow gap="none">
      <Row style={styles.header}>
        <Column grow gap="none">
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={1}>
            {formatRoomName(room)}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </Column>
        <RoomDetailsAction roomId={roomId} />
      </Row>
      <Conversation key={roomId} room={room} initialSeq={seq} visitId={visitId} />
    </Column>
  );
};

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center' },
  header: {
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    backgroundColor: COLORS.band,
  },
});
