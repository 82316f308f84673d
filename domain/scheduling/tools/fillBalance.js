import { addSlot } from '../index.js';
import { canTakeSlot } from './fillSearch.js';

const HOURS_WEIGHT = 4;
const OTHER_ROLE_COST = 100_000;
const RUN_BREAK_COST = 60;
const MAX_EXCHANGE_DAYS = 7;

/**
 * Lower is fairer. Summed over people, the squares are least when hours, nights and weekends are
 * in proportion to weekly limits. Runs of like shifts cost slightly less than scattered ones.
 */
const getCost = ({ role, limitMinutes }, slots) => {
  let minutes = 0;
  let nightMinutes = 0;
  let weekendMinutes = 0;
  let penalty = 0;
  let previous = null;
  for (const slot of slots) {
    minutes += slot.load.minutes;
    nightMinutes += slot.load.nightMinutes;
    weekendMinutes += slot.load.weekendMinutes;
    if (slot.role !== role) penalty += OTHER_ROLE_COST;
    if (previous?.day !== slot.day - 1 || previous.load.startTime !== slot.load.startTime)
      penalty += RUN_BREAK_COST;
    previous = slot;
  }
  return (
    (HOURS_WEIGHT * minutes ** 2 + nightMinutes ** 2 + weekendMinutes ** 2) / limitMinutes + penalty
  );
};

const listMovableSlots = ({ slots }, firstDay, dayCount) =>
  slots.filter(({ group, day }) => group && day >= firstDay && day < firstDay + dayCount);

/** The person's slots after an exchange, or null if it would cause a block or a warning. */
const exchangeSlots = (workload, given, received) => {
  const trial = { ...workload, slots: workload.slots.filter(slot => !given.includes(slot)) };
  for (const slot of received) {
    if (!canTakeSlot(trial, slot)) return null;
    addSlot(trial, slot);
  }
  return trial.slots;
};

/** Exchanges days between pairs of people, keeping each exchange that is no less fair. */
export const balanceWorkloads = (slots, iterationCount, random) => {
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    const { day, group } = random.pickItem(slots);
    const first = random.pickItem(group.candidates);
    const second = random.pickItem(group.candidates);
    // Either the same run of days, or one day for a nearby one.
    const isRun = random.pickInteger(2) === 0;
    const dayCount = isRun ? 1 + random.pickInteger(MAX_EXCHANGE_DAYS) : 1;
    const dayOffset = isRun ? 0 : random.pickInteger(MAX_EXCHANGE_DAYS);
    const fromFirst = listMovableSlots(first, day, dayCount);
    const fromSecond = listMovableSlots(second, day + dayOffset, dayCount);

    const firstSlots = first !== second && exchangeSlots(first, fromFirst, fromSecond);
    const secondSlots = firstSlots && exchangeSlots(second, fromSecond, fromFirst);
    const isAccepted =
      secondSlots &&
      getCost(first, firstSlots) + getCost(second, secondSlots) <=
        getCost(first, first.slots) + getCost(second, second.slots);
    if (isAccepted) {
      first.slots = firstSlots;
      second.slots = secondSlots;
    }
  }
};
