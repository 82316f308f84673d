/** A device whose storage outlives a store, so that a test can restart the app on it. */
export const createMemoryDevice = () => {
  const storedValues = new Map();
  const networkListeners = new Set();
  let hasNetwork = true;
  let secret = null;
  const mockAsync = value => jest.fn().mockResolvedValue(value);

  return {
    storedValues,
    setNetwork: isConnected => {
      hasNetwork = isConnected;
      networkListeners.forEach(listener => listener(hasNetwork));
    },

    storage: {
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, storedValues.get(key) ?? null])),
      setMany: async entries =>
        Object.entries(entries).forEach(([key, value]) => storedValues.set(key, value)),
    },
    keychain: {
      read: async () => secret,
      write: async value => {
        secret = value;
      },
    },
    network: {
      refresh: jest.fn(),
      subscribe: listener => {
        networkListeners.add(listener);
        listener(hasNetwork);
        return () => networkListeners.delete(listener);
      },
    },
    files: {
      remove: mockAsync(),
      move: mockAsync(),
      list: mockAsync([]),
      getSize: mockAsync(null),
    },
    haptics: { signalSuccess: jest.fn() },
    location: { getPosition: mockAsync(null) },
    permissions: { check: mockAsync('granted'), request: mockAsync('granted') },
    notifications: {
      show: mockAsync(),
      dismiss: mockAsync(),
      replaceScheduled: mockAsync(),
      cancelAll: mockAsync(),
      subscribeToPresses: jest.fn(() => jest.fn()),
    },
    player: { stop: mockAsync() },
    recorder: { stop: mockAsync() },
  };
};
