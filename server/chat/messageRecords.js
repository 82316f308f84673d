import { toInstant } from '../../domain/index.js';
import { toRecord } from '../database/index.js';
import { toUploadRecord } from './uploadRecords.js';

const QUOTE_LENGTH = 200;

/** The columns of chat_message_records that toMessage reads. */
export const MESSAGE_COLUMNS = `id, room_id, seq, sender_id, client_id, sent_at, kind, body, upload,
  levels, reply_to, shift_id, shift, urgent, acknowledgements, retracted_at, revision`;

export const queryMessages = ({ db }) => db('chatMessageRecords').select(db.raw(MESSAGE_COLUMNS));

const toQuote = ({ id, seq, senderId, kind, retractedAt, ...content }) => {
  const { body, upload } = retractedAt ? {} : content;
  return {
    id,
    seq,
    senderId,
    kind,
    body: body ? [...body].slice(0, QUOTE_LENGTH).join('') : null,
    attachmentName: upload?.name ?? null,
    retracted: Boolean(retractedAt),
  };
};

const toAttachment = ({ name, size, width, height, thumbnailUrl }) => ({
  name,
  size,
  width,
  height,
  thumbnailUrl,
});

/** The message that clients see for a row. A retracted message has none of its content. */
export const toMessage = row => {
  const content = row.retractedAt ? {} : row;
  const { body, levels, replyTo, shiftId, shift, urgent = false } = content;
  const upload = content.upload ? toUploadRecord(toRecord(content.upload)) : null;
  const acknowledgements = content.acknowledgements ?? [];
  return {
    id: row.id,
    roomId: row.roomId,
    seq: row.seq,
    senderId: row.senderId,
    clientId: row.clientId,
    sentAt: row.sentAt,
    kind: row.kind,
    body: body ?? null,
    mediaUrl: upload && upload.url,
    mediaMime: upload && upload.mime,
    durationSec: upload && upload.durationSec,
    attachment: upload && toAttachment(upload),
    levels: levels ?? null,
    replyTo: replyTo ? toQuote(replyTo) : null,
    shiftId: shiftId ?? null,
    shift: shift ?? null,
    urgent,
    acknowledgements: urgent
      ? acknowledgements.map(({ userId, at }) => ({ userId, at: toInstant(at) }))
      : null,
    retractedAt: row.retractedAt ?? null,
    revision: row.revision ?? 0,
  };
};
