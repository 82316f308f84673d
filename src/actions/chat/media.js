import { getFileExtension } from '../../../domain/chat/index.js';
import { mediaCached } from '../../reducers/index.js';
import { selectMessage, selectRoom } from '../../selectors/chat/index.js';
import { selectAccountId } from '../../selectors/index.js';
import { downloadFile, DOWNLOADS_DIRECTORY } from '../requests.js';

export const MEDIA_CACHE_DIRECTORY = `${DOWNLOADS_DIRECTORY}/chat`;

// iOS chooses a decoder or a viewer by extension, and a sender's file name can be wrong.
const EXTENSIONS_BY_MIME = {
  'application/pdf': '.pdf',
  'audio/mp4': '.m4a',
  'audio/mpeg': '.mp3',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

const pendingDownloads = new Map();

/** The extension for a message's file, with its dot. */
export const getExtension = ({ mediaMime, attachment }) =>
  EXTENSIONS_BY_MIME[mediaMime] ?? getFileExtension(attachment.name);

export const getRoomCacheDirectory = roomId => `${MEDIA_CACHE_DIRECTORY}/${roomId}`;

export const getMessageCacheDirectory = ({ roomId, id }) =>
  `${getRoomCacheDirectory(roomId)}/${id}`;

export const getCachePath = message =>
  `${getMessageCacheDirectory(message)}/original${getExtension(message)}`;

const downloadIfAbsent =
  (message, url, filePath) =>
  async (dispatch, getState, { device }) => {
    if (await device.files.getSize(filePath)) return;
    try {
      await dispatch(downloadFile({ path: url, filePath }));
      dispatch(mediaCached());
    } finally {
      // A sign-out, removal or retraction during the download has already cleared the cache.
      const { roomId, seq } = message;
      const hasLostAccess =
        !selectRoom(getState(), roomId) || selectMessage(getState(), roomId, seq)?.retractedAt;
      if (hasLostAccess) await device.files.remove(filePath);
    }
  };

const fetchIntoCache = (message, url, filePath) => async (dispatch, getState) => {
  const key = `${selectAccountId(getState())} ${filePath}`;
  if (!pendingDownloads.has(key)) {
    const download = dispatch(downloadIfAbsent(message, url, filePath));
    pendingDownloads.set(
      key,
      download.finally(() => pendingDownloads.delete(key))
    );
  }
  await pendingDownloads.get(key);
  return filePath;
};

/** Resolves to the local path of the file of a message, an outbox item or a voice draft. */
export const fetchMedia = message => async dispatch =>
  message.file?.path ?? dispatch(fetchIntoCache(message, message.mediaUrl, getCachePath(message)));

export const fetchThumbnail = message => async dispatch => {
  if (message.file) return message.file.path;
  const filePath = `${getMessageCacheDirectory(message)}/thumbnail.jpg`;
  return dispatch(fetchIntoCache(message, message.attachment.thumbnailUrl, filePath));
};

/** Opens a message's file in the system's viewer. */
export const openAttachment =
  message =>
  async (dispatch, getState, { device }) => {
    const path = await dispatch(fetchMedia(message));
    await device.files.open({ path, name: message.attachment.name, mime: message.mediaMime });
  };
