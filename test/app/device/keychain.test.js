import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from '../../../src/device/keychain.js';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(async ({ service }) => entries.get(service) ?? false);
  setGenericPassword.mockImplementation(async (username, password, { service }) => {
    if (!username) throw new Error('E_EMPTY_PARAMETERS');
    entries.set(service, { username, password });
    return { service };
  });
});

test('read gives what was written', async () => {
  await keychain.write('{"a":1}');
  expect(await keychain.read()).toBe('{"a":1}');
});

test('read is null when the library gives false', async () => {
  expect(await keychain.read()).toBeNull();
});

test('a failed read rejects, so that it is not taken for an empty keychain', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));
  await expect(keychain.read()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
});

test('the secret cannot be restored to another device', async () => {
  await keychain.write('{}');
  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('write rejects when the library resolves false', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.write('{}')).rejects.toThrow('did not store');
});
