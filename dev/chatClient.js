import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

const RESPONSE_TIMEOUT_MS = 20_000;

/** Uploads `bytes` as a signed-in HTTP client. `type` is the label that the part carries. */
export const uploadFile = (client, bytes, { name = 'file', type = '', kind = 'file' } = {}) => {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  return client.post(`/media?kind=${kind}`, form);
};

/** Sends chat frames on an open `ws` socket, and waits for the server's response to each. */
export const createChatClient = socket => {
  const responses = new EventEmitter().setMaxListeners(0);
  socket.on('message', data => {
    const frame = JSON.parse(data);
    if (frame.clientId) responses.emit(`send:${frame.clientId}`, frame);
    if (frame.room) responses.emit(`read:${frame.room.id}:${frame.room.readSeq}`, frame);
  });

  const sendFrame = async (frame, responseName) => {
    socket.send(JSON.stringify(frame));
    const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
    const [response] = await once(responses, responseName, { signal });
    if (response.type === 'error') throw Object.assign(new Error(response.message), response);
    return response;
  };

  return {
    /** Resolves to the ack, or rejects with the fields of the error frame. */
    sendMessage: ({ clientId = randomUUID(), kind = 'text', ...fields }) =>
      sendFrame({ type: 'message.send', clientId, kind, ...fields }, `send:${clientId}`),
    markRead: (roomId, seq) => sendFrame({ type: 'read', roomId, seq }, `read:${roomId}:${seq}`),
  };
};
