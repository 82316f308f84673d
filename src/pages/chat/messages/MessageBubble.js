import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CARD_STYLE, COLORS, SPACING } from '../../../globalStyles/index.js';
import {
  getMessageKey,
  needsAcknowledgement,
  selectUserId,
} from '../../../selectors/chat/index.js';
import { Icon, Row, Tag, Text, Touchable } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';
import { AcknowledgeButton } from './AcknowledgeButton.js';
import { DocumentContent, PhotoContent } from './FileContent.js';
import { isPhoto } from './FilePreview.js';
import { MessageFooter } from './MessageFooter.js';
import { OfflineWarning, RefusalStatus, UploadStatus } from './OutboxStatus.js';
import { Quote } from './Quote.js';
import { ShiftCard } from './ShiftCard.js';
import { VoiceContent } from './VoicePlayer.js';

const RetractedContent = () => (
  <Row gap="xs">
    <Icon name="ban" size={14} color="softText" />
    <Text color="softText">{useTranslation().t('chat.retracted')}</Text>
  </Row>
);

const CONTENT_BY_TYPE = {
  retracted: RetractedContent,
  voice: VoiceContent,
  photo: PhotoContent,
  file: DocumentContent,
  shift: ShiftCard,
};

// Any other bubble is as wide as its text.
const WIDTH_BY_TYPE = { voice: 296, photo: 272 };

export const getContentType = message => {
  if (message.retractedAt) return 'retracted';
  if (message.shiftId) return 'shift';
  return isPhoto(message) ? 'photo' : message.kind;
};

const MessageHeader = ({ message, showsSender }) => {
  const { t } = useTranslation();
  const { formatUserName } = useChatFormats();
  return (
    <Row gap="xs">
      {message.urgent && <Tag tone="danger" label={t('chat.urgent')} />}
      {showsSender && (
        <Text variant="strong" color="accent" numberOfLines={1}>
          {formatUserName(message.senderId)}
        </Text>
      )}
    </Row>
  );
};

const MessageStatus = ({ message, onPress }) => {
  if (message.error) return <RefusalStatus item={message} />;
  if (message.file && !message.ack) return <UploadStatus item={message} />;
  return <MessageFooter message={message} onPress={onPress} />;
};

/**
 * A stored message or an outbox item. `handlers` is `{ onSelect(message), onViewPhoto(message),
 * onShowQuoted(seq) }`. The list recycles bubbles, so the parts that hold state are keyed.
 */
export const MessageBubble = ({ message, showsSender, handlers }) => {
  const ownId = useSelector(selectUserId);
  const messageKey = getMessageKey(message);
  const contentType = getContentType(message);
  const Content = CONTENT_BY_TYPE[contentType];
  const selectMessage = () => handlers.onSelect(message);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="message"
      onPress={selectMessage}
      onLongPress={selectMessage}
      style={({ pressed }) => [
        styles.bubble,
        { width: WIDTH_BY_TYPE[contentType] },
        message.senderId === ownId && styles.own,
        (message.urgent || message.error) && styles.flagged,
        pressed && styles.pressed,
      ]}
    >
      {(showsSender || message.urgent) && (
        <MessageHeader message={message} showsSender={showsSender} />
      )}
      {message.replyTo && (
        <Touchable onPress={() => handlers.onShowQuoted(message.replyTo.seq)}>
          <Quote quote={message.replyTo} />
        </Touchable>
      )}
      {Content && <Content key={messageKey} message={message} handlers={handlers} />}
      {Boolean(message.body) && contentType !== 'shift' && <Text>{message.body}</Text>}
      {needsAcknowledgement(message, ownId) && (
        <AcknowledgeButton key={message.id} message={message} style={styles.acknowledge} />
      )}
      {message.urgent && !message.seq && !message.ack && <OfflineWarning />}
      <MessageStatus message={message} onPress={selectMessage} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  bubble: {
    ...CARD_STYLE,
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '86%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: 8,
  },
  own: { alignSelf: 'flex-end', backgroundColor: COLORS.accentTint },
  flagged: { borderWidth: 1, borderColor: COLORS.danger },
  pressed: { opacity: 0.7 },
  acknowledge: { marginVertical: SPACING.xs },
});
