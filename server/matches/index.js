import { createRescorer } from './rescorer.js';
import { createMatchRoutes } from './routes.js';

const QUEUE_POLL_INTERVAL_MS = 500;

export function createMatchesFeature(context) {
  const rescorer = createRescorer(context);
  return {
    services: { rescorer },
    routes: createMatchRoutes(context),
    jobs: [
      {
        name: 'rescore matches',
        intervalMs: QUEUE_POLL_INTERVAL_MS,
        run: rescorer.rescoreQueuedUsers,
      },
    ],
  };
}
