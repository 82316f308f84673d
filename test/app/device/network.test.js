import NetInfo from '@react-native-community/netinfo';

import { network } from '../../../src/device/network.js';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

test('disables the reachability poll on import', () => {
  const [configuration] = NetInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j gives hasNetwork %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(onChange => onChange(state));
  network.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('subscribe returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);
  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});

test('refresh bypasses the cached state', () => {
  network.refresh();
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
