// The decoders are imported on first use: together they hold about 45 MB.
import { readFile } from 'node:fs/promises';

import { MAX_VOICE_SECONDS } from '../../domain/chat/index.js';
import { ApiError } from '../../domain/index.js';
import { assertScanHasNoLocation } from './scans.js';

const VOICE_SLACK_SECONDS = 1;
const UNKNOWN_MIME = 'application/octet-stream';
// Every image but a TIFF scan, a BMP or a CAD drawing. The last two have no camera tags.
const PHOTO_MIME_PATTERN = /^image\/(?!tiff|bmp|vnd\.dwg)/;
// Every video, and the M4A files in which recorder apps keep a location in the same way.
const REMUXED_MIME_PATTERN = /^(video\/|application\/mxf|audio\/(mp4|x-m4a))/;
// The first bytes do not tell whether an MP4 or WebM container holds only audio.
const POSSIBLE_AUDIO_MIME_PATTERN = /^(audio\/|video\/(mp4|webm|3gpp)$)/;

const readAudio = async path => (await import('./audio.js')).readAudio(path);
const remuxFile = async path => (await import('./remux.js')).remuxFile(path);
const convertPhoto = async (path, mime) => (await import('./photos.js')).convertPhoto(path, mime);

const detectMime = async path => {
  const { fileTypeFromFile } = await import('file-type');
  const type = await fileTypeFromFile(path).catch(() => null);
  if (!type) return UNKNOWN_MIME;
  // Text can start with a short signature: "GIFT list" with GIF's, "Nut free" with QuickTime's.
  const isText = /^(image|video)\//.test(type.mime) && !(await readFile(path)).includes(0);
  return isText ? UNKNOWN_MIME : type.mime;
};

const describeAudio = (kind, { mime, seconds }) => ({
  kind,
  mime,
  durationSec: Math.max(1, Math.round(seconds)),
});

/** Resolves to `{ kind, mime, durationSec }` for the voice note at `path`, or refuses it. */
export const inspectVoiceNote = async path => {
  const audio = await readAudio(path);
  if (!audio) throw new ApiError(422, 'voice_invalid', 'file is not a complete audio recording');
  if (audio.seconds > MAX_VOICE_SECONDS + VOICE_SLACK_SECONDS) {
    const message = `file lasts ${audio.seconds.toFixed(1)} s; the limit is ${MAX_VOICE_SECONDS} s`;
    throw new ApiError(413, 'voice_too_long', message);
  }
  return describeAudio('voice', audio);
};

/**
 * Resolves to the `kind` and `mime` of the file at `path`, judged by its bytes alone. Audio also
 * has `durationSec`, and a photo `width`, `height` and `thumbnail`. A photo or a video that could
 * hold a location is refused, or has the `content` without one that replaces it.
 */
export const inspectFile = async path => {
  const mime = await detectMime(path);
  if (PHOTO_MIME_PATTERN.test(mime)) return { kind: 'photo', ...(await convertPhoto(path, mime)) };
  if (mime === 'image/tiff') await assertScanHasNoLocation(path);

  const file = REMUXED_MIME_PATTERN.test(mime) ? await remuxFile(path) : { mime };
  const audio = POSSIBLE_AUDIO_MIME_PATTERN.test(mime) && (await readAudio(path));
  return { ...file, ...(audio ? describeAudio('audio', audio) : { kind: 'document' }) };
};
