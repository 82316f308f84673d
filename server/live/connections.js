import { CLOSE_CODES } from '../../domain/index.js';

const MAX_UNSENT_BYTES = 16 * 1024 * 1024;
const TEXT_FRAME = { binary: false };

const droppedConnections = new WeakSet();

/** Closes a connection that has lost a frame. Its client reconnects, catches up and resends. */
export const dropConnection = connection => {
  droppedConnections.add(connection);
  connection.socket.close(CLOSE_CODES.TRY_AGAIN);
};

export const isDropped = connection => droppedConnections.has(connection);

/** Serializes `frames` once, and sends them to each connection in one TCP write. */
export const sendFrames = (connections, frames) => {
  const payloads = frames.map(frame => Buffer.from(JSON.stringify(frame)));
  for (const { socket, stream } of connections) {
    stream.cork();
    for (const payload of payloads) socket.send(payload, TEXT_FRAME);
    stream.uncork();
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  }
};
