import mapValues from 'lodash/mapValues.js';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../globalStyles/index.js';

/** `gap` is a key of SPACING, or "none". `grow` takes the parent's remaining space. */
export const Column = ({ gap = 'md', grow = false, align, style, ...props }) => (
  <View
    style={[gapStyles[gap], grow && styles.grow, style, align && { alignItems: align }]}
    {...props}
  />
);

/** A horizontal Column. Its children are centred unless `align` says otherwise. */
export const Row = ({ gap = 'sm', justify, wrap = false, style, ...props }) => (
  <Column
    gap={gap}
    style={[styles.row, justify && { justifyContent: justify }, wrap && styles.wrap, style]}
    {...props}
  />
);

const gapStyles = StyleSheet.create(mapValues(SPACING, gap => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
