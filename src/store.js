import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { ApiError } from '../domain/index.js';
import { appStarted, createChunkedStorage, createRootReducer } from './reducers/index.js';
import { startSync } from './sync/index.js';

/** Creates the store, restores its saved state and then starts sync. `started` resolves after. */
export const createAppStore = ({ device, api }) => {
  const listenerMiddleware = createListenerMiddleware();

  // After a failed read or migration, redux-persist would replace the saved value with defaults.
  const isUnreadable = key => store.getState().runtime.unreadableKeys.includes(key);
  const storage = createChunkedStorage(device.storage, { isReadOnly: isUnreadable });

  /** Resolves once the slice `key` is on the phone's storage. Rejects if it cannot be written. */
  const flushStorage = async key => {
    if (isUnreadable(key)) throw new ApiError(0, 'storage_unreadable', `Key ${key} was not read`);
    // This resolves even when a write has failed.
    await persistor.flush();
    await storage.confirmWrite(key).catch(error => {
      throw new ApiError(0, 'storage_failed', `Key ${key} was not written: ${error.message}`);
    });
  };

  const services = { api, device, flushStorage };
  const store = configureStore({
    reducer: createRootReducer(storage),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listenerMiddleware.middleware),
  });

  let persistor;
  let stopSync;
  const started = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  }).then(() => {
    const { dispatch, getState } = store;
    stopSync = startSync({
      ...services,
      dispatch,
      getState,
      listen: listenerMiddleware.startListening,
    });
    dispatch(appStarted());
  });

  const stop = () => {
    stopSync?.();
    listenerMiddleware.clearListeners();
    persistor.pause();
  };
  return { store, started, stop };
};
