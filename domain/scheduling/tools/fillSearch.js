// An open slot has a `group`, shared by the slots of equal time and role: `{ size, unfilledCount,
// candidates }`. A slot without one was placed by a person, and is never moved.
import minBy from 'lodash/minBy.js';

import { addSlot, checkAssignment, removeSlot } from '../index.js';

export const isClearCheck = ({ blocks, warnings }) => blocks.length + warnings.length === 0;

export const canTakeSlot = (workload, slot) => isClearCheck(checkAssignment(workload, slot));

/** The least busy candidate who can take `slot`, preferring one of its own role. */
const findLeastBusy = slot =>
  minBy(slot.group.candidates, workload => {
    const check = checkAssignment(workload, slot);
    if (!isClearCheck(check)) return undefined;
    return check.weekMinutes / workload.limitMinutes + Number(workload.role !== slot.role);
  });

/** Gives each slot in turn to the least busy person who can take it. Returns the unfilled slots. */
export const assignGreedily = slots => {
  const unfilled = [];
  for (const slot of slots) {
    const workload = findLeastBusy(slot);
    if (workload) addSlot(workload, slot);
    else unfilled.push(slot);
  }
  return unfilled;
};

// A nurse never leaves a nurse's shift for a care shift, and gaps are not gathered in one group.
const canDisplace = (workload, slot, other) =>
  Boolean(other.group) &&
  (slot.role === workload.role || other.role !== workload.role) &&
  other.group.unfilledCount / other.group.size < slot.group.unfilledCount / slot.group.size;

/** Gives `slot` to the person in exchange for a nearby slot of theirs, and returns that slot. */
const displaceSlot = (workload, slot, random) => {
  const other = random.pickItem(
    workload.slots.filter(each => each.week === slot.week || Math.abs(each.day - slot.day) <= 1)
  );
  if (!other || !canDisplace(workload, slot, other)) return null;
  removeSlot(workload, other.id);
  const isPossible = canTakeSlot(workload, slot);
  addSlot(workload, isPossible ? slot : other);
  return isPossible ? other : null;
};

/**
 * Local search. Each step offers an unfilled slot to someone, who takes it outright or gives up
 * another for it. A gap thus moves through the rota until it reaches a person with room.
 */
export const reduceUnfilled = (unfilledSlots, iterationCount, random) => {
  const unfilled = [...unfilledSlots];
  for (const { group } of unfilled) group.unfilledCount += 1;

  for (let iteration = 0; iteration < iterationCount && unfilled.length > 0; iteration += 1) {
    const index = random.pickInteger(unfilled.length);
    const slot = unfilled[index];
    const workload = random.pickItem(slot.group.candidates);
    if (canTakeSlot(workload, slot)) {
      addSlot(workload, slot);
      slot.group.unfilledCount -= 1;
      unfilled.splice(index, 1);
    } else {
      const displaced = displaceSlot(workload, slot, random);
      if (displaced) {
        slot.group.unfilledCount -= 1;
        displaced.group.unfilledCount += 1;
        unfilled[index] = displaced;
      }
    }
  }
  return unfilled;
};
