import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, NoMatches, RowList } from '../../widgets/index.js';

/**
 * A card of virtualized rows, for a Page that does not scroll. The node `empty` shows when there
 * are none, unless `isSearch` says that a search found nothing.
 */
export const CardList = ({ items, renderRow, empty, isSearch = false, loadMore = null }) => {
  const { t } = useTranslation();
  return (
    <Card padded={false} style={styles.card}>
      <RowList
        rows={items}
        renderRow={renderRow}
        ListEmptyComponent={isSearch ? NoMatches : empty}
        ListFooterComponent={
          loadMore && <Button variant="plain" label={t('chat.showMore')} onPress={loadMore} />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
});
