import { MINUTE_MS } from '../../rules/time.js';
import { purgeDueAccounts } from './actions.js';
import { createDeletionRoutes, createSuspendedDeletionRoutes } from './routes.js';

export function createDeletionFeature(context) {
  return {
    publicRoutes: createSuspendedDeletionRoutes(context),
    routes: createDeletionRoutes(context),
    jobs: [{ name: 'purge accounts', intervalMs: MINUTE_MS, run: () => purgeDueAccounts(context) }],
  };
}
