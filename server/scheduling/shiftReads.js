import pick from 'lodash/pick.js';

import { createNotFoundError, getInstantRange, hasPermission } from '../../domain/index.js';
import { assertDateSpan, MAX_RANGE_DAYS } from '../../domain/scheduling/index.js';
import { getRecord, listPage, queryTable } from '../database/index.js';
import { queryPendingRequests, whereParty } from './requestOutcomes.js';
import { whereEndsAfter } from './rota.js';

const isManager = ({ user }) => hasPermission(user, 'shifts.manage');

/** Staff see published shifts: their departments', their own, offered ones and those in their requests. */
export const queryVisibleShifts = context => {
  const { db, user } = context;
  const shifts = queryTable(context, 'shifts');
  if (isManager(context)) return shifts;
  const requestedIds = queryPendingRequests(context)
    .modify(whereParty, user.id)
    .select(db.raw('unnest(array[shift_id, target_shift_id])'));
  return shifts.where({ draft: false }).where(visible =>
    visible
      .whereIn('departmentId', user.departmentIds)
      .orWhere({ assigneeId: user.id })
      .orWhere({ offered: true })
      // With IN, PostgreSQL would use no index for any of these alternatives.
      .orWhereRaw('id = any(array(?))', [requestedIds])
  );
};

// `openReason` can be a colleague's absence.
const redactShift = (context, shift) =>
  isManager(context) ? shift : { ...shift, openReason: undefined };

export const getVisibleShift = async (context, id) => {
  const shift = await queryVisibleShifts(context).where({ id }).first();
  if (!shift) throw createNotFoundError('shifts', id);
  return redactShift(context, shift);
};

const getDepartmentFilter = async (context, { departmentId, withMembers }) => {
  await getRecord(context, 'departments', departmentId);
  if (!withMembers) return { departmentId };
  const memberIds = await context.db('userDepartments').where({ departmentId }).pluck('user_id');
  return filter => filter.where({ departmentId }).orWhereIn('assigneeId', memberIds);
};

/** A shift is listed for every date that it touches. */
export const listShifts = async (context, query) => {
  const { from, to } = query;
  const { timezone } = context.facility;
  if (from && to) assertDateSpan(query, MAX_RANGE_DAYS);
  const shifts = queryVisibleShifts(context).where(pick(query, 'assigneeId', 'status'));
  if (query.departmentId) shifts.where(await getDepartmentFilter(context, query));
  if (from) shifts.modify(whereEndsAfter, getInstantRange(from, from, timezone).start);
  if (to) shifts.where('start', '<', getInstantRange(to, to, timezone).end);
  const page = await listPage(shifts, query, { orderBy: ['start', 'id'] });
  return { ...page, items: page.items.map(shift => redactShift(context, shift)) };
};

export const listShiftHistory = async (context, shiftId, query) => {
  await getRecord(context, 'shifts', shiftId);
  const events = queryTable(context, 'shiftEvents').where({ shiftId });
  return listPage(events, query, { orderBy: ['seq'], order: 'desc' });
};
