// Each selector here takes `(state, departmentId, weekStart)`.
import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, getInstantRange, listDates } from '../../../domain/index.js';
import {
  findShiftType,
  getShiftMinutes,
  getWallTimes,
  getWeeklyLimitMinutes,
  isOverlapping,
  listShortfalls,
  memoizeByTimes,
  planMissingShifts,
  ROTA_ROLE_ORDER,
} from '../../../domain/scheduling/index.js';
import { selectUsers } from '../accounts.js';
import { selectSignedInUser, selectFacility, selectNow, selectTimezone } from '../session.js';
import { selectSickShiftIds, selectTimeOff } from './requests.js';
import { selectActiveShifts, selectMinimums, selectShiftTypes } from './shifts.js';

const selectDepartmentId = (state, departmentId) => departmentId;

export const selectWeekDates = createSelector(
  [(state, departmentId, weekStart) => weekStart],
  weekStart => listDates(weekStart, addDays(weekStart, 6))
);

// Includes the following day, whose morning can cover the end of the week's last night.
const selectNearbyShifts = createSelector(
  [selectActiveShifts, selectWeekDates, selectTimezone],
  (shifts, [weekStart], timezone) => {
    const span = getInstantRange(weekStart, addDays(weekStart, 7), timezone);
    return shifts.filter(shift => isOverlapping(shift, span));
  }
);

// An entry is a shift as the grid shows it. A night from the previous week is carried over into
// the first day, but its hours are not counted again.
const selectWeekEntries = createSelector(
  [
    selectNearbyShifts,
    selectSickShiftIds,
    selectShiftTypes,
    selectDepartmentId,
    selectWeekDates,
    selectTimezone,
  ],
  (shifts, sickShiftIds, shiftTypes, departmentId, dates, timezone) => {
    const describeTimes = memoizeByTimes(shift => {
      const times = getWallTimes(shift, timezone);
      const isCarriedOver = times.date < dates[0];
      return {
        ...times,
        isCarriedOver,
        dayIndex: isCarriedOver ? 0 : dates.indexOf(times.date),
        minutes: isCarriedOver ? 0 : getShiftMinutes(shift),
        typeName: findShiftType(shiftTypes, times)?.name,
      };
    });
    return shifts
      .filter(shift => describeTimes(shift).dayIndex >= 0)
      .map(shift => ({
        ...describeTimes(shift),
        shift,
        isElsewhere: shift.departmentId !== departmentId,
        isSick: sickShiftIds.includes(shift.id),
      }));
  }
);

const compareByStart = (first, second) =>
  Date.parse(first.shift.start) - Date.parse(second.shift.start);

const listCells = (dates, entries, timeOff = []) =>
  dates.map((date, dayIndex) => ({
    date,
    dayIndex,
    entries: entries.filter(entry => entry.dayIndex === dayIndex).sort(compareByStart),
    timeOff: timeOff.find(({ from, to }) => from <= date && date <= to),
  }));

/** The open-shifts row, which has no `user`, then each member and anyone else who works there. */
export const selectWeekRows = createSelector(
  [
    selectWeekEntries,
    selectUsers,
    selectTimeOff,
    selectDepartmentId,
    selectWeekDates,
    selectFacility,
    state => selectSignedInUser(state)?.id,
  ],
  (entries, users, timeOff, departmentId, dates, facility, currentUserId) => {
    const entriesByUser = groupBy(entries, entry => entry.shift.assigneeId);
    const timeOffByUser = groupBy(timeOff, 'userId');
    const openEntries = entries.filter(entry => !entry.shift.assigneeId && !entry.isElsewhere);

    const isListed = user =>
      (user.active && user.departmentIds.includes(departmentId)) ||
      entriesByUser[user.id]?.some(entry => !entry.isElsewhere);
    const createRow = user => {
      const userEntries = entriesByUser[user.id] ?? [];
      return {
        id: user.id,
        user,
        isCurrentUser: user.id === currentUserId,
        limitMinutes: getWeeklyLimitMinutes(user, facility),
        minutes: sumBy(userEntries, 'minutes'),
        cells: listCells(dates, userEntries, timeOffByUser[user.id]),
      };
    };
    const userRows = sortBy(users.filter(isListed).map(createRow), [
      row => !(row.isCurrentUser && row.minutes > 0),
      row => ROTA_ROLE_ORDER.indexOf(row.user.role),
    ]);
    return [{ id: 'open', cells: listCells(dates, openEntries) }, ...userRows];
  }
);

/** The department's shifts that start in the week. */
export const selectWeekShifts = createSelector([selectWeekEntries], entries =>
  entries.filter(entry => !entry.isElsewhere && !entry.isCarriedOver).map(({ shift }) => shift)
);

export const selectWeekDrafts = createSelector([selectWeekShifts], shifts =>
  shifts.filter(shift => shift.draft)
);

const selectCoverPlan = createSelector(
  [
    selectNearbyShifts,
    selectMinimums,
    selectShiftTypes,
    selectDepartmentId,
    selectWeekDates,
    selectTimezone,
  ],
  (shifts, minimums, shiftTypes, departmentId, dates, timezone) => ({
    shifts: shifts.filter(shift => shift.departmentId === departmentId),
    minimums: minimums.filter(
      each => each.departmentId === departmentId && each.counts.some(Boolean)
    ),
    shiftTypes,
    dates,
    timezone,
  })
);

/** Null when the department has no minimums, which is always so on a staff member's phone. */
export const selectWeekShortfalls = createSelector(
  [selectCoverPlan, selectSickShiftIds],
  (plan, sickShiftIds) =>
    plan.minimums.length > 0 ? listShortfalls({ ...plan, sickShiftIds }) : null
);

/** The department's shifts in and around the week that are open or whose assignee is sick. */
export const selectUnstaffedShifts = createSelector(
  [selectCoverPlan, selectSickShiftIds],
  ({ shifts }, sickShiftIds) =>
    sortBy(
      shifts.filter(({ id, status }) => status === 'open' || sickShiftIds.includes(id)),
      'start'
    )
);

const selectMissingShifts = createSelector(
  [selectCoverPlan, selectWeekShortfalls],
  (plan, shortfalls) => (shortfalls?.length > 0 ? planMissingShifts(plan) : [])
);

/** The open shifts that the minimums still call for. */
export const selectUpcomingMissingShifts = createSelector(
  [selectMissingShifts, selectNow],
  (shifts, now) => shifts.filter(shift => shift.end > now)
);
