export * from './AppNavigation.js';
