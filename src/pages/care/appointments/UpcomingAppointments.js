import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addMinutes, getLocalDate } from '../../../../domain/index.js';
import { useFormats, useRecord } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectAppointments } from '../../../selectors/care/index.js';
import { selectNow, selectTimezone, selectToday } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Button, Card, ListRow, ResourceLoadState, Text } from '../../../widgets/index.js';
import { AppointmentSheet } from './AppointmentSheet.js';

const MAX_ROW_COUNT = 4;
const IN_PROGRESS_MINUTES = 60;
const LOOKAHEAD_MINUTES = 7 * 24 * 60;

const selectUpcomingAppointments = createSelector(
  [selectAppointments, selectNow],
  (appointments, now) => {
    const from = addMinutes(now, -IN_PROGRESS_MINUTES);
    const until = addMinutes(now, LOOKAHEAD_MINUTES);
    return appointments
      .filter(({ status, start }) => status === 'scheduled' && start >= from && start < until)
      .slice(0, MAX_ROW_COUNT);
  }
);

const AppointmentRow = ({ appointment: { residentId, type, start }, ...props }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormats();
  const resident = useRecord('residents', residentId);
  const today = useSelector(selectToday);
  const date = getLocalDate(start, useSelector(selectTimezone));
  const details = [
    date === today ? t('common.today') : formatDate(date),
    resident?.name,
    resident && t('residents.roomNumber', { room: resident.room }),
  ];

  return (
    <ListRow
      leading={<Text variant="strong">{formatTime(start)}</Text>}
      title={type}
      subtitle={joinDetails(...details)}
      {...props}
    />
  );
};

export const UpcomingAppointments = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointments = useSelector(selectUpcomingAppointments);
  const [openAppointment, setOpenAppointment] = useState(null);

  return (
    <>
      <Card
        title={t('appointments.title')}
        padded={appointments.length === 0}
        action={
          <Button
            variant="plain"
            label={t('appointments.seeAll')}
            onPress={() => navigation.navigate(SCREENS.APPOINTMENTS)}
          />
        }
      >
        <ResourceLoadState resource="appointments">
          {appointments.length === 0 && (
            <Text color="softText">{t('appointments.noneThisWeek')}</Text>
          )}
          {appointments.map((appointment, index) => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              index={index}
              onPress={() => setOpenAppointment(appointment)}
            />
          ))}
        </ResourceLoadState>
      </Card>
      {openAppointment && (
        <AppointmentSheet appointment={openAppointment} onClose={() => setOpenAppointment(null)} />
      )}
    </>
  );
};
