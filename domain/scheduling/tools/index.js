export { toMatchKey } from './cells.js';
export { proposeAssignments } from './fill.js';
export { isClearCheck } from './fillSearch.js';
export * from './limits.js';
export * from './rotaImport.js';
export * from './schemas.js';
export * from './staffImport.js';
export * from './unsocialHours.js';
