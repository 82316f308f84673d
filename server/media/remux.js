import { setImmediate } from 'node:timers/promises';

import {
  BufferTarget,
  Conversion,
  MATROSKA,
  MkvOutputFormat,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

import { MAX_FILE_BYTES } from '../../domain/chat/index.js';
import { ApiError } from '../../domain/index.js';
import { openContainer } from './containers.js';

// Without fast start, packets are written as they are read, so the output's size can be watched.
const OUTPUT_FORMATS = new Map([
  [MP4, new Mp4OutputFormat({ fastStart: false })],
  [QTFF, new MovOutputFormat({ fastStart: false })],
  [WEBM, new WebMOutputFormat()],
  [MATROSKA, new MkvOutputFormat()],
]);
// Only a corrupt index, which lists the same bytes repeatedly, makes the output this large.
const MAX_OUTPUT_BYTES = 2 * MAX_FILE_BYTES;
const STEP_COUNT = 100;

// In one step, a long recording would block the event loop for a second or more.
const executeInSteps = async conversion => {
  const seconds = await conversion.input.computeDuration();
  for (let step = 1; step < STEP_COUNT; step += 1) {
    await conversion.execute({ until: (seconds * step) / STEP_COUNT });
    await setImmediate();
  }
  await conversion.execute();
};

const copyTracks = async input => {
  const format = OUTPUT_FORMATS.get(await input.getFormat());
  const output = new Output({ format, target: new BufferTarget() });
  const copy = { mode: 'forced', shiftTolerance: Infinity };
  const conversion = await Conversion.init({ input, output, copy, tags: {} });

  // A second track in an unknown codec, such as an iPhone's spatial audio, may be left out.
  const keptTypes = conversion.utilizedTracks.map(({ type }) => type);
  const loss = conversion.discardedTracks.find(({ track }) => !keptTypes.includes(track.type));
  if (loss) throw new Error(`${loss.reason} in its ${loss.track.type} track`);

  output.target.on('write', ({ end }) => {
    if (end > MAX_OUTPUT_BYTES) conversion.cancel();
  });
  await executeInSteps(conversion);
  return { mime: format.mimeType, content: Buffer.from(output.target.buffer) };
};

/**
 * Copies the video and audio tracks of the file at `path` into a new container, which drops the
 * tags and data tracks that can hold a location. Resolves to `{ mime, content }`.
 */
export const remuxFile = async path => {
  const input = await openContainer(path, [...OUTPUT_FORMATS.keys()]);
  try {
    return await copyTracks(input);
  } catch (error) {
    throw new ApiError(422, 'media_unsupported', `file cannot be remuxed: ${error.message}`);
  } finally {
    input.dispose();
  }
};
