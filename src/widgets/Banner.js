import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES } from '../globalStyles/index.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const TONE_ICONS = {
  neutral: 'info',
  accent: 'info',
  good: 'circle-check',
  caution: 'triangle-alert',
  danger: 'circle-alert',
};

/** A notice within a page. `tone` is a key of TONES. With `onPress`, it leads somewhere. */
export const Banner = ({ tone = 'accent', icon = TONE_ICONS[tone], title, message, onPress }) => {
  const style = [styles.banner, { backgroundColor: TONES[tone].backgroundColor }];
  const content = (
    <>
      <Icon name={icon} color={tone === 'neutral' || tone === 'accent' ? 'text' : tone} />
      <Column grow gap="none">
        {Boolean(title) && <Text variant="strong">{title}</Text>}
        {Boolean(message) && <Text variant={title ? 'caption' : 'body'}>{message}</Text>}
      </Column>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS,
  },
});
