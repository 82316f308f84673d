export * from './chat/index.js';
export * from './queries.js';
export * from './queue.js';
export * from './records.js';
export * from './root.js';
export * from './runtime.js';
export * from './session.js';
export * from './storage.js';
