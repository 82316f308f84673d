import { StyleSheet, View } from 'react-native';

import { SPACING } from '../globalStyles/index.js';

/** `gap` is a key of SPACING, or "none". `grow` takes the parent's remaining space. */
export const Column = ({ gap = 'md', grow = false, align, style, ...props }) => (
  <View style={[{ gap: SPACING[gap], alignItems: align }, grow && styles.grow, style]} {...props} />
);

export const Row = ({ gap = 'sm', align = 'center', justify, wrap = false, style, ...props }) => (
  <Column
    gap={gap}
    align={align}
    style={[styles.row, { justifyContent: justify }, wrap && styles.wrap, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
