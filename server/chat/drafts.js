import { randomUUID } from 'node:crypto';

import pick from 'lodash/pick.js';

import { assertMessageContent } from '../../domain/chat/index.js';
import { ApiError, assertPermission, createNotFoundError } from '../../domain/index.js';
import { getRecord } from '../database/index.js';
import { getMessageRow } from './messages.js';
import { listSearchTerms } from './searchTerms.js';
import { parseUploadUrl } from './uploadRecords.js';

const getOwnUpload = async ({ db, user }, { kind, mediaUrl }) => {
  const [upload] = await db('uploads')
    .select('id', 'kind', 'name', 'mime', 'size', 'width', 'height', 'durationSec')
    .whereRaw('id = ? and uploader_id = ?', [parseUploadUrl(mediaUrl), user.id])
    .options({ name: 'select_own_upload' });
  if (!upload) {
    throw new ApiError(404, 'upload_not_found', "mediaUrl is not one of the sender's uploads");
  }
  if (kind === 'voice' && upload.kind !== 'voice') {
    throw new ApiError(422, 'voice_invalid', 'mediaUrl was not uploaded with kind=voice');
  }
  return upload;
};

const getQuotedMessage = async (context, { roomId, replyToId }) => {
  const message = await getMessageRow(context, replyToId);
  if (message.roomId !== roomId) throw createNotFoundError(`room ${roomId}`, replyToId);
  return message;
};

const getOpenShift = async (context, shiftId) => {
  assertPermission(context.user, 'shifts.manage');
  const shift = await getRecord(context, 'shifts', shiftId);
  if (shift.draft || shift.status !== 'open' || shift.end <= context.now) {
    throw new ApiError(409, 'shift_not_open', `Shift ${shiftId} is not a published, open shift`);
  }
  return pick(shift, 'departmentId', 'start', 'end', 'role');
};

/** Checks what a `message.send` frame refers to, and resolves to its row without a `seq`. */
export const createDraft = async (context, frame) => {
  assertMessageContent(frame);
  const { roomId, clientId, kind, body, levels, shiftId, urgent = false } = frame;
  const upload = frame.mediaUrl ? await getOwnUpload(context, frame) : undefined;
  const replyTo = frame.replyToId ? await getQuotedMessage(context, frame) : undefined;
  const shift = shiftId ? await getOpenShift(context, shiftId) : undefined;
  return {
    id: randomUUID(),
    roomId,
    senderId: context.user.id,
    clientId,
    sentAt: context.now,
    kind,
    body: body || null,
    upload,
    uploadId: upload?.id,
    levels: kind === 'voice' ? levels : undefined,
    replyTo,
    replyToSeq: replyTo?.seq,
    shiftId,
    shift,
    urgent,
    searchTerms: listSearchTerms([body, kind === 'file' ? upload.name : ''].join(' ')),
  };
};
