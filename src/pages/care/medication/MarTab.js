import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { listResidentDoses } from '../../../../domain/care/medication/index.js';
import { addDays, getInstantRange } from '../../../../domain/index.js';
import { useFormats, usePermission, useRecordQuery } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectNow, selectTimezone, selectToday } from '../../../selectors/index.js';
import {
  selectResidentEntries,
  selectResidentOrders,
  selectUnloadedMarResource,
} from '../../../selectors/medication/index.js';
import { joinDetails } from '../../../utilities/index.js';
import {
  Button,
  Card,
  EmptyState,
  LoadState,
  PeriodPager,
  ResourceLoadState,
} from '../../../widgets/index.js';
import { DoseSheet } from './DoseSheet.js';
import { OrderRow } from './OrderRow.js';
import { StaleRecordsBanner } from '../StaleRecordsBanner.js';

/** Fetches the orders and entries of a date that is older than the working set. */
const useMarHistory = (residentId, date) => {
  const isHistory = date < addDays(useSelector(selectToday), -1);
  const orders = useRecordQuery('med-orders', isHistory ? { residentId } : null);
  const entries = useRecordQuery(
    'mar-entries',
    isHistory ? { residentId, from: date, to: date } : null
  );
  return orders.isLoading || orders.error ? orders : entries;
};

// Memoized, so that opening a dose renders only its sheet.
const MarGrid = memo(({ resident, onDosePress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const canManage = usePermission('orders.manage') && resident.status === 'active';
  const today = useSelector(selectToday);
  const now = useSelector(selectNow);
  const timezone = useSelector(selectTimezone);
  const orders = useSelector(state => selectResidentOrders(state, resident.id));
  const entries = useSelector(state => selectResidentEntries(state, resident.id));
  const unloadedResource = useSelector(selectUnloadedMarResource);
  // Null follows today. Any other date stays in view when midnight passes.
  const [chosenDate, setChosenDate] = useState(null);
  const date = chosenDate ?? today;
  const loadState = useMarHistory(resident.id, date);

  if (unloadedResource) return <ResourceLoadState resource={unloadedResource} />;

  const doses = listResidentDoses({ resident, orders, entries, date, timezone, now });
  const listOrderDoses = order => doses.filter(dose => dose.order.id === order.id);
  const { start, end } = getInstantRange(date, date, timezone);
  const wasOpen = ({ createdAt, stoppedAt, endDate }) =>
    createdAt < end && (!stoppedAt || stoppedAt >= start) && (!endDate || endDate >= date);
  const shownOrders = orders.filter(order => wasOpen(order) || listOrderDoses(order).length > 0);
  const [prnOrders, scheduledOrders] = partition(shownOrders, 'prn');

  const stepDate = step => {
    const nextDate = addDays(date, step);
    setChosenDate(nextDate === today ? null : nextDate);
  };

  const openOrderForm = orderId =>
    navigation.navigate(SCREENS.ORDER_FORM, { residentId: resident.id, orderId });

  const renderSection = (title, sectionOrders) =>
    sectionOrders.length > 0 && (
      <Card title={title} padded={false}>
        {sectionOrders.map(order => (
          <OrderRow
            key={order.id}
            order={order}
            date={date}
            doses={listOrderDoses(order)}
            onDosePress={dose => onDosePress({ ...dose, resident })}
            onEdit={canManage && !order.stoppedAt ? () => openOrderForm(order.id) : null}
          />
        ))}
      </Card>
    );

  return (
    <>
      <StaleRecordsBanner />
      <PeriodPager
        label={joinDetails(date === today && t('common.today'), formatDate(date, 'long'))}
        previousLabel={t('mar.previousDay')}
        nextLabel={t('mar.nextDay')}
        onStep={stepDate}
      />
      <LoadState {...loadState}>
        {renderSection(t('mar.scheduled'), scheduledOrders)}
        {renderSection(t('orders.frequency.prn'), prnOrders)}
        {shownOrders.length === 0 && (
          <Card>
            <EmptyState
              icon="pill"
              title={t('mar.noOrders')}
              message={t(canManage ? 'mar.noOrdersHintNurse' : 'mar.noOrdersHint')}
            />
          </Card>
        )}
      </LoadState>
      {canManage && <Button icon="plus" label={t('orders.add')} onPress={() => openOrderForm()} />}
    </>
  );
});

/** A resident's MAR for one day: a row for each order, with a cell for each dose. */
export const MarTab = ({ resident }) => {
  const [openDose, setOpenDose] = useState(null);
  return (
    <>
      <MarGrid resident={resident} onDosePress={setOpenDose} />
      {openDose && <DoseSheet openedDose={openDose} onClose={() => setOpenDose(null)} />}
    </>
  );
};
