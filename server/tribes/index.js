import { createTribeRoutes } from './routes.js';

export function createTribesFeature(context) {
  return { routes: createTribeRoutes(context) };
}
