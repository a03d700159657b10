import { isLoveOrHate } from '../../rules/swipes.js';
import { selectUnswipedFilms } from './unswipedOrder.js';

// More than the app holds in its stack at once.
const RECENT_CARD_COUNT = 60;
// The order in which films return, by their swipe, once no unswiped film is left.
const RETURN_ORDER = [['skip'], ['love', 'hate'], ['seen'], ['save']];

/** Returns the ordinals dealt in this pass. Once every film is dealt, a new pass starts. */
function getDealtOrdinals(films, position) {
  const dealtOrdinals = new Set(position.dealtOrdinals);
  return films.every((film) => dealtOrdinals.has(film.ordinal)) ? new Set() : dealtOrdinals;
}

/** Returns the swipe action that sums up the swiper's state of a film, or null without one. */
function getSwipe(swiper, filmId) {
  const state = swiper.films.get(filmId);
  if (!state) return null;
  if (isLoveOrHate(state.verdict)) return state.verdict;
  if (state.isSaved) return 'save';
  return state.isSeen ? 'seen' : 'skip';
}

/** Returns the recent cards that have no new swipe, and so may still be in the app's stack. */
function listPendingFilms(tasteIndex, swiper, { recentCards }) {
  return [...new Map(recentCards)].flatMap(([ordinal, swipeWhenDealt]) => {
    const film = tasteIndex.getFilmByOrdinal(ordinal);
    return film && getSwipe(swiper, film.id) === swipeWhenDealt ? [film] : [];
  });
}

/** Returns the swiped films in the order of RETURN_ORDER, each group oldest first. */
function listSwipedFilms(tasteIndex, swiper) {
  const filmIds = [...swiper.films.keys()];
  return RETURN_ORDER.flatMap((swipes) =>
    filmIds.filter((filmId) => swipes.includes(getSwipe(swiper, filmId))),
  ).map((filmId) => tasteIndex.getFilmById(filmId));
}

/**
 * Returns `{ films, nextPosition }`. A page stops at the end of a pass, so it can be short.
 *
 * @param {import('./cursor.js').FeedPosition} position
 */
export async function selectFeedPage(tasteIndex, swiper, position, limit) {
  const dealtOrdinals = getDealtOrdinals(tasteIndex.films, position);
  // A new pass would otherwise open with the cards that closed the last one.
  const deferredFilms = listPendingFilms(tasteIndex, swiper, position).filter(
    (film) => !dealtOrdinals.has(film.ordinal),
  );
  const withheld = new Set([...dealtOrdinals, ...deferredFilms.map((film) => film.ordinal)]);
  const isAvailable = (film) => !withheld.has(film.ordinal);

  const unswipedFilms = await selectUnswipedFilms(
    tasteIndex,
    swiper,
    tasteIndex.films.filter((film) => isAvailable(film) && !swiper.films.has(film.id)),
    { dealtCount: dealtOrdinals.size, limit },
  );
  const swipedFilms =
    unswipedFilms.length < limit ? listSwipedFilms(tasteIndex, swiper).filter(isAvailable) : [];
  const films = [...unswipedFilms, ...swipedFilms, ...deferredFilms].slice(0, limit);

  const cards = films.map((film) => [film.ordinal, getSwipe(swiper, film.id)]);
  const nextPosition = {
    dealtOrdinals: [...dealtOrdinals, ...films.map((film) => film.ordinal)],
    recentCards: [...position.recentCards, ...cards].slice(-RECENT_CARD_COUNT),
  };
  return { films, nextPosition };
}
