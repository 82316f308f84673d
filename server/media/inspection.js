// The decoders are imported on first use: together they hold about 45 MB.
import { MAX_VOICE_SECONDS } from '../../domain/chat/index.js';
import { ApiError } from '../../domain/index.js';

const VOICE_SLACK_SECONDS = 1;
const PHOTO_MIME_PATTERN = /^image\/(jpeg|a?png|webp|gif|avif|hei[cf](-sequence)?)$/;
// The first bytes do not tell whether an MP4 or WebM container holds only audio.
const POSSIBLE_AUDIO_MIME_PATTERN = /^(audio\/|video\/(mp4|webm|3gpp)$)/;

const readAudio = async path => (await import('./audio.js')).readAudio(path);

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
 * has `durationSec`. A photo has `width`, `height`, `thumbnail` and the `content` that replaces it.
 */
export const inspectFile = async path => {
  const { fileTypeFromFile } = await import('file-type');
  const type = await fileTypeFromFile(path).catch(() => null);
  const mime = type?.mime ?? 'application/octet-stream';

  if (PHOTO_MIME_PATTERN.test(mime)) {
    const { convertPhoto } = await import('./photos.js');
    return { kind: 'photo', ...(await convertPhoto(path, mime)) };
  }
  const audio = POSSIBLE_AUDIO_MIME_PATTERN.test(mime) && (await readAudio(path));
  return audio ? describeAudio('audio', audio) : { kind: 'document', mime };
};
