import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { endAwayPeriod, findAwayPeriod, startAwayPeriod } from '../../../domain/care/index.js';
import { addMinutes } from '../../../domain/index.js';

const NOW = '2027-10-04T08:00:00.000Z';
const UNTIL = '2027-10-04T16:00:00.000Z';

test('an away period includes its start and excludes its end', () => {
  const resident = { awayPeriods: [{ from: NOW, until: UNTIL }] };
  assert.deepEqual(findAwayPeriod(resident, NOW), { from: NOW, until: UNTIL });
  assert.equal(findAwayPeriod(resident, UNTIL), undefined);
});

test('a new return time changes the current period instead of adding one', () => {
  const resident = { awayPeriods: [{ from: NOW, until: UNTIL }] };
  const until = addMinutes(UNTIL, 600);
  assert.deepEqual(startAwayPeriod(resident, addMinutes(NOW, 30), until), [{ from: NOW, until }]);
});

for (const until of [NOW, '2028-10-04T08:00:00.000Z']) {
  test(`a return time of ${until} is out of range at ${NOW}`, () => {
    assert.throws(() => startAwayPeriod({ awayPeriods: [] }, NOW, until), {
      status: 422,
      code: 'away_until_out_of_range',
    });
  });
}

test('no sequence of departures and returns changes whether a past instant was away', () => {
  const minutes = fc.integer({ min: 2, max: 3000 });
  const step = fc.record({ elapsedMinutes: minutes, awayMinutes: fc.option(minutes) });
  const property = fc.property(fc.array(step, { minLength: 2 }), steps => {
    const resident = { awayPeriods: [] };
    const observations = [];
    let now = NOW;
    for (const { elapsedMinutes, awayMinutes } of steps) {
      now = addMinutes(now, elapsedMinutes);
      const instant = addMinutes(now, -1);
      observations.push({ instant, wasAway: Boolean(findAwayPeriod(resident, instant)) });
      resident.awayPeriods = awayMinutes
        ? startAwayPeriod(resident, now, addMinutes(now, awayMinutes))
        : endAwayPeriod(resident, now);
    }
    for (const { instant, wasAway } of observations) {
      assert.equal(Boolean(findAwayPeriod(resident, instant)), wasAway);
    }
  });
  fc.assert(property, { seed: 2027 });
});
