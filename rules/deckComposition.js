import { DECK_SIZE, isEligible, isFromSource, isWatchlistCard } from './decks.js';

const HALF_DECK_SIZE = DECK_SIZE / 2;
const MAX_FILMS_PER_DIRECTOR = 2;

function countCards(deck, predicate) {
  return deck.reduce((count, card) => (predicate(card) ? count + 1 : count), 0);
}

/** Whether adding `candidate` leaves at most half of a full deck satisfying `predicate`. */
function staysWithinHalf(candidate, deck, predicate) {
  return !predicate(candidate) || countCards(deck, predicate) < HALF_DECK_SIZE;
}

function getDecade({ film }) {
  return Math.floor(film.year / 10);
}

/** These quotas are never relaxed. */
function fitsQuotas(candidate, deck, settings) {
  if (!staysWithinHalf(candidate, deck, (card) => card.groupVote)) return false;
  return (
    isWatchlistCard(candidate, settings) ||
    staysWithinHalf(candidate, deck, (card) => card.isSeenByAny)
  );
}

// In the order in which they are relaxed when there are too few candidates.
const VARIETY_RULES = [
  function limitSavedFilms(candidate, deck, { source }) {
    const isSaved = (card) => card.saverIds.length > 0;
    return source === 'watchlists' || staysWithinHalf(candidate, deck, isSaved);
  },
  function limitDecade(candidate, deck) {
    return staysWithinHalf(candidate, deck, (card) => getDecade(card) === getDecade(candidate));
  },
  function limitMainGenre(candidate, deck, { source, genre }) {
    const [mainGenre] = candidate.film.genres;
    if (!mainGenre || (source === 'genre' && mainGenre === genre)) return true;
    return staysWithinHalf(candidate, deck, (card) => card.film.genres[0] === mainGenre);
  },
  function limitDirector(candidate, deck) {
    const countFilms = (name) => countCards(deck, (card) => card.film.directors.includes(name));
    return candidate.film.directors.every((name) => countFilms(name) < MAX_FILMS_PER_DIRECTOR);
  },
  function excludeUnfamiliarSequel(candidate) {
    return !candidate.isUnfamiliarSequel;
  },
];

/** Returns 0 if no variety rule is broken. One rule costs more than all those before it together. */
function getVarietyCost(candidate, deck, settings) {
  return VARIETY_RULES.reduce(
    (cost, isKept, index) => (isKept(candidate, deck, settings) ? cost : cost + 2 ** index),
    0,
  );
}

/** Returns the first candidate of `pool` with the lowest variety cost, if any fits the quotas. */
function findNextCard(pool, deck, settings) {
  let best = { cost: Infinity };
  for (const candidate of pool) {
    if (deck.includes(candidate) || !fitsQuotas(candidate, deck, settings)) continue;
    const cost = getVarietyCost(candidate, deck, settings);
    if (cost === 0) return candidate;
    if (cost < best.cost) best = { candidate, cost };
  }
  return best.candidate;
}

/** Adds a card from each of `pools` in turn, until the deck is full or they have none left. */
function fillDeck(deck, pools, settings) {
  const queue = [...pools];
  while (queue.length > 0 && deck.length < DECK_SIZE) {
    const pool = queue.shift();
    const card = findNextCard(pool, deck, settings);
    if (!card) continue;
    deck.push(card);
    queue.push(pool);
  }
}

/** Adds the films on the most watchlists first, and then one from each list in turn. */
function fillDeckFromWatchlists(deck, savedCandidates, settings) {
  const saverIds = [...new Set(savedCandidates.flatMap((candidate) => candidate.saverIds))];
  const listBySaverCount = (count) =>
    savedCandidates.filter((candidate) => candidate.saverIds.length === count);

  for (let saverCount = saverIds.length; saverCount > 1; saverCount -= 1) {
    fillDeck(deck, [listBySaverCount(saverCount)], settings);
  }
  const unshared = listBySaverCount(1);
  const lists = saverIds.map((id) => unshared.filter((candidate) => candidate.saverIds[0] === id));
  fillDeck(deck, lists, settings);
}

/**
 * Chooses a deck, which is short if too few of `candidates` are eligible.
 *
 * @param {import('./decks.js').DeckCandidate[]} candidates Best first.
 * @param {import('./decks.js').DeckSettings} settings
 * @returns {{ filmIds: string[], toppedUpCount: number }} The last `toppedUpCount` films are from
 *   outside the source.
 */
export function composeDeck(candidates, settings) {
  const eligible = candidates.filter((candidate) => isEligible(candidate, settings));
  const fromSource = eligible.filter((candidate) => isFromSource(candidate, settings));
  const deck = [];
  if (settings.source === 'watchlists') {
    fillDeckFromWatchlists(deck, fromSource, settings);
  } else {
    fillDeck(deck, [fromSource], settings);
    // A session can end at the first film that everyone loves, and deck order breaks ties.
    deck.sort((a, b) => b.loveChance - a.loveChance);
  }

  const sourceCount = deck.length;
  fillDeck(deck, [eligible], settings);
  return { filmIds: deck.map(({ film }) => film.id), toppedUpCount: deck.length - sourceCount };
}
