import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Sound } from 'react-native-nitro-sound';

import { files } from '../../../src/device/files.js';
import { recorder } from '../../../src/device/recorder.js';
import { clearFakeFileSystem } from './fakeFileSystem.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem.js').createFakeFileSystem()
);
jest.mock('@sayem314/react-native-keep-awake', () =>
  jest.requireActual('./fakeKeepAwake.js').createFakeKeepAwake()
);
jest.mock('react-native-nitro-sound', () => ({
  Sound: jest.requireActual('./fakeSound.js').createFakeSound(),
}));
jest.mock('@react-native-documents/viewer', () => ({}));

const { isKeepAwakeActive } = jest.requireMock('@sayem314/react-native-keep-awake');
const onProgress = jest.fn();
const onInterrupt = jest.fn();
const startRecorder = () => recorder.start({ basePath: 'outbox/note', onProgress, onInterrupt });
const emitTick = () =>
  Sound.emitEvent('RecordBack', { currentPosition: 700, currentMetering: -18 });

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(async () => {
  await recorder.stop();
  jest.useRealTimers().clearAllMocks();
  await clearFakeFileSystem(fileSystem);
});

test('stop resolves to an m4a file with a relative path', async () => {
  await startRecorder();
  const expected = { path: 'outbox/note.m4a', name: 'voice.m4a', mime: 'audio/mp4', size: 5 };
  expect(await recorder.stop()).toEqual(expected);
});

test.each([
  ['ios', undefined],
  ['android', { AudioQuality: 'low' }],
])('on %s the audio set is %j and metering is on', async (platform, expectedAudioSet) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await startRecorder();
  expect(Sound.startRecorder).toHaveBeenCalledWith(expect.any(String), expectedAudioSet, true);
});

test('the tick interval is set in seconds', async () => {
  await startRecorder();
  expect(Sound.setSubscriptionDuration).toHaveBeenCalledWith(0.1);
});

test('a tick reports milliseconds and decibels', async () => {
  await startRecorder();
  emitTick();
  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 700, decibels: -18 });
});

test('a failed start rejects with microphone_unavailable', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('Audio session setup failed'));
  await expect(startRecorder()).rejects.toMatchObject({ code: 'microphone_unavailable' });
});

test('a second stop does not return the previous recording', async () => {
  await startRecorder();
  await recorder.stop();
  expect(await recorder.stop()).toBeNull();
});

describe('when Android rejects the stop of a very short recording', () => {
  beforeEach(async () => {
    await startRecorder();
    Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  });

  test('no file is returned or left', async () => {
    expect(await recorder.stop()).toBeNull();
    expect(await files.list('outbox')).toEqual([]);
  });

  test('the ticks that continue are not reported', async () => {
    await recorder.stop();
    emitTick();
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('interruptions', () => {
  beforeEach(startRecorder);

  test('ticks that stop, as during an iOS call, are one interruption', () => {
    jest.advanceTimersByTime(10_000);
    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });

  test('continuing ticks are not an interruption', () => {
    const tickTimer = setInterval(emitTick, 100);
    jest.advanceTimersByTime(10_000);
    clearInterval(tickTimer);
    expect(onInterrupt).not.toHaveBeenCalled();
  });

  test('a pause is not an interruption', async () => {
    await recorder.pause();
    jest.advanceTimersByTime(20_000);
    expect(onInterrupt).not.toHaveBeenCalled();
  });

  test('an interruption after a pause is noticed', async () => {
    await recorder.pause();
    await recorder.resume();
    jest.advanceTimersByTime(10_000);
    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [[], true],
  [['pause'], false],
  [['pause', 'resume'], true],
  [['stop'], false],
])('after start and %j, keep-awake is %s', async (methodNames, expected) => {
  await startRecorder();
  for (const methodName of methodNames) await recorder[methodName]();
  expect(isKeepAwakeActive()).toBe(expected);
});
