import { finished } from 'node:stream/promises';

import noop from 'lodash/noop.js';

import { MAX_FILE_BYTES } from '../../domain/chat/index.js';
import { ApiError } from '../../domain/index.js';
import { normalizeFileName } from './fileNames.js';

const PARSER_LIMITS = { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 };
const MAX_DRAINED_BYTES = 2 * MAX_FILE_BYTES;

const createPartError = () =>
  new ApiError(422, 'invalid_input', 'The body must be multipart, with one complete part "file"');

const readChunks = async function* readChunks(stream, onChunk) {
  try {
    for await (const chunk of stream) {
      onChunk(chunk);
      yield chunk;
    }
  } catch (error) {
    throw error instanceof ApiError ? error : createPartError();
  }
};

/** Streams the request's part `file` to the staged file `key`. Resolves to `{ path, name, size }`. */
export const receiveFile = async (request, mediaStore, key) => {
  const part = await request.file({ limits: PARSER_LIMITS }).catch(noop);
  if (part?.fieldname !== 'file') throw createPartError();

  let size = 0;
  const countBytes = chunk => {
    size += chunk.length;
    if (size > MAX_FILE_BYTES) {
      throw new ApiError(413, 'file_too_large', `file is over ${MAX_FILE_BYTES} bytes`);
    }
  };
  const path = await mediaStore.stageFile(key, readChunks(part.file, countBytes));
  if (size === 0) throw new ApiError(422, 'file_empty', 'file has 0 bytes');
  return { path, size, name: normalizeFileName(part.filename) };
};

/**
 * Discards the rest of a refused upload, because a phone reports an early response as a network
 * error. Past MAX_DRAINED_BYTES it stops waiting, and the response closes the connection.
 */
export const drainRequest = async ({ raw }, reply) => {
  const abortController = new AbortController();
  let drainedBytes = 0;
  raw.unpipe();
  raw.on('data', chunk => {
    drainedBytes += chunk.length;
    if (drainedBytes > MAX_DRAINED_BYTES) abortController.abort();
  });
  try {
    await finished(raw.resume(), { signal: abortController.signal });
  } catch {
    reply.header('connection', 'close');
  }
};
