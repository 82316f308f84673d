export * from './allergies.js';
export * from './doses.js';
export * from './entries.js';
export * from './orders.js';
export * from './schedule.js';
export * from './schemas.js';
export * from './warnings.js';
