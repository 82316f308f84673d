import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { storage } from '../../../src/device/storage.js';

jest.mock('@react-native-async-storage/async-storage', () => {
  const database = { getMany: jest.fn(), setMany: jest.fn() };
  return { createAsyncStorage: () => database };
});

const database = createAsyncStorage();

test('getMany gives null for a key that the database omits', async () => {
  database.getMany.mockResolvedValue({ queue: '1', 'queue:1': '' });
  expect(await storage.getMany(['queue', 'queue:1', 'session'])).toEqual({
    queue: '1',
    'queue:1': '',
    session: null,
  });
});

test('a failed read rejects, so that it is not taken for an empty value', async () => {
  database.getMany.mockRejectedValue(new Error('Row too big'));
  await expect(storage.getMany(['queue'])).rejects.toThrow('Row too big');
});

test('setMany writes every key in one call', async () => {
  await storage.setMany({ queue: '1', 'queue:0': '{}' });
  expect(database.setMany.mock.calls).toEqual([[{ queue: '1', 'queue:0': '{}' }]]);
});
