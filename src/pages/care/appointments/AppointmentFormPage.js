import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { appointmentChangeSchema, newAppointmentSchema } from '../../../../domain/care/index.js';
import { useRecord } from '../../../hooks/index.js';
import { selectActiveResidents, selectFollowUp } from '../../../selectors/care/index.js';
import { Form, Page } from '../../../widgets/index.js';
import { useRecordEditor } from '../useRecordEditor.js';
import { useWallTime } from '../useWallTime.js';

/**
 * Edits the route's `appointmentId`, or adds an appointment. A new one may be for the route's
 * `residentId`, and may be the follow-up of the appointment `followUpOf`.
 */
export const AppointmentFormPage = ({ route }) => {
  const { appointmentId, residentId, followUpOf } = route.params ?? {};
  const { t } = useTranslation();
  const { splitInstant, joinInstant, validateWallTime } = useWallTime();
  const residents = useSelector(selectActiveResidents);
  const resident = useRecord('residents', residentId);
  const appointment = useRecord('appointments', appointmentId);
  const precedingAppointment = useRecord('appointments', followUpOf);
  const followUp = useSelector(state => selectFollowUp(state, appointmentId));
  // Fixed at opening: hiding the field later would drop a typed date without a message.
  const [offersFollowUp] = useState(!followUp && !followUpOf);
  const { original, identity, saveRecord, closeEditor } = useRecordEditor(
    'appointments',
    appointment
  );

  const fields = [
    !residentId && {
      name: 'residentId',
      type: 'select',
      label: t('residents.resident'),
      options: residents.map(({ id, name, room }) => ({
        value: id,
        label: name,
        detail: t('residents.roomNumber', { room }),
      })),
    },
    { name: 'type', label: t('appointments.type'), placeholder: t('appointments.typePlaceholder') },
    { name: 'date', type: 'date', label: t('common.date'), isHalfWidth: true },
    { name: 'time', type: 'time', label: t('common.time'), isHalfWidth: true },
    { name: 'place', label: t('appointments.place') },
    offersFollowUp && {
      name: 'followUpDate',
      type: 'date',
      label: t('appointments.followUpDate'),
      hint: t('appointments.followUpHint'),
      optional: true,
    },
  ];

  const getInitialValues = () => {
    if (original) return { ...original, ...splitInstant(original.start) };
    if (!precedingAppointment) return {};
    return { ...precedingAppointment, time: splitInstant(precedingAppointment.start).time };
  };

  const newTitle = t(followUpOf ? 'appointments.bookFollowUp' : 'appointments.add');
  return (
    <Page title={original ? t('appointments.edit') : newTitle} subtitle={resident?.name}>
      <Form
        fields={fields}
        schema={original ? appointmentChangeSchema : newAppointmentSchema}
        initialValues={getInitialValues()}
        toBody={values => ({
          residentId,
          followUpOf,
          ...values,
          ...identity,
          start: joinInstant(values),
        })}
        validate={validateWallTime}
        onSubmit={saveRecord}
        onSuccess={closeEditor}
      />
    </Page>
  );
};
