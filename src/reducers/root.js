import { combineReducers } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy.js';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';

import { RESOURCES } from '../api/index.js';
import { CACHE_PERSIST_CONFIG } from './cacheConfig.js';
import { savedChatSlices, unsavedChatSlices } from './chat/index.js';
import { STATE_MIGRATIONS, STATE_VERSION } from './migrations.js';
import { queriesSlice } from './queries.js';
import { queueSlice } from './queue.js';
import { createTableReducer } from './records.js';
import { runtimeSlice } from './runtime.js';
import { sessionSlice } from './session.js';

const SAVED_SLICES = [sessionSlice, queueSlice, ...savedChatSlices];
const UNSAVED_SLICES = [runtimeSlice, queriesSlice, ...unsavedChatSlices];

const workingSetTransform = createTransform(
  ({ byId, transientIds }) => Object.values(byId).filter(({ id }) => !transientIds[id]),
  records => ({ byId: keyBy(records, 'id'), transientIds: {} }),
  { whitelist: ['entities'] }
);

const TABLE_CONFIG = {
  whitelist: ['entities', 'isLoaded'],
  transforms: [workingSetTransform],
  ...CACHE_PERSIST_CONFIG,
};

/** Each saved slice and each entity table has a storage key of its own. */
export const createRootReducer = storage => {
  const persistKey = (key, reducer, config = {}) =>
    persistReducer(
      {
        key,
        keyPrefix: '',
        storage,
        version: STATE_VERSION,
        migrate: createMigrate(STATE_MIGRATIONS[key] ?? {}),
        // After its default timeout, redux-persist overwrites the value that it is still reading.
        timeout: 0,
        ...config,
      },
      reducer
    );

  const tables = RESOURCES.map(({ name }) => [
    name,
    persistKey(`records.${name}`, createTableReducer(name), TABLE_CONFIG),
  ]);
  return combineReducers({
    records: combineReducers(Object.fromEntries(tables)),
    ...Object.fromEntries(
      SAVED_SLICES.map(({ name, reducer, persistConfig }) => [
        name,
        persistKey(name, reducer, persistConfig),
      ])
    ),
    ...Object.fromEntries(UNSAVED_SLICES.map(({ name, reducer }) => [name, reducer])),
  });
};
