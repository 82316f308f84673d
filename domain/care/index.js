export * from './carePlans.js';
export * from './residents.js';
export * from './schemas.js';
