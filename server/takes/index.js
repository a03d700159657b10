import { MINUTE_MS } from '../../rules/time.js';
import { createTakeRoutes } from './routes.js';
import { expireRecentVotes } from './voting.js';

export function createTakesFeature(context) {
  return {
    routes: createTakeRoutes(context),
    jobs: [
      {
        name: 'expire recent take votes',
        intervalMs: MINUTE_MS,
        run: () => expireRecentVotes(context),
      },
    ],
  };
}
