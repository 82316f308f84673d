import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { discardOutboxItem } from '../../../actions/chat/index.js';
import { COLORS } from '../../../globalStyles/index.js';
import { outboxItemRetried } from '../../../reducers/index.js';
import { selectUploadProgress, selectWasTransmitted } from '../../../selectors/chat/index.js';
import { selectIsOffline } from '../../../selectors/index.js';
import { Button, Column, IconAction, Row, Text, useDialog } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';
import { VoiceTime } from './VoicePlayer.js';

/** Returns a function that asks, then discards the outbox item. */
export const useDiscardItem = item => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const mayBeStored = useSelector(
    state => !item.error && selectWasTransmitted(state, item.clientId)
  );

  return async () => {
    const isConfirmed = await confirm({
      title: t('chat.discardMessageTitle'),
      message: mayBeStored ? t('chat.discardUnconfirmedHint') : t('chat.discardMessageHint'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('chat.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardOutboxItem(item));
  };
};

/** The progress of an outbox item's file. Cancel asks first, because it may be the only copy. */
export const UploadStatus = ({ item }) => {
  const { t } = useTranslation();
  const { formatError, formatUploadProgress } = useChatFormats();
  const confirmDiscard = useDiscardItem(item);
  const progress = useSelector(state => selectUploadProgress(state, item.clientId));
  const isUploading = progress !== undefined;
  const percent = Math.round((progress ?? (item.mediaUrl ? 1 : 0)) * 100);

  return (
    <Row gap="none" style={styles.upload}>
      <Column grow gap="xs">
        <Text variant="caption">
          {item.kind === 'voice' && (
            <>
              <VoiceTime note={item} />
              {' · '}
            </>
          )}
          {isUploading ? formatUploadProgress(progress, item.file.size) : t('chat.pending')}
        </Text>
        <View
          role="progressbar"
          aria-label={t('chat.upload')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
        {item.retryReason && (
          <Text variant="label" color="danger">
            {t('chat.uploadDelayed', { reason: formatError(item.retryReason) })}
          </Text>
        )}
      </Column>
      <IconAction
        icon="x"
        size={20}
        color="text"
        label={t('chat.cancelSending')}
        onPress={confirmDiscard}
      />
    </Row>
  );
};

/** For an unsent urgent message, whose sheet has the members' call buttons. */
export const OfflineWarning = () => {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  if (!isOffline) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {t('chat.urgentOffline')}
    </Text>
  );
};

export const RefusalStatus = ({ item }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatError } = useChatFormats();
  const confirmDiscard = useDiscardItem(item);

  return (
    <Column gap="sm">
      <Text role="alert" variant="label" color="danger">
        {`${t('chat.notSent')}. ${formatError(item.error)}`}
      </Text>
      <Row wrap>
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(outboxItemRetried(item.clientId))}
        />
        <Button color="danger" label={t('common.discard')} onPress={confirmDiscard} />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  upload: { minWidth: 210 },
  track: { height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: COLORS.card },
  progress: { height: '100%', backgroundColor: COLORS.accent },
});
