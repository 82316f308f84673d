import compact from 'lodash/compact.js';

import { ApiError, getLocalDate, hasPermission } from '../index.js';

const REQUIRED_FIELDS = {
  swap: ['shiftId', 'targetUserId'],
  drop: ['shiftId'],
  pickup: ['shiftId'],
  time_off: ['from', 'to'],
};

export const assertRequestFields = request => {
  const field = REQUIRED_FIELDS[request.type].find(name => !request[name]);
  if (field) {
    const message = `${field} is required when type is ${request.type}`;
    throw new ApiError(422, 'invalid_input', message, { field, rule: 'required' });
  }
};

// Swaps and drops close at the shift's start; pickups and sickness stay open until its end.
const getDeadline = ({ type, sick }, shift) =>
  type === 'pickup' || sick ? shift.end : shift.start;

export const isRequestExpired = (request, now, timezone) => {
  if (request.type === 'time_off') return request.to < getLocalDate(now, timezone);
  const shifts = compact([request.shiftSummary, request.targetShiftSummary]);
  return shifts.some(shift => getDeadline(request, shift) <= now);
};

export const isCancellableTimeOff = ({ type, status, to }, today) =>
  type === 'time_off' && status === 'approved' && to >= today;

/** Throws unless `shift` is published, belongs to `assigneeId` (null for open) and is not past. */
export const assertShiftRequestable = (request, shift, assigneeId, now) => {
  if (shift.draft) throw new ApiError(409, 'shift_is_draft', `Shift ${shift.id} is a draft`);
  if (shift.status === 'cancelled' || shift.assigneeId !== assigneeId) {
    const expected = assigneeId ? `assigned to ${assigneeId}` : 'open';
    throw new ApiError(409, 'shift_unavailable', `Shift ${shift.id} is not ${expected}`);
  }
  const deadline = getDeadline(request, shift);
  if (deadline <= now) {
    const message = `The ${request.type} deadline of shift ${shift.id} was ${deadline}`;
    throw new ApiError(422, 'shift_past', message);
  }
};

export const isActiveManager = user =>
  user.active && !user.invitePending && hasPermission(user, 'requests.decide');

/** Nobody approves their own request while another manager could. */
export const canApproveRequest = (approver, request, users) =>
  request.requesterId !== approver.id ||
  !users.some(user => user.id !== approver.id && isActiveManager(user));

/** The `{ before, after }` change that gives `shift` to `assigneeId`, or opens it for null. */
export const reassignShift = (shift, assigneeId) => ({
  before: shift,
  after: { ...shift, assigneeId, status: assigneeId ? 'assigned' : 'open' },
});

/** What approval does to `shifts`: the request's own, or those that its time off touches. */
export const listApprovalChanges = (request, shifts) =>
  shifts.map(shift => {
    const isGained = request.type === 'pickup' || shift.id === request.targetShiftId;
    return reassignShift(shift, isGained ? request.requesterId : (request.targetUserId ?? null));
  });
