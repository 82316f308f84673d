import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';

import { toInstant } from '../../index.js';
import { canFillRole, checkAssignment, getWallTimes, toSlot } from '../index.js';
import { balanceWorkloads } from './fillBalance.js';
import { assignGreedily, canTakeSlot, reduceUnfilled } from './fillSearch.js';
import { createRandom } from './random.js';
import { isNightShift, isWeekendShift } from './unsocialHours.js';

// The work is bounded by counts and not by time, so that equal inputs give equal proposals.
const DEFAULT_OPTIONS = { seed: 1, searchStepsPerShift: 200, balanceStepsPerShift: 100 };

/** What a slot adds to a person's share of the weeks being filled. */
const measureLoad = (slot, { timezone }, { firstDay, lastDay }) => {
  const times = getWallTimes(
    { start: toInstant(slot.startMs), end: toInstant(slot.endMs) },
    timezone
  );
  const minutes = slot.day >= firstDay && slot.day <= lastDay ? slot.minutes : 0;
  return {
    startTime: times.startTime,
    minutes,
    nightMinutes: isNightShift(times) ? minutes : 0,
    weekendMinutes: isWeekendShift(times) ? minutes : 0,
  };
};

/** Copies of the workloads and the open shifts' slots, with the fields that the search needs. */
const prepareSearch = ({ facility, openShifts, workloads }) => {
  const plainSlots = sortBy(
    openShifts.map(shift => toSlot(shift, facility)),
    'startMs'
  );
  const period = { firstDay: plainSlots[0]?.week, lastDay: (plainSlots.at(-1)?.week ?? 0) + 6 };
  const extendSlot = (slot, group) => ({
    group,
    load: measureLoad(slot, facility, period),
    ...slot,
  });
  const people = [...workloads.values()]
    .filter(workload => workload.active)
    .map(workload => ({ ...workload, slots: workload.slots.map(slot => extendSlot(slot, null)) }));

  const slotsByKey = groupBy(plainSlots, slot =>
    [slot.departmentId, slot.role, slot.startMs, slot.endMs].join()
  );
  const slots = Object.values(slotsByKey).flatMap(members => {
    const candidates = people.filter(workload => canTakeSlot(workload, members[0]));
    const group = { size: members.length, unfilledCount: 0, candidates };
    return members.map(slot => extendSlot(slot, group));
  });
  return { people, slots };
};

/** For the people of the slot's role and department, how many each block or warning rules out. */
const listReasons = (slot, people) => {
  const codes = people
    .filter(
      ({ role, departmentIds }) =>
        canFillRole(role, slot.role) && departmentIds.includes(slot.departmentId)
    )
    .map(workload => checkAssignment(workload, slot))
    .map(({ blocks, warnings }) => (blocks[0] ?? warnings[0]).code);
  const reasons = Object.entries(countBy(codes)).map(([code, count]) => ({ code, count }));
  return sortBy(reasons, ({ count }) => -count);
};

/**
 * Proposes assignees for `openShifts` that cause no block and no warning. Returns `assignments` of
 * `{ shiftId, assigneeId }` and `unfilled` of `{ shiftId, reasons }`. It changes no argument.
 */
export const proposeAssignments = (rota, options = {}) => {
  const { seed, searchStepsPerShift, balanceStepsPerShift } = { ...DEFAULT_OPTIONS, ...options };
  const random = createRandom(seed);
  const { people, slots } = prepareSearch(rota);
  const fillable = slots.filter(slot => slot.group.candidates.length > 0);

  // Care shifts come last, so that they do not use up the nurses.
  const afterGreedy = assignGreedily(sortBy(fillable, slot => slot.role === 'care_staff'));
  const afterSearch = reduceUnfilled(afterGreedy, fillable.length * searchStepsPerShift, random);
  balanceWorkloads(fillable, fillable.length * balanceStepsPerShift, random);
  assignGreedily(afterSearch);

  const assigneeIds = new Map(
    people.flatMap(person => person.slots.map(slot => [slot.id, person.userId]))
  );
  const getReasons = memoize(
    slot => listReasons(slot, people),
    slot => slot.group
  );
  return {
    assignments: slots
      .filter(({ id }) => assigneeIds.has(id))
      .map(({ id }) => ({ shiftId: id, assigneeId: assigneeIds.get(id) })),
    unfilled: slots
      .filter(({ id }) => !assigneeIds.has(id))
      .map(slot => ({ shiftId: slot.id, reasons: getReasons(slot) })),
  };
};
