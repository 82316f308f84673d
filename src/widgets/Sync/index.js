export * from './SyncIndicator.js';
