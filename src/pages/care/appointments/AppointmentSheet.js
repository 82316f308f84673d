import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { updateRecord } from '../../../actions/index.js';
import {
  useFormats,
  usePermission,
  useRecord,
  useRecordQuery,
  useToast,
} from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectFollowUp } from '../../../selectors/care/index.js';
import { Button, Card, ListRow, Row, Sheet, useDialog } from '../../../widgets/index.js';
import { ResidentSummary } from '../ResidentSummary.js';

const AppointmentActions = ({ appointment, isResidentActive, hasFollowUp, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { confirm } = useDialog();
  const { id, residentId, status, version } = appointment;

  const setStatus = async nextStatus => {
    await dispatch(updateRecord('appointments', id, { status: nextStatus, version }));
    showToast(t('common.saved'));
    onClose();
  };

  const cancelAppointment = async () => {
    const isConfirmed = await confirm({
      title: t('appointments.cancelTitle'),
      message: t('appointments.cancelMessage'),
      confirmLabel: t('appointments.cancel'),
      cancelLabel: t('appointments.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await setStatus('cancelled');
  };

  const openForm = params => {
    onClose();
    navigation.navigate(SCREENS.APPOINTMENT_FORM, { residentId, ...params });
  };

  return (
    <>
      {status === 'scheduled' && (
        <Button
          variant="filled"
          icon="check"
          label={t('appointments.markDone')}
          onPress={() => setStatus('done')}
        />
      )}
      {isResidentActive && status !== 'cancelled' && (
        <Row align="stretch">
          <Button grow label={t('common.edit')} onPress={() => openForm({ appointmentId: id })} />
          {!hasFollowUp && (
            <Button
              grow
              label={t('appointments.bookFollowUp')}
              onPress={() => openForm({ followUpOf: id })}
            />
          )}
        </Row>
      )}
      {status === 'scheduled' && (
        <Button color="danger" label={t('appointments.cancel')} onPress={cancelAppointment} />
      )}
      {isResidentActive && status !== 'scheduled' && (
        <Button label={t('appointments.restore')} onPress={() => setStatus('scheduled')} />
      )}
    </>
  );
};

export const AppointmentSheet = ({ appointment: snapshot, onClose }) => {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = useFormats();
  const canManage = usePermission('appointments.manage');
  const appointment = useRecord('appointments', snapshot.id) ?? snapshot;
  const { id, residentId, type, place, status, followUpOf } = appointment;
  // The linked appointments can be outside the working set.
  useRecordQuery('appointments', { residentId });
  const resident = useRecord('residents', residentId);
  const original = useRecord('appointments', followUpOf);
  const followUp = useSelector(state => selectFollowUp(state, id));

  const formatStart = ({ start }) => `${formatInstantDate(start, 'full')} · ${formatTime(start)}`;
  const details = [
    { icon: 'calendar-clock', title: formatStart(appointment) },
    { icon: 'map-pin', title: place },
    original && {
      icon: 'corner-left-up',
      title: formatStart(original),
      subtitle: t('appointments.original'),
    },
    followUp && {
      icon: 'corner-down-right',
      title: formatStart(followUp),
      subtitle: t('appointments.followUp'),
    },
  ].filter(Boolean);

  return (
    <Sheet title={type} subtitle={t(`appointments.status.${status}`)} onClose={onClose}>
      {resident && <ResidentSummary resident={resident} />}
      <Card padded={false}>
        {details.map((detail, index) => (
          <ListRow key={detail.icon} index={index} {...detail} />
        ))}
      </Card>
      {canManage && (
        <AppointmentActions
          appointment={appointment}
          isResidentActive={resident?.status === 'active'}
          hasFollowUp={Boolean(followUp)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
};
