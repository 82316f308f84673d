import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '../globalStyles/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One choice among a few `{ value, label }` options: tabs, or radio buttons with `isInput`. */
export const SegmentedControl = ({ options, value, onChange, label, isInput = false, style }) => (
  <View role={isInput ? 'radiogroup' : 'tablist'} aria-label={label} style={[styles.bar, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          {...(isInput
            ? { role: 'radio', 'aria-checked': isSelected }
            : { role: 'tab', 'aria-selected': isSelected })}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}
        >
          <Text variant="strong" align="center" color={isSelected ? 'inverseText' : 'accent'}>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.accent,
    borderRadius: RADIUS,
    backgroundColor: COLORS.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  selected: { backgroundColor: COLORS.accent },
});
