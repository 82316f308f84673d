import range from 'lodash/range.js';

import {
  discardVoiceDraft,
  finishRecording,
  playNote,
  sendDraft,
  startRecording,
  toggleRecordingPause,
} from '../../../src/actions/chat/index.js';
import { signOut } from '../../../src/actions/index.js';
import { appBackgrounded, roomBlurred, roomFocused } from '../../../src/reducers/index.js';
import { selectDraft, selectRecording } from '../../../src/selectors/chat/index.js';
import { createChatFixture, waitUntil } from './fixtures.js';

let chat;
let phone;
let recorder;

beforeEach(async () => {
  chat = createChatFixture();
  phone = await chat.startPhone(chat.ana);
  ({ recorder } = phone.device);
  phone.dispatch(roomFocused(chat.room.id));
});

const getCallbacks = () => recorder.start.mock.lastCall[0];
const emitTicks = (fromMs, toMs, decibels = -30) =>
  range(fromMs + 100, toMs + 1, 100).forEach(elapsedMs =>
    getCallbacks().onProgress({ elapsedMs, decibels })
  );
const recordFor = async durationMs => {
  await phone.dispatch(startRecording(chat.room.id));
  emitTicks(0, durationMs);
};
const getVoiceDraft = () => phone.select(selectDraft, chat.room.id).voice;

test.each([
  ['a call takes the microphone', () => getCallbacks().onInterrupt()],
  ['the app leaves the screen', () => phone.dispatch(appBackgrounded())],
  ['the room is closed', () => phone.dispatch(roomBlurred(chat.room.id))],
])('12 seconds are kept as a draft when %s', async (name, interrupt) => {
  await recordFor(12_000);
  interrupt();
  expect((await waitUntil(getVoiceDraft)).durationSec).toBe(12);
});

describe('a voice draft', () => {
  beforeEach(async () => {
    await recordFor(12_000);
    await phone.dispatch(finishRecording());
  });

  test('plays from its local file', async () => {
    await phone.dispatch(playNote(getVoiceDraft()));
    expect(phone.device.player.play.mock.lastCall[0].path).toBe(getVoiceDraft().file.path);
  });

  test('can be sent after a restart', async () => {
    phone = await phone.restart();
    await phone.dispatch(sendDraft(chat.room.id));
    await phone.waitForEmptyOutbox();
    expect(chat.room.messages).toMatchObject([{ kind: 'voice', durationSec: 12 }]);
  });

  test('leaves nothing when discarded', async () => {
    await phone.dispatch(discardVoiceDraft(chat.room.id));
    expect([getVoiceDraft(), phone.device.storedFiles.size]).toEqual([null, 0]);
  });
});

test('a recording cut off by sign-out is kept for its author', async () => {
  await recordFor(12_000);
  await phone.dispatch(signOut({ isExpired: true }));
  await phone.signInAs(chat.ana);
  expect(getVoiceDraft().durationSec).toBe(12);
});

test('10 seconds, a pause and 5 seconds make one recording of 15', async () => {
  await recordFor(10_000);
  await phone.dispatch(toggleRecordingPause());
  await phone.dispatch(toggleRecordingPause());
  emitTicks(10_000, 15_000);
  await phone.dispatch(finishRecording());
  expect(Object.values(recorder).map(call => call.mock.calls.length)).toEqual([1, 1, 1, 1]);
  expect(getVoiceDraft().durationSec).toBe(15);
});

test('a recording that cannot be resumed becomes a draft', async () => {
  recorder.resume.mockRejectedValue(new Error('Recorder is not available'));
  await recordFor(4000);
  await phone.dispatch(toggleRecordingPause());
  await phone.dispatch(toggleRecordingPause());
  expect(getVoiceDraft().durationSec).toBe(4);
});

test('recording stops itself at 3 minutes', async () => {
  await recordFor(1000);
  emitTicks(179_000, 179_700);
  expect((await waitUntil(getVoiceDraft)).durationSec).toBe(180);
});

test('the waveform follows the measured levels', async () => {
  await recordFor(0);
  emitTicks(0, 10_000, -160);
  emitTicks(10_000, 20_000, -6);
  await phone.dispatch(finishRecording());
  expect(getVoiceDraft().levels).toEqual([...Array(50).fill(0), ...Array(50).fill(90)]);
});

test('a recording under half a second is rejected and removed', async () => {
  await recordFor(200);
  await expect(phone.dispatch(finishRecording())).rejects.toMatchObject({
    code: 'recording_too_short',
  });
  expect([phone.select(selectRecording), phone.device.storedFiles.size]).toEqual([null, 0]);
});

test('a refused microphone is never started', async () => {
  phone.device.permissions.request.mockResolvedValue('denied');
  await expect(recordFor(0)).rejects.toMatchObject({ code: 'microphone_denied' });
  expect(recorder.start).not.toHaveBeenCalled();
});

test('a microphone that starts after the room has closed is stopped', async () => {
  recorder.start.mockImplementation(() => phone.dispatch(roomBlurred(chat.room.id)));
  await recordFor(0);
  await waitUntil(() => !phone.select(selectRecording));
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});
