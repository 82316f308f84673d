import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { addMinutes, getWeekday } from '../index.js';
import { isOverlapping, MAX_SHIFT_MINUTES, resolveShiftTimes } from './shifts.js';

const listRequirements = ({ minimums, shiftTypes, dates, timezone }) => {
  const requirements = minimums.flatMap(({ departmentId, role, shiftTypeId, counts }) => {
    const shiftType = shiftTypes.find(type => type.id === shiftTypeId);
    if (!shiftType) return [];
    return dates.map(date => ({
      date,
      departmentId,
      role,
      shiftTypeId,
      requiredCount: counts[getWeekday(date) - 1],
      ...resolveShiftTimes({ ...shiftType, date }, timezone),
    }));
  });
  return sortBy(requirements, 'start', 'role');
};

// A gap is a span in which one more person is needed, so two people short gives two gaps.
const measureRequirement = (requirement, shifts) => {
  const { departmentId, role, requiredCount } = requirement;
  const covering = shifts.filter(
    shift =>
      shift.role === role &&
      shift.departmentId === departmentId &&
      isOverlapping(shift, requirement)
  );
  const boundaries = uniq([requirement, ...covering].flatMap(({ start, end }) => [start, end]))
    .filter(instant => instant >= requirement.start && instant <= requirement.end)
    .sort();

  const gaps = [];
  const gapStarts = [];
  let missingCount = 0;
  for (const instant of boundaries) {
    const headcount = covering.filter(({ start, end }) => start <= instant && instant < end).length;
    const deficit = instant === requirement.end ? 0 : Math.max(0, requiredCount - headcount);
    while (gapStarts.length < deficit) gapStarts.push(instant);
    while (gapStarts.length > deficit) gaps.push({ start: gapStarts.pop(), end: instant });
    missingCount = Math.max(missingCount, deficit);
  }
  return { ...requirement, missingCount, gaps };
};

/**
 * The minimums that are not met for all of their time on `dates`. `missingCount` is the largest
 * deficit at any moment. Open shifts and those in `sickShiftIds` give no cover.
 */
export const listShortfalls = ({ shifts, sickShiftIds = [], ...plan }) => {
  const staffed = shifts.filter(
    shift => shift.status === 'assigned' && !sickShiftIds.includes(shift.id)
  );
  return listRequirements(plan)
    .map(requirement => measureRequirement(requirement, staffed))
    .filter(({ missingCount }) => missingCount > 0);
};

/** The open shifts to add so that, once every shift is staffed, the minimums are met. */
export const planMissingShifts = ({ shifts, ...plan }) => {
  const planned = shifts.filter(shift => shift.status !== 'cancelled');
  const existingCount = planned.length;
  for (const requirement of listRequirements(plan)) {
    const { departmentId, role } = requirement;
    for (const { start, end } of measureRequirement(requirement, planned).gaps) {
      // A clock change can stretch a 16-hour type past the limit.
      const latestEnd = addMinutes(start, MAX_SHIFT_MINUTES);
      planned.push({ departmentId, role, start, end: end < latestEnd ? end : latestEnd });
    }
  }
  return planned.slice(existingCount);
};
