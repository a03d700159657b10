import { createModerationRoutes } from './routes.js';

export function createModerationFeature(context) {
  return { routes: createModerationRoutes(context) };
}
