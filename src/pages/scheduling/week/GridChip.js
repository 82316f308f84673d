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
  elsewhere: { background: 'card', text: 'softText' },
  neutral: { background: 'band', text: 'softText' },
};

/** `tone` is a key of CHIP_COLORS. `isTentative` marks a draft or pending time off. */
export const GridChip = ({ lines, tone, isTentative = false, isSlim = false, style }) => {
  const { background, text } = CHIP_COLORS[tone];
  const colors = { backgroundColor: COLORS[background], borderColor: COLORS[text] };
  return (
    <View
      style={[
        styles.chip,
        colors,
        tone === 'elsewhere' && styles.outlined,
        (isTentative || tone === 'open') && styles.dashed,
        isSlim && styles.slim,
        style,
      ]}
    >
      <Text
        variant="label"
        align="center"
        color={text}
        numberOfLines={lines.length}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
        style={[styles.text, isTentative && styles.tentativeText]}
      >
        {lines.join('\n')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', minHeight: 46, borderRadius: 4 },
  outlined: { borderWidth: 1, borderColor: COLORS.line },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  slim: { minHeight: 18 },
  text: { fontSize: 12.5, lineHeight: 16 },
  tentativeText: { fontStyle: 'italic', fontWeight: '400' },
});
