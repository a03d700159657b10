import { createFeedRoutes } from './routes.js';

export function createFeedFeature(context) {
  return { accountRoutes: createFeedRoutes(context) };
}
