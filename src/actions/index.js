export * from './queue.js';
export * from './requests.js';
export * from './session.js';
