import { ApiError } from '../../index.js';

export const MEGABYTE = 1024 * 1024;
export const IMPORT_LIMITS = {
  fileMegabytes: 2,
  unzippedMegabytes: 20,
  cellCount: 200_000,
  cellLength: 500,
  rowCount: 6000,
  columnCount: 400,
  staffCount: 1000,
  shiftCount: 5000,
  dayCount: 366,
};
export const MAX_TOOL_RANGE_DAYS = 56;
export const MAX_FILL_SHIFTS = 12_000;

export const assertWithinLimit = (code, value, limit) => {
  if (value > limit) {
    throw new ApiError(413, code, `${code}: ${value} exceeds the limit of ${limit}`, { limit });
  }
};
