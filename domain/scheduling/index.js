export * from './checks.js';
export * from './copies.js';
export * from './cover.js';
export * from './requests.js';
export * from './reviews.js';
export * from './schemas.js';
export * from './shifts.js';
export * from './workloads.js';
