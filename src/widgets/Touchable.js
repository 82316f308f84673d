import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../globalStyles/index.js';

/** A button with no look of its own: a role, the minimum touch target and press feedback. */
export const Touchable = ({ label, style, disabled = false, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
