import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getLocalDate } from '../../../../domain/index.js';
import { useFormats } from '../../../hooks/index.js';
import { selectTimezone, selectToday } from '../../../selectors/index.js';
import { EmptyState, Row, Tag, Text } from '../../../widgets/index.js';
import { QueryTable } from '../QueryTable.js';
import { AppointmentSheet } from './AppointmentSheet.js';

const STATUS_TONES = { done: 'good', cancelled: 'danger' };

const renderType = ({ type, status, followUpOf }, t) => (
  <Row wrap gap="xs">
    <Text variant="strong">{type}</Text>
    {followUpOf && <Tag label={t('appointments.followUp')} />}
    {status !== 'scheduled' && (
      <Tag tone={STATUS_TONES[status]} label={t(`appointments.status.${status}`)} />
    )}
  </Row>
);

/** Rows that open their appointment. `getDetail(appointment)` returns a row's second line. */
export const AppointmentTable = ({ getDetail, ...props }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormats();
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimezone);
  const [openAppointment, setOpenAppointment] = useState(null);

  const formatStartDate = ({ start }) => {
    const date = getLocalDate(start, timezone);
    if (date === today) return t('common.today');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? 'short' : 'birth');
  };

  const columns = [
    {
      key: 'start',
      title: t('appointments.when'),
      width: 92,
      render: formatStartDate,
      getDetail: ({ start }) => formatTime(start),
    },
    {
      key: 'type',
      title: t('appointments.appointment'),
      render: row => renderType(row, t),
      getDetail,
    },
  ];

  return (
    <>
      <QueryTable
        columns={columns}
        onRowPress={setOpenAppointment}
        empty={
          <EmptyState
            icon="calendar-clock"
            title={t('appointments.empty')}
            message={t('appointments.emptyHint')}
          />
        }
        {...props}
      />
      {openAppointment && (
        <AppointmentSheet appointment={openAppointment} onClose={() => setOpenAppointment(null)} />
      )}
    </>
  );
};
