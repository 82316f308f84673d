import { readdirSync, readFileSync, utimesSync } from 'node:fs';

import * as fileSystem from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';

import { files } from '../../../src/device/files.js';
import { clearFakeFileSystem, createFile } from './fakeFileSystem.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem.js').createFakeFileSystem()
);
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));

const { CachesDirectoryPath, DocumentDirectoryPath, downloadFile, stopDownload } = fileSystem;
const PDF = { path: 'outbox/a.pdf', name: 'Menú semanal.pdf', mime: 'application/pdf' };

const writeDataFile = (path, content) => createFile(`${DocumentDirectoryPath}/${path}`, content);
const readDataFile = path => readFileSync(`${DocumentDirectoryPath}/${path}`, 'utf8');

afterEach(async () => {
  jest.useRealTimers();
  await clearFakeFileSystem(fileSystem);
});

describe('stored files', () => {
  test('getUri is a percent-encoded file URI', async () => {
    const uri = writeDataFile('a.jpg', 'x');
    expect(await files.getUri('a.jpg')).toBe(uri);
  });

  test('getSize is in bytes', async () => {
    writeDataFile('a.txt', 'ñu');
    expect(await files.getSize('a.txt')).toBe(3);
  });

  test('getSize is null for a missing file', async () => {
    expect(await files.getSize('a.txt')).toBeNull();
  });

  test('list gives nested files with relative paths and epoch milliseconds', async () => {
    writeDataFile('downloads/media/a.txt', 'abc');
    utimesSync(`${DocumentDirectoryPath}/downloads/media/a.txt`, 0, 1_800_000_000);
    expect(await files.list('downloads')).toEqual([
      { path: 'downloads/media/a.txt', size: 3, modifiedAt: 1_800_000_000_000 },
    ]);
  });

  test('list is empty for a missing directory', async () => {
    expect(await files.list('downloads')).toEqual([]);
  });

  test('move creates the target directory', async () => {
    writeDataFile('a.txt', 'new');
    await files.move('a.txt', 'downloads/media/b.txt');
    expect(readDataFile('downloads/media/b.txt')).toBe('new');
  });

  test('move replaces the target', async () => {
    writeDataFile('a.txt', 'new');
    writeDataFile('b.txt', 'old');
    await files.move('a.txt', 'b.txt');
    expect(readDataFile('b.txt')).toBe('new');
  });

  test('remove deletes a directory with its files', async () => {
    writeDataFile('downloads/media/a.txt', 'x');
    await files.remove('downloads');
    expect(readdirSync(DocumentDirectoryPath)).toEqual([]);
  });

  test('remove resolves for a missing path', async () => {
    await expect(files.remove('downloads')).resolves.toBeUndefined();
  });
});

describe('download', () => {
  const MEDIA_URL = 'https://wardlark.example.org/media/1';
  const AUTH_HEADERS = { authorization: 'Bearer token' };
  const API_HEADERS = { 'X-Wardlark-Time': '2027-01-04T09:00:00.000Z' };

  const downloadMedia = () => files.download(MEDIA_URL, AUTH_HEADERS, 'downloads/a.m4a');

  // Like Android, it writes straight to `toFile` before the outcome is known.
  const mockTransfer = getOutcome =>
    downloadFile.mockImplementation(options => {
      createFile(options.toFile, 'audio');
      return { jobId: 7, promise: getOutcome(options) };
    });

  test('saves a 200 response', async () => {
    mockTransfer(async () => ({ statusCode: 200, headers: API_HEADERS }));
    expect(await downloadMedia()).toBe(200);
    expect(readDataFile('downloads/a.m4a')).toBe('audio');
  });

  test('sends the headers and bypasses the HTTP cache', async () => {
    mockTransfer(async () => ({ statusCode: 200, headers: API_HEADERS }));
    await downloadMedia();
    expect(downloadFile).toHaveBeenLastCalledWith(
      expect.objectContaining({ fromUrl: MEDIA_URL, headers: AUTH_HEADERS, cacheable: false })
    );
  });

  test('reports a 401, which the library resolves, and saves nothing', async () => {
    mockTransfer(async () => ({ statusCode: 401, headers: API_HEADERS }));
    expect(await downloadMedia()).toBe(401);
    expect(await files.list('downloads')).toEqual([]);
  });

  test('does not save the 200 of a captive portal', async () => {
    mockTransfer(async () => ({ statusCode: 200, headers: { 'Content-Type': 'text/html' } }));
    expect(await downloadMedia()).toBe(0);
    expect(await files.list('downloads')).toEqual([]);
  });

  test('leaves no partial file after a network error', async () => {
    mockTransfer(() => Promise.reject(new Error('unexpected end of stream')));
    expect(await downloadMedia()).toBe(0);
    expect(await files.list('downloads')).toEqual([]);
    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  test('fails when iOS reports a resumable interruption and never settles', async () => {
    mockTransfer(({ resumable }) => {
      resumable({ jobId: 7 });
      return new Promise(() => {});
    });
    expect(await downloadMedia()).toBe(0);
  });

  test('stops a transfer that reports nothing before the timeout', async () => {
    jest.useFakeTimers();
    mockTransfer(() => new Promise(() => {}));
    const status = downloadMedia();
    jest.runOnlyPendingTimers();
    expect(await status).toBe(0);
    expect(stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('createFormPart', () => {
  test('leaves the name for FormData to encode', async () => {
    const uri = writeDataFile(PDF.path, 'x');
    expect(await files.createFormPart(PDF)).toEqual({ uri, name: PDF.name, type: PDF.mime });
  });

  test('always has a type', async () => {
    const part = await files.createFormPart({ ...PDF, mime: null });
    expect(part.type).toBe('application/octet-stream');
  });
});

describe('open', () => {
  test('passes a file URI to the viewer', async () => {
    const uri = writeDataFile(PDF.path, 'x');
    await files.open(PDF);
    expect(viewDocument).toHaveBeenCalledWith({ uri, mimeType: PDF.mime, headerTitle: PDF.name });
  });

  test.each([
    ['rota.csv', 'application/octet-stream'],
    ['letter.doc', 'application/x-cfb'],
  ])('leaves the type of %s to its extension when mime is %s', async (name, mime) => {
    await files.open({ path: name, name, mime });
    expect(viewDocument.mock.lastCall[0].mimeType).toBeUndefined();
  });

  test('rejects with no_viewer when no app handles the type', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(files.open(PDF)).rejects.toMatchObject({ status: 0, code: 'no_viewer' });
  });
});
