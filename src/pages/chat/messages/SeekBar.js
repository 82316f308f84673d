import clamp from 'lodash/clamp.js';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LEVEL } from '../../../../domain/chat/index.js';
import { resampleLevels } from '../../../actions/chat/index.js';
import { TOUCH_TARGET } from '../../../globalStyles/index.js';
import { formatAudioTime } from '../useChatFormats.js';
import { BAR_COUNT, Waveform } from './Waveform.js';

const STEP_MS = 5000;
// `durationMs` is rounded to a second, so its last half second may be past the end of the file.
const END_MARGIN_MS = 600;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// Quieter notes are not stretched to full height, so that silence still looks silent.
const MIN_PEAK_LEVEL = 40;

// Averaging lowers the peaks, so the loudest bar is scaled back to full height.
const createBarLevels = levels => {
  const averages = resampleLevels(levels, BAR_COUNT);
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...averages);
  return averages.map(level => (level / peakLevel) * MAX_LEVEL);
};

/** A waveform that seeks on a tap, or at the end of a drag. A scroll of the list cancels it. */
export const SeekBar = ({ levels, positionMs, durationMs, onSeek }) => {
  const { t } = useTranslation();
  const boundsRef = useRef({ left: 0, width: 1 });
  const [draggedMs, setDraggedMs] = useState(null);
  const barLevels = useMemo(() => createBarLevels(levels ?? []), [levels]);

  const clampPosition = targetMs => clamp(targetMs, 0, durationMs - END_MARGIN_MS);
  // Uses pageX, because Android's locationX is relative to whichever view is under a moving finger.
  const getTouchedMs = ({ nativeEvent }) => {
    const { left, width } = boundsRef.current;
    return clampPosition(((nativeEvent.pageX - left) / width) * durationMs);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={t('chat.playbackPosition')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={formatAudioTime(positionMs / 1000)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(clampPosition(positionMs + (actionName === 'increment' ? STEP_MS : -STEP_MS)))
      }
      onLayout={({ nativeEvent }) => {
        boundsRef.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        boundsRef.current.left = nativeEvent.pageX - nativeEvent.locationX;
      }}
      onResponderMove={event => setDraggedMs(getTouchedMs(event))}
      onResponderTerminate={() => setDraggedMs(null)}
      onResponderRelease={event => {
        setDraggedMs(null);
        onSeek(getTouchedMs(event));
      }}
      style={styles.bar}
    >
      <Waveform
        levels={barLevels}
        activeCount={Math.ceil(((draggedMs ?? positionMs) / durationMs) * BAR_COUNT)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
});
