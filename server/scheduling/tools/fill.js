import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';

import { ApiError, createNotFoundError } from '../../../domain/index.js';
import { assertDateSpan, reassignShift } from '../../../domain/scheduling/index.js';
import {
  assertWithinLimit,
  isClearCheck,
  MAX_FILL_SHIFTS,
  MAX_TOOL_RANGE_DAYS,
} from '../../../domain/scheduling/tools/index.js';
import { getRecord, queryTable } from '../../database/index.js';
import {
  getSpan,
  loadChecks,
  loadWorkloads,
  lockRota,
  queryShiftsStarting,
  saveShifts,
} from '../index.js';
import { runHeavyTask } from './heavyTasks.js';

export const runFillWorker = ({ facility, openShifts, workloads }) =>
  runHeavyTask(async () => {
    const workerData = { facility, openShifts, workloads };
    const worker = new Worker(new URL('fillWorker.js', import.meta.url), { workerData });
    const [proposal] = await once(worker, 'message');
    return proposal;
  });

/** Proposes assignees for the department's open shifts that have not started. Writes nothing. */
export const previewFill = async (context, range) => {
  assertDateSpan(range, MAX_TOOL_RANGE_DAYS);
  await getRecord(context, 'departments', range.departmentId);
  const openShifts = await queryShiftsStarting(context, range)
    .where({ status: 'open' })
    .where('start', '>', context.now)
    .orderBy(['start', 'end', 'role', 'id']);
  if (openShifts.length === 0) return { assignments: [], unfilled: [] };
  assertWithinLimit('too_many_shifts', openShifts.length, MAX_FILL_SHIFTS);

  const memberIds = await queryTable(context, 'userDepartments')
    .where(pick(range, 'departmentId'))
    .pluck('user_id');
  const workloads = await loadWorkloads(context, getSpan(openShifts), memberIds);
  const proposal = await runFillWorker({ facility: context.facility, openShifts, workloads });

  const shiftsById = keyBy(openShifts, 'id');
  const addShiftFields = item => ({
    ...item,
    ...pick(shiftsById[item.shiftId], 'version', 'start', 'end', 'role', 'draft'),
  });
  return {
    assignments: proposal.assignments.map(addShiftFields),
    unfilled: proposal.unfilled.map(addShiftFields),
  };
};

/** Applies every assignment, or none if any shift has changed or would now cause a warning. */
export const applyFill = async (context, { assignments }) => {
  const shiftIds = assignments.map(({ shiftId }) => shiftId);
  if (new Set(shiftIds).size < shiftIds.length) {
    throw new ApiError(422, 'invalid_input', 'assignments has a duplicate shiftId');
  }
  await lockRota(context);
  const shiftsById = keyBy(
    await queryTable(context, 'shifts').whereRaw('id = any(?)', [shiftIds]),
    'id'
  );
  const missingId = shiftIds.find(id => !shiftsById[id]);
  if (missingId) throw createNotFoundError('shifts', missingId);

  const changes = assignments.map(({ shiftId, assigneeId }) =>
    reassignShift(shiftsById[shiftId], assigneeId)
  );
  const checks = await loadChecks(context, changes);
  const outdated = assignments.find(({ shiftId, version }, index) => {
    const shift = shiftsById[shiftId];
    return (
      shift.status !== 'open' ||
      shift.version !== version ||
      shift.start <= context.now ||
      !isClearCheck(checks[index])
    );
  });
  if (outdated) {
    const message = `Shift ${outdated.shiftId} has changed or started, or its assignee has a block or warning`;
    throw new ApiError(409, 'proposal_outdated', message);
  }
  await saveShifts(context, 'fill', changes);
  return { assignedCount: changes.length };
};
