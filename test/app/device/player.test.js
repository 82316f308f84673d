import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Sound } from 'react-native-nitro-sound';

import { player } from '../../../src/device/player.js';
import { clearFakeFileSystem, createFile } from './fakeFileSystem.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem.js').createFakeFileSystem()
);
jest.mock('@sayem314/react-native-keep-awake', () =>
  jest.requireActual('./fakeKeepAwake.js').createFakeKeepAwake()
);
jest.mock('react-native-nitro-sound', () => ({
  Sound: jest.requireActual('./fakeSound.js').createFakeSound(),
}));

const { isKeepAwakeActive } = jest.requireMock('@sayem314/react-native-keep-awake');
const DURATION_MS = 30_000;
const handlers = { onProgress: jest.fn(), onEnd: jest.fn(), onInterrupt: jest.fn() };

const startPlayer = options =>
  player.play({ path: 'note.m4a', positionMs: 0, speed: 1, ...handlers, ...options });
const emitTick = currentPosition =>
  Sound.emitEvent('PlayBack', { currentPosition, duration: DURATION_MS });
// Both platforms send a tick at the full duration before the end event.
const emitEnd = () => {
  emitTick(DURATION_MS);
  Sound.emitEvent('PlaybackEnd', { currentPosition: DURATION_MS, duration: DURATION_MS });
};

beforeAll(() => {
  createFile(`${fileSystem.DocumentDirectoryPath}/note.m4a`, 'audio');
});
afterAll(() => clearFakeFileSystem(fileSystem));
beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(async () => {
  await player.stop();
  jest.useRealTimers().clearAllMocks();
});

test('the position and speed are applied once there is a player', async () => {
  await startPlayer({ positionMs: 12_000, speed: 1.5 });
  expect(Sound.seekToPlayer).toHaveBeenCalledWith(12_000);
  expect(Sound.setPlaybackSpeed).toHaveBeenCalledWith(1.5);
});

test('the tick before the initial seek is not reported', async () => {
  await startPlayer({ positionMs: 12_000 });
  emitTick(12_100);
  expect(handlers.onProgress.mock.calls).toEqual([[12_100]]);
});

test('an end event near the end of the file is an end', async () => {
  await startPlayer();
  emitTick(29_850);
  emitEnd();
  jest.advanceTimersByTime(10_000);
  expect(handlers.onEnd).toHaveBeenCalledTimes(1);
  expect(handlers.onInterrupt).not.toHaveBeenCalled();
});

test('an end event directly after a seek to the end is an end', async () => {
  await startPlayer();
  await player.seek(29_950);
  emitEnd();
  expect(handlers.onEnd).toHaveBeenCalledTimes(1);
});

test('an end event in mid-file, as during an iOS call, is an interruption there', async () => {
  await startPlayer();
  emitTick(12_000);
  emitEnd();
  expect(handlers.onInterrupt).toHaveBeenCalledTimes(1);
  expect(handlers.onProgress).toHaveBeenLastCalledWith(12_000);
});

test('ticks that stop, as after a decoding error, are an interruption', async () => {
  await startPlayer();
  jest.advanceTimersByTime(10_000);
  expect(handlers.onInterrupt).toHaveBeenCalledTimes(1);
});

test('a replaced playback receives no further events', async () => {
  await startPlayer();
  await startPlayer({ onProgress: jest.fn(), onEnd: jest.fn(), onInterrupt: jest.fn() });
  emitTick(500);
  jest.advanceTimersByTime(10_000);
  expect(Object.values(handlers).flatMap(handler => handler.mock.calls)).toEqual([]);
});

test('a missing file rejects with audio_unplayable', async () => {
  await expect(startPlayer({ path: 'missing.m4a' })).rejects.toMatchObject({
    code: 'audio_unplayable',
  });
});

test('keep-awake is active from play until stop', async () => {
  await startPlayer();
  expect(isKeepAwakeActive()).toBe(true);
  await player.stop();
  expect(isKeepAwakeActive()).toBe(false);
});
