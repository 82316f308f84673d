import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getLocalDate, getWeekStart } from '../../../domain/index.js';
import { getShiftMinutes, getWeeklyLimitMinutes } from '../../../domain/scheduling/index.js';
import { SCREENS } from '../../routes.js';
import { selectSignedInUser, selectFacility, selectNow } from '../../selectors/index.js';
import { selectOwnShifts, selectShiftRequests } from '../../selectors/scheduling/index.js';
import { joinDetails } from '../../utilities/index.js';
import { Card, EmptyState, ListRow, Tag, Text } from '../../widgets/index.js';
import { CardColumn } from './CardColumn.js';
import { TimeOffButton } from './requests/TimeOffButton.js';
import { useColleagueSummary } from './useColleagueSummary.js';
import { useShiftFormats } from './useShiftFormats.js';

const OwnShiftRow = ({ shift, index }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShift, getDepartmentName } = useShiftFormats();
  const [request] = useSelector(state => selectShiftRequests(state, shift.id));

  return (
    <ListRow
      index={index}
      title={formatShift(shift)}
      subtitle={joinDetails(getDepartmentName(shift.departmentId), useColleagueSummary(shift))}
      trailing={
        request && (
          <Tag
            tone="caution"
            label={t(request.sick ? 'scheduling.sick' : 'scheduling.status.pending')}
          />
        )
      }
      onPress={() => navigation.navigate(SCREENS.SHIFT, { shiftId: shift.id })}
    />
  );
};

/** The person's shifts that have not ended, by week, with each whole week's hours. */
export const OwnShiftsView = () => {
  const { t } = useTranslation();
  const { formatWeek, formatWorkload } = useShiftFormats();
  const facility = useSelector(selectFacility);
  const limitMinutes = getWeeklyLimitMinutes(useSelector(selectSignedInUser), facility);
  const now = useSelector(selectNow);

  const shiftsByWeek = groupBy(useSelector(selectOwnShifts), shift =>
    getWeekStart(getLocalDate(shift.start, facility.timezone), facility.firstWeekday)
  );
  const weeks = Object.entries(shiftsByWeek)
    .map(([weekStart, shifts]) => ({
      key: weekStart,
      minutes: sumBy(shifts, getShiftMinutes),
      shifts: shifts.filter(shift => shift.end > now),
    }))
    .filter(({ shifts }) => shifts.length > 0);

  const renderWeek = ({ key, minutes, shifts }) => (
    <Card
      title={formatWeek(key)}
      action={<Text variant="caption">{formatWorkload(minutes, limitMinutes)}</Text>}
      padded={false}
    >
      {shifts.map((shift, index) => (
        <OwnShiftRow key={shift.id} shift={shift} index={index} />
      ))}
    </Card>
  );

  return (
    <CardColumn
      items={weeks}
      renderCard={renderWeek}
      empty={
        <EmptyState
          icon="calendar-days"
          title={t('scheduling.noOwnShifts')}
          message={t('scheduling.noOwnShiftsHint')}
        />
      }
      footer={<TimeOffButton />}
    />
  );
};
