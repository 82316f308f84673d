export * from './schemas.js';
export * from './stock.js';
