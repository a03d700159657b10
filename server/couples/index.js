import { createCoupleRoutes } from './routes.js';

export function createCouplesFeature(context) {
  return { routes: createCoupleRoutes(context) };
}
