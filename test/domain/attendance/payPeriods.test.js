import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { PAY_PERIODS } from '../../../domain/accounts/index.js';
import { getPayPeriod } from '../../../domain/attendance/index.js';
import { addDays } from '../../../domain/index.js';

for (const [payPeriod, payPeriodAnchor, date, from, to] of [
  ['weekly', '2027-10-04', '2027-10-17', '2027-10-11', '2027-10-17'],
  ['biweekly', '2027-10-04', '2027-10-17', '2027-10-04', '2027-10-17'],
  ['biweekly', '2027-10-04', '2027-10-03', '2027-09-20', '2027-10-03'],
  ['monthly', '2027-10-01', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['monthly', '2027-10-26', '2027-01-05', '2026-12-26', '2027-01-25'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-02-28', '2027-03-30'],
]) {
  test(`${payPeriod} from ${payPeriodAnchor} puts ${date} in ${from} to ${to}`, () => {
    assert.deepEqual(getPayPeriod({ payPeriod, payPeriodAnchor }, date), { from, to });
  });
}

test('pay periods cover every date without a gap or an overlap', () => {
  const dates = fc.integer({ min: 0, max: 1500 }).map(offset => addDays('2026-01-01', offset));
  const facilities = fc.record({
    payPeriod: fc.constantFrom(...PAY_PERIODS),
    payPeriodAnchor: dates,
  });
  const property = fc.property(facilities, dates, (facility, date) => {
    const { from, to } = getPayPeriod(facility, date);
    assert.ok(from <= date && date <= to);
    assert.equal(getPayPeriod(facility, addDays(to, 1)).from, addDays(to, 1));
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
