import { createStore, get, getMany, set, setMany } from 'idb-keyval';
import zipObject from 'lodash/zipObject.js';

const stateStore = createStore('wardlark-storage', 'values');
const keychainStore = createStore('wardlark-keychain', 'values');

export const storage = {
  getMany: async keys =>
    zipObject(
      keys,
      (await getMany(keys, stateStore)).map(value => value ?? null)
    ),
  setMany: entries => setMany(Object.entries(entries), stateStore),
};

export const keychain = {
  read: async () => (await get('secret', keychainStore)) ?? null,
  write: value => set('secret', value, keychainStore),
};
