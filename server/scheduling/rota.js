// The reads that scheduling operations share.
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { addDays, addMinutes, getInstantRange, getLocalDate } from '../../domain/index.js';
import {
  createWorkloads,
  getCheckMarginDays,
  MAX_SHIFT_MINUTES,
  toSlot,
} from '../../domain/scheduling/index.js';
import { acquireLock, queryTable } from '../database/index.js';

/** Serializes the facility's scheduling writes. Take it before reading what a write depends on. */
export const lockRota = context => acquireLock(context, 'rota');

/** Limits a query to shifts that end after `instant`. The bound on `start` lets it use an index. */
export const whereEndsAfter = (builder, instant) =>
  builder.where('start', '>', addMinutes(instant, -MAX_SHIFT_MINUTES)).where('end', '>', instant);

/** The open and assigned shifts, drafts included, that overlap the instants `start` to `end`. */
export const queryOverlappingShifts = (context, { start, end }) =>
  queryTable(context, 'shifts')
    .whereNot({ status: 'cancelled' })
    .modify(whereEndsAfter, start)
    .where('start', '<', end);

/** The open and assigned shifts, drafts included, that start on the dates `from` to `to`. */
export const queryShiftsStarting = (context, { from, to, departmentId }) => {
  const { start, end } = getInstantRange(from, to, context.facility.timezone);
  return queryTable(context, 'shifts')
    .whereNot({ status: 'cancelled' })
    .where(departmentId ? { departmentId } : {})
    .where('start', '>=', start)
    .where('start', '<', end);
};

/** The instants that bound `shifts`, of which there must be at least one. */
export const getSpan = shifts => ({
  start: min(shifts.map(shift => shift.start)),
  end: max(shifts.map(shift => shift.end)),
});

// Aggregated in SQL: thousands of shifts share a few dozen times, and the driver's cost is per row.
const addAssignedSlots = async ({ db, facility }, workloads, shiftQuery) => {
  const groups = await shiftQuery
    .where({ status: 'assigned' })
    .groupBy('start', 'end', 'role')
    .orderBy('start')
    .select(
      'start',
      'end',
      'role',
      db.raw('array_agg(id) as ids, array_agg(assignee_id) as assignee_ids')
    );
  for (const group of groups) {
    const slot = toSlot(group, facility);
    group.assigneeIds.forEach((userId, index) => {
      workloads.get(userId)?.slots.push({ ...slot, id: group.ids[index] });
    });
  }
};

/**
 * The workloads of `userIds`, or of everyone, complete enough to check shifts within `span`.
 * `activeOnly` leaves out deactivated people.
 */
export const loadWorkloads = async (context, span, userIds = undefined, { activeOnly } = {}) => {
  const { facility } = context;
  const firstDate = getLocalDate(span.start, facility.timezone);
  const lastDate = getLocalDate(span.end, facility.timezone);
  const from = addDays(firstDate, -getCheckMarginDays(facility));
  const to = addDays(lastDate, getCheckMarginDays(facility));
  const { start, end } = getInstantRange(from, to, facility.timezone);
  const whereUser = (builder, column) =>
    userIds && builder.whereRaw('?? = any(?)', [column, userIds]);

  const users = await queryTable(context, 'userRecords')
    .select('id', 'active', 'role', 'departmentIds', 'weeklyHours')
    .where(activeOnly ? { active: true } : {})
    .modify(whereUser, 'id')
    .orderBy(['name', 'id']);
  const timeOff = await queryTable(context, 'timeOff')
    .where('to', '>=', firstDate)
    .where('from', '<=', lastDate)
    .modify(whereUser, 'userId');
  const sickReports = await queryTable(context, 'shiftRequests')
    .select('requesterId', 'shiftSummary')
    .where({ sick: true })
    .whereIn('status', ['pending', 'approved'])
    .whereRaw("shift_summary ->> 'start' between ? and ?", [start, end])
    .modify(whereUser, 'requesterId');
  const workloads = createWorkloads({ facility, users, shifts: [], timeOff, sickReports });
  const shifts = queryShiftsStarting(context, { from, to }).modify(whereUser, 'assigneeId');
  await addAssignedSlots(context, workloads, shifts);
  return workloads;
};

/** The ids of shifts whose assignee has reported sick and that nobody has covered yet. */
export const listSickShiftIds = context =>
  queryTable(context, 'shiftRequests').where({ status: 'pending', sick: true }).pluck('shift_id');

/** The people whose published shift includes `context.now`, apart from those reported sick. */
export const listOnShiftUserIds = async context =>
  queryTable(context, 'shifts')
    .where({ status: 'assigned', draft: false })
    .modify(whereEndsAfter, context.now)
    .where('start', '<=', context.now)
    .whereNotIn('id', await listSickShiftIds(context))
    .pluck('assignee_id');
