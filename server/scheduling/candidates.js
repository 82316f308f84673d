// Who could take a shift.
import groupBy from 'lodash/groupBy.js';

import { addMinutes, ApiError, assertVersion } from '../../domain/index.js';
import {
  assertShiftLength,
  assertShiftRequestable,
  canFillRole,
  canTradeShifts,
  isAvailable,
  rankCandidates,
  summarizeShift,
  toSlot,
} from '../../domain/scheduling/index.js';
import { getRecord } from '../database/index.js';
import { queueSchedulingMails } from './mails.js';
import { createNotices, deleteOfferNotices } from './notices.js';
import { queryPendingRequests } from './requestOutcomes.js';
import { getVisibleShift, queryVisibleShifts } from './shiftReads.js';
import { getLockedShift } from './shifts.js';
import { saveShifts } from './shiftWrites.js';
import { loadCandidateWorkloads, loadWorkloads } from './workloads.js';

const TRADE_WINDOW_MINUTES = 14 * 24 * 60;

/** Every active person, ranked for a shift with these fields. */
export const listCandidates = async (context, { shiftId, onlyUserId, ...fields }) => {
  assertShiftLength(fields);
  await getRecord(context, 'departments', fields.departmentId);
  const shift = { ...fields, id: shiftId };
  const workloads = await loadCandidateWorkloads(context, shift, onlyUserId && [onlyUserId]);
  return { items: rankCandidates(workloads, toSlot(shift, context.facility)) };
};

/** The department's members who could take the caller's shift, outright or in a trade. */
export const listSwapOptions = async (context, shiftId) => {
  const { db, facility, user, now } = context;
  const shift = await getVisibleShift(context, shiftId);
  assertShiftRequestable({ type: 'swap' }, shift, user.id, now);
  const start = addMinutes(shift.start, -TRADE_WINDOW_MINUTES);
  const end = addMinutes(shift.end, TRADE_WINDOW_MINUTES);

  const memberIds = await db('userDepartments')
    .where({ departmentId: shift.departmentId })
    .pluck('user_id');
  const workloads = await loadWorkloads(context, { start, end }, [...memberIds, user.id]);
  const requests = await queryPendingRequests(context).select('shiftId', 'targetShiftId');
  const requestedIds = new Set(requests.flatMap(each => [each.shiftId, each.targetShiftId]));
  const memberShifts = await queryVisibleShifts(context)
    .select('id', 'departmentId', 'assigneeId', 'role', 'start', 'end')
    .where({ status: 'assigned', draft: false })
    .whereIn('assigneeId', memberIds)
    .whereBetween('start', [start, end])
    .where('start', '>', now)
    .where('end', '<=', end)
    .orderBy('start');
  const shiftsByUser = groupBy(memberShifts, 'assigneeId');

  const listTrades = userId =>
    (shiftsByUser[userId] ?? [])
      .filter(other => !requestedIds.has(other.id))
      .filter(other => other.role === shift.role || canFillRole(user.role, other.role))
      .filter(other => canTradeShifts(workloads, [shift, other], facility))
      .map(summarizeShift);
  const items = rankCandidates(workloads, toSlot(shift, facility))
    .filter(({ userId }) => userId !== user.id)
    .filter(({ userId }) => canFillRole(workloads.get(userId).role, shift.role))
    .map(({ userId, ...check }) => ({
      userId,
      canTake: isAvailable(check),
      trades: listTrades(userId),
    }));
  return { items: items.filter(({ canTake, trades }) => canTake || trades.length > 0) };
};

/** Opens the shift, and tells everyone in any department who is free and can fill its role. */
export const offerShift = async (context, id, { version }) => {
  const before = await getLockedShift(context, id);
  assertVersion(before, version);
  assertShiftRequestable({ type: 'pickup' }, before, before.assigneeId, context.now);
  if (before.offered) throw new ApiError(409, 'shift_offered', `Shift ${id} is already offered`);
  const after = { assigneeId: null, offered: true };
  const [shift] = await saveShifts(context, 'offer', [{ before, after }]);

  const workloads = await loadCandidateWorkloads(context, shift);
  const notices = rankCandidates(workloads, toSlot(shift, context.facility))
    .filter(candidate => isAvailable(candidate) && candidate.userId !== before.assigneeId)
    .filter(({ userId }) => canFillRole(workloads.get(userId).role, shift.role))
    .map(({ userId }) => ({ userId, content: { shift: summarizeShift(shift) } }));
  // The recipients of an earlier offer of this shift may no longer be free.
  await deleteOfferNotices(context, id);
  await createNotices(context, 'offer', notices);
  await queueSchedulingMails(context, 'offer', notices);
  return { ...shift, recipientCount: notices.length };
};
