import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { openAttachment } from '../../../actions/chat/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { Column, Icon, Text, Touchable, useAsyncPress } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';
import { getFileIcon, Thumbnail } from './FilePreview.js';

const ICON_SIZE = 28;

export const PhotoContent = ({ message, handlers }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('chat.openFile', { name: message.attachment.name })}
      onPress={() => handlers.onViewPhoto(message)}
      onLongPress={() => handlers.onSelect(message)}
    >
      <Thumbnail message={message} style={styles.photo} />
    </Touchable>
  );
};

export const DocumentContent = ({ message, handlers }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatFileDetail } = useChatFormats();
  const { handlePress, isPending } = useAsyncPress(() => dispatch(openAttachment(message)));

  return (
    <Touchable
      label={t('chat.openFile', { name: message.attachment.name })}
      onPress={handlePress}
      onLongPress={() => handlers.onSelect(message)}
      style={styles.document}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={COLORS.accent} style={styles.spinner} />
      ) : (
        <Icon name={getFileIcon(message)} size={ICON_SIZE} />
      )}
      <Column gap="none" style={styles.description}>
        <Text variant="strong" numberOfLines={2}>
          {message.attachment.name}
        </Text>
        <Text variant="caption">{formatFileDetail(message)}</Text>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // A fixed height, so that the list does not move when a thumbnail arrives.
  photo: { height: 200 },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  spinner: { width: ICON_SIZE },
  description: { flexShrink: 1 },
});
