import { getStoredState } from 'redux-persist';

/** For a slice that holds no unsent work: an unreadable one starts again empty. */
export const CACHE_PERSIST_CONFIG = {
  getStoredState: config => getStoredState(config).catch(() => undefined),
};
