import { isMatchScore, roundScore } from '../../rules/matches.js';
import { listCompanions } from './queries.js';
import { compareProfiles } from './scoring.js';

const MAX_LISTED_COMPANIONS = 100;

/** "Your people": the user's partner and everyone from a finished session, at any score or none. */
export async function listScoredCompanions({ db, taste }, userId) {
  const companions = await listCompanions(db, userId, MAX_LISTED_COMPANIONS);
  const tasteIndex = await taste.getCurrentIndex(db);
  const profile = tasteIndex.getProfile(userId);
  return companions.map((companion) => {
    const { score, overlap } = compareProfiles(profile, tasteIndex.getProfile(companion.user.id));
    return { ...companion, score: roundScore(score), overlap, isMatch: isMatchScore(score) };
  });
}
