import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { finishRecording, sendDraft } from '../../../actions/chat/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { selectDraft, selectRecording } from '../../../selectors/chat/index.js';
import { Column } from '../../../widgets/index.js';
import { DraftOptions } from './DraftOptions.js';
import { TextBar } from './TextBar.js';
import { RecordingBar, VoiceDraftBar } from './VoiceBars.js';

/** Writes, records and attaches into a room's draft, and sends it. */
export const Composer = memo(({ roomId, onSent }) => {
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
      <DraftOptions roomId={roomId} draft={draft} />
      {renderBar()}
    </Column>
  );
});

const styles = StyleSheet.create({
  composer: {
    flexShrink: 1,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
});
