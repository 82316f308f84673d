import pick from 'lodash/pick.js';
import throttle from 'lodash/throttle.js';

import { ApiError } from '../../../domain/index.js';
import {
  outboxItemChanged,
  outboxItemTransmitted,
  uploadEnded,
  uploadProgressed,
} from '../../reducers/index.js';
import { sendMessageFrame } from './transport.js';

const PROGRESS_INTERVAL_MS = 100;
const FRAME_FIELDS = [
  'roomId',
  'clientId',
  'kind',
  'body',
  'mediaUrl',
  'mediaMime',
  'durationSec',
  'levels',
  'shiftId',
  'urgent',
];

const uploadItemFile = async ({ dispatch, api, device }, item, signal) => {
  const { accountId, clientId, kind, file } = item;
  // A missing file would fail like a dropped connection, and be retried for ever.
  if (!(await device.files.getSize(file.path))) {
    throw new ApiError(422, 'file_unreadable', `No file at ${file.path}`);
  }
  const onProgress = throttle(
    fraction => dispatch(uploadProgressed({ clientId, fraction })),
    PROGRESS_INTERVAL_MS
  );
  try {
    const request = { path: '/media', query: { kind }, file, signal, onProgress };
    const { url: mediaUrl, mime: mediaMime } = await api.upload(accountId, request);
    dispatch(outboxItemChanged({ clientId, mediaUrl, mediaMime, retryReason: null }));
    return { ...item, mediaUrl, mediaMime };
  } catch (error) {
    const retryReason = error.status >= 500 ? error.toJSON() : null;
    dispatch(outboxItemChanged({ clientId, retryReason }));
    throw error;
  } finally {
    onProgress.cancel();
    dispatch(uploadEnded(clientId));
  }
};

/** Uploads an outbox item's file if needed, sends its message and stores the ack on the item. */
export const deliverItem = async (context, queuedItem, signal) => {
  const needsUpload = queuedItem.file && !queuedItem.mediaUrl;
  const item = needsUpload ? await uploadItemFile(context, queuedItem, signal) : queuedItem;
  if (signal.aborted) return;
  const frame = { type: 'message.send', ...pick(item, FRAME_FIELDS), replyToId: item.replyTo?.id };
  const { accountId, clientId } = item;
  const onSend = () => context.dispatch(outboxItemTransmitted(clientId));
  try {
    const ack = await sendMessageFrame(context, { accountId, frame, signal, onSend });
    context.dispatch(outboxItemChanged({ clientId, ack }));
  } catch (error) {
    // The server clears an upload that stays unattached, as it does while the phone is offline.
    if (error.code !== 'upload_not_found' || needsUpload) throw error;
    await deliverItem(context, { ...item, mediaUrl: null }, signal);
  }
};
