export * from './errors.js';
export * from './routes.js';
export * from './server.js';
