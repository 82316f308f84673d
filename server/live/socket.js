import { CLOSE_CODES } from '../../domain/index.js';
import { readFrames } from './frames.js';

const PING_INTERVAL_MS = 30_000;

const terminateWhenUnresponsive = socket => {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong && !socket.isPaused) socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timer));
};

/**
 * Serves /ws. Authentication finishes before the upgrade, so that an open socket misses nothing.
 * A refusal is a close code, because React Native hides a failed handshake's status.
 */
export const registerSocket = (app, { socketEvents, authenticate, live }) => {
  const eventsByType = new Map(socketEvents.map(event => [event.type, event]));

  const authenticateHandshake = async request => {
    const accessVersion = live.getAccessVersion();
    const caller = await authenticate(request.query.token).catch(error => {
      if (error.status !== 401) throw error;
      return null;
    });
    // An access change during the query could not close this socket, so the query runs again.
    if (live.getAccessVersion() === accessVersion) Object.assign(request, { caller });
    else await authenticateHandshake(request);
  };

  const options = { websocket: true, schema: { hide: true }, onRequest: authenticateHandshake };
  app.get('/ws', options, (socket, request) => {
    if (!request.caller) {
      socket.close(CLOSE_CODES.UNAUTHORIZED);
    } else if (!live.isListening()) {
      socket.close(CLOSE_CODES.TRY_AGAIN);
    } else {
      const connection = { ...request.caller, socket, stream: request.raw.socket };
      live.addConnection(connection);
      readFrames(connection, eventsByType, app.log);
      terminateWhenUnresponsive(socket);
    }
  });
};
