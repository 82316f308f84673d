import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../globalStyles/index.js';
import { Text } from '../../../widgets/index.js';

/** Seven columns cannot grow, so their text grows less than other text. */
export const GRID_FONT_SCALE = 1.15;

const CHIP_COLORS = {
  early: { background: 'early', text: 'text' },
  late: { background: 'late', text: 'text' },
  night: { background: 'night', text: 'inverseText' },
  open: { background: 'card', text: 'accent' },
  sick: { background: 'dangerTint', text: 'danger' },
  neutral: { background: 'band', text: 'softText' },
};

export const getTimeOfDay = startTime => {
  if (startTime < '04:00' || startTime >= '18:00') return 'night';
  return startTime < '12:00' ? 'early' : 'late';
};

/** `tone` is a key of CHIP_COLORS. A dashed border marks what is not settled. */
export const GridChip = ({ lines, tone, isDashed = false, isSlim = false, style }) => {
  const { background, text } = CHIP_COLORS[tone];
  const colors = { backgroundColor: COLORS[background], borderColor: COLORS[text] };
  return (
    <View style={[styles.chip, colors, isDashed && styles.dashed, isSlim && styles.slim, style]}>
      <Text
        variant="label"
        align="center"
        color={text}
        numberOfLines={lines.length}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={styles.text}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', minHeight: 46, borderRadius: 4 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  slim: { minHeight: 18 },
  text: { fontSize: 12.5, lineHeight: 16 },
});
