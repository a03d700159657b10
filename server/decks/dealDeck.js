import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { composeDeck, isWithinLimits } from '../../rules/decks.js';
import { predictTaste } from '../taste/model.js';
import { listSwipers } from '../taste/queries.js';
import { listSavedFilms, listWatchedFilmIds } from './queries.js';

/** Returns `{ films, members }`, where a member is `{ id, genres, swipes, prediction }`. */
export async function loadGroupTaste(db, tasteIndex, userIds) {
  const { films } = tasteIndex;
  const members = [];
  for (const swiper of await listSwipers(db, userIds)) {
    members.push({ ...swiper, prediction: predictTaste(tasteIndex, swiper) });
    // Live votes share this thread.
    await yieldToEventLoop();
  }
  return { films, members };
}

/** Returns a DeckCandidate with `chance`, the chance that every member loves the film. */
function buildCandidate(film, members, savedFilm) {
  const swipes = members.map((member) => member.swipes.get(film.id));
  return {
    film,
    chance: members.reduce(
      (product, { prediction }) => product * prediction.getLoveChance(film),
      1,
    ),
    isLovedByAny: swipes.includes('love'),
    isHatedByAny: swipes.includes('hate'),
    isSwipedByAll: !swipes.includes(undefined),
    saverIds: savedFilm?.saverIds ?? [],
    isVotedOnTogether: savedFilm?.isVotedOnTogether ?? false,
  };
}

/** Deals from the result of loadGroupTaste(). `settings` are those of dealDeck(). */
export async function dealDeckToGroup(db, { films, members }, settings) {
  const userIds = members.map((member) => member.id);
  const watchedFilmIds = await listWatchedFilmIds(db, userIds);
  const excludedIds = new Set([...watchedFilmIds, ...(settings.excludedFilmIds ?? [])]);
  const savedFilms = settings.source === 'watchlists' ? await listSavedFilms(db, userIds) : [];
  const savedFilmsById = new Map(savedFilms.map((savedFilm) => [savedFilm.filmId, savedFilm]));

  const candidates = films
    .filter((film) => !excludedIds.has(film.id) && isWithinLimits(film, settings))
    .map((film) => buildCandidate(film, members, savedFilmsById.get(film.id)))
    .sort((a, b) => b.chance - a.chance);
  return composeDeck(candidates, settings);
}

/**
 * Deals the films that all of `userIds` are most likely to love, by the rules of rules/decks.js.
 * Every query runs on `db`, so it can be called inside a transaction.
 *
 * @param {object} request
 * @param {string[]} request.userIds
 * @param {'feed' | 'watchlists' | 'genre'} request.source
 * @param {string} [request.genre]
 * @param {number} [request.maxRuntime] In minutes.
 * @param {string} [request.maxRating]
 * @param {string[]} [request.excludedFilmIds]
 * @returns {Promise<{ filmIds: string[], toppedUpCount: number }>} `filmIds` is short, or empty,
 *   if the limits and the exclusions leave too few films.
 */
export async function dealDeck(db, { taste }, { userIds, ...settings }) {
  const group = await loadGroupTaste(db, await taste.getCurrentIndex(db), userIds);
  return dealDeckToGroup(db, group, settings);
}
