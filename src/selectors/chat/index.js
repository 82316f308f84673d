export * from './audio.js';
export * from './messages.js';
export * from './outbox.js';
export * from './rooms.js';
