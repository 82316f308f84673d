import { existsSync, writeFileSync } from 'node:fs';

/** react-native-nitro-sound's singleton, with the stricter platform's failures. */
export const createFakeSound = () => {
  const listeners = {};
  let recordingPath = null;
  let lastRecordingUri = 'recorder already stopped';
  let hasPlayer = false;

  const createListenerCalls = name => ({
    [`add${name}Listener`]: listener => Object.assign(listeners, { [name]: listener }),
    [`remove${name}Listener`]: () => delete listeners[name],
  });
  const requirePlayer = async () => {
    if (!hasPlayer) throw new Error('No player instance');
  };

  return {
    emitEvent: (name, event) => listeners[name]?.(event),
    ...createListenerCalls('RecordBack'),
    ...createListenerCalls('PlayBack'),
    ...createListenerCalls('PlaybackEnd'),
    setSubscriptionDuration: jest.fn(),

    // Fails for a file URI and for a missing directory.
    startRecorder: jest.fn(async path => {
      writeFileSync(path, 'audio');
      recordingPath = path;
      return `file://${encodeURI(path)}`;
    }),
    pauseRecorder: jest.fn().mockResolvedValue('Recorder paused'),
    resumeRecorder: jest.fn().mockResolvedValue('Recorder resumed'),
    stopRecorder: jest.fn(async () => {
      if (recordingPath) lastRecordingUri = `file://${encodeURI(recordingPath)}`;
      recordingPath = null;
      return lastRecordingUri;
    }),

    startPlayer: jest.fn(async path => {
      if (!existsSync(path)) throw new Error(`Audio file does not exist at path: ${path}`);
      hasPlayer = true;
      listeners.PlayBack({ currentPosition: 0, duration: 30_000 });
    }),
    stopPlayer: jest.fn(async () => {
      hasPlayer = false;
    }),
    seekToPlayer: jest.fn(requirePlayer),
    setPlaybackSpeed: jest.fn(requirePlayer),
  };
};
