import { unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import partition from 'lodash/partition.js';
import moment from 'moment';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import uuid from 'react-native-uuid';

import { getFileExtension } from '../../domain/chat/index.js';
import { ApiError } from '../../domain/index.js';
import { DEFAULT_MIME, files, moveToDataDirectory } from './files.js';
import { parseFileUri } from './paths.js';

// Resizing needs both bounds. A quality below 1 re-encodes, which drops GPS data and converts HEIC.
const PHOTO_OPTIONS = { mediaType: 'photo', maxWidth: 2048, maxHeight: 2048, quality: 0.8 };
const MAX_PHOTO_COUNT = 10;
const PHOTO_EXTENSIONS = { 'image/jpeg': '.jpg', 'image/png': '.png', 'image/gif': '.gif' };

// The extension is kept, because iOS derives the type from it for viewing and for uploads.
const importFile = async (directory, { uri, name, mime }) => {
  const path = `${directory}/${uuid.v4()}${getFileExtension(name)}`;
  await moveToDataDirectory(parseFileUri(uri), path).catch(error => {
    throw new ApiError(0, 'file_unreadable', error.message);
  });
  return { path, name, mime: mime ?? DEFAULT_MIME, size: await files.getSize(path) };
};

const selectDocuments = allowMultiSelection =>
  pick({ allowMultiSelection }).catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) return [];
    throw new ApiError(0, 'file_unreadable', error.message);
  });

/** Resolves to a file URI for each document. A picked URI is valid only briefly. */
const copyToCache = async documents => {
  const results = await keepLocalCopy({
    files: documents.map(({ uri }) => ({ uri, fileName: uuid.v4() })),
    destination: 'cachesDirectory',
  });
  const [copies, failures] = partition(results, { status: 'success' });
  const uris = copies.map(({ localUri }) => localUri);
  if (failures.length === 0) return uris;
  await Promise.allSettled(uris.map(uri => unlink(parseFileUri(uri))));
  throw new ApiError(0, 'file_unreadable', failures[0].copyError);
};

const importPhoto = (directory, { uri, type }) => {
  // Any other type is JPEG by now: iOS calls it image/jpg, and Android keeps a HEIC photo's label.
  const mime = type in PHOTO_EXTENSIONS ? type : 'image/jpeg';
  // The library's own file names are UUIDs.
  const name = `IMG_${moment().format('YYYYMMDD_HHmmss')}${PHOTO_EXTENSIONS[mime]}`;
  return importFile(directory, { uri, name, mime });
};

const importPhotos = (directory, assets = []) =>
  Promise.all(assets.map(asset => importPhoto(directory, asset)));

// On iOS the library opens a black viewfinder after a denial. Android's camera app needs no grant.
const assertCameraPermission = async () => {
  if (Platform.OS !== 'ios') return;
  const result = await request(PERMISSIONS.IOS.CAMERA);
  if (result === RESULTS.GRANTED) return;
  const code = result === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'camera_denied';
  throw new ApiError(0, code, `The camera permission is ${result}`);
};

export const pickers = {
  pickDocuments: async ({ directory, multiple = false }) => {
    const documents = await selectDocuments(multiple);
    if (documents.length === 0) return [];
    const uris = await copyToCache(documents);
    return Promise.all(
      documents.map(({ name, type }, index) =>
        importFile(directory, { uri: uris[index], name: name ?? 'document', mime: type })
      )
    );
  },

  pickPhotos: async ({ directory }) => {
    const options = { ...PHOTO_OPTIONS, selectionLimit: MAX_PHOTO_COUNT };
    const { assets, errorCode } = await launchImageLibrary(options);
    if (errorCode) throw new ApiError(0, 'file_unreadable', `launchImageLibrary: ${errorCode}`);
    return importPhotos(directory, assets);
  },

  takePhoto: async ({ directory }) => {
    await assertCameraPermission();
    const { assets, errorCode } = await launchCamera(PHOTO_OPTIONS);
    if (errorCode) {
      const code = errorCode === 'permission' ? 'camera_denied' : 'camera_unavailable';
      throw new ApiError(0, code, `launchCamera: ${errorCode}`);
    }
    return importPhotos(directory, assets);
  },
};
