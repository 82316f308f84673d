export * from './backoff.js';
export * from './ids.js';
export * from './search.js';
export * from './tasks.js';
export * from './text.js';
