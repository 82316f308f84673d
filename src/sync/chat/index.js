import { startAudioGuard } from './audioGuard.js';
import { startCatchUp } from './catchUp.js';
import { startMediaCache } from './mediaCache.js';
import { startMessageNotifications } from './notifications.js';
import { startOutbox } from './outbox.js';
import { startOutboxCleanup } from './outboxCleanup.js';

export const chatProcesses = [
  startCatchUp,
  startOutbox,
  startOutboxCleanup,
  startMediaCache,
  startAudioGuard,
  startMessageNotifications,
];
