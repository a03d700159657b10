import { createExpiryJob } from './expiryJob.js';
import { createBillingRoutes } from './routes.js';

export function createBillingFeature(context) {
  return { routes: createBillingRoutes(context), jobs: [createExpiryJob(context)] };
}
