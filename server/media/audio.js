import { ADTS, EncodedPacketSink, FLAC, MP3, MP4, OGG, WAVE, WEBM } from 'mediabunny';

import { openContainer } from './containers.js';

const MIME_BY_FORMAT = new Map([
  [MP4, 'audio/mp4'],
  [WEBM, 'audio/webm'],
  [OGG, 'audio/ogg'],
  [WAVE, 'audio/wav'],
  [FLAC, 'audio/flac'],
  [MP3, 'audio/mpeg'],
  [ADTS, 'audio/aac'],
]);

const DURATION_TOLERANCE_SECONDS = 0.5;
// Only a corrupt header states a longer time for a file within the size limit.
const MAX_PLAUSIBLE_SECONDS = 24 * 60 * 60;

const readContainer = async input => {
  const tracks = await input.getTracks();
  if (tracks.length !== 1 || !tracks[0].isAudioTrack()) return null;
  if (!(await tracks[0].getCodec())) return null;

  // A header can list packets that a cut-off file no longer holds, so the last one is read.
  const lastPacket = await new EncodedPacketSink(tracks[0]).getPacket(Infinity);
  if (!lastPacket) return null;
  const seconds = lastPacket.timestamp + lastPacket.duration;
  const statedSeconds = (await input.getDurationFromMetadata()) ?? seconds;
  const isComplete = statedSeconds - seconds < DURATION_TOLERANCE_SECONDS;
  const isPlausible = seconds > 0 && seconds < MAX_PLAUSIBLE_SECONDS;
  if (!isComplete || !isPlausible) return null;
  return { mime: MIME_BY_FORMAT.get(await input.getFormat()), seconds };
};

/** Resolves to `{ mime, seconds }`, or to null unless the file is one readable audio track. */
export const readAudio = async path => {
  const input = await openContainer(path, [...MIME_BY_FORMAT.keys()]);
  try {
    return await readContainer(input);
  } catch {
    return null;
  } finally {
    input.dispose();
  }
};
