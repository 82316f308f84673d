import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../globalStyles/index.js';
import { Card, Column } from '../../widgets/index.js';

// Leaves room inside the list's clipping bounds for the cards' shadows.
const SHADOW_MARGIN = SPACING.xs;

/** A virtualized column of cards over a fixed `footer`, or the node `empty` without `items`. */
export const CardColumn = ({ items, renderCard, empty, footer }) => (
  <Column grow>
    <FlatList
      data={items}
      renderItem={({ item }) => renderCard(item)}
      ListEmptyComponent={<Card>{empty}</Card>}
      initialNumToRender={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
    {footer}
  </Column>
);

const styles = StyleSheet.create({
  list: { margin: -SHADOW_MARGIN },
  content: { gap: SPACING.md, padding: SHADOW_MARGIN },
});
