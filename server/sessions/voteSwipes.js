// Votes become swipes only at the finish, so that no count, score or suggestion reveals a live vote.
import { replaceSwipes } from '../swipes/swipeLog.js';
import { listVotes } from './voteQueries.js';

/** "Seen it" gives two swipes, and a withdrawn vote none. */
function buildSwipes({ filmId, verdict, isSeen, castAt }) {
  const actions = [verdict, isSeen && 'seen'].filter(Boolean);
  return actions.map((action) => ({ filmId, action, at: castAt }));
}

export async function storeVotesAsSwipes(db, sessionId, userIds) {
  const votes = await listVotes(db, sessionId);
  // A fixed order keeps two sessions with the same users from deadlocking.
  for (const userId of userIds.toSorted()) {
    const swipes = votes.filter((vote) => vote.userId === userId).flatMap(buildSwipes);
    await replaceSwipes(db, userId, { source: 'session', sourceId: sessionId }, swipes);
  }
}

/**
 * Applies a vote that arrives after the finish to the voter's swipes. The results are final.
 * @param {import('./voting.js').Vote} vote
 */
export function storeLateVote(db, vote) {
  const origin = { source: 'session', sourceId: vote.sessionId, filmId: vote.filmId };
  return replaceSwipes(db, vote.userId, origin, buildSwipes(vote));
}
