import { createAccountsFeature } from './accounts/index.js';
import { createAdRoutes } from './ads/routes.js';
import { createBillingFeature } from './billing/index.js';
import { createBlockRoutes } from './blocks/routes.js';
import { createCatalogueFeature } from './catalogue/index.js';
import { createChatFeature } from './chat/index.js';
import { createCoupleRoutes } from './couples/routes.js';
import { createDeletionFeature } from './deletion/index.js';
import { createFeedRoutes } from './feed/routes.js';
import { createFilmRoutes } from './films/routes.js';
import { createGuestsFeature } from './guests/index.js';
import { createIdempotencyFeature } from './idempotency/index.js';
import { createHistoryImportFeature } from './historyImport/index.js';
import { createMatchesFeature } from './matches/index.js';
import { createModerationRoutes } from './moderation/routes.js';
import { createPeopleRoutes } from './people/routes.js';
import { createPhotosFeature } from './photos/index.js';
import { createPostersFeature } from './posters/index.js';
import { createSessionsFeature } from './sessions/index.js';
import { createSwipesFeature } from './swipes/index.js';
import { createTakesFeature } from './takes/index.js';
import { createTasteFeature } from './taste/index.js';
import { createTribesFeature } from './tribes/index.js';
import { createVaultRoutes } from './vault/routes.js';

/**
 * What a feature's factory returns. Every field is optional.
 *
 * @typedef {object} Feature
 * @property {import('express').Router} [publicRoutes] Need no token.
 * @property {import('express').Router} [accountRoutes] Need a token; `request.user` is set.
 * @property {import('express').Router} [routes] Need a token and a finished profile.
 * @property {Record<string, (connection: object, frame: object) => Promise<void>>} [frames]
 *   Socket handlers by frame type.
 * @property {(connection: object) => Promise<void>} [onDisconnect] Runs after its last frame.
 * @property {import('./platform/jobRunner.js').Job[]} [jobs]
 * @property {object} [services] Added to the context, for later features.
 * @property {(pool: import('pg').Pool) => Promise<void>} [start] Runs before the server listens.
 *   `pool` has no query timeout, and is closed once all features have started.
 * @property {() => Promise<void>} [stop]
 */

/**
 * The features' factories, by directory name. ESLint lets a feature import only those listed before
 * it, so features cannot form a cycle.
 */
export const FEATURE_FACTORIES = {
  idempotency: createIdempotencyFeature,
  people: (context) => ({ routes: createPeopleRoutes(context) }),
  billing: createBillingFeature,
  photos: createPhotosFeature,
  posters: createPostersFeature,
  catalogue: createCatalogueFeature,
  taste: createTasteFeature,
  films: (context) => ({ accountRoutes: createFilmRoutes(context) }),
  swipes: createSwipesFeature,
  historyImport: createHistoryImportFeature,
  accounts: createAccountsFeature,
  feed: (context) => ({ accountRoutes: createFeedRoutes(context) }),
  // Only exports functions, for matches and sessions.
  decks: () => ({}),
  matches: createMatchesFeature,
  couples: (context) => ({ routes: createCoupleRoutes(context) }),
  sessions: createSessionsFeature,
  blocks: (context) => ({ routes: createBlockRoutes(context) }),
  takes: createTakesFeature,
  vault: (context) => ({ routes: createVaultRoutes(context) }),
  chat: createChatFeature,
  tribes: createTribesFeature,
  ads: (context) => ({ routes: createAdRoutes(context) }),
  moderation: (context) => ({ routes: createModerationRoutes(context) }),
  deletion: createDeletionFeature,
  guests: createGuestsFeature,
};

/** @returns {Feature[]} */
export function createFeatures(context, extraFactories) {
  return [...Object.values(FEATURE_FACTORIES), ...extraFactories].map((createFeature) => {
    const feature = createFeature(context);
    Object.assign(context, feature.services);
    return feature;
  });
}
