import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { toUnscheduledDose } from '../../../../domain/care/medication/index.js';
import { SCREENS } from '../../../routes.js';
import { selectResidentsById } from '../../../selectors/care/index.js';
import {
  selectEntriesToReview,
  selectOrdersById,
  selectOrdersToReview,
} from '../../../selectors/medication/index.js';
import { EmptyState, LoadState, Table } from '../../../widgets/index.js';
import { useDischargedResidents } from '../useDischargedResidents.js';
import { useMarText } from './useMarText.js';

/** What a nurse must look at: orders that match a new allergy, and flagged entries. */
export const ReviewTable = ({ onDosePress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeInstant } = useMarText();
  const orders = useSelector(selectOrdersToReview);
  const entries = useSelector(selectEntriesToReview);
  const ordersById = useSelector(selectOrdersById);
  const residentsById = useSelector(selectResidentsById);
  const loadState = useDischargedResidents(map(entries, 'residentId'));

  const rows = [
    ...orders.map(order => ({ id: order.id, order })),
    ...entries.map(entry => ({ id: entry.id, entry, order: ordersById[entry.medOrderId] })),
  ]
    .map(row => ({ ...row, resident: residentsById[row.order?.residentId] }))
    .filter(({ resident }) => resident);

  const columns = [
    {
      key: 'resident',
      title: t('residents.resident'),
      isStrong: true,
      render: ({ resident }) => resident.name,
      getDetail: ({ order }) => order.drug,
    },
    {
      key: 'reason',
      title: t('mar.reviewReason'),
      render: ({ entry }) => t(entry ? `mar.flag.${entry.flags[0]}` : 'orders.newAllergy'),
      getDetail: ({ entry, order }) =>
        entry ? describeInstant(entry.recordedAt) : order.unconfirmedAllergies.join('; '),
    },
  ];

  const openRow = ({ entry, order, resident }) => {
    if (entry) onDosePress({ ...toUnscheduledDose(order, entry), resident });
    else navigation.navigate(SCREENS.ORDER_FORM, { residentId: resident.id, orderId: order.id });
  };

  return (
    <Table
      scroll
      columns={columns}
      rows={rows}
      onRowPress={openRow}
      empty={
        <LoadState {...loadState}>
          <EmptyState icon="flag" title={t('mar.empty.review')} message={t('mar.reviewHint')} />
        </LoadState>
      }
    />
  );
};
