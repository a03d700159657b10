import { createTribeRoutes } from './routes.js';
import { fillMissingSearchTexts } from './search.js';

export function createTribesFeature(context) {
  return { routes: createTribeRoutes(context), start: fillMissingSearchTexts };
}
