import partition from 'lodash/partition.js';
import { useSelector } from 'react-redux';

import { usePermission, useRecordQuery } from '../../../hooks/index.js';
import { selectAppointments } from '../../../selectors/care/index.js';
import { AddAppointmentButton } from './AddAppointmentButton.js';
import { AppointmentTable } from './AppointmentTable.js';

/** A resident's scheduled appointments, soonest first, and then the others, latest first. */
export const AppointmentsTab = ({ resident }) => {
  const canManage = usePermission('appointments.manage');
  const loadState = useRecordQuery('appointments', { residentId: resident.id });
  const [scheduled, others] = partition(
    useSelector(selectAppointments).filter(({ residentId }) => residentId === resident.id),
    { status: 'scheduled' }
  );

  return (
    <>
      {canManage && resident.status === 'active' && (
        <AddAppointmentButton residentId={resident.id} />
      )}
      <AppointmentTable
        loadState={loadState}
        rows={[...scheduled, ...others.reverse()]}
        getDetail={({ place }) => place}
      />
    </>
  );
};
