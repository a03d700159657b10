import { PLAN_LIMITS } from '../../rules/plans.js';
import { SESSION_LIMIT_WINDOW_MS } from '../../rules/sessions.js';
import { addMilliseconds } from '../../rules/time.js';
import { listPlayTimes } from '../sessions/participantQueries.js';
import { rankTakes } from '../vault/queries.js';
import { findFeatureUse } from './queries.js';

// Enough to tell whether the Vault holds more than a free user sees.
const MAX_VAULT_TAKE_COUNT = PLAN_LIMITS.free.vaultEntries + 1;

/** Returns the facts by which rules/ads.js chooses the user's ads. */
export async function getActivity({ db, clock }, userId) {
  const windowStart = addMilliseconds(clock.now(), -SESSION_LIMIT_WINDOW_MS);
  const featureUse = await findFeatureUse(db, userId);
  const playTimes = await listPlayTimes(db, userId, windowStart);
  const takes = await rankTakes(db, 'top-rated', { viewerId: userId, limit: MAX_VAULT_TAKE_COUNT });
  return { ...featureUse, recentSessionCount: playTimes.length, vaultTakeCount: takes.length };
}
