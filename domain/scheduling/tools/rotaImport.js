import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { ApiError, countDaysBetween, getLocalDate } from '../../index.js';
import {
  addSlot,
  assertShiftLength,
  checkAssignment,
  getWallTimes,
  parseShiftTimes,
  resolveShiftTimes,
  toSlot,
} from '../index.js';
import { assertWithinLimit, IMPORT_LIMITS } from './limits.js';
import { createReview } from './review.js';
import { resolveEntries } from './rotaEntries.js';
import { readRotaLayout } from './rotaLayouts.js';

/** Reads the file's `shifts`, by date and time. planRotaImport takes the result. */
export const readRota = ({ rows, answers, departmentId }, records) => {
  const review = createReview(answers);
  const layout = readRotaLayout(rows);
  assertWithinLimit('too_many_shifts', layout.entries.length, IMPORT_LIMITS.shiftCount);
  const shifts = sortBy(resolveEntries(layout, { ...records, departmentId, review }), [
    'date',
    'startTime',
  ]);
  assertWithinLimit('too_many_shifts', shifts.length, IMPORT_LIMITS.shiftCount);
  const range = {
    from: shifts[0]?.date ?? records.today,
    to: shifts.at(-1)?.date ?? records.today,
  };
  assertWithinLimit(
    'too_many_days',
    countDaysBetween(range.from, range.to) + 1,
    IMPORT_LIMITS.dayCount
  );
  return { shifts, range, review, unusedHeadings: layout.unusedHeadings };
};

const getShiftKey = ({ departmentId, assigneeId, date, startTime, endTime }) =>
  [departmentId, assigneeId, date, startTime, endTime].join();

/** Returns `takeStoredShift(shift)`, which pairs a file's shift with an equal stored one, once. */
const createStoredShiftMatcher = (storedShifts, timezone) => {
  const storedByKey = groupBy(storedShifts, each =>
    getShiftKey({ ...each, ...getWallTimes(each, timezone) })
  );
  return shift => {
    // A clock change can move a shift type's time.
    const wallTimes = getWallTimes(resolveShiftTimes(shift, timezone), timezone);
    const matches = storedByKey[getShiftKey({ ...shift, ...wallTimes })] ?? [];
    const index = matches.findIndex(({ role }) => !shift.isRoleStated || role === shift.role);
    return index < 0 ? null : matches.splice(index, 1)[0];
  };
};

const resolveInstants = (shift, timezone, review) => {
  try {
    const instants = (shift.isTyped ? parseShiftTimes : resolveShiftTimes)(shift, timezone);
    assertShiftLength(instants);
    const hasOtherEndDate = shift.endDate && shift.endDate !== getLocalDate(instants.end, timezone);
    return hasOtherEndDate ? review.reportProblem('invalid_end_date', shift.cell) : instants;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return review.reportProblem(error.code, shift.cell);
  }
};

/** What importing would add to `storedShifts`. Adds the new shifts to `workloads` in place. */
export const planRotaImport = (
  { shifts, review, unusedHeadings },
  { facility, storedShifts, workloads }
) => {
  const takeStoredShift = createStoredShiftMatcher(storedShifts, facility.timezone);

  const planShift = (shift, index) => {
    const stored = takeStoredShift(shift);
    const instants = stored ?? resolveInstants(shift, facility.timezone, review);
    if (!instants) return null;
    const fields = pick(
      { ...shift, ...instants },
      'departmentId',
      'assigneeId',
      'role',
      'start',
      'end'
    );
    const item = {
      row: shift.cell.row,
      outcome: stored ? 'unchanged' : 'added',
      shift: fields,
      warnings: [],
    };
    if (stored || !shift.assigneeId) return item;

    const workload = workloads.get(shift.assigneeId);
    const slot = toSlot({ ...fields, id: `new-${index}` }, facility);
    const { blocks, warnings } = checkAssignment(workload, slot);
    if (blocks.length > 0) return review.reportProblem(blocks[0].code, shift.cell);
    addSlot(workload, slot);
    return { ...item, warnings };
  };

  const items = shifts.map(planShift).filter(Boolean);
  return { ...review.getFindings(), items, unusedHeadings };
};
