import { isAdAfter } from '../../rules/ads.js';
import { describeFilm } from './format';

export const FILM_LABELS = { love: 'Love', hate: 'Hate', save: 'Save', skip: 'Skip' };
const REPEATED_FILM_LABELS = { ...FILM_LABELS, skip: 'Keep' };
const REPEAT_NOTES = { love: 'You loved this last time', hate: 'You hated this last time' };

function buildFilmCard(film, filmCount) {
  return {
    filmCount,
    film,
    note: REPEAT_NOTES[film.myVerdict],
    description: describeFilm(film),
    labels: film.myVerdict ? REPEATED_FILM_LABELS : FILM_LABELS,
  };
}

function buildAdCard(ad, filmCount) {
  return { filmCount, ad, description: `Ad. ${ad.headline} ${ad.body}`, labels: {} };
}

/**
 * Returns the stack's cards: the films, with ads among them unless `getAd` is null.
 * A card's `filmCount` is the number of film cards before it, earlier runs of the app included.
 */
export function buildFeedCards({ films, earlierFilmCount, getAd }) {
  const cards = [];
  for (let index = 0; index <= films.length; index += 1) {
    const filmCount = earlierFilmCount + index;
    if (getAd && isAdAfter(filmCount)) cards.push(buildAdCard(getAd(filmCount), filmCount));
    if (index < films.length) cards.push(buildFilmCard(films[index], filmCount));
  }
  return cards;
}

/** Returns the index of the first card that has not been swiped, or `cards.length`. */
export function findTopIndex(cards, { swipedFilmCount, dismissedAdFilmCount }) {
  const index = cards.findIndex(
    ({ ad, filmCount }) =>
      filmCount >= swipedFilmCount && (!ad || filmCount > dismissedAdFilmCount),
  );
  return index === -1 ? cards.length : index;
}
