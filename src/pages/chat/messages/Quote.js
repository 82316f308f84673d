import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../globalStyles/index.js';
import { Text } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';

/** The message that another replies to. */
export const Quote = ({ quote, style }) => {
  const { formatSender, formatQuote } = useChatFormats();
  return (
    <View style={[styles.quote, style]}>
      <Text variant="label" numberOfLines={1}>
        {formatSender(quote.senderId)}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {formatQuote(quote)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  quote: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderLeftWidth: 3,
    borderRadius: 4,
    borderColor: COLORS.accent,
    backgroundColor: COLORS.ground,
  },
});
