import { ApiError, hasPermission } from '../index.js';

export const MAX_TIME_OFF_DAYS = 366;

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

/** Swaps and drops close at the shift's start; pickups and sickness stay open until its end. */
export const getRequestDeadline = ({ type, sick }, shift) =>
  type === 'pickup' || sick ? shift.end : shift.start;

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
