import { existsSync, mkdirSync, mkdtempSync, statSync, writeFileSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const describeEntry = (directory, name) => {
  const stats = statSync(join(directory, name));
  return { name, size: stats.size, mtime: stats.mtime, isDirectory: () => stats.isDirectory() };
};

/** The calls of react-native-fs on a temporary directory, with the stricter platform's failures. */
export const createFakeFileSystem = () => {
  // The space makes a missing percent-encoding or decoding fail a test.
  const rootDirectory = mkdtempSync(join(tmpdir(), 'wardlark device-'));
  return {
    DocumentDirectoryPath: join(rootDirectory, 'documents'),
    CachesDirectoryPath: join(rootDirectory, 'caches'),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    stat,
    exists: async path => existsSync(path),
    mkdir: path => mkdir(path, { recursive: true }),
    unlink: path => rm(path, { recursive: true }),
    readDir: async path => (await readdir(path)).map(name => describeEntry(path, name)),
    moveFile: async (fromPath, toPath) => {
      if (existsSync(toPath)) throw new Error(`${toPath} already exists`);
      await rename(fromPath, toPath);
    },
  };
};

export const clearFakeFileSystem = ({ DocumentDirectoryPath }) =>
  rm(dirname(DocumentDirectoryPath), { recursive: true, force: true });

/** Writes `content` at `absolutePath`, and returns the file's URI. */
export const createFile = (absolutePath, content) => {
  mkdirSync(dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
  return `file://${encodeURI(absolutePath)}`;
};
