import { HOUR_MS } from '../../rules/time.js';
import { deleteExpiredCredentials } from './queries.js';
import { createAccountRoutes } from './routes.js';
import { createSignInRoutes } from './signInRoutes.js';
import { closeSocketsOnRevocation } from './tokens.js';

export function createAccountsFeature(context) {
  closeSocketsOnRevocation(context);
  const signInHooks = [];
  return {
    services: { addSignInHook: (hook) => signInHooks.push(hook) },
    publicRoutes: createSignInRoutes(context, signInHooks),
    accountRoutes: createAccountRoutes(context),
    jobs: [
      {
        name: 'delete expired credentials',
        intervalMs: HOUR_MS,
        run: () => deleteExpiredCredentials(context.db, context.clock.now()),
      },
    ],
  };
}
