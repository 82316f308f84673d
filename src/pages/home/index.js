export { HomePage } from './HomePage.js';
export { MorePage } from './MorePage.js';
