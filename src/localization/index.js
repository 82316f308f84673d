export * from './formats.js';
export * from './i18n.js';
