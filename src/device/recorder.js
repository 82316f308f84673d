import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { Sound } from 'react-native-nitro-sound';

import { ApiError } from '../../domain/index.js';
import { files } from './files.js';
import { createParentDirectory, toAbsolutePath } from './paths.js';
import { startTickWatchdog } from './tickWatchdog.js';

const TICK_INTERVAL_SECONDS = 0.1;

let session = null;

// The screen's auto-lock would move the app to the background, which ends a recording.
const activateSession = () => {
  session.watchdog = startTickWatchdog(session.onInterrupt);
  activateKeepAwake();
};

const deactivateSession = () => {
  session.watchdog?.stop();
  deactivateKeepAwake();
};

const endSession = () => {
  deactivateSession();
  session = null;
  Sound.removeRecordBackListener();
};

// In iOS release builds the fields of an audio set can arrive corrupted, so none is passed.
const getAudioSet = () => (Platform.OS === 'android' ? { AudioQuality: 'low' } : undefined);

/** The microphone. The caller obtains the permission first, and awaits each call before the next. */
export const recorder = {
  /**
   * Records to `basePath` plus the format's extension, or rejects with `microphone_unavailable`.
   * `onProgress({ elapsedMs, decibels })` is called ten times a second, and `elapsedMs` excludes
   * pauses. After `onInterrupt()`, `stop` still returns what was recorded.
   */
  start: async ({ basePath, onProgress, onInterrupt }) => {
    const path = `${basePath}.m4a`;
    session = { path, onInterrupt, watchdog: null };
    Sound.setSubscriptionDuration(TICK_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
      session?.watchdog?.reset();
      onProgress({ elapsedMs: currentPosition, decibels: currentMetering });
    });
    try {
      await createParentDirectory(path);
      await Sound.startRecorder(toAbsolutePath(path), getAudioSet(), true);
    } catch (error) {
      endSession();
      throw new ApiError(0, 'microphone_unavailable', `startRecorder failed: ${error.message}`);
    }
    activateSession();
  },

  pause: async () => {
    deactivateSession();
    await Sound.pauseRecorder();
  },

  resume: async () => {
    await Sound.resumeRecorder();
    activateSession();
  },

  /** Resolves to the recorded file, or to null when there is no playable one. */
  stop: async () => {
    // With no recording, stopRecorder resolves to the URI of the previous one.
    if (!session) return null;
    const { path } = session;
    endSession();
    // Android rejects when the recording is too short to hold any audio.
    const size = await Sound.stopRecorder().then(
      () => files.getSize(path),
      () => null
    );
    if (size) return { path, name: 'voice.m4a', mime: 'audio/mp4', size };
    await files.remove(path);
    return null;
  },
};
