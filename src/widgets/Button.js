import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADIUS, SPACING } from '../globalStyles/index.js';
import { useAsyncPress } from './contexts.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * `variant` is outlined, filled (one a screen) or plain. `onPress` may return a promise: the
 * button then shows progress, ignores further presses, and reports a rejection in a dialog.
 */
export const Button = ({
  label,
  icon,
  variant = 'outlined',
  color = 'accent',
  grow = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) => {
  const { handlePress, isPending } = useAsyncPress(onPress);
  const showsProgress = isPending || isBusy;
  const contentColor = variant === 'filled' ? 'inverseText' : color;
  const variantStyles = {
    filled: { borderColor: COLORS[color], backgroundColor: COLORS[color] },
    outlined: { borderColor: COLORS[color], backgroundColor: COLORS.card },
    plain: styles.plain,
  };

  return (
    <Touchable
      aria-busy={showsProgress}
      onPress={() => handlePress()}
      style={[styles.button, variantStyles[variant], grow && styles.grow, style]}
      {...props}
    >
      {showsProgress && <ActivityIndicator aria-hidden size="small" color={COLORS[contentColor]} />}
      {icon && !showsProgress && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="strong" color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

/** A Button that shows only its icon. `label` is for screen readers. */
export const IconAction = ({
  label,
  icon,
  color = 'softText',
  size = 22,
  onPress,
  style,
  ...props
}) => {
  const { handlePress, isPending } = useAsyncPress(onPress);
  return (
    <Touchable
      label={label}
      onPress={() => handlePress()}
      style={[styles.iconAction, style]}
      {...props}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={COLORS[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  plain: { borderWidth: 0, paddingHorizontal: SPACING.sm },
  grow: { flex: 1 },
  iconAction: { alignItems: 'center' },
});
