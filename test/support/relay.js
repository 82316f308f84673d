import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP relay on loopback, which a test can cut as a failing network would. */
export const startRelay = async (targetPort, targetHost = '127.0.0.1') => {
  const sockets = new Set();
  let isConnected = true;
  let remainingUploadBytes = Infinity;

  const disconnect = () => {
    isConnected = false;
    sockets.forEach(socket => socket.destroy());
  };

  const trackSocket = (socket, peer) => {
    sockets.add(socket);
    socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
    socket.pipe(peer);
  };

  const server = createServer({ noDelay: true }, client => {
    if (!isConnected) {
      client.destroy();
      return;
    }
    const upstream = connect({ port: targetPort, host: targetHost, noDelay: true });
    client.on('data', chunk => {
      remainingUploadBytes -= chunk.length;
      if (remainingUploadBytes <= 0) disconnect();
    });
    trackSocket(client, upstream);
    trackSocket(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    isConnected: () => isConnected,
    disconnect,
    disconnectAfterBytes: byteCount => {
      remainingUploadBytes = byteCount;
    },
    reconnect: () => {
      isConnected = true;
      remainingUploadBytes = Infinity;
    },
    close: () => {
      disconnect();
      server.close();
    },
  };
};
