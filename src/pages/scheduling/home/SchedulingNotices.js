import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { canApproveRequest } from '../../../../domain/scheduling/index.js';
import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectSignedInUser, selectUsers } from '../../../selectors/index.js';
import {
  selectOfferedShifts,
  selectPendingRequests,
  selectUpdateNotices,
} from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner } from '../../../widgets/index.js';
import { RequestBanner } from '../requests/RequestBanner.js';
import { useShiftFormats } from '../useShiftFormats.js';

const RequestNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDecide = usePermission('requests.decide');
  const user = useSelector(selectSignedInUser);
  const users = useSelector(selectUsers);

  const [urgent, others] = partition(
    useSelector(selectPendingRequests),
    request =>
      (canDecide && request.sick) || (request.targetUserId === user.id && !request.acceptedAt)
  );
  const queued = canDecide ? others.filter(request => canApproveRequest(user, request, users)) : [];
  const listed = queued.length === 1 ? [...urgent, ...queued] : urgent;

  return (
    <>
      {listed.map(request => (
        <RequestBanner key={request.id} request={request} />
      ))}
      {queued.length > 1 && (
        <Banner
          icon="inbox"
          title={t('scheduling.requestsToReview', { count: queued.length })}
          onPress={() => navigation.navigate(SCREENS.SCHEDULE, { view: 'requests' })}
        />
      )}
    </>
  );
};

/** Home's banners: what waits for this person's answer, then what has changed for them. */
export const SchedulingNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShift, getDepartmentName } = useShiftFormats();
  const offeredShifts = useSelector(selectOfferedShifts);
  const updates = useSelector(selectUpdateNotices);
  const hasRotaUpdate = updates.some(({ kind }) => kind === 'rota');

  return (
    <>
      <RequestNotices />
      {offeredShifts.map(shift => (
        <Banner
          key={shift.id}
          icon="megaphone"
          title={t('scheduling.coverNeeded')}
          message={joinDetails(formatShift(shift), getDepartmentName(shift.departmentId))}
          onPress={() => navigation.navigate(SCREENS.SHIFT, { shiftId: shift.id })}
        />
      ))}
      {updates.length > 0 && (
        <Banner
          icon="calendar-days"
          title={t(hasRotaUpdate ? 'scheduling.shiftsChanged' : 'scheduling.requestAnswered')}
          message={t('scheduling.updateCount', { count: updates.length })}
          onPress={() => navigation.navigate(SCREENS.ROTA_NOTICES)}
        />
      )}
    </>
  );
};
