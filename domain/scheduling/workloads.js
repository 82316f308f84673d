// The numeric forms of shifts and people that checkAssignment reads. Time zone work happens once,
// here, so that a check is only comparisons.
import sortedIndexBy from 'lodash/sortedIndexBy.js';

import {
  DAY_MS,
  getInstantRange,
  getLocalDate,
  getWeekStart,
  HOUR_MS,
  MINUTE_MS,
} from '../index.js';
import { getShiftDates, memoizeByTimes } from './shifts.js';

/** How many days before and after a shift can affect its check. */
export const getCheckMarginDays = facility => Math.max(7, facility.maxConsecutiveDays + 1);

export const getWeeklyLimitMinutes = (user, facility) =>
  Math.round((user.weeklyHours ?? facility.defaultWeeklyHours) * 60);

/** `day` and `week` count days since 1970. A shift belongs to the day and week of its start. */
export const toSlot = ({ id, role, departmentId, start, end }, { timezone, firstWeekday }) => {
  const date = getLocalDate(start, timezone);
  const startMs = Date.parse(start);
  const endMs = Date.parse(end);
  return {
    id,
    role,
    departmentId,
    startMs,
    endMs,
    minutes: (endMs - startMs) / MINUTE_MS,
    day: Date.parse(date) / DAY_MS,
    week: Date.parse(getWeekStart(date, firstWeekday)) / DAY_MS,
  };
};

/** Inserts `slot` into the workload in place, keeping the slots in start order. */
export const addSlot = ({ slots }, slot) => {
  slots.splice(sortedIndexBy(slots, slot, 'startMs'), 0, slot);
};

/** Removes the slot from the workload in place, if it is there. */
export const removeSlot = ({ slots }, slotId) => {
  const index = slots.findIndex(slot => slot.id === slotId);
  if (index >= 0) slots.splice(index, 1);
};

const toAbsence = (userId, code, { start, end }) => ({
  userId,
  code,
  startMs: Date.parse(start),
  endMs: Date.parse(end),
});

// `code` is the block or warning that an absence gives. Sickness holds for its shift's dates, and
// another drop only for its shift's times.
const listAbsences = ({ timeOff, drops }, { timezone }) => {
  const getWholeDays = ({ from, to }) => getInstantRange(from, to, timezone);
  const sickReports = drops.filter(
    ({ sick, status }) => sick && ['pending', 'approved'].includes(status)
  );
  const approvedDrops = drops.filter(({ sick, status }) => !sick && status === 'approved');
  return [
    ...timeOff.map(entry => {
      const code = entry.status === 'approved' ? 'time_off' : 'time_off_pending';
      return toAbsence(entry.userId, code, getWholeDays(entry));
    }),
    ...sickReports.map(({ requesterId, shiftSummary }) =>
      toAbsence(requesterId, 'reported_sick', getWholeDays(getShiftDates(shiftSummary, timezone)))
    ),
    ...approvedDrops.map(drop => toAbsence(drop.requesterId, 'dropped', drop.shiftSummary)),
  ];
};

const createEmptyWorkload = (user, facility) => ({
  userId: user.id,
  active: user.active,
  role: user.role,
  departmentIds: user.departmentIds,
  limitMinutes: getWeeklyLimitMinutes(user, facility),
  minRestMs: facility.minRestHours * HOUR_MS,
  maxConsecutiveDays: facility.maxConsecutiveDays,
  absences: [],
  slots: [],
});

/**
 * A Map from user id to that person's workload, which is plain data. `shifts` should span every
 * department and include drafts. `timeOff` holds what is pending or approved, and `drops` the
 * requests of type drop, which include sickness reports.
 */
export const createWorkloads = ({ facility, users, shifts, timeOff, drops = [] }) => {
  const workloads = new Map(users.map(user => [user.id, createEmptyWorkload(user, facility)]));
  for (const absence of listAbsences({ timeOff, drops }, facility)) {
    workloads.get(absence.userId)?.absences.push(absence);
  }

  const getSlotTimes = memoizeByTimes(times => toSlot(times, facility));
  for (const shift of shifts.filter(({ status }) => status === 'assigned')) {
    const { id, role, departmentId, assigneeId } = shift;
    workloads.get(assigneeId)?.slots.push({ ...getSlotTimes(shift), id, role, departmentId });
  }
  workloads.forEach(({ slots }) => slots.sort((first, second) => first.startMs - second.startMs));
  return workloads;
};
