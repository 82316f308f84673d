import { buffer } from 'node:stream/consumers';

import chunk from 'lodash/chunk.js';
import max from 'lodash/max.js';
import times from 'lodash/times.js';
import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

import { MAX_LEVEL } from '../../domain/chat/index.js';

const COLORS = ['#D9534F', '#F0AD4E', '#5BA874', '#4A90C2', '#9B6FB5'];
const SAMPLE_RATE = 16_000;
const SAMPLES_PER_BEAT = SAMPLE_RATE / 2;
const LEVEL_COUNT = 60;
// The start of "Daisy Bell" (1892), as MIDI pitches and their lengths in beats.
const PITCHES = [67, 64, 60, 55, 57, 59, 60, 57, 60, 55];
const BEAT_COUNTS = [3, 3, 3, 3, 1, 1, 1, 2, 1, 6];

const drawFlag = index => {
  const y = 110 - (index - 4.5) ** 2 * 4;
  return `<path d="M${index * 120 + 8} ${y} h104 l-52 110 z" fill="${COLORS[index % 5]}"/>`;
};

const drawCandle = index => `
  <rect x="${452 + index * 70}" y="370" width="16" height="110" fill="${COLORS[index]}"/>
  <ellipse cx="${460 + index * 70}" cy="345" rx="11" ry="22" fill="#FFB938"/>`;

const drawCup = x => `
  <ellipse cx="${x}" cy="790" rx="105" ry="24" fill="#FFFFFF"/>
  <circle cx="${x + 66}" cy="730" r="24" fill="none" stroke="#4A90C2" stroke-width="10"/>
  <path d="M${x - 65} 695 a65 95 0 0 0 130 0 z" fill="#4A90C2"/>
  <ellipse cx="${x}" cy="695" rx="65" ry="15" fill="#A9713F"/>`;

/** Resolves to a JPEG of a table laid for a birthday tea. */
export const drawBirthdayPhoto = () => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <rect width="1200" height="900" fill="#F3E9D8"/>
      <rect y="620" width="1200" height="280" fill="#BFD9CC"/>
      ${times(10, drawFlag).join('')}
      <ellipse cx="600" cy="715" rx="290" ry="70" fill="#FFFFFF"/>
      <path d="M380 480 v215 a220 52 0 0 0 440 0 v-215 z" fill="#E8BE7E"/>
      <path d="M380 580 a220 52 0 0 0 440 0 v26 a220 52 0 0 1 -440 0 z" fill="#B8324B"/>
      <ellipse cx="600" cy="480" rx="220" ry="52" fill="#FFF8F0"/>
      ${times(5, drawCandle).join('')}
      ${[160, 1030].map(drawCup).join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
};

/** Resolves to a one-page PDF with a title and a bulleted list. */
export const writeNoticePdf = (title, lines) => {
  const pdf = new PdfDocument({ size: 'A4' });
  pdf.fontSize(22).text(title).moveDown().fontSize(13).list(lines, { lineGap: 8 }).end();
  return buffer(pdf);
};

const synthesizeNote = (pitch, beatCount) => {
  const sampleCount = beatCount * SAMPLES_PER_BEAT;
  const frequency = 440 * 2 ** ((pitch - 69) / 12);
  return times(sampleCount, index => {
    const phase = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
    const envelope = Math.min(1, index / 800) * (1 - index / sampleCount);
    return envelope * (0.7 * Math.sin(phase) + 0.2 * Math.sin(2 * phase));
  });
};

/** Resolves to the `bytes` of a hummed tune as WAV, and its waveform `levels`. */
export const synthesizeTune = async () => {
  const samples = PITCHES.flatMap((pitch, index) => synthesizeNote(pitch, BEAT_COUNTS[index]));
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  const format = { format: 'f32', numberOfChannels: 1, sampleRate: SAMPLE_RATE };
  const sample = new AudioSample({ ...format, data: Float32Array.from(samples), timestamp: 0 });
  await source.add(sample);
  sample.close();
  await output.finalize();

  const intervals = chunk(samples, samples.length / LEVEL_COUNT);
  const levels = intervals.map(interval => Math.round(max(interval) * MAX_LEVEL));
  return { bytes: output.target.buffer, levels };
};
