import { EventEmitter } from 'node:events';

import { CLOSE_CODES, hasPermission } from '../../domain/index.js';
import { startListener } from './listener.js';

const createConnectionIndex = () => {
  const connectionsByKey = new Map();
  return {
    get: key => connectionsByKey.get(key) ?? [],
    add: (key, connection) =>
      connectionsByKey.set(key, (connectionsByKey.get(key) ?? new Set()).add(connection)),
    remove: (key, connection) => {
      connectionsByKey.get(key).delete(connection);
      if (connectionsByKey.get(key).size === 0) connectionsByKey.delete(key);
    },
    listAll: () => [...connectionsByKey.values()].flatMap(connections => [...connections]),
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
  const events = new EventEmitter({ captureRejections: true });
  let accessVersion = 0;

  events.on('error', error => log.error({ err: error }, 'Event handler failed'));

  events.on('records.changed', ({ type, facilityId, resource, ids, audience }) => {
    const frame = JSON.stringify({ type, resource, ids });
    for (const { socket, user } of byFacility.get(facilityId)) {
      if (!audience || isInAudience(user, audience)) socket.send(frame);
    }
  });

  events.on('access.changed', event => {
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
      for (const { socket } of byFacility.listAll()) socket.close(CLOSE_CODES.TRY_AGAIN);
    },
  });

  return {
    /** Calls `handler` with each published event of this `type`, in commit order. */
    subscribe: (type, handler) => events.on(type, handler),
    getUserConnections: byUser.get,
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
