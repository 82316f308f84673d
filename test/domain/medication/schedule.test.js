import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import map from 'lodash/map.js';

import {
  appendVersion,
  evaluateDose,
  listScheduledDoses,
  toTerms,
} from '../../../domain/care/medication/index.js';
import {
  addDays,
  addMinutes,
  getLocalDate,
  isExistingWallTime,
  listDates,
} from '../../../domain/index.js';

const LONDON = 'Europe/London';
const CREATED_AT = '2027-01-01T00:00:00.000Z';

const createTerms = fields =>
  toTerms({ dose: '5 mg', route: 'Oral', times: ['09:00'], startDate: '2027-01-01', ...fields });

const createOrder = (fields, createdAt = CREATED_AT) => ({
  id: 'order',
  version: 1,
  createdAt,
  updatedAt: createdAt,
  stoppedAt: null,
  versions: [{ ...createTerms(fields), version: 1, effectiveAt: createdAt }],
});

const changeOrder = (order, fields, options) => ({
  ...order,
  version: order.version + 1,
  updatedAt: options.now,
  versions: appendVersion(order, createTerms(fields), { timezone: LONDON, ...options }),
});

const listDoses = (order, dates, timezone = LONDON) =>
  dates.flatMap(date => listScheduledDoses(order, date, timezone));

const describeDose = ({ date, time, terms }) => `${date} ${time} ${terms.dose}`;

test('01:30 and 02:30 stay two doses when a clock change makes them one instant', () => {
  const [first, second] = listDoses(createOrder({ times: ['01:30', '02:30'] }), ['2027-03-28']);
  assert.equal(first.scheduledAt, second.scheduledAt);
  assert.notEqual(first.id, second.id);
});

test('a repeated wall time is one dose, at its first occurrence', () => {
  const doses = listDoses(createOrder({ times: ['01:30'] }), ['2027-10-31']);
  assert.deepEqual(map(doses, 'scheduledAt'), ['2027-10-31T00:30:00.000Z']);
});

for (const [name, fields, expectedDays] of [
  ['chosen weekdays', { weekdays: [1, 7] }, ['25', '31', '01']],
  [
    'every third day from its start',
    { intervalDays: 3, startDate: '2027-10-27' },
    ['27', '30', '02'],
  ],
  ['its first and last dates', { startDate: '2027-10-27', endDate: '2027-10-28' }, ['27', '28']],
]) {
  test(`an order has doses on ${name}`, () => {
    const doses = listDoses(createOrder(fields), listDates('2027-10-25', '2027-11-02'));
    assert.deepEqual(
      doses.map(({ date }) => date.slice(8)),
      expectedDays
    );
  });
}

test('an unrecorded dose becomes missed exactly 60 minutes after its time', () => {
  const [dose] = listDoses(createOrder(), ['2027-10-04']);
  const getResult = now => evaluateDose(dose, { resident: { awayPeriods: [] }, now }).result;
  assert.equal(getResult('2027-10-04T08:59:59.999Z'), 'due');
  assert.equal(getResult('2027-10-04T09:00:00.000Z'), 'missed');
});

test('a changed amount applies to a dose that is still due', () => {
  const order = changeOrder(createOrder(), { dose: '2 mg' }, { now: '2027-10-04T08:10:00.000Z' });
  assert.deepEqual(map(listDoses(order, ['2027-10-03', '2027-10-04']), 'terms.dose'), [
    '5 mg',
    '2 mg',
  ]);
});

test("a change that starts tomorrow does not alter tonight's 23:30 dose", () => {
  const change = { times: ['08:00', '23:30'], dose: '2 mg' };
  const now = '2027-10-04T11:00:00.000Z';
  const order = changeOrder(createOrder({ times: ['23:30'] }), change, { now });
  assert.deepEqual(listDoses(order, ['2027-10-04']).map(describeDose), ['2027-10-04 23:30 5 mg']);
});

test('changing the times back cancels a change that has not started', () => {
  const now = '2027-10-04T11:00:00.000Z';
  const changed = changeOrder(createOrder(), { times: ['10:00'] }, { now });
  const reverted = changeOrder(changed, { times: ['09:00'] }, { now });
  assert.deepEqual(map(listDoses(reverted, ['2027-10-05']), 'time'), ['09:00']);
});

