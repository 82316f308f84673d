import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { COLORS } from '../../../globalStyles/index.js';

/** Seven columns cannot grow, so their text grows less than other text. */
export const GRID_FONT_SCALE = 1.15;

const PlainGridChip = ({ title, detail, tone, isTentative = false, isSlim = false, style }) => (
  <Text
    numberOfLines={detail ? 2 : 1}
    maxFontSizeMultiplier={GRID_FONT_SCALE}
    style={[
      styles.chip,
      toneStyles[tone],
      !detail && styles.singleLine,
      isSlim && styles.slim,
      isTentative && styles.tentative,
      isTentative && tone === 'night' && styles.tentativeNight,
      style,
    ]}
  >
    {detail ? `${title}\n${detail}` : title}
  </Text>
);

/**
 * One native element with static styles, because a week has hundreds. `tone` is a key of
 * toneStyles. `isTentative` marks a draft or pending time off.
 */
export const GridChip = memo(PlainGridChip);

const defineTone = (backgroundColor, color, borderColor = backgroundColor) => ({
  backgroundColor,
  color,
  borderColor,
});

const toneStyles = StyleSheet.create({
  early: defineTone(COLORS.early, COLORS.text),
  late: defineTone(COLORS.late, COLORS.text),
  night: defineTone(COLORS.night, COLORS.inverseText),
  open: { ...defineTone(COLORS.card, COLORS.accent, COLORS.accent), borderStyle: 'dashed' },
  sick: defineTone(COLORS.dangerTint, COLORS.danger),
  elsewhere: defineTone(COLORS.card, COLORS.softText, COLORS.line),
  neutral: defineTone(COLORS.band, COLORS.softText),
});

const styles = StyleSheet.create({
  chip: {
    overflow: 'hidden',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 4,
    fontSize: 12.5,
    lineHeight: 16,
    fontWeight: '500',
    textAlign: 'center',
  },
  singleLine: { paddingVertical: 14 },
  slim: { paddingVertical: 0 },
  tentative: {
    borderStyle: 'dashed',
    borderColor: COLORS.softText,
    fontStyle: 'italic',
    fontWeight: '400',
  },
  tentativeNight: { borderColor: COLORS.line },
});
