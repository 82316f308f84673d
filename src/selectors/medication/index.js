export * from './doses.js';
export * from './entries.js';
export * from './orders.js';
