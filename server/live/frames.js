import { ApiError, assertPermission, parseBody } from '../../domain/index.js';
import { toApiError } from '../http/index.js';
import { dropConnection, sendFrames } from './connections.js';

const PAUSE_AT_PENDING_COUNT = 256;
const RESUME_AT_PENDING_COUNT = 64;

const parseFrame = data => {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    throw new ApiError(422, 'invalid_input', 'A frame must be one JSON object');
  }
};

/**
 * Dispatches a connection's frames to `eventsByType`, whose values are
 * `{ type, permission, schema, handler(connection, frame) }`. Handlers start in arrival order,
 * without waiting for one another, and reading pauses while many are unfinished.
 */
export const readFrames = (connection, eventsByType, log) => {
  const { socket, user } = connection;
  let pendingCount = 0;

  const handleFrame = ({ type, ...fields }) => {
    if (type === 'ping') return sendFrames([connection], [{ type: 'pong' }]);
    const event = eventsByType.get(type);
    if (!event) throw new ApiError(422, 'invalid_input', 'type is not a known event');
    assertPermission(user, event.permission);
    return event.handler(connection, parseBody(event.schema, fields));
  };

  socket.on('message', async data => {
    // A client can keep sending after the server has started to close a revoked socket.
    if (socket.readyState !== socket.OPEN) return;
    pendingCount += 1;
    if (pendingCount === PAUSE_AT_PENDING_COUNT) socket.pause();
    let frame;
    try {
      frame = parseFrame(data);
      await handleFrame(frame);
    } catch (error) {
      const clientId = typeof frame?.clientId === 'string' ? frame.clientId : undefined;
      const apiError = toApiError(error, log);
      const { status } = apiError;
      sendFrames([connection], [{ type: 'error', clientId, status, ...apiError.toJSON() }]);
      // The client will send this frame again, so its later frames must not overtake it.
      if (status >= 500) dropConnection(connection);
    } finally {
      pendingCount -= 1;
      if (pendingCount === RESUME_AT_PENDING_COUNT) socket.resume();
    }
  });
};
