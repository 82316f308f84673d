import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  copyShiftToDate,
  createWorkloads,
  findTodayShift,
  getShiftMinutes,
  listRepeatDates,
  parseShiftTimes,
  planCopies,
} from '../../../domain/scheduling/index.js';
import { buildShift, FACILITY, getShiftTimes, TIMEZONE, USER } from './support.js';

test('an end time before the start is on the next day', () => {
  const shift = getShiftTimes('2027-10-04', '19:00-09:00');
  assert.equal(shift.end, '2027-10-05T08:00:00.000Z');
  assert.equal(getShiftMinutes(shift), 840);
});

test("a night's length is elapsed time across each clock change", () => {
  assert.equal(getShiftMinutes(getShiftTimes('2027-10-30', '20:00-08:00')), 780);
  assert.equal(getShiftMinutes(getShiftTimes('2027-03-27', '20:00-08:00')), 660);
});

test('a typed time that the clock change skips is refused at its field', () => {
  const wallTimes = { date: '2027-03-27', startTime: '20:00', endTime: '01:30' };
  assert.throws(() => parseShiftTimes(wallTimes, TIMEZONE), {
    code: 'shift_time_skipped',
    details: { field: 'endTime', time: '01:30' },
  });
});

test('a copied time that the clock change skips moves forward', () => {
  const copy = copyShiftToDate(buildShift('2027-03-21', '01:30-09:00'), '2027-03-28', TIMEZONE);
  assert.equal(copy.start, '2027-03-28T01:30:00.000Z');
});

test('a copy of a shift across midnight still ends the next day', () => {
  const copy = copyShiftToDate(buildShift('2027-10-25', '23:30-00:30'), '2027-11-01', TIMEZONE);
  assert.equal(copy.end, '2027-11-02T00:30:00.000Z');
});

test('a copy that the clock change makes longer than 16 hours is left out and counted', () => {
  const copies = [copyShiftToDate(buildShift('2027-10-23', '16:00-08:00'), '2027-10-30', TIMEZONE)];
  const workloads = createWorkloads({ facility: FACILITY, users: [USER], shifts: [], timeOff: [] });
  const plan = planCopies({ copies, shifts: [], workloads, facility: FACILITY });
  assert.deepEqual(plan, { items: [], existingCount: 0, invalidLengthCount: 1 });
});

test('a repeat every two weeks keeps its interval across a 53-week year', () => {
  const pattern = { weekdays: [1], weekCount: 6, intervalWeeks: 2 };
  assert.deepEqual(listRepeatDates('2026-12-21', pattern, 1), ['2027-01-04', '2027-01-18']);
});

test('a repeat adds nothing before its first shift', () => {
  const pattern = { weekdays: [1, 5], weekCount: 2 };
  assert.deepEqual(listRepeatDates('2027-10-06', pattern, 1), [
    '2027-10-08',
    '2027-10-11',
    '2027-10-15',
  ]);
});

test("last night's shift is today's shift until it ends", () => {
  const shifts = [buildShift('2027-10-03', '18:00-06:00'), buildShift('2027-10-04', '18:00-06:00')];
  assert.equal(findTodayShift(shifts, '2027-10-04T00:55:00.000Z', TIMEZONE), shifts[0]);
  assert.equal(findTodayShift(shifts, shifts[0].end, TIMEZONE), shifts[1]);
});

test("tomorrow's shift is not today's shift", () => {
  const shifts = [buildShift('2027-10-05', '00:00-08:00')];
  assert.equal(findTodayShift(shifts, '2027-10-04T20:00:00.000Z', TIMEZONE), undefined);
});
