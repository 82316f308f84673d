import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../../globalStyles/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectIsUnplayed, selectMessageReceipts } from '../../../selectors/chat/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Text } from '../../../widgets/index.js';
import { VoiceTime } from './VoicePlayer.js';

const describeDelivery = (message, receipts, t) => {
  if (!message.seq) return message.ack ? t('chat.sent') : t('chat.pending');
  if (!receipts) return null;
  const count = receipts.reachedIds.length;
  const total = count + receipts.unreachedIds.length;
  if (message.urgent) return t('chat.acknowledgedCount', { count, total });
  if (count === 0) return t('chat.sent');
  return total === 1 ? t('chat.read') : t('chat.readCount', { count });
};

/** A message's time and delivery state. For screen readers, it is the way to its options. */
export const MessageFooter = ({ message, onPress }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const receipts = useSelector(state => selectMessageReceipts(state, message));
  const delivery = describeDelivery(message, receipts, t);
  const isUnplayed = useSelector(state => selectIsUnplayed(state, message));
  const time = formatTime(message.sentAt);
  const hasAudio = message.kind === 'voice' && !message.retractedAt;

  return (
    <Pressable
      role="button"
      accessibilityHint={t('chat.messageOptions')}
      onPress={onPress}
      style={styles.footer}
    >
      <Text variant="caption">
        {hasAudio && <VoiceTime note={message} />}
        {hasAudio && ' · '}
        {message.urgent ? joinDetails(delivery, time) : joinDetails(time, delivery)}
      </Text>
      {isUnplayed && (
        <Text variant="label" color="accent">
          {t('chat.unplayed')}
        </Text>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
