export * from './appointments.js';
export * from './carePlans.js';
export * from './residents.js';
