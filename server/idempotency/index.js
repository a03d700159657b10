import { HOUR_MS } from '../../rules/time.js';
import { deleteExpiredKeys } from './queries.js';

export function createIdempotencyFeature({ db, clock }) {
  return {
    jobs: [
      {
        name: 'delete expired idempotency keys',
        intervalMs: HOUR_MS,
        run: () => deleteExpiredKeys(db, clock.now()),
      },
    ],
  };
}
