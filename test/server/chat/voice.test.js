import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { openGroup, PDF_BYTES, readFixture, uploadFile } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin, addUser } = await server.createFacility();
const nurse = await addUser('nurse');

const uploadVoiceNote = bytes =>
  uploadFile(nurse, bytes, { kind: 'voice', name: 'voice.m4a', type: 'audio/mpeg' });

// Chromium recorded the "paused" fixtures: 10 s, a pause of 20 s, then 5 s.
for (const [name, expectedMime, expectedSeconds] of [
  ['voice-30s.m4a', 'audio/mp4', 30],
  ['voice-30s-mp42.m4a', 'audio/mp4', 30],
  ['voice-180s.m4a', 'audio/mp4', 180],
  ['voice-15s-paused.webm', 'audio/webm', 15],
  ['voice-15s-paused-opus.mp4', 'audio/mp4', 15],
]) {
  test(`the type and length of ${name} come from its bytes`, async () => {
    const { mime, durationSec } = await uploadVoiceNote(await readFixture(name));
    assert.deepEqual([mime, durationSec], [expectedMime, expectedSeconds]);
  });
}

for (const name of ['voice-30s.m4a', 'voice-15s-paused.webm']) {
  test(`${name} is refused when cut off`, async () => {
    const bytes = await readFixture(name);
    for (const fraction of [0.01, 0.5, 0.95]) {
      const start = bytes.subarray(0, bytes.length * fraction);
      await assert.rejects(uploadVoiceNote(start), { status: 422, code: 'voice_invalid' });
    }
  });
}

test('a cut-off recording that states no length gets the length of what remains', async () => {
  const bytes = await readFixture('voice-15s-paused-opus.mp4');
  assert.equal((await uploadVoiceNote(bytes.subarray(0, bytes.length / 2))).durationSec, 6);
});

test('a note of 185 s is too long', async () => {
  const bytes = await readFixture('voice-185s.m4a');
  await assert.rejects(uploadVoiceNote(bytes), { status: 413, code: 'voice_too_long' });
});

test('a recording in an unknown codec is refused', async () => {
  const bytes = await readFixture('voice-15s-paused-opus.mp4');
  bytes.write('none', bytes.indexOf('Opus'));
  await assert.rejects(uploadVoiceNote(bytes), { status: 422, code: 'voice_invalid' });
});

test('a PDF is not a voice note', async () => {
  await assert.rejects(uploadVoiceNote(PDF_BYTES), { status: 422, code: 'voice_invalid' });
});

test('long audio uploaded as a file cannot be sent as a voice note', async () => {
  const [, sender] = await openGroup(admin, [nurse]);
  const { url } = await uploadFile(nurse, await readFixture('voice-185s.m4a'));
  await assert.rejects(sender.sendMessage({ kind: 'voice', mediaUrl: url }), {
    code: 'voice_invalid',
  });
});

test('m4a bytes labelled audio/mpeg are served inline as audio/mp4', async () => {
  const { url } = await uploadFile(nurse, await readFixture('voice-30s-mp42.m4a'), {
    type: 'audio/mpeg',
  });
  const { headers } = await nurse.request('GET', url);
  assert.equal(headers.get('content-type'), 'audio/mp4');
  assert.match(headers.get('content-disposition'), /^inline/);
});

test("a message has the file's type and length and the sender's levels", async () => {
  const [, sender, receiver] = await openGroup(admin, [nurse, admin]);
  const { url } = await uploadVoiceNote(await readFixture('voice-30s.m4a'));
  const stated = { mediaMime: 'text/html', durationSec: 1, levels: [0, 40, 100] };
  await sender.sendMessage({ kind: 'voice', mediaUrl: url, ...stated });
  const [{ mediaMime, durationSec, levels }] = await receiver.waitForMessages(1);
  assert.deepEqual([mediaMime, durationSec, levels], ['audio/mp4', 30, [0, 40, 100]]);
});

test('two notes with the same name keep their own bytes', async () => {
  const notes = await Promise.all(['voice-30s.m4a', 'voice-180s.m4a'].map(readFixture));
  const uploads = await Promise.all(notes.map(uploadVoiceNote));
  assert.deepEqual(await Promise.all(uploads.map(({ url }) => nurse.get(url))), notes);
});
