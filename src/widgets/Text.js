import mapValues from 'lodash/mapValues.js';
import { Text as NativeText, StyleSheet } from 'react-native';

import { COLORS, TEXT_VARIANTS } from '../globalStyles/index.js';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of TEXT_VARIANTS and `color` a key of COLORS. */
export const Text = ({ variant = 'body', color, align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[variantStyles[variant], colorStyles[color], alignStyles[align], style]}
    {...props}
  />
);

const variantStyles = StyleSheet.create(
  mapValues(TEXT_VARIANTS, variant => ({ color: COLORS.text, flexShrink: 1, ...variant }))
);
const colorStyles = StyleSheet.create(mapValues(COLORS, color => ({ color })));
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
