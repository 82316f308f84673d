import { readdirSync } from 'node:fs';

import * as fileSystem from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { pickers } from '../../../src/device/pickers.js';
import { clearFakeFileSystem, createFile } from './fakeFileSystem.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeFileSystem.js').createFakeFileSystem()
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn(),
}));

const OPTIONS = { directory: 'outbox' };

const createCacheFile = (name, content) =>
  createFile(`${fileSystem.CachesDirectoryPath}/${name}`, content);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  request.mockResolvedValue('granted');
});

afterEach(() => clearFakeFileSystem(fileSystem));

describe('pickDocuments', () => {
  const DOCUMENT = { uri: 'content://docs/a%3A1', name: 'Menú 100%.pdf', type: 'application/pdf' };

  const createCopyResult = () => ({
    status: 'success',
    localUri: createCacheFile('copy', '12345'),
  });

  beforeEach(() => {
    pick.mockResolvedValue([DOCUMENT]);
    keepLocalCopy.mockImplementation(async () => [createCopyResult()]);
  });

  test('stores the copy under an ASCII path, and keeps the display name', async () => {
    expect(await pickers.pickDocuments(OPTIONS)).toEqual([
      {
        path: expect.stringMatching(/^outbox\/[\da-f-]{36}\.pdf$/),
        name: 'Menú 100%.pdf',
        mime: 'application/pdf',
        size: 5,
      },
    ]);
  });

  test('copies from the picked URI unchanged', async () => {
    await pickers.pickDocuments(OPTIONS);
    expect(keepLocalCopy.mock.calls[0][0].files).toMatchObject([{ uri: DOCUMENT.uri }]);
  });

  test('supplies a name, type and size that the provider omits', async () => {
    pick.mockResolvedValue([{ uri: DOCUMENT.uri, name: null, type: null, size: null }]);
    expect(await pickers.pickDocuments(OPTIONS)).toMatchObject([
      { name: 'document', mime: 'application/octet-stream', size: 5 },
    ]);
  });

  test('gives no files on cancel, which the library rejects', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickers.pickDocuments(OPTIONS)).toEqual([]);
  });

  test('keeps no copy when one fails, which the library resolves', async () => {
    pick.mockResolvedValue([DOCUMENT, DOCUMENT]);
    keepLocalCopy.mockResolvedValue([createCopyResult(), { status: 'error', copyError: 'Empty' }]);
    await expect(pickers.pickDocuments({ ...OPTIONS, multiple: true })).rejects.toMatchObject({
      code: 'file_unreadable',
    });
    expect(readdirSync(fileSystem.CachesDirectoryPath)).toEqual([]);
  });
});

describe.each([
  ['pickPhotos', launchImageLibrary],
  ['takePhoto', launchCamera],
])('%s', (method, launchPicker) => {
  beforeEach(() => {
    const uri = createCacheFile('rn_image_picker_lib_temp_1.jpg', 'photo');
    launchPicker.mockResolvedValue({ assets: [{ uri, type: 'image/jpg' }] });
  });

  test('moves the photo out of the cache', async () => {
    const photos = await pickers[method](OPTIONS);
    expect(photos).toMatchObject([{ path: expect.stringMatching(/^outbox\/.+\.jpg$/), size: 5 }]);
    expect(readdirSync(fileSystem.CachesDirectoryPath)).toEqual([]);
  });

  test.each([
    ['jpg', 'image/jpeg', '.jpg'],
    ['heic', 'image/jpeg', '.jpg'],
    ['png', 'image/png', '.png'],
  ])('describes a re-encoded photo labelled %s as %s', async (label, mime, extension) => {
    const uri = createCacheFile(`rn_image_picker_lib_temp_2.${label}`, 'photo');
    launchPicker.mockResolvedValue({ assets: [{ uri, type: `image/${label}` }] });
    const name = expect.stringContaining(extension);
    expect(await pickers[method](OPTIONS)).toMatchObject([{ name, mime }]);
  });

  test('asks for a resized, re-encoded photo that stays out of the gallery', async () => {
    await pickers[method](OPTIONS);
    const [options] = launchPicker.mock.calls[0];
    expect(options).toMatchObject({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 });
    expect(options).not.toHaveProperty('saveToPhotos');
  });

  test('gives no files on cancel', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });
    expect(await pickers[method](OPTIONS)).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    ['pickPhotos', 'others', 'file_unreadable', launchImageLibrary],
    ['takePhoto', 'permission', 'camera_denied', launchCamera],
    ['takePhoto', 'camera_unavailable', 'camera_unavailable', launchCamera],
    ['takePhoto', 'others', 'camera_unavailable', launchCamera],
  ])('%s rejects the resolved error %s as %s', async (method, errorCode, code, launchPicker) => {
    launchPicker.mockResolvedValue({ errorCode });
    await expect(pickers[method](OPTIONS)).rejects.toMatchObject({ status: 0, code });
  });

  test('iOS does not open the camera after a denial', async () => {
    request.mockResolvedValue('blocked');
    await expect(pickers.takePhoto(OPTIONS)).rejects.toMatchObject({ code: 'camera_denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('Android does not request the camera permission, which it does not declare', async () => {
    Platform.OS = 'android';
    launchCamera.mockResolvedValue({ didCancel: true });
    await pickers.takePhoto(OPTIONS);
    expect(request).not.toHaveBeenCalled();
  });
});
