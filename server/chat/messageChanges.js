import { ApiError } from '../../domain/index.js';
import { getRecord, insertRecord } from '../database/index.js';
import { publishRoomEvent } from './members.js';
import { toMessage } from './messageRecords.js';
import { getMessage, getMessageRow } from './messages.js';

// Keeps the count of unacknowledged messages from reading the room's whole history.
const ADVANCE_ACKNOWLEDGED_SEQ = `
  update chat_members as member set acknowledged_seq = coalesce(
    (select min(seq) - 1 from list_unacknowledged_seqs(member) as seq),
    (select last_seq from chat_rooms where id = :roomId)
  )
  where room_id = :roomId and user_id = :userId`;

/** Reads a message under its room's lock, so that revisions commit in their order. */
const lockMessage = async (context, id) => {
  const { roomId } = await getMessageRow(context, id);
  await getRecord(context, 'chatRooms', roomId, { lock: true });
  return getMessageRow(context, id);
};

const incrementRevision = async ({ db }, roomId) => {
  const [room] = await db('chatRooms')
    .where({ id: roomId })
    .increment('revision')
    .returning('revision');
  return room.revision;
};

export const retractMessage = async (context, id) => {
  const { db, user, now } = context;
  const message = await lockMessage(context, id);
  const { roomId, seq, senderId } = message;
  if (senderId !== user.id) {
    throw new ApiError(403, 'forbidden', `Only its sender can retract message ${id}`);
  }
  if (message.retractedAt) return toMessage(message);

  const revision = await incrementRevision(context, roomId);
  await db('chatMessages').where({ id }).update({ retractedAt: now, revision });
  // Replies quote the retracted text, so phones must replace their copies too.
  await db('chatMessages').where({ roomId, replyToSeq: seq }).update({ revision });
  await publishRoomEvent(context, 'chat.retracted', roomId, { seq });
  return getMessage(context, id);
};

export const acknowledgeMessage = async (context, id) => {
  const { db, user, now } = context;
  const message = toMessage(await lockMessage(context, id));
  const { roomId, senderId, urgent, acknowledgements } = message;
  if (!urgent || senderId === user.id) {
    const problem = `Message ${id} is not another person's unretracted urgent message`;
    throw new ApiError(409, 'not_acknowledgeable', problem);
  }
  if (acknowledgements.some(({ userId }) => userId === user.id)) return message;

  const revision = await incrementRevision(context, roomId);
  await insertRecord(context, 'chatAcknowledgements', { messageId: id, userId: user.id, at: now });
  await db.raw(ADVANCE_ACKNOWLEDGED_SEQ, { roomId, userId: user.id });
  await db('chatMessages').where({ id }).update({ revision });
  await publishRoomEvent(context, 'chat.acknowledged', roomId, { messageId: id, userId: user.id });
  return getMessage(context, id);
};
