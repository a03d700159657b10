import { isLoveOrHate } from '../../rules/swipes.js';
import { predictTaste } from '../taste/model.js';
import { selectUnseenFilms } from './unseenOrder.js';

// More than the app holds in its stack at once.
const RECENT_CARD_COUNT = 60;

/** Returns the ordinals dealt in this pass. Once every film is dealt, a new pass starts. */
function getDealtOrdinals(films, position) {
  const dealtOrdinals = new Set(position.dealtOrdinals);
  return films.every((film) => dealtOrdinals.has(film.ordinal)) ? new Set() : dealtOrdinals;
}

/** Returns the recent cards that have no new swipe, and so may still be in the app's stack. */
function listPendingFilms(tasteIndex, { swipes }, { recentCards }) {
  return [...new Map(recentCards)].flatMap(([ordinal, swipeWhenDealt]) => {
    const film = tasteIndex.getFilmByOrdinal(ordinal);
    return film && (swipes.get(film.id) ?? null) === swipeWhenDealt ? [film] : [];
  });
}

/** Returns skipped films, then judged ones, then those only saved; each group oldest first. */
function listSwipedFilms(tasteIndex, { swipes }) {
  const entries = [...swipes];
  return [
    ...entries.filter(([, swipe]) => swipe === 'skip'),
    ...entries.filter(([, swipe]) => isLoveOrHate(swipe)),
    ...entries.filter(([, swipe]) => swipe === 'save'),
  ].map(([filmId]) => tasteIndex.getFilmById(filmId));
}

/**
 * Returns `{ films, nextPosition }`. A page stops at the end of a pass, so it can be short.
 *
 * @param {import('./cursor.js').FeedPosition} position
 */
export function selectFeedPage(tasteIndex, swiper, position, limit) {
  const dealtOrdinals = getDealtOrdinals(tasteIndex.films, position);
  // A new pass would otherwise open with the cards that closed the last one.
  const deferredFilms = listPendingFilms(tasteIndex, swiper, position).filter(
    (film) => !dealtOrdinals.has(film.ordinal),
  );
  const withheld = new Set([...dealtOrdinals, ...deferredFilms.map((film) => film.ordinal)]);
  const isAvailable = (film) => !withheld.has(film.ordinal);

  const unseenFilms = selectUnseenFilms(
    tasteIndex,
    predictTaste(tasteIndex, swiper),
    tasteIndex.films.filter((film) => isAvailable(film) && !swiper.swipes.has(film.id)),
    { dealtCount: dealtOrdinals.size, limit },
  );
  const swipedFilms = listSwipedFilms(tasteIndex, swiper).filter(isAvailable);
  const films = [...unseenFilms, ...swipedFilms, ...deferredFilms].slice(0, limit);

  const cards = films.map((film) => [film.ordinal, swiper.swipes.get(film.id) ?? null]);
  const nextPosition = {
    dealtOrdinals: [...dealtOrdinals, ...films.map((film) => film.ordinal)],
    recentCards: [...position.recentCards, ...cards].slice(-RECENT_CARD_COUNT),
  };
  return { films, nextPosition };
}
