export * from './connections.js';
export * from './events.js';
export * from './hub.js';
export * from './socket.js';
