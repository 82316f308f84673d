export * from './errors.js';
export * from './permissions.js';
export * from './schemas.js';
export * from './socket.js';
export * from './time.js';
export * from './validation.js';
