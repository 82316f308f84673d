import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import noop from 'lodash/noop.js';

import { ApiError } from '../../../domain/index.js';
import { IMPORT_LIMITS, MEGABYTE } from '../../../domain/scheduling/tools/index.js';
import { runHeavyTask } from './heavyTasks.js';

const PARSER_PATH = fileURLToPath(new URL('sheetParserProcess.js', import.meta.url));
const PARSER_ARGUMENTS = ['--max-old-space-size=160', PARSER_PATH];
const PARSER_OPTIONS = { timeout: 15_000, maxBuffer: 8 * MEGABYTE, env: {} };

// A tiny workbook can describe billions of cells. Only a separate process contains the resulting
// out-of-memory abort: in a worker thread, a large allocation can still end the server.
const runParserProcess = async bytes => {
  const execution = promisify(execFile)(process.execPath, PARSER_ARGUMENTS, PARSER_OPTIONS);
  execution.child.stdin.on('error', noop).end(bytes);
  try {
    return JSON.parse((await execution).stdout);
  } catch (error) {
    if (!error.signal && error.code !== 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') throw error;
    throw new ApiError(413, 'workbook_too_large', 'Parsing file exceeded the memory or time limit');
  }
};

const readUpload = async request => {
  const limit = IMPORT_LIMITS.fileMegabytes;
  try {
    const file = await request.file({ limits: { fileSize: limit * MEGABYTE } });
    return await file.toBuffer();
  } catch (error) {
    if (error.statusCode !== 413)
      throw new ApiError(422, 'invalid_input', 'The body must be multipart with a file part');
    throw new ApiError(413, 'spreadsheet_too_large', `file is larger than ${limit} MB`, { limit });
  }
};

export const readSpreadsheet = async request => {
  const bytes = await readUpload(request);
  const { sheets, status, error } = await runHeavyTask(() => runParserProcess(bytes));
  if (error) throw new ApiError(status, error.code, error.message, error.details);
  return { sheets };
};
