import { createVaultRoutes } from './routes.js';

export function createVaultFeature(context) {
  return { routes: createVaultRoutes(context) };
}
