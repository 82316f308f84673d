import { activitySlice } from './activity.js';
import { CACHE_PERSIST_CONFIG } from '../cacheConfig.js';
import { HISTORY_PERSIST_CONFIG, historySlice } from './history.js';
import { listeningSlice } from './listening.js';
import { outboxSlice } from './outbox.js';
import { roomsSlice } from './rooms.js';

export * from './activity.js';
export * from './events.js';
export * from './history.js';
export * from './listening.js';
export * from './outbox.js';
export * from './rooms.js';

export const savedChatSlices = [
  { ...roomsSlice, persistConfig: CACHE_PERSIST_CONFIG },
  { ...historySlice, persistConfig: HISTORY_PERSIST_CONFIG },
  { ...listeningSlice, persistConfig: CACHE_PERSIST_CONFIG },
  outboxSlice,
];
export const unsavedChatSlices = [activitySlice];
