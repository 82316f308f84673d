import { EventEmitter } from 'node:events';

import { CLOSE_CODES, hasPermission } from '../../domain/index.js';
import { dropConnection, sendFrames } from './connections.js';
import { startListener } from './listener.js';

const createConnectionIndex = () => {
  const connectionsByKey = new Map();
  const get = key => connectionsByKey.get(key) ?? [];
  const list = keys => keys.flatMap(key => [...get(key)]);
  return {
    get,
    list,
    has: key => connectionsByKey.has(key),
    add: (key, connection) =>
      connectionsByKey.set(key, (connectionsByKey.get(key) ?? new Set()).add(connection)),
    remove: (key, connection) => {
      connectionsByKey.get(key).delete(connection);
      if (connectionsByKey.get(key).size === 0) connectionsByKey.delete(key);
    },
    listAll: () => list([...connectionsByKey.keys()]),
  };
};

const isInAudience = (user, { userIds, permission }) =>
  userIds?.includes(user.id) || (permission && hasPermission(user, permission));

/**
 * This process's open sockets, and the events that any process publishes.
 * A connection is `{ socket, stream, user, facility, sessionId }`; `stream` is the TCP socket.
 */
export const createLiveHub = async ({ settings, log }) => {
  const byUser = createConnectionIndex();
  const byFacility = createConnectionIndex();
  const events = new EventEmitter();
  let accessVersion = 0;

  const subscribe = (type, handler) =>
    events.on(type, async event => {
      try {
        await handler(event);
      } catch (error) {
        log.error({ err: error }, `Handler of event ${type} failed`);
        byFacility.get(event.facilityId).forEach(dropConnection);
      }
    });

  subscribe('records.changed', ({ type, facilityId, resource, ids, audience }) => {
    const connections = [...byFacility.get(facilityId)].filter(
      ({ user }) => !audience || isInAudience(user, audience)
    );
    sendFrames(connections, [{ type, resource, ids }]);
  });

  subscribe('access.changed', event => {
    accessVersion += 1;
    for (const { socket, sessionId } of byUser.get(event.userId)) {
      if (!event.sessionId || event.sessionId === sessionId) socket.close(CLOSE_CODES.UNAUTHORIZED);
    }
  });

  const listener = await startListener({
    connectionString: settings.DATABASE_URL,
    log,
    onEvent: event => events.emit(event.type, event),
    // Events are lost while the listener is down. A phone that reconnects catches up by itself.
    onDisconnect: () => {
      accessVersion += 1;
      byFacility.listAll().forEach(dropConnection);
      events.emit('listener.disconnected', {});
    },
  });

  return {
    /**
     * Calls `handler` with each published event of this `type`, in commit order. If it fails,
     * the connections of the event's `facilityId` are dropped, so that their clients catch up.
     */
    subscribe,
    isUserConnected: byUser.has,
    isFacilityConnected: byFacility.has,
    sendToUsers: (userIds, frames) => sendFrames(byUser.list(userIds), frames),
    /** Changes whenever an authentication result may have become stale. */
    getAccessVersion: () => accessVersion,
    isListening: listener.isConnected,
    addConnection: connection => {
      const { socket, user } = connection;
      byUser.add(user.id, connection);
      byFacility.add(user.facilityId, connection);
      socket.once('close', () => {
        byUser.remove(user.id, connection);
        byFacility.remove(user.facilityId, connection);
      });
    },
    close: listener.close,
  };
};
