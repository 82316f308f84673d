import { readFile } from 'node:fs/promises';

import { ApiError } from '../../domain/index.js';

// A TIFF stores its tags uncompressed, so a byte search covers every page. Exif's GPS entry is the
// tag 0x8825, one of the four offset types and a count of 1, in either byte order.
/* eslint-disable no-control-regex */
const LOCATION_PATTERNS = [
  /\x25\x88[\x04\x0d\x10\x12]\0\x01\0\0\0/,
  /\x88\x25\0[\x04\x0d\x10\x12]\0{3,7}\x01/,
  /:GPS(Latitude|Coordinates)/i, // XMP
];
/* eslint-enable no-control-regex */

/**
 * Refuses the TIFF at `path` if it holds a location. It is not re-encoded like a photo, because
 * sharp cannot write a scan whose pages differ in size.
 */
export const assertScanHasNoLocation = async path => {
  const content = await readFile(path, 'latin1');
  if (LOCATION_PATTERNS.some(pattern => pattern.test(content))) {
    throw new ApiError(422, 'photo_unsupported', 'file is image/tiff with GPS tags; send JPEG');
  }
};
