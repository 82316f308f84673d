import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { findTodayShift } from '../../../../domain/scheduling/index.js';
import { SCREENS } from '../../../routes.js';
import { selectNow, selectTimezone } from '../../../selectors/index.js';
import { selectOwnShifts, selectSickShiftIds } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Card, ResourceLoadState, Text, Touchable } from '../../../widgets/index.js';
import { useColleagueSummary } from '../useColleagueSummary.js';
import { useShiftFormats } from '../useShiftFormats.js';

const TodayShift = ({ shift }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange, getDepartmentName } = useShiftFormats();
  const colleagueSummary = useColleagueSummary(shift);
  const isSick = useSelector(selectSickShiftIds).includes(shift.id);

  return (
    <Touchable onPress={() => navigation.navigate(SCREENS.SHIFT, { shiftId: shift.id })}>
      <Text variant="caption">
        {joinDetails(t('scheduling.yourShift'), getDepartmentName(shift.departmentId))}
      </Text>
      <Text variant="display">{formatTimeRange(shift.start, shift.end)}</Text>
      <Text variant="caption">{isSick ? t('scheduling.ownRequest.sick') : colleagueSummary}</Text>
    </Touchable>
  );
};

const NoShift = ({ nextShift }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShift } = useShiftFormats();

  return (
    <Touchable onPress={() => navigation.navigate(SCREENS.SCHEDULE, { view: 'mine' })}>
      <Text variant="title">{t('scheduling.noShiftToday')}</Text>
      <Text variant="caption">
        {nextShift
          ? t('scheduling.nextShift', { shift: formatShift(nextShift) })
          : t('scheduling.noOwnShifts')}
      </Text>
    </Touchable>
  );
};

/** Home's first card. `children` follow the shift, or the statement that there is none. */
export const TodayShiftCard = ({ children }) => {
  const shifts = useSelector(selectOwnShifts);
  const now = useSelector(selectNow);
  const shift = findTodayShift(shifts, now, useSelector(selectTimezone));

  return (
    <Card>
      <ResourceLoadState resource="shifts">
        {shift ? (
          <TodayShift shift={shift} />
        ) : (
          <NoShift nextShift={shifts.find(({ start }) => start > now)} />
        )}
      </ResourceLoadState>
      {children}
    </Card>
  );
};
