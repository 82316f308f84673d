import { Text as NativeText, StyleSheet } from 'react-native';

import { COLORS, TEXT_VARIANTS } from '../globalStyles/index.js';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of TEXT_VARIANTS and `color` a key of COLORS. */
export const Text = ({ variant = 'body', color, align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      styles.text,
      TEXT_VARIANTS[variant],
      color && { color: COLORS[color] },
      { textAlign: align },
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  text: { color: COLORS.text, flexShrink: 1 },
});
