export * from './carePlans.js';
export * from './diagnosisSearch.js';
export * from './residents.js';
export * from './schemas.js';
