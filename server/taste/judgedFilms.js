import { isLoveOrHate } from '../../rules/swipes.js';

/** Returns `{ film, isLoved }` for each film that the swiper has seen, and loved or hated. */
export function listJudgedFilms(tasteIndex, swiper) {
  return [...swiper.films]
    .filter(([, { verdict, isSeen }]) => isSeen && isLoveOrHate(verdict))
    .map(([filmId, { verdict }]) => ({
      film: tasteIndex.getFilmById(filmId),
      isLoved: verdict === 'love',
    }));
}
