import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { listShortfalls, planMissingShifts } from '../../../domain/scheduling/index.js';
import { buildShift, getShiftTimes, TIMEZONE } from './support.js';

const MONDAY = '2027-10-04';
const SHIFT_TYPES = [
  { id: 'early', startTime: '07:00', endTime: '15:00' },
  { id: 'long', startTime: '07:00', endTime: '19:00' },
  { id: 'night', startTime: '23:00', endTime: '07:00' },
];

const buildPlan = (countsByType, shifts, dates = [MONDAY]) => ({
  shifts,
  dates,
  timezone: TIMEZONE,
  shiftTypes: SHIFT_TYPES,
  minimums: Object.entries(countsByType).map(([shiftTypeId, counts]) => ({
    departmentId: 'maple',
    role: 'care_staff',
    shiftTypeId,
    counts: Array.isArray(counts) ? counts : Array(7).fill(counts),
  })),
});

test('two consecutive half shifts meet a minimum of one', () => {
  const shifts = [buildShift(MONDAY, '06:00-11:00'), buildShift(MONDAY, '11:00-16:00')];
  assert.deepEqual(listShortfalls(buildPlan({ early: 1 }, shifts)), []);
});

test('two simultaneous half shifts leave the other half short', () => {
  const shifts = [buildShift(MONDAY, '07:00-11:00'), buildShift(MONDAY, '07:00-11:00')];
  const [{ gaps }] = listShortfalls(buildPlan({ early: 1 }, shifts));
  assert.deepEqual(gaps, [getShiftTimes(MONDAY, '11:00-15:00')]);
});

test("open and sick shifts, and other roles' and departments', give no cover", () => {
  const variants = [
    { id: 'sick' },
    { status: 'open' },
    { role: 'nurse' },
    { departmentId: 'cedar' },
  ];
  const plan = buildPlan(
    { early: 2 },
    variants.map(fields => buildShift(MONDAY, undefined, fields))
  );
  assert.equal(listShortfalls({ ...plan, sickShiftIds: ['sick'] })[0].missingCount, 2);
});

test("a night's minimum belongs to the weekday on which it starts", () => {
  const plan = buildPlan({ night: [0, 0, 0, 0, 0, 0, 1] }, [], ['2027-10-03', MONDAY]);
  assert.deepEqual(
    listShortfalls(plan).map(({ date }) => date),
    ['2027-10-03']
  );
});

test('two people short gives two open shifts', () => {
  assert.equal(planMissingShifts(buildPlan({ early: 3 }, [buildShift(MONDAY)])).length, 2);
});

test('staffing the planned open shifts leaves no shortfall', () => {
  const dates = ['2027-10-30', '2027-10-31'];
  const hours = fc.constantFrom('07:00-11:00', '09:30-17:00', '14:00-02:00', '01:30-08:00');
  const shifts = fc.array(
    fc.tuple(fc.constantFrom(...dates), hours).map(args => buildShift(...args))
  );
  const counts = fc.record({ early: fc.nat(3), long: fc.nat(3), night: fc.nat(3) });
  const property = fc.property(counts, shifts, (countsByType, existing) => {
    const plan = buildPlan(countsByType, existing, dates);
    const added = planMissingShifts(plan).map(shift => ({ ...shift, status: 'assigned' }));
    assert.deepEqual(listShortfalls({ ...plan, shifts: [...existing, ...added] }), []);
  });
  fc.assert(property, { seed: 2027 });
});
