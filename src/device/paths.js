import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

// An iOS update can move the data directory, so absolute paths are computed and never stored.
export const toAbsolutePath = path => `${DocumentDirectoryPath}/${path}`;

export const toFileUri = path => `file://${encodeURI(toAbsolutePath(path))}`;

/** The absolute path of a file URI. react-native-fs does not percent-decode one itself. */
export const parseFileUri = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const createParentDirectory = path => {
  const absolutePath = toAbsolutePath(path);
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
};
