const CHECK_INTERVAL_MS = 500;
// After a busy JavaScript thread, one check can run ahead of the ticks that are queued.
const MAX_MISSED_CHECKS = 3;

/**
 * Calls `onTimeout` when `reset` stops being called. react-native-nitro-sound reports neither an
 * interrupted recording nor a playback error: its progress events only stop.
 */
export const startTickWatchdog = onTimeout => {
  let missedCheckCount = 0;
  const timer = setInterval(() => {
    missedCheckCount += 1;
    if (missedCheckCount < MAX_MISSED_CHECKS) return;
    clearInterval(timer);
    onTimeout();
  }, CHECK_INTERVAL_MS);

  return {
    reset: () => {
      missedCheckCount = 0;
    },
    stop: () => clearInterval(timer),
  };
};
