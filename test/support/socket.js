import { once } from 'node:events';

import isMatch from 'lodash/isMatch.js';
import WebSocket from 'ws';

import { waitUntil } from './server.js';

/** Opens the socket of a signed-in HTTP client and collects the frames that it receives. */
export const openTestSocket = async ({ baseUrl, accessToken }) => {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws?token=${accessToken}`);
  const frames = [];
  let closeCode;
  socket.on('message', data => frames.push(JSON.parse(data)));
  socket.on('close', code => {
    closeCode = code;
  });
  await once(socket, 'open');
  return {
    socket,
    frames,
    send: frame => socket.send(JSON.stringify(frame)),
    /** Resolves to the first frame that has every property of `expected`. */
    waitForFrame: expected => waitUntil(() => frames.find(frame => isMatch(frame, expected))),
    waitForCloseCode: () => waitUntil(() => closeCode),
    /** Resolves to whether the server answers a ping, rather than closing the socket. */
    isAccepted: async () => {
      socket.send(JSON.stringify({ type: 'ping' }));
      await waitUntil(() => closeCode || frames.some(({ type }) => type === 'pong'));
      return !closeCode;
    },
    close: () => socket.close(),
  };
};
