import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { MAX_LEVEL } from '../../../../domain/chat/index.js';
import { COLORS } from '../../../globalStyles/index.js';

export const BAR_COUNT = 34;
const BAR_PITCH = 5;
const BAR_WIDTH = 3;
const HEIGHT = 28;
const BAR_STROKE = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' };

const describeBar = (level, index) => {
  const length = 1 + (level / MAX_LEVEL) * (HEIGHT - BAR_WIDTH - 1);
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
};

/** BAR_COUNT `levels` as bars, of which the first `activeCount` have the accent colour. */
export const Waveform = memo(({ levels, activeCount }) => {
  const bars = levels.map(describeBar);
  return (
    <View aria-hidden style={styles.waveform}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${BAR_COUNT * BAR_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path {...BAR_STROKE} d={bars.slice(0, activeCount).join('')} stroke={COLORS.accent} />
        <Path
          {...BAR_STROKE}
          d={bars.slice(activeCount).join('')}
          stroke={COLORS.softText}
          strokeOpacity={0.5}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
});
