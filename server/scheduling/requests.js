import isMatch from 'lodash/isMatch.js';
import omit from 'lodash/omit.js';

import { ApiError, getLocalDate } from '../../domain/index.js';
import {
  assertDateSpan,
  assertRequestFields,
  assertShiftRequestable,
  listApprovalChanges,
  MAX_RANGE_DAYS,
  summarizeShift,
} from '../../domain/scheduling/index.js';
import { insertRecord } from '../database/index.js';
import { queueSchedulingMails } from './mails.js';
import {
  closeRequests,
  listManagers,
  listPendingRequestsForShifts,
  publishRequestChanges,
} from './requestOutcomes.js';
import { canDecide, queryVisibleRequests } from './requestReads.js';
import { lockRota } from './rota.js';
import { getVisibleShift } from './shiftReads.js';
import { validateChanges } from './shiftWrites.js';

/** Without dates, time off is for the day on which the caller's shift `shiftId` starts. */
const getTimeOffDates = async (context, body) => {
  if (!body.shiftId) return body;
  const shift = await getVisibleShift(context, body.shiftId);
  assertShiftRequestable(body, shift, context.user.id, context.now);
  const date = getLocalDate(shift.start, context.facility.timezone);
  return { from: body.from ?? date, to: body.to ?? date };
};

const prepareTimeOff = async (context, body) => {
  const { from, to } = await getTimeOffDates(context, body);
  assertRequestFields({ type: body.type, from, to });
  assertDateSpan({ from, to }, MAX_RANGE_DAYS);
  if (from < getLocalDate(context.now, context.facility.timezone)) {
    throw new ApiError(422, 'time_off_past', `from ${from} is before today`, { field: 'from' });
  }
  return { requesterId: context.user.id, from, to };
};

// A colleague's request can be a sickness report, so only a readable request is named.
const createConflictError = async (context, { id }) => {
  if (!(await queryVisibleRequests(context).where({ id }).first())) {
    return new ApiError(409, 'shift_unavailable', 'targetShiftId is not available for a trade');
  }
  const message = `Request ${id} is already pending for this shift`;
  return new ApiError(409, 'request_exists', message, { requestId: id });
};

// A sickness report replaces the shift's other requests. Any other second request is refused.
const resolveConflicts = async (context, request, shifts) => {
  const shiftIds = shifts.map(({ id }) => id);
  const pending = await listPendingRequestsForShifts(context, shiftIds);
  const conflict = pending.find(other => {
    if (request.type === 'pickup') return other.requesterId === request.requesterId;
    return other.sick || !request.sick;
  });
  if (conflict) throw await createConflictError(context, conflict);
  if (request.sick) await closeRequests(context, pending, 'shift_changed');
};

const prepareShiftRequest = async (context, body) => {
  const { user, now } = context;
  const { type, shiftId } = body;
  assertRequestFields(body);
  const sick = type === 'drop' && body.sick === true;
  const { targetUserId, targetShiftId } = type === 'swap' ? body : {};
  const shift = await getVisibleShift(context, shiftId);
  const targetShift = targetShiftId && (await getVisibleShift(context, targetShiftId));
  const requesterId = sick && canDecide(context) ? (shift.assigneeId ?? user.id) : user.id;
  const request = { type, sick, requesterId, shiftId, targetUserId, targetShiftId };

  if (targetUserId === requesterId) {
    const details = { field: 'targetUserId' };
    throw new ApiError(422, 'invalid_input', 'targetUserId is the requester', details);
  }
  assertShiftRequestable(request, shift, type === 'pickup' ? null : requesterId, now);
  if (targetShift) assertShiftRequestable(request, targetShift, targetUserId, now);
  const shifts = targetShift ? [shift, targetShift] : [shift];
  await resolveConflicts(context, request, shifts);
  await validateChanges(context, listApprovalChanges(request, shifts));

  const [shiftSummary, targetShiftSummary] = shifts.map(summarizeShift);
  return { ...request, shiftSummary, targetShiftSummary };
};

const alertManagers = async (context, { shiftSummary }) => {
  const managers = await listManagers(context);
  const messages = managers
    .filter(({ id }) => id !== context.user.id)
    .map(({ id }) => ({ userId: id, content: { shift: shiftSummary } }));
  await queueSchedulingMails(context, 'sick', messages);
};

/** A resend with the same `id` and fields returns the stored request. */
export const createRequest = async (context, body) => {
  const { id, type, note } = body;
  await lockRota(context);
  const stored = id && (await queryVisibleRequests(context).where({ id }).first());
  if (stored && isMatch(stored, omit(body, 'note'))) return stored;

  const prepareRequest = type === 'time_off' ? prepareTimeOff : prepareShiftRequest;
  const request = await insertRecord(context, 'shiftRequests', {
    ...(await prepareRequest(context, body)),
    id,
    type,
    requestNote: note || null,
    createdAt: context.now,
  });
  if (request.sick) await alertManagers(context, request);
  await publishRequestChanges(context, [request]);
  return request;
};
