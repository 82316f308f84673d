import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addDays } from '../../../domain/index.js';
import { findShiftType, formatWallTimes, getWallTimes } from '../../../domain/scheduling/index.js';
import { useFormats } from '../../hooks/index.js';
import { selectDepartmentsById, selectTimezone, selectUsersById } from '../../selectors/index.js';
import { selectShiftTypes } from '../../selectors/scheduling/index.js';
import { joinDetails } from '../../utilities/index.js';

const REFERENCE_SUNDAY = '2023-12-31';

/** ISO weekdays in the order of the facility's week. */
export const listWeekdays = firstWeekday =>
  Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);

/** useFormats, with the texts for shifts, people, and blocks and warnings. */
export const useShiftFormats = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const timezone = useSelector(selectTimezone);
  const usersById = useSelector(selectUsersById);
  const departmentsById = useSelector(selectDepartmentsById);
  const shiftTypes = useSelector(selectShiftTypes);

  return useMemo(() => {
    const formatHours = minutes => formats.formatNumber(minutes / 60);
    const formatShiftTimes = shift => formatWallTimes(getWallTimes(shift, timezone));
    const getUserName = id => usersById[id]?.name ?? '';
    const getDepartmentName = id => departmentsById[id]?.name;
    const formatFinding = ({ code, minutes = 0, limitMinutes = 0, dayCount }) => {
      if (code === 'short_rest' && minutes === 0) return t('scheduling.noRest');
      return t([`scheduling.findingDetail.${code}`, `scheduling.finding.${code}`], {
        hours: formatHours(minutes),
        limit: formatHours(limitMinutes),
        dayCount,
      });
    };

    return {
      ...formats,
      formatHours,
      formatShiftTimes,
      getUserName,
      getDepartmentName,
      getFirstName: id => getUserName(id).split(' ')[0],
      getTypeName: shift => findShiftType(shiftTypes, getWallTimes(shift, timezone))?.name,
      formatShift: shift =>
        joinDetails(formats.formatInstantDate(shift.start), formatShiftTimes(shift)),
      formatPosition: shift =>
        joinDetails(t(`roles.${shift.role}`), getDepartmentName(shift.departmentId)),
      formatMinimum: ({ shiftTypeId, role }) =>
        joinDetails(shiftTypes.find(({ id }) => id === shiftTypeId)?.name, t(`roles.${role}`)),
      formatFindings: findings => joinDetails(...findings.map(formatFinding)),
      formatWeek: weekStart => formats.formatDateRange(weekStart, addDays(weekStart, 6)),
      formatWeekday: (weekday, style = 'weekdayName') =>
        formats.formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
      formatWeekdayInitial: weekday => t('scheduling.weekdayInitials')[weekday - 1],
      formatWorkload: (minutes, limitMinutes) =>
        t('scheduling.workload', { hours: formatHours(minutes), limit: formatHours(limitMinutes) }),
    };
  }, [t, formats, timezone, usersById, departmentsById, shiftTypes]);
};
