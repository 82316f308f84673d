import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../globalStyles/index.js';
import { useAsyncPress } from './contexts.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row in an unpadded Card. Odd `index` values are striped. `leading` and `trailing` are nodes. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  index = 0,
  onPress,
  chevron = Boolean(onPress),
  children,
  ...props
}) => {
  const { handlePress } = useAsyncPress(onPress);
  const style = [styles.row, index % 2 === 1 && styles.striped];
  const content = (
    <>
      {icon && <Icon name={icon} color="accent" />}
      {leading}
      <Column grow gap="none">
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Column>
      {trailing}
      {chevron && <Icon name="chevron-right" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => handlePress()} style={style} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={style} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  striped: { backgroundColor: COLORS.ground },
});
