import { getPlan } from '../people/plans.js';
import { listPlayedGroups } from './groupQueries.js';

const MAX_LISTED_GROUPS = 3;
const SCANNED_SESSION_COUNT = 30;

/** True if `companionIds` is only the user's partner, under an active Couple Pass. */
export async function isCoupleWithPass(db, userId, companionIds, now) {
  if (companionIds.length !== 1) return false;
  const { couplePass, partnerId } = await getPlan(db, userId, now);
  return couplePass && partnerId === companionIds[0];
}

// A guest who comes back in another browser has a new id, so guests are compared by name.
function getGroupKey({ companions }) {
  return JSON.stringify(companions.map(({ id, name }) => name?.toLowerCase() ?? id).sort());
}

/** Returns the latest finished session of each set of people that the user recently played with. */
export async function listRecentGroups(db, userId) {
  const played = await listPlayedGroups(db, userId, SCANNED_SESSION_COUNT);
  const keys = played.map(getGroupKey);
  return played
    .filter(({ companions }, index) => companions.length > 0 && keys.indexOf(keys[index]) === index)
    .slice(0, MAX_LISTED_GROUPS);
}
