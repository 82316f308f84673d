import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addDays, getInstantRange } from '../../../../domain/index.js';
import { usePermission, useRecordQuery } from '../../../hooks/index.js';
import {
  selectActiveResidents,
  selectAppointments,
  selectResidentsById,
} from '../../../selectors/care/index.js';
import { selectTimezone, selectToday } from '../../../selectors/index.js';
import { Page, ResourceLoadState, SegmentedControl } from '../../../widgets/index.js';
import { useDischargedResidents } from '../useDischargedResidents.js';
import { AddAppointmentButton } from './AddAppointmentButton.js';
import { AppointmentTable } from './AppointmentTable.js';

const PERIODS = ['upcoming', 'past'];
const PAST_DAY_COUNT = 30;

export const AppointmentsPage = () => {
  const { t } = useTranslation();
  const canManage = usePermission('appointments.manage');
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimezone);
  const appointments = useSelector(selectAppointments);
  const residentsById = useSelector(selectResidentsById);
  const hasResidents = useSelector(state => selectActiveResidents(state).length > 0);
  const [period, setPeriod] = useState('upcoming');

  const isPast = period === 'past';
  const pastDates = { from: addDays(today, -PAST_DAY_COUNT), to: addDays(today, -1) };
  const pastRange = getInstantRange(pastDates.from, pastDates.to, timezone);
  const rows = isPast
    ? appointments
        .filter(({ start }) => start >= pastRange.start && start < pastRange.end)
        .reverse()
    : appointments.filter(({ start }) => start >= pastRange.end);
  const loadState = useRecordQuery('appointments', isPast ? pastDates : { from: today });
  useDischargedResidents(rows.map(({ residentId }) => residentId));

  const describeAppointment = ({ residentId, place }) =>
    `${residentsById[residentId]?.name ?? t('appointments.dischargedResident')} · ${place}`;

  return (
    <Page
      title={t('appointments.title')}
      scroll={false}
      footer={canManage && hasResidents && <AddAppointmentButton />}
    >
      <SegmentedControl
        options={PERIODS.map(value => ({ value, label: t(`appointments.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <ResourceLoadState resource="residents">
        <AppointmentTable
          scroll
          loadState={loadState}
          rows={rows}
          getDetail={describeAppointment}
        />
      </ResourceLoadState>
    </Page>
  );
};
