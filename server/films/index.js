import { createFilmRoutes } from './routes.js';

export function createFilmsFeature(context) {
  return { accountRoutes: createFilmRoutes(context) };
}
