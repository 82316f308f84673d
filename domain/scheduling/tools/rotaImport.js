import differenceBy from 'lodash/differenceBy.js';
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
import { createShiftRowPredicate, resolveEntries } from './rotaEntries.js';
import { readRotaLayout } from './rotaLayouts.js';

/** Reads the file's `shifts`, by date and time. planRotaImport takes the result. */
export const readRota = ({ rows, answers, departmentId }, records) => {
  const review = createReview(answers);
  const layout = readRotaLayout(rows, createShiftRowPredicate(records.users, review));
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

// Wall times, because a file cannot say which of two repeated hours it means.
const getShiftKey = (shift, timezone) =>
  [shift.departmentId, shift.assigneeId, ...Object.values(getWallTimes(shift, timezone))].join();

/**
 * A Map from the file's shifts to equal stored ones, one to one. A stored shift also matches as it
 * was when imported, so that importing again after a fill or a swap does not double it.
 */
const pairStoredShifts = (shifts, { storedShifts, importedShifts, facility: { timezone } }) => {
  const pairs = new Map();
  for (const candidates of [storedShifts, importedShifts]) {
    const unpaired = differenceBy(candidates, [...pairs.values()], 'id');
    const unpairedByKey = groupBy(unpaired, each => getShiftKey(each, timezone));
    for (const shift of shifts.filter(each => !pairs.has(each))) {
      const matches =
        unpairedByKey[getShiftKey({ ...shift, ...resolveShiftTimes(shift, timezone) }, timezone)] ??
        [];
      const index = matches.findIndex(({ role }) => !shift.isRoleStated || role === shift.role);
      if (index >= 0) pairs.set(shift, matches.splice(index, 1)[0]);
    }
  }
  return pairs;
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

/** What importing would add to the stored `rota`. Adds the new shifts to its `workloads` in place. */
export const planRotaImport = ({ shifts, review, unusedHeadings }, rota) => {
  const { facility, workloads } = rota;
  const storedByShift = pairStoredShifts(shifts, rota);

  const planShift = (shift, index) => {
    const stored = storedByShift.get(shift);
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
