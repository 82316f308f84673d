import { supplyRoutes } from './routes.js';

export const createSuppliesArea = () => ({ routes: supplyRoutes });
