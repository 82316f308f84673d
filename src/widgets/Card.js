import { StyleSheet, View } from 'react-native';

import { CARD_STYLE, COLORS, SPACING } from '../globalStyles/index.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** A white surface, with an optional heading band. Turn `padded` off to hold rows. */
export const Card = ({ title, action, padded = true, style, children, ...props }) => (
  <View style={[styles.card, style]} {...props}>
    {Boolean(title) && (
      <Row justify="space-between" style={styles.band}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {action}
      </Row>
    )}
    {padded ? <View style={styles.content}>{children}</View> : children}
  </View>
);

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, overflow: 'hidden' },
  band: { minHeight: 38, paddingHorizontal: 14, backgroundColor: COLORS.band },
  content: { padding: 14, gap: SPACING.sm },
});
