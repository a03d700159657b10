import { createPeopleRoutes } from './routes.js';

export function createPeopleFeature(context) {
  return { routes: createPeopleRoutes(context) };
}
