export * from './residents.js';
