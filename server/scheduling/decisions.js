// The actions on a request.
import compact from 'lodash/compact.js';

import { addDays, ApiError, getInstantRange, getLocalDate } from '../../domain/index.js';
import {
  canApproveRequest,
  isCancellableTimeOff,
  isRequestExpired,
  listApprovalChanges,
} from '../../domain/scheduling/index.js';
import { queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import {
  closeRequests,
  finishRequests,
  listManagers,
  publishRequestChanges,
} from './requestOutcomes.js';
import { getVisibleRequest } from './requestReads.js';
import { lockRota, queryOverlappingShifts } from './rota.js';
import { saveShifts } from './shiftWrites.js';

/** With `partyField`, the caller must be the person in that field of the request. */
const getPendingRequest = async (context, id, partyField = undefined) => {
  await lockRota(context);
  const request = await getVisibleRequest(context, id);
  if (partyField && request[partyField] !== context.user.id) {
    throw new ApiError(403, 'forbidden', `The caller is not the request's ${partyField}`);
  }
  if (request.status !== 'pending') {
    const reason = request.closedReason ? ` (${request.closedReason})` : '';
    throw new ApiError(409, 'request_closed', `The request is already ${request.status}${reason}`);
  }
  return request;
};

const finishRequest = async (context, request, outcome, note) => {
  const fields = { ...outcome, decisionNote: note || null };
  const [finished] = await finishRequests(context, [request], fields);
  return finished;
};

/** The `{ before, after }` shift changes that approving `request` now would make. */
export const loadApprovalChanges = async (context, request) => {
  const { type, from, to, requesterId, shiftId, targetShiftId } = request;
  const shifts =
    type === 'time_off'
      ? queryOverlappingShifts(context, getInstantRange(from, to, context.facility.timezone))
          .where({ assigneeId: requesterId })
          .where('end', '>', context.now)
      : queryTable(context, 'shifts').whereIn('id', compact([shiftId, targetShiftId]));
  return listApprovalChanges(request, await shifts.orderBy('start'));
};

/** Resolves to the approved request, or to the closed one if its time has passed. */
export const approveRequest = async (context, id, { note }) => {
  const { user, now, facility } = context;
  const request = await getPendingRequest(context, id);
  if (!canApproveRequest(user, request, await listManagers(context))) {
    throw new ApiError(403, 'own_request', "Another manager must approve the caller's own request");
  }
  if (isRequestExpired(request, now, facility.timezone)) {
    const [closed] = await closeRequests(context, [request], 'expired');
    return closed;
  }
  const changes = await loadApprovalChanges(context, request);
  // The request ends first, because saving its shifts closes every request still pending on them.
  const outcome = { status: 'approved', decidedBy: user.id };
  const approved = await finishRequest(context, request, outcome, note);
  return { ...approved, related: { shifts: await saveShifts(context, request.type, changes) } };
};

export const denyRequest = async (context, id, { note }) => {
  const outcome = { status: 'denied', decidedBy: context.user.id };
  return finishRequest(context, await getPendingRequest(context, id), outcome, note);
};

export const withdrawRequest = async (context, id, { note }) => {
  const request = await getPendingRequest(context, id, 'requesterId');
  return finishRequest(context, request, { status: 'withdrawn' }, note);
};

export const declineRequest = async (context, id, { note }) => {
  const request = await getPendingRequest(context, id, 'targetUserId');
  const outcome = { status: 'denied', closedReason: 'declined', acceptedAt: null };
  return finishRequest(context, request, outcome, note);
};

const setAcceptedAt = async (context, id, acceptedAt) => {
  await getPendingRequest(context, id, 'targetUserId');
  const request = await updateRecord(context, 'shiftRequests', id, { acceptedAt });
  await publishRequestChanges(context, [request]);
  return request;
};

export const acceptRequest = (context, id) => setAcceptedAt(context, id, context.now);

export const retractAcceptance = (context, id) => setAcceptedAt(context, id, null);

/** Frees the days of approved time off from today on. The shifts that it opened stay as they are. */
export const cancelTimeOff = async (context, id, { note }) => {
  await lockRota(context);
  const request = await getVisibleRequest(context, id);
  const today = getLocalDate(context.now, context.facility.timezone);
  if (!isCancellableTimeOff(request, today)) {
    const message = `Request ${id} is not approved time off that ends on or after ${today}`;
    throw new ApiError(409, 'request_closed', message);
  }
  const outcome =
    request.from < today
      ? { to: addDays(today, -1) }
      : { status: 'withdrawn', decidedBy: context.user.id };
  await publishChange(context, 'time-off', [id]);
  return finishRequest(context, request, outcome, note ?? request.decisionNote);
};
