import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { changeDraft, finishRecording, sendDraft } from '../../../actions/chat/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { selectDraft, selectRecording } from '../../../selectors/chat/index.js';
import { Column, IconAction, Row, Tag, Text } from '../../../widgets/index.js';
import { Quote } from '../messages/Quote.js';
import { DraftFiles } from './DraftFiles.js';
import { TextBar } from './TextBar.js';
import { RecordingBar, VoiceDraftBar } from './VoiceBars.js';

/** Writes, records and attaches into a room's draft, and sends it. */
export const Composer = memo(({ roomId, onSent }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, roomId));
  const isRecording = useSelector(state => selectRecording(state)?.roomId === roomId);

  const sendMessage = async () => {
    if (isRecording) await dispatch(finishRecording());
    await dispatch(sendDraft(roomId));
    onSent();
  };

  const renderBar = () => {
    if (isRecording) return <RecordingBar roomId={roomId} onSend={sendMessage} />;
    if (draft.voice) return <VoiceDraftBar note={draft.voice} onSend={sendMessage} />;
    return <TextBar roomId={roomId} draft={draft} onSend={sendMessage} />;
  };
  return (
    <Column gap="sm" style={styles.composer}>
      {draft.replyTo && (
        <Row gap="none" style={styles.option}>
          <Quote quote={draft.replyTo} style={styles.grow} />
          <IconAction
            icon="x"
            size={20}
            label={t('chat.cancelReply')}
            onPress={() => dispatch(changeDraft(roomId, { replyTo: null }))}
          />
        </Row>
      )}
      {draft.urgent && (
        <Row style={styles.option}>
          <Tag tone="danger" label={t('chat.urgent')} />
          <Text variant="caption" style={styles.grow}>
            {t('chat.urgentHint')}
          </Text>
          <IconAction
            icon="x"
            size={20}
            label={t('chat.cancelUrgent')}
            onPress={() => dispatch(changeDraft(roomId, { urgent: false }))}
          />
        </Row>
      )}
      {draft.files.length > 0 && <DraftFiles roomId={roomId} files={draft.files} />}
      {renderBar()}
    </Column>
  );
});

const styles = StyleSheet.create({
  composer: {
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  option: { paddingLeft: SPACING.sm },
  grow: { flex: 1 },
});
