import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';

import { addDays } from '../../../domain/index.js';
import {
  addSlot,
  createWorkloads,
  resolveShiftTimes,
  toSlot,
} from '../../../domain/scheduling/index.js';
import { canTakeSlot } from '../../../domain/scheduling/tools/fillSearch.js';
import { createRandom } from '../../../domain/scheduling/tools/random.js';

export const FACILITY = {
  timezone: 'Europe/London',
  firstWeekday: 1,
  minRestHours: 11,
  maxConsecutiveDays: 6,
  defaultWeeklyHours: 40,
};
// The four weeks include the clock change of 31 October.
const FIRST_DATE = '2027-10-18';
const DAY_COUNT = 28;
const WEEKLY_HOURS = [40, 40, 32, 40, 24, 40, 40, 48, 40, 32, 40];
const EARLY = { startTime: '07:00', endTime: '15:00' };
const LATE = { startTime: '15:00', endTime: '23:00' };
const NIGHT = { startTime: '23:00', endTime: '07:00' };
const LONG_DAY = { startTime: '08:00', endTime: '20:00' };
const SHIFT_TYPES = [EARLY, LATE, NIGHT, EARLY, LATE, LONG_DAY, EARLY, LATE, NIGHT];

/** As many shifts of one type as the person can work, from a random weekday on. */
const generateOwnShifts = (workload, shiftType, random) => {
  const weekdayOffset = random.pickInteger(7);
  return times(DAY_COUNT).flatMap(index => {
    const date = addDays(FIRST_DATE, index - (index % 7) + ((index + weekdayOffset) % 7));
    const shift = {
      id: `${workload.userId} ${date}`,
      departmentId: workload.departmentIds[0],
      role: workload.role,
      ...resolveShiftTimes({ ...shiftType, date }, FACILITY.timezone),
    };
    const slot = toSlot(shift, FACILITY);
    if (!canTakeSlot(workload, slot)) return [];
    addSlot(workload, slot);
    return shift;
  });
};

/**
 * Four weeks of open shifts, taken at random from a rota in which everyone works their limit. A
 * complete solution therefore exists, and `capacity` is the number of shifts in that full rota.
 */
export const generateRota = ({ seed, staffCount, shiftCount }) => {
  const random = createRandom(seed);
  const users = times(staffCount, index => ({
    id: `user-${index}`,
    active: true,
    role: index % 4 === 0 ? 'nurse' : 'care_staff',
    departmentIds: ['department'],
    weeklyHours: WEEKLY_HOURS[(index + seed) % WEEKLY_HOURS.length],
  }));
  const timeOff = users
    .filter(() => random.pickInteger(2) === 0)
    .map(user => {
      const from = addDays(FIRST_DATE, random.pickInteger(DAY_COUNT));
      const status = random.pickItem(['approved', 'approved', 'pending']);
      return { userId: user.id, from, to: addDays(from, random.pickInteger(7)), status };
    });

  const records = { facility: FACILITY, users, timeOff, shifts: [] };
  const fullRota = [...createWorkloads(records).values()].flatMap((workload, index) =>
    generateOwnShifts(workload, SHIFT_TYPES[index % SHIFT_TYPES.length], random)
  );
  const openShifts = sortBy(fullRota, () => random.pickInteger(2 ** 30))
    .slice(0, shiftCount)
    .map((shift, index) => ({ ...shift, id: `shift-${index}` }));
  return { ...records, openShifts, capacity: fullRota.length, workloads: createWorkloads(records) };
};
