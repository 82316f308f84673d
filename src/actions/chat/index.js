export * from './drafts.js';
export * from './history.js';
export * from './levels.js';
export * from './media.js';
export * from './outbox.js';
export * from './playback.js';
export * from './recording.js';
export * from './rooms.js';
