import { createNotFoundError } from '../../domain/index.js';
import { EVENT_CHANNEL } from '../live/index.js';
import { assertMember } from './members.js';

// Returns the readers who are members, and notifies once for each position that has moved.
const ADVANCE_READ_POSITIONS = `
  with room as (
    select id, facility_id, last_seq from chat_rooms where id = :roomId for no key update
  ), reader as (
    select member.user_id, member.read_seq as previous_seq, max(least(seq, last_seq)) as seq
    from room, chat_members member
    join json_to_recordset(:reads) as reads ("userId" uuid, seq integer) on "userId" = user_id
    where member.room_id = room.id
    group by 1, 2
  ), moved as (
    update chat_members set read_seq = reader.seq
    from room, reader
    where room_id = room.id and chat_members.user_id = reader.user_id and read_seq < reader.seq
    returning pg_notify(:channel, json_build_object(
      'type', 'chat.read', 'facilityId', room.facility_id, 'roomId', room.id,
      'userId', reader.user_id, 'previousSeq', previous_seq, 'seq', reader.seq
    )::text)
  )
  select user_id from reader`;

/** The handler of `read`. A new message makes many members read at once, so reads share a commit. */
export const createReadHandler = ({ createContext, queue }) => {
  const addRead = queue.createBatcher(async (roomId, reads) => {
    const bindings = { roomId, reads: JSON.stringify(reads), channel: EVENT_CHANNEL };
    const readers = await createContext().db.raw(ADVANCE_READ_POSITIONS, bindings);
    return new Set(readers.map(reader => reader.userId));
  });

  return async ({ user }, { roomId, seq }) => {
    const memberIds = await addRead(roomId, { userId: user.id, seq });
    if (!memberIds.has(user.id)) throw createNotFoundError('chatRooms', roomId);
  };
};

export const listReadPositions = async (context, roomId) => {
  await assertMember(context, roomId);
  const members = context.db('chatActiveMembers').where({ roomId }).orderBy('userId');
  return { items: await members.select('userId', 'readSeq as seq', 'joinedSeq') };
};
