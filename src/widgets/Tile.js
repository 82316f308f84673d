import { StyleSheet } from 'react-native';

import { CARD_STYLE } from '../globalStyles/index.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Tag } from './Tag.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A count on Home that opens its detail. `tag` is `{ label, tone }`. */
export const Tile = ({ icon, count, label, tag, onPress }) => (
  <Touchable
    label={[`${label}: ${count}`, tag?.label].filter(Boolean).join(', ')}
    onPress={onPress}
    style={styles.tile}
  >
    <Row justify="space-between" style={styles.top}>
      <Icon name={icon} color="accent" />
      {tag && <Tag {...tag} />}
    </Row>
    <Text variant="display">{count}</Text>
    <Text variant="caption">{label}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    ...CARD_STYLE,
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  top: { minHeight: 22 },
});
