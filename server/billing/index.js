import { createBillingRoutes } from './routes.js';

export function createBillingFeature(context) {
  return { routes: createBillingRoutes(context) };
}
