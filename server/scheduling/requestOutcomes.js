import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { PERMISSIONS } from '../../domain/index.js';
import {
  canApproveRequest,
  isActiveManager,
  summarizeShift,
} from '../../domain/scheduling/index.js';
import { queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { createNotices } from './notices.js';

const listPartyIds = request => compact([request.requesterId, request.targetUserId]);

const listIds = records => records.map(({ id }) => id);

export const listManagers = async context => {
  const users = await queryTable(context, 'users').whereIn('role', PERMISSIONS['requests.decide']);
  return users.filter(isActiveManager);
};

export const queryPendingRequests = context =>
  queryTable(context, 'shiftRequests').where({ status: 'pending' });

/** Limits a query to the requests that `userId` made or is asked in. */
export const whereParty = (builder, userId) =>
  builder.where(party => party.where({ requesterId: userId }).orWhere({ targetUserId: userId }));

export const listPendingRequestsForShifts = (context, shiftIds) =>
  queryPendingRequests(context).whereRaw('(shift_id = any(?) or target_shift_id = any(?))', [
    shiftIds,
    shiftIds,
  ]);

export const publishRequestChanges = async (context, requests) => {
  const audience = { userIds: uniq(requests.flatMap(listPartyIds)), permission: 'requests.decide' };
  await publishChange(context, 'shift-requests', listIds(requests), audience);
  for (const { id, type, status, shiftId, targetShiftId } of requests) {
    if (type === 'time_off') {
      await publishChange(context, 'time-off', [id], status === 'approved' ? undefined : audience);
    }
    // A pending swap makes its shifts visible to a party from another department.
    if (type === 'swap') {
      await publishChange(context, 'shifts', compact([shiftId, targetShiftId]), audience);
    }
  }
};

/** Gives `outcome` to requests read under lockRota, and notifies each party other than the caller. */
export const finishRequests = async (context, requests, outcome) => {
  if (requests.length === 0) return [];
  const finished = await queryTable(context, 'shiftRequests')
    .whereIn('id', listIds(requests))
    .update({ ...outcome, decidedAt: context.now }, '*');
  const notices = finished.flatMap(request =>
    listPartyIds(request)
      .filter(userId => userId !== context.user?.id)
      .map(userId => ({ userId, content: { requestId: request.id } }))
  );
  await createNotices(context, 'outcome', notices);
  await publishRequestChanges(context, finished);
  return finished;
};

/** Ends pending requests that can no longer be approved. */
export const closeRequests = (context, requests, closedReason) =>
  finishRequests(context, requests, { status: 'denied', closedReason });

/** Closes the requests on changed shifts. Taking a shift from a sick person approves their report. */
export const closeRequestsForChanges = async (context, changes) => {
  const shifts = changes.filter(({ before }) => before && !before.draft).map(({ after }) => after);
  if (shifts.length === 0) return;
  const requests = await listPendingRequestsForShifts(context, listIds(shifts));
  const outdated = requests.filter(request => !request.sick);

  for (const report of requests.filter(request => request.sick)) {
    const shift = shifts.find(({ id }) => id === report.shiftId);
    const isReleased = shift.status !== 'assigned' || shift.assigneeId !== report.requesterId;
    if (isReleased && canApproveRequest(context.user, report, await listManagers(context))) {
      await finishRequests(context, [report], { status: 'approved', decidedBy: context.user.id });
    } else if (isReleased) {
      outdated.push(report);
    } else {
      const fields = { shiftSummary: summarizeShift(shift) };
      await updateRecord(context, 'shiftRequests', report.id, fields);
      await publishRequestChanges(context, [report]);
    }
  }

  const assignedIds = listIds(shifts.filter(shift => shift.status === 'assigned'));
  const isTaken = ({ type, shiftId }) => type === 'pickup' && assignedIds.includes(shiftId);
  const [taken, changed] = partition(outdated, isTaken);
  await closeRequests(context, taken, 'shift_taken');
  await closeRequests(context, changed, 'shift_changed');
};
