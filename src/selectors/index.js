export * from './accounts.js';
export * from './queue.js';
export * from './records.js';
export * from './session.js';
export * from './sync.js';
