import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isOverlapping } from '../../../../domain/scheduling/index.js';
import { SCREENS } from '../../../routes.js';
import {
  selectUnstaffedShifts,
  selectUpcomingMissingShifts,
} from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner, Button, Card, ListRow, Sheet, Tag } from '../../../widgets/index.js';
import { useShiftFormats } from '../useShiftFormats.js';
import { useWeekCommands } from './useWeekCommands.js';

const ShortfallRow = ({ shortfall, index }) => {
  const { t } = useTranslation();
  const { formatMinimum, formatTimeRange } = useShiftFormats();
  const { gaps, requiredCount, missingCount } = shortfall;
  const times = uniq(gaps.map(({ start, end }) => formatTimeRange(start, end))).join(', ');
  return (
    <ListRow
      index={index}
      title={formatMinimum(shortfall)}
      subtitle={t('scheduling.shortfallDetail', { required: requiredCount, times })}
      trailing={<Tag tone="danger" label={t('scheduling.short', { count: missingCount })} />}
    />
  );
};

/** One date's `shortfalls`, with the shifts to staff or to add that would remove them. */
export const ShortfallSheet = ({ departmentId, weekStart, date, shortfalls, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatShiftTimes, getUserName } = useShiftFormats();
  const { openShortfalls } = useWeekCommands(departmentId, weekStart);
  const unstaffedShifts = useSelector(state =>
    selectUnstaffedShifts(state, departmentId, weekStart)
  );
  const missingShifts = useSelector(state =>
    selectUpcomingMissingShifts(state, departmentId, weekStart)
  );

  const overlapsGap = shift =>
    shortfalls.some(
      ({ role, gaps }) => role === shift.role && gaps.some(gap => isOverlapping(gap, shift))
    );
  const shiftsToCover = unstaffedShifts.filter(overlapsGap);

  const openCoverPage = shiftId => {
    onClose();
    navigation.navigate(SCREENS.SHIFT_COVER, { shiftId });
  };

  return (
    <Sheet title={t('scheduling.cover')} subtitle={formatDate(date, 'long')} onClose={onClose}>
      {shortfalls.length === 0 ? (
        <Banner tone="good" message={t('scheduling.coveredHint')} />
      ) : (
        <Card padded={false}>
          {shortfalls.map((shortfall, index) => (
            <ShortfallRow
              key={`${shortfall.shiftTypeId} ${shortfall.role}`}
              shortfall={shortfall}
              index={index}
            />
          ))}
        </Card>
      )}
      {shiftsToCover.length > 0 && (
        <Card title={t('scheduling.findCover')} padded={false}>
          {shiftsToCover.map((shift, index) => (
            <ListRow
              key={shift.id}
              index={index}
              icon="user-search"
              title={joinDetails(formatShiftTimes(shift), t(`roles.${shift.role}`))}
              subtitle={
                shift.assigneeId
                  ? t('scheduling.request.sick', { name: getUserName(shift.assigneeId) })
                  : t('scheduling.openShift')
              }
              onPress={() => openCoverPage(shift.id)}
            />
          ))}
        </Card>
      )}
      {missingShifts.some(overlapsGap) && (
        <Button
          variant="filled"
          icon="plus"
          label={t('scheduling.addDayOpenShifts')}
          onPress={() => openShortfalls({ from: date, to: date })}
        />
      )}
    </Sheet>
  );
};
