import { PLAN_LIMITS } from './plans.js';

export const FILMS_PER_AD = 15;

/**
 * What an ad is chosen for.
 *
 * @typedef {object} Audience
 * @property {string[]} productIds The plans that can be bought.
 * @property {object} [activity] The answer of GET /me/activity, unless it could not be loaded.
 */

/** `isDue(activity)` says whether an ad's offer is of use. An ad without it always is. */
const PLAN_ADS = [
  { id: 'coupleWatchlists', productId: 'couple' },
  {
    id: 'insights',
    productId: 'premium',
    isDue: (activity) => activity.hasMatches || activity.hasPlayedSession,
  },
  {
    id: 'fullVault',
    productId: 'premium',
    isDue: (activity) => activity.vaultTakeCount > PLAN_LIMITS.free.vaultEntries,
  },
  { id: 'noAds', productId: 'premium' },
  { id: 'coupleScores', productId: 'couple' },
  {
    id: 'unlimitedSessions',
    productId: 'premium',
    isDue: (activity) => activity.recentSessionCount >= PLAN_LIMITS.free.sessionsPerDay,
  },
];

const FEATURE_ADS = [
  { id: 'session', isDue: (activity) => !activity.hasPlayedSession },
  { id: 'historyImport', isDue: (activity) => !activity.hasImportedHistory },
  { id: 'matches', isDue: (activity) => activity.hasMatches && !activity.hasSeenMatches },
  { id: 'watchlist', isDue: (activity) => !activity.hasSavedFilm },
  { id: 'take', isDue: (activity) => activity.lastJudgedFilm && !activity.hasWrittenTake },
  { id: 'vault', isDue: (activity) => activity.vaultTakeCount > 0 && !activity.hasOpenedVault },
  { id: 'tribes', isDue: (activity) => !activity.hasJoinedTribe },
];

/** For a user to whom no other ad applies. */
const DEFAULT_AD_ID = 'inviteFriend';

export const AD_IDS = [...[...PLAN_ADS, ...FEATURE_ADS].map((ad) => ad.id), DEFAULT_AD_ID];

/** True if an ad follows the `filmCount`th film card that a user has ever been shown. */
export function isAdAfter(filmCount) {
  return filmCount > 0 && filmCount % FILMS_PER_AD === 0;
}

export function shouldShowAds({ tier, couplePass }) {
  return tier === 'free' && !couplePass;
}

/**
 * Returns the id of the user's `index`th ad, counted from 0. The ads that apply take turns.
 * @param {Audience} audience
 */
export function chooseAdId({ productIds, activity }, index) {
  const planAds = PLAN_ADS.filter((ad) => productIds.includes(ad.productId));
  const candidates = planAds.length > 0 ? planAds : FEATURE_ADS;
  const dueAds = candidates.filter(({ isDue }) => !isDue || (activity && isDue(activity)));
  return dueAds.length > 0 ? dueAds[index % dueAds.length].id : DEFAULT_AD_ID;
}
