import { ApiError } from '../../domain/index.js';

const READ_CHUNK_BYTES = 512 * 1024;

/** One inclusive `{ start, end }`, or null for a header that RFC 9110 lets a server ignore. */
const parseRange = (header, size) => {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (!first && !last) return null;
  if (!first) return { start: Math.max(0, size - Number(last)), end: size - 1 };
  if (!last) return { start: Number(first), end: size - 1 };
  if (Number(first) > Number(last)) return null;
  return { start: Number(first), end: Math.min(Number(last), size - 1) };
};

/** RFC 6266: `filename*` holds the real name, and `filename` an ASCII fallback. */
const formatDisposition = (type, name) => {
  const fallback = name.replace(/[^\x20-\x7e]|["\\]/g, '_');
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16)}`
  );
  return `${type}; filename="${fallback}"; filename*=UTF-8''${encoded}`;
};

/** Sends the open file `handle`, or the range of it that the request asks for, and closes it. */
export const sendFile = async (request, reply, handle, { name, mime, isInline }) => {
  const { size } = await handle.stat();
  const range = parseRange(request.headers.range, size);
  const { start, end } = range ?? { start: 0, end: size - 1 };
  if (start >= size) {
    await handle.close();
    reply.header('content-range', `bytes */${size}`);
    throw new ApiError(416, 'invalid_input', `Range starts at ${start}, but the size is ${size}`);
  }

  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-type': mime,
      'content-length': end - start + 1,
      'content-disposition': formatDisposition(isInline ? 'inline' : 'attachment', name),
    })
    .send(handle.createReadStream({ start, end, highWaterMark: READ_CHUNK_BYTES }));
};
