import keyBy from 'lodash/keyBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { MAX_UNREAD_COUNT } from '../../domain/chat/index.js';
import { createNotFoundError } from '../../domain/index.js';
import { listPage, queryTable } from '../database/index.js';
import { queryMessages, toMessage } from './messageRecords.js';

const ROOM_COLUMNS = ['id', 'chatRoomRecords.facilityId', 'kind', 'name', 'departmentId'];

const MEMBER_STATE_COLUMNS = `
  last_seq, revision, greatest(read_seq, joined_seq) as read_seq,
  (
    select count(*) from (
      select from chat_messages
      where room_id = member.room_id and seq > greatest(read_seq, joined_seq)
        and sender_id <> member.user_id and retracted_at is null
      order by seq limit ${MAX_UNREAD_COUNT}
    ) as unread_messages
  ) as unread,
  (select count(*) from list_unacknowledged_seqs(member)) as unacknowledged`;

/** One row for each member of each room, with that member's counts and without `memberIds`. */
export const queryMemberRooms = ({ db }) =>
  db('chatRoomRecords')
    .join('chatMembers as member', 'member.roomId', 'id')
    .select(...ROOM_COLUMNS, db.raw(MEMBER_STATE_COLUMNS));

/** The facility's department and group rooms, with nothing of their messages. */
export const queryManagedRooms = context =>
  queryTable(context, 'chatRoomRecords')
    .whereNot({ kind: 'direct' })
    .select(...ROOM_COLUMNS, 'memberIds');

export const addLastMessages = async (context, rooms) => {
  const keys = uniqBy(rooms, 'id').map(room => [room.id, room.lastSeq]);
  const rows = await queryMessages(context).whereIn(['roomId', 'seq'], keys);
  const messagesByRoomId = keyBy(rows.map(toMessage), 'roomId');
  return rooms.map(room => ({ ...room, lastMessage: messagesByRoomId[room.id] ?? null }));
};

export const listRooms = async (context, query) => {
  const rooms = queryMemberRooms(context).select('memberIds').where({ userId: context.user.id });
  const page = await listPage(rooms, query);
  return { ...page, items: await addLastMessages(context, page.items) };
};

/** Resolves to undefined unless the caller is a member. */
export const findRoom = async (context, id) => (await listRooms(context, { ids: id })).items[0];

export const getRoom = async (context, id) => {
  const room = await findRoom(context, id);
  if (!room) throw createNotFoundError('chatRooms', id);
  return room;
};
