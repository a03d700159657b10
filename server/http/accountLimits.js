import { once } from 'node:events';
import { MINUTE_MS } from '../../rules/time.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { createWorkQueue } from '../platform/workQueue.js';

const REQUEST_LIMIT = { limit: 3000, windowMs: MINUTE_MS };
// Under half of the database pool.
export const MAX_CONCURRENT_REQUESTS = 6;

/** Middleware that limits the rate and the concurrency of the requests of `request.user`. */
export function createAccountLimits() {
  const rateLimit = createLocalRateLimit(REQUEST_LIMIT);
  const requestQueue = createWorkQueue({ userConcurrency: MAX_CONCURRENT_REQUESTS });

  return async ({ user }, response, next) => {
    await rateLimit.consume(user.id);
    await requestQueue.runTask(user.id, async () => {
      // The client may have disconnected while the request waited.
      if (response.destroyed) return;
      next();
      await once(response, 'close');
    });
  };
}
