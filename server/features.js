import { createAccountsFeature } from './accounts/index.js';
import { createBillingFeature } from './billing/index.js';
import { createBlocksFeature } from './blocks/index.js';
import { createCatalogueFeature } from './catalogue/index.js';
import { createChatFeature } from './chat/index.js';
import { createCouplesFeature } from './couples/index.js';
import { createDeletionFeature } from './deletion/index.js';
import { createFeedFeature } from './feed/index.js';
import { createFilmsFeature } from './films/index.js';
import { createMatchesFeature } from './matches/index.js';
import { createModerationFeature } from './moderation/index.js';
import { createPeopleFeature } from './people/index.js';
import { createPhotosFeature } from './photos/index.js';
import { createPostersFeature } from './posters/index.js';
import { createSessionsFeature } from './sessions/index.js';
import { createSwipesFeature } from './swipes/index.js';
import { createTakesFeature } from './takes/index.js';
import { createTasteFeature } from './taste/index.js';
import { createTribesFeature } from './tribes/index.js';
import { createVaultFeature } from './vault/index.js';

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
 * @property {() => Promise<void>} [start] Runs before the server listens.
 * @property {() => Promise<void>} [stop]
 */

const FEATURE_FACTORIES = [
  createPeopleFeature,
  createBillingFeature,
  createPhotosFeature,
  createCatalogueFeature,
  createPostersFeature,
  createFilmsFeature,
  createSwipesFeature,
  createAccountsFeature,
  createTasteFeature,
  createFeedFeature,
  createMatchesFeature,
  createCouplesFeature,
  createSessionsFeature,
  createBlocksFeature,
  createTakesFeature,
  createVaultFeature,
  createChatFeature,
  createTribesFeature,
  createModerationFeature,
  createDeletionFeature,
];

/** @returns {Feature[]} */
export function createFeatures(context, extraFactories) {
  return [...FEATURE_FACTORIES, ...extraFactories].map((createFeature) => {
    const feature = createFeature(context);
    Object.assign(context, feature.services);
    return feature;
  });
}
