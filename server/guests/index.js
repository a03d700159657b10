import { HOUR_MS } from '../../rules/time.js';
import { purgeIdleGuests, transferGuest } from './actions.js';
import { createGuestRoutes } from './routes.js';

export function createGuestsFeature(context) {
  context.addSignInHook(({ userId, previousToken }) =>
    transferGuest(context, previousToken, userId),
  );
  return {
    publicRoutes: createGuestRoutes(context),
    jobs: [{ name: 'purge guests', intervalMs: HOUR_MS, run: () => purgeIdleGuests(context) }],
  };
}
