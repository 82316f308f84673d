import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkGeofence } from '../../../domain/attendance/index.js';

const FACILITY = { lat: 53.8, lng: -1.55, geofenceMeters: 200 };
const METERS_PER_DEGREE = 111_320;

for (const [distanceMeters, accuracyMeters, expected] of [
  [0, 10, true],
  [195, 30, true],
  [205, 30, false],
  [1000, 10, false],
  [1000, 3000, null],
  [50, 3000, null],
  [9000, 3000, false],
]) {
  test(`a fix ${distanceMeters} m away with accuracy ${accuracyMeters} m gives ${expected}`, () => {
    const lat = FACILITY.lat + distanceMeters / METERS_PER_DEGREE;
    assert.equal(checkGeofence(FACILITY, { lat, lng: FACILITY.lng, accuracyMeters }), expected);
  });
}

test('no position gives null', () => {
  assert.equal(checkGeofence(FACILITY, null), null);
});
