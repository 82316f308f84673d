import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Sound } from 'react-native-nitro-sound';

import { ApiError } from '../../domain/index.js';
import { toAbsolutePath } from './paths.js';
import { startTickWatchdog } from './tickWatchdog.js';

const TICK_INTERVAL_SECONDS = 0.1;
// iOS reports an interruption as the end of the file. A real end follows a tick this close to it.
const END_TOLERANCE_MS = 1000;

let session = null;

const stop = async () => {
  // Keep-awake is one flag with no reference count, and the recorder sets it too.
  if (session) deactivateKeepAwake();
  session?.watchdog?.stop();
  session = null;
  Sound.removePlayBackListener();
  Sound.removePlaybackEndListener();
  await Sound.stopPlayer();
};

const seek = async positionMs => {
  session.positionMs = positionMs;
  await Sound.seekToPlayer(positionMs);
};

// iOS cancels its progress timer if a tick finds no listener, so this precedes startPlayer.
const startSession = ({ positionMs, onProgress, onEnd, onInterrupt }) => {
  const current = { positionMs, watchdog: null };
  session = current;
  Sound.setSubscriptionDuration(TICK_INTERVAL_SECONDS);
  Sound.addPlayBackListener(({ currentPosition, duration }) => {
    // Ticks before the initial seek, and the one that accompanies the end, are not real positions.
    if (session !== current || !current.watchdog || currentPosition >= duration) return;
    current.watchdog.reset();
    current.positionMs = currentPosition;
    onProgress(currentPosition);
  });
  Sound.addPlaybackEndListener(({ duration }) => {
    if (session !== current) return;
    current.watchdog?.stop();
    if (duration - current.positionMs > END_TOLERANCE_MS) onInterrupt();
    else onEnd();
  });
};

/** The app's one audio player. The caller awaits each call before the next. */
export const player = {
  /**
   * Plays the local file at `path` in place of any other, or rejects with `audio_unplayable`.
   * `onProgress(positionMs)` is called ten times a second, then `onEnd()` or `onInterrupt()`.
   * The screen stays awake until `stop`.
   */
  play: async ({ path, positionMs, speed, onProgress, onEnd, onInterrupt }) => {
    await stop();
    startSession({ positionMs, onProgress, onEnd, onInterrupt });
    try {
      await Sound.startPlayer(toAbsolutePath(path));
      // Android rejects both calls until there is a player.
      if (positionMs > 0) await seek(positionMs);
      await Sound.setPlaybackSpeed(speed);
    } catch (error) {
      await stop();
      throw new ApiError(0, 'audio_unplayable', `Playing ${path} failed: ${error.message}`);
    }
    session.watchdog = startTickWatchdog(onInterrupt);
    activateKeepAwake();
  },

  /** Only during playback. */
  seek,

  /** Only during playback. */
  setSpeed: speed => Sound.setPlaybackSpeed(speed),

  stop,
};
