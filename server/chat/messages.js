import { MAX_MESSAGE_PAGE_SIZE, MESSAGE_PAGE_SIZE } from '../../domain/chat/index.js';
import { createNotFoundError } from '../../domain/index.js';
import { listPage } from '../database/index.js';
import { assertMember, queryOwnRoomIds } from './members.js';
import { MESSAGE_COLUMNS, queryMessages, toMessage } from './messageRecords.js';
import { toPrefixQuery } from './searchTerms.js';

// Sequence numbers have no gaps, so a page is a range. A LIMIT parameter would make PostgreSQL plan
// the statement again on every call. A non-member gets no rows.
const SELECT_HISTORY = `
  select page.* from (
    select least(last_seq, cast(:before as integer) - 1) as newest_seq
    from chat_rooms join chat_members on room_id = id
    where id = :roomId and user_id = :userId
  ) as room, lateral (
    select ${MESSAGE_COLUMNS} from chat_message_records
    where room_id = :roomId
      and seq > coalesce(:after, newest_seq - :limit)
      and seq <= least(newest_seq, cast(:after as bigint) + :limit)
    order by seq
  ) as page
  order by seq`;

const listMessagePage = async (messages, query, options) => {
  const page = await listPage(messages, query, options);
  return { ...page, items: page.items.map(toMessage) };
};

/** The unredacted row. Throws a 404 unless the caller is a member of the message's room. */
export const getMessageRow = async (context, id) => {
  const row = await queryMessages(context)
    .where({ id })
    .whereIn('roomId', queryOwnRoomIds(context))
    .first();
  if (!row) throw createNotFoundError('chatMessages', id);
  return row;
};

export const getMessage = async (context, id) => toMessage(await getMessageRow(context, id));

export const listHistory = async (context, roomId, query) => {
  const { before = null, after = null, limit = MESSAGE_PAGE_SIZE } = query;
  const rows = await context.db
    .raw(SELECT_HISTORY, { roomId, userId: context.user.id, before, after, limit })
    .options({ name: 'select_history' });
  if (rows.length === 0) await assertMember(context, roomId);
  return { items: rows.map(toMessage) };
};

export const listChangedMessages = async (context, roomId, query) => {
  await assertMember(context, roomId);
  const messages = queryMessages(context)
    .where({ roomId })
    .where('revision', '>', query.after ?? 0);
  const options = { orderBy: ['revision', 'seq'], pageSize: MAX_MESSAGE_PAGE_SIZE };
  return listMessagePage(messages, query, options);
};

export const listFiles = async (context, roomId, query) => {
  await assertMember(context, roomId);
  const messages = queryMessages(context).where({ roomId, kind: 'file', retractedAt: null });
  const options = { orderBy: ['seq'], order: 'desc', pageSize: MESSAGE_PAGE_SIZE };
  return listMessagePage(messages, query, options);
};

export const searchMessages = async (context, { q: searchText, roomId, ...query }) => {
  if (roomId) await assertMember(context, roomId);
  const roomIds = roomId ? [roomId] : (await queryOwnRoomIds(context)).map(row => row.roomId);
  const messages = queryMessages(context)
    .whereIn('roomId', roomIds)
    .where({ facilityId: context.facility.id, retractedAt: null });
  if (searchText) messages.whereRaw('search_terms @@ ?::tsquery', [toPrefixQuery(searchText)]);
  const options = { orderBy: ['sentAt', 'seq', 'id'], order: 'desc', pageSize: MESSAGE_PAGE_SIZE };
  return listMessagePage(messages, query, options);
};
