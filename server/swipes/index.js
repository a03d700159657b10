import { SECOND_MS } from '../../rules/time.js';
import { foldFilmTotalDeltas } from './derivedQueries.js';
import { createSwipeRoutes } from './routes.js';

export function createSwipesFeature(context) {
  return {
    accountRoutes: createSwipeRoutes(context),
    jobs: [
      {
        name: 'fold film totals',
        intervalMs: 2 * SECOND_MS,
        run: () => foldFilmTotalDeltas(context.db),
      },
    ],
  };
}
