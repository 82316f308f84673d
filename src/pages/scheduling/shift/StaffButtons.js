import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getLocalDate } from '../../../../domain/index.js';
import { usePermission } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectSignedInUser, selectNow, selectTimezone } from '../../../selectors/index.js';
import { Button, Row } from '../../../widgets/index.js';
import { TimeOffButton } from '../requests/TimeOffButton.js';
import { DropButton } from './DropButton.js';
import { PickupButton } from './PickupButton.js';

/** The requests that the signed-in person can still make on `shift`, given its pending ones. */
export const StaffButtons = ({ shift, requests }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = usePermission('shifts.manage');
  const user = useSelector(selectSignedInUser);
  const timezone = useSelector(selectTimezone);
  const now = useSelector(selectNow);
  const shiftId = shift.id;
  if (shift.draft || shift.status === 'cancelled' || shift.end <= now) return null;

  if (shift.status === 'open') {
    return canManage || requests.length > 0 ? null : <PickupButton shift={shift} />;
  }

  if (shift.assigneeId !== user.id || requests.some(({ sick }) => sick)) return null;
  return (
    <>
      {shift.start > now && requests.length === 0 && (
        <>
          <Button
            variant="filled"
            icon="arrow-left-right"
            label={t('scheduling.offerSwap')}
            onPress={() => navigation.navigate(SCREENS.SWAP_FORM, { shiftId })}
          />
          <Row align="stretch">
            <DropButton
              grow
              shift={shift}
              label={t('scheduling.drop')}
              hint={t('scheduling.dropHint')}
            />
            <TimeOffButton grow date={getLocalDate(shift.start, timezone)} />
          </Row>
        </>
      )}
      <DropButton
        isSick
        icon="thermometer"
        color="danger"
        shift={shift}
        label={t('scheduling.reportSick')}
        hint={t('scheduling.reportSickHint')}
      />
    </>
  );
};
