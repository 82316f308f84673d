import Geolocation from '@react-native-community/geolocation';

import { location } from '../../../src/device/location.js';
import { permissions } from '../../../src/device/permissions.js';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('../../../src/device/permissions.js', () => ({ permissions: { request: jest.fn() } }));

const { getCurrentPosition } = Geolocation;
const COORDS = { latitude: 51.5, longitude: -0.12, accuracy: 20 };
const POSITION = { lat: 51.5, lng: -0.12, accuracyMeters: 20 };

const respondWithFix = ageMs => onFix => onFix({ coords: COORDS, timestamp: Date.now() - ageMs });
const respondWithError = code => (onFix, onError) => onError({ code });

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPosition.mockReset();
  permissions.request.mockResolvedValue('granted');
});

test('uses neither Play Services nor background location', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ locationProvider: 'android', enableBackgroundLocationUpdates: false })
  );
});

test('resolves to the position from the callback', async () => {
  getCurrentPosition.mockImplementation(respondWithFix(0));
  expect(await location.getPosition()).toEqual(POSITION);
});

test('passes a timeout and a maximum age in milliseconds', async () => {
  getCurrentPosition.mockImplementation(respondWithFix(0));
  await location.getPosition();
  expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({ timeout: 5000, maximumAge: 30_000 });
});

test('is null without permission, and reads no position', async () => {
  permissions.request.mockResolvedValue('denied');
  expect(await location.getPosition()).toBeNull();
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test.each([2, 3])('retries with low accuracy after error code %d', async code => {
  getCurrentPosition
    .mockImplementationOnce(respondWithError(code))
    .mockImplementationOnce(respondWithFix(0));
  expect(await location.getPosition()).toEqual(POSITION);
  expect(getCurrentPosition.mock.calls[1][2].enableHighAccuracy).toBe(false);
});

test('ignores a fix from an hour ago', async () => {
  getCurrentPosition.mockImplementation(respondWithFix(3_600_000));
  expect(await location.getPosition()).toBeNull();
});

test('is null within 10 seconds when the library never calls back', async () => {
  const position = location.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await position).toBeNull();
});
