import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { listDates } from '../../../domain/index.js';
import { createWorkloads, resolveShiftTimes } from '../../../domain/scheduling/index.js';
import {
  isNightShift,
  isWeekendShift,
  proposeAssignments,
} from '../../../domain/scheduling/tools/index.js';
import { FACILITY, generateRota } from './generateRota.js';
import { listViolations } from './listViolations.js';

const createUser = (id, fields) => ({
  id,
  active: true,
  role: 'care_staff',
  departmentIds: ['maple'],
  ...fields,
});

const createShift = (date, startTime, endTime, fields) => ({
  id: `${date} ${startTime}`,
  departmentId: 'maple',
  role: 'care_staff',
  date,
  startTime,
  endTime,
  ...resolveShiftTimes({ date, startTime, endTime }, FACILITY.timezone),
  ...fields,
});

const fillShifts = (openShifts, users, { shifts = [], timeOff = [] } = {}) => {
  const workloads = createWorkloads({ facility: FACILITY, users, shifts, timeOff });
  return proposeAssignments({ facility: FACILITY, openShifts, workloads });
};

const EARLY = createShift('2027-10-05', '08:00', '16:00');

test('no proposal breaks a rule, by the separate check', () => {
  const property = fc.property(fc.integer({ min: 1, max: 1e6 }), fc.nat(3), (seed, absentCount) => {
    const rota = generateRota({ seed, staffCount: 9, shiftCount: Infinity });
    for (const { id } of rota.users.slice(0, absentCount)) rota.workloads.delete(id);
    assert.deepEqual(listViolations(rota, proposeAssignments(rota).assignments), []);
  });
  fc.assert(property, { seed: 7, numRuns: 20 });
});

test('the separate check reports each rule that a proposal breaks', () => {
  const rota = generateRota({ seed: 1, staffCount: 9, shiftCount: Infinity });
  const timeOff = [{ userId: 'user-1', from: '2027-10-20', to: '2027-10-20' }];
  const assignments = rota.openShifts.map(({ id }) => ({ shiftId: id, assigneeId: 'user-1' }));
  assert.deepEqual(
    listViolations({ ...rota, timeOff }, assignments),
    ['role', 'rest', 'hours', 'consecutiveDays', 'timeOff'].map(rule => `user-1: ${rule}`)
  );
});

test('the search leaves at most a third of what the greedy pass leaves on a tight rota', () => {
  const rota = generateRota({ seed: 11, staffCount: 60, shiftCount: 1008 });
  const greedy = proposeAssignments(rota, { searchStepsPerShift: 0, balanceStepsPerShift: 0 });
  assert.ok(greedy.unfilled.length > 0);
  assert.ok(proposeAssignments(rota).unfilled.length <= greedy.unfilled.length / 3);
});

test('the same rota gives the same proposal', () => {
  const rota = generateRota({ seed: 2, staffCount: 9, shiftCount: 140 });
  assert.deepEqual(proposeAssignments(rota), proposeAssignments(rota));
});

test('08:00 to 16:00 is never proposed straight after a night', () => {
  const night = createShift('2027-10-04', '20:00', '08:00', {
    status: 'assigned',
    assigneeId: 'a',
  });
  assert.deepEqual(fillShifts([EARLY], [createUser('a')], { shifts: [night] }), {
    assignments: [],
    unfilled: [{ shiftId: EARLY.id, reasons: [{ code: 'short_rest', count: 1 }] }],
  });
});

test('an unfilled shift counts the people that each reason rules out', () => {
  const users = [createUser('a'), createUser('b'), createUser('c', { weeklyHours: 4 })];
  const timeOff = ['a', 'b'].map(userId => ({
    userId,
    from: EARLY.date,
    to: EARLY.date,
    status: 'approved',
  }));
  assert.deepEqual(fillShifts([EARLY], users, { timeOff }).unfilled[0].reasons, [
    { code: 'time_off', count: 2 },
    { code: 'over_hours', count: 1 },
  ]);
});

test('people of another role or department, or deactivated, are never proposed', () => {
  const users = [
    createUser('a', { role: 'manager' }),
    createUser('b', { departmentIds: ['oak'] }),
    createUser('c', { active: false }),
  ];
  assert.deepEqual(fillShifts([EARLY], users).unfilled, [{ shiftId: EARLY.id, reasons: [] }]);
});

test('a nurse gets only the care shifts that care staff cannot take', () => {
  const shifts = listDates('2027-10-04', '2027-10-09').map(date =>
    createShift(date, '08:00', '16:00')
  );
  const { assignments } = fillShifts(shifts, [
    createUser('nurse', { role: 'nurse' }),
    createUser('carer'),
  ]);
  assert.deepEqual(countBy(assignments, 'assigneeId'), { carer: 5, nurse: 1 });
});

const MONTH = listDates('2027-11-01', '2027-11-28').flatMap(date => [
  createShift(date, '07:00', '15:00'),
  createShift(date, '15:00', '23:00'),
  createShift(date, '23:00', '07:00'),
]);

for (const [name, isCounted] of [
  ['shifts', () => true],
  ['nights', isNightShift],
  ['weekends', isWeekendShift],
]) {
  test(`each of seven equal people is within one of an equal share of ${name}`, () => {
    const users = times(7, index => createUser(`user-${index}`));
    const shiftIds = MONTH.filter(isCounted).map(({ id }) => id);
    const counted = fillShifts(MONTH, users).assignments.filter(({ shiftId }) =>
      shiftIds.includes(shiftId)
    );
    const counts = countBy(counted, 'assigneeId');
    for (const { id } of users)
      assert.ok(Math.abs(counts[id] - shiftIds.length / 7) <= 1, JSON.stringify(counts));
  });
}

test('hours are shared in proportion to weekly limits', () => {
  const shifts = listDates('2027-10-04', '2027-10-06').map(date =>
    createShift(date, '08:00', '16:00')
  );
  const users = [createUser('half', { weeklyHours: 24 }), createUser('full', { weeklyHours: 48 })];
  assert.deepEqual(countBy(fillShifts(shifts, users).assignments, 'assigneeId'), {
    half: 1,
    full: 2,
  });
});
