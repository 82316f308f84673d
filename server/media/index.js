export * from './download.js';
export * from './inspection.js';
export * from './multipart.js';
export * from './store.js';
