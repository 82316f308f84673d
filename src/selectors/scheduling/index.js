export * from './requests.js';
export * from './shifts.js';
