// The before and after of a set of shift changes, for the manager who decides on them.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays } from '../index.js';
import { checkChanges } from './checks.js';
import { listShortfalls } from './cover.js';
import { summarizeShift } from './shifts.js';
import { toSlot } from './workloads.js';

const EPOCH_DATE = '1970-01-01';

const sumWeekMinutes = (slots, week) =>
  sumBy(slots, slot => (slot.week === week ? slot.minutes : 0));

/** Each person's lost and gained shifts, weekly minutes and checks. Changes `workloads` in place. */
export const reviewPeople = (userIds, workloads, changes, facility) => {
  const weeks = uniq(changes.map(({ before }) => toSlot(before, facility).week));
  const previousSlots = userIds.map(userId => [...workloads.get(userId).slots]);
  const checks = checkChanges(workloads, changes, facility);

  return userIds.map((userId, userIndex) => {
    const { slots, limitMinutes } = workloads.get(userId);
    const ownChecks = checks.filter((_, index) => changes[index].after.assigneeId === userId);
    const listOwnShifts = side =>
      changes
        .map(change => change[side])
        .filter(shift => shift.assigneeId === userId)
        .map(summarizeShift);
    return {
      userId,
      limitMinutes,
      lostShifts: listOwnShifts('before'),
      gainedShifts: listOwnShifts('after'),
      blocks: ownChecks.flatMap(check => check.blocks),
      warnings: ownChecks.flatMap(check => check.warnings),
      weeks: weeks.map(week => ({
        weekStart: addDays(EPOCH_DATE, week),
        beforeMinutes: sumWeekMinutes(previousSlots[userIndex], week),
        afterMinutes: sumWeekMinutes(slots, week),
      })),
    };
  });
};

const getShortfallKey = ({ date, departmentId, role, shiftTypeId }) =>
  [date, departmentId, role, shiftTypeId].join();

/** The minimums whose deficit `changes` would alter. `plan` is the argument of listShortfalls. */
export const listCoverEffects = (plan, changes) => {
  const changesById = keyBy(changes, 'before.id');
  const shifts = plan.shifts.map(shift => changesById[shift.id]?.after ?? shift);
  const [before, after] = [listShortfalls(plan), listShortfalls({ ...plan, shifts })];
  const [beforeByKey, afterByKey] = [before, after].map(list => keyBy(list, getShortfallKey));

  return sortBy(uniqBy([...before, ...after], getShortfallKey), 'start')
    .map(shortfall => ({
      ...pick(shortfall, 'date', 'departmentId', 'role', 'shiftTypeId'),
      missingBefore: beforeByKey[getShortfallKey(shortfall)]?.missingCount ?? 0,
      missingAfter: afterByKey[getShortfallKey(shortfall)]?.missingCount ?? 0,
    }))
    .filter(({ missingBefore, missingAfter }) => missingBefore !== missingAfter);
};
