import { StyleSheet, View } from 'react-native';

import { COLORS } from '../globalStyles/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const getInitials = name =>
  name
    .split(/\s+/, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();

/** A person's initials, or `icon` for a group. */
export const Avatar = ({ name = '', icon, size = 36 }) => (
  <View aria-hidden style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
    {icon ? (
      <Icon name={icon} size={size / 2} />
    ) : (
      <Text variant="label" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.band },
});
