import uniqBy from 'lodash/uniqBy.js';

import { ApiError, createNotFoundError } from '../../domain/index.js';
import { EVENT_CHANNEL, isDropped, sendFrames } from '../live/index.js';
import { createDraft } from './drafts.js';
import { toMessage } from './messageRecords.js';

const APPEND_MESSAGES = `
  select first_seq, stored_ids, to_json(member_ids) as member_ids
  from append_chat_messages(?, ?, ?, ?)`;

/** Commits `drafts` in one transaction. Resolves to the new messages and the room's members. */
const appendMessages = async ({ db, now }, roomId, drafts) => {
  const distinctDrafts = uniqBy(drafts, ({ senderId, clientId }) => senderId + clientId);
  const [{ firstSeq, storedIds, memberIds }] = await db
    .raw(APPEND_MESSAGES, [roomId, now, JSON.stringify(distinctDrafts), EVENT_CHANNEL])
    .options({ name: 'append_chat_messages' });
  const storedIdSet = new Set(storedIds);
  const messages = drafts
    .filter(draft => storedIdSet.has(draft.id))
    .map((draft, index) => toMessage({ ...draft, seq: firstSeq + index }));
  return { messages, memberIds };
};

/** Resolves to a map from each of `sends` to its `{ draft }`, or to the `{ refusal }` it earns. */
const checkSends = async (context, sends) => {
  const results = new Map();
  for (const send of sends) {
    const { user, facility } = send.connection;
    try {
      results.set(send, { draft: await createDraft({ ...context, user, facility }, send.frame) });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      results.set(send, { refusal: error });
    }
  }
  return results;
};

const findEarlierCopy = ({ db }, senderId, { roomId, clientId }) =>
  db('chatMessages').where({ clientId, senderId, roomId }).first('id', 'seq');

/** The handler of `message.send`. Each room has one writer, which commits all that is waiting. */
export const createSendHandler = ({ createContext, queue, delivery }) => {
  const addSend = queue.createBatcher(async (roomId, sends) => {
    const context = createContext();
    const results = await checkSends(
      context,
      sends.filter(send => !isDropped(send.connection))
    );
    const drafts = [...results.values()].flatMap(({ draft }) => draft ?? []);
    const { messages, memberIds } = await appendMessages(context, roomId, drafts);
    delivery.deliverIfNext(roomId, messages, memberIds);
    return { results, messagesById: new Map(messages.map(message => [message.id, message])) };
  });

  return async (connection, frame) => {
    const { roomId, clientId } = frame;
    const send = { connection, frame };
    const { results, messagesById } = await addSend(roomId, send);
    if (isDropped(connection)) return;

    // A resend gets its first ack, even if the message would be refused now.
    const { draft, refusal } = results.get(send);
    const message =
      messagesById.get(draft?.id) ??
      (await findEarlierCopy(createContext(), connection.user.id, frame));
    if (!message) throw refusal ?? createNotFoundError('chatRooms', roomId);
    const { id, seq } = message;
    sendFrames([connection], [{ type: 'message.ack', clientId, id, roomId, seq }]);
  };
};
