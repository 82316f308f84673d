import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

import { startTestServer } from '../../support/server.js';
import { readFixture, uploadFile } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin } = await server.createFacility();

// FFmpeg made the fixtures from its test pattern. Like an iPhone's, the MOV has HEVC video, AAC
// audio and a second audio track in a codec that the server does not know.
const MP4_NAME = 'video-gps-sideways.mp4';
const MOV_NAME = 'video-gps.mov';
const REFUSAL = { status: 422, code: 'media_unsupported' };

const uploadAndDownload = async bytes => admin.get((await uploadFile(admin, bytes)).url);

const openInput = bytes => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

const readFirstTwoTracks = async bytes => {
  const packets = [];
  for (const track of (await openInput(bytes).getTracks()).slice(0, 2)) {
    for await (const { data } of new EncodedPacketSink(track).packets()) packets.push(data);
  }
  return Buffer.concat(packets);
};

for (const [name, locationTag] of [
  [MP4_NAME, 'loci'],
  [MOV_NAME, '+51.5007-000.1246'],
  ['audio-gps.m4a', 'loci'],
]) {
  test(`${name} loses its location`, async () => {
    const original = await readFixture(name);
    const stored = await uploadAndDownload(original);
    assert.deepEqual([original.includes(locationTag), stored.includes(locationTag)], [true, false]);
  });

  test(`${name} keeps its packets`, async () => {
    const original = await readFixture(name);
    const stored = await uploadAndDownload(original);
    assert.deepEqual(await readFirstTwoTracks(stored), await readFirstTwoTracks(original));
  });
}

test('a sideways video keeps its rotation', async () => {
  const stored = await uploadAndDownload(await readFixture(MP4_NAME));
  const track = await openInput(stored).getPrimaryVideoTrack();
  assert.equal(await track.getRotation(), 90);
});

for (const [trackType, codecBoxNames] of [
  ['video', ['avc1', 'avcC']],
  ['audio', ['mp4a', 'esds']],
]) {
  test(`a video whose only ${trackType} track has an unknown codec is refused`, async () => {
    const bytes = await readFixture(MP4_NAME);
    for (const boxName of codecBoxNames) bytes.write('none', bytes.lastIndexOf(boxName));
    await assert.rejects(uploadFile(admin, bytes), REFUSAL);
  });
}

test('a video that is cut off before its index is refused', async () => {
  const bytes = await readFixture(MP4_NAME);
  await assert.rejects(uploadFile(admin, bytes.subarray(0, bytes.length / 2)), REFUSAL);
});

test('an AVI video is refused, because its location cannot be removed', async () => {
  await assert.rejects(uploadFile(admin, 'RIFF\x04\0\0\0AVI LIST'), REFUSAL);
});

test('a video whose index lists the same megabytes repeatedly is refused', async () => {
  const packetSize = 4_000_000;
  const bytes = Buffer.concat([await readFixture(MP4_NAME), Buffer.alloc(2 * packetSize)]);
  const audioSizeOffset = bytes.lastIndexOf('stsz') + 8;
  bytes.writeUInt32BE(packetSize, audioSizeOffset);
  await assert.rejects(uploadFile(admin, bytes), { ...REFUSAL, message: /canceled/ });
});
