// A second statement of the rules, which shares no code with domain/, to check proposals against.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import uniqBy from 'lodash/uniqBy.js';
import moment from 'moment-timezone';

const listPersonViolations = (user, shifts, { facility, timeOff }) => {
  const toLocal = instant => moment.tz(instant, facility.timezone);
  const formatDate = time => time.format('YYYY-MM-DD');
  const countHours = (start, end) => moment(end).diff(start, 'hours', true);
  const workedDates = new Set(shifts.map(({ start }) => formatDate(toLocal(start))));
  const weeks = groupBy(shifts, ({ start }) =>
    toLocal(start)
      .subtract(facility.firstWeekday - 1, 'days')
      .format('GGGG-WW')
  );
  const absences = timeOff.filter(({ userId }) => userId === user.id);

  const isBrokenByRule = {
    active: !user.active,
    role: shifts.some(
      ({ role }) => role !== user.role && `${user.role} ${role}` !== 'nurse care_staff'
    ),
    department: shifts.some(({ departmentId }) => !user.departmentIds.includes(departmentId)),
    rest: shifts
      .slice(1)
      .some((shift, index) => countHours(shifts[index].end, shift.start) < facility.minRestHours),
    hours: Object.values(weeks).some(
      week =>
        sumBy(week, ({ start, end }) => countHours(start, end)) >
        (user.weeklyHours ?? facility.defaultWeeklyHours)
    ),
    consecutiveDays: [...workedDates].some(date =>
      times(facility.maxConsecutiveDays).every(index =>
        workedDates.has(formatDate(moment.utc(date).add(index + 1, 'days')))
      )
    ),
    timeOff: shifts.some(({ start, end }) =>
      absences.some(
        ({ from, to }) =>
          formatDate(toLocal(start)) <= to && formatDate(toLocal(end).subtract(1, 'ms')) >= from
      )
    ),
  };
  return Object.keys(isBrokenByRule)
    .filter(rule => isBrokenByRule[rule])
    .map(rule => `${user.id}: ${rule}`);
};

export const listViolations = (rota, assignments) => {
  const shiftsById = keyBy(rota.openShifts, 'id');
  const usersById = keyBy(rota.users, 'id');
  const violations = Object.entries(groupBy(assignments, 'assigneeId')).flatMap(([userId, own]) =>
    listPersonViolations(
      usersById[userId],
      sortBy(
        own.map(({ shiftId }) => shiftsById[shiftId]),
        'start'
      ),
      rota
    )
  );
  const hasDuplicate = uniqBy(assignments, 'shiftId').length < assignments.length;
  return hasDuplicate ? [...violations, 'a shift has two assignees'] : violations;
};
