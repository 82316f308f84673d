// Each handler takes a batch of one room's events, and reads the current state and members.
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';

import { MAX_UNREAD_COUNT } from '../../domain/chat/index.js';
import { listMemberIds } from './members.js';
import { queryMessages, toMessage } from './messageRecords.js';
import { addLastMessages, queryMemberRooms } from './roomRecords.js';

// For each read, the other members who sent the messages that it covers.
const SELECT_READ_AUDIENCES = `
  select "userId" as user_id, seq, array(
    select sender_id from chat_messages
    where room_id = :roomId and seq <= reads.seq
      and seq > greatest("previousSeq", reads.seq - ${MAX_UNREAD_COUNT})
    intersect
    select user_id from chat_members where room_id = :roomId and user_id <> "userId"
  ) as sender_ids
  from json_to_recordset(:reads) as reads ("userId" uuid, "previousSeq" integer, seq integer)`;

const toUpdateFrame = row => ({ type: 'message.updated', message: toMessage(row) });

/** Sends each member among `userIds` the room with their own counts, and `sharedFields`. */
const sendRoom = async (context, roomId, userIds, sharedFields = {}) => {
  const { live } = context;
  const connectedIds = userIds.filter(live.isUserConnected);
  if (connectedIds.length === 0) return;
  const rows = await queryMemberRooms(context)
    .select('userId')
    .where({ roomId })
    .whereIn('userId', connectedIds);
  for (const { userId, ...room } of await addLastMessages(context, rows)) {
    live.sendToUsers([userId], [{ type: 'room.updated', room: { ...room, ...sharedFields } }]);
  }
};

export const deliverRoomChanges = async (context, roomId, events) => {
  const { db, live } = context;
  const { memberIds } = await db('chatRoomRecords').where({ id: roomId }).first('memberIds');
  const removedIds = new Set(events.flatMap(event => event.removedIds ?? []));
  live.sendToUsers(difference([...removedIds], memberIds), [{ type: 'room.removed', roomId }]);
  await sendRoom(context, roomId, memberIds, { memberIds });
};

export const deliverReads = async (context, roomId, events) => {
  const { db, live } = context;
  const reads = await db.raw(SELECT_READ_AUDIENCES, { roomId, reads: JSON.stringify(events) });
  for (const { userId, seq, senderIds } of reads) {
    live.sendToUsers(senderIds, [{ type: 'room.read', roomId, userId, seq }]);
  }
  await sendRoom(
    context,
    roomId,
    events.map(event => event.userId)
  );
};

export const deliverRetractions = async (context, roomId, events) => {
  const seqs = events.map(event => event.seq);
  const rows = await queryMessages(context)
    .where({ roomId })
    .where(builder => builder.whereIn('seq', seqs).orWhereIn('replyToSeq', seqs));
  const memberIds = await listMemberIds(context, roomId);
  context.live.sendToUsers(memberIds, rows.map(toUpdateFrame));
  await sendRoom(context, roomId, memberIds);
};

export const deliverAcknowledgements = async (context, roomId, events) => {
  const rows = await queryMessages(context).whereIn(
    'id',
    events.map(event => event.messageId)
  );
  const memberIds = await listMemberIds(context, roomId);
  for (const row of rows) {
    const userIds = events.filter(event => event.messageId === row.id).map(event => event.userId);
    context.live.sendToUsers(intersection([row.senderId, ...userIds], memberIds), [
      toUpdateFrame(row),
    ]);
  }
  await sendRoom(
    context,
    roomId,
    events.map(event => event.userId)
  );
};
