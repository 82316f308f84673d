import { readFile } from 'node:fs/promises';

import { BufferSource, Input, Logging, LogLevel } from 'mediabunny';

// Its warnings about a damaged file would go to the console, outside the server's JSON log.
Logging.level = LogLevel.Silent;

/** Resolves to an Input for the audio or video file at `path`, which the caller disposes of. */
export const openContainer = async (path, formats) =>
  new Input({ source: new BufferSource(await readFile(path)), formats });
