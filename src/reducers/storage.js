import times from 'lodash/times.js';

import { createMutex } from '../utilities/index.js';

// Android cannot read back a value over about 2 MB. This many UTF-16 units stay under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

const splitValue = value => {
  const chunks = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = HIGH_SURROGATE_PATTERN.test(value.charAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
};

const listChunkKeys = (key, chunkCount) => times(chunkCount, index => `${key}:${index}`);

/**
 * The storage engine for redux-persist. `key` holds a chunk count, and `key:0`, `key:1`... hold the
 * value. Each write is one transaction, and writes run in order.
 * Writes to a read-only key are skipped.
 */
export const createChunkedStorage = (deviceStorage, { isReadOnly }) => {
  const runExclusive = createMutex();
  const failedValues = new Map();

  const readChunkCount = async key => Number((await deviceStorage.getMany([key]))[key] ?? 0);

  const readValue = async key => {
    const chunkKeys = listChunkKeys(key, await readChunkCount(key));
    if (chunkKeys.length === 0) return null;
    const chunks = await deviceStorage.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  };

  const writeValue = async (key, value) => {
    if (isReadOnly(key)) return;
    failedValues.set(key, value);
    const chunks = splitValue(value);
    // Chunks left from a longer value are emptied, so that no cleared record stays on the phone.
    const chunkKeys = listChunkKeys(key, Math.max(chunks.length, await readChunkCount(key)));
    const entries = chunkKeys.map((chunkKey, index) => [chunkKey, chunks[index] ?? '']);
    await deviceStorage.setMany({ ...Object.fromEntries(entries), [key]: String(chunks.length) });
    failedValues.delete(key);
  };

  return {
    getItem: readValue,
    setItem: (key, value) => runExclusive(() => writeValue(key, value)),
    /** Repeats the last write to `key` if it failed, and rejects if it fails again. */
    confirmWrite: key =>
      runExclusive(async () => {
        if (failedValues.has(key)) await writeValue(key, failedValues.get(key));
      }),
  };
};
