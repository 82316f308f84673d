// Loads what the checks of an assignment read.
import { addDays, getInstantRange, getLocalDate } from '../../domain/index.js';
import { createWorkloads, getCheckMarginDays, toSlot } from '../../domain/scheduling/index.js';
import { queryTable } from '../database/index.js';
import { queryShiftsStarting } from './rota.js';

/** The dates whose shifts can affect the check of a shift within `span`. */
const getCheckDates = ({ facility }, span) => ({
  from: addDays(getLocalDate(span.start, facility.timezone), -getCheckMarginDays(facility)),
  to: addDays(getLocalDate(span.end, facility.timezone), getCheckMarginDays(facility)),
});

const whereUser = (builder, column, userIds) =>
  userIds && builder.whereRaw('?? = any(?)', [column, userIds]);

/** Workloads with their absences, but no slots. */
const loadEmptyWorkloads = async (context, span, userIds, userFilter = {}) => {
  const { facility } = context;
  const { from, to } = getCheckDates(context, span);
  const { start, end } = getInstantRange(from, to, facility.timezone);
  const users = await queryTable(context, 'userRecords')
    .select('id', 'active', 'role', 'departmentIds', 'weeklyHours')
    .where(userFilter)
    .modify(whereUser, 'id', userIds)
    .orderBy(['name', 'id']);
  const timeOff = await queryTable(context, 'timeOff')
    .where('to', '>=', getLocalDate(span.start, facility.timezone))
    .where('from', '<=', getLocalDate(span.end, facility.timezone))
    .modify(whereUser, 'userId', userIds);
  const drops = await queryTable(context, 'shiftRequests')
    .select('requesterId', 'shiftSummary', 'sick', 'status')
    .where({ type: 'drop' })
    .whereRaw("shift_summary ->> 'start' between ? and ?", [start, end])
    .modify(whereUser, 'requesterId', userIds);
  return createWorkloads({ facility, users, shifts: [], timeOff, drops });
};

// Aggregated in SQL: thousands of shifts share a few dozen times, and the driver's cost is per row.
const queryShiftGroups = (context, span, userIds) =>
  queryShiftsStarting(context, getCheckDates(context, span))
    .where({ status: 'assigned' })
    .modify(whereUser, 'assigneeId', userIds)
    .groupBy('start', 'end')
    .orderBy('start')
    .select('start', 'end', context.db.raw('array_agg(assignee_id) as assignee_ids'));

/** The workloads of `userIds`, or of everyone, complete enough to check shifts within `span`. */
export const loadWorkloads = async (context, span, userIds = undefined) => {
  const workloads = await loadEmptyWorkloads(context, span, userIds);
  const groups = await queryShiftGroups(context, span, userIds)
    .groupBy('role')
    .select('role', context.db.raw('array_agg(id) as ids'));
  for (const group of groups) {
    const slot = toSlot(group, context.facility);
    group.assigneeIds.forEach((userId, index) => {
      workloads.get(userId)?.slots.push({ ...slot, id: group.ids[index] });
    });
  }
  return workloads;
};

/**
 * The workloads of the active people among `userIds`, or of all of them, without `shift`. Their
 * slots are shared and have no id or role, which is enough to rank candidates for that shift.
 */
export const loadCandidateWorkloads = async (context, shift, userIds = undefined) => {
  const workloads = await loadEmptyWorkloads(context, shift, userIds, { active: true });
  const groups = await queryShiftGroups(context, shift, userIds).whereNot({ id: shift.id ?? null });
  for (const group of groups) {
    // Null, because an undefined id would equal that of an unsaved `shift`.
    const slot = toSlot({ ...group, id: null }, context.facility);
    for (const userId of group.assigneeIds) workloads.get(userId)?.slots.push(slot);
  }
  return workloads;
};
