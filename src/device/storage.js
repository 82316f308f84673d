import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named storage is SQLite on both platforms. The default one has no transactions on iOS.
const database = createAsyncStorage('wardlark');

export const storage = {
  getMany: async keys => {
    const values = await database.getMany(keys);
    return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
  },
  setMany: valuesByKey => database.setMany(valuesByKey),
};
