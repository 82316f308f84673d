import { ApiError } from '../../../domain/index.js';
import {
  cyclePlaybackSpeed,
  pausePlayback,
  playNote,
  seekNote,
} from '../../../src/actions/chat/index.js';
import { signOut } from '../../../src/actions/index.js';
import { appBackgrounded, roomBlurred, roomFocused } from '../../../src/reducers/index.js';
import {
  selectIsUnplayed,
  selectPlayback,
  selectPlaybackSpeed,
  selectPositionMs,
} from '../../../src/selectors/chat/index.js';
import { createChatFixture, createDeferred, waitUntil } from './fixtures.js';

const OFFLINE_ERROR = new ApiError(0, 'offline', 'No response');

let chat;
let phone;
let player;
let notes;

beforeEach(async () => {
  chat = createChatFixture();
  notes = [await chat.postVoiceNote(), await chat.postVoiceNote(), await chat.postVoiceNote()];
  // Read notes are not prefetched, so each test controls their downloads.
  chat.room.readSeqs[chat.ben.id] = notes.length;
  phone = await chat.startPhone(chat.ben);
  ({ player } = phone.device);
  phone.dispatch(roomFocused(chat.room.id));
});

const getPlayOptions = () => player.play.mock.lastCall[0];
const listPlayedUrls = () =>
  player.play.mock.calls.map(([{ path }]) => phone.device.storedFiles.get(path).sourceUrl);
const playUntil = async (note, positionMs) => {
  await phone.dispatch(playNote(note));
  getPlayOptions().onProgress(positionMs);
};

test('two notes that are both named voice.m4a each play their own file', async () => {
  await phone.dispatch(playNote(notes[0]));
  await phone.dispatch(playNote(notes[1]));
  expect(listPlayedUrls()).toEqual([notes[0].mediaUrl, notes[1].mediaUrl]);
});

test('playing a note clears only its own unplayed mark', async () => {
  await phone.dispatch(playNote(notes[1]));
  expect(notes.map(note => phone.select(selectIsUnplayed, note))).toEqual([true, false, true]);
});

test.each([
  ['a pause', () => phone.dispatch(pausePlayback())],
  ['an interruption', () => getPlayOptions().onInterrupt()],
  ['another note', () => phone.dispatch(playNote(notes[1]))],
])('a note continues from its position after %s', async (name, stopNote) => {
  await playUntil(notes[0], 12_000);
  await stopNote();
  await phone.dispatch(playNote(notes[0]));
  expect(getPlayOptions().positionMs).toBe(12_000);
});

test('a note that has ended starts from the beginning', async () => {
  await playUntil(notes[2], 29_900);
  await getPlayOptions().onEnd();
  expect(phone.select(selectPositionMs, notes[2])).toBe(0);
});

test('the next unplayed note follows, and a played one is skipped', async () => {
  await phone.dispatch(playNote(notes[1]));
  await phone.dispatch(playNote(notes[0]));
  await getPlayOptions().onEnd();
  expect(listPlayedUrls().at(-1)).toBe(notes[2].mediaUrl);
});

test('seeking the playing note moves the player', async () => {
  await phone.dispatch(playNote(notes[0]));
  await phone.dispatch(seekNote(notes[0], 20_000));
  expect(player.seek).toHaveBeenCalledWith(20_000);
});

test('seeking another note sets only where that one starts', async () => {
  await phone.dispatch(playNote(notes[0]));
  await phone.dispatch(seekNote(notes[1], 20_000));
  await phone.dispatch(playNote(notes[1]));
  expect(player.seek).not.toHaveBeenCalled();
  expect(getPlayOptions().positionMs).toBe(20_000);
});

test('the speed cycles through 1.5, 2 and 1', async () => {
  await phone.dispatch(playNote(notes[0]));
  await Promise.all([1, 2, 3].map(() => phone.dispatch(cyclePlaybackSpeed())));
  expect(player.setSpeed.mock.calls.flat()).toEqual([1.5, 2, 1]);
});

test("the next person does not inherit the previous one's speed", async () => {
  await phone.dispatch(cyclePlaybackSpeed());
  await phone.dispatch(signOut());
  await phone.signInAs(chat.ana);
  expect(phone.select(selectPlaybackSpeed)).toBe(1);
});

test('a note that finishes downloading late does not replace the one chosen after it', async () => {
  const download = createDeferred();
  phone.api.download.mockReturnValueOnce(download.promise);
  const slowPlay = phone.dispatch(playNote(notes[0]));
  await phone.dispatch(playNote(notes[1]));
  download.resolve();
  await slowPlay;
  expect(listPlayedUrls()).toEqual([notes[1].mediaUrl]);
});

test('a note that arrived live plays offline', async () => {
  const note = await chat.postVoiceNote();
  await waitUntil(() => phone.device.storedFiles.size > 0);
  phone.api.download.mockRejectedValue(OFFLINE_ERROR);
  await phone.dispatch(playNote(note));
  expect(listPlayedUrls()).toEqual([note.mediaUrl]);
});

test('an unread note that arrived in a catch-up plays offline', async () => {
  phone.device.setNetwork(false);
  const note = await chat.postVoiceNote();
  phone.device.setNetwork(true);
  await waitUntil(() => phone.device.storedFiles.size > 0);
  phone.api.download.mockRejectedValue(OFFLINE_ERROR);
  await phone.dispatch(playNote(note));
  expect(listPlayedUrls()).toEqual([note.mediaUrl]);
});

test('a note that cannot be fetched rejects and stays unplayed', async () => {
  phone.api.download.mockRejectedValue(OFFLINE_ERROR);
  await expect(phone.dispatch(playNote(notes[0]))).rejects.toBe(OFFLINE_ERROR);
  expect(phone.select(selectIsUnplayed, notes[0])).toBe(true);
});

test.each([
  ['its room is closed', () => phone.dispatch(roomBlurred(chat.room.id))],
  ['the app leaves the screen', () => phone.dispatch(appBackgrounded())],
  ['it is retracted', () => chat.server.retractMessage(notes[0])],
  ['the listener signs out', () => phone.dispatch(signOut())],
])('a note stops when %s', async (name, trigger) => {
  await phone.dispatch(playNote(notes[0]));
  await trigger();
  await waitUntil(() => player.stop.mock.calls.length > 0);
  expect(phone.select(selectPlayback)).toBeNull();
});
