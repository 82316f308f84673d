import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormats, usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectSupplyItems } from '../../selectors/supplies/index.js';
import { filterBySearch } from '../../utilities/index.js';
import {
  Button,
  EmptyState,
  Page,
  ResourceLoadState,
  SearchField,
  SegmentedControl,
  Table,
  Tag,
} from '../../widgets/index.js';

const getColumns = (t, formatNumber) => [
  {
    key: 'name',
    title: t('supplies.item'),
    isStrong: true,
    render: item => item.name,
    getDetail: item => t('supplies.reorderAt', { level: formatNumber(item.reorderLevel) }),
  },
  {
    key: 'low',
    width: 56,
    align: 'right',
    render: item => item.low && <Tag tone="caution" label={t('supplies.low')} />,
  },
  {
    key: 'onHand',
    title: t('supplies.onHand'),
    width: 76,
    align: 'right',
    isStrong: true,
    render: item => formatNumber(item.onHand),
    getDetail: item => item.unit,
  },
];

/** The catalogue. The route's `filter` is all or low. */
export const SuppliesPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const canManage = usePermission('supplies.manage');
  const items = useSelector(selectSupplyItems);
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const [searchText, setSearchText] = useState('');

  const lowItems = items.filter(item => item.low);
  const getEmptyProps = () => {
    if (items.length === 0) {
      const message = t(canManage ? 'supplies.emptyHintManager' : 'supplies.emptyHintStaff');
      return { icon: 'package', title: t('supplies.empty'), message };
    }
    return searchText.trim() === ''
      ? { icon: 'package-check', title: t('supplies.noneLow'), message: t('supplies.reorderHint') }
      : { icon: 'search', title: t('common.noMatches'), message: t('common.noMatchesHint') };
  };

  return (
    <Page
      title={t('supplies.title')}
      scroll={false}
      footer={
        canManage && (
          <Button
            variant="filled"
            icon="plus"
            label={t('supplies.add')}
            onPress={() => navigation.navigate(SCREENS.SUPPLY_ITEM_FORM)}
          />
        )
      }
    >
      <SearchField value={searchText} onChange={setSearchText} />
      <SegmentedControl
        label={t('supplies.title')}
        options={[
          { value: 'all', label: t('supplies.filterAll') },
          { value: 'low', label: t('supplies.filterLow', { total: lowItems.length }) },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <ResourceLoadState resource="supply-items">
        <Table
          scroll
          columns={getColumns(t, formatNumber)}
          rows={filterBySearch(filter === 'low' ? lowItems : items, searchText, item => item.name)}
          onRowPress={item => navigation.navigate(SCREENS.SUPPLY_ITEM, { itemId: item.id })}
          empty={<EmptyState {...getEmptyProps()} />}
        />
      </ResourceLoadState>
    </Page>
  );
};
