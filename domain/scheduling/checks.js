import sortBy from 'lodash/sortBy.js';

import { ApiError, MINUTE_MS } from '../index.js';
import { MAX_SHIFT_MINUTES } from './shifts.js';
import { addSlot, removeSlot, toSlot } from './workloads.js';

/** The API error for each block's code. */
export const BLOCK_ERRORS = {
  too_long: { status: 422, code: 'shift_too_long', message: 'The shift lasts over 16 hours' },
  inactive: { status: 409, code: 'assignee_inactive', message: 'The assignee is deactivated' },
  overlap: { status: 409, code: 'shift_overlap', message: 'Overlaps existing shift' },
  time_off: {
    status: 409,
    code: 'assignee_time_off',
    message: 'The assignee has approved time off between start and end',
  },
};

export const canFillRole = (userRole, shiftRole) =>
  userRole === shiftRole || (userRole === 'nurse' && shiftRole === 'care_staff');

const countConsecutiveDays = (slots, slot) => {
  let firstDay = slot.day;
  let lastDay = slot.day;
  for (let index = 0; index < slots.length; index += 1) {
    const ascending = slots[index];
    const descending = slots[slots.length - 1 - index];
    if (ascending.day === lastDay + 1 && ascending.id !== slot.id) lastDay += 1;
    if (descending.day === firstDay - 1 && descending.id !== slot.id) firstDay -= 1;
  }
  return lastDay - firstDay + 1;
};

/**
 * What stands against giving `slot` to the person of `workload`: `{ blocks, warnings }`, each a
 * list of `{ code, ...values }`, and their `weekMinutes` with it. A slot of the workload that has
 * the same id is ignored, so a shift can be checked where it already is.
 */
export const checkAssignment = (workload, slot) => {
  let weekMinutes = slot.minutes;
  let restMs = workload.minRestMs;
  let hasOverlap = false;
  for (const other of workload.slots) {
    const gapMs = Math.max(other.startMs - slot.endMs, slot.startMs - other.endMs);
    if (other.week === slot.week && other.id !== slot.id) weekMinutes += other.minutes;
    if (gapMs < restMs && other.id !== slot.id) {
      if (gapMs < 0) hasOverlap = true;
      else restMs = gapMs;
    }
  }

  const blocks = [];
  if (slot.minutes > MAX_SHIFT_MINUTES) blocks.push({ code: 'too_long' });
  if (!workload.active) blocks.push({ code: 'inactive' });
  if (hasOverlap) blocks.push({ code: 'overlap' });

  const { limitMinutes, minRestMs, maxConsecutiveDays, role, departmentIds } = workload;
  const dayCount = countConsecutiveDays(workload.slots, slot);
  const warnings = [];
  if (restMs < minRestMs) warnings.push({ code: 'short_rest', minutes: restMs / MINUTE_MS });
  if (weekMinutes > limitMinutes) {
    warnings.push({ code: 'over_hours', minutes: weekMinutes, limitMinutes });
  }
  if (dayCount > maxConsecutiveDays) warnings.push({ code: 'consecutive_days', dayCount });
  if (!canFillRole(role, slot.role)) warnings.push({ code: 'other_role' });
  if (!departmentIds.includes(slot.departmentId)) warnings.push({ code: 'other_department' });

  for (const { code, startMs, endMs } of workload.absences) {
    const findings = code === 'time_off' ? blocks : warnings;
    const isAbsent = startMs < slot.endMs && slot.startMs < endMs;
    if (isAbsent && !findings.some(finding => finding.code === code)) findings.push({ code });
  }

  return { blocks, warnings, weekMinutes };
};

/**
 * Applies every `{ before, after }` change to `workloads` in place, then checks each on the
 * resulting rota. Returns one check per change, or null where `after` is not assigned.
 */
export const checkChanges = (workloads, changes, facility) => {
  const slots = changes.map(({ before, after }) => {
    if (workloads.has(before?.assigneeId)) removeSlot(workloads.get(before.assigneeId), before.id);
    if (after.status !== 'assigned') return null;
    const slot = toSlot(after, facility);
    addSlot(workloads.get(after.assigneeId), slot);
    return slot;
  });
  return slots.map(
    (slot, index) => slot && checkAssignment(workloads.get(changes[index].after.assigneeId), slot)
  );
};

/** Throws the API error of the check's first block against `shift`. */
export const assertNoBlocks = ({ blocks }, shift) => {
  if (blocks.length === 0) return;
  const { status, code, message } = BLOCK_ERRORS[blocks[0].code];
  throw new ApiError(status, code, message, { assigneeId: shift.assigneeId, start: shift.start });
};

/** Whether a person can be asked to take the checked shift: not blocked, sick or excused from it. */
export const isAvailable = ({ blocks, warnings }) =>
  blocks.length === 0 && !warnings.some(({ code }) => ['reported_sick', 'dropped'].includes(code));

/** Whether each assignee of two `shifts` is available for the other's once their own is gone. */
export const canTradeShifts = (workloads, shifts, facility) =>
  shifts.every((own, index) => {
    const workload = workloads.get(own.assigneeId);
    const slots = workload.slots.filter(slot => slot.id !== own.id);
    const gainedSlot = toSlot(shifts[1 - index], facility);
    return isAvailable(checkAssignment({ ...workload, slots }, gainedSlot));
  });

/** Everyone's check for `slot`, with their `userId`, the most suitable first. */
export const rankCandidates = (workloads, slot) => {
  const candidates = Array.from(workloads.values(), workload => ({
    userId: workload.userId,
    limitMinutes: workload.limitMinutes,
    ...checkAssignment(workload, slot),
  }));
  return sortBy(candidates, [
    candidate => !isAvailable(candidate),
    ({ blocks }) => blocks.length,
    ({ userId }) => !canFillRole(workloads.get(userId).role, slot.role),
    ({ warnings }) => warnings.some(({ code }) => code === 'short_rest'),
    ({ warnings }) => warnings.filter(({ code }) => code !== 'other_department').length,
    ({ warnings }) => warnings.length,
    ({ userId }) => workloads.get(userId).role !== slot.role,
    ({ weekMinutes, limitMinutes }) => weekMinutes - limitMinutes,
  ]);
};
