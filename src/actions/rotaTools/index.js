import {
  assertWithinLimit,
  IMPORT_LIMITS,
  MEGABYTE,
} from '../../../domain/scheduling/tools/limits.js';
import { DOWNLOADS_DIRECTORY, sendRequest, uploadFile } from '../requests.js';

const BULK_TIMEOUT_MS = 90_000;

export const sendBulkRequest = (path, body) =>
  sendRequest({ method: 'POST', path, body, timeoutMs: BULK_TIMEOUT_MS });

/** Resolves to the picked file's `{ name, sheets }`, or null on cancel. No copy stays on the phone. */
export const pickSpreadsheet =
  () =>
  async (dispatch, getState, { device }) => {
    const [file] = await device.pickers.pickDocuments({
      directory: `${DOWNLOADS_DIRECTORY}/imports`,
    });
    if (!file) return null;
    try {
      assertWithinLimit('spreadsheet_too_large', file.size / MEGABYTE, IMPORT_LIMITS.fileMegabytes);
      const { sheets } = await dispatch(uploadFile({ path: '/spreadsheets', file }));
      return { name: file.name, sheets };
    } finally {
      await device.files.remove(file.path);
    }
  };
