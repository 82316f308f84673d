import noop from 'lodash/noop.js';
import sharp from 'sharp';

import { ApiError } from '../../domain/index.js';

const MAX_PIXEL_COUNT = 65_000_000;
const MAX_SIDE_PIXELS = 4096;
const THUMBNAIL_SIDE_PIXELS = 640;
const SHRINK_TO_FIT = { fit: 'inside', withoutEnlargement: true };
const SUPPORTED_MIME_PATTERN = /^image\/(jpeg|a?png|webp|gif)$/;

// Each file is decoded once, so the cache would only hold memory and open files.
sharp.cache(false);

let lastConversion = Promise.resolve();

const encodePhoto = async (path, mime) => {
  if (!SUPPORTED_MIME_PATTERN.test(mime)) {
    throw new ApiError(422, 'photo_unsupported', `file is ${mime}; send JPEG, PNG, WebP or GIF`);
  }
  const throwDamagedError = () => {
    throw new ApiError(422, 'photo_damaged', `file starts as ${mime} but is cut off or corrupt`);
  };

  // Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  const image = sharp(path, { animated: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDamagedError);
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `file has ${width * height} pixels; the limit is ${MAX_PIXEL_COUNT}`;
    throw new ApiError(422, 'photo_too_large', message);
  }

  const { data: content, info } = await image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, SHRINK_TO_FIT)
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedError);
  const thumbnail = await sharp(content)
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, SHRINK_TO_FIT)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return {
    mime: `image/${info.format}`,
    width: info.width,
    height: info.pageHeight ?? info.height,
    content,
    thumbnail,
  };
};

/**
 * Re-encodes the photo at `path` upright and without metadata, and makes its thumbnail. Photos take
 * turns, which bounds memory and leaves the rest of Node's thread pool to file access and sign-in.
 */
export const convertPhoto = (path, mime) => {
  const conversion = lastConversion.then(() => encodePhoto(path, mime));
  lastConversion = conversion.then(noop, noop);
  return conversion;
};
