import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormats, usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectSupplyItemsById } from '../../selectors/supplies/index.js';
import { Button, Card, EmptyState, IconAction, Page, Row, Tag, Text } from '../../widgets/index.js';
import { SupplyHistory } from './SupplyHistory.js';
import { SupplyTxnSheet } from './SupplyTxnSheet.js';

/** The stock and history of the route's `itemId`. */
export const SupplyItemPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const canManage = usePermission('supplies.manage');
  const { itemId } = route.params;
  const item = useSelector(state => selectSupplyItemsById(state)[itemId]);
  const [sheetReason, setSheetReason] = useState(null);

  if (!item) {
    return (
      <Page title={t('supplies.title')}>
        <EmptyState icon="package" title={t('errors.not_found')} />
      </Page>
    );
  }

  const reasons = canManage ? ['adjust', 'receive', 'use'] : ['receive', 'use'];
  return (
    <Page
      title={t('supplies.item')}
      scroll={false}
      actions={
        canManage && (
          <IconAction
            icon="pencil"
            label={t('supplies.edit')}
            onPress={() => navigation.navigate(SCREENS.SUPPLY_ITEM_FORM, { itemId })}
          />
        )
      }
      footer={
        <Row align="stretch">
          {reasons.map(reason => (
            <Button
              key={reason}
              grow
              variant={reason === 'use' ? 'filled' : 'outlined'}
              label={t(`supplies.action.${reason}`)}
              onPress={() => setSheetReason(reason)}
            />
          ))}
        </Row>
      }
    >
      <Card>
        <Text variant="strong">{item.name}</Text>
        <Row justify="space-between">
          <Text variant="display">
            {t('supplies.onHandCount', { quantity: formatNumber(item.onHand) })}
          </Text>
          {item.low && <Tag tone="caution" label={t('supplies.low')} />}
        </Row>
        <Text variant="caption">
          {t('supplies.itemDetail', { unit: item.unit, level: formatNumber(item.reorderLevel) })}
        </Text>
      </Card>
      <SupplyHistory item={item} />
      {sheetReason && (
        <SupplyTxnSheet item={item} reason={sheetReason} onClose={() => setSheetReason(null)} />
      )}
    </Page>
  );
};
