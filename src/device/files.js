import {
  CachesDirectoryPath,
  exists,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import uuid from 'react-native-uuid';

import { ApiError } from '../../domain/index.js';
import { downloadToPath } from './download.js';
import { createParentDirectory, toAbsolutePath, toFileUri } from './paths.js';

export const DEFAULT_MIME = 'application/octet-stream';
// The bytes of a text file or an older Office file do not tell which app opens it.
const GENERIC_MIMES = [DEFAULT_MIME, 'application/x-cfb'];

// unlink rejects for a missing path.
const removeIfPresent = absolutePath =>
  unlink(absolutePath).catch(async error => {
    if (await exists(absolutePath)) throw error;
  });

/** Moves the file at the absolute `sourcePath` to `path`, and replaces any file there. */
export const moveToDataDirectory = async (sourcePath, path) => {
  await createParentDirectory(path);
  // iOS refuses to move onto an existing file.
  await removeIfPresent(toAbsolutePath(path));
  await moveFile(sourcePath, toAbsolutePath(path));
};

const listFiles = async directory => {
  if (!(await exists(toAbsolutePath(directory)))) return [];
  const entries = await readDir(toAbsolutePath(directory));
  const listings = entries.map(entry => {
    const path = `${directory}/${entry.name}`;
    if (entry.isDirectory()) return listFiles(path);
    return [{ path, size: entry.size, modifiedAt: entry.mtime?.getTime() ?? 0 }];
  });
  return (await Promise.all(listings)).flat();
};

export const files = {
  getUri: async path => toFileUri(path),

  getSize: async path => {
    const absolutePath = toAbsolutePath(path);
    return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
  },

  list: listFiles,

  move: (fromPath, toPath) => moveToDataDirectory(toAbsolutePath(fromPath), toPath),

  remove: path => removeIfPresent(toAbsolutePath(path)),

  download: async (url, headers, path) => {
    const temporaryPath = `${CachesDirectoryPath}/${uuid.v4()}.part`;
    try {
      const status = await downloadToPath(url, headers, temporaryPath);
      if (status === 200) await moveToDataDirectory(temporaryPath, path);
      return status;
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },

  // Android fails a request whose part has no type. FormData percent-encodes the name.
  createFormPart: async ({ path, name, mime }) => ({
    uri: toFileUri(path),
    name,
    type: mime || DEFAULT_MIME,
  }),

  open: async ({ path, name, mime }) => {
    // Without mimeType, Android takes the type from the extension, as iOS always does.
    const mimeType = GENERIC_MIMES.includes(mime) ? undefined : mime;
    try {
      await viewDocument({ uri: toFileUri(path), mimeType, headerTitle: name });
    } catch (error) {
      if (error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw error;
      throw new ApiError(0, 'no_viewer', `No viewer is installed for ${mime}`);
    }
  },
};
