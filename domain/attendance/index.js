export * from './entries.js';
export * from './geofence.js';
export * from './payPeriods.js';
export * from './punches.js';
export * from './schemas.js';
export * from './timesheets.js';
