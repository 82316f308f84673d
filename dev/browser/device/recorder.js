import meanBy from 'lodash/meanBy.js';

import { ApiError } from '../../../domain/index.js';
import { writeBlob } from './files.js';

const TICK_INTERVAL_MS = 100;
const MIME = 'audio/webm';

let session = null;

const openMicrophone = () =>
  navigator.mediaDevices.getUserMedia({ audio: true }).catch(error => {
    throw new ApiError(0, 'microphone_unavailable', `getUserMedia failed: ${error.message}`);
  });

const createLevelMeter = stream => {
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  audioContext.createMediaStreamSource(stream).connect(analyser);
  return {
    readDecibels: () => {
      analyser.getFloatTimeDomainData(samples);
      return 10 * Math.log10(meanBy(samples, sample => sample ** 2));
    },
    close: () => audioContext.close(),
  };
};

const startTicks = () => {
  const startedAt = performance.now() - session.elapsedMs;
  session.timer = setInterval(() => {
    session.elapsedMs = performance.now() - startedAt;
    session.onProgress({ elapsedMs: session.elapsedMs, decibels: session.meter.readDecibels() });
  }, TICK_INTERVAL_MS);
};

/** The interface of src/device/recorder.js, on MediaRecorder. */
export const recorder = {
  start: async ({ basePath, onProgress, onInterrupt }) => {
    const stream = await openMicrophone();
    const meter = createLevelMeter(stream);
    const mediaRecorder = new MediaRecorder(stream, { mimeType: MIME, audioBitsPerSecond: 64_000 });
    const recordedBlob = new Promise(resolve => {
      mediaRecorder.ondataavailable = ({ data }) => resolve(data);
    });
    stream.getAudioTracks()[0].addEventListener('ended', onInterrupt);
    // With a timeslice, the file would have no duration.
    mediaRecorder.start();
    session = { basePath, mediaRecorder, recordedBlob, meter, onProgress, elapsedMs: 0 };
    startTicks();
  },

  pause: async () => {
    clearInterval(session.timer);
    session.mediaRecorder.pause();
  },

  resume: async () => {
    session.mediaRecorder.resume();
    startTicks();
  },

  stop: async () => {
    if (!session) return null;
    const { basePath, mediaRecorder, recordedBlob, meter, timer } = session;
    session = null;
    clearInterval(timer);
    mediaRecorder.stop();
    const blob = await recordedBlob;
    mediaRecorder.stream.getTracks().forEach(track => track.stop());
    await meter.close();
    if (blob.size === 0) return null;
    const path = `${basePath}.webm`;
    await writeBlob(path, blob);
    return { path, name: 'voice.webm', mime: MIME, size: blob.size };
  },
};
