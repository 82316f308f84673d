import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_VOICE_SECONDS } from '../../../../domain/chat/index.js';
import {
  discardVoiceDraft,
  finishRecording,
  interruptRecording,
  toggleRecordingPause,
} from '../../../actions/chat/index.js';
import { SPACING } from '../../../globalStyles/index.js';
import { selectRecording } from '../../../selectors/chat/index.js';
import { Button, Column, Icon, IconAction, Row, Text, useDialog } from '../../../widgets/index.js';
import { VoicePlayer, VoiceTime } from '../messages/VoicePlayer.js';
import { BAR_COUNT, Waveform } from '../messages/Waveform.js';
import { formatAudioTime } from '../useChatFormats.js';
import { RoundAction } from './RoundAction.js';

const MIN_SECONDS_TO_CONFIRM_DISCARD = 5;
const SILENT_LEVELS = Array(BAR_COUNT).fill(0);

const DiscardAction = ({ roomId, seconds }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();

  const discardRecording = async () => {
    const isConfirmed =
      seconds < MIN_SECONDS_TO_CONFIRM_DISCARD ||
      (await confirm({
        title: t('chat.discardRecordingTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('chat.keep'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await dispatch(interruptRecording());
    await dispatch(discardVoiceDraft(roomId));
  };
  return (
    <IconAction icon="trash-2" label={t('chat.discardRecording')} onPress={discardRecording} />
  );
};

export const RecordingBar = ({ roomId, onSend }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isPaused, elapsedMs, levels } = useSelector(selectRecording);
  const seconds = elapsedMs / 1000;

  return (
    <Column gap="sm">
      <Row style={styles.meter}>
        <Icon name={isPaused ? 'pause' : 'mic'} size={18} color="danger" />
        <Column gap="none">
          <Text variant="label" color="danger">
            {isPaused ? t('chat.paused') : t('chat.recording')}
          </Text>
          <Text role="timer" variant="strong" style={styles.timer}>
            {`${formatAudioTime(seconds)} / ${formatAudioTime(MAX_VOICE_SECONDS)}`}
          </Text>
        </Column>
        <Column grow style={styles.levels}>
          <Waveform
            levels={[...SILENT_LEVELS, ...levels.slice(-BAR_COUNT)].slice(-BAR_COUNT)}
            activeCount={isPaused ? 0 : BAR_COUNT}
          />
        </Column>
      </Row>
      <Row>
        <DiscardAction roomId={roomId} seconds={seconds} />
        <Button
          grow
          icon={isPaused ? 'mic' : 'pause'}
          label={isPaused ? t('chat.resume') : t('chat.pause')}
          onPress={() => dispatch(toggleRecordingPause())}
        />
        <Button
          grow
          icon="square"
          label={t('chat.stop')}
          onPress={() => dispatch(finishRecording())}
        />
        <RoundAction icon="send-horizontal" label={t('chat.send')} onPress={onSend} />
      </Row>
    </Column>
  );
};

/** A finished recording, to listen to before it is sent or discarded. */
export const VoiceDraftBar = ({ note, onSend }) => {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <VoicePlayer note={note} style={styles.meter} />
      <Row justify="space-between">
        <DiscardAction roomId={note.roomId} seconds={note.durationSec} />
        <Text variant="caption">
          {`${t('chat.voiceDraft')} · `}
          <VoiceTime note={note} />
        </Text>
        <RoundAction icon="send-horizontal" label={t('chat.send')} onPress={onSend} />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  meter: { maxWidth: 420, paddingLeft: SPACING.md },
  timer: { fontVariant: ['tabular-nums'] },
  levels: { paddingLeft: SPACING.sm },
});
