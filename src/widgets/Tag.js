import { StyleSheet, View } from 'react-native';

import { SPACING, TONES } from '../globalStyles/index.js';
import { Text } from './Text.js';

/** A short status in words. `tone` is a key of TONES. */
export const Tag = ({ label, tone = 'neutral' }) => (
  <View style={[styles.tag, { backgroundColor: TONES[tone].backgroundColor }]}>
    <Text variant="label" style={[styles.label, { color: TONES[tone].color }]}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: 4 },
  label: { fontSize: 12 },
});
