import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getEntryMinutes, resolveEntryTimes } from '../../../domain/attendance/index.js';

const TIMEZONE = 'Europe/London';

test('minutes agree with the times shown, whatever the seconds', () => {
  const entry = { clockIn: '2027-01-04T08:00:55.000Z', clockOut: '2027-01-04T16:30:05.000Z' };
  assert.equal(getEntryMinutes(entry), 510);
});

test('a typed night over the autumn clock change counts elapsed time', () => {
  const values = { date: '2027-10-30', startTime: '20:00', endTime: '08:00' };
  assert.equal(getEntryMinutes(resolveEntryTimes(values, TIMEZONE)), 780);
});

test('an unchanged clock-in in a repeated hour keeps its instant', () => {
  const entry = { clockIn: '2027-10-31T01:30:20.000Z', clockOut: null };
  const values = { date: '2027-10-31', startTime: '01:30', endTime: '08:00' };
  assert.equal(resolveEntryTimes(values, TIMEZONE, entry).clockIn, entry.clockIn);
});

test('equal typed times make an empty entry although the clock-in has seconds', () => {
  const entry = { clockIn: '2027-01-04T08:00:55.000Z', clockOut: null };
  const values = { date: '2027-01-04', startTime: '08:00', endTime: '08:00' };
  assert.equal(resolveEntryTimes(values, TIMEZONE, entry).clockOut, entry.clockIn);
});
