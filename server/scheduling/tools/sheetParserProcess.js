// The child process of spreadsheets.js: a file on standard input, JSON on standard output.
import { buffer } from 'node:stream/consumers';

import { ApiError } from '../../../domain/index.js';
import { parseSheets } from './sheetParser.js';

try {
  process.stdout.write(JSON.stringify({ sheets: await parseSheets(await buffer(process.stdin)) }));
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  process.stdout.write(JSON.stringify({ status: error.status, error }));
}
