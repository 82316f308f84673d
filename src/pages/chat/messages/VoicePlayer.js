import noop from 'lodash/noop.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  cyclePlaybackSpeed,
  fetchMedia,
  interruptRecording,
  pausePlayback,
  playNote,
  seekNote,
} from '../../../actions/chat/index.js';
import { COLORS, TOUCH_TARGET } from '../../../globalStyles/index.js';
import { useFormats } from '../../../hooks/index.js';
import {
  selectIsUnplayed,
  selectNotePlayback,
  selectPlaybackSpeed,
  selectPositionMs,
} from '../../../selectors/chat/index.js';
import { selectIsOffline } from '../../../selectors/index.js';
import { Icon, Row, Tag, Touchable, useDialog } from '../../../widgets/index.js';
import { formatAudioTime } from '../useChatFormats.js';
import { SeekBar } from './SeekBar.js';

export const ROUND_BUTTON_STYLE = {
  alignItems: 'center',
  borderRadius: TOUCH_TARGET / 2,
  backgroundColor: COLORS.accent,
};

const getDurationSec = note => Math.max(1, Math.round(note.durationSec));

/** The text "0:31", or "0:12 / 0:31" once a note has a position. */
export const VoiceTime = ({ note }) => {
  const seconds = useSelector(state => Math.floor(selectPositionMs(state, note) / 1000));
  const duration = formatAudioTime(getDurationSec(note));
  return seconds > 0 ? `${formatAudioTime(seconds)} / ${duration}` : duration;
};

/** The controls of a voice message, outbox item or draft. */
export const VoicePlayer = ({ note, style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useDialog();
  const { formatNumber } = useFormats();
  const playback = useSelector(state => selectNotePlayback(state, note));
  const positionMs = useSelector(state => selectPositionMs(state, note));
  const speed = `${formatNumber(useSelector(selectPlaybackSpeed))}×`;

  const togglePlayback = async () => {
    await dispatch(interruptRecording());
    await dispatch(playback ? pausePlayback() : playNote(note));
  };
  return (
    <Row style={style}>
      <Touchable
        label={playback ? t('chat.pauseNote') : t('chat.playNote')}
        onPress={() => togglePlayback().catch(showError)}
        style={ROUND_BUTTON_STYLE}
      >
        {playback?.isLoading ? (
          <ActivityIndicator aria-hidden color={COLORS.inverseText} />
        ) : (
          <Icon name={playback ? 'pause' : 'play'} size={18} color="inverseText" />
        )}
      </Touchable>
      <SeekBar
        levels={note.levels}
        positionMs={positionMs}
        durationMs={getDurationSec(note) * 1000}
        onSeek={targetMs => dispatch(seekNote(note, targetMs)).catch(showError)}
      />
      <Touchable
        label={t('chat.playbackSpeed', { speed })}
        onPress={() => dispatch(cyclePlaybackSpeed()).catch(showError)}
        style={styles.speed}
      >
        <Tag label={speed} />
      </Touchable>
    </Row>
  );
};

/** A voice message. An unplayed one is fetched as it comes into view, for use offline. */
export const VoiceContent = ({ message, handlers }) => {
  const dispatch = useDispatch();
  const shouldPrefetch = useSelector(
    state => selectIsUnplayed(state, message) && !selectIsOffline(state)
  );

  useEffect(() => {
    if (shouldPrefetch) dispatch(fetchMedia(message)).catch(noop);
  }, [dispatch, message, shouldPrefetch]);
  // Absorbs a tap that just misses a control, which would open the message's options.
  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={() => handlers.onSelect(message)}>
      <VoicePlayer note={message} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  speed: { alignItems: 'center' },
});
