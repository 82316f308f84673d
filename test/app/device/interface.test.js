import mapValues from 'lodash/mapValues.js';

import { device as browserDevice } from '../../../dev/browser/device/index.js';
import { device as nativeDevice } from '../../../src/device/index.js';

// Each factory has only what an adapter uses while it is imported.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('idb-keyval', () => ({ createStore: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('react-native-permissions', () => ({ PERMISSIONS: { ANDROID: {}, IOS: {} } }));

const describeTypes = value =>
  typeof value === 'object' ? mapValues(value, describeTypes) : typeof value;

test('the native and browser devices offer the same calls', () => {
  expect(describeTypes(nativeDevice)).toEqual(describeTypes(browserDevice));
});
