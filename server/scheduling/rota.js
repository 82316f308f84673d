// The reads that scheduling operations share.
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { addMinutes, getInstantRange } from '../../domain/index.js';
import { MAX_SHIFT_MINUTES } from '../../domain/scheduling/index.js';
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
