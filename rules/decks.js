import { getMinimumAge } from './certificates.js';

export const DECK_SIZE = 20;
const MAX_LOVED_FILMS = DECK_SIZE / 2;

/**
 * A film that could be dealt, with what the participants have done with it.
 *
 * @typedef {object} DeckCandidate
 * @property {{ id: string, genres: string[] }} film
 * @property {boolean} isLovedByAny
 * @property {boolean} isHatedByAny
 * @property {boolean} isSwipedByAll
 * @property {string[]} saverIds The participants who have it on their watchlist.
 * @property {boolean} isVotedOnTogether
 */

// In the order in which they give way when the catalogue runs short.
const DECK_RULES = [
  (candidate, lovedCount) => !candidate.isLovedByAny || lovedCount < MAX_LOVED_FILMS,
  (candidate) => !candidate.isSwipedByAll,
  (candidate) => !candidate.isHatedByAny,
];

function isAtMost(value, limit) {
  return typeof value === 'number' && value <= limit;
}

/** These limits never give way, and an unknown running time or certificate fails them. */
export function isWithinLimits(film, { maxRuntime, maxRating }) {
  if (maxRuntime && !isAtMost(film.runtime, maxRuntime)) return false;
  return !maxRating || isAtMost(getMinimumAge(film.rating), getMinimumAge(maxRating));
}

/** Puts films on several watchlists first, and then takes one from each list in turn. */
function mergeWatchlists(candidates) {
  const shared = candidates
    .filter(({ saverIds }) => saverIds.length > 1)
    .sort((a, b) => b.saverIds.length - a.saverIds.length);

  const rounds = [];
  const filmCountsBySaver = new Map();
  for (const candidate of candidates.filter(({ saverIds }) => saverIds.length === 1)) {
    const [saverId] = candidate.saverIds;
    const roundIndex = filmCountsBySaver.get(saverId) ?? 0;
    filmCountsBySaver.set(saverId, roundIndex + 1);
    rounds[roundIndex] = [...(rounds[roundIndex] ?? []), candidate];
  }
  return [...shared, ...rounds.flat()];
}

function listSourceCandidates(candidates, { source, genre }) {
  if (source === 'genre') return candidates.filter(({ film }) => film.genres.includes(genre));
  if (source === 'watchlists') {
    return [
      ...mergeWatchlists(candidates.filter((candidate) => !candidate.isVotedOnTogether)),
      ...mergeWatchlists(candidates.filter((candidate) => candidate.isVotedOnTogether)),
    ];
  }
  return candidates;
}

/**
 * Chooses a deck. It is short only if there are fewer than DECK_SIZE candidates.
 *
 * @param {DeckCandidate[]} candidates Best first.
 * @param {{ source: 'feed' | 'watchlists' | 'genre', genre?: string }} settings
 * @returns {{ filmIds: string[], toppedUpCount: number }} With the count from outside the source.
 */
export function composeDeck(candidates, settings) {
  const deck = new Set();
  let lovedCount = 0;

  function fillDeck(pool, rules) {
    for (const candidate of pool) {
      if (deck.size === DECK_SIZE) return;
      if (deck.has(candidate) || !rules.every((rule) => rule(candidate, lovedCount))) continue;
      deck.add(candidate);
      if (candidate.isLovedByAny) lovedCount += 1;
    }
  }

  const sourceCandidates = listSourceCandidates(candidates, settings);
  // A saved film stays whatever was said of it.
  if (settings.source === 'watchlists') fillDeck(sourceCandidates, []);
  for (let droppedCount = 0; droppedCount <= DECK_RULES.length; droppedCount += 1) {
    const rules = DECK_RULES.slice(droppedCount);
    fillDeck(sourceCandidates, rules);
    fillDeck(candidates, rules);
  }

  return {
    filmIds: [...deck].map(({ film }) => film.id),
    toppedUpCount: [...deck].filter((candidate) => !sourceCandidates.includes(candidate)).length,
  };
}
