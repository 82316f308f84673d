import { resolveShiftTimes } from '../../../domain/scheduling/index.js';

export const TIMEZONE = 'Europe/London';
export const FACILITY = {
  timezone: TIMEZONE,
  firstWeekday: 1,
  minRestHours: 11,
  maxConsecutiveDays: 6,
  defaultWeeklyHours: 40,
};
export const USER = { id: 'ana', active: true, role: 'care_staff', departmentIds: ['maple'] };

/** `hours` is like "07:00-15:00". */
export const getShiftTimes = (date, hours = '07:00-15:00') => {
  const [startTime, endTime] = hours.split('-');
  return resolveShiftTimes({ date, startTime, endTime }, TIMEZONE);
};

export const buildShift = (date, hours = undefined, fields = {}) => ({
  id: crypto.randomUUID(),
  departmentId: 'maple',
  role: 'care_staff',
  assigneeId: USER.id,
  status: 'assigned',
  ...getShiftTimes(date, hours),
  ...fields,
});
