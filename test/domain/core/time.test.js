import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  getElapsedMinutes,
  getInstantRange,
  getLocalDate,
  getLocalTime,
  getWeekStart,
  isExistingWallTime,
  resolveWallTime,
  toInstant,
} from '../../../domain/index.js';

const LONDON = 'Europe/London';
const timezones = fc.constantFrom(
  LONDON,
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Tongatapu'
);
const instants = fc
  .integer({ min: 0, max: 2 * 365 * 96 })
  .map(index => toInstant(Date.UTC(2026, 0, 1, 0, index * 15)));

test('a time skipped by the spring clock change does not exist', () => {
  assert.equal(isExistingWallTime('2027-03-28', '01:30', LONDON), false);
  assert.equal(isExistingWallTime('2027-03-28', '02:00', LONDON), true);
});

test('a skipped time moves forward', () => {
  assert.equal(resolveWallTime('2027-03-28', '01:30', LONDON), '2027-03-28T01:30:00.000Z');
});

test('a repeated time is its first occurrence', () => {
  assert.equal(resolveWallTime('2027-10-31', '01:30', LONDON), '2027-10-31T00:30:00.000Z');
});

test('the day of the autumn clock change has 25 hours', () => {
  const { start, end } = getInstantRange('2027-10-31', '2027-10-31', LONDON);
  assert.equal(getElapsedMinutes(start, end), 25 * 60);
});

test('a week starts on the chosen weekday', () => {
  assert.equal(getWeekStart('2027-10-10', 1), '2027-10-04');
  assert.equal(getWeekStart('2027-10-10', 7), '2027-10-10');
});

test('local dates and times agree with moment-timezone', () => {
  const property = fc.property(instants, timezones, (instant, timezone) => {
    const actual = `${getLocalDate(instant, timezone)} ${getLocalTime(instant, timezone)}`;
    assert.equal(actual, moment.tz(instant, timezone).format('YYYY-MM-DD HH:mm'));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('resolved wall times agree with moment-timezone', () => {
  const property = fc.property(instants, timezones, (instant, timezone) => {
    const [date, time] = [instant.slice(0, 10), instant.slice(11, 16)];
    assert.equal(
      resolveWallTime(date, time, timezone),
      moment.tz(`${date} ${time}`, timezone).toISOString()
    );
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
});
