import { createBlockRoutes } from './routes.js';

export function createBlocksFeature(context) {
  return { routes: createBlockRoutes(context) };
}
