import { waitUntil } from '../../../dev/waitUntil.js';
import { signIn } from '../../../src/actions/index.js';
import { createAppStore } from '../../../src/store.js';
import { createMemoryDevice } from './memoryDevice.js';

export { createMemoryServer } from '../../../dev/memoryApi/index.js';
export { createMemoryDevice, waitUntil };

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/** Starts the store and its sync. To restart the app, call `stop` and pass the same `device`. */
export const startApp = async ({ api, device = createMemoryDevice() }) => {
  const { store, started, stop } = createAppStore({ api, device });
  stopFunctions.push(stop);
  await started;

  const signInAs = async ({ email }) => {
    await store.dispatch(signIn({ serverUrl: 'https://wardlark.example.org', email }));
    await waitUntil(() => store.getState().runtime.pullStatus === 'succeeded');
  };
  return { store, device, dispatch: store.dispatch, getState: store.getState, signInAs, stop };
};
