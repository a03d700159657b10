import { REPEAT_INTERVAL_MS } from '../../rules/decks.js';
import { addMilliseconds, HOUR_MS } from '../../rules/time.js';
import { listDealtFilmIds, listRecentVotes } from './queries.js';

// A group that ends a round early and asks for another expects other films, even without votes.
const SAME_EVENING_MS = 6 * HOUR_MS;
const EMPTY_HISTORY = { recentFilmIds: new Set(), groupVotes: new Map() };

function isFamiliar(candidate) {
  return candidate.isSeenByAny || candidate.saverIds.length > 0;
}

/**
 * Returns a DeckCandidate for each of `films`, with `isRecentlyDealt`. chooseDeck() sets its
 * `loveChance` and `score`.
 *
 * @param {import('../taste/queries.js').Swiper[]} members
 * @param {object} [history] The result of loadDeckHistory().
 */
export function buildCandidates(films, members, history = EMPTY_HISTORY) {
  const candidates = films.map((film) => ({
    film,
    saverIds: [],
    isSeenByAny: false,
    isHatedByAny: false,
    isUnfamiliarSequel: false,
    isRecentlyDealt: history.recentFilmIds.has(film.id),
    groupVote: history.groupVotes.get(film.id),
    loveChance: 0,
    score: 0,
  }));
  const candidatesById = new Map(candidates.map((candidate) => [candidate.film.id, candidate]));

  for (const member of members) {
    for (const [filmId, { verdict, isSeen, isSaved, isSavedSinceVerdict }] of member.films) {
      const candidate = candidatesById.get(filmId);
      if (!candidate) continue;
      if (isSaved) candidate.saverIds.push(member.id);
      if (isSeen) candidate.isSeenByAny = true;
      if (verdict === 'hate' && !isSavedSinceVerdict) candidate.isHatedByAny = true;
    }
  }
  for (const candidate of candidates) {
    const previous = candidatesById.get(candidate.film.follows);
    if (previous) candidate.isUnfamiliarSequel = !isFamiliar(candidate) && !isFamiliar(previous);
  }
  return candidates;
}

/** Returns what `userIds` have been shown in recent sessions. */
export async function loadDeckHistory(db, userIds, now) {
  const votes = await listRecentVotes(db, userIds, addMilliseconds(now, -REPEAT_INTERVAL_MS));
  const dealtIds = await listDealtFilmIds(db, userIds, addMilliseconds(now, -SAME_EVENING_MS));
  return {
    recentFilmIds: new Set([...dealtIds, ...votes.map((vote) => vote.filmId)]),
    groupVotes: new Map(
      votes
        .filter((vote) => vote.isGroupVote)
        .map(({ filmId, castAt, hasSkip }) => [filmId, { ageMs: now - castAt, hasSkip }]),
    ),
  };
}