// Santiago and Havana change at midnight, and Lord Howe by half an hour.
const periodArbitrary = fc
  .constantFrom(
    [LONDON, '2027-03-28'],
    [LONDON, '2027-10-31'],
    ['America/New_York', '2027-03-14'],
    ['America/Havana', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Pacific/Tongatapu', '2027-10-04']
  )
  .map(([timezone, date]) => ({
    timezone,
    dates: listDates(addDays(date, -3), addDays(date, 3)),
    start: `${addDays(date, -1)}T00:00:00.000Z`,
  }));
const timesArbitrary = fc.uniqueArray(
  fc.nat(47).map(index => addMinutes(CREATED_AT, index * 30).slice(11, 16)),
  { minLength: 1, maxLength: 8 }
);
const minutesArbitrary = fc.nat(2 * 24 * 60);

const checkProperty = (...args) =>
  fc.assert(fc.property(...args), { seed: 20271004, numRuns: 300 });

test('a daily order has each of its times once a day, at that wall time, across clock changes', () => {
  checkProperty(periodArbitrary, timesArbitrary, ({ timezone, dates }, times) => {
    const format = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const readWallTime = ({ date, time, scheduledAt }) =>
      isExistingWallTime(date, time, timezone)
        ? format.format(new Date(scheduledAt))
        : `${date} ${time}`;
    assert.deepEqual(
      listDoses(createOrder({ times }), dates, timezone).map(readWallTime).sort(),
      dates.flatMap(date => times.map(time => `${date} ${time}`)).sort()
    );
  });
});

test('changed times leave today whole and replace every later day', () => {
  const arbitraries = [periodArbitrary, timesArbitrary, timesArbitrary, minutesArbitrary];
  checkProperty(...arbitraries, ({ timezone, dates, start }, oldTimes, newTimes, minutes) => {
    const now = addMinutes(start, minutes);
    const order = changeOrder(
      createOrder({ times: oldTimes }),
      { times: newTimes },
      { now, timezone }
    );
    for (const date of dates) {
      const expected = date <= getLocalDate(now, timezone) ? oldTimes : newTimes;
      assert.deepEqual(map(listDoses(order, [date], timezone), 'time').sort(), expected.toSorted());
    }
  });
});

test('no sequence of changes adds, removes or alters a dose that is already past', () => {
  const changeArbitrary = fc.record({
    times: timesArbitrary,
    dose: fc.constantFrom('2 mg', '5 mg'),
    minutes: minutesArbitrary,
    startsToday: fc.boolean(),
  });
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 1, maxLength: 4 });
  checkProperty(periodArbitrary, changesArbitrary, ({ timezone, dates, start }, changes) => {
    let order = createOrder();
    for (const change of changes.toSorted((first, second) => first.minutes - second.minutes)) {
      const now = addMinutes(start, change.minutes);
      const listPastDoses = each =>
        listDoses(each, dates, timezone)
          .filter(dose => dose.missedAt <= now)
          .map(describeDose);
      const changed = changeOrder(order, change, {
        now,
        timezone,
        startsToday: change.startsToday,
      });
      assert.deepEqual(listPastDoses(changed), listPastDoses(order));
      order = changed;
    }
  });
});

test('an order has exactly the doses from the moment it is entered', () => {
  checkProperty(periodArbitrary, timesArbitrary, minutesArbitrary, (period, times, minutes) => {
    const now = addMinutes(period.start, minutes);
    const listInstants = order =>
      map(listDoses(order, period.dates, period.timezone), 'scheduledAt');
    assert.deepEqual(
      listInstants(createOrder({ times }, now)),
      listInstants(createOrder({ times })).filter(instant => instant >= now)
    );
  });
});

test('a stop keeps the missed doses and leaves none due', () => {
  checkProperty(periodArbitrary, timesArbitrary, minutesArbitrary, (period, times, minutes) => {
    const now = addMinutes(period.start, minutes);
    const listResults = order =>
      listDoses(order, period.dates, period.timezone).map(
        dose => evaluateDose(dose, { resident: { awayPeriods: [] }, now }).result
      );
    const order = createOrder({ times });
    assert.deepEqual(
      listResults({ ...order, stoppedAt: now }),
      listResults(order).filter(result => result === 'missed')
    );
  });
});
