const HEARTBEAT_INTERVAL_MS = 10_000;
const ABNORMAL_CLOSURE = 1006;

/**
 * One WebSocket with a JSON heartbeat, which Android needs to notice a dead connection.
 * `onClose(code)` is called once, unless the caller closes the socket first.
 */
export const connectSocket = (url, { onOpen, onFrame, onClose }) => {
  const socket = new WebSocket(url);
  let isClosed = false;
  let isAwaitingResponse = true;

  const send = frame => {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  };

  const close = () => {
    isClosed = true;
    clearInterval(heartbeatTimer);
    socket.close();
  };

  const handleClose = code => {
    if (isClosed) return;
    close();
    onClose(code);
  };

  const heartbeatTimer = setInterval(() => {
    if (isAwaitingResponse) handleClose(ABNORMAL_CLOSURE);
    isAwaitingResponse = true;
    send({ type: 'ping' });
  }, HEARTBEAT_INTERVAL_MS);

  socket.onopen = () => {
    isAwaitingResponse = false;
    // Android ignores close() on a socket that is still connecting.
    if (isClosed) socket.close();
    else onOpen();
  };
  socket.onmessage = ({ data }) => {
    isAwaitingResponse = false;
    const frame = JSON.parse(data);
    if (!isClosed && frame.type !== 'pong') onFrame(frame);
  };
  socket.onclose = ({ code }) => handleClose(code);

  return { send, close };
};
