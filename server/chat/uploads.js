import { randomUUID } from 'node:crypto';

import { addMinutes, createNotFoundError } from '../../domain/index.js';
import { insertRecord } from '../database/index.js';
import {
  drainRequest,
  inspectFile,
  inspectVoiceNote,
  receiveFile,
  sendFile,
} from '../media/index.js';
import { toUploadRecord } from './uploadRecords.js';

const UNATTACHED_LIFETIME_MINUTES = 24 * 60;

// Until an upload is attached only its uploader can read it; after that, only the room's members.
const SELECT_READABLE_UPLOAD = `
  select kind, name, mime from uploads
  where id = :id and coalesce(
    (
      select bool_or(retracted_at is null and exists (
        select from chat_members where room_id = chat_messages.room_id and user_id = :userId
      ))
      from chat_messages where upload_id = uploads.id
    ),
    uploader_id = :userId
  )`;

const getThumbnailKey = id => `${id}-thumbnail`;

const listFileKeys = id => [id, getThumbnailKey(id)];

const storeUpload = async (context, request, id) => {
  const { mediaStore, user, now } = context;
  const { path, name, size } = await receiveFile(request, mediaStore, id);
  const inspect = request.query.kind === 'voice' ? inspectVoiceNote : inspectFile;
  const { content, thumbnail, ...properties } = await inspect(path);
  if (content) await mediaStore.stageFile(id, content);
  if (thumbnail) await mediaStore.stageFile(getThumbnailKey(id), thumbnail);

  // The row comes first, so that a crash never leaves a committed file that the cleanup misses.
  const upload = await insertRecord(context, 'uploads', {
    ...properties,
    id,
    name,
    size: content?.length ?? size,
    uploaderId: user.id,
    uploadedAt: now,
  });
  await mediaStore.commitFiles(thumbnail ? listFileKeys(id) : [id]);
  return upload;
};

/** Stores the request's file durably, or stores nothing. */
export const createUpload = async (context, request, reply) => {
  const { db, mediaStore, log } = context;
  const id = randomUUID();
  try {
    return toUploadRecord(await storeUpload(context, request, id));
  } catch (error) {
    // deleteUnattachedUploads removes whatever cannot be removed now.
    await Promise.allSettled([
      mediaStore.removeFiles(listFileKeys(id)).then(() => db('uploads').where({ id }).delete()),
      drainRequest(request, reply),
    ]);
    if (error.code === 'storage_unavailable') log.error(error.message);
    throw error;
  }
};

const getReadableUpload = async ({ db, user }, id) => {
  const [upload] = await db
    .raw(SELECT_READABLE_UPLOAD, { id, userId: user.id })
    .options({ name: 'select_readable_upload' });
  if (!upload) throw createNotFoundError('uploads', id);
  return upload;
};

export const sendUpload = async (context, request, reply) => {
  const { id } = request.params;
  const { kind, name, mime } = await getReadableUpload(context, id);
  const handle = await context.mediaStore.openFile(id);
  return sendFile(request, reply, handle, { name, mime, isInline: kind !== 'document' });
};

export const sendThumbnail = async (context, request, reply) => {
  const { id } = request.params;
  const { kind } = await getReadableUpload(context, id);
  if (kind !== 'photo') throw createNotFoundError('thumbnails', id);
  const handle = await context.mediaStore.openFile(getThumbnailKey(id));
  const properties = { name: 'thumbnail.jpg', mime: 'image/jpeg', isInline: true };
  return sendFile(request, reply, handle, properties);
};

/** Deletes the uploads that no message has attached within UNATTACHED_LIFETIME_MINUTES. */
export const deleteUnattachedUploads = async ({ db, mediaStore, now }) => {
  const queryExpired = () =>
    db('uploads')
      .whereRaw('not retained')
      .where('uploadedAt', '<=', addMinutes(now, -UNATTACHED_LIFETIME_MINUTES));
  const attachments = db('chatMessages').whereRaw('upload_id = uploads.id');

  await queryExpired().whereExists(attachments).update({ retained: true });
  // The rows go first: the foreign key then stops any message from attaching a removed file.
  const deleted = await queryExpired().whereNotExists(attachments).delete('id');
  for (const { id } of deleted) await mediaStore.removeFiles(listFileKeys(id));
  await mediaStore.removeAbandonedFiles();
};
