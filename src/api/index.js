export * from './client.js';
export * from './resources/index.js';
