import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectOpenShifts, selectPendingRequests } from '../../selectors/scheduling/index.js';
import { EmptyState, Icon, Table, Tag } from '../../widgets/index.js';
import { useShiftFormats } from './useShiftFormats.js';

export const OpenShiftsView = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShift, formatPosition } = useShiftFormats();
  const canDecide = usePermission('requests.decide');
  const shifts = useSelector(selectOpenShifts);
  const requestCounts = countBy(useSelector(selectPendingRequests), 'shiftId');

  const renderStatus = ({ id, offered }) => {
    const count = requestCounts[id];
    if (count)
      return (
        <Tag
          tone="caution"
          label={
            canDecide ? t('scheduling.pickupCount', { count }) : t('scheduling.status.pending')
          }
        />
      );
    return offered ? (
      <Tag tone="accent" label={t('scheduling.offered')} />
    ) : (
      <Icon name="chevron-right" />
    );
  };
  const columns = [
    {
      key: 'shift',
      title: t('scheduling.openShifts'),
      isStrong: true,
      render: formatShift,
      getDetail: formatPosition,
    },
    { key: 'status', width: 84, align: 'right', render: renderStatus },
  ];

  return (
    <Table
      scroll
      columns={columns}
      rows={shifts}
      onRowPress={shift => navigation.navigate(SCREENS.SHIFT, { shiftId: shift.id })}
      empty={
        <EmptyState
          icon="calendar-check"
          title={t('scheduling.noOpenShifts')}
          message={t('scheduling.noOpenShiftsHint')}
        />
      }
    />
  );
};
