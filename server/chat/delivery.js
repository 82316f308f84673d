import { listMemberIds } from './members.js';
import { queryMessages, toMessage } from './messageRecords.js';
import {
  deliverAcknowledgements,
  deliverReads,
  deliverRetractions,
  deliverRoomChanges,
} from './roomFrames.js';

const BATCHED_EVENT_HANDLERS = {
  'chat.roomChanged': deliverRoomChanges,
  'chat.read': deliverReads,
  'chat.retracted': deliverRetractions,
  'chat.acknowledged': deliverAcknowledgements,
};

/**
 * Turns the chat events of every process into frames for this process's sockets. Events wait in
 * the room's queue with its writes, so a room's frames leave in commit order.
 */
export const startDelivery = (context, queue) => {
  const { live } = context;
  const deliveredSeqByRoomId = new Map();

  const deliverMessages = (roomId, messages, memberIds) => {
    deliveredSeqByRoomId.set(roomId, messages.at(-1).seq);
    live.sendToUsers(
      memberIds,
      messages.map(message => ({ type: 'message.new', message }))
    );
  };

  const loadAndDeliver = async ({ roomId, firstSeq, lastSeq }) => {
    if (deliveredSeqByRoomId.get(roomId) >= lastSeq) return;
    const [rows, memberIds] = await Promise.all([
      queryMessages(context)
        .where({ roomId })
        .whereBetween('seq', [firstSeq, lastSeq])
        .orderBy('seq'),
      listMemberIds(context, roomId),
    ]);
    deliverMessages(roomId, rows.map(toMessage), memberIds);
  };

  const subscribe = (type, handler) =>
    live.subscribe(type, event => live.isFacilityConnected(event.facilityId) && handler(event));

  subscribe('chat.messagesAdded', event =>
    queue.enqueueTask(event.roomId, () => loadAndDeliver(event))
  );
  for (const [type, handler] of Object.entries(BATCHED_EVENT_HANDLERS)) {
    const addEvent = queue.createBatcher((roomId, events) => handler(context, roomId, events));
    subscribe(type, event => addEvent(event.roomId, event));
  }
  // The database may come back from a backup, with lower sequence numbers.
  live.subscribe('listener.disconnected', () => deliveredSeqByRoomId.clear());

  return {
    /** Spares this process's own commit a query. Its event delivers it if there is a gap. */
    deliverIfNext: (roomId, messages, memberIds) => {
      const isNext =
        messages.length > 0 && deliveredSeqByRoomId.get(roomId) === messages[0].seq - 1;
      if (isNext) deliverMessages(roomId, messages, memberIds);
    },
  };
};
