import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { addDays, getLocalDate, getWeekday, getWeekStart, listDates } from '../index.js';
import { checkAssignment } from './checks.js';
import { getShiftMinutes, getWallTimes, MAX_SHIFT_MINUTES, resolveShiftTimes } from './shifts.js';
import { addSlot, toSlot } from './workloads.js';

/** The dates after `firstDate` that a pattern gives. `weekCount` includes the first week. */
export const listRepeatDates = (firstDate, pattern, firstWeekday) => {
  const { weekdays, weekCount, intervalWeeks = 1 } = pattern;
  const weekStart = getWeekStart(firstDate, firstWeekday);
  return listDates(weekStart, addDays(weekStart, weekCount * 7 - 1)).filter(
    (date, index) =>
      date > firstDate &&
      Math.floor(index / 7) % intervalWeeks === 0 &&
      weekdays.includes(getWeekday(date))
  );
};

/** The fields of a new shift that has `shift`'s wall times on `date`. */
export const copyShiftToDate = (shift, date, timezone) => ({
  departmentId: shift.departmentId,
  role: shift.role,
  assigneeId: shift.assigneeId,
  seriesId: shift.seriesId ?? shift.id,
  ...resolveShiftTimes({ ...getWallTimes(shift, timezone), date }, timezone),
});

// Pairs copies with stored shifts of the same key, one to one, and returns the unpaired of both.
const removePairs = ({ copies, shifts }, getKey) => {
  const shiftsByKey = groupBy(shifts, getKey);
  const unpaired = copies.filter(copy => !shiftsByKey[getKey(copy)]?.pop());
  return { copies: unpaired, shifts: Object.values(shiftsByKey).flat() };
};

// A copy exists if its series has a shift on its date, however edited, or an equal shift does.
const listMissingCopies = (copies, shifts, timezone) => {
  const getSeriesKey = ({ seriesId, id, start }) =>
    `${seriesId ?? id} ${getLocalDate(start, timezone)}`;
  const getContentKey = ({ departmentId, role, assigneeId, start, end }) =>
    [departmentId, role, assigneeId, start, end].join();
  return removePairs(removePairs({ copies, shifts }, getSeriesKey), getContentKey).copies;
};

const hasValidLength = shift =>
  getShiftMinutes(shift) > 0 && getShiftMinutes(shift) <= MAX_SHIFT_MINUTES;

/**
 * Decides what becomes of `copies`, which need ids, beside the stored `shifts`. A copy whose
 * assignee is blocked becomes an open shift with `openReason` and `blockedUserId`. Adds the
 * assigned ones to `workloads` in place.
 */
export const planCopies = ({ copies, shifts, workloads, facility }) => {
  const missing = listMissingCopies(copies, shifts, facility.timezone);
  const items = sortBy(missing.filter(hasValidLength), 'start').map(copy => {
    if (!copy.assigneeId) return { ...copy, warnings: [] };
    const workload = workloads.get(copy.assigneeId);
    const slot = toSlot(copy, facility);
    const { blocks, warnings } = checkAssignment(workload, slot);
    if (blocks.length > 0) {
      const block = { openReason: blocks[0].code, blockedUserId: copy.assigneeId };
      return { ...copy, ...block, assigneeId: null, warnings: [] };
    }
    addSlot(workload, slot);
    return { ...copy, warnings };
  });
  return {
    items,
    existingCount: copies.length - missing.length,
    invalidLengthCount: missing.length - items.length,
  };
};
