// Which films a deck may have. deckComposition.js chooses among them.
import { getMinimumAge } from './certificates.js';
import { DAY_MS } from './time.js';

export const DECK_SIZE = 20;
/** How long a film stays out of a group's decks after all of them voted on it in one session. */
export const REPEAT_INTERVAL_MS = 30 * DAY_MS;
const NOT_TONIGHT_INTERVAL_MS = 6 * DAY_MS;

/**
 * @typedef {object} DeckSettings
 * @property {'feed' | 'watchlists' | 'genre'} source
 * @property {string} [genre]
 * @property {number} [maxRuntime] In minutes.
 * @property {string} [maxRating]
 * @property {boolean} [rewatches]
 *
 * @typedef {object} DeckCandidate A film, with what the participants have done with it.
 * @property {{ id: string, year: number, genres: string[], directors: string[] }} film
 * @property {string[]} saverIds The participants who have it on their watchlist.
 * @property {boolean} isSeenByAny
 * @property {boolean} isHatedByAny By a participant who has not saved it since.
 * @property {boolean} isUnfamiliarSequel Nobody has seen or saved it or the film before it.
 * @property {number} loveChance The chance that all of them love it, which orders a deck.
 * @property {{ ageMs: number, hasSkip: boolean }} [groupVote] Their last vote on it together.
 */

function isAtMost(value, limit) {
  return typeof value === 'number' && value <= limit;
}

/** An unknown running time or certificate fails its limit. */
export function isWithinLimits(film, { maxRuntime, maxRating }) {
  if (maxRuntime && !isAtMost(film.runtime, maxRuntime)) return false;
  return !maxRating || isAtMost(getMinimumAge(film.rating), getMinimumAge(maxRating));
}

export function isFromSource({ film, saverIds }, { source, genre }) {
  if (source === 'genre') return film.genres.includes(genre);
  return source !== 'watchlists' || saverIds.length > 0;
}

export function isWatchlistCard(candidate, settings) {
  return settings.source === 'watchlists' && isFromSource(candidate, settings);
}

/**
 * These rules are never relaxed.
 *
 * @param {DeckCandidate} candidate
 * @param {DeckSettings} settings
 */
export function isEligible(candidate, settings) {
  const { film, isHatedByAny, isSeenByAny, groupVote } = candidate;
  if (isHatedByAny || !isWithinLimits(film, settings)) return false;

  const isSaved = isWatchlistCard(candidate, settings);
  const intervalMs = isSaved && groupVote?.hasSkip ? NOT_TONIGHT_INTERVAL_MS : REPEAT_INTERVAL_MS;
  if (groupVote && groupVote.ageMs < intervalMs) return false;
  return !isSeenByAny || isSaved || Boolean(settings.rewatches);
}
