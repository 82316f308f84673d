// Operations on many shifts at once.
import { randomUUID } from 'node:crypto';

import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

import {
  addDays,
  countDaysBetween,
  getInstantRange,
  getLocalDate,
  listDates,
} from '../../domain/index.js';
import {
  assertDateSpan,
  copyShiftToDate,
  listRepeatDates,
  MAX_RANGE_DAYS,
  planCopies,
  planMissingShifts,
} from '../../domain/scheduling/index.js';
import { getRecord, queryTable } from '../database/index.js';
import { getSpan, lockRota, queryOverlappingShifts, queryShiftsStarting } from './rota.js';
import { getLockedShift } from './shifts.js';
import { saveShifts } from './shiftWrites.js';
import { loadWorkloads } from './workloads.js';

const MAX_SHORTFALL_DAYS = 62;

/** Takes the lock, and returns the query filter for an optional `departmentId`. */
const lockDepartment = async (context, departmentId) => {
  await lockRota(context);
  if (!departmentId) return {};
  await getRecord(context, 'departments', departmentId);
  return { departmentId };
};

/** Adds `shifts` as drafts that share a `batchId`, by which they can be deleted together. */
export const saveDraftBatch = async (context, action, shifts) => {
  const batchId = randomUUID();
  const edits = shifts.map(shift => ({ after: { ...shift, draft: true, batchId } }));
  return { batchId, shifts: await saveShifts(context, action, edits) };
};

const loadCopyPlan = async (context, shiftFields) => {
  const { facility } = context;
  if (shiftFields.length === 0) return planCopies({ copies: [], shifts: [], facility });
  const copies = shiftFields.map(fields => ({ ...fields, id: randomUUID() }));
  const span = getSpan(copies);
  const from = getLocalDate(span.start, facility.timezone);
  const to = getLocalDate(span.end, facility.timezone);
  const listValues = field => uniq(compact(copies.map(copy => copy[field])));
  // Only a shift of a copy's department or series can count as that copy.
  const shifts = await queryShiftsStarting(context, { from, to }).whereRaw(
    '(department_id = any(?) or coalesce(series_id, id) = any(?))',
    [listValues('departmentId'), listValues('seriesId')]
  );
  const workloads = await loadWorkloads(context, span, listValues('assigneeId'));
  return planCopies({ copies, shifts, workloads, facility });
};

const applyCopies = async (context, action, copies, isPreview) => {
  const plan = await loadCopyPlan(context, copies);
  return isPreview ? plan : { ...plan, ...(await saveDraftBatch(context, action, plan.items)) };
};

export const copyWeek = async (context, options) => {
  const { sourceWeekStart: from, targetWeekStart, departmentId, preview } = options;
  const { timezone } = context.facility;
  await lockDepartment(context, departmentId);
  const offsetDays = countDaysBetween(from, targetWeekStart);
  const sources = await queryShiftsStarting(context, { from, to: addDays(from, 6), departmentId });
  const copies = sources.map(shift =>
    copyShiftToDate(shift, addDays(getLocalDate(shift.start, timezone), offsetDays), timezone)
  );
  return applyCopies(context, 'copy', copies, preview);
};

export const repeatShift = async (context, id, { preview, ...pattern }) => {
  const { timezone, firstWeekday } = context.facility;
  const shift = await getLockedShift(context, id);
  const dates = listRepeatDates(getLocalDate(shift.start, timezone), pattern, firstWeekday);
  const copies = dates.map(date => copyShiftToDate(shift, date, timezone));
  return applyCopies(context, 'repeat', copies, preview);
};

export const publishDrafts = async (context, range) => {
  assertDateSpan(range, MAX_RANGE_DAYS);
  await lockDepartment(context, range.departmentId);
  const drafts = await queryShiftsStarting(context, range).where({ draft: true });
  const edits = drafts.map(before => ({ before, after: { draft: false } }));
  return { shifts: await saveShifts(context, 'publish', edits) };
};

/** The arguments of listShortfalls and planMissingShifts. `dates` are in order. */
export const loadCoverPlan = async (context, dates, filter) => {
  const { timezone } = context.facility;
  // The last date's night ends on the following one.
  const span = getInstantRange(dates[0], addDays(dates.at(-1), 1), timezone);
  return {
    dates,
    timezone,
    shiftTypes: await queryTable(context, 'shiftTypes'),
    minimums: await queryTable(context, 'staffingMinimums').where(filter),
    shifts: await queryOverlappingShifts(context, span).where(filter),
  };
};

/** Adds an open draft for each gap in cover that has no shift and has not ended. */
export const openShortfalls = async (context, { from, to, departmentId }) => {
  assertDateSpan({ from, to }, MAX_SHORTFALL_DAYS);
  const filter = await lockDepartment(context, departmentId);
  const missing = planMissingShifts(await loadCoverPlan(context, listDates(from, to), filter));
  const upcoming = missing.filter(shift => shift.end > context.now);
  return saveDraftBatch(context, 'shortfall', upcoming);
};
