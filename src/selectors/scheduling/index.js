export * from './candidates.js';
export * from './notices.js';
export * from './requests.js';
export * from './shifts.js';
export * from './week.js';
