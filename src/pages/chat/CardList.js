import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, Card, EmptyState } from '../../widgets/index.js';

/**
 * A card of virtualized rows, for a Page that does not scroll. The node `empty` shows when there
 * are none, unless `isSearch` says that a search found nothing.
 */
export const CardList = ({ items, renderRow, empty, isSearch = false, loadMore = null }) => {
  const { t } = useTranslation();
  return (
    <Card padded={false} style={styles.card}>
      <FlatList
        data={items}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListEmptyComponent={
          isSearch ? (
            <EmptyState
              icon="search"
              title={t('common.noMatches')}
              message={t('common.noMatchesHint')}
            />
          ) : (
            empty
          )
        }
        ListFooterComponent={
          loadMore && <Button variant="plain" label={t('chat.showMore')} onPress={loadMore} />
        }
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
});
