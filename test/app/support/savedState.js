import mapValues from 'lodash/mapValues.js';

import { createMemoryServer, startApp } from './app.js';
import { createMemoryDevice } from './memoryDevice.js';

/** Starts the app offline on storage that holds `savedState`, a value by storage key. */
export const startOnSavedState = savedState => {
  const device = createMemoryDevice();
  device.setNetwork(false);
  for (const [key, value] of Object.entries(savedState)) {
    // redux-persist serializes each property, then the whole object.
    const text = JSON.stringify(mapValues(value, property => JSON.stringify(property)));
    device.storedValues.set(key, '1').set(`${key}:0`, text);
  }
  return startApp({ api: createMemoryServer().api, device });
};
