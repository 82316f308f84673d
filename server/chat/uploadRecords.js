const UPLOAD_URL_PATTERN = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** The id in an upload's `url`, or null for any other address. */
export const parseUploadUrl = url => UPLOAD_URL_PATTERN.exec(url)?.[1] ?? null;

export const toUploadRecord = ({ id, kind, mime, name, size, width, height, durationSec }) => ({
  url: `/media/${id}`,
  mime,
  name,
  size,
  width,
  height,
  thumbnailUrl: kind === 'photo' ? `/media/${id}/thumbnail` : null,
  durationSec,
});
