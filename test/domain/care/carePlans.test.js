import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInterventionStatus, getPeriodStarts, isReviewDue } from '../../../domain/care/index.js';

// 16:00 on Monday in London.
const NOW = '2027-10-04T15:00:00.000Z';
const TEXT = 'Offer a drink';

const getStatus = (frequency, log, shifts = []) =>
  getInterventionStatus(
    { frequency, text: TEXT },
    log && { outcome: 'done', interventionText: TEXT, effectiveAt: NOW, ...log },
    getPeriodStarts(NOW, 'Europe/London', shifts)
  );

test('a review is due from the day after the review date', () => {
  const plan = { status: 'active', reviewDate: '2027-10-04' };
  assert.equal(isReviewDue(plan, '2027-10-04'), false);
  assert.equal(isReviewDue(plan, '2027-10-05'), true);
});

test('a closed plan is never due for review', () => {
  assert.equal(isReviewDue({ status: 'closed', reviewDate: '2020-01-01' }, '2027-10-04'), false);
});

for (const [frequency, effectiveAt, expected] of [
  ['daily', '2027-10-03T22:59:00.000Z', 'due'],
  ['daily', '2027-10-03T23:00:00.000Z', 'done'],
  ['weekly', '2027-09-27T22:59:00.000Z', 'due'],
  ['weekly', '2027-09-27T23:00:00.000Z', 'done'],
  ['shift', '2027-10-04T06:59:00.000Z', 'due'],
  ['shift', '2027-10-04T07:00:00.000Z', 'done'],
]) {
  test(`a ${frequency} intervention last done at ${effectiveAt} is ${expected}`, () => {
    assert.equal(getStatus(frequency, { effectiveAt }), expected);
  });
}

test("a per-shift intervention is due again when the reader's shift starts", () => {
  const lateShift = { start: '2027-10-04T14:00:00.000Z', end: '2027-10-04T22:00:00.000Z' };
  assert.equal(getStatus('shift', { effectiveAt: '2027-10-04T13:30:00.000Z' }, [lateShift]), 'due');
});

test('an intervention without a log is due', () => {
  assert.equal(getStatus('weekly'), 'due');
});

test('a PRN intervention is never due', () => {
  assert.equal(getStatus('prn'), null);
});

test('a not_done log does not count as done', () => {
  assert.equal(getStatus('daily', { outcome: 'not_done' }), 'not_done');
});

test('an intervention is due again after its text changes', () => {
  assert.equal(getStatus('daily', { interventionText: 'Offer a snack' }), 'due');
});
