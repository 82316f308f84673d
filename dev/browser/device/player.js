import { ApiError } from '../../../domain/index.js';
import { files } from './files.js';

const TICK_INTERVAL_MS = 100;

let audio = null;
let timer;

const stop = async () => {
  if (!audio) return;
  clearInterval(timer);
  Object.assign(audio, { onpause: null, onerror: null });
  audio.pause();
  audio.remove();
  URL.revokeObjectURL(audio.src);
  audio = null;
};

/** The interface of src/device/player.js, on an audio element. */
export const player = {
  play: async ({ path, positionMs, speed, onProgress, onEnd, onInterrupt }) => {
    await stop();
    try {
      // Attached to the document so that developer tools and browser tests can inspect it.
      audio = document.body.appendChild(new Audio(await files.getUri(path)));
      Object.assign(audio, { currentTime: positionMs / 1000, playbackRate: speed });
      await audio.play();
    } catch (error) {
      throw new ApiError(0, 'audio_unplayable', `Playing ${path} failed: ${error.message}`);
    }
    audio.onpause = () => (audio.ended ? onEnd() : onInterrupt());
    audio.onerror = () => onInterrupt();
    timer = setInterval(() => onProgress(audio.currentTime * 1000), TICK_INTERVAL_MS);
  },

  seek: async positionMs => {
    audio.currentTime = positionMs / 1000;
  },

  setSpeed: async speed => {
    audio.playbackRate = speed;
  },

  stop,
};
