import { MINUTE_MS } from '../../rules/time.js';
import { purgeDueAccounts } from './actions.js';
import { createDeletionRoutes } from './routes.js';

export function createDeletionFeature(context) {
  return {
    routes: createDeletionRoutes(context),
    jobs: [{ name: 'purge accounts', intervalMs: MINUTE_MS, run: () => purgeDueAccounts(context) }],
  };
}
