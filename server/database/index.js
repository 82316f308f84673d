export * from './connection.js';
export * from './migrate.js';
export * from './pagination.js';
export * from './records.js';
export * from './workerPool.js';
