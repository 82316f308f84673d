import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listDates } from '../../../domain/index.js';
import {
  checkAssignment,
  createWorkloads,
  rankCandidates,
  toSlot,
} from '../../../domain/scheduling/index.js';
import { buildShift, FACILITY, USER } from './support.js';

const checkShift = (
  shift,
  { user, shifts = [], timeOff = [], facility = FACILITY, drops } = {}
) => {
  const users = [{ ...USER, ...user }];
  const workloads = createWorkloads({ facility, users, shifts, timeOff, drops });
  return checkAssignment(workloads.get(USER.id), toSlot(shift, facility));
};

const buildRun = (from, to, hours) => listDates(from, to).map(date => buildShift(date, hours));

const buildTimeOff = status => [{ userId: USER.id, from: '2027-10-05', to: '2027-10-05', status }];

test('an early morning and a night on one date do not overlap', () => {
  const shifts = [buildShift('2027-10-04', '02:00-08:00')];
  assert.deepEqual(checkShift(buildShift('2027-10-04', '22:00-04:00'), { shifts }).blocks, []);
});

test('touching shifts give a rest warning and no block', () => {
  const shifts = [buildShift('2027-10-04', '20:00-08:00')];
  const { blocks, warnings } = checkShift(buildShift('2027-10-05', '08:00-16:00'), { shifts });
  assert.deepEqual([blocks, warnings], [[], [{ code: 'short_rest', minutes: 0 }]]);
});

test('rest before the following shift is checked, and exactly the limit is enough', () => {
  const shifts = [buildShift('2027-10-05')];
  assert.deepEqual(checkShift(buildShift('2027-10-04', '12:00-20:00'), { shifts }).warnings, []);
  assert.deepEqual(checkShift(buildShift('2027-10-04', '12:00-20:01'), { shifts }).warnings, [
    { code: 'short_rest', minutes: 659 },
  ]);
});

test('a shift does not conflict with its own stored version', () => {
  const shift = buildShift('2027-10-04');
  assert.deepEqual(checkShift(shift, { shifts: [shift] }), {
    blocks: [],
    warnings: [],
    weekMinutes: 480,
  });
});

test("a person's own weekly hours replace the facility's", () => {
  const options = { user: { weeklyHours: 16 }, shifts: buildRun('2027-10-04', '2027-10-05') };
  assert.deepEqual(checkShift(buildShift('2027-10-08'), options).warnings, [
    { code: 'over_hours', minutes: 1440, limitMinutes: 960 },
  ]);
});

test('a night across a week boundary counts once, in the week of its start', () => {
  const shifts = [buildShift('2027-10-31', '20:00-08:00')];
  assert.equal(checkShift(buildShift('2027-10-27'), { shifts }).weekMinutes, 720 + 480);
  assert.equal(checkShift(buildShift('2027-11-03'), { shifts }).weekMinutes, 480);
});

test("weeks start on the facility's first weekday", () => {
  const options = {
    facility: { ...FACILITY, firstWeekday: 7 },
    shifts: [buildShift('2027-10-03')],
  };
  assert.equal(checkShift(buildShift('2027-10-04'), options).weekMinutes, 960);
});

test('a shift that joins two runs counts the days of both', () => {
  const shifts = buildRun('2027-10-01', '2027-10-07', '09:00-13:00');
  const [middle] = shifts.splice(3, 1);
  assert.deepEqual(checkShift(middle, { shifts }).warnings, [
    { code: 'consecutive_days', dayCount: 7 },
  ]);
  assert.deepEqual(checkShift(middle, { shifts: shifts.slice(1) }).warnings, []);
});

test('a nurse may fill a care shift, but not the reverse', () => {
  assert.deepEqual(checkShift(buildShift('2027-10-04'), { user: { role: 'nurse' } }).warnings, []);
  assert.deepEqual(checkShift(buildShift('2027-10-04', undefined, { role: 'nurse' })).warnings, [
    { code: 'other_role' },
  ]);
});

test('another department is a warning', () => {
  const shift = buildShift('2027-10-04', undefined, { departmentId: 'cedar' });
  assert.deepEqual(checkShift(shift).warnings, [{ code: 'other_department' }]);
});

test('approved time off blocks a shift that runs past midnight into it', () => {
  const timeOff = buildTimeOff('approved');
  assert.deepEqual(checkShift(buildShift('2027-10-04', '16:00-00:00'), { timeOff }).blocks, []);
  assert.deepEqual(checkShift(buildShift('2027-10-04', '16:00-00:01'), { timeOff }).blocks, [
    { code: 'time_off' },
  ]);
});

test('pending time off is a warning', () => {
  const { blocks, warnings } = checkShift(buildShift('2027-10-05'), {
    timeOff: buildTimeOff('pending'),
  });
  assert.deepEqual([blocks, warnings], [[], [{ code: 'time_off_pending' }]]);
});

test('sickness warns for the rest of that day', () => {
  const drops = [
    { requesterId: USER.id, sick: true, status: 'pending', shiftSummary: buildShift('2027-10-04') },
  ];
  const { warnings } = checkShift(buildShift('2027-10-04', '15:00-23:00'), { drops });
  assert.deepEqual(warnings, [{ code: 'reported_sick' }]);
});

test('of two people with no warnings, the one with more hours to spare ranks first', () => {
  const users = [USER, { ...USER, id: 'ben' }];
  const workloads = createWorkloads({
    facility: FACILITY,
    users,
    shifts: [buildShift('2027-10-06')],
    timeOff: [],
  });
  const ranked = rankCandidates(workloads, toSlot(buildShift('2027-10-04'), FACILITY));
  assert.deepEqual(
    ranked.map(({ userId }) => userId),
    ['ben', 'ana']
  );
});
